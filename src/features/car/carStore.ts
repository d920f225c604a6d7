import { createStore, type StoreApi } from 'zustand/vanilla';

export interface CarState {
  isConnected: boolean;
  isRadarOn: boolean;
}

export type CarStore = StoreApi<CarState>;

export function createCarStore(): CarStore {
  return createStore<CarState>(() => ({ isConnected: false, isRadarOn: true }));
}
