import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Place } from '../domain/route/types';
import { placeSchema } from './storage/schemas';
import { reportFailedWrite, type StoreContext } from './StoreContext';

const RECENT_PLACES_KEY = 'recentPlaces';
const MAX_PLACE_COUNT = 6;

export interface RecentPlaceState {
  /** Most recent first. */
  places: Place[];
  /** Rejects when the record cannot be read. */
  loadPlaces(): Promise<void>;
  addPlace(place: Place): Promise<void>;
}

export type RecentPlaceStore = StoreApi<RecentPlaceState>;

export function createRecentPlaceStore(
  context: StoreContext,
): RecentPlaceStore {
  const { records } = context;
  return createStore<RecentPlaceState>((set, get) => ({
    places: [],

    async loadPlaces() {
      const stored = await records.readRecord(
        RECENT_PLACES_KEY,
        z.array(placeSchema),
      );
      set({ places: stored ?? [] });
    },

    async addPlace(place) {
      const places = uniqBy(
        [place, ...get().places],
        ({ label }) => label,
      ).slice(0, MAX_PLACE_COUNT);
      set({ places });
      await reportFailedWrite(
        context,
        records.writeRecord(RECENT_PLACES_KEY, places),
      );
    },
  }));
}
