import { HOUR_S, MINUTE_MS } from '../../src/domain/time/units';
import type { ServiceErrorKind } from '../../src/services/ServiceError';
import type { WeatherModel } from '../fakes/createFakeForecastSource';
import { waitUntilSettled } from '../preview/runSteps';
import type { PreviewContext, Scenario } from '../preview/Scenario';
import { getTown } from '../sampleData/loadSampleData';
import { finishOnboarding, planRoute, saveRoute } from './shared/appState';

const EXPAND_SHEET = [
  waitUntilSettled,
  { press: /: hazards and timeline$/ },
  waitUntilSettled,
];
const OPEN_ORIGIN_DETAIL = [...EXPAND_SHEET, { press: /^\d.* · Denver/ }];

/** The `scrollTo` step centres its element, which also scrolls the sheet's frame. */
function scrollToTimeline() {
  document
    .querySelector('[aria-label*=" · Mile 140 · "]')
    ?.scrollIntoView({ block: 'nearest' });
}

async function openEmptyPlanner(context: PreviewContext) {
  await finishOnboarding(context);
  context.navigation.navigate('Planner');
}

async function openPlannedRoute(context: PreviewContext, destination?: string) {
  await openEmptyPlanner(context);
  await planRoute(context, undefined, destination);
}

async function openSavedRoute(context: PreviewContext, beforeOpen = () => {}) {
  await finishOnboarding(context);
  const routeId = await saveRoute(context, { name: 'Salt Lake run' });
  beforeOpen();
  context.navigation.navigate('Planner', { routeId });
}

function createSearchScenario(
  name: string,
  text: string,
  setUpServices?: Scenario['setUpServices'],
): Scenario {
  return {
    name,
    setUpServices,
    setUpApp: openEmptyPlanner,
    steps: [{ type: text, into: 'Destination' }],
  };
}

function createRoutingFailure(name: string, kind: ServiceErrorKind): Scenario {
  return {
    name,
    setUpServices: ({ router }) => router.setFailure(kind),
    setUpApp: openPlannedRoute,
  };
}

function replaceWeather(model: WeatherModel): Scenario['setUpServices'] {
  return ({ forecastSource, alertFeed }) => {
    forecastSource.setWeather(model);
    alertFeed.setAlerts([]);
  };
}

const failForecast: Scenario['setUpServices'] = services => {
  services.forecastSource.setFailure('server');
  services.alertFeed.setFailure('server');
};

