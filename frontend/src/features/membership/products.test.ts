import {
  PRODUCT_CATALOG,
  type Product,
  type ProductId,
} from '@/services/billing';

import { calculateSavingPercent } from './products';

function buildProducts(prices: Partial<Record<ProductId, number>>): Product[] {
  return PRODUCT_CATALOG.flatMap((entry) => {
    const priceMicros = prices[entry.id];
    return priceMicros ? [{ ...entry, displayPrice: '', priceMicros }] : [];
  });
}

describe('calculateSavingPercent', () => {
  it('returns the smallest saving of the plans, rounded down', () => {
    const products = buildProducts({
      'hallway.housemate.monthly': 1_990_000,
      'hallway.housemate.annual': 17_990_000,
      'hallway.wholehome.monthly': 5_000_000,
      'hallway.wholehome.annual': 30_000_000,
    });

    expect(calculateSavingPercent(products)).toBe(24);
  });

  it('is 0 when the annual price is higher', () => {
    const products = buildProducts({
      'hallway.housemate.monthly': 1_990_000,
      'hallway.housemate.annual': 30_000_000,
    });

    expect(calculateSavingPercent(products)).toBe(0);
  });

  it.each(['hallway.housemate.monthly', 'hallway.housemate.annual'])(
    'is 0 when the store lists only %s',
    (productId) => {
      const products = buildProducts({ [productId]: 1_990_000 });

      expect(calculateSavingPercent(products)).toBe(0);
    },
  );
});
