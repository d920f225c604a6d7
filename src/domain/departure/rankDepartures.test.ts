import fc from 'fast-check';
import {
  buildAlert,
  buildForecast,
  buildRoute,
  buildWeather,
  NOW,
} from '../../../test/builders';
import { VEHICLE_TYPES } from '../settings/types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units';
import {
  getDepartureWindow,
  rankDepartures,
  selectBestPerHour,
} from './rankDepartures';

const HEAVY_RAIN = { precipMmH: 9 };
const NO_VALUES = {
  tempC: null,
  precipMmH: null,
  windKmh: null,
  gustKmh: null,
  weatherCode: null,
  visibilityM: null,
};
/** Five bubbles, 10 minutes apart. */
const ROUTE = buildRoute([0, 100], { speedKmh: 150 });

function rankWindow(weather, hourCount, vehicleType = 'sedan') {
  const window = getDepartureWindow(NOW, hourCount * HOUR_MS, NOW);
  return rankDepartures(weather, window, vehicleType);
}

const getMinutes = ({ departure }) => (departure - NOW) / MINUTE_MS;

function buildCrossing(startKm, endKm, changes) {
  return {
    alert: buildAlert(changes),
    ranges: [{ startM: startKm * 1000, endM: endKm * 1000 }],
  };
}

describe('getDepartureWindow', () => {
  it('starts at the next quarter hour when the dial is in the past', () => {
    expect(getDepartureWindow(NOW - DAY_MS, HOUR_MS, NOW + MINUTE_MS)).toEqual({
      first: NOW + 15 * MINUTE_MS,
      last: NOW + 75 * MINUTE_MS,
    });
  });

  it('starts at a future dial value and ends with the range of the dial', () => {
    expect(getDepartureWindow(NOW + 6 * DAY_MS, 2 * DAY_MS, NOW)).toEqual({
      first: NOW + 6 * DAY_MS,
      last: NOW + 7 * DAY_MS,
    });
  });
});

describe('rankDepartures', () => {
  it('tries 193 departures in 48 hours', () => {
    expect(rankWindow(buildWeather(ROUTE), 48)).toHaveLength(193);
  });

  it('adds 10 for danger, 3 for caution and 1 for an advisory', () => {
    const precipByKm = { 0: 16, 25: 8, 50: 1 };
    const weather = buildWeather(ROUTE, km => ({
      precipMmH: precipByKm[km] ?? 0,
    }));
    expect(rankWindow(weather, 0)[0].score).toBe(14);
  });

  it('puts the earliest of equal scores first', () => {
    const weather = buildWeather(ROUTE, (_km, hour) =>
      hour === 0 ? HEAVY_RAIN : {},
    );
    expect(rankWindow(weather, 2).slice(0, 3).map(getMinutes)).toEqual([
      60, 75, 90,
    ]);
  });

  it('ranks one caution above a clear departure with half its bubbles unavailable', () => {
    const weather = buildWeather(ROUTE, (km, hour) => {
      if (hour === 0) {
        return km >= 50 ? NO_VALUES : {};
      }
      return km === 25 ? HEAVY_RAIN : {};
    });
    const ranking = rankWindow(weather, 1).filter(
      candidate => getMinutes(candidate) % 60 === 0,
    );
    expect(ranking).toMatchObject([
      { departure: NOW + HOUR_MS, score: 3, displayLevel: 'caution' },
      { departure: NOW, score: 0, displayLevel: 'unknown' },
    ]);
  });

  describe('with a severe alert between two bubbles', () => {
    const crossings = [buildCrossing(30, 40, { ends: NOW - 2 * HOUR_MS })];
    const ranking = rankWindow(
      buildWeather(ROUTE, undefined, { crossings }),
      2,
    );

    it('gives the departures that meet it the level danger', () => {
      const first = ranking.find(({ departure }) => departure === NOW);
      expect(first).toMatchObject({ score: 0, displayLevel: 'danger' });
    });

    it('prefers a later departure of equal score that avoids it', () => {
      expect(ranking[0]).toMatchObject({
        departure: NOW + HOUR_MS,
        displayLevel: 'none',
      });
    });
  });

  it('agrees with the planner forecast of every candidate', () => {
    const points = { none: 0, advisory: 1, caution: 3, danger: 10 };
    const hours = fc.array(
      fc.constantFrom(
        {},
        {},
        { precipMmH: 2 },
        HEAVY_RAIN,
        { gustKmh: 60 },
        { tempC: 0, precipProb: 50 },
        { tempC: null },
        NO_VALUES,
      ),
      { minLength: 1, maxLength: 7 },
    );
    const crossing = fc
      .tuple(
        fc.nat(140),
        fc.integer({ min: 1, max: 60 }),
        fc.constantFrom('Minor', 'Moderate', 'Severe'),
        fc.integer({ min: -300, max: 400 }),
      )
      .map(([startKm, lengthKm, severity, onsetMinutes]) => {
        const onset = NOW + onsetMinutes * MINUTE_MS;
        const times = { onset, ends: onset + HOUR_MS };
        return buildCrossing(startKm, startKm + lengthKm, {
          severity,
          ...times,
        });
      });

    fc.assert(
      fc.property(
        hours,
        fc.array(crossing, { maxLength: 3 }),
        fc.integer({ min: 60, max: 130 }),
        fc.constantFrom(...VEHICLE_TYPES),
        (changes, crossings, speedKmh, vehicleType) => {
          const weather = buildWeather(
            buildRoute([0, 70, 200], { speedKmh }),
            (km, hour) => changes[(km + hour) % changes.length],
            { crossings },
          );
          for (const candidate of rankWindow(weather, 4, vehicleType)) {
            const { bubbles, summary } = buildForecast(weather, {
              departure: candidate.departure,
              vehicleType,
            });
            expect(candidate).toMatchObject({
              score: bubbles.reduce((sum, { level }) => sum + points[level], 0),
              displayLevel: summary.displayLevel,
              incompleteBubbleCount: bubbles.filter(
                bubble => !bubble.isComplete,
              ).length,
            });
          }
        },
      ),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe('selectBestPerHour', () => {
  it('keeps the best departure of each hour', () => {
    const weather = buildWeather(ROUTE, (km, hour) =>
      km === 75 && hour === 0 ? HEAVY_RAIN : {},
    );
    expect(
      selectBestPerHour(rankWindow(weather, 2), 0).map(getMinutes),
    ).toEqual([30, 60, 120]);
  });

  it('counts hours in a zone with a half-hour offset', () => {
    const ranking = rankWindow(buildWeather(ROUTE), 2);
    expect(selectBestPerHour(ranking, 30 * MINUTE_MS).map(getMinutes)).toEqual([
      0, 30, 90,
    ]);
  });
});
