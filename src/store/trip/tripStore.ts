import { createStore } from 'zustand/vanilla';
import type { CoreStores } from '../createCoreStores';
import type { TripState, TripStore } from './types';

export type { TripStore };

export function createTripStore(_stores: CoreStores): TripStore {
  return createStore<TripState>(() => ({
    activeTrip: null,
    arrivedTrip: null,
    pendingRequest: null,
    rerouteState: 'idle',
    hasNotificationPermission: true,
    isOpenRequested: false,
    async startTrip() {},
    async confirmPendingRequest() {},
    cancelPendingRequest() {},
    async endTrip() {},
    async endActiveTrip() {},
    async loadTrip() {},
    async skipNextStop() {},
    dismissArrival() {},
    clearOpenRequest() {},
  }));
}
