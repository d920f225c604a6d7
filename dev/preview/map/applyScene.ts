import { isEqual, omit, union } from 'es-toolkit';
import type {
  GeoJSONSource,
  LayerSpecification,
  Map as GlMap,
  SourceSpecification,
} from 'maplibre-gl';
import { BASEMAP_FONT } from '../../../src/services/map/basemapStyle';
import type { MapLayer, MapScene } from '../../../src/services/map/MapRenderer';

export const EMPTY_SCENE: MapScene = {
  sources: {},
  layers: [],
  overlayLayers: [],
};

type PaintProperty = Parameters<GlMap['setPaintProperty']>[1];

const listLayers = (scene: MapScene) => [
  ...scene.layers,
  ...scene.overlayLayers,
];

function updatePaint(map: GlMap, previous: MapLayer, next: MapLayer) {
  const paint: Record<string, unknown> = next.paint ?? {};
  for (const name of union(
    Object.keys(previous.paint ?? {}),
    Object.keys(paint),
  )) {
    // maplibre-gl ignores a value that equals the current one.
    map.setPaintProperty(next.id, name as PaintProperty, paint[name] as never);
  }
}

function updateSources(map: GlMap, previous: MapScene, next: MapScene) {
  Object.keys(previous.sources)
    .filter(id => !(id in next.sources))
    .forEach(id => map.removeSource(id));
  for (const [id, source] of Object.entries(next.sources)) {
    const previousSource = previous.sources[id];
    if (!previousSource) {
      map.addSource(id, source as SourceSpecification);
    } else if (
      source.type === 'geojson' &&
      previousSource.type === 'geojson' &&
      source.data !== previousSource.data
    ) {
      map.getSource<GeoJSONSource>(id)?.setData(source.data);
    }
  }
}

/** The basemap's glyph server does not serve the default font stack. */
function addBasemapFont(layer: MapLayer): MapLayer {
  return layer.type === 'symbol'
    ? { ...layer, layout: { ...layer.layout, 'text-font': BASEMAP_FONT } }
    : layer;
}

/** Adds the missing `layers`, and orders all of them directly below `topLayerId`. */
function placeLayers(map: GlMap, layers: MapLayer[], topLayerId?: string) {
  let beforeId = topLayerId;
  for (const layer of layers.toReversed()) {
    if (!map.getLayer(layer.id)) {
      map.addLayer(addBasemapFont(layer) as LayerSpecification, beforeId);
    }
    const order = map.getLayersOrder();
    if (order[order.indexOf(layer.id) + 1] !== beforeId) {
      map.moveLayer(layer.id, beforeId);
    }
    beforeId = layer.id;
  }
}

/** Changes only what differs. A layer is re-created when more than its paint changes. */
export function applyScene(
  map: GlMap,
  previous: MapScene,
  next: MapScene,
  firstLabelLayerId: string,
) {
  const nextLayers = listLayers(next);
  for (const layer of listLayers(previous)) {
    const nextLayer = nextLayers.find(({ id }) => id === layer.id);
    if (
      nextLayer &&
      isEqual(omit(layer, ['paint']), omit(nextLayer, ['paint']))
    ) {
      updatePaint(map, layer, nextLayer);
    } else {
      map.removeLayer(layer.id);
    }
  }
  updateSources(map, previous, next);
  placeLayers(map, next.layers, firstLabelLayerId);
  placeLayers(map, next.overlayLayers);
}
