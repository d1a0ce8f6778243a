import { daysInWeek } from 'date-fns/constants';

import type { Chore } from '@/api/types';
import {
  addCalendarDays,
  getDatePart,
  type PlainDate,
  toLocalDate,
} from '@/domain/dates';
import { compareDueOrder } from '@/household/compare-due-order';

const GROUP_KEYS = [
  'overdue',
  'today',
  'thisWeek',
  'nextWeek',
  'later',
] as const;

type GroupKey = (typeof GROUP_KEYS)[number];

interface ChoreGroup {
  key: GroupKey;
  chores: Chore[];
}

/** Returns the groups that are not empty, each in due order. `firstWeekday` is 0 for Sunday. */
export function groupChoresByDueDate(
  chores: readonly Chore[],
  today: PlainDate,
  firstWeekday: number,
): ChoreGroup[] {
  const weekdayIndex =
    (toLocalDate(today).getDay() - firstWeekday + daysInWeek) % daysInWeek;
  const nextWeekStart = addCalendarDays(today, daysInWeek - weekdayIndex);
  const laterStart = addCalendarDays(nextWeekStart, daysInWeek);

  function getGroupKey(chore: Chore): GroupKey {
    const date = getDatePart(chore.dueAt);
    if (date < today) return 'overdue';
    if (date === today) return 'today';
    if (date < nextWeekStart) return 'thisWeek';
    return date < laterStart ? 'nextWeek' : 'later';
  }

  const sortedChores = [...chores].sort(compareDueOrder);
  return GROUP_KEYS.map((key) => ({
    key,
    chores: sortedChores.filter((chore) => getGroupKey(chore) === key),
  })).filter((group) => group.chores.length > 0);
}
