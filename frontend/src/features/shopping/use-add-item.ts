import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { ShoppingCategory, ShoppingItem } from '@/api/types';
import { useToast } from '@/components/use-toast';
import { useRowActions } from '@/household/use-row-actions';
import { useServices } from '@/services/services-context';
import { useMembers } from '@/state/hooks/use-home';
import { useWrites } from '@/state/hooks/use-writes';

import { createDuplicatePatch } from './duplicate-patch';
import type { ParsedItem } from './parse-quick-add';
import { usePendingItemFinder } from './use-pending-item-finder';

export type NewItem = ParsedItem & { category: ShoppingCategory };

/** Resolves to false if the write could not be stored. */
export type AddItem = (item: NewItem) => Promise<boolean>;

/** Returns a function that adds an item, or updates the pending one that has its name. */
export function useAddItem(): AddItem {
  const { t } = useTranslation('shopping');
  const { haptics } = useServices();
  const { canEdit } = useMembers();
  const { generateId } = useWrites();
  const { tryEnqueue } = useRowActions();
  const findPendingItem = usePendingItemFinder();
  const toast = useToast();

  async function updateDuplicate(
    duplicate: ShoppingItem,
    item: NewItem,
  ): Promise<boolean> {
    const { id, name, quantity, urgent, addedBy } = duplicate;
    const patch = createDuplicatePatch(duplicate, item);
    if (patch === null || !canEdit(addedBy)) {
      toast.showMessage(
        t(patch ? 'quickAdd.duplicateLocked' : 'quickAdd.duplicate', { name }),
      );
      return true;
    }

    const type = 'updateShoppingItem';
    const isStored = await tryEnqueue({ type, id, body: patch });
    if (isStored) {
      toast.showUndo(t('quickAdd.duplicateUpdated', { name }), () =>
        tryEnqueue({ type, id, body: { quantity, urgent } }),
      );
    }
    return isStored;
  }

  return (item) => {
    const duplicate = findPendingItem(item.name);
    if (duplicate) return updateDuplicate(duplicate, item);

    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(
      t('quickAdd.added', { name: item.name }),
    );
    return tryEnqueue({
      type: 'createShoppingItem',
      body: { id: generateId(), ...item },
    });
  };
}
