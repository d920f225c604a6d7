import { connectCarDisplay } from '../features/car/connectCarDisplay';
import { startSnapshotPublishing } from '../features/widgets/startSnapshotPublishing';
import type { Stores } from '../store/createStores';

/** Connects the widgets, the live activity, the watch and the car display to the stores. */
export function connectSurfaces(
  stores: Stores,
  whenReady: Promise<void>,
): void {
  connectCarDisplay(stores, whenReady);
  whenReady.then(() => startSnapshotPublishing(stores));
}
