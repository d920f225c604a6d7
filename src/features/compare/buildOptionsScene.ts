import type { SampledRoute } from '../../domain/route/types';
import type { MapScene } from '../../services/map/MapRenderer';
import {
  createGeoJsonSource,
  createLineFeature,
  createPointFeature,
  memoizeByObject,
} from '../../shared/map/geoJson';
import { colors, mapColors } from '../../shared/theme';
import type { ComparedRoute } from './hooks/useComparedRoutes';

const LINE_SOURCE_ID = 'option-lines';
const LABEL_SOURCE_ID = 'option-labels';
const LINE = {
  type: 'line',
  source: LINE_SOURCE_ID,
  layout: { 'line-cap': 'round', 'line-join': 'round' },
} as const;

const getLineSource = memoizeByObject((routes: SampledRoute[]) =>
  createGeoJsonSource(
    routes.map(route => createLineFeature(route.path.geometry, {})),
  ),
);

/** Places the name halfway along the road that distinguishes the option. */
function createLabelFeature({ route, roadName, name }: ComparedRoute) {
  const roadPoints = route.points.filter(point => point.roadName === roadName);
  const points = roadPoints.length > 0 ? roadPoints : route.points;
  return createPointFeature(points[Math.floor(points.length / 2)], { name });
}

/** Every option as a named grey line. `RouteMap` draws the selected one over it. */
export function buildOptionsScene(
  routes: SampledRoute[],
  options: ComparedRoute[],
): MapScene {
  return {
    sources: {
      [LINE_SOURCE_ID]: getLineSource(routes),
      [LABEL_SOURCE_ID]: createGeoJsonSource(options.map(createLabelFeature)),
    },
    layers: [
      {
        ...LINE,
        id: 'option-casing',
        paint: { 'line-color': colors.panel, 'line-width': 7 },
      },
      {
        ...LINE,
        id: 'option-core',
        paint: { 'line-color': mapColors.regionLabel, 'line-width': 4 },
      },
    ],
    overlayLayers: [
      {
        id: 'option-labels',
        type: 'symbol',
        source: LABEL_SOURCE_ID,
        layout: {
          'text-field': ['get', 'name'],
          'text-size': 14,
          'text-anchor': 'bottom',
          'text-offset': [0, -0.5],
        },
        paint: {
          'text-color': colors.text,
          'text-halo-color': colors.panel,
          'text-halo-width': 2,
        },
      },
    ],
  };
}
