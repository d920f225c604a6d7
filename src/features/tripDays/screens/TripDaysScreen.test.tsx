import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import {
  buildAlert,
  buildPlace,
  buildRoute,
  getKm,
  NOW,
} from '../../../../test/builders';
import {
  flushPromises,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';
import { renderPlannedRoute } from '../../../../test/renderPlannedRoute';
import { DAY_MS, HOUR_MS } from '../../../domain/time/units';

const DECREASE_HOURS = 'Decrease driving hours per day';

async function finishTownLookups() {
  act(() => jest.advanceTimersByTime(400));
  await flushPromises();
}

/** 500 km at 50 km/h: the default of 8 hours ends the first day at km 400. */
async function openTripDays(setUpServices = _services => {}) {
  const services = createFakeServices();
  services.geocoder.setPlaces([
    buildPlace(310, 'Walsenburg, CO'),
    buildPlace(395, 'Pueblo, CO'),
  ]);
  setUpServices(services);
  const route = buildRoute([0, 500], { speedKmh: 50 });
  const app = await renderPlannedRoute({ services, route });
  await pressControl('Split days');
  return app;
}

async function advanceClock(services, hours) {
  act(() => services.clock.advanceTime(hours * HOUR_MS, hours * HOUR_MS));
  await flushPromises();
}

const getDayName = number =>
  screen.getByRole('button', { name: new RegExp(`^Day ${number}`) }).props
    .accessibilityLabel;

describe('TripDaysScreen', () => {
  it('names the overnight stop after the nearest town', async () => {
    await openTripDays();
    await finishTownLookups();
    expect(getDayName(2)).toMatch(
      /^Day 2 · Tomorrow 08:00, Pueblo → Km 500, 2 h · 100 km · arrive 10:00/,
    );
  });

  it('names the overnight stop by its distance when the lookup fails', async () => {
    await openTripDays(({ geocoder }) => geocoder.setFailure('server'));
    await finishTownLookups();
    expect(getDayName(1)).toMatch(/Km 0 → Km 400/);
  });

  it('looks up towns only for the last of several quick steps', async () => {
    const { services } = await openTripDays();
    await pressControl(DECREASE_HOURS);
    await pressControl(DECREASE_HOURS);
    await finishTownLookups();
    expect(services.geocoder.requests.map(getKm)).toEqual([
      expect.closeTo(300),
    ]);
  });

  it('forecasts each day for its own date', async () => {
    await openTripDays(({ forecastSource }) =>
      forecastSource.setWeather((_point, time) =>
        time >= NOW + DAY_MS ? { precipMmH: 9 } : {},
      ),
    );
    expect(getDayName(1)).toMatch(/No hazards/);
    expect(getDayName(2)).toMatch(/Caution, Heavy rain 9 mm\/h/);
  });

  it('shows an alert on the day that drives through it', async () => {
    const alert = buildAlert({ startKm: 440, endKm: 480, ends: null });
    await openTripDays(({ alertFeed }) => alertFeed.setAlerts([alert]));
    expect(getDayName(1)).toMatch(/No hazards/);
    expect(getDayName(2)).toMatch(/Danger, High Wind Warning/);
  });

  it('shows the overnight weather', async () => {
    await openTripDays(({ forecastSource }) =>
      forecastSource.setWeather((_point, time) =>
        time === NOW + 18 * HOUR_MS ? { tempC: -7, weatherCode: 71 } : {},
      ),
    );
    expect(screen.getByText('Overnight low −7°C, snow')).toBeOnTheScreen();
  });

  it('names an alert at the overnight stop that starts after the arrival', async () => {
    const alert = buildAlert({
      startKm: 390,
      endKm: 410,
      onset: NOW + 12 * HOUR_MS,
      ends: NOW + 16 * HOUR_MS,
    });
    await openTripDays(({ alertFeed }) => alertFeed.setAlerts([alert]));
    expect(
      screen.getByText('Danger overnight · High Wind Warning'),
    ).toBeOnTheScreen();
  });

  it('names high wind in a dry night', async () => {
    await openTripDays(({ forecastSource }) =>
      forecastSource.setWeather((_point, time) =>
        time === NOW + 18 * HOUR_MS ? { gustKmh: 100 } : {},
      ),
    );
    expect(screen.getByText('Caution overnight · High wind')).toBeOnTheScreen();
  });

  it('moves every day with the start time', async () => {
    await openTripDays();
    await pressControl('Increase start time');
    expect(getDayName(2)).toMatch(/^Day 2 · Tomorrow 09:00/);
  });

  it('forecasts a day for leaving now once its departure has passed', async () => {
    const { services } = await openTripDays(({ forecastSource }) =>
      forecastSource.setWeather((_point, time) =>
        time >= NOW + 27 * HOUR_MS ? { precipMmH: 9 } : {},
      ),
    );
    await advanceClock(services, 27);
    expect(getDayName(2)).toMatch(/^Day 2 · Leaving now.*Caution, Heavy rain/);
  });

  it('shows no weather for a past day', async () => {
    const { services } = await openTripDays(({ geocoder }) =>
      geocoder.setFailure('server'),
    );
    await advanceClock(services, 23);
    expect(getDayName(1)).toBe('Day 1 · Km 0 → Km 400, in the past');
  });

  it('plans again from the first day on request', async () => {
    const { services } = await openTripDays();
    await advanceClock(services, 23);
    await pressControl('Plan again from day 1');
    expect(getDayName(2)).toMatch(/^Day 2 · Tomorrow 07:00/);
  });

  it('says that a day beyond the forecast has no data', async () => {
    const { stores } = await renderPlannedRoute({
      route: buildRoute([0, 250], { speedKmh: 25 }),
    });
    act(() => stores.planner.getState().setDeparture(NOW + 7 * DAY_MS));
    await pressControl('Split days');
    for (let hours = 8; hours > 1; hours--) {
      await pressControl(DECREASE_HOURS);
    }
    expect(getDayName(10)).toMatch(/No data for this time/);
  });

  it('says when the drive fits in one day', async () => {
    await renderPlannedRoute();
    await pressControl('Split days');
    expect(screen.getByText('This drive fits in one day')).toBeOnTheScreen();
  });

  it('saves an unsaved route with its days, under the name of its endpoints', async () => {
    const { stores } = await openTripDays();
    await pressControl('Use this plan');
    expect(stores.routes.getState().routes).toMatchObject([
      {
        name: 'Km 0 → Km 500',
        tripDays: [
          { dayIndex: 0, departure: NOW, maxHours: 8 },
          { dayIndex: 1, departure: NOW + DAY_MS, maxHours: 8 },
        ],
      },
    ]);
  });

  it('shows a saved plan with its dates after a relaunch on the second day', async () => {
    const { services } = await openTripDays();
    await pressControl(DECREASE_HOURS);
    await pressControl(DECREASE_HOURS);
    await finishTownLookups();
    await pressControl('Use this plan');
    screen.unmount();
    services.clock.advanceTime(23 * HOUR_MS, 23 * HOUR_MS);
    services.geocoder.setFailure('server');

    const { stores, navigation } = await renderApp({ services });
    const [{ id: routeId }] = stores.routes.getState().routes;
    act(() => navigation.navigate('Planner', { routeId }));
    await flushPromises();
    act(() => navigation.navigate('TripDays'));
    await flushPromises();
    expect(getDayName(2)).toMatch(
      /^Day 2 · Today 08:00, Walsenburg → Km 500, 4 h/,
    );
  });

  it('opens a day in Planner', async () => {
    const { stores, navigation } = await openTripDays();
    await pressControl(/^Day 2/);
    expect(navigation.getCurrentRoute().name).toBe('Planner');
    expect(stores.planner.getState()).toMatchObject({
      departure: NOW + DAY_MS,
      routing: { route: { path: { distanceM: 100_000 } } },
    });
  });

  it('restores the plan of the whole route on return from a day', async () => {
    const { stores } = await openTripDays();
    await pressControl('Use this plan');
    const { routeId, tripDays } = stores.planner.getState();
    await pressControl(/^Day 2/);
    await pressControl('Back');
    expect(stores.planner.getState()).toMatchObject({
      routeId,
      tripDays,
      departure: null,
      routing: { route: { path: { distanceM: 500_000 } } },
    });
  });
});
