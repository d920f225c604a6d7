import { MINUTE_MS } from '../../src/domain/time/units';
import type { PreviewContext, Scenario } from '../preview/Scenario';
import { finishOnboarding, planRoute } from './shared/appState';

const WAIT_FOR_ALERTS = { waitFor: 'High Wind Warning' };

async function openPlanner(context: PreviewContext) {
  await finishOnboarding(context);
  await planRoute(context);
  context.navigation.navigate('Planner');
}

async function openAlerts(context: PreviewContext) {
  await openPlanner(context);
  context.navigation.navigate('Alerts', { subject: 'plan' });
}

export const scenarios: Scenario[] = [
  {
    name: 'alerts-banner',
    setUpApp: openPlanner,
    steps: [{ waitFor: 'High Wind Warning until 6 PM' }],
  },
  {
    name: 'alerts-banner-with-radar',
    setUpApp: openPlanner,
    steps: [{ press: 'Radar' }, { waitFor: 'Radar 8:00 AM' }],
  },
  {
    name: 'alerts-loading',
    setUpServices: ({ alertFeed }) => alertFeed.setDelay(Infinity),
    setUpApp: openAlerts,
  },
  { name: 'alerts-list', setUpApp: openAlerts, steps: [WAIT_FOR_ALERTS] },
  {
    name: 'alerts-full-text',
    setUpApp: openAlerts,
    steps: [{ press: 'Full text' }, { scrollTo: 'Show less' }],
  },
  {
    name: 'alerts-map',
    setUpApp: openAlerts,
    steps: [{ press: 'High Wind Warning' }],
  },
  {
    name: 'alerts-map-not-in-effect',
    setUpApp: openAlerts,
    steps: [{ press: 'Winter Storm Watch' }],
  },
  {
    name: 'alerts-map-removed',
    setUpApp: openAlerts,
    steps: [
      { press: 'High Wind Warning' },
      ({ services }) => {
        services.alertFeed.setAlerts([]);
        services.clock.advanceTime(5 * MINUTE_MS, 5 * MINUTE_MS);
      },
    ],
  },
  {
    name: 'alerts-none',
    setUpServices: ({ alertFeed }) => alertFeed.setAlerts([]),
    setUpApp: openAlerts,
  },
  {
    name: 'alerts-failed',
    setUpServices: ({ alertFeed }) => alertFeed.setFailure('server'),
    setUpApp: openAlerts,
  },
  {
    name: 'alerts-incomplete',
    setUpServices: ({ alertFeed }) =>
      alertFeed.setReport({ isComplete: false }),
    setUpApp: openAlerts,
  },
  {
    name: 'alerts-not-covered',
    setUpServices: ({ alertFeed }) =>
      alertFeed.setReport({ alerts: [], coverage: 'none' }),
    setUpApp: openAlerts,
  },
  {
    name: 'alerts-partly-covered',
    setUpServices: ({ alertFeed }) =>
      alertFeed.setReport({ coverage: 'partial' }),
    setUpApp: openAlerts,
  },
  {
    name: 'alerts-offline',
    setUpApp: openAlerts,
    steps: [
      WAIT_FOR_ALERTS,
      ({ services }) => services.network.setOnline(false),
    ],
  },
];
