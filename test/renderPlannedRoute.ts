import { act } from '@testing-library/react-native';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { buildRoute } from './builders';
import { flushPromises, renderApp } from './renderApp';

/** Mounts the app with `route` open in Planner, and with Pro unless `isPro` is false. */
export async function renderPlannedRoute({
  services = createFakeServices(),
  route = buildRoute([0, 100]),
  isPro = true,
} = {}) {
  services.billing.setEntitlement(isPro);
  const app = await renderApp({ services });
  act(() => {
    app.stores.planner.getState().openUnsavedRoute(route, null);
    app.navigation.navigate('Planner');
  });
  await flushPromises();
  return app;
}
