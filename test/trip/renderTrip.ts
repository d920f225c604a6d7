import { act } from '@testing-library/react-native';
import { buildRoute } from '../builders';
import { flushPromises, renderApp } from '../renderApp';
import { createTripControls, createTripServices } from './tripHarness';

/** Mounts the app, starts a trip and opens Trip. */
export async function renderTrip({
  services = createTripServices(),
  route = buildRoute([0, 100]),
} = {}) {
  const { stores, navigation } = await renderApp({ services });
  const controls = createTripControls(services, stores);
  await act(() => controls.startTrip(route));
  await act(async () => navigation.navigate('Trip'));
  await flushPromises();

  /** One `act` a minute: React limits the updates that one can nest. */
  async function driveMinutes(minutes) {
    for (let minute = 0; minute < minutes; minute++) {
      await act(() => controls.driveMinutes(1, 30_000));
    }
  }

  return { ...controls, navigation, driveMinutes };
}
