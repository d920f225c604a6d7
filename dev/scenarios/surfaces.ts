import { delay } from 'es-toolkit';
import { MINUTE_MS } from '../../src/domain/time/units';
import type { FakeServices } from '../fakes/createFakeServices';
import type { PreviewContext, Scenario } from '../preview/Scenario';
import { finishOnboarding, saveRoute } from './shared/appState';

const DRIVE_STEP_MS = 5 * MINUTE_MS;
const DRIVE_STEP_COUNT = 23;

const setUpServices = ({ location }: FakeServices) =>
  location.setPermission('granted');

async function saveSampleRoute(context: PreviewContext) {
  await finishOnboarding(context);
  await saveRoute(context, {
    name: 'Salt Lake run',
    departure: context.services.clock.getTime() + 30 * MINUTE_MS,
  });
}

function connectCar({ services }: PreviewContext) {
  services.carDisplay.setConnected(true);
  services.location.emitPosition();
}

/** Drives the saved route until the crosswind past Cheyenne is near. */
async function driveSavedRoute(context: PreviewContext) {
  const { stores, services, simulator } = context;
  await saveSampleRoute(context);
  const [savedRoute] = stores.routes.getState().routes;
  await stores.trip.getState().startTrip({
    route: await stores.routes.getState().loadSampledRoute(savedRoute),
    routeId: savedRoute.id,
    weather: null,
  });
  simulator.setDriveState({ isDriving: true });
  for (let step = 0; step < DRIVE_STEP_COUNT; step++) {
    services.clock.advanceTime(DRIVE_STEP_MS, MINUTE_MS / 2);
    // The fakes answer the trip's refreshes between the steps.
    await delay(0);
  }
  // The panel runs the clock while `isDriving` is set.
  simulator.store.setState({ isDriving: false });
}

/** The stand-ins are in the panel, which a wide page shows. */
export const scenarios: Scenario[] = [
  {
    name: 'surfaces-no-trip',
    setUpServices,
    setUpApp: saveSampleRoute,
    steps: [connectCar],
  },
  {
    name: 'surfaces-trip',
    setUpServices,
    setUpApp: driveSavedRoute,
    steps: [connectCar],
  },
  {
    name: 'surfaces-metric',
    setUpServices,
    setUpApp: driveSavedRoute,
    steps: [
      ({ stores }) =>
        stores.settings
          .getState()
          .updateSettings({ tempUnit: 'C', distUnit: 'km' }),
    ],
  },
];
