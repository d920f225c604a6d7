import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { PLACES } from '../../../../dev/fakes/places';
import { NOW } from '../../../../test/builders';
import {
  flushPromises,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';
import { saveRoute } from '../../../../test/saveRoute';
import { setCrosswindAtKm50 } from '../../../../test/surfaces';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/units';
import { standbyPalettes } from '../../../shared/theme/standby';

async function openStandby({
  setUpServices = _services => {},
  routes = [],
  startTime = NOW,
} = {}) {
  const services = createFakeServices({ startTime });
  services.location.setPermission('granted');
  setUpServices(services);
  const { stores } = await renderApp({ services });
  for (const route of routes) {
    await act(() => saveRoute(stores, route));
  }
  await pressControl('Standby');
  return services;
}

async function advanceTime({ clock }, durationMs) {
  act(() => clock.advanceTime(durationMs, durationMs));
  await flushPromises();
}

const setWeather = weather => services =>
  services.forecastSource.setWeather(() => weather);

describe('clock', () => {
  test('it follows the time', async () => {
    const services = await openStandby();

    await advanceTime(services, MINUTE_MS);

    expect(screen.getByText('08:01')).toBeOnTheScreen();
  });

  test.each([
    [1, 'day'],
    [0, 'night'],
  ])('with isDay %i it has the %s colour', async (isDay, paletteName) => {
    await openStandby({ setUpServices: setWeather({ isDay }) });

    expect(screen.getByText('08:00')).toHaveStyle({
      color: standbyPalettes[paletteName].large,
    });
  });

  test('without a forecast it dims by the hour', async () => {
    await openStandby({
      startTime: NOW + 15 * HOUR_MS,
      setUpServices: ({ location }) => location.setPermission('denied'),
    });

    expect(screen.getByText('23:00')).toHaveStyle({
      color: standbyPalettes.night.large,
    });
  });

  test('the display stays on until the user exits', async () => {
    const { wakeLock } = await openStandby();
    expect(wakeLock.isHeld).toBe(true);

    await pressControl('Exit standby');

    expect(wakeLock.isHeld).toBe(false);
  });
});

describe('weather here', () => {
  test('it shows the temperature, the town, the sky and the wind', async () => {
    await openStandby();

    expect(screen.getByText('15°')).toBeOnTheScreen();
    expect(screen.getByText('Denver · Clear · wind 5 km/h')).toBeOnTheScreen();
  });

  test('it shows a risk with its level', async () => {
    await openStandby({
      setUpServices: setWeather({ tempC: -2, precipProb: 60 }),
    });

    expect(screen.getByText('Caution · Ice risk')).toBeOnTheScreen();
  });

  test('it shows no crosswind, which needs a road', async () => {
    await openStandby({ setUpServices: setWeather({ gustKmh: 75 }) });

    expect(screen.queryByText(/Crosswind/)).not.toBeOnTheScreen();
  });

  test('it refreshes itself', async () => {
    const services = await openStandby();

    setWeather({ tempC: 3 })(services);
    await advanceTime(services, HOUR_MS);

    expect(screen.getByText('3°')).toBeOnTheScreen();
  });

  test('it follows the device to another town', async () => {
    const services = await openStandby();

    services.location.store.setState({ position: PLACES.cheyenne });
    await advanceTime(services, 5 * MINUTE_MS);

    expect(screen.getByText(/^Cheyenne ·/)).toBeOnTheScreen();
  });

  test('an expired forecast is replaced by a message', async () => {
    const services = await openStandby();

    services.forecastSource.setFailure('server');
    await advanceTime(services, 61 * MINUTE_MS);

    expect(screen.queryByText('15°')).not.toBeOnTheScreen();
    expect(
      screen.getByText('Live weather is briefly unavailable'),
    ).toBeOnTheScreen();
  });

  test('a failed town lookup reads "Your location"', async () => {
    await openStandby({
      setUpServices: ({ geocoder }) => geocoder.setFailure('server'),
    });

    expect(screen.getByText(/^Your location ·/)).toBeOnTheScreen();
  });

  test('without a position fix it says so', async () => {
    await openStandby({
      setUpServices: ({ location }) => location.clearPosition(),
    });

    expect(screen.getByText('Can’t find your location')).toBeOnTheScreen();
  });

  test('"Allow location" loads it', async () => {
    await openStandby({
      setUpServices: ({ location }) => location.setPermission('undetermined'),
    });

    await pressControl('Allow location');

    expect(screen.getByText('15°')).toBeOnTheScreen();
  });
});

describe('next route', () => {
  test('it shows the hazard of the earliest future departure', async () => {
    await openStandby({
      setUpServices: setCrosswindAtKm50,
      routes: [
        { name: 'Sooner', departure: NOW + HOUR_MS },
        { name: 'Later', departure: NOW + 2 * HOUR_MS },
      ],
    });

    expect(
      screen.getByRole('button', {
        name: 'Sooner · Today 09:00 · Caution · Crosswind 60 km/h at 09:30',
      }),
    ).toBeOnTheScreen();
  });

  test('an old all-clear reads "Out of date"', async () => {
    const services = await openStandby({ routes: [{}] });

    services.forecastSource.setFailure('server');
    await advanceTime(services, 2 * HOUR_MS);

    expect(screen.getByText('Out of date')).toBeOnTheScreen();
    expect(screen.queryByText('No hazards')).not.toBeOnTheScreen();
  });

  test('a name with markup and placeholders stays text', async () => {
    const name = 'Zürich 東京 🚚 "A" & #1 {{x}}';

    await openStandby({ routes: [{ name }] });

    expect(screen.getByText(name)).toBeOnTheScreen();
  });

  test('without a saved route it says how to get one', async () => {
    await openStandby();

    expect(
      screen.getByText('Save a route to see its hazards here.'),
    ).toBeOnTheScreen();
  });
});
