import type { ShoppingItem } from '@/api/types';
import { useNewestRows } from '@/household/use-newest-rows';

import { getSortInstant } from './item-groups';

/** Each list is ordered newest first. */
export interface ShoppingItems {
  all: readonly ShoppingItem[];
  pending: readonly ShoppingItem[];
  purchased: readonly ShoppingItem[];
}

export function useShoppingItems(): ShoppingItems {
  const all = useNewestRows('shoppingItems', getSortInstant);

  return {
    all,
    pending: all.filter(({ status }) => status === 'pending'),
    purchased: all.filter(({ status }) => status === 'purchased'),
  };
}
