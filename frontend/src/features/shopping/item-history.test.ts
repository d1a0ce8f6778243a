import type { ShoppingItem } from '@/api/types';

import { buildItem } from '../../../test/state/builders';
import {
  createItemHistory,
  findCategory,
  listSuggestions,
} from './item-history';

function buildPurchases(...names: string[]): ShoppingItem[] {
  return names.map((name) => buildItem({ name, status: 'purchased' }));
}

function listSuggestedNames(items: ShoppingItem[], query = ''): string[] {
  return listSuggestions(createItemHistory(items), query).map(
    ({ name }) => name,
  );
}

describe('listSuggestions', () => {
  it('ranks products by their number of purchases, across spellings', () => {
    const items = buildPurchases('Bread', 'Bread', 'Eggs', 'eggs', 'Egg');

    expect(listSuggestedNames(items)).toEqual(['Eggs', 'Bread']);
  });

  it('omits a product that was purchased once', () => {
    expect(listSuggestedNames(buildPurchases('Saffron'))).toEqual([]);
  });

  it('omits a product that is pending', () => {
    const items = [
      buildItem({ name: 'eggs' }),
      ...buildPurchases('Eggs', 'Eggs'),
    ];

    expect(listSuggestedNames(items)).toEqual([]);
  });

  it('completes the start of any word', () => {
    const items = buildPurchases('Oat milk', 'Mint', 'Cumin');

    expect(listSuggestedNames(items, 'mi')).toEqual(['Oat milk', 'Mint']);
  });
});

describe('findCategory', () => {
  it('returns the category of the newest item with that name', () => {
    const history = createItemHistory([
      buildItem({ name: 'Vinegar', category: 'cleaning' }),
      buildItem({ name: 'Vinegar', category: 'groceries' }),
    ]);

    expect(findCategory(history, 'vinegar')).toBe('cleaning');
  });

  it('guesses the category of a new name', () => {
    expect(findCategory(createItemHistory([]), 'Bleach')).toBe('cleaning');
  });
});
