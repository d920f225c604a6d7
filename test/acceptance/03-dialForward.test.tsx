import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { DAY_MS } from '../../src/domain/time/units';
import { buildRoute, NOW } from '../builders';
import { dragDial } from '../dragDial';
import { listTimelineRows } from '../planRoute';
import { pressControl, renderApp } from '../renderApp';
import { saveRoute } from '../saveRoute';

test('Dial forward: +2 days moves every ETA by 48 h and changes the values', async () => {
  const services = createFakeServices();
  services.forecastSource.setWeather((_point, time) => ({
    tempC: time < NOW + DAY_MS ? 15 : 4,
  }));
  const { stores } = await renderApp({ services });
  await act(() => saveRoute(stores, { route: buildRoute([0, 50]) }));
  await pressControl(/^Work run/);
  expect(screen.getByText('Today 08:00')).toBeOnTheScreen();
  expect(listTimelineRows()).toEqual([
    '08:00 · Km 0 · 15° · Clear · wind 5 km/h',
    '08:15 · Km 25 · 15° · Clear · wind 5 km/h',
    '08:30 · Km 50 · 15° · Clear · wind 5 km/h',
  ]);

  await dragDial(48);

  await waitFor(() =>
    expect(stores.planner.getState().departure).toBe(NOW + 2 * DAY_MS),
  );
  expect(screen.getByText('Thu 08:00')).toBeOnTheScreen();
  expect(listTimelineRows()).toEqual([
    '08:00 · Km 0 · 4° · Clear · wind 5 km/h',
    '08:15 · Km 25 · 4° · Clear · wind 5 km/h',
    '08:30 · Km 50 · 4° · Clear · wind 5 km/h',
  ]);
});
