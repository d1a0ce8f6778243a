import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ShoppingItem } from '@/api/types';
import { useToast } from '@/components/use-toast';
import { useRowActions } from '@/household/use-row-actions';
import { useCanDelete } from '@/household/use-row-permissions';
import { useWriteGuard } from '@/household/use-write-guard';
import { useServices } from '@/services/services-context';
import { useWrites } from '@/state/hooks/use-writes';

import { createExpensePrefill } from './expense-prefill';
import { usePendingItemFinder } from './use-pending-item-finder';

export interface ItemActions {
  canDelete: (item: ShoppingItem) => boolean;
  deleteItem: (item: ShoppingItem) => void;
  toggleStatus: (item: ShoppingItem) => void;
  toggleUrgent: (item: ShoppingItem) => void;
  openEditor: (item: ShoppingItem) => void;
  openExpenseEditor: (items: readonly ShoppingItem[]) => void;
}

/** The result keeps its identity when an item changes, so memoized rows can take it as a prop. */
export function useItemActions(onToggleStatus: () => void): ItemActions {
  const { t } = useTranslation(['shopping', 'common']);
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { generateId } = useWrites();
  const { tryEnqueue, deleteWithUndo } = useRowActions();
  const canDelete = useCanDelete();
  const guardWrite = useWriteGuard();
  const findPendingItem = usePendingItemFinder();
  const toast = useToast();

  return {
    canDelete: ({ addedBy }) => canDelete(addedBy),
    deleteItem: ({ id, name }) =>
      void deleteWithUndo('shoppingItems', id, t('deleted', { name })),
    toggleStatus: ({ id, name, purchaseId }) =>
      guardWrite(() => {
        if (purchaseId !== null && findPendingItem(name)) {
          return toast.showMessage(t('quickAdd.duplicate', { name }));
        }
        haptics.playSelection();
        onToggleStatus();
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
  };
}
