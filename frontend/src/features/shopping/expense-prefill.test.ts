import type { ShoppingItem } from '@/api/types';
import { createI18n } from '@/i18n/create-i18n';

import { ANA, BEN, buildItem, CARA } from '../../../test/state/builders';
import {
  createExpensePrefill,
  findLatestPurchaseBatch,
} from './expense-prefill';

const t = createI18n().getFixedT<['shopping', 'common']>(null, [
  'shopping',
  'common',
]);

function buildPurchase(purchasedBy: string, time: string): ShoppingItem {
  return buildItem({
    status: 'purchased',
    purchasedBy,
    purchasedAt: `2027-01-11T${time}:00Z`,
  });
}

function buildItems(...names: string[]): ShoppingItem[] {
  return names.map((name) => buildItem({ name }));
}

describe('findLatestPurchaseBatch', () => {
  const purchases = [
    buildPurchase(BEN, '19:00'),
    buildPurchase(ANA, '18:00'),
    buildPurchase(ANA, '17:30'),
    buildPurchase(ANA, '09:00'),
  ];

  it('returns the purchases that the user made together most recently', () => {
    expect(findLatestPurchaseBatch(purchases, ANA)).toEqual(
      purchases.slice(1, 3),
    );
  });

  it('returns the latest batch of anyone for a user without purchases', () => {
    expect(findLatestPurchaseBatch(purchases, CARA)).toEqual([purchases[0]]);
  });
});

describe('createExpensePrefill', () => {
  it('names the first four items and counts the rest', () => {
    const items = buildItems('Milk', 'Eggs', 'Rice', 'Tea', 'Jam', 'Oats');

    expect(createExpensePrefill(items, t).title).toBe(
      'Milk, Eggs, Rice, Tea and 2 more',
    );
  });

  it('names fewer items to stay within the title limit', () => {
    const items = buildItems('a'.repeat(60), 'b'.repeat(60));

    expect(createExpensePrefill(items, t).title).toBe(
      `${'a'.repeat(60)} and 1 more`,
    );
  });

  it('uses the category "other" when no item is a grocery', () => {
    const items = [buildItem({ category: 'cleaning' })];

    expect(createExpensePrefill(items, t).category).toBe('other');
  });
});
