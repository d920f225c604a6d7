import { delay } from 'es-toolkit';
import { listDialNeeds } from '../../../src/domain/forecast/needs';
import type { Settings } from '../../../src/domain/settings/types';
import type { EpochMs } from '../../../src/domain/time/units';
import { selectPlannedRoute } from '../../../src/store/planner/selectors';
import type { PreviewContext } from '../../preview/Scenario';
import { getTown } from '../../sampleData/loadSampleData';

/** Long enough for the fakes to answer and for React to render. */
const SETTLE_DELAY_MS = 20;

export async function finishOnboarding(
  { stores }: PreviewContext,
  settings: Partial<Settings> = {},
) {
  await stores.settings
    .getState()
    .updateSettings({ vehicleType: 'truck', onboarded: true, ...settings });
  await delay(SETTLE_DELAY_MS);
}

/** Puts a route between two sample towns into the planner store, without opening Planner. */
export async function planRoute(
  { stores }: PreviewContext,
  origin = 'Denver, CO',
  destination = 'Salt Lake City, UT',
) {
  const planner = stores.planner.getState();
  planner.startNewPlan();
  planner.setOrigin(getTown(origin));
  planner.setDestination(getTown(destination));
  await delay(SETTLE_DELAY_MS);
}

export interface SampleRoute {
  name: string;
  origin?: string;
  destination?: string;
  departure?: EpochMs;
}

/** Plans a route, loads its weather and saves it. Resolves with its id. */
export async function saveRoute(
  context: PreviewContext,
  { name, origin, destination, departure }: SampleRoute,
): Promise<string> {
  const { planner, forecasts, alerts } = context.stores;
  await planRoute(context, origin, destination);
  const route = selectPlannedRoute(planner.getState());
  if (!route) {
    throw new Error(`The sample route "${name}" could not be planned.`);
  }
  planner.getState().setDeparture(departure ?? null);
  const subscriptions = [
    alerts.getState().watchAlerts(route),
    forecasts.getState().addDemand({
      priority: 'screen',
      listNeeds: now => listDialNeeds(route.points, now, now),
    }),
  ];
  await delay(SETTLE_DELAY_MS);
  await planner.getState().savePlan(name);
  subscriptions.forEach(unsubscribe => unsubscribe());
  return planner.getState().routeId ?? '';
}
