import type { BillingPeriod, Product } from '@/services/billing';

import { calculateSavingPercent } from './products';

function buildProduct(period: BillingPeriod, priceMicros: number): Product {
  const id = `hallway.housemate.${period}` as const;
  return { id, plan: 'housemate', period, displayPrice: '', priceMicros };
}

const MONTHLY = buildProduct('monthly', 1_990_000);

describe('calculateSavingPercent', () => {
  it('rounds the saving down', () => {
    const annual = buildProduct('annual', 17_990_000);

    expect(calculateSavingPercent(annual, [MONTHLY, annual])).toBe(24);
  });

  it('is 0 when the annual price is higher', () => {
    const annual = buildProduct('annual', 30_000_000);

    expect(calculateSavingPercent(annual, [MONTHLY, annual])).toBe(0);
  });

  it('is 0 for a monthly product', () => {
    expect(calculateSavingPercent(MONTHLY, [MONTHLY])).toBe(0);
  });

  it('is 0 when the store lists no monthly product', () => {
    const annual = buildProduct('annual', 17_990_000);

    expect(calculateSavingPercent(annual, [annual])).toBe(0);
  });
});
