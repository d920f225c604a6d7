import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildStraightPath } from '../../../../dev/fakes/buildStraightPath';
import { buildPlace, getKm } from '../../../../test/builders';
import { openPlanner } from '../../../../test/openPlanner';
import { listTimelineRows } from '../../../../test/planRoute';
import { flushPromises, pressControl } from '../../../../test/renderApp';

/** A request that a response triggers starts at the end of its step. */
async function advanceTimers(...stepsMs) {
  for (const stepMs of stepsMs) {
    act(() => jest.advanceTimersByTime(stepMs));
    await flushPromises();
  }
}

const openWithWeather = (getWeather, settings = {}) =>
  openPlanner({
    settings,
    setUpServices: ({ forecastSource }) =>
      forecastSource.setWeather(point =>
        getWeather(Math.round(getKm(point) / 5) * 5),
      ),
  });

const pressBubble = index =>
  fireEvent(screen.getByTestId('map'), 'featurePress', { index });

describe('routing', () => {
  test.each([
    ['timeout', 'Couldn’t get a route', 'Try again'],
    ['rateLimited', 'Routing is briefly unavailable', 'Try again'],
    ['noRoute', 'No road connects these places', 'Change destination'],
    ['noRoad', 'A place is too far from a road', 'Change destination'],
    [
      'distanceExceeded',
      'Too far to route in one piece',
      'Add a stop on the way',
    ],
  ])('%s has a message and a next step', async (kind, title, action) => {
    await openPlanner({
      setUpServices: ({ router }) => router.setFailure(kind),
    });

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
  });

  test('"Add stop" stays enabled for identical endpoints', async () => {
    await openPlanner({ lengthKm: 0 });

    expect(
      screen.getByText('Start and destination are the same'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add stop' })).toBeEnabled();
  });

  test('a route that ignores vehicle limits says so', async () => {
    const path = buildStraightPath([buildPlace(0), buildPlace(100)]);
    await openPlanner({
      setUpServices: ({ router }) =>
        router.setPaths([{ ...path, ignoresVehicleLimits: true }]),
    });

    expect(screen.getByText(/ignores height and weight/)).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('late responses for an earlier destination do not replace the newer route', async () => {
    const { services, getPlan } = await openPlanner({ lengthKm: null });
    async function chooseDestination(place, delayMs, tempC) {
      services.router.setDelay(delayMs);
      services.forecastSource.setDelay(delayMs);
      services.forecastSource.setWeather(() => ({ tempC }));
      await act(async () => {
        getPlan().setDestination(place);
      });
    }
    await act(async () => getPlan().setOrigin(buildPlace(0, 'A')));

    await chooseDestination(buildPlace(100, 'B'), 5000, 5);
    await chooseDestination(buildPlace(-25, 'C'), 100, -5);
    await advanceTimers(100, 100, 5000, 5000);

    expect(listTimelineRows()).toEqual([
      '08:00 · A · −5° · Clear · wind 5 km/h',
      '08:15 · C · −5° · Clear · wind 5 km/h',
    ]);
  });

  const openLongRoute = () =>
    openPlanner({
      lengthKm: 4500,
      setUpServices: ({ forecastSource }) => forecastSource.setDelay(1000),
    });

  test('a 4,500 km route takes at most 5 forecast requests', async () => {
    const { services } = await openLongRoute();

    await advanceTimers(1000, 1000, 1000, 1000, 1000);

    expect(screen.getByText('No hazards')).toBeOnTheScreen();
    expect(services.forecastSource.requests.length).toBeLessThanOrEqual(5);
  });

  test('a 4,500 km route appears batch by batch', async () => {
    await openLongRoute();

    await advanceTimers(1000);

    expect(listTimelineRows()[0]).toBe(
      '08:00 · Start · 15° · Clear · wind 5 km/h',
    );
    expect(screen.getByText('Loading forecast…')).toBeOnTheScreen();
    expect(screen.queryByText('No hazards')).not.toBeOnTheScreen();
  });

  test('an unavailable forecast loads after "Try again"', async () => {
    const { services } = await openPlanner({
      setUpServices: ({ forecastSource }) =>
        forecastSource.setFailure('server'),
    });
    expect(screen.getByText('Incomplete forecast')).toBeOnTheScreen();
    services.forecastSource.setFailure(null);

    await pressControl('Try again');

    expect(screen.getByText('No hazards')).toBeOnTheScreen();
  });

  test('failed alerts add "Alerts not checked" to a clear forecast', async () => {
    await openPlanner({
      setUpServices: ({ alertFeed }) => alertFeed.setFailure('server'),
    });

    expect(screen.getAllByText('Alerts not checked')[0]).toBeOnTheScreen();
  });
});

describe('hazards', () => {
  const HAZARDS_BY_KM = { 25: { precipMmH: 9 }, 75: { gustKmh: 80 } };

  test('are listed in driving order', async () => {
    await openWithWeather(km => HAZARDS_BY_KM[km] ?? {});

    expect(
      screen
        .getAllByRole('button', { name: / · I-25 · / })
        .map(row => row.props.accessibilityLabel),
    ).toEqual([
      'Heavy rain 9 mm/h · Caution · I-25 · km 25 to 50 · 08:15',
      'Crosswind 80 km/h · Danger · I-25 · km 75 to 100 · 08:45',
    ]);
  });

  test('a pressed hazard opens its peak bubble', async () => {
    await openWithWeather(km => HAZARDS_BY_KM[km] ?? {});

    await pressControl(/^Crosswind 80 km\/h · Danger/);

    expect(screen.getByText('Km 75 · I-25')).toBeOnTheScreen();
  });
});

describe('bubble detail', () => {
  test('shows each measurement and the crosswind angle', async () => {
    await openWithWeather(
      () => ({
        tempC: 0,
        precipMmH: 0.5,
        precipProb: 40,
        windKmh: 35,
        gustKmh: 60,
        windDirDeg: 30,
      }),
      { vehicleType: 'motorcycle' },
    );

    pressBubble(1);

    expect(
      screen.getAllByRole('group').map(card => card.props['aria-label']),
    ).toEqual([
      'Crosswind · 30 km/h · 30° from the right · Caution',
      'Temperature · 0°C · Clear',
      'Wind · 35 km/h · Gusts 60 km/h',
      'Precipitation · 0.5 mm/h · 40% chance',
      'Ice risk · Yes · Cold and wet · Danger',
    ]);
  });

  test('leaves the ice risk open when the temperature is missing', async () => {
    await openWithWeather(() => ({ tempC: null }));

    pressBubble(1);

    expect(screen.getByLabelText('Ice risk · No data')).toBeOnTheScreen();
  });

  test('explains a bubble outside coverage', async () => {
    await openWithWeather(() => 'outOfCoverage');

    pressBubble(1);

    expect(
      screen.getByText('Forecast not available in this region'),
    ).toBeOnTheScreen();
  });

  test('"Next point" shows the following bubble', async () => {
    await openPlanner();
    pressBubble(1);

    await pressControl('Next point');

    expect(screen.getByText('Km 50 · I-25')).toBeOnTheScreen();
  });

  test('Back closes it and stays in Planner', async () => {
    const { navigation } = await openPlanner();
    pressBubble(1);

    act(() => navigation.goBack());

    expect(
      screen.getByRole('button', { name: 'Start trip' }),
    ).toBeOnTheScreen();
  });
});

test('Back collapses the expanded sheet and stays in Planner', async () => {
  await openPlanner();
  await pressControl('No hazards: hazards and timeline');

  await pressControl('Back');

  expect(
    screen.getByRole('button', { name: /hazards and timeline/ }),
  ).toBeCollapsed();
});

test('"Open in Maps" hands over the destination', async () => {
  const { services } = await openPlanner();

  await pressControl('Open in Maps');

  expect(services.externalApps.openedDirections).toMatchObject([
    { destination: { label: 'End' }, stops: [] },
  ]);
});
