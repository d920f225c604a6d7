import { MINUTE_MS } from '../../src/domain/time/units';
import type { PreviewContext, Scenario } from '../preview/Scenario';
import { finishOnboarding, saveRoute } from './shared/appState';

async function saveSampleRoute(context: PreviewContext) {
  await finishOnboarding(context);
  await saveRoute(context, {
    name: 'Salt Lake run',
    departure: context.services.clock.getTime() + 30 * MINUTE_MS,
  });
  context.services.carDisplay.setConnected(true);
  context.services.location.emitPosition();
}

/** The stand-ins are in the panel, which a wide page shows. */
export const scenarios: Scenario[] = [
  {
    name: 'surfaces-no-trip',
    setUpServices: ({ location }) => location.setPermission('granted'),
    setUpApp: saveSampleRoute,
  },
];
