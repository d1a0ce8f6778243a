import { openURL } from 'expo-linking';

import { type Billing, PRODUCT_CATALOG } from '../billing';
import type { CrashReporter } from '../services';
import type { StoreModule } from './store-module';

const MANAGEMENT_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  play: 'https://play.google.com/store/account/subscriptions',
};

const unavailableBilling: Billing = {
  getProducts: async () => [],
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => [],
  onEntitlementChange: () => () => {},
  finish: async () => {},
  openSubscriptionManagement: async () => {
    throw new Error('this build does not link the StoreBilling module');
  },
};

export function createStoreBilling(
  storeModule: StoreModule | null,
  crashReporter: CrashReporter,
): Billing {
  if (!storeModule) {
    return unavailableBilling;
  }

  return {
    async getProducts() {
      const storeProducts = await storeModule.listProducts(
        PRODUCT_CATALOG.map(({ id }) => id),
      );
      return PRODUCT_CATALOG.flatMap((entry) =>
        storeProducts
          .filter(({ id }) => id === entry.id)
          .map((storeProduct) => ({ ...storeProduct, ...entry })),
      );
    },

    async purchase(productId, userId) {
      // Play bills two subscriptions side by side unless told that one replaces the other.
      const replacedPurchase = (await storeModule.listPurchases()).find(
        (purchase) => purchase.productId !== productId,
      );
      return storeModule.purchase(
        productId,
        userId,
        replacedPurchase?.receipt ?? null,
      );
    },

    async restore() {
      await storeModule.synchronize();
      return storeModule.listPurchases();
    },

    onEntitlementChange(listener) {
      let isSubscribed = true;
      const subscription = storeModule.addListener('onPurchase', listener);
      storeModule
        .listPurchases()
        .then((purchases) => {
          for (const purchase of purchases) {
            if (isSubscribed && !purchase.isFinished) {
              listener(purchase);
            }
          }
        })
        .catch(crashReporter.reportError);
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },

    finish: ({ transactionId }) => storeModule.finish(transactionId),

    async openSubscriptionManagement() {
      await openURL(MANAGEMENT_URLS[storeModule.store]);
    },
  };
}
