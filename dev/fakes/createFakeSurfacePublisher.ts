import { createStore } from 'zustand/vanilla';
import type { WatchHaptic } from '../../src/services/surfaces/SurfacePublisher';
import type { SurfaceSnapshot } from '../../src/services/surfaces/SurfaceSnapshot';
import { createEmitter } from './createEmitter';

interface SurfaceState {
  snapshot: SurfaceSnapshot | null;
  publishCount: number;
  isWatchActive: boolean;
  /** The haptics that an active watch played, oldest first. */
  watchHaptics: WatchHaptic[];
  endedTripId: string | null;
}

export function createFakeSurfacePublisher() {
  const endTripEvents = createEmitter<string>();
  const store = createStore<SurfaceState>(() => ({
    snapshot: null,
    publishCount: 0,
    isWatchActive: false,
    watchHaptics: [],
    endedTripId: null,
  }));

  return {
    store,
    get snapshot() {
      return store.getState().snapshot;
    },
    get publishCount() {
      return store.getState().publishCount;
    },
    get watchHaptics() {
      return store.getState().watchHaptics;
    },
    async publishSnapshot(snapshot: SurfaceSnapshot) {
      store.setState(state => ({
        snapshot,
        publishCount: state.publishCount + 1,
      }));
    },
    async playWatchHaptic(haptic: WatchHaptic) {
      const { isWatchActive, watchHaptics } = store.getState();
      if (isWatchActive) {
        store.setState({ watchHaptics: [...watchHaptics, haptic] });
      }
      return isWatchActive;
    },
    readEndedTripId: async () => store.getState().endedTripId,
    subscribeToEndTrip: endTripEvents.subscribe,

    setWatchActive: (isWatchActive: boolean) =>
      store.setState({ isWatchActive }),
    /** Records a trip that a surface ended while JavaScript was not running. */
    setEndedTripId: (endedTripId: string | null) =>
      store.setState({ endedTripId }),
    /** `tripId` defaults to the trip of the last snapshot. */
    pressEndTrip(tripId = store.getState().snapshot?.trip?.tripId) {
      if (!tripId) {
        throw new Error('pressEndTrip: the last snapshot has no trip.');
      }
      store.setState({ endedTripId: tripId });
      endTripEvents.emitEvent(tripId);
    },
  };
}
