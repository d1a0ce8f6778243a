import type { ShoppingItem } from '@/api/types';
import { useRowsReader } from '@/state/hooks/use-rows';

import { findItemByName } from './item-key';

/** Returns a function that finds the pending item of a name, also while the list holds an older order. */
export function usePendingItemFinder(): (
  name: string,
) => ShoppingItem | undefined {
  const readRows = useRowsReader();

  return (name) =>
    findItemByName(
      readRows('shoppingItems').filter(({ status }) => status === 'pending'),
      name,
    );
}
