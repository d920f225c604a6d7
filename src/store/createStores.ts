import type { TFunction } from 'i18next';
import type { Services } from '../services/Services';
import { type BillingStore, createBillingStore } from './billingStore';
import { type CoreStores, createCoreStores } from './createCoreStores';
import { createRadarStore, type RadarStore } from './radar/radarStore';
import {
  createRecentPlaceStore,
  type RecentPlaceStore,
} from './recentPlaceStore';
import { createTripStore, type TripStore } from './trip/tripStore';

export interface Stores extends CoreStores {
  billing: BillingStore;
  radar: RadarStore;
  recentPlaces: RecentPlaceStore;
  trip: TripStore;
}

export function createStores(services: Services, t: TFunction): Stores {
  const coreStores = createCoreStores(services, t);
  return {
    ...coreStores,
    billing: createBillingStore(coreStores),
    radar: createRadarStore(coreStores),
    recentPlaces: createRecentPlaceStore(coreStores),
    trip: createTripStore(coreStores),
  };
}
