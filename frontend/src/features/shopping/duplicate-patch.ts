import type { ShoppingItem } from '@/api/types';
import { getChangedFields } from '@/domain/changed-fields';

import type { ParsedItem } from './parse-quick-add';

type DuplicatePatch = Partial<Pick<ShoppingItem, 'quantity' | 'urgent'>>;

/**
 * Returns what `addedItem` says beyond the pending item of the same name, or null if nothing. An
 * omitted quantity or urgent flag never clears the existing one.
 */
export function createDuplicatePatch(
  pendingItem: ShoppingItem,
  addedItem: ParsedItem,
): DuplicatePatch | null {
  return getChangedFields(pendingItem, {
    quantity: addedItem.quantity || pendingItem.quantity,
    urgent: addedItem.urgent || pendingItem.urgent,
  });
}
