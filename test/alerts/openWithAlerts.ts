import { act } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { MINUTE_MS } from '../../src/domain/time/units';
import { flushPromises } from '../renderApp';
import { renderPlannedRoute } from '../renderPlannedRoute';

/** Opens Planner on a 100 km route that takes from 08:00 to 09:00, with `alerts` in the feed. */
export function openPlannerWithAlerts(alerts, services = createFakeServices()) {
  services.alertFeed.setAlerts(alerts);
  return renderPlannedRoute({ services, isPro: false });
}

export async function replaceAlerts({ alertFeed, clock }, alerts) {
  alertFeed.setAlerts(alerts);
  act(() => clock.advanceTime(5 * MINUTE_MS, 5 * MINUTE_MS));
  await flushPromises();
}
