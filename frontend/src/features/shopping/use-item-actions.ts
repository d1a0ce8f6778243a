import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShoppingItem } from '@/api/types';
import { useRowActions } from '@/household/use-row-actions';
import { useWriteGuard } from '@/household/use-write-guard';
import { useServices } from '@/services/services-context';
import { useWrites } from '@/state/hooks/use-writes';

import { createExpensePrefill } from './expense-prefill';

export interface ItemActions {
  canDelete: (item: ShoppingItem) => boolean;
  deleteItem: (item: ShoppingItem) => void;
  toggleStatus: (item: ShoppingItem) => void;
  toggleUrgent: (item: ShoppingItem) => void;
  openEditor: (item: ShoppingItem) => void;
  openExpenseEditor: (items: readonly ShoppingItem[]) => void;
}

/** The result keeps its identity when an item changes, so memoized rows can take it as a prop. */
export function useItemActions(): ItemActions {
  const { t } = useTranslation(['shopping', 'common']);
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { generateId } = useWrites();
  const { tryEnqueue, canDelete, deleteWithUndo } = useRowActions();
  const guardWrite = useWriteGuard();

  return useMemo(
    () => ({
      canDelete: ({ addedBy }) => canDelete(addedBy),
      deleteItem: ({ id, name }) =>
        void deleteWithUndo('shoppingItems', id, t('deleted', { name })),
      toggleStatus: ({ id, purchaseId }) =>
        guardWrite(() => {
          haptics.playSelection();
          return tryEnqueue({
            type: 'setShoppingItemStatus',
            id,
            body:
              purchaseId === null
                ? { status: 'purchased', purchaseId: generateId() }
                : { status: 'pending', purchaseId },
          });
        }),
      toggleUrgent: ({ id, urgent }) =>
        guardWrite(() =>
          tryEnqueue({
            type: 'updateShoppingItem',
            id,
            body: { urgent: !urgent },
          }),
        ),
      openEditor: ({ id }) =>
        guardWrite(() =>
          navigation.navigate('ShoppingItemEditor', { itemId: id }),
        ),
      openExpenseEditor: (items) =>
        guardWrite(() =>
          navigation.navigate('ExpenseEditor', {
            prefill: createExpensePrefill(items, t),
          }),
        ),
    }),
    [
      canDelete,
      deleteWithUndo,
      generateId,
      guardWrite,
      haptics,
      navigation,
      t,
      tryEnqueue,
    ],
  );
}
