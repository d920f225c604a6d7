import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreStores } from '../createCoreStores';

export interface RadarState {}

export type RadarStore = StoreApi<RadarState>;

export function createRadarStore(_stores: CoreStores): RadarStore {
  return createStore<RadarState>(() => ({}));
}
