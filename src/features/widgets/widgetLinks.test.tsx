import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { pressControl, renderApp, startApp } from '../../../test/renderApp';
import { saveRoute } from '../../../test/saveRoute';
import { waitForWidgetRoutes } from '../../../test/surfaces';

const ROUTE_NAME = 'Zürich 東京 🚚 "A" & #1 {{x}}';

/** Saves a route, then launches the app again from its widget's link. */
async function launchFromWidget({ isRouteDeleted = false } = {}) {
  const { services, stores } = await startApp();
  await saveRoute(stores, { name: ROUTE_NAME });
  const [{ id, url }] = await waitForWidgetRoutes(services);
  if (isRouteDeleted) {
    await stores.routes.getState().deleteRoute(id);
  }
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);
  return renderApp({
    services: createFakeServices({ storage: services.storage }),
  });
}

test('a widget’s link opens its route in Planner', async () => {
  const { navigation, stores } = await launchFromWidget();

  expect(navigation.getCurrentRoute().name).toBe('Planner');
  expect(stores.planner.getState().routeId).toBe(
    stores.routes.getState().routes[0].id,
  );
});

test('Back from a linked route leads to Routes, with the name intact', async () => {
  await launchFromWidget();

  await pressControl('Back');

  expect(screen.getByText(ROUTE_NAME)).toBeOnTheScreen();
});

test('a link to a deleted route says so', async () => {
  await launchFromWidget({ isRouteDeleted: true });

  expect(screen.getByText('This route was deleted')).toBeOnTheScreen();
});
