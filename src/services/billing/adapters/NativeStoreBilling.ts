import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with the localized price. Rejects when the product cannot be loaded. */
  getPrice(productId: string): Promise<string>;
  /** Resolves with "purchased", "pending", "cancelled" or "failed". */
  purchase(productId: string): Promise<string>;
  /** Resolves with the ids of the owned products. Rejects when the query fails. */
  getEntitlements(): Promise<string[]>;
  /** Synchronizes with the store, then resolves like `getEntitlements`. */
  restore(): Promise<string[]>;
  /** Emits the ids of the owned products after a change outside `purchase`. */
  readonly onEntitlementsChange: CodegenTypes.EventEmitter<{
    productIds: string[];
  }>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
