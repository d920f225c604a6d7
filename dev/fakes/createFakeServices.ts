import type { EpochMs } from '../../src/domain/time/units';
import type { MapRenderer } from '../../src/services/map/MapRenderer';
import type { Services } from '../../src/services/Services';
import { createFakeBilling } from '../../test/fakes/createFakeBilling';
import { createFakeRadarSource } from '../../test/fakes/createFakeRadarSource';
import { FakeMapRenderer } from '../../test/fakes/FakeMapRenderer';
import { createFakeAlertFeed } from './createFakeAlertFeed';
import { createFakeCarDisplay } from './createFakeCarDisplay';
import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeExternalApps } from './createFakeExternalApps';
import { createFakeForecastSource } from './createFakeForecastSource';
import { createFakeGeocoder } from './createFakeGeocoder';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeLifecycle } from './createFakeLifecycle';
import { createFakeLocale } from './createFakeLocale';
import { createFakeLocation } from './createFakeLocation';
import { createFakeNetwork, type FakeNetwork } from './createFakeNetwork';
import { createFakePushChannel } from './createFakePushChannel';
import { createFakeRouter } from './createFakeRouter';
import { createFakeStorage } from './createFakeStorage';
import { createFakeSurfacePublisher } from './createFakeSurfacePublisher';
import { createFakeWakeLock } from './createFakeWakeLock';

function createDefaultFakes(clock: FakeClock, network: FakeNetwork) {
  return {
    alertFeed: createFakeAlertFeed(network),
    billing: createFakeBilling(network),
    carDisplay: createFakeCarDisplay(),
    clock,
    externalApps: createFakeExternalApps(),
    forecastSource: createFakeForecastSource(network, clock),
    geocoder: createFakeGeocoder(network),
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    locale: createFakeLocale(),
    location: createFakeLocation(clock),
    MapRenderer: FakeMapRenderer as MapRenderer,
    network,
    pushChannel: createFakePushChannel(),
    radarSources: [
      createFakeRadarSource(network, 'Primary'),
      createFakeRadarSource(network, 'Backup'),
    ],
    router: createFakeRouter(network),
    storage: createFakeStorage(),
    surfacePublisher: createFakeSurfacePublisher(),
    wakeLock: createFakeWakeLock(),
  } satisfies Services;
}

/** `Services`, each with the controls of its fake. */
export type FakeServices = ReturnType<typeof createDefaultFakes>;

interface FakeServiceOptions extends Partial<FakeServices> {
  /** The initial time of the default clock. */
  startTime?: EpochMs;
}

export function createFakeServices({
  startTime,
  clock = createFakeClock(startTime),
  network = createFakeNetwork(),
  ...overrides
}: FakeServiceOptions = {}): FakeServices {
  return { ...createDefaultFakes(clock, network), ...overrides };
}
