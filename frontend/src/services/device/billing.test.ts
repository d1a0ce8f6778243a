import type { Purchase } from '../billing';
import { createStoreBilling } from './billing';
import type { StoreModule, StorePurchase } from './store-module';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const crashReporter = { reportError: jest.fn() };

function createStoreModule(overrides: Partial<StoreModule> = {}): StoreModule {
  return {
    store: 'play',
    listProducts: async () => [],
    listPurchases: async () => [],
    purchase: jest.fn(),
    finish: jest.fn(),
    synchronize: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
    ...overrides,
  };
}

function createPurchase(productId: string, isFinished: boolean): StorePurchase {
  const token = `token-${productId}`;
  return {
    productId,
    transactionId: token,
    store: 'play',
    receipt: token,
    isFinished,
  };
}

describe('without the native module', () => {
  const billing = createStoreBilling(null, crashReporter);

  it('lists no products', async () => {
    expect(await billing.getProducts()).toEqual([]);
  });

  it('reports a purchase as unavailable', async () => {
    expect(await billing.purchase('hallway.housemate.annual', 'user')).toEqual({
      status: 'unavailable',
    });
  });
});

describe('with the native module', () => {
  it('adds the plan and period to each product that the store sells', async () => {
    const storeProduct = {
      id: 'hallway.wholehome.annual',
      displayPrice: '£40',
      priceMicros: 40e6,
    };
    const storeModule = createStoreModule({
      listProducts: async () => [storeProduct],
    });

    const products = await createStoreBilling(
      storeModule,
      crashReporter,
    ).getProducts();

    expect(products).toEqual([
      { ...storeProduct, plan: 'wholeHome', period: 'annual' },
    ]);
  });

  it('replaces the active subscription when buying another product', async () => {
    const activePurchase = createPurchase('hallway.housemate.monthly', true);
    const storeModule = createStoreModule({
      listPurchases: async () => [activePurchase],
    });

    await createStoreBilling(storeModule, crashReporter).purchase(
      'hallway.wholehome.annual',
      'user',
    );

    expect(storeModule.purchase).toHaveBeenCalledWith(
      'hallway.wholehome.annual',
      'user',
      activePurchase.receipt,
    );
  });

  it('reports only unfinished purchases to a new subscriber', async () => {
    const unfinishedPurchase = createPurchase(
      'hallway.wholehome.annual',
      false,
    );
    const storeModule = createStoreModule({
      listPurchases: async () => [
        createPurchase('hallway.housemate.monthly', true),
        unfinishedPurchase,
      ],
    });

    const firstReported = await new Promise<Purchase>((resolve) =>
      createStoreBilling(storeModule, crashReporter).onEntitlementChange(
        resolve,
      ),
    );

    expect(firstReported).toBe(unfinishedPurchase);
  });
});
