import type { Absence, Chore } from '@/api/types';
import { getChoreSchedule } from '@/domain/chore-schedule';
import { getDatePart, type PlainDate } from '@/domain/dates';
import { type ChoreTurn, projectTurns } from '@/domain/rotation';

/** Returns the current and the projected turns of `chore` whose date is `lastDate` or earlier. */
export function listChoreTurns(
  chore: Chore,
  absences: readonly Absence[],
  lastDate: PlainDate,
): ChoreTurn[] {
  if (chore.status === 'completed') return [];
  const schedule = getChoreSchedule(chore);
  if (schedule) return projectTurns(chore, schedule, absences, { lastDate });
  return getDatePart(chore.dueAt) <= lastDate ? [chore] : [];
}
