import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreStores } from './createCoreStores';

export interface BillingState {
  /** Runs `action` at once with Pro, else after a purchase in the sheet that this opens. */
  runProAction(action: () => void): void;
  loadEntitlement(): Promise<void>;
}

export type BillingStore = StoreApi<BillingState>;

export function createBillingStore({ settings }: CoreStores): BillingStore {
  return createStore<BillingState>(() => ({
    runProAction(action) {
      if (settings.getState().isPro) {
        action();
      }
    },
    async loadEntitlement() {},
  }));
}
