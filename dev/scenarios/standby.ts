import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import type { FakeServices } from '../fakes/createFakeServices';
import type { PreviewContext, Scenario } from '../preview/Scenario';
import { finishOnboarding, saveRoute } from './shared/appState';

const grantLocation = ({ location }: FakeServices) =>
  location.setPermission('granted');

async function openWithoutRoute(context: PreviewContext) {
  await finishOnboarding(context);
  context.navigation.navigate('Standby');
}

/** The route leaves `delayMs` from now. */
function createOpener(delayMs: number) {
  return async (context: PreviewContext) => {
    await finishOnboarding(context);
    await saveRoute(context, {
      name: 'Salt Lake run',
      departure: context.services.clock.getTime() + delayMs,
    });
    context.navigation.navigate('Standby');
  };
}

const DAY = {
  setUpServices: grantLocation,
  setUpApp: createOpener(30 * MINUTE_MS),
};

const NIGHT = {
  ...DAY,
  setUpServices(services: FakeServices) {
    grantLocation(services);
    services.clock.advanceTime(14.75 * HOUR_MS, HOUR_MS);
  },
  setUpApp: createOpener(8 * HOUR_MS),
};

const UNAVAILABLE = {
  ...DAY,
  steps: [
    ({ services }: PreviewContext) => {
      services.forecastSource.setFailure('server');
      services.alertFeed.setFailure('server');
      services.clock.advanceTime(2 * HOUR_MS, 2 * HOUR_MS);
    },
    { waitFor: 'Live weather is briefly unavailable' },
  ],
};

export const scenarios: Scenario[] = [
  { name: 'standby-portrait', ...DAY },
  { name: 'standby-landscape', isLandscape: true, ...DAY },
  { name: 'standby-night', ...NIGHT },
  { name: 'standby-night-landscape', isLandscape: true, ...NIGHT },
  {
    name: 'standby-loading',
    setUpServices(services) {
      grantLocation(services);
      services.forecastSource.setDelay(Infinity);
    },
    setUpApp: openWithoutRoute,
  },
  { name: 'standby-no-location', setUpApp: DAY.setUpApp },
  {
    name: 'standby-no-route',
    setUpServices: grantLocation,
    setUpApp: openWithoutRoute,
  },
  { name: 'standby-unavailable', ...UNAVAILABLE },
  { name: 'standby-unavailable-landscape', isLandscape: true, ...UNAVAILABLE },
];
