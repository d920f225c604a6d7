import { createStore } from 'zustand/vanilla';
import { createEmitter } from '../../dev/fakes/createEmitter';
import { createFakeEndpoint } from '../../dev/fakes/createFakeEndpoint';
import type { FakeNetwork } from '../../dev/fakes/createFakeNetwork';
import type {
  Billing,
  PurchaseResult,
} from '../../src/services/billing/Billing';

interface BillingAccount {
  price: string;
  purchaseResult: PurchaseResult;
  isEntitled: boolean;
}

/** Each entry of `requests` is a method name. */
export function createFakeBilling(network: FakeNetwork) {
  const endpoint = createFakeEndpoint<keyof Billing>(network);
  const entitlementEvents = createEmitter<boolean>();
  const store = createStore<BillingAccount>(() => ({
    price: '$19.99',
    purchaseResult: 'purchased',
    isEntitled: false,
  }));
  const getEntitlement = () => store.getState().isEntitled;

  return {
    ...endpoint.controls,
    store,
    fetchPrice: () =>
      endpoint.handleRequest('fetchPrice', () => store.getState().price),
    async purchasePro() {
      const result = await endpoint.handleRequest(
        'purchasePro',
        () => store.getState().purchaseResult,
      );
      if (result === 'purchased') {
        store.setState({ isEntitled: true });
      }
      return result;
    },
    fetchEntitlement: () =>
      endpoint.handleRequest('fetchEntitlement', getEntitlement),
    restorePurchase: () =>
      endpoint.handleRequest('restorePurchase', getEntitlement),
    subscribeToEntitlement: entitlementEvents.subscribe,

    setPrice: (price: string) => store.setState({ price }),
    setPurchaseResult: (purchaseResult: PurchaseResult) =>
      store.setState({ purchaseResult }),
    /** Changes the result of later queries without notifying listeners. */
    setEntitlement: (isEntitled: boolean) => store.setState({ isEntitled }),
    emitEntitlement(isEntitled: boolean) {
      store.setState({ isEntitled });
      entitlementEvents.emitEvent(isEntitled);
    },
  };
}
