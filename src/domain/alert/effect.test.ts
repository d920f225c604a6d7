import {
  buildAlert,
  buildForecast,
  buildRoute,
  buildWeather,
  NOW,
} from '../../../test/builders';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { getAlertCheckState } from './effect';
import { findCrossings } from './findCrossings';

/** 100 km at 100 km/h, with a bubble every 25 km. */
const ROUTE = buildRoute([0, 100]);

function forecastWithAlert(alertChanges, options) {
  const crossings = findCrossings(ROUTE, [buildAlert(alertChanges)]);
  return buildForecast(buildWeather(ROUTE, undefined, { crossings }), options);
}

const listLevels = ({ bubbles }) => bubbles.map(({ level }) => level);
const getRangeKm = ({ startM, endM }) =>
  [startM, endM].map(distanceM => Math.round(distanceM / 1000));

describe('the effect of an alert', () => {
  it.each([
    ['Extreme', 'danger'],
    ['Severe', 'danger'],
    ['Moderate', 'caution'],
    ['Minor', 'advisory'],
    ['Unknown', 'advisory'],
  ])('rated %s makes the bubbles at km 50 and 75 %s', (severity, level) => {
    const forecast = forecastWithAlert({ severity, startKm: 40, endKm: 90 });

    expect(listLevels(forecast)).toEqual([
      'none',
      'none',
      level,
      level,
      'none',
    ]);
  });

  it.each([
    ['2027-01-12T12:00-07:00', 'none'],
    ['2027-01-12T19:00-07:00', 'danger'],
    ['2027-01-13T01:59-07:00', 'danger'],
    ['2027-01-13T03:00-07:00', 'none'],
  ])('from 18:00 to 23:00 makes a bubble at %s %s', (eta, level) => {
    const forecast = forecastWithAlert(
      {
        onset: Date.parse('2027-01-12T18:00-07:00'),
        ends: Date.parse('2027-01-12T23:00-07:00'),
      },
      { departure: Date.parse(eta) - 30 * MINUTE_MS },
    );

    expect(forecast.bubbles[2].level).toBe(level);
  });

  it('between two bubbles is a hazard at the crossing distance', () => {
    const { hazards } = forecastWithAlert({ startKm: 30, endKm: 40 });

    expect(hazards).toMatchObject([{ kind: 'alert', level: 'danger' }]);
    expect(getRangeKm(hazards[0])).toEqual([30, 40]);
  });

  it('starts where the driver is at its onset', () => {
    const { alertPasses } = forecastWithAlert({ onset: NOW + 36 * MINUTE_MS });

    expect(getRangeKm(alertPasses[0])).toEqual([60, 90]);
  });

  it('without an end lasts for any later departure', () => {
    const { alertPasses } = forecastWithAlert(
      { ends: null },
      { departure: NOW + 48 * HOUR_MS },
    );

    expect(alertPasses).toMatchObject([{ isInEffect: true }]);
  });

  it('that starts after the drive is listed without a hazard', () => {
    const forecast = forecastWithAlert({ onset: NOW + 5 * HOUR_MS });

    expect(forecast.alertPasses).toMatchObject([{ isInEffect: false }]);
    expect(forecast.hazards).toEqual([]);
  });

  it('that is over is not listed', () => {
    const { alertPasses } = forecastWithAlert({
      onset: NOW - 9 * HOUR_MS,
      ends: NOW - 4 * HOUR_MS,
    });

    expect(alertPasses).toEqual([]);
  });
});

describe('getAlertCheckState', () => {
  it.each([
    ['checked', { checkedAt: NOW - 30 * MINUTE_MS }],
    ['notChecked', { checkedAt: NOW - 31 * MINUTE_MS }],
    ['notChecked', { status: 'failed' }],
    ['notChecked', { status: 'incomplete' }],
    ['checking', { status: 'loading', checkedAt: null }],
    ['partlyCovered', { coverage: 'partial' }],
    ['notCovered', { coverage: 'none' }],
  ])('is %s for %j', (expected, changes) => {
    const { alerts } = buildWeather(ROUTE, undefined, changes);

    expect(getAlertCheckState(alerts, NOW)).toBe(expected);
  });
});
