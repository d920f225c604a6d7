import {
  GeoJSONSource,
  Layer,
  RasterSource,
} from '@maplibre/maplibre-react-native';
import { memo, useState } from 'react';
import type { MapScene, MapSource } from '../MapRenderer';
import { planScene } from './planScene';

/** `GeoJSONSource` is memoized: it serializes `data` again only when a prop changes. */
function SceneSource({ id, source }: { id: string; source: MapSource }) {
  return source.type === 'geojson' ? (
    <GeoJSONSource
      id={id}
      data={source.data}
      buffer={source.buffer}
      lineMetrics={source.lineMetrics}
      maxzoom={source.maxzoom}
      tolerance={source.tolerance}
    />
  ) : (
    <RasterSource
      id={id}
      tiles={source.tiles}
      tileSize={source.tileSize}
      minzoom={source.minzoom}
      maxzoom={source.maxzoom}
      scheme={source.scheme}
    />
  );
}

/** Layers are siblings of the sources, because their order spans sources. */
export const SceneContent = memo(({ scene }: { scene: MapScene }) => {
  const [plan, setPlan] = useState(() => planScene(scene));
  if (plan.scene !== scene) {
    setPlan(planScene(scene, plan));
  }
  return (
    <>
      {plan.sources.map(({ id, source }) => (
        <SceneSource key={id} id={id} source={source} />
      ))}
      {[...plan.overlayLayers, ...plan.layers].map(
        ({ key, layer, beforeId }) => (
          <Layer key={key} {...layer} beforeId={beforeId} />
        ),
      )}
    </>
  );
});
