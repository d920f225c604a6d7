import { uniq } from 'es-toolkit';
import { findCrossings } from '../../src/domain/alert/findCrossings';
import { computeRouteForecast } from '../../src/domain/forecast/routeForecast';
import { sampleRoute } from '../../src/domain/route/sampleRoute';
import { DAY_MS, floorTime, HOUR_MS } from '../../src/domain/time/units';
import { createFakeServices } from '../fakes/createFakeServices';
import { getTown, loadSampleData } from './loadSampleData';

const origin = getTown('Denver, CO');
const destination = getTown('Salt Lake City, UT');

function createSampleServices(startTime?) {
  const services = createFakeServices({ startTime });
  loadSampleData(services);
  return services;
}

async function forecastDrive({
  vehicleType = 'sedan',
  now = Date.parse('2027-01-12T15:00Z'),
  departure = now,
  pathIndex = 0,
} = {}) {
  const { router, forecastSource, alertFeed } = createSampleServices(now);
  const paths = await router.findAlternativePaths({
    waypoints: [origin, destination],
    vehicleType,
  });
  const route = sampleRoute(
    { origin, destination, stops: [], stopOrderManual: false },
    paths[pathIndex],
  );
  const start = floorTime(departure, HOUR_MS);
  const range = { start, end: start + DAY_MS };
  const results = await forecastSource.fetchForecasts(
    route.points.map(point => ({ ...point, range })),
  );
  const { alerts } = await alertFeed.fetchAlerts(route.points);
  const weather = {
    points: route.points,
    forecasts: results.map(series => ({
      records: [{ range, series, fetchedAt: now }],
      missingState: 'unavailable',
    })),
    alerts: {
      status: 'checked',
      coverage: 'full',
      checkedAt: now,
      crossings: findCrossings(route, alerts),
    },
  };
  return {
    roadNames: uniq(route.path.roads.map(road => road.name)),
    ...computeRouteForecast({ weather, departure, vehicleType, now }),
  };
}

test('Denver to Salt Lake City takes I-25 and I-80', async () => {
  expect((await forecastDrive()).roadNames).toEqual(['I-25', 'I-80']);
});

describe.each(['sedan', 'truck'])('leaving Denver now in a %s', vehicleType => {
  test.each(['02:00', '09:55', '15:00', '21:30'])(
    'at %s UTC meets crosswind, heavy rain and ice in separate stretches',
    async time => {
      const { hazards } = await forecastDrive({
        vehicleType,
        now: Date.parse(`2027-01-12T${time}Z`),
      });

      const [crosswind, rain, ice, ...otherHazards] = hazards.filter(
        hazard => !hazard.alert,
      );
      expect([crosswind, rain, ice, ...otherHazards]).toMatchObject([
        { kind: 'crosswind', level: 'danger' },
        { kind: 'rain', level: 'caution' },
        { kind: 'ice', level: 'caution' },
      ]);
      expect(rain.startM - crosswind.endM).toBeGreaterThan(20_000);
      expect(ice.startM - rain.endM).toBeGreaterThan(20_000);
    },
  );
});

test('the warning is in effect when the driver passes, and the watch is not', async () => {
  const { alertPasses } = await forecastDrive();

  expect(alertPasses).toMatchObject([
    { alert: { event: 'High Wind Warning' }, isInEffect: true },
    { alert: { event: 'Winter Storm Watch' }, isInEffect: false },
  ]);
});

test('the I-70 alternative has only an advisory', async () => {
  const { roadNames, hazards } = await forecastDrive({ pathIndex: 1 });

  expect(roadNames[0]).toBe('I-70');
  expect(hazards).toMatchObject([{ kind: 'rain', level: 'advisory' }]);
});

test('leaving 20 hours later meets no hazard', async () => {
  const { hazards } = await forecastDrive({
    departure: Date.parse('2027-01-13T11:00Z'),
  });

  expect(hazards).toEqual([]);
});

test('a point far from every highway fails with "noRoad"', async () => {
  const response = createSampleServices().router.findPath({
    waypoints: [origin, { lat: 30, lon: -140 }],
    vehicleType: 'sedan',
  });

  await expect(response).rejects.toMatchObject({ kind: 'noRoad' });
});
