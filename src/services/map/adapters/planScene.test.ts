import fc from 'fast-check';
import { planScene } from './planScene';

const LABELS = 'basemap-road-name';
const EMPTY_SOURCE = {
  type: 'geojson',
  data: { type: 'FeatureCollection', features: [] },
};

function buildScene(layerIds, overlayIds = []) {
  const buildLayer = id => ({ id, type: 'line', source: 'route' });
  return {
    sources: { route: EMPTY_SOURCE },
    layers: layerIds.map(buildLayer),
    overlayLayers: overlayIds.map(buildLayer),
  };
}

/** Unmounts and mounts layers by key, as React does. Returns the ids from the bottom up. */
function getDrawingOrder(scenes) {
  let stack = [{ id: LABELS, key: LABELS }];
  let plan;
  for (const scene of scenes) {
    plan = planScene(scene, plan);
    const children = [...plan.overlayLayers, ...plan.layers];
    const keys = [LABELS, ...children.map(({ key }) => key)];
    stack = stack.filter(({ key }) => keys.includes(key));
    for (const { key, layer, beforeId } of children) {
      if (!stack.some(mounted => mounted.key === key)) {
        const index = beforeId
          ? stack.findIndex(({ id }) => id === beforeId)
          : stack.length;
        expect(index).not.toBe(-1);
        stack.splice(index, 0, { id: layer.id, key });
      }
    }
  }
  return stack.map(({ id }) => id);
}

test('draws layers below the labels and overlay layers above them', () => {
  const scene = buildScene(['radar', 'route'], ['dots', 'arrow']);

  expect(getDrawingOrder([scene])).toEqual([
    'radar',
    'route',
    LABELS,
    'dots',
    'arrow',
  ]);
});

test('draws any sequence of scenes in the order of the last one', () => {
  const idLists = fc
    .tuple(fc.shuffledSubarray([...'abcdef']), fc.nat(6))
    .map(([ids, count]) => [ids.slice(0, count), ids.slice(count)]);

  fc.assert(
    fc.property(fc.array(idLists, { minLength: 1 }), sequence => {
      const [layerIds, overlayIds] = sequence[sequence.length - 1];

      expect(getDrawingOrder(sequence.map(ids => buildScene(...ids)))).toEqual([
        ...layerIds,
        LABELS,
        ...overlayIds,
      ]);
    }),
    { seed: 1 },
  );
});

test('keeps a radar layer mounted and unchanged when the next frame is added above it', () => {
  const previous = planScene(buildScene(['frame1', 'route']));

  const plan = planScene(buildScene(['frame1', 'frame2', 'route']), previous);

  expect(plan.layers[2]).toMatchObject({ key: 'frame1@1', beforeId: 'route' });
});

describe('a symbol layer', () => {
  const scene = {
    sources: { bubbles: EMPTY_SOURCE },
    layers: [],
    overlayLayers: [
      { id: 'dots', type: 'circle', source: 'bubbles' },
      { id: 'texts', type: 'symbol', source: 'bubbles' },
    ],
  };

  test('gets the font that the basemap serves', () => {
    expect(planScene(scene).overlayLayers[0].layer.layout).toEqual({
      'text-font': ['Noto Sans Regular'],
    });
  });

  test('reads a copy of the source that it shares with other layers', () => {
    expect(planScene(scene)).toMatchObject({
      sources: [{ id: 'bubbles' }, { id: 'bubbles:symbols' }],
      overlayLayers: [
        { layer: { id: 'texts', source: 'bubbles:symbols' } },
        { layer: { id: 'dots', source: 'bubbles' } },
      ],
    });
  });
});
