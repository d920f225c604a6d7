import { delay } from 'es-toolkit';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/units';
import { selectPlannedRoute } from '../../src/store/planner/selectors';
import type { PreviewContext, Scenario } from '../preview/Scenario';
import { getTown } from '../sampleData/loadSampleData';
import { finishOnboarding, planRoute } from './shared/appState';

/** Long enough for the fakes to answer. */
const SETTLE_DELAY_MS = 30;
const TICK_MS = 30 * SECOND_MS;

interface DriveOptions {
  destination?: string;
  stop?: string;
  /** Routed time from Denver to the vehicle's location. */
  drivenMinutes?: number;
}

async function advanceMinutes({ services }: PreviewContext, minutes: number) {
  services.clock.advanceTime(minutes * MINUTE_MS, TICK_MS);
  await delay(SETTLE_DELAY_MS);
}

async function startPlannedTrip({ stores }: PreviewContext) {
  const route = selectPlannedRoute(stores.planner.getState());
  if (!route) {
    throw new Error('startPlannedTrip: the planner store has no route.');
  }
  await stores.trip
    .getState()
    .startTrip({ route, routeId: null, weather: null });
  await delay(SETTLE_DELAY_MS);
}

/** Starts a truck trip from Denver, drives it and opens Trip. */
async function driveTrip(
  context: PreviewContext,
  { destination, stop, drivenMinutes = 0 }: DriveOptions = {},
) {
  await finishOnboarding(context);
  await planRoute(context, 'Denver, CO', destination);
  if (stop) {
    context.stores.planner.getState().addStop(getTown(stop));
    await delay(SETTLE_DELAY_MS);
  }
  await startPlannedTrip(context);
  if (drivenMinutes > 0) {
    context.simulator.setDriveState({ isDriving: true });
  }
  for (let minute = 0; minute < drivenMinutes; minute += 30) {
    await advanceMinutes(context, Math.min(drivenMinutes - minute, 30));
  }
  context.navigation.navigate('Trip');
}

const approachWind = (context: PreviewContext) =>
  driveTrip(context, { drivenMinutes: 115 });

const driveClearRoad = (context: PreviewContext) =>
  driveTrip(context, { destination: 'Pueblo, CO', drivenMinutes: 25 });

async function leaveRoute(context: PreviewContext) {
  await driveTrip(context, { stop: 'Cheyenne, WY', drivenMinutes: 45 });
  context.services.router.setFailure('server');
  context.simulator.setDriveState({ isOffRoute: true });
  await advanceMinutes(context, 1);
}

export const scenarios: Scenario[] = [
  {
    name: 'trip-moving',
    setUpApp: context => driveTrip(context, { drivenMinutes: 30 }),
  },
  { name: 'trip-parked', setUpApp: driveTrip },
  { name: 'trip-hazard-ahead', setUpApp: approachWind },
  { name: 'trip-landscape', isLandscape: true, setUpApp: approachWind },
  {
    name: 'trip-inside-hazard',
    setUpApp: context => driveTrip(context, { drivenMinutes: 140 }),
  },
  { name: 'trip-clear', setUpApp: driveClearRoad },
  {
    name: 'trip-at-stop',
    async setUpApp(context) {
      await driveTrip(context, { stop: 'Cheyenne, WY', drivenMinutes: 60 });
      const points = context.stores.trip.getState().activeTrip?.route.points;
      const stop = points?.find(point => point.dwellS > 0);
      context.simulator.setDriveState({ isDriving: false });
      await advanceMinutes(context, 30);
      context.simulator.moveTo(stop?.distanceFromStartM ?? 0);
      await advanceMinutes(context, 3);
    },
  },
  {
    name: 'trip-nearing-destination',
    setUpApp: context =>
      driveTrip(context, { destination: 'Pueblo, CO', drivenMinutes: 86 }),
  },
  { name: 'trip-off-route', setUpApp: leaveRoute },
  { name: 'trip-off-route-landscape', isLandscape: true, setUpApp: leaveRoute },
  {
    name: 'trip-skip-stop',
    setUpApp: leaveRoute,
    steps: [{ press: 'Skip stop' }],
  },
  {
    name: 'trip-finding-position',
    setUpServices: services => services.location.clearPosition(),
    setUpApp: driveTrip,
  },
  {
    name: 'trip-no-gps',
    async setUpApp(context) {
      await approachWind(context);
      context.simulator.setDriveState({ hasGps: false });
      await advanceMinutes(context, 3);
    },
  },
  {
    name: 'trip-loading',
    setUpServices({ forecastSource, alertFeed }) {
      forecastSource.setDelay(Infinity);
      alertFeed.setDelay(Infinity);
    },
    setUpApp: driveTrip,
  },
  {
    name: 'trip-weather-unavailable',
    setUpServices({ forecastSource, alertFeed }) {
      forecastSource.setFailure('server');
      alertFeed.setFailure('server');
    },
    setUpApp: context => driveTrip(context, { drivenMinutes: 30 }),
  },
  {
    name: 'trip-offline-known-hazard',
    async setUpApp(context) {
      await driveTrip(context, { drivenMinutes: 40 });
      context.services.network.setOnline(false);
      await advanceMinutes(context, 75);
    },
  },
  {
    name: 'trip-location-denied',
    setUpServices: services => services.location.setPermission('denied'),
    setUpApp: driveTrip,
  },
  {
    name: 'trip-notifications-denied',
    setUpServices: services => services.pushChannel.setPermission(false),
    setUpApp: driveClearRoad,
  },
  {
    name: 'trip-end-confirmation',
    setUpApp: approachWind,
    steps: [{ press: 'End trip' }],
  },
  {
    name: 'trip-replace-confirmation',
    async setUpApp(context) {
      await driveClearRoad(context);
      await planRoute(context);
      await startPlannedTrip(context);
    },
  },
  {
    name: 'trip-arrived',
    setUpApp: context =>
      driveTrip(context, { destination: 'Pueblo, CO', drivenMinutes: 120 }),
  },
  {
    name: 'trip-none',
    async setUpApp(context) {
      await finishOnboarding(context);
      context.navigation.navigate('Trip');
    },
  },
];
