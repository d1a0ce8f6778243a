import type { ChoreCompletion } from '@/api/types';
import {
  countDaysBetween,
  getMonthPart,
  type PlainDate,
  toLocalDate,
  toPlainDate,
} from '@/domain/dates';

interface CompletionMonth {
  /** `YYYY-MM` on the device's calendar. */
  month: string;
  completions: ChoreCompletion[];
}

export function getDoneDate({ doneAt }: ChoreCompletion): PlainDate {
  return toPlainDate(new Date(doneAt));
}

/** Returns 0 for a completion on or before its due date. */
export function countDaysLate(completion: ChoreCompletion): number {
  return Math.max(
    countDaysBetween(completion.dueAt, getDoneDate(completion)),
    0,
  );
}

export function getDoneAt({ doneAt }: ChoreCompletion): string {
  return doneAt;
}

/** Returns the instant, in milliseconds, at which `month` starts on the device's calendar. */
export function getMonthStartTime(month: string): number {
  return toLocalDate(`${month}-01T00:00`).getTime();
}

/** `history` must be sorted newest first. */
export function groupByMonth(
  history: readonly ChoreCompletion[],
): CompletionMonth[] {
  const groups: CompletionMonth[] = [];
  let monthStartTime = Infinity;
  for (const completion of history) {
    if (Date.parse(completion.doneAt) < monthStartTime) {
      const month = getMonthPart(getDoneDate(completion));
      monthStartTime = getMonthStartTime(month);
      groups.push({ month, completions: [] });
    }
    groups.at(-1)?.completions.push(completion);
  }
  return groups;
}

/**
 * Returns the ids of the completions after which no other occurrence advanced the chore.
 * `history` must belong to one chore and be sorted newest first.
 */
export function listUndoableIds(history: readonly ChoreCompletion[]): string[] {
  const latestAdvance = history.find((completion) => completion.advanced);
  const undoableIds: string[] = [];
  let hasPassedAdvance = false;
  for (const completion of history) {
    if (hasPassedAdvance && completion.dueAt !== latestAdvance?.dueAt) break;
    undoableIds.push(completion.id);
    hasPassedAdvance ||= completion.advanced;
  }
  return undoableIds;
}
