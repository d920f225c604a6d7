import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { buildRoute, buildWeather } from '../../../../test/builders';
import {
  flushPromises,
  pressControl,
  renderApp,
  startApp,
} from '../../../../test/renderApp';
import { saveRoute } from '../../../../test/saveRoute';
import { DAY_MS, HOUR_MS } from '../../../domain/time/units';

/** Saves a route in fair weather, calls `changeServices`, and then shows Routes. */
async function renderWithRoute(changeServices = _services => {}, draft = {}) {
  const app = await startApp();
  await saveRoute(app.stores, draft);
  changeServices(app.services);
  render(<app.App />);
  await screen.findByText('Work run');
  await flushPromises();
  return app;
}

function requestDelete() {
  fireEvent(
    screen.getByRole('button', { name: /^Work run/ }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'delete' },
    },
  );
}

test('a card shows the endpoints, level, summary and departure', async () => {
  await renderWithRoute();
  expect(
    screen.getByRole('button', {
      name: 'Work run · Km 0 → Km 100 · No hazards · Dry · 15°C · Leaving now',
    }),
  ).toBeOnTheScreen();
});

test('a visible card shows a hazard that appeared after saving', async () => {
  await renderWithRoute(({ clock, forecastSource }) => {
    clock.advanceTime(2 * HOUR_MS, HOUR_MS);
    forecastSource.setWeather(() => ({ gustKmh: 72 }));
  });
  expect(screen.getByText('Crosswind 72 km/h')).toBeOnTheScreen();
});

test('a card that cannot be refreshed is marked out of date', async () => {
  await renderWithRoute(({ clock, forecastSource }) => {
    clock.advanceTime(2 * HOUR_MS, HOUR_MS);
    forecastSource.setFailure('server');
  });
  expect(
    screen.getByRole('button', { name: /Out of date.*Forecast from 08:00/ }),
  ).toBeOnTheScreen();
});

test('an out-of-date card keeps its last hazard', async () => {
  const route = buildRoute([0, 100]);
  await renderWithRoute(
    ({ clock, forecastSource }) => {
      clock.advanceTime(2 * DAY_MS, DAY_MS);
      forecastSource.setFailure('server');
    },
    { route, weather: buildWeather(route, () => ({ gustKmh: 72 })) },
  );
  expect(screen.getByText('Danger · Crosswind 72 km/h')).toBeOnTheScreen();
});

test('an offline card dates its forecast', async () => {
  await renderWithRoute(({ clock, network }) => {
    network.setOnline(false);
    clock.advanceTime(DAY_MS, DAY_MS);
  });
  expect(
    screen.getByText('Offline – forecast from Tue 08:00'),
  ).toBeOnTheScreen();
});

test('a card says when alerts could not be checked', async () => {
  await renderWithRoute(({ alertFeed }) => alertFeed.setFailure('server'));
  expect(screen.getByText('Alerts not checked')).toBeOnTheScreen();
});

test('confirming deletes the route', async () => {
  await renderWithRoute();
  requestDelete();
  await pressControl('Delete route');
  expect(screen.getByText('No routes yet')).toBeOnTheScreen();
});

test('cancelling keeps the route', async () => {
  await renderWithRoute();
  requestDelete();
  await pressControl('Cancel');
  expect(screen.getByText('Work run')).toBeOnTheScreen();
});

test('an unreadable record is reported', async () => {
  const services = createFakeServices();
  services.storage.items.set('route/x', '{');
  await renderApp({ services });
  expect(screen.getByText(/^1 saved route can’t be opened/)).toBeOnTheScreen();
});

test('of 100 routes, only the visible ones request a forecast', async () => {
  const app = await startApp();
  for (const index of range(100)) {
    await saveRoute(app.stores, {
      route: buildRoute([index * 30, index * 30 + 20]),
    });
  }
  render(<app.App />);
  await screen.findAllByText('Work run');
  await flushPromises();
  expect(app.services.forecastSource.requests.flat()).toHaveLength(10);
});

test('no card refreshes while the app is in the background', async () => {
  const { services } = await renderWithRoute();
  act(() => services.lifecycle.setForeground(false));
  act(() => services.clock.advanceTime(3 * HOUR_MS, HOUR_MS));
  expect(services.forecastSource.requests).toHaveLength(1);
});

test('a trip in progress has a card that returns to Trip', async () => {
  const { stores, navigation } = await renderApp();
  const request = { route: buildRoute([0, 100]), routeId: null, weather: null };
  await act(() => stores.trip.getState().startTrip(request));
  await pressControl(/^Trip in progress/);
  expect(navigation.getCurrentRoute().name).toBe('Trip');
});
