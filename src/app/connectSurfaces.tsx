import type { Stores } from '../store/createStores';

/** Connects the widgets, the live activity, the watch and the car display to the stores. */
export function connectSurfaces(
  _stores: Stores,
  _whenReady: Promise<void>,
): void {}
