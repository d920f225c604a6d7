import { once } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreStores } from './createCoreStores';
import { subscribeToFlag } from './deviceStore';

export type Price =
  | { status: 'loading' | 'unavailable' }
  | { status: 'ready'; text: string };

/** Each value has a text under `billing.restoreResult`. */
export type RestoreResult = 'restored' | 'nothingToRestore' | 'failed';

export interface PurchaseState {
  isSheetOpen: boolean;
  price: Price;
  /** `pending`: the app store waits for an approval or a payment. */
  purchaseStatus: 'idle' | 'purchasing' | 'pending' | 'failed';
  isRestoring: boolean;
  /** Null until a restore ends, and again once the entitlement changes otherwise. */
  restoreResult: RestoreResult | null;
  /** Runs `action` at once with Pro, else after a purchase in the sheet that this opens. */
  runProAction(action: () => void): void;
  openPurchaseSheet(): void;
  /** Also discards the action that opened the sheet. */
  closePurchaseSheet(): void;
  loadPrice(): Promise<void>;
  purchasePro(): Promise<void>;
  restorePurchase(): Promise<void>;
  /** Call it after the settings are loaded. A failed query keeps `settings.isPro`. */
  loadEntitlement(): Promise<void>;
}

export type BillingStore = StoreApi<PurchaseState>;

export function createBillingStore({
  services: { billing },
  device,
  notices,
  settings,
  t,
}: CoreStores): BillingStore {
  let deferredAction: (() => void) | null = null;
  /** Counts applied entitlements, so that a slow query cannot undo a later purchase or refund. */
  let entitlementVersion = 0;

  function applyEntitlement(
    isPro: boolean,
    successText: string = t('billing.unlocked'),
  ): void {
    entitlementVersion++;
    if (isPro === settings.getState().isPro) {
      return;
    }
    const { isSheetOpen, purchaseStatus } = store.getState();
    const action = deferredAction;
    settings.getState().updateSettings({ isPro });
    store.setState({ purchaseStatus: 'idle', restoreResult: null });
    store.getState().closePurchaseSheet();
    if (isPro && (isSheetOpen || purchaseStatus !== 'idle')) {
      notices.getState().showNotice(successText);
      action?.();
    }
  }

  // An earlier event would write the default settings over the stored ones.
  const subscribeToChanges = once(() => {
    billing.subscribeToEntitlement(isPro => applyEntitlement(isPro));
    subscribeToFlag(device, 'isForeground', store.getState().loadEntitlement);
  });

  function isBusy(): boolean {
    const { purchaseStatus, isRestoring } = store.getState();
    return purchaseStatus === 'purchasing' || isRestoring;
  }

  const store: BillingStore = createStore<PurchaseState>((set, get) => ({
    isSheetOpen: false,
    price: { status: 'loading' },
    purchaseStatus: 'idle',
    isRestoring: false,
    restoreResult: null,

    runProAction(action) {
      if (settings.getState().isPro) {
        action();
        return;
      }
      get().openPurchaseSheet();
      deferredAction = action;
    },

    openPurchaseSheet() {
      if (settings.getState().isPro) {
        return;
      }
      deferredAction = null;
      set(({ purchaseStatus }) => ({
        isSheetOpen: true,
        restoreResult: null,
        purchaseStatus: purchaseStatus === 'failed' ? 'idle' : purchaseStatus,
      }));
      get().loadPrice();
    },

    closePurchaseSheet() {
      deferredAction = null;
      set({ isSheetOpen: false });
    },

    async loadPrice() {
      set({ price: { status: 'loading' } });
      try {
        set({ price: { status: 'ready', text: await billing.fetchPrice() } });
      } catch {
        set({ price: { status: 'unavailable' } });
      }
    },

    async purchasePro() {
      if (isBusy()) {
        return;
      }
      set({ purchaseStatus: 'purchasing', restoreResult: null });
      const result = await billing.purchasePro().catch(() => 'failed' as const);
      if (result === 'purchased') {
        applyEntitlement(true);
      }
      const isUnresolved =
        !settings.getState().isPro &&
        (result === 'pending' || result === 'failed');
      set({ purchaseStatus: isUnresolved ? result : 'idle' });
    },

    async restorePurchase() {
      if (isBusy()) {
        return;
      }
      set({ isRestoring: true, restoreResult: null });
      const isPro = await billing.restorePurchase().catch(() => null);
      if (isPro === null) {
        set({ isRestoring: false, restoreResult: 'failed' });
        return;
      }
      applyEntitlement(isPro, t('billing.restoreResult.restored'));
      set({
        isRestoring: false,
        restoreResult: isPro ? 'restored' : 'nothingToRestore',
      });
    },

    async loadEntitlement() {
      subscribeToChanges();
      const versionAtRequest = entitlementVersion;
      const isPro = await billing.fetchEntitlement().catch(() => null);
      if (isPro !== null && entitlementVersion === versionAtRequest) {
        applyEntitlement(isPro);
      }
    },
  }));
  return store;
}
