import type { TFunction } from 'i18next';

import type { ShoppingItem } from '@/api/types';
import { LIMITS } from '@/domain/limits';
import { countCodePoints } from '@/domain/text';
import type { ExpensePrefill } from '@/navigation/money-params';

import { getSortInstant } from './item-groups';

const BATCH_WINDOW_MS = 3 * 60 * 60 * 1000;
const MAX_NAME_COUNT = 4;

/**
 * Returns the items that were probably paid for together: the latest purchase of `userId`, or of
 * anyone if there is none, with that member's purchases in the preceding `BATCH_WINDOW_MS`.
 * `purchasedItems` must be ordered newest first.
 */
export function findLatestPurchaseBatch(
  purchasedItems: readonly ShoppingItem[],
  userId: string,
): ShoppingItem[] {
  const latestItem =
    purchasedItems.find(({ purchasedBy }) => purchasedBy === userId) ??
    purchasedItems[0];
  if (!latestItem) return [];

  const startTime = Date.parse(getSortInstant(latestItem)) - BATCH_WINDOW_MS;
  return purchasedItems.filter(
    (item) =>
      item.purchasedBy === latestItem.purchasedBy &&
      Date.parse(getSortInstant(item)) >= startTime,
  );
}

function formatTitle(
  names: readonly string[],
  listedCount: number,
  t: TFunction<['shopping', 'common']>,
): string {
  const listedNames = names
    .slice(0, listedCount)
    .join(t('common:list.separator'));
  const count = names.length - listedCount;
  const title =
    count > 0
      ? t('purchased.expenseTitle', { names: listedNames, count })
      : listedNames;
  return listedCount > 1 && countCodePoints(title) > LIMITS.title
    ? formatTitle(names, listedCount - 1, t)
    : title;
}

export function createExpensePrefill(
  items: readonly ShoppingItem[],
  t: TFunction<['shopping', 'common']>,
): ExpensePrefill {
  const hasGroceries = items.some(({ category }) => category === 'groceries');
  const names = items.map(({ name }) => name);
  return {
    title: formatTitle(names, MAX_NAME_COUNT, t),
    category: hasGroceries ? 'groceries' : 'other',
  };
}
