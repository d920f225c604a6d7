import { createStore } from 'zustand/vanilla';
import type { Position } from '../../src/domain/geo/types';
import type { Clock } from '../../src/services/clock/Clock';
import type {
  LocationMode,
  LocationPermission,
} from '../../src/services/location/LocationSource';
import { createEmitter } from './createEmitter';
import { PLACES } from './places';

interface LocationState {
  permission: LocationPermission;
  /** What the user chooses in the permission prompt. */
  requestResult: LocationPermission;
  mode: LocationMode;
  /** Null while the device has no position fix. */
  position: Omit<Position, 'time'> | null;
}

const PARKED_IN_DENVER = {
  lat: PLACES.denver.lat,
  lon: PLACES.denver.lon,
  accuracyM: 5,
  speedKmh: 0,
  headingDeg: null,
};

export function createFakeLocation(clock: Clock) {
  const positions = createEmitter<Position>();
  const store = createStore<LocationState>(() => ({
    permission: 'undetermined',
    requestResult: 'granted',
    mode: 'off',
    position: PARKED_IN_DENVER,
  }));

  return {
    store,
    get mode() {
      return store.getState().mode;
    },
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      const { permission, requestResult } = store.getState();
      if (permission === 'undetermined') {
        store.setState({ permission: requestResult });
      }
      return store.getState().permission;
    },
    async getCurrentPosition(): Promise<Position> {
      const { permission, position } = store.getState();
      if (permission !== 'granted' || !position) {
        throw new Error(
          `No position is available (permission: ${permission}).`,
        );
      }
      return { ...position, time: clock.getTime() };
    },
    setMode: (mode: LocationMode) => store.setState({ mode }),
    subscribeToPositions: positions.subscribe,

    setPermission: (permission: LocationPermission) =>
      store.setState({ permission }),
    setRequestResult: (requestResult: LocationPermission) =>
      store.setState({ requestResult }),
    /** `getCurrentPosition` rejects until the next `emitPosition`. */
    clearPosition: () => store.setState({ position: null }),
    /** Merges `changes` into the last position and emits it, in any `mode`. */
    emitPosition(changes: Partial<Position> = {}) {
      const position = {
        ...(store.getState().position ?? PARKED_IN_DENVER),
        time: clock.getTime(),
        ...changes,
      };
      store.setState({ position });
      positions.emitEvent(position);
    },
  };
}
