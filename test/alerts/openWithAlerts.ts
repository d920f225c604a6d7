import { act } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { MINUTE_MS } from '../../src/domain/time/units';
import { buildRoute } from '../builders';
import { flushPromises, renderApp } from '../renderApp';

/** Opens Planner on a 100 km route that takes from 08:00 to 09:00, with `alerts` in the feed. */
export async function openPlannerWithAlerts(
  alerts,
  services = createFakeServices(),
) {
  services.alertFeed.setAlerts(alerts);
  const app = await renderApp({ services });
  act(() => {
    app.stores.planner.getState().openUnsavedRoute(buildRoute([0, 100]), null);
    app.navigation.navigate('Planner');
  });
  await flushPromises();
  return app;
}

export async function replaceAlerts({ alertFeed, clock }, alerts) {
  alertFeed.setAlerts(alerts);
  act(() => clock.advanceTime(5 * MINUTE_MS, 5 * MINUTE_MS));
  await flushPromises();
}
