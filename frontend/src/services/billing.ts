import type { Unsubscribe } from './subscription';

export type Plan = 'housemate' | 'wholeHome';
export type BillingPeriod = 'monthly' | 'annual';

export const PRODUCT_CATALOG = [
  { id: 'hallway.housemate.monthly', plan: 'housemate', period: 'monthly' },
  { id: 'hallway.housemate.annual', plan: 'housemate', period: 'annual' },
  { id: 'hallway.wholehome.monthly', plan: 'wholeHome', period: 'monthly' },
  { id: 'hallway.wholehome.annual', plan: 'wholeHome', period: 'annual' },
] as const;

export type ProductId = (typeof PRODUCT_CATALOG)[number]['id'];

export interface Product {
  id: ProductId;
  plan: Plan;
  period: BillingPeriod;
  /** The store's localized price, such as "€2.99". */
  displayPrice: string;
  /** The price in millionths of the store's currency, for comparing periods. */
  priceMicros: number;
}

export interface Purchase {
  productId: string;
  transactionId: string;
  /** With `receipt`, the body of POST /billing/purchases. */
  store: 'appStore' | 'play';
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: Purchase }
  /** Awaits approval or payment, then arrives through `onEntitlementChange`. */
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'refused' }
  | { status: 'unavailable' };

/** The app store's billing. It grants nothing: the server verifies each receipt. */
export interface Billing {
  /** Resolves to no products when the store is unavailable in this build, and rejects when it fails. */
  getProducts(): Promise<Product[]>;
  /** The store binds the purchase to `userId`. */
  purchase(productId: ProductId, userId: string): Promise<PurchaseResult>;
  /** Returns the store account's active purchases. May show the store's sign-in prompt. */
  restore(): Promise<Purchase[]>;
  /** Reports unfinished purchases, then renewals and approvals of pending ones. */
  onEntitlementChange(listener: (purchase: Purchase) => void): Unsubscribe;
  /** Call it only after the server has stored `purchase`. */
  finish(purchase: Purchase): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
}
