import { minBy } from 'es-toolkit';
import {
  Map as GlMap,
  setWorkerUrl,
  type Point,
  type StyleSpecification,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';

const PRESS_RADIUS = 22;

export interface Basemap {
  loadStyle(): Promise<StyleSpecification>;
  firstLabelLayerId: string;
  maxZoom?: number;
  /** Draws an image that the style names, at a pixel ratio of 2. */
  drawImage?(id: string): ImageData;
}

/** The container has the attribute `data-drawn` while the map is loaded and at rest. */
export function createGlMap(
  container: HTMLElement,
  style: StyleSpecification,
  basemap: Basemap,
): GlMap {
  setWorkerUrl(workerUrl);
  const map = new GlMap({
    container,
    style,
    maxZoom: basemap.maxZoom,
    attributionControl: false,
    boxZoom: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.setMissingStyleImageResolver(id => {
    if (basemap.drawImage) {
      map.addImage(id, basemap.drawImage(id), { pixelRatio: 2 });
    }
  });
  map.on('render', () =>
    container.toggleAttribute('data-drawn', map.loaded() && !map.isMoving()),
  );
  map.on('dataloading', () => container.removeAttribute('data-drawn'));
  map.on('idle', () => container.toggleAttribute('data-drawn', true));
  return map;
}

export function setInteractive(map: GlMap, isInteractive: boolean) {
  const { dragPan, scrollZoom, doubleClickZoom, touchZoomRotate, keyboard } =
    map;
  for (const handler of [
    dragPan,
    scrollZoom,
    doubleClickZoom,
    touchZoomRotate,
    keyboard,
  ]) {
    if (isInteractive) {
      handler.enable();
    } else {
      handler.disable();
    }
  }
  map.getCanvas().tabIndex = isInteractive ? 0 : -1;
}

/** Returns the feature of `sourceId` nearest to `point`, within `PRESS_RADIUS`. */
export function findPressedFeature(
  map: GlMap,
  point: Point,
  sourceId?: string,
) {
  const features = map
    .queryRenderedFeatures([
      [point.x - PRESS_RADIUS, point.y - PRESS_RADIUS],
      [point.x + PRESS_RADIUS, point.y + PRESS_RADIUS],
    ])
    .filter(feature => feature.source === sourceId);
  return minBy(features, ({ geometry }) =>
    geometry.type === 'Point'
      ? map
          .project([geometry.coordinates[0], geometry.coordinates[1]])
          .dist(point)
      : PRESS_RADIUS,
  );
}
