import { act, screen, waitFor } from '@testing-library/react-native';
import { flushPromises, pressControl, renderApp } from '../renderApp';
import { saveRoute } from '../saveRoute';
import { startSurfaceTrip, waitForWidgetRoutes } from '../surfaces';

test('Unit switch: after °C is changed to °F, Planner, widget and watch show °F', async () => {
  const app = await renderApp();
  const { surfacePublisher } = app.services;
  const readSurfaceTemperatures = () => ({
    widget: surfacePublisher.snapshot.routes[0].entries[0].temperatureText,
    watch: surfacePublisher.snapshot.trip.temperatureText,
  });
  await act(() => saveRoute(app.stores));
  await waitForWidgetRoutes(app.services);
  await startSurfaceTrip(app);
  expect(readSurfaceTemperatures()).toEqual({ widget: '15°C', watch: '15°C' });

  act(() => app.navigation.navigate('Settings'));
  await pressControl('°F', 'radio');

  await waitFor(() =>
    expect(readSurfaceTemperatures()).toEqual({
      widget: '59°F',
      watch: '59°F',
    }),
  );
  const routeId = surfacePublisher.snapshot.routes[0].id;
  act(() => app.navigation.navigate('Planner', { routeId }));
  await flushPromises();
  expect(screen.getAllByText(/59°/)).not.toHaveLength(0);
  expect(screen.queryAllByText(/15°/)).toHaveLength(0);
});