export const scenarios: Scenario[] = [
  { name: 'planner-empty', setUpApp: openEmptyPlanner },
  {
    name: 'planner-recent-places',
    async setUpApp(context) {
      await openEmptyPlanner(context);
      for (const label of ['Laramie, WY', 'Salt Lake City, UT', 'Denver, CO']) {
        await context.stores.recentPlaces.getState().addPlace(getTown(label));
      }
    },
    steps: [{ press: 'Origin' }],
  },
  {
    name: 'planner-location-denied',
    setUpServices: ({ location }) => location.setPermission('denied'),
    setUpApp: openEmptyPlanner,
    steps: [{ press: 'Origin' }, { press: 'Current location' }],
  },
  createSearchScenario('planner-searching', 'San', ({ geocoder }) =>
    geocoder.setDelay(Infinity),
  ),
  createSearchScenario('planner-suggestions', 'San'),
  createSearchScenario('planner-coordinates', '40.7608, -111.891'),
  createSearchScenario('planner-no-results', 'Xyzzy'),
  createSearchScenario('planner-search-failed', 'Salt', ({ geocoder }) =>
    geocoder.setFailure('server'),
  ),
  {
    name: 'planner-search-offline',
    setUpServices: ({ network }) => network.setOnline(false),
    async setUpApp(context) {
      await openEmptyPlanner(context);
      await context.stores.recentPlaces
        .getState()
        .addPlace(getTown('Salt Lake City, UT'));
    },
    steps: [{ type: 'Salt', into: 'Destination' }],
  },
  {
    name: 'planner-routing',
    setUpServices: ({ router }) => router.setDelay(Infinity),
    setUpApp: openPlannedRoute,
  },
  createRoutingFailure('planner-no-road-route', 'noRoute'),
  createRoutingFailure('planner-routing-failed', 'timeout'),
  {
    name: 'planner-identical-endpoints',
    setUpApp: context => openPlannedRoute(context, 'Denver, CO'),
  },
  {
    name: 'planner-partly-loaded',
    setUpServices({ forecastSource }) {
      const { fetchForecasts } = forecastSource;
      forecastSource.fetchForecasts = batch => {
        const response = fetchForecasts(batch);
        forecastSource.setDelay(Infinity);
        return response;
      };
    },
    setUpApp: context => openPlannedRoute(context, 'Seattle, WA'),
  },
  {
    name: 'planner-clear',
    setUpServices: replaceWeather(({ lat }) => ({ tempC: 170 - 4 * lat })),
    setUpApp: context => openPlannedRoute(context, 'Pueblo, CO'),
  },
  {
    name: 'planner-commute',
    async setUpApp(context) {
      await openEmptyPlanner(context);
      const { setOrigin, setDestination } = context.stores.planner.getState();
      setOrigin(getTown('Denver, CO'));
      setDestination({ label: 'Englewood, CO', lat: 39.635, lon: -104.97 });
    },
  },
  {
    name: 'planner-overnight-rest',
    async setUpApp(context) {
      await openEmptyPlanner(context);
      await planRoute(context, 'Chicago, IL', 'Seattle, WA');
      const { addStop, setStopDwell } = context.stores.planner.getState();
      addStop(getTown('Fargo, ND'));
      setStopDwell(0, 10 * HOUR_S);
    },
    steps: EXPAND_SHEET,
  },
  { name: 'planner-hazards', setUpApp: openPlannedRoute },
  {
    name: 'planner-radar',
    setUpApp: openPlannedRoute,
    steps: [{ press: 'Radar' }],
  },
  {
    name: 'planner-pro-dial',
    async setUpApp(context) {
      await openPlannedRoute(context);
      context.services.billing.emitEntitlement(true);
    },
    steps: [{ drag: 'Departure time', deltaX: -140 }],
  },
  {
    name: 'planner-sheet-expanded',
    setUpApp: openPlannedRoute,
    steps: EXPAND_SHEET,
  },
  {
    name: 'planner-sheet-lowered',
    setUpApp: openPlannedRoute,
    steps: [{ drag: '7 h 25 min', deltaY: 200 }],
  },
  {
    name: 'planner-timeline',
    setUpApp: openPlannedRoute,
    steps: [...EXPAND_SHEET, scrollToTimeline],
  },
  {
    name: 'planner-bubble',
    setUpApp: openPlannedRoute,
    steps: [...EXPAND_SHEET, { press: /^Crosswind.* · Danger/ }],
  },
  {
    name: 'planner-bubble-incomplete',
    setUpServices: replaceWeather(() => ({ tempC: null, windDirDeg: null })),
    setUpApp: openPlannedRoute,
    steps: OPEN_ORIGIN_DETAIL,
  },
  {
    name: 'planner-bubble-unavailable',
    setUpServices: failForecast,
    setUpApp: openPlannedRoute,
    steps: OPEN_ORIGIN_DETAIL,
  },
  {
    name: 'planner-bubble-outside-coverage',
    setUpServices: replaceWeather(() => 'outOfCoverage'),
    setUpApp: openPlannedRoute,
    steps: OPEN_ORIGIN_DETAIL,
  },
  {
    name: 'planner-bubble-out-of-range',
    setUpServices({ forecastSource }) {
      const { fetchForecasts } = forecastSource;
      forecastSource.fetchForecasts = batch =>
        fetchForecasts(
          batch.map(request => ({ ...request, range: { start: 0, end: 0 } })),
        );
    },
    setUpApp: openPlannedRoute,
    steps: OPEN_ORIGIN_DETAIL,
  },
  {
    name: 'planner-unavailable',
    setUpServices: failForecast,
    setUpApp: openPlannedRoute,
  },
  {
    name: 'planner-outside-coverage',
    setUpServices: replaceWeather(({ lon }) =>
      lon < -108 ? 'outOfCoverage' : {},
    ),
    setUpApp: openPlannedRoute,
  },
  {
    name: 'planner-offline',
    setUpApp: context =>
      openSavedRoute(context, () => {
        context.services.network.setOnline(false);
        context.services.clock.advanceTime(90 * MINUTE_MS, MINUTE_MS);
      }),
  },
  {
    name: 'planner-save',
    setUpApp: openPlannedRoute,
    steps: [{ press: 'Save' }],
  },
  {
    name: 'planner-rename',
    setUpApp: context => openSavedRoute(context),
    steps: [{ press: 'Rename Salt Lake run' }],
  },
  {
    name: 'planner-unsaved-changes',
    setUpApp: context => openSavedRoute(context),
    steps: [{ waitFor: 'Save' }, { press: 'Swap origin and destination' }],
  },
  {
    name: 'planner-deleted-route',
    async setUpApp(context) {
      await finishOnboarding(context);
      context.navigation.navigate('Planner', { routeId: 'deleted' });
    },
  },
];
