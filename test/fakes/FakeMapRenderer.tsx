import { useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';
import { RADIANS_PER_DEGREE, wrapDegrees } from '../../src/domain/geo/measure';
import type { LatLng } from '../../src/domain/geo/types';
import type {
  MapCamera,
  MapRendererProps,
  MapViewport,
} from '../../src/services/map/MapRenderer';

const MAP_SIZE = 390;
const TILE_SIZE = 512;
const MAX_ZOOM = 16;

const getLatitudeScale = (lat: number) => Math.cos(lat * RADIANS_PER_DEGREE);

function buildViewport(
  center: LatLng,
  zoom: number,
  bearingDeg: number,
): MapViewport {
  const halfWidthDeg = (180 * MAP_SIZE) / (TILE_SIZE * 2 ** zoom);
  const halfHeightDeg = halfWidthDeg * getLatitudeScale(center.lat);
  return {
    center,
    zoom,
    bearingDeg,
    bounds: [
      center.lon - halfWidthDeg,
      center.lat - halfHeightDeg,
      center.lon + halfWidthDeg,
      center.lat + halfHeightDeg,
    ],
  };
}

/** Approximates the viewport of a square map without padding. */
function getViewport(camera: MapCamera): MapViewport {
  if ('center' in camera) {
    return buildViewport(camera.center, camera.zoom, camera.bearingDeg);
  }
  const [west, south, east, north] = camera.bounds;
  const center = {
    lat: (south + north) / 2,
    lon: wrapDegrees((west + east) / 2),
  };
  const spanDeg = Math.max(
    east - west,
    (north - south) / getLatitudeScale(center.lat),
  );
  const zoom = Math.log2((360 * MAP_SIZE) / (TILE_SIZE * spanDeg));
  // The margin keeps points on the edge of `camera.bounds` inside the viewport.
  return buildViewport(center, Math.min(zoom - 0.1, MAX_ZOOM), 0);
}

/**
 * Tests read `screen.getByTestId('map').props.scene` and the other props, and
 * call handlers with `fireEvent(map, 'featurePress', properties)`.
 */
export function FakeMapRenderer(props: MapRendererProps) {
  const { camera, markers, onViewportChange } = props;
  const reportViewport = useEffectEvent((viewport: MapViewport) =>
    onViewportChange?.(viewport),
  );
  useEffect(() => {
    reportViewport(getViewport(camera));
  }, [camera]);

  return (
    <View testID="map" {...props}>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          accessibilityRole="button"
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.view}
        </Pressable>
      ))}
    </View>
  );
}
