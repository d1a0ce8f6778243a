import { subMonths } from 'date-fns/subMonths';

import type { ChoreCompletion } from '@/api/types';
import {
  getMonthPart,
  type PlainDate,
  toLocalDate,
  toPlainDate,
} from '@/domain/dates';

import { getMonthStartTime } from './completion-history';

const MONTH_COUNT = 4;

interface MonthlyWorkload {
  /** `YYYY-MM` on the device's calendar. */
  month: string;
  /** At most one for each chore, occurrence and member. */
  completions: ChoreCompletion[];
}

/** This month and the three before it, newest first. */
export type WorkloadSummary = MonthlyWorkload[];

export function summarizeWorkload(
  completions: readonly ChoreCompletion[],
  today: PlainDate,
): WorkloadSummary {
  const summary = Array.from(
    { length: MONTH_COUNT },
    (_, offset): MonthlyWorkload => ({
      month: getMonthPart(toPlainDate(subMonths(toLocalDate(today), offset))),
      completions: [],
    }),
  );
  const startTimes = summary.map(({ month }) => getMonthStartTime(month));
  const countedKeys = new Set<string>();

  for (const completion of completions) {
    const time = Date.parse(completion.doneAt);
    const workload = summary[startTimes.findIndex((start) => start <= time)];
    if (!workload) continue;
    const key = `${completion.choreId}/${completion.dueAt}/${completion.doneBy}`;
    if (countedKeys.has(key)) continue;
    countedKeys.add(key);
    workload.completions.push(completion);
  }
  return summary;
}

/** Returns the sum of the difficulties for each user id that has a completion. */
export function sumPointsByMember(
  workloads: readonly MonthlyWorkload[],
): Map<string, number> {
  const points = new Map<string, number>();
  for (const { completions } of workloads) {
    for (const { doneBy, difficulty } of completions) {
      points.set(doneBy, (points.get(doneBy) ?? 0) + difficulty);
    }
  }
  return points;
}

/** Returns the first of `candidateIds` with the fewest points, or null if all have the same. */
export function suggestAssignee(
  candidateIds: readonly string[],
  pointsByMember: ReadonlyMap<string, number>,
): string | null {
  const points = candidateIds.map((userId) => pointsByMember.get(userId) ?? 0);
  const minimum = Math.min(...points);
  if (points.every((value) => value === minimum)) return null;
  return candidateIds[points.indexOf(minimum)] ?? null;
}
