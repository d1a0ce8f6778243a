import type { Chore } from '@/api/types';
import { getDatePart, type PlainDate } from '@/domain/dates';
import { compareDueOrder } from '@/household/compare-due-order';

const MAX_LISTED_COUNT = 5;

interface ChoreAgenda {
  /** Overdue and today's chores, earliest first. The user's own are the last to be omitted. */
  listedChores: Chore[];
  omittedCount: number;
  /** The earliest chore after today. */
  nextChore: Chore | undefined;
}

export function createChoreAgenda(
  chores: readonly Chore[],
  today: PlainDate,
  userId: string,
): ChoreAgenda {
  const pendingChores = chores
    .filter(({ status }) => status === 'pending')
    .sort(compareDueOrder);
  const dueChores = pendingChores.filter(
    ({ dueAt }) => getDatePart(dueAt) <= today,
  );
  const listedChores = [
    ...dueChores.filter(({ assigneeId }) => assigneeId === userId),
    ...dueChores.filter(({ assigneeId }) => assigneeId !== userId),
  ]
    .slice(0, MAX_LISTED_COUNT)
    .sort(compareDueOrder);

  return {
    listedChores,
    omittedCount: dueChores.length - listedChores.length,
    nextChore: pendingChores[dueChores.length],
  };
}
