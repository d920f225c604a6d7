import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Position } from '../domain/geo/types';
import type {
  LocationMode,
  LocationPermission,
} from '../services/location/LocationSource';
import type { Unsubscribe } from '../services/Unsubscribe';
import { subscribeToFlag } from './deviceStore';
import type { StoreContext } from './StoreContext';

type TrackingMode = Exclude<LocationMode, 'off'>;

export interface LocationState {
  permission: LocationPermission;
  /** The latest reading. Check its `time` before relying on it. */
  position: Position | null;
  loadPermission(): Promise<void>;
  requestPermission(): Promise<LocationPermission>;
  /** Asks for the permission if needed. Resolves with null when it is denied or there is no fix. */
  findPosition(): Promise<Position | null>;
  /** Location runs while any caller tracks it, in the most demanding mode. */
  trackPosition(mode: TrackingMode): Unsubscribe;
}

export type LocationStore = StoreApi<LocationState>;

export function createLocationStore({
  services: { location },
  device,
}: StoreContext): LocationStore {
  const trackerCounts: Record<TrackingMode, number> = { screen: 0, trip: 0 };

  function getMode(): LocationMode {
    if (store.getState().permission !== 'granted') {
      return 'off';
    }
    if (trackerCounts.trip > 0) {
      return 'trip';
    }
    return trackerCounts.screen > 0 ? 'screen' : 'off';
  }

  function setPermission(permission: LocationPermission): void {
    store.setState(
      permission === 'granted'
        ? { permission }
        : { permission, position: null },
    );
    location.setMode(getMode());
  }

  const store = createStore<LocationState>((set, get) => ({
    permission: 'undetermined',
    position: null,

    loadPermission: async () => setPermission(await location.getPermission()),

    async requestPermission() {
      setPermission(await location.requestPermission());
      return get().permission;
    },

    async findPosition() {
      if (
        get().permission !== 'granted' &&
        (await get().requestPermission()) !== 'granted'
      ) {
        return null;
      }
      const earlierPosition = get().position;
      const position = await location.getCurrentPosition().catch(() => null);
      // Tracking or another request can have delivered a position meanwhile.
      const stored = get().position;
      const deliveredAt =
        stored && stored !== earlierPosition ? stored.time : -Infinity;
      if (position && position.time > deliveredAt) {
        set({ position });
      }
      return position;
    },

    trackPosition(mode) {
      trackerCounts[mode]++;
      location.setMode(getMode());
      return () => {
        trackerCounts[mode]--;
        location.setMode(getMode());
      };
    },
  }));

  location.subscribeToPositions(position => store.setState({ position }));
  // The user can change the permission in the system settings.
  subscribeToFlag(device, 'isForeground', store.getState().loadPermission);
  return store;
}
