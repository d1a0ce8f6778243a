import type { ExpenseRepeatRule, SeriesRepeatRule } from '@/api/types';
import { getDayOfMonth, type PlainDate } from '@/domain/dates';
import { countRepeatsUntil, type Recurrence } from '@/domain/recurrence';

/**
 * What the form's date is: that of an expense that may start a series, that of an expense that
 * already belongs to one, or the next date of a series.
 */
export type ScheduleKind = 'expense' | 'copy' | 'series';

export const SERIES_REPEAT_RULES = [
  'weekly',
  'monthly',
  'yearly',
] as const satisfies SeriesRepeatRule[];

export const REPEAT_RULES = ['none', ...SERIES_REPEAT_RULES] as const;

export function createRecurrence(
  date: PlainDate,
  rule: SeriesRepeatRule,
): Recurrence {
  return { rule, interval: 1, anchorDay: getDayOfMonth(date) };
}

/** Counts the copies, dated `today` or earlier, that the server creates on saving. */
export function countPastCopies(
  kind: ScheduleKind,
  { date, repeatRule }: { date: PlainDate; repeatRule: ExpenseRepeatRule },
  today: PlainDate,
): number {
  if (repeatRule === 'none' || date > today) return 0;
  const recurrence = createRecurrence(date, repeatRule);
  const repeatCount = countRepeatsUntil(date, recurrence, today);
  return kind === 'series' ? repeatCount + 1 : repeatCount;
}
