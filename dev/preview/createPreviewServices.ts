import { SECOND_MS } from '../../src/domain/time/units';
import type { Services } from '../../src/services/Services';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { loadSampleData } from '../sampleData/loadSampleData';
import { createBrowserStorage } from './createBrowserStorage';
import { createLiveServices } from './createLiveServices';
import { IS_LIVE } from './frame';
import { createMapRenderer } from './map/createMapRenderer';
import { OFFLINE_BASEMAP } from './map/offlineBasemap';
import { serveRadarTiles } from './map/serveRadarTiles';
import type { Scenario } from './Scenario';

const PERMISSION_KEY = 'preview.locationPermission';
const ENTITLEMENT_KEY = 'preview.isEntitled';

interface PreviewServices {
  fakes: FakeServices;
  /** What the app receives: `fakes`, with browser storage or live adapters in place of some. */
  services: Services;
}

function createSampleFakes(startTime?: number): FakeServices {
  const fakes = createFakeServices({
    startTime,
    MapRenderer: createMapRenderer(OFFLINE_BASEMAP),
  });
  fakes.locale.setPreferences({
    tempUnit: 'F',
    distUnit: 'mi',
    uses24HourClock: false,
  });
  serveRadarTiles(loadSampleData(fakes));
  return fakes;
}

/** Advances the fake clock with real time, on top of any `advanceTime` call. */
function runClock({ clock }: FakeServices) {
  let previousTime = Date.now();
  setInterval(() => {
    const elapsedMs = Date.now() - previousTime;
    previousTime += elapsedMs;
    clock.advanceTime(elapsedMs, elapsedMs);
  }, SECOND_MS);
}

/** Keeps the permission across a reload, as a phone keeps it across a launch. */
function persistLocationPermission({ location }: FakeServices) {
  const savedPermission = sessionStorage.getItem(PERMISSION_KEY);
  if (savedPermission === 'granted' || savedPermission === 'denied') {
    location.setPermission(savedPermission);
  }
  location.store.subscribe(({ permission }) =>
    sessionStorage.setItem(PERMISSION_KEY, permission),
  );
}

/** Keeps the entitlement across a reload, as a store account keeps a purchase. */
function persistEntitlement({ billing }: FakeServices) {
  billing.setEntitlement(sessionStorage.getItem(ENTITLEMENT_KEY) === 'true');
  billing.store.subscribe(({ isEntitled }) =>
    sessionStorage.setItem(ENTITLEMENT_KEY, String(isEntitled)),
  );
}

/** A scenario has a stopped clock, storage in memory and no live adapter. */
export async function createPreviewServices(
  scenario: Scenario | null,
): Promise<PreviewServices> {
  if (scenario) {
    const fakes = createSampleFakes();
    await scenario.setUpServices?.(fakes);
    return { fakes, services: fakes };
  }
  const fakes = createSampleFakes(Date.now());
  runClock(fakes);
  persistLocationPermission(fakes);
  persistEntitlement(fakes);
  const services = { ...fakes, storage: createBrowserStorage() };
  return IS_LIVE
    ? { fakes, services: { ...services, ...createLiveServices() } }
    : { fakes, services };
}
