import { TransformRequestManager } from '@maplibre/maplibre-react-native';
import { createBasemapStyle } from '../basemapStyle';
import type { MapRenderer, MapRendererProps } from '../MapRenderer';
import { MapLibreMap } from './MapLibreMap';

interface MapLibreOptions {
  basemapUrl: string;
  /** Sent with every basemap and radar tile request. */
  userAgent: string;
}

export function createMapLibreRenderer({
  basemapUrl,
  userAgent,
}: MapLibreOptions): MapRenderer {
  TransformRequestManager.addHeader({
    id: 'user-agent',
    name: 'User-Agent',
    value: userAgent,
  });
  // The library would serialize a style object on every render.
  const styleJson = JSON.stringify(createBasemapStyle(basemapUrl));

  return function MapLibreRenderer(props: MapRendererProps) {
    return <MapLibreMap {...props} styleJson={styleJson} />;
  };
}
