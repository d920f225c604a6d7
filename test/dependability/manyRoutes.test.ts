import { range, sumBy } from 'es-toolkit';
import { buildStraightPath } from '../../dev/fakes/buildStraightPath';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { sampleRoute } from '../../src/domain/route/sampleRoute';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/units';
import { saveRoute } from '../saveRoute';
import { launchStores, waitForPromises } from '../trip/tripHarness';

const ROUTE_COUNT = 100;
const VISIBLE_CARD_COUNT = 5;

/** About 300 km with 13 points, none of which another route shares. */
function buildDistinctRoute(index) {
  const lon = -105 + index / 10;
  const origin = { label: 'Start', lat: 35, lon };
  const destination = { label: 'End', lat: 37.65, lon };
  return sampleRoute(
    { origin, destination, stops: [], stopOrderManual: false },
    buildStraightPath([origin, destination]),
  );
}

/** Scrolls through every card at four a second, and rests at the end for a minute. */
async function scrollThroughRoutes() {
  const services = createFakeServices();
  const { clock, forecastSource } = services;
  const { fetchForecasts } = forecastSource;
  const requests = [];
  forecastSource.fetchForecasts = batch => {
    requests.push({ time: clock.getTime(), coordinateCount: batch.length });
    return fetchForecasts(batch);
  };
  forecastSource.setWeather(() => ({ precipMmH: 20 }));
  const { stores, advanceMinutes } = await launchStores(services);
  for (const index of range(ROUTE_COUNT)) {
    await saveRoute(stores, { route: buildDistinctRoute(index) });
  }

  const watches = [];
  for (const route of stores.routes.getState().routes) {
    watches.push(stores.routeRefresh.getState().watchRoute(route));
    if (watches.length > VISIBLE_CARD_COUNT) {
      watches.shift()();
    }
    clock.advanceTime(SECOND_MS / 4);
    await waitForPromises();
  }
  await advanceMinutes(1);
  return { requests, routes: stores.routes.getState().routes };
}

let result;
beforeAll(async () => {
  result = await scrollThroughRoutes();
});

test('scrolling through 100 routes requests under 500 coordinates in any minute', () => {
  const { requests } = result;
  const countsPerMinute = requests.map(first =>
    sumBy(
      requests.filter(
        ({ time }) => time >= first.time && time <= first.time + MINUTE_MS,
      ),
      request => request.coordinateCount,
    ),
  );
  expect(Math.max(...countsPerMinute)).toBeLessThan(500);
});

test('the limit then serves the visible cards, not those scrolled past', () => {
  const levels = result.routes.map(route => route.lastWorstLevel);
  expect(levels.slice(-VISIBLE_CARD_COUNT - 1)).toEqual([
    'none',
    ...Array(VISIBLE_CARD_COUNT).fill('danger'),
  ]);
});
