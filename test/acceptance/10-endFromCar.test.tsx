import { act, screen } from '@testing-library/react-native';
import { flushPromises, renderApp } from '../renderApp';
import { startSurfaceTrip } from '../surfaces';

test('End from car: the phone, live activity and watch show the trip as ended', async () => {
  const app = await renderApp();
  const { carDisplay, surfacePublisher } = app.services;
  act(() => carDisplay.setConnected(true));
  await startSurfaceTrip(app);
  act(() => app.navigation.navigate('Trip'));
  expect(screen.getByRole('button', { name: 'End trip' })).toBeOnTheScreen();

  act(() => {
    carDisplay.pressEndTrip();
  });
  await flushPromises();

  // The clock has not advanced, so each surface is within the 5 seconds.
  expect(
    screen.queryByRole('button', { name: 'End trip' }),
  ).not.toBeOnTheScreen();
  expect(surfacePublisher.snapshot.trip).toBeNull();
  expect(carDisplay.content).toMatchObject({
    trip: null,
    headline: 'No trip in progress',
  });
});
