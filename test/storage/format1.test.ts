import { buildForecast } from '../builders';
// Every later release must open these records, so never edit or regenerate them.
import format1 from './format1.json';
import { launchWithItems } from './launchWithItems';

async function openFixture() {
  const { stores, services } = await launchWithItems(format1);
  const routeState = stores.routes.getState();
  return { stores, services, routeState, route: routeState.routes[0] };
}

test('no record is reported as unreadable', async () => {
  const { stores, routeState } = await openFixture();
  expect(routeState.unreadableCount).toBe(0);
  expect(stores.notices.getState().notice).toBeNull();
});

test('the settings open', async () => {
  const { stores } = await openFixture();
  expect(stores.settings.getState()).toMatchObject({
    vehicleType: 'rv',
    tempUnit: 'F',
    distUnit: 'mi',
    leadMinutes: 20,
    haptics: false,
    onboarded: true,
  });
});

test('the recent places open', async () => {
  const { stores } = await openFixture();
  expect(stores.recentPlaces.getState().places).toMatchObject([
    { label: 'Villanueva, NM' },
    { label: 'Encino, NM', lat: 35, lon: -105 },
  ]);
});

test('the route opens with its stop and trip days', async () => {
  const { route } = await openFixture();
  expect(route).toMatchObject({
    name: 'Cabin 🏔',
    stops: [{ label: 'Café “Piñón”', dwellS: 1800 }],
    tripDays: [{ endM: 20_000 }, { endM: 40_000 }],
  });
});

test('the path opens with its driving times', async () => {
  const { routeState, route } = await openFixture();
  const { points } = await routeState.loadSampledRoute(route);
  expect(points.map(point => point.offsetS)).toEqual([0, 720, 3240]);
});

test('the saved forecast opens with its measurements', async () => {
  const { routeState, route } = await openFixture();
  const { weather } = await routeState.loadSavedForecast(route);
  expect(buildForecast(weather).bubbles).toMatchObject([
    { precipMmH: 0, gustKmh: 10 },
    { precipMmH: 0, gustKmh: 10 },
    { precipMmH: 6, gustKmh: null },
  ]);
});

test('the saved forecast opens with its alert', async () => {
  const { routeState, route } = await openFixture();
  const { weather } = await routeState.loadSavedForecast(route);
  const [{ alert }] = weather.alerts.crossings;
  expect(alert.event).toBe('High Wind Warning');
  expect(alert.polygons[0][0][0]).toEqual({ lat: 35.134898, lon: -106 });
});

test('the trip resumes at its progress, with its weather', async () => {
  const { stores } = await openFixture();
  const { progressM, forecast } = stores.trip.getState().activeTrip;
  expect(progressM).toBeCloseTo(5000);
  expect(forecast.bubbles.at(-1).precipMmH).toBe(6);
});

test('the trip does not announce its stored warning again', async () => {
  const { stores, services } = await openFixture();
  await stores.location.getState().requestPermission();

  services.location.emitPosition({ lat: 35.06, lon: -105, headingDeg: 0 });
  await new Promise(resolve => setImmediate(resolve));

  expect(stores.trip.getState().activeTrip.gpsState).toBe('ok');
  expect(services.pushChannel.shownNotifications).toEqual([]);
});
