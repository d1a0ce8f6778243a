import { useTranslation } from 'react-i18next';

import type { Chore } from '@/api/types';
import { useToast } from '@/components/use-toast';
import { useFormatters } from '@/i18n/use-formatters';
import { useServices } from '@/services/services-context';
import { useMembers } from '@/state/hooks/use-home';
import { useRowReader } from '@/state/hooks/use-rows';
import { useWrites } from '@/state/hooks/use-writes';

import { useMemberName } from './use-member-name';

/** Resolves to the id of the completion, or to null after a failure, which shows as a toast. */
type CompleteChore = (
  chore: Chore,
  photoUri: string | null,
) => Promise<string | null>;

/** Returns a function that completes the current occurrence and offers Undo. */
export function useCompleteChore(): CompleteChore {
  const { t } = useTranslation('chores');
  const { formatNamedDate } = useFormatters();
  const { haptics } = useServices();
  const { myId } = useMembers();
  const { enqueueWrites, enqueueWithPhoto, generateId } = useWrites();
  const readRow = useRowReader();
  const getMemberName = useMemberName();
  const toast = useToast();

  function describeNextTurn(chore: Chore): string {
    if (chore.status === 'completed') {
      return t('completed.once', { title: chore.title });
    }
    const date = formatNamedDate(chore.dueAt);
    if (chore.rotation.length === 0) return t('completed.again', { date });
    if (chore.assigneeId === myId) return t('completed.nextIsYou', { date });
    const name = getMemberName(chore.assigneeId);
    return t('completed.nextIsOther', { name, date });
  }

  return async (chore, photoUri) => {
    const id = generateId();
    const choreId = chore.id;
    try {
      await enqueueWithPhoto(
        { type: 'completeChore', choreId, body: { id, dueAt: chore.dueAt } },
        photoUri,
      );
    } catch (error) {
      toast.showError(error);
      return null;
    }
    haptics.playSuccess();
    toast.showUndo(describeNextTurn(readRow('chores', choreId) ?? chore), () =>
      enqueueWrites({ type: 'undoChoreCompletion', choreId, id }),
    );
    return id;
  };
}
