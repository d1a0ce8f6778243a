import type { Chore } from '@/api/types';
import {
  addCalendarDays,
  getDatePart,
  type PlainDate,
  toLocalDate,
} from '@/domain/dates';
import { compareStrings } from '@/domain/text';

const GROUP_KEYS = [
  'overdue',
  'today',
  'thisWeek',
  'nextWeek',
  'later',
] as const;
const DAYS_PER_WEEK = 7;

type GroupKey = (typeof GROUP_KEYS)[number];

export interface ChoreGroup {
  key: GroupKey;
  chores: Chore[];
}

function compareByDueAt(left: Chore, right: Chore): number {
  return (
    compareStrings(left.dueAt, right.dueAt) ||
    compareStrings(left.title, right.title)
  );
}

/** Returns the groups that are not empty, each in due order. `firstWeekday` is 0 for Sunday. */
export function groupChoresByDueDate(
  chores: readonly Chore[],
  today: PlainDate,
  firstWeekday: number,
): ChoreGroup[] {
  const weekdayIndex =
    (toLocalDate(today).getDay() - firstWeekday + DAYS_PER_WEEK) %
    DAYS_PER_WEEK;
  const nextWeekStart = addCalendarDays(today, DAYS_PER_WEEK - weekdayIndex);
  const laterStart = addCalendarDays(nextWeekStart, DAYS_PER_WEEK);

  function getGroupKey(chore: Chore): GroupKey {
    const date = getDatePart(chore.dueAt);
    if (date < today) return 'overdue';
    if (date === today) return 'today';
    if (date < nextWeekStart) return 'thisWeek';
    return date < laterStart ? 'nextWeek' : 'later';
  }

  const sortedChores = [...chores].sort(compareByDueAt);
  return GROUP_KEYS.map((key) => ({
    key,
    chores: sortedChores.filter((chore) => getGroupKey(chore) === key),
  })).filter((group) => group.chores.length > 0);
}
