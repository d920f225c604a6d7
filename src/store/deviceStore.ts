import { createStore, type StoreApi } from 'zustand/vanilla';
import { type EpochMs, floorTime, MINUTE_MS } from '../domain/time/units';
import type { Services } from '../services/Services';

export interface DeviceState {
  /** The start of the current minute. */
  currentMinute: EpochMs;
  isOnline: boolean;
  isForeground: boolean;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore({
  clock,
  network,
  lifecycle,
}: Services): DeviceStore {
  const getCurrentMinute = () => floorTime(clock.getTime(), MINUTE_MS);
  const store = createStore<DeviceState>(() => ({
    currentMinute: getCurrentMinute(),
    isOnline: true,
    isForeground: true,
  }));

  clock.subscribeToTicks(() => {
    const currentMinute = getCurrentMinute();
    if (currentMinute !== store.getState().currentMinute) {
      store.setState({ currentMinute });
    }
  });
  network.subscribe(isOnline => store.setState({ isOnline }));
  lifecycle.subscribe(isForeground =>
    store.setState({ isForeground, currentMinute: getCurrentMinute() }),
  );
  return store;
}

/** Calls `listener` each time the clock is set back, which leaves every due time too late. */
export function subscribeToClockSetBack(
  device: DeviceStore,
  listener: () => void,
): () => void {
  return device.subscribe((state, previous) => {
    if (state.currentMinute < previous.currentMinute) {
      listener();
    }
  });
}

/** Calls `listener` each time `flag` becomes true. */
export function subscribeToFlag(
  device: DeviceStore,
  flag: 'isOnline' | 'isForeground',
  listener: () => void,
): () => void {
  return device.subscribe((state, previous) => {
    if (state[flag] && !previous[flag]) {
      listener();
    }
  });
}
