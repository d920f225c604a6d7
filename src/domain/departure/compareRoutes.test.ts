import {
  buildForecast,
  buildRoute,
  buildWeather,
} from '../../../test/builders';
import { findCalmestForecast, listDistinctRoadNames } from './compareRoutes';

const ROUTE = buildRoute([0, 100]);

/** Each road is its name and the km at which it starts. */
function buildRouteOn(...roads) {
  const path = {
    ...ROUTE.path,
    roads: roads.map(([name, startIndex]) => ({ name, startIndex })),
  };
  return { ...ROUTE, path };
}

/** `precipByKm` maps a bubble's km to its mm/h, or to null for no data. */
function buildRainForecast(precipByKm, alerts = {}) {
  const getChanges = km =>
    precipByKm[km] === null ? null : { precipMmH: precipByKm[km] ?? 0 };
  return buildForecast(buildWeather(ROUTE, getChanges, alerts));
}

describe('listDistinctRoadNames', () => {
  it('names routes that share their main road by what differs', () => {
    const routes = [
      buildRouteOn(['I-80', 0]),
      buildRouteOn(['I-80', 0], ['US-30', 70]),
    ];
    expect(listDistinctRoadNames(routes)).toEqual(['I-80', 'US-30']);
  });

  it('has no name for a route without a road of its own', () => {
    const routes = [
      buildRouteOn(['I-80', 0]),
      buildRouteOn(['I-80', 0], ['', 70]),
    ];
    expect(listDistinctRoadNames(routes)).toEqual(['I-80', null]);
  });

  it('names a single route by its longest road', () => {
    const route = buildRouteOn(['Main St', 0], ['I-25', 5]);
    expect(listDistinctRoadNames([route])).toEqual(['I-25']);
  });
});

describe('findCalmestForecast', () => {
  it('finds the forecast with the mildest weather', () => {
    const calmest = buildRainForecast({ 25: 1 });
    expect(findCalmestForecast([buildRainForecast({ 25: 9 }), calmest])).toBe(
      calmest,
    );
  });

  it.each([
    ['on a tie', buildRainForecast({ 50: 9 })],
    ['when a clear route lacks a bubble', buildRainForecast({ 50: null })],
    [
      'when the alerts of a clear route failed',
      buildRainForecast({}, { status: 'failed' }),
    ],
    [
      'when the milder level has the higher score',
      buildRainForecast({ 0: 1, 25: 1, 50: 1, 75: 1 }),
    ],
  ])('finds none %s', (_title, other) => {
    expect(findCalmestForecast([buildRainForecast({ 25: 9 }), other])).toBe(
      null,
    );
  });
});
