import { useEffect, useRef } from 'react';

import type { ShoppingItem } from '@/api/types';

import { findItemByName } from './item-key';

export type FindPendingItem = (name: string) => ShoppingItem | undefined;

/** The result keeps its identity, so a change of one item re-renders nothing that only calls it. */
export function usePendingItemFinder(
  pendingItems: readonly ShoppingItem[],
): FindPendingItem {
  const latestItems = useRef(pendingItems);

  useEffect(() => {
    latestItems.current = pendingItems;
  }, [pendingItems]);

  return (name) => findItemByName(latestItems.current, name);
}
