import { z } from 'zod';
import type { Billing } from '../Billing';
import type { Spec } from './NativeStoreBilling';

/** The non-consumable product's id in App Store Connect and the Play Console. */
const PRO_PRODUCT_ID = 'app.milecast.pro';

const purchaseResultSchema = z.enum([
  'purchased',
  'pending',
  'cancelled',
  'failed',
]);

function includesPro(productIds: string[]): boolean {
  return productIds.includes(PRO_PRODUCT_ID);
}

export function createStoreBilling(storeBilling: Spec): Billing {
  return {
    fetchPrice: () => storeBilling.getPrice(PRO_PRODUCT_ID),
    purchasePro: async () =>
      purchaseResultSchema.parse(await storeBilling.purchase(PRO_PRODUCT_ID)),
    fetchEntitlement: async () =>
      includesPro(await storeBilling.getEntitlements()),
    restorePurchase: async () => includesPro(await storeBilling.restore()),
    subscribeToEntitlement(listener) {
      const subscription = storeBilling.onEntitlementsChange(({ productIds }) =>
        listener(includesPro(productIds)),
      );
      return () => subscription.remove();
    },
  };
}
