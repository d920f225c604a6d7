import { HOUR_MS } from '../../src/domain/time/units';
import type { FakeServices } from '../fakes/createFakeServices';
import type {
  PreviewContext,
  Scenario,
  ScenarioStep,
} from '../preview/Scenario';
import { getTown } from '../sampleData/loadSampleData';
import { finishOnboarding, planRoute } from './shared/appState';

type ProScreen = 'Compare' | 'BestDeparture' | 'TripDays';

interface ScenarioOptions {
  /** Origin, stops and destination. */
  towns?: string[];
  setUpServices?(services: FakeServices): unknown;
  steps?: ScenarioStep[];
}

const STORM_TOWNS = ['Denver, CO', 'Salt Lake City, UT'];
const LONG_HAUL_TOWNS = ['Chicago, IL', 'Fargo, ND', 'Seattle, WA'];
const BUY_BUTTON = /^Get Pro/;

async function openPlanner(context: PreviewContext, towns: string[]) {
  await finishOnboarding(context);
  await planRoute(context, towns[0], towns.at(-1));
  for (const town of towns.slice(1, -1)) {
    context.stores.planner.getState().addStop(getTown(town));
  }
  context.navigation.navigate('Planner');
}

function createProScenario(
  name: string,
  screen: ProScreen,
  { towns = STORM_TOWNS, setUpServices, steps }: ScenarioOptions = {},
): Scenario {
  return {
    name,
    steps,
    setUpServices(services) {
      services.billing.setEntitlement(true);
      setUpServices?.(services);
    },
    async setUpApp(context) {
      await openPlanner(context, towns);
      context.navigation.navigate(screen);
    },
  };
}

function createPurchaseScenario(
  name: string,
  { setUpServices, steps }: ScenarioOptions = {},
): Scenario {
  return {
    name,
    steps,
    setUpServices,
    async setUpApp(context) {
      const { stores, navigation } = context;
      await openPlanner(context, STORM_TOWNS);
      stores.billing
        .getState()
        .runProAction(() => navigation.navigate('Compare'));
    },
  };
}

/** Makes every forecast request after the first fail. */
function failLaterBatches({ forecastSource }: FakeServices) {
  const { fetchForecasts } = forecastSource;
  forecastSource.fetchForecasts = batch => {
    const hasFailed = forecastSource.requests.length > 0;
    forecastSource.setFailure(hasFailed ? 'server' : null);
    return fetchForecasts(batch);
  };
}

/** Calls `setUpRouter` when Compare asks for its options, after the route is planned. */
function afterPlanning(setUpRouter: (router: FakeServices['router']) => void) {
  return ({ router }: FakeServices) => {
    const { findAlternativePaths } = router;
    router.findAlternativePaths = request => {
      setUpRouter(router);
      return findAlternativePaths(request);
    };
  };
}

const holdForecasts = ({ forecastSource }: FakeServices) =>
  forecastSource.setDelay(Infinity);
const failForecasts = ({ forecastSource }: FakeServices) =>
  forecastSource.setFailure('server');
const waitForTowns = { waitFor: /^Day 1.*→ (?!Mile)/ };

export const scenarios: Scenario[] = [
  createProScenario('compare-result', 'Compare', {
    steps: [{ press: /Calmest/ }],
  }),
  createProScenario('compare-loading', 'Compare', {
    setUpServices: afterPlanning(router => router.setDelay(Infinity)),
  }),
  createProScenario('compare-incomplete', 'Compare', {
    setUpServices: failLaterBatches,
  }),
  createProScenario('compare-failed', 'Compare', {
    setUpServices: afterPlanning(router => router.setFailure('server')),
  }),
  createProScenario('compare-one-route', 'Compare', {
    towns: ['Denver, CO', 'Colorado Springs, CO'],
  }),

  createProScenario('best-departure-result', 'BestDeparture'),
  createProScenario('best-departure-48-hours', 'BestDeparture', {
    steps: [{ press: '48 h' }],
  }),
  createProScenario('best-departure-loading', 'BestDeparture', {
    setUpServices: holdForecasts,
  }),
  createProScenario('best-departure-incomplete', 'BestDeparture', {
    towns: LONG_HAUL_TOWNS,
    setUpServices: failLaterBatches,
  }),
  createProScenario('best-departure-failed', 'BestDeparture', {
    setUpServices: failForecasts,
  }),

  createProScenario('trip-days-result', 'TripDays', {
    towns: LONG_HAUL_TOWNS,
    steps: [waitForTowns],
  }),
  createProScenario('trip-days-saved', 'TripDays', {
    towns: LONG_HAUL_TOWNS,
    steps: [waitForTowns, { press: 'Use this plan' }, { waitFor: 'Done' }],
  }),
  createProScenario('trip-days-next-morning', 'TripDays', {
    towns: LONG_HAUL_TOWNS,
    steps: [
      ({ stores }) =>
        stores.settings.getState().updateSettings({ vehicleType: 'rv' }),
      { press: 'Decrease driving hours per day' },
      { press: 'Decrease driving hours per day' },
      { press: 'Decrease driving hours per day' },
      waitForTowns,
      { press: 'Use this plan' },
      { waitFor: 'Done' },
      ({ services }) => services.clock.advanceTime(23 * HOUR_MS, HOUR_MS),
    ],
  }),
  createProScenario('trip-days-loading', 'TripDays', {
    towns: LONG_HAUL_TOWNS,
    setUpServices(services) {
      holdForecasts(services);
      services.geocoder.setDelay(Infinity);
    },
  }),
  createProScenario('trip-days-incomplete', 'TripDays', {
    towns: LONG_HAUL_TOWNS,
    setUpServices: failLaterBatches,
    steps: [waitForTowns],
  }),
  createProScenario('trip-days-failed', 'TripDays', {
    towns: LONG_HAUL_TOWNS,
    setUpServices(services) {
      failForecasts(services);
      services.geocoder.setFailure('server');
    },
  }),
  createProScenario('trip-days-one-day', 'TripDays'),

  createPurchaseScenario('purchase-offer'),
  createPurchaseScenario('purchase-price-loading', {
    setUpServices: ({ billing }) => billing.setDelay(Infinity),
  }),
  createPurchaseScenario('purchase-purchasing', {
    steps: [
      ({ services }) => services.billing.setDelay(Infinity),
      { press: BUY_BUTTON },
    ],
  }),
  createPurchaseScenario('purchase-pending', {
    setUpServices: ({ billing }) => billing.setPurchaseResult('pending'),
    steps: [{ press: BUY_BUTTON }],
  }),
  createPurchaseScenario('purchase-refused', {
    setUpServices: ({ billing }) => billing.setPurchaseResult('failed'),
    steps: [{ press: BUY_BUTTON }],
  }),
  createPurchaseScenario('purchase-restored', {
    steps: [
      ({ services }) => services.billing.setEntitlement(true),
      { press: 'Restore purchase' },
      { waitFor: /^Purchase restored/ },
    ],
  }),
  createPurchaseScenario('purchase-nothing-to-restore', {
    steps: [{ press: 'Restore purchase' }],
  }),
  createPurchaseScenario('purchase-store-unavailable', {
    setUpServices: ({ billing }) => billing.setFailure('network'),
  }),
];
