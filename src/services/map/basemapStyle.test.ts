import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { createBasemapStyle, FIRST_LABEL_LAYER_ID } from './basemapStyle';

const style = createBasemapStyle('https://tiles.example');

test('conforms to the MapLibre style specification', () => {
  expect(validateStyleMin(style)).toEqual([]);
});

test('loads tiles and glyphs from basemapUrl', () => {
  expect(style).toMatchObject({
    sources: { openmaptiles: { url: 'https://tiles.example/planet' } },
    glyphs: 'https://tiles.example/fonts/{fontstack}/{range}.pbf',
  });
});

test('has every label, and nothing else, from FIRST_LABEL_LAYER_ID on', () => {
  const index = style.layers.findIndex(({ id }) => id === FIRST_LABEL_LAYER_ID);

  expect(style.layers.slice(index)).toEqual(
    style.layers.filter(({ type }) => type === 'symbol'),
  );
});

test('uses one served font in every label layer', () => {
  const fonts = style.layers
    .filter(layer => layer.type === 'symbol')
    .map(layer => String(layer.layout['text-font']));

  expect(new Set(fonts)).toEqual(new Set(['Noto Sans Regular']));
});
