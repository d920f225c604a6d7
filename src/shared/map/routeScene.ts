import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { RouteForecast } from '../../domain/forecast/routeForecast';
import type { DisplayLevel } from '../../domain/hazard/types';
import { getPlaceName } from '../../domain/route/itinerary';
import { sliceLine } from '../../domain/route/measurePath';
import type { Place, SampledRoute } from '../../domain/route/types';
import type { MapLayer, MapScene } from '../../services/map/MapRenderer';
import { colors, levelColors, mapColors } from '../theme';
import {
  createGeoJsonSource,
  createLineFeature,
  createPointFeature,
  memoizeByObject,
} from './geoJson';

/** Each feature has the `index` of its bubble. */
export const BUBBLE_SOURCE_ID = 'bubbles';
const STRETCH_SOURCE_ID = 'stretches';
const PLACE_SOURCE_ID = 'places';
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** The geometry depends on the route alone: a new forecast changes only colours. */
const getRouteSources = memoizeByObject((route: SampledRoute) => ({
  [STRETCH_SOURCE_ID]: createGeoJsonSource(
    route.points.slice(1).map((end, index) => {
      const startM = route.points[index].distanceFromStartM;
      return createLineFeature(
        sliceLine(route, startM, end.distanceFromStartM),
        { index },
      );
    }),
  ),
  [BUBBLE_SOURCE_ID]: createGeoJsonSource(
    route.points.map(point =>
      createPointFeature(point, {
        index: point.index,
        name: point.placeLabel === null ? '' : getPlaceName(point.placeLabel),
      }),
    ),
  ),
}));

/** Colours the feature with property `index` = i by `levels[i]`. */
function buildLevelColor(levels: DisplayLevel[]): ExpressionSpecification {
  const steps = levels.flatMap((level, index) =>
    level === levels[index - 1] ? [] : [index, levelColors[level].solid],
  );
  return [
    'step',
    ['get', 'index'],
    levelColors.unknown.solid,
    ...steps,
  ] as ExpressionSpecification;
}

function scaleByZoom(
  atZoom4: number,
  atZoom9: number,
): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], 4, atZoom4, 9, atZoom9];
}

function buildLineLayers(stretchLevels: DisplayLevel[]): MapLayer[] {
  const color = buildLevelColor(stretchLevels);
  const line = { type: 'line', source: STRETCH_SOURCE_ID } as const;
  return [
    {
      ...line,
      id: 'route-glow',
      paint: {
        'line-color': color,
        'line-width': scaleByZoom(14, 22),
        'line-blur': 10,
        'line-opacity': 0.3,
      },
    },
    {
      ...line,
      id: 'route-casing',
      layout: ROUND_LINE,
      paint: {
        'line-color': mapColors.routeCasing,
        'line-width': scaleByZoom(8, 12),
      },
    },
    {
      ...line,
      id: 'route-core',
      layout: ROUND_LINE,
      paint: { 'line-color': color, 'line-width': scaleByZoom(4.5, 7) },
    },
  ];
}

function buildBubbleLayer({ bubbles }: RouteForecast): MapLayer {
  return {
    id: 'bubble-dots',
    type: 'circle',
    source: BUBBLE_SOURCE_ID,
    paint: {
      'circle-color': mapColors.routeCasing,
      'circle-radius': [
        'interpolate',
        ['linear'],
        ['zoom'],
        3,
        0,
        4.5,
        1.1,
        9,
        3.5,
      ],
      'circle-stroke-color': buildLevelColor(
        bubbles.map(bubble => bubble.displayLevel),
      ),
      'circle-stroke-width': [
        'interpolate',
        ['linear'],
        ['zoom'],
        3,
        0,
        4.5,
        1.2,
        9,
        3,
      ],
    },
  };
}

const IS_WAYPOINT: ExpressionSpecification = ['!=', ['get', 'name'], ''];

function buildWaypointLayers(source: string): MapLayer[] {
  return [
    {
      id: `${source}-waypoint-dots`,
      type: 'circle',
      source,
      filter: IS_WAYPOINT,
      paint: {
        'circle-color': colors.text,
        'circle-radius': 5.5,
        'circle-stroke-color': mapColors.routeCasing,
        'circle-stroke-width': 2,
      },
    },
    {
      id: `${source}-waypoint-labels`,
      type: 'symbol',
      source,
      filter: IS_WAYPOINT,
      layout: {
        'text-field': ['get', 'name'],
        'text-size': 14,
        'text-anchor': 'top',
        'text-offset': [0, 0.7],
        'text-max-width': 6,
        'text-padding': 8,
      },
      paint: {
        'text-color': colors.text,
        'text-halo-color': colors.panel,
        'text-halo-width': 1.5,
      },
    },
  ];
}

const WAYPOINT_LAYERS = buildWaypointLayers(BUBBLE_SOURCE_ID);

/** The three-layer route line coloured by level, its bubble dots and its waypoints. */
export function buildRouteScene(
  route: SampledRoute,
  forecast: RouteForecast,
): MapScene {
  return {
    sources: getRouteSources(route),
    layers: [
      ...buildLineLayers(forecast.stretchLevels),
      buildBubbleLayer(forecast),
    ],
    overlayLayers: WAYPOINT_LAYERS,
  };
}

/** The waypoints of a plan that has no route line yet. */
export function buildPlaceScene(places: Place[]): MapScene {
  const features = places.map(place =>
    createPointFeature(place, { name: getPlaceName(place.label) }),
  );
  return {
    sources: { [PLACE_SOURCE_ID]: createGeoJsonSource(features) },
    layers: [],
    overlayLayers: buildWaypointLayers(PLACE_SOURCE_ID),
  };
}
