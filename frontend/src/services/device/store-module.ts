import { requireOptionalNativeModule } from 'expo';

import type { Purchase, PurchaseResult } from '../billing';

export interface StoreProduct {
  id: string;
  displayPrice: string;
  priceMicros: number;
}

export interface StorePurchase extends Purchase {
  /** Play: acknowledged. App Store: no longer among the unfinished transactions. */
  isFinished: boolean;
}

/** The JavaScript interface of modules/store-billing. */
export interface StoreModule {
  store: Purchase['store'];
  listProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Lists the store account's active and unfinished purchases. */
  listPurchases(): Promise<StorePurchase[]>;
  /** On Play, the purchase with `replacedReceipt` ends when the new one starts. */
  purchase(
    productId: string,
    userId: string,
    replacedReceipt: string | null,
  ): Promise<PurchaseResult>;
  /** `transactionId` is the purchase token on Play. */
  finish(transactionId: string): Promise<void>;
  /** Refreshes the device's copy of the store account's purchases. */
  synchronize(): Promise<void>;
  addListener(
    eventName: 'onPurchase',
    listener: (purchase: Purchase) => void,
  ): { remove(): void };
}

/** Returns null in a build that does not link the module. */
export function loadStoreModule(): StoreModule | null {
  return requireOptionalNativeModule<StoreModule>('StoreBilling');
}
