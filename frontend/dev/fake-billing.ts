import {
  type Billing,
  PRODUCT_CATALOG,
  type ProductId,
  type Purchase,
} from '@/services/billing';

import type { FakePurchase } from './dev-state';
import { type DevStore, observeState } from './dev-store';

const PRICES_IN_CENTS: Record<ProductId, number> = {
  'hallway.housemate.monthly': 199,
  'hallway.housemate.annual': 1799,
  'hallway.wholehome.monthly': 499,
  'hallway.wholehome.annual': 4499,
};

/**
 * Only the dev server accepts this receipt. `userId` serves as the subscription's id, so a second
 * purchase changes the plan instead of adding one.
 */
function createPurchase(
  productId: string,
  transactionId: string,
  userId: string,
): Purchase {
  const receipt = JSON.stringify({
    productId,
    transactionId,
    subscriptionId: userId,
  });
  return { productId, transactionId, store: 'appStore', receipt };
}

/** A store that grants, refuses, cancels, defers and delays as `store` says. */
export function createFakeBilling(
  store: DevStore,
  generateId: () => string,
): Billing {
  // Like the stores, report a purchase as its call's result or as an event, never as both.
  const reportedIds = new Set<string>();

  async function waitForStore(): Promise<void> {
    const { storeDelayMs } = store.getState();
    await new Promise((resolve) => setTimeout(resolve, storeDelayMs));
    if (store.getState().storeStatus === 'failing') {
      throw new Error('storeStatus is "failing"');
    }
  }

  function savePurchase(purchase: FakePurchase): void {
    const otherPurchases = store
      .getState()
      .purchases.filter((row) => row.transactionId !== purchase.transactionId);
    store.updateState({ purchases: [...otherPurchases, purchase] });
  }

  return {
    async getProducts() {
      await waitForStore();
      if (store.getState().storeStatus === 'unavailable') {
        return [];
      }
      return PRODUCT_CATALOG.map((entry) => ({
        ...entry,
        displayPrice: `€${(PRICES_IN_CENTS[entry.id] / 100).toFixed(2)}`,
        priceMicros: PRICES_IN_CENTS[entry.id] * 10_000,
      }));
    },

    async purchase(productId, userId) {
      await waitForStore();
      const { storeStatus, purchaseOutcome } = store.getState();
      if (storeStatus === 'unavailable') {
        return { status: 'unavailable' };
      }

      const purchase = createPurchase(productId, generateId(), userId);
      if (purchaseOutcome === 'purchased') {
        reportedIds.add(purchase.transactionId);
        savePurchase({ ...purchase, status: 'approved' });
        return { status: 'purchased', purchase };
      }
      if (purchaseOutcome === 'pending') {
        savePurchase({ ...purchase, status: 'pending' });
      }
      return { status: purchaseOutcome };
    },

    async restore() {
      await waitForStore();
      return store
        .getState()
        .purchases.filter(({ status }) => status !== 'pending');
    },

    onEntitlementChange(listener) {
      // A new subscriber receives every unfinished purchase again.
      reportedIds.clear();
      return observeState(store, ({ purchases }) => {
        for (const purchase of purchases) {
          const { status, transactionId } = purchase;
          if (status === 'approved' && !reportedIds.has(transactionId)) {
            reportedIds.add(transactionId);
            listener(purchase);
          }
        }
      });
    },

    finish: async (purchase) =>
      savePurchase({ ...purchase, status: 'finished' }),

    openSubscriptionManagement: async () =>
      store.updateState({
        openedUrls: [...store.getState().openedUrls, 'store:subscriptions'],
      }),
  };
}
