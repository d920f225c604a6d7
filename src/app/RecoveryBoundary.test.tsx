import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { pressControl, renderApp, startApp } from '../../test/renderApp';
import { saveRoute } from '../../test/saveRoute';
import { startSurfaceTrip } from '../../test/surfaces';

function FailingMap() {
  throw new Error('FailingMap always throws.');
}

/** Launches with one saved route, and a map that fails every screen that shows it. */
async function launchWithFailingMap({ isOpenedByLink = false } = {}) {
  const { services, stores } = await startApp();
  const id = await saveRoute(stores);
  if (isOpenedByLink) {
    jest
      .spyOn(Linking, 'getInitialURL')
      .mockResolvedValue(`milecast://route/${id}`);
  }
  return renderApp({
    services: createFakeServices({
      storage: services.storage,
      MapRenderer: FailingMap,
    }),
  });
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null));

test('a render error shows the recovery screen', async () => {
  await launchWithFailingMap();
  await pressControl('Radar');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('its button returns to Routes, with the saved routes', async () => {
  const { navigation } = await launchWithFailingMap();
  await pressControl('Radar');

  await pressControl('Back to Routes');

  expect(navigation.getCurrentRoute().name).toBe('Routes');
  expect(screen.getByText('Work run')).toBeOnTheScreen();
});

test('a trip keeps tracking behind the recovery screen', async () => {
  const app = await launchWithFailingMap();
  await startSurfaceTrip(app);

  await pressControl('Radar');

  expect(app.stores.trip.getState().activeTrip).not.toBeNull();
  expect(app.services.location.mode).toBe('trip');
});

test('its button does not reopen the link that launched the app', async () => {
  await launchWithFailingMap({ isOpenedByLink: true });

  await pressControl('Back to Routes');

  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(screen.getByText('Plan a route')).toBeOnTheScreen();
});
