import { MercatorCoordinate, type Map as GlMap } from 'maplibre-gl';
import type { Bounds } from '../../../src/domain/geo/types';
import type {
  MapCamera,
  MapPadding,
  MapViewport,
} from '../../../src/services/map/MapRenderer';

const TILE_SIZE = 512;
/** Padding shrinks until this many points of the map remain on each axis. */
const MIN_VISIBLE_SIZE = 48;

function fitPadding(
  { top, right, bottom, left }: MapPadding,
  width: number,
  height: number,
): MapPadding {
  const getScale = (size: number, total: number) =>
    Math.min(1, Math.max(0, size - MIN_VISIBLE_SIZE) / Math.max(1, total));
  const xScale = getScale(width, left + right);
  const yScale = getScale(height, top + bottom);
  return {
    top: top * yScale,
    right: right * xScale,
    bottom: bottom * yScale,
    left: left * xScale,
  };
}

/** `fitBounds` would add the padding of the previous camera to the new one. */
function getPoseForBounds(
  [west, south, east, north]: Bounds,
  width: number,
  height: number,
) {
  const topLeft = MercatorCoordinate.fromLngLat([west, north]);
  const bottomRight = MercatorCoordinate.fromLngLat([east, south]);
  const worldSize = Math.min(
    width / (bottomRight.x - topLeft.x),
    height / (bottomRight.y - topLeft.y),
  );
  return {
    center: new MercatorCoordinate(
      (topLeft.x + bottomRight.x) / 2,
      (topLeft.y + bottomRight.y) / 2,
    ).toLngLat(),
    zoom: Math.log2(worldSize / TILE_SIZE),
    bearingDeg: 0,
    pitchDeg: 0,
  };
}

export function moveCamera(map: GlMap, camera: MapCamera, durationMs: number) {
  const { clientWidth: width, clientHeight: height } = map.getContainer();
  if (width === 0 || height === 0) {
    return;
  }
  const padding = fitPadding(camera.padding, width, height);
  const pose =
    'bounds' in camera
      ? getPoseForBounds(
          camera.bounds,
          width - padding.left - padding.right,
          height - padding.top - padding.bottom,
        )
      : camera;
  map.easeTo({
    center: pose.center,
    zoom: Math.min(pose.zoom, map.getMaxZoom()),
    bearing: pose.bearingDeg,
    pitch: pose.pitchDeg,
    padding,
    duration: durationMs,
  });
}

export function readViewport(map: GlMap): MapViewport {
  const { lat, lng } = map.getCenter().wrap();
  const bounds = map.getBounds();
  return {
    center: { lat, lon: lng },
    zoom: map.getZoom(),
    bounds: [
      bounds.getWest(),
      bounds.getSouth(),
      bounds.getEast(),
      bounds.getNorth(),
    ],
    bearingDeg: map.getBearing(),
  };
}
