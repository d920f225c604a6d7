import { sortBy } from 'es-toolkit';
import { BASEMAP_FONT, FIRST_LABEL_LAYER_ID } from '../basemapStyle';
import type { MapLayer, MapScene, MapSource } from '../MapRenderer';

interface PlannedLayer {
  key: string;
  layer: MapLayer;
  /** The layer directly above when this one mounted. Undefined adds it on top. */
  beforeId: string | undefined;
}

export interface ScenePlan {
  scene: MapScene;
  revision: number;
  /** Sorted by id, because React removes and adds a source that changes its index. */
  sources: { id: string; source: MapSource }[];
  /** Topmost first, so that each `beforeId` exists when its layer is added. */
  layers: PlannedLayer[];
  overlayLayers: PlannedLayer[];
}

/**
 * MapLibre Native draws no layer of a source until the glyphs of its symbol
 * layers have loaded. Symbols read a copy of the source, so that lines and
 * circles draw when the glyph server is unreachable.
 */
function getSymbolSourceId(sourceId: string): string {
  return `${sourceId}:symbols`;
}

function adaptLayer(layer: MapLayer): MapLayer {
  return layer.type === 'symbol'
    ? {
        ...layer,
        source: getSymbolSourceId(layer.source),
        layout: { ...layer.layout, 'text-font': BASEMAP_FONT },
      }
    : layer;
}

/**
 * A mounted layer keeps its `key` and `beforeId`, because on iOS it disappears
 * when `beforeId` changes. A new or reordered layer gets a new key, and so
 * mounts directly below its upper neighbour.
 */
function planLayers(
  layers: MapLayer[],
  mountedLayers: PlannedLayer[],
  revision: number,
  topBeforeId?: string,
): PlannedLayer[] {
  const plannedLayers: PlannedLayer[] = [];
  let beforeId = topBeforeId;
  let lastKeptIndex = -1;
  for (const layer of layers.map(adaptLayer).reverse()) {
    const index = mountedLayers.findIndex(
      ({ layer: { id, source } }) => id === layer.id && source === layer.source,
    );
    if (index > lastKeptIndex) {
      plannedLayers.push({ ...mountedLayers[index], layer });
      lastKeptIndex = index;
    } else {
      plannedLayers.push({ key: `${layer.id}@${revision}`, layer, beforeId });
    }
    beforeId = layer.id;
  }
  return plannedLayers;
}

function planSources(scene: MapScene): ScenePlan['sources'] {
  const sources = { ...scene.sources };
  for (const layer of [...scene.layers, ...scene.overlayLayers]) {
    if (layer.type === 'symbol') {
      sources[getSymbolSourceId(layer.source)] = scene.sources[layer.source];
    }
  }
  return sortBy(
    Object.entries(sources).map(([id, source]) => ({ id, source })),
    ['id'],
  );
}

/** Converts a scene to the sources and layers to mount in place of `previous`. */
export function planScene(scene: MapScene, previous?: ScenePlan): ScenePlan {
  const revision = (previous?.revision ?? 0) + 1;
  return {
    scene,
    revision,
    sources: planSources(scene),
    layers: planLayers(
      scene.layers,
      previous?.layers ?? [],
      revision,
      FIRST_LABEL_LAYER_ID,
    ),
    overlayLayers: planLayers(
      scene.overlayLayers,
      previous?.overlayLayers ?? [],
      revision,
    ),
  };
}
