import type { ShoppingCategory, ShoppingItem } from '@/api/types';

import { CATEGORIES } from './categories';

interface PendingGroup {
  key: 'urgent' | ShoppingCategory;
  items: ShoppingItem[];
}

/** Returns the instant that orders an item within its section. */
export function getSortInstant(item: ShoppingItem): string {
  return item.purchasedAt ?? item.createdAt;
}

/** Returns the non-empty groups, urgent first. Each keeps the order of `pendingItems`. */
export function groupPendingItems(
  pendingItems: readonly ShoppingItem[],
): PendingGroup[] {
  return (['urgent', ...CATEGORIES] as const)
    .map((key) => ({
      key,
      items: pendingItems.filter(
        ({ urgent, category }) => (urgent ? 'urgent' : category) === key,
      ),
    }))
    .filter(({ items }) => items.length > 0);
}
