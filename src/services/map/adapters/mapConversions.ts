import type {
  CameraStop,
  InitialViewState,
  LngLat,
  ViewState,
} from '@maplibre/maplibre-react-native';
import { minBy } from 'es-toolkit';
import type { Feature } from 'geojson';
import { getDistanceM, wrapDegrees } from '../../../domain/geo/measure';
import type { MapCamera, MapViewport } from '../MapRenderer';

export function convertToViewState(camera: MapCamera): InitialViewState {
  const { padding } = camera;
  return 'bounds' in camera
    ? { bounds: camera.bounds, bearing: 0, pitch: 0, padding }
    : {
        center: [camera.center.lon, camera.center.lat],
        zoom: camera.zoom,
        bearing: camera.bearingDeg,
        pitch: camera.pitchDeg,
        padding,
      };
}

export function convertToCameraStop(camera: MapCamera): CameraStop {
  return {
    ...convertToViewState(camera),
    duration: camera.durationMs,
    // A camera that follows the vehicle must not slow down at each position.
    easing: 'bounds' in camera ? 'ease' : 'linear',
  };
}

/** The native longitudes can be unwrapped, or have `east` below `west`. */
export function convertToViewport(viewState: ViewState): MapViewport {
  const [lon, lat] = viewState.center;
  const [west, south, east, north] = viewState.bounds;
  const widthDeg = east >= west ? east - west : east - west + 360;
  const wrappedWest = wrapDegrees(west);
  return {
    center: { lat, lon: wrapDegrees(lon) },
    zoom: viewState.zoom,
    bounds: [wrappedWest, south, wrappedWest + widthDeg, north],
    bearingDeg: viewState.bearing,
  };
}

/** The nearest point feature, else the first feature of another geometry. */
export function findPressedFeature(
  features: Feature[],
  [lon, lat]: LngLat,
): Feature | undefined {
  return minBy(features, ({ geometry }) =>
    geometry.type === 'Point'
      ? getDistanceM(
          { lat, lon },
          { lat: geometry.coordinates[1], lon: geometry.coordinates[0] },
        )
      : Number.MAX_VALUE,
  );
}
