import { DAY_MS, HOUR_MS } from '../../src/domain/time/units';
import { selectPlannedRoute } from '../../src/store/planner/selectors';
import type { PreviewContext, Scenario } from '../preview/Scenario';
import { finishOnboarding, saveRoute } from './shared/appState';

async function saveSampleRoutes(context: PreviewContext) {
  const now = context.services.clock.getTime();
  await finishOnboarding(context);
  await saveRoute(context, { name: 'Moab weekend', destination: 'Moab, UT' });
  await saveRoute(context, {
    name: 'Seattle haul',
    origin: 'Chicago, IL',
    destination: 'Seattle, WA',
    departure: now + 2 * DAY_MS - 3 * HOUR_MS,
  });
  await saveRoute(context, {
    name: 'Work run',
    origin: 'Boulder, CO',
    destination: 'Pueblo, CO',
  });
  await saveRoute(context, { name: 'Salt Lake run' });
}

async function startPlannedTrip({ stores, services }: PreviewContext) {
  const route = selectPlannedRoute(stores.planner.getState());
  if (route) {
    await stores.trip
      .getState()
      .startTrip({ route, routeId: null, weather: null });
    services.location.emitPosition(route.path.geometry[0]);
  }
}

const SWIPE_FIRST_CARD = { drag: /^Salt Lake run ·/, deltaX: -140 };

export const scenarios: Scenario[] = [
  { name: 'routes-empty', setUpApp: finishOnboarding },
  { name: 'routes-list', setUpApp: saveSampleRoutes },
  {
    name: 'routes-refreshing',
    setUpApp: saveSampleRoutes,
    steps: [
      ({ services }) => {
        services.forecastSource.setDelay(Infinity);
        services.clock.advanceTime(2 * HOUR_MS, 2 * HOUR_MS);
      },
    ],
  },
  {
    name: 'routes-offline',
    setUpApp: saveSampleRoutes,
    steps: [
      ({ services }) => {
        services.network.setOnline(false);
        services.clock.advanceTime(DAY_MS, DAY_MS);
      },
    ],
  },
  {
    name: 'routes-swiped',
    setUpApp: saveSampleRoutes,
    steps: [SWIPE_FIRST_CARD],
  },
  {
    name: 'routes-delete-confirmation',
    setUpApp: saveSampleRoutes,
    steps: [SWIPE_FIRST_CARD, { press: 'Delete Salt Lake run' }],
  },
  {
    name: 'routes-trip-in-progress',
    setUpApp: saveSampleRoutes,
    steps: [startPlannedTrip],
  },
  {
    name: 'routes-unreadable-record',
    setUpServices: ({ storage }) =>
      storage.writeItem('route/damaged', '{"version":1,"da'),
    setUpApp: saveSampleRoutes,
  },
];
