import { once } from 'es-toolkit';
import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';
import { mapColors } from '../../../src/shared/theme';
import type { Basemap } from './createGlMap';
import { drawBasemapImage, TOWN_DOT_IMAGE } from './drawBasemapImage';
import { loadBasemapSources } from './loadBasemapSources';

const RIVER_COLOR = '#1f2c52';
const LABEL_HALO = {
  'text-halo-color': mapColors.land,
  'text-halo-width': 1.4,
};
const IS_INTERSTATE: ExpressionSpecification = [
  '==',
  ['get', 'isInterstate'],
  true,
];
const POPULATION: ExpressionSpecification = ['get', 'population'];
const CITY_POPULATION = 50_000;
const MIN_POPULATION_BY_ZOOM: ExpressionSpecification = [
  'step',
  ['zoom'],
  600_000,
  3,
  150_000,
  4,
  8000,
  5,
  4000,
  6,
  0,
];
/** maplibre-gl takes the weight from the first name and the family from the second. */
const LABEL_FONT = ['Roboto Medium', 'Roboto'];

const GROUND_LAYERS: LayerSpecification[] = [
  {
    id: 'basemap-water',
    type: 'background',
    paint: { 'background-color': mapColors.water },
  },
  {
    id: 'basemap-land',
    type: 'fill',
    source: 'land',
    paint: { 'fill-color': mapColors.land },
  },
  {
    id: 'basemap-rivers',
    type: 'line',
    source: 'rivers',
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': RIVER_COLOR,
      'line-width': ['interpolate', ['linear'], ['zoom'], 3, 0.6, 9, 2.5],
    },
  },
  {
    id: 'basemap-lakes',
    type: 'fill',
    source: 'lakes',
    paint: { 'fill-color': mapColors.water, 'fill-outline-color': RIVER_COLOR },
  },
  {
    id: 'basemap-state-borders',
    type: 'line',
    source: 'stateBorders',
    paint: {
      'line-color': mapColors.boundary,
      'line-width': 0.9,
      'line-dasharray': [5, 3],
    },
  },
  {
    id: 'basemap-country-borders',
    type: 'line',
    source: 'countryBorders',
    paint: { 'line-color': mapColors.boundary, 'line-width': 1.3 },
  },
  {
    id: 'basemap-highways',
    type: 'line',
    source: 'highways',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': [
        'case',
        IS_INTERSTATE,
        mapColors.majorRoad,
        mapColors.minorRoad,
      ],
      'line-width': [
        'interpolate',
        ['linear'],
        ['zoom'],
        2,
        ['case', IS_INTERSTATE, 0.5, 0.2],
        5,
        ['case', IS_INTERSTATE, 1.3, 0.8],
        9,
        ['case', IS_INTERSTATE, 3.5, 2],
      ],
    },
  },
];

function createTownLayer(
  id: string,
  filter: ExpressionSpecification,
  color: string,
): LayerSpecification {
  return {
    id,
    type: 'symbol',
    source: 'towns',
    filter: ['all', filter, ['>=', POPULATION, MIN_POPULATION_BY_ZOOM]],
    layout: {
      'symbol-sort-key': ['-', POPULATION],
      'icon-image': TOWN_DOT_IMAGE,
      'icon-size': ['step', POPULATION, 0.7, CITY_POPULATION, 1],
      'icon-padding': 8,
      'text-field': ['get', 'name'],
      'text-font': LABEL_FONT,
      'text-size': [
        'step',
        POPULATION,
        10.5,
        CITY_POPULATION,
        11.5,
        180_000,
        13,
      ],
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      'text-radial-offset': 0.45,
      'text-max-width': 6,
      'text-padding': 4,
    },
    paint: { ...LABEL_HALO, 'text-color': color, 'icon-opacity': 0.8 },
  };
}

/** A later layer wins a label collision. */
const LABEL_LAYERS: LayerSpecification[] = [
  createTownLayer(
    'basemap-towns',
    ['<', POPULATION, CITY_POPULATION],
    mapColors.regionLabel,
  ),
  {
    id: 'basemap-shields',
    type: 'symbol',
    source: 'highways',
    minzoom: 4,
    filter: ['any', IS_INTERSTATE, ['>=', ['zoom'], 6]],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 190,
      'icon-image': ['get', 'ref'],
      'icon-rotation-alignment': 'viewport',
      'icon-size': 0.9,
    },
  },
  {
    id: 'basemap-state-names',
    type: 'symbol',
    source: 'stateNames',
    minzoom: 3.5,
    maxzoom: 7,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': LABEL_FONT,
      'text-size': 11,
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.3,
      'text-max-width': 9,
      'text-variable-anchor': ['center', 'top', 'bottom'],
      'text-radial-offset': 1.5,
    },
    paint: {
      ...LABEL_HALO,
      'text-color': mapColors.regionLabel,
      'text-opacity': 0.85,
    },
  },
  createTownLayer(
    'basemap-cities',
    ['>=', POPULATION, CITY_POPULATION],
    mapColors.label,
  ),
];

/** Built from npm data packages. Without `glyphs`, maplibre-gl draws text in the page's fonts. */
export const OFFLINE_BASEMAP: Basemap = {
  loadStyle: once(async () => {
    const [sources] = await Promise.all([
      loadBasemapSources(),
      document.fonts.load('700 16px Roboto'),
    ]);
    return { version: 8, sources, layers: [...GROUND_LAYERS, ...LABEL_LAYERS] };
  }),
  firstLabelLayerId: LABEL_LAYERS[0].id,
  // The sample data has no streets.
  maxZoom: 9,
  drawImage: drawBasemapImage,
};
