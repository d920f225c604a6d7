import type { Bubble } from '../../domain/forecast/bubbles';
import {
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../domain/geo/measure';
import { isMoving } from '../../domain/geo/position';
import type { LatLng, Position } from '../../domain/geo/types';
import type { MapLayer, MapScene } from '../../services/map/MapRenderer';
import type { Formatter } from '../../shared/format/createFormatter';
import {
  createFeature,
  createGeoJsonSource,
  createPointFeature,
} from '../../shared/map/geoJson';
import { colors, levelColors, typography } from '../../shared/theme';

const TEMPERATURE_SOURCE_ID = 'car-temperatures';
const POSITION_SOURCE_ID = 'car-position';
const ARROW_SOURCE_ID = 'car-arrow';

/** In points. */
const BADGE_RADIUS = 18;
const HALO_RADIUS = 26;
const DOT_RADIUS = 8;
const STROKE_WIDTH = 2.5;
/** A closed ring of [rightward, forward] offsets from the position. */
const ARROW_OUTLINE = [
  [0, 16],
  [-13, -13],
  [0, -6],
  [13, -13],
  [0, 16],
];

const TEMPERATURE_LAYERS: MapLayer[] = [
  {
    id: 'car-temperature-badges',
    type: 'circle',
    source: TEMPERATURE_SOURCE_ID,
    paint: {
      'circle-radius': BADGE_RADIUS,
      'circle-color': colors.panel,
      'circle-stroke-color': ['get', 'color'],
      'circle-stroke-width': STROKE_WIDTH,
    },
  },
  {
    id: 'car-temperature-texts',
    type: 'symbol',
    source: TEMPERATURE_SOURCE_ID,
    layout: {
      'text-field': ['get', 'text'],
      'text-size': typography.body.fontSize,
      'text-allow-overlap': true,
      'text-padding': BADGE_RADIUS / 2,
    },
    paint: { 'text-color': colors.text },
  },
];

const HALO_LAYER: MapLayer = {
  id: 'car-position-halo',
  type: 'circle',
  source: POSITION_SOURCE_ID,
  paint: { 'circle-radius': HALO_RADIUS, 'circle-color': colors.halo },
};

const DOT_LAYER: MapLayer = {
  id: 'car-position-dot',
  type: 'circle',
  source: POSITION_SOURCE_ID,
  paint: {
    'circle-radius': DOT_RADIUS,
    'circle-color': colors.accent,
    'circle-stroke-color': colors.text,
    'circle-stroke-width': STROKE_WIDTH,
  },
};

const ARROW_LAYERS: MapLayer[] = [
  {
    id: 'car-position-arrow',
    type: 'fill',
    source: ARROW_SOURCE_ID,
    paint: { 'fill-color': colors.accent },
  },
  {
    id: 'car-position-arrow-outline',
    type: 'line',
    source: ARROW_SOURCE_ID,
    layout: { 'line-join': 'round' },
    paint: { 'line-color': colors.text, 'line-width': STROKE_WIDTH },
  },
];

/** A badge for each bubble, outlined in its level's colour. */
export function buildTemperatureScene(
  format: Formatter,
  bubbles: Bubble[],
): MapScene {
  const features = bubbles.map(bubble =>
    createPointFeature(bubble, {
      text:
        bubble.tempC === null ? '?' : format.formatTemperature(bubble.tempC),
      color: levelColors[bubble.displayLevel].solid,
    }),
  );
  return {
    sources: { [TEMPERATURE_SOURCE_ID]: createGeoJsonSource(features) },
    layers: [],
    overlayLayers: TEMPERATURE_LAYERS,
  };
}

/** A polygon, because the scene has no images for a symbol layer. */
function createArrowFeature(
  { lat, lon }: LatLng,
  headingDeg: number,
  metersPerPoint: number,
) {
  const sine = Math.sin(headingDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(headingDeg * RADIANS_PER_DEGREE);
  const latPerPoint = metersPerPoint / METERS_PER_DEGREE;
  const lonPerPoint = latPerPoint / Math.cos(lat * RADIANS_PER_DEGREE);
  const ring = ARROW_OUTLINE.map(([rightward, forward]) => [
    lon + (rightward * cosine + forward * sine) * lonPerPoint,
    lat + (forward * cosine - rightward * sine) * latPerPoint,
  ]);
  return createFeature({ type: 'Polygon', coordinates: [ring] }, null);
}

/** A heading arrow while moving, and a dot when parked. */
export function buildPositionScene(
  position: Position,
  metersPerPoint: number,
): MapScene {
  const headingDeg = isMoving(position) ? position.headingDeg : null;
  const arrowFeatures =
    headingDeg === null
      ? []
      : [createArrowFeature(position, headingDeg, metersPerPoint)];
  return {
    sources: {
      [POSITION_SOURCE_ID]: createGeoJsonSource([
        createPointFeature(position, null),
      ]),
      [ARROW_SOURCE_ID]: createGeoJsonSource(arrowFeatures),
    },
    layers: [],
    overlayLayers: [
      HALO_LAYER,
      ...(headingDeg === null ? [DOT_LAYER] : ARROW_LAYERS),
    ],
  };
}
