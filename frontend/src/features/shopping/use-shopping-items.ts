import type { ShoppingItem } from '@/api/types';
import { useHeldValue } from '@/components/use-held-value';
import { useNewestFirst } from '@/household/use-newest-first';
import { useRowsWithDeleted } from '@/state/hooks/use-rows';

import { getSortInstant } from './item-groups';

/** Each list is ordered newest first. */
export interface ShoppingItems {
  all: readonly ShoppingItem[];
  pending: readonly ShoppingItem[];
  purchased: readonly ShoppingItem[];
  /** Keeps the lists as they are for a moment, so that a tick's frame sorts nothing. */
  holdOrder: () => void;
}

export function useShoppingItems(): ShoppingItems {
  const [rows, holdOrder] = useHeldValue(useRowsWithDeleted('shoppingItems'));
  const all = useNewestFirst(rows, getSortInstant);

  return {
    all,
    pending: all.filter(({ status }) => status === 'pending'),
    purchased: all.filter(({ status }) => status === 'purchased'),
    holdOrder,
  };
}
