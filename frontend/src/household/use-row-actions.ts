import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/confirm-provider';
import { useToast } from '@/components/use-toast';
import { useAccess } from '@/state/hooks/use-home';
import { useWrites } from '@/state/hooks/use-writes';
import type { RestorableCollection, Write } from '@/state/writes/write';

interface RowActions {
  /** Resolves to whether the write was stored. A failure shows as a toast. */
  tryEnqueue: (write: Write | Write[]) => Promise<boolean>;
  /** Resolves to whether the row was deleted. `message` is the text of the toast. */
  deleteWithUndo: (
    collection: RestorableCollection,
    id: string,
    message: string,
  ) => Promise<boolean>;
}

export function useRowActions(): RowActions {
  const { t } = useTranslation(['sync', 'common']);
  const { enqueueWrites } = useWrites();
  const { isReadOnly } = useAccess();
  const toast = useToast();
  const confirm = useConfirm();

  return useMemo(() => {
    async function tryEnqueue(write: Write | Write[]): Promise<boolean> {
      try {
        await enqueueWrites(write);
        return true;
      } catch (error) {
        toast.showError(error);
        return false;
      }
    }

    function confirmPermanentDelete(): Promise<boolean> {
      return confirm({
        title: t('readOnly.deleteTitle'),
        message: t('readOnly.deleteMessage'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      });
    }

    return {
      tryEnqueue,
      async deleteWithUndo(collection, id, message) {
        // Restoring needs full access, so a read-only member confirms instead of getting Undo.
        if (isReadOnly && !(await confirmPermanentDelete())) return false;
        if (!(await tryEnqueue({ type: 'deleteRow', collection, id }))) {
          return false;
        }
        if (isReadOnly) {
          toast.showMessage(message);
        } else {
          toast.showUndo(message, () =>
            enqueueWrites({ type: 'restoreRow', collection, id }),
          );
        }
        return true;
      },
    };
  }, [confirm, enqueueWrites, isReadOnly, t, toast]);
}
