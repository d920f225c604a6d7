import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreStores } from '../createCoreStores';

export interface TripState {
  /** Resumes the stored trip, if one is active. */
  loadTrip(): Promise<void>;
  endActiveTrip(): Promise<void>;
}

export type TripStore = StoreApi<TripState>;

export function createTripStore(_stores: CoreStores): TripStore {
  return createStore<TripState>(() => ({
    async loadTrip() {},
    async endActiveTrip() {},
  }));
}
