import { useTranslation } from 'react-i18next';

import type { Chore } from '@/api/types';
import { useConfirm } from '@/components/confirm-provider';
import { useToast } from '@/components/use-toast';
import { getChoreSchedule } from '@/domain/chore-schedule';
import { getFirstOccurrenceFrom, getNextOccurrence } from '@/domain/recurrence';
import { useRowActions } from '@/household/use-row-actions';
import { useFormatters } from '@/i18n/use-formatters';
import { useAccess, useMembers } from '@/state/hooks/use-home';
import { useToday } from '@/state/hooks/use-today';

export interface ChoreSkip {
  /** The formatted date that the chore moves to. */
  date: string;
  /** Whether completing the chore would leave it overdue. */
  isBehind: boolean;
  skipChore: () => void;
}

/** Returns null when `chore` does not repeat or the user may not skip it. */
export function useSkipChore(chore: Chore): ChoreSkip | null {
  const { t } = useTranslation('chores');
  const { formatDate } = useFormatters();
  const { myId, canEdit } = useMembers();
  const { isReadOnly } = useAccess();
  const { tryEnqueue } = useRowActions();
  const today = useToday();
  const confirm = useConfirm();
  const toast = useToast();

  const { id, dueAt } = chore;
  const recurrence = getChoreSchedule(chore)?.recurrence;
  const isPermitted = canEdit(chore.createdBy) || chore.assigneeId === myId;
  if (!recurrence || !isPermitted || isReadOnly || chore.deletedAt !== null) {
    return null;
  }

  const nextDueAt = getNextOccurrence(dueAt, recurrence);
  const targetDueAt = getFirstOccurrenceFrom(nextDueAt, recurrence, today);
  const date = formatDate(targetDueAt);

  async function confirmAndSkip(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('skip.title', { date }),
      message: t('skip.message'),
      confirmLabel: t('skip.confirm'),
    });
    if (!isConfirmed) return;
    if (await tryEnqueue({ type: 'skipChore', id, body: { dueAt, today } })) {
      toast.showMessage(t('skip.skipped', { date }));
    }
  }

  return {
    date,
    isBehind: targetDueAt !== nextDueAt,
    skipChore: () => void confirmAndSkip(),
  };
}
