import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { mapColors } from '../../shared/theme';

const SOURCE_ID = 'openmaptiles';

/** A layer inserted before this one lies above the roads and below every label. */
export const FIRST_LABEL_LAYER_ID = 'basemap-road-name';

/** The glyph server has no combined font stacks, so a layer names exactly one font. */
export const BASEMAP_FONT = ['Noto Sans Regular'];

const NAME: ExpressionSpecification = [
  'coalesce',
  ['get', 'name:en'],
  ['get', 'name:latin'],
  ['get', 'name'],
];

const LABEL_HALO = {
  'text-halo-color': mapColors.land,
  'text-halo-width': 1.4,
};

function matchClasses(classes: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classes, true, false];
}

function createRoadLayer(road: {
  name: string;
  classes: string[];
  color: string;
  minZoom: number;
  /** The line width at zoom 18. */
  maxWidth: number;
}): LayerSpecification {
  return {
    id: `basemap-road-${road.name}`,
    type: 'line',
    source: SOURCE_ID,
    'source-layer': 'transportation',
    minzoom: road.minZoom,
    filter: matchClasses(road.classes),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': road.color,
      'line-width': [
        'interpolate',
        ['exponential', 1.3],
        ['zoom'],
        road.minZoom,
        0.6,
        18,
        road.maxWidth,
      ],
    },
  };
}

function createPlaceLayer(place: {
  name: string;
  classes: string[];
  minZoom: number;
  textSize: number;
}): LayerSpecification {
  return {
    id: `basemap-place-${place.name}`,
    type: 'symbol',
    source: SOURCE_ID,
    'source-layer': 'place',
    minzoom: place.minZoom,
    filter: matchClasses(place.classes),
    layout: {
      'text-field': NAME,
      'text-font': BASEMAP_FONT,
      'text-size': place.textSize,
      'text-max-width': 8,
      'text-padding': 8,
      // Rank 1 is the most important place, and the lowest key is placed first.
      'symbol-sort-key': ['coalesce', ['get', 'rank'], 99],
    },
    paint: { 'text-color': mapColors.label, ...LABEL_HALO },
  };
}

const GROUND_LAYERS: LayerSpecification[] = [
  {
    id: 'basemap-land',
    type: 'background',
    paint: { 'background-color': mapColors.land },
  },
  {
    id: 'basemap-water',
    type: 'fill',
    source: SOURCE_ID,
    'source-layer': 'water',
    paint: { 'fill-color': mapColors.water },
  },
  {
    id: 'basemap-river',
    type: 'line',
    source: SOURCE_ID,
    'source-layer': 'waterway',
    filter: matchClasses(['river']),
    paint: { 'line-color': mapColors.water, 'line-width': 1.2 },
  },
  {
    id: 'basemap-state-border',
    type: 'line',
    source: SOURCE_ID,
    'source-layer': 'boundary',
    filter: [
      'all',
      ['match', ['get', 'admin_level'], [3, 4], true, false],
      ['!=', ['get', 'maritime'], 1],
    ],
    paint: { 'line-color': mapColors.boundary, 'line-dasharray': [4, 3] },
  },
  {
    id: 'basemap-country-border',
    type: 'line',
    source: SOURCE_ID,
    'source-layer': 'boundary',
    filter: [
      'all',
      ['==', ['get', 'admin_level'], 2],
      ['!=', ['get', 'maritime'], 1],
    ],
    paint: { 'line-color': mapColors.boundary, 'line-width': 1.5 },
  },
  createRoadLayer({
    name: 'local',
    classes: ['tertiary', 'minor'],
    color: mapColors.minorRoad,
    minZoom: 11,
    maxWidth: 8,
  }),
  createRoadLayer({
    name: 'regional',
    classes: ['primary', 'secondary'],
    color: mapColors.minorRoad,
    minZoom: 7,
    maxWidth: 12,
  }),
  createRoadLayer({
    name: 'highway',
    classes: ['motorway', 'trunk'],
    color: mapColors.majorRoad,
    minZoom: 4,
    maxWidth: 18,
  }),
];

/** Where labels collide, the later layer wins. */
const LABEL_LAYERS: LayerSpecification[] = [
  {
    id: FIRST_LABEL_LAYER_ID,
    type: 'symbol',
    source: SOURCE_ID,
    'source-layer': 'transportation_name',
    minzoom: 13,
    layout: {
      'symbol-placement': 'line',
      'text-field': NAME,
      'text-font': BASEMAP_FONT,
      'text-size': 12,
    },
    paint: { 'text-color': mapColors.regionLabel, ...LABEL_HALO },
  },
  createPlaceLayer({
    name: 'village',
    classes: ['village', 'suburb'],
    minZoom: 9,
    textSize: 12,
  }),
  {
    id: 'basemap-road-ref',
    type: 'symbol',
    source: SOURCE_ID,
    'source-layer': 'transportation_name',
    minzoom: 6,
    filter: [
      'all',
      ['has', 'ref'],
      ['!=', ['get', 'subclass'], 'junction'],
      matchClasses(['motorway', 'trunk', 'primary']),
    ],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 400,
      'text-field': ['get', 'ref'],
      'text-font': BASEMAP_FONT,
      'text-size': 12,
      'text-rotation-alignment': 'viewport',
    },
    paint: {
      'text-color': mapColors.label,
      'text-halo-color': mapColors.minorRoad,
      'text-halo-width': 3,
    },
  },
  createPlaceLayer({
    name: 'town',
    classes: ['town'],
    minZoom: 6,
    textSize: 12,
  }),
  {
    id: 'basemap-place-region',
    type: 'symbol',
    source: SOURCE_ID,
    'source-layer': 'place',
    maxzoom: 7,
    filter: matchClasses(['country', 'state', 'province']),
    layout: {
      'text-field': NAME,
      'text-font': BASEMAP_FONT,
      'text-size': 12,
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.15,
      'symbol-sort-key': ['match', ['get', 'class'], 'country', 0, 1],
    },
    paint: { 'text-color': mapColors.regionLabel, ...LABEL_HALO },
  },
  createPlaceLayer({
    name: 'city',
    classes: ['city'],
    minZoom: 3,
    textSize: 14,
  }),
];

/**
 * The night basemap, on the OpenMapTiles schema. `basemapUrl` has no trailing
 * slash and serves TileJSON at `/planet` and glyphs under `/fonts`.
 */
export function createBasemapStyle(basemapUrl: string): StyleSpecification {
  return {
    version: 8,
    sources: { [SOURCE_ID]: { type: 'vector', url: `${basemapUrl}/planet` } },
    glyphs: `${basemapUrl}/fonts/{fontstack}/{range}.pbf`,
    layers: [...GROUND_LAYERS, ...LABEL_LAYERS],
  };
}
