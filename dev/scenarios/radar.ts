import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import type { FakeServices } from '../fakes/createFakeServices';
import type { PreviewContext, Scenario } from '../preview/Scenario';
import { finishOnboarding, planRoute } from './shared/appState';

const WAIT_FOR_FRAMES = { waitFor: 'Play' };

/** Opens Radar two hours into the sample storm, with the sample route and a position. */
async function openRadar(context: PreviewContext) {
  const { services, stores, navigation } = context;
  services.clock.advanceTime(2 * HOUR_MS + 4 * MINUTE_MS, HOUR_MS);
  await finishOnboarding(context);
  await planRoute(context);
  await stores.location.getState().findPosition();
  navigation.navigate('Radar');
}

function failAllSources({ radarSources }: FakeServices) {
  radarSources.forEach(source => source.setFailure('server'));
}

export const scenarios: Scenario[] = [
  {
    name: 'radar-loading',
    setUpServices: ({ radarSources }) => radarSources[0].setDelay(Infinity),
    setUpApp: openRadar,
  },
  { name: 'radar-paused', setUpApp: openRadar, steps: [WAIT_FOR_FRAMES] },
  { name: 'radar-playing', setUpApp: openRadar, steps: [{ press: 'Play' }] },
  {
    name: 'radar-forecast-frame',
    setUpApp: openRadar,
    steps: [{ drag: 'Radar time', deltaX: 130 }],
  },
  {
    name: 'radar-no-nowcast',
    setUpServices: ({ radarSources }) => radarSources[0].setNowcastLength(0),
    setUpApp: openRadar,
    steps: [{ press: 'Show my position' }],
  },
  {
    name: 'radar-no-route',
    async setUpApp(context) {
      await finishOnboarding(context);
      context.navigation.navigate('Radar');
    },
    steps: [WAIT_FOR_FRAMES],
  },
  {
    name: 'radar-source-switched',
    setUpServices: ({ radarSources }) => radarSources[0].setFailure('timeout'),
    setUpApp: openRadar,
    steps: [WAIT_FOR_FRAMES],
  },
  {
    name: 'radar-unavailable',
    setUpServices: failAllSources,
    setUpApp: openRadar,
    steps: [{ waitFor: 'Radar unavailable' }],
  },
  {
    name: 'radar-unavailable-last-frame',
    setUpApp: openRadar,
    steps: [
      WAIT_FOR_FRAMES,
      ({ services }) => {
        failAllSources(services);
        services.clock.advanceTime(20 * MINUTE_MS, 20 * MINUTE_MS);
      },
      { waitFor: 'Radar unavailable' },
    ],
  },
  {
    name: 'radar-offline',
    setUpApp: openRadar,
    steps: [
      WAIT_FOR_FRAMES,
      ({ services }) => services.network.setOnline(false),
    ],
  },
  {
    name: 'radar-not-covered',
    setUpServices: ({ radarSources }) =>
      radarSources.forEach(source => source.setCoverage(() => false)),
    setUpApp: openRadar,
  },
  {
    name: 'radar-estimated',
    setUpServices: ({ radarSources }) =>
      Object.assign(radarSources[0], { isEstimatedAt: () => true }),
    setUpApp: openRadar,
    steps: [WAIT_FOR_FRAMES],
  },
  {
    name: 'radar-pro-history',
    setUpServices: ({ billing }) => billing.setEntitlement(true),
    setUpApp: openRadar,
    steps: [WAIT_FOR_FRAMES],
  },
  {
    name: 'radar-short-history',
    setUpServices({ billing, radarSources }) {
      billing.setEntitlement(true);
      radarSources[0].setHistoryLength(2 * HOUR_MS);
    },
    setUpApp: openRadar,
    steps: [WAIT_FOR_FRAMES],
  },
];
