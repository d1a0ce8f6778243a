import type { ShoppingCategory, ShoppingItem } from '@/api/types';

import { guessCategory } from './categories';
import { getItemKey } from './item-key';

const MAX_SUGGESTION_COUNT = 8;
const FREQUENT_PURCHASE_COUNT = 2;

interface Product {
  /** `name` and `category` are those of the product's newest item. */
  name: string;
  category: ShoppingCategory;
  purchaseCount: number;
  isPending: boolean;
}

/** Keyed by `getItemKey`, most recently used first. */
type ItemHistory = ReadonlyMap<string, Product>;

/** `items` must be ordered newest first. */
export function createItemHistory(items: readonly ShoppingItem[]): ItemHistory {
  const products = new Map<string, Product>();
  // A home repeats a few hundred names, and normalizing one costs far more than a lookup.
  const productsByName = new Map<string, Product>();

  for (const { name, category, status } of items) {
    let product = productsByName.get(name);
    if (!product) {
      const key = getItemKey(name);
      product = products.get(key) ?? {
        name,
        category,
        purchaseCount: 0,
        isPending: false,
      };
      products.set(key, product);
      productsByName.set(name, product);
    }
    if (status === 'purchased') {
      product.purchaseCount += 1;
    } else {
      product.isPending = true;
    }
  }
  return products;
}

/** Returns the category that the home last used for `name`, or a guess. */
export function findCategory(
  history: ItemHistory,
  name: string,
): ShoppingCategory {
  return history.get(getItemKey(name))?.category ?? guessCategory(name);
}

/**
 * Returns products that are not pending, most purchased first: those with a word that starts with
 * `query`, or the frequently purchased ones if `query` is empty.
 */
export function listSuggestions(
  history: ItemHistory,
  query: string,
): Product[] {
  const queryKey = getItemKey(query);
  const matches: Product[] = [];
  history.forEach((product, key) => {
    const isMatch =
      queryKey === ''
        ? product.purchaseCount >= FREQUENT_PURCHASE_COUNT
        : ` ${key}`.includes(` ${queryKey}`);
    if (isMatch && !product.isPending) matches.push(product);
  });
  return matches
    .sort((left, right) => right.purchaseCount - left.purchaseCount)
    .slice(0, MAX_SUGGESTION_COUNT);
}
