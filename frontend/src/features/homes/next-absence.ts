import type { Absence } from '@/api/types';
import { compareStrings } from '@/domain/text';

type DatedAbsence = Pick<Absence, 'userId' | 'startDate' | 'endDate'>;

/** Returns the absence of `userId` that includes `today`, or else the earliest later one. */
export function findNextAbsence<Row extends DatedAbsence>(
  absences: readonly Row[],
  userId: string,
  today: string,
): Row | undefined {
  return absences
    .filter((absence) => absence.userId === userId && absence.endDate >= today)
    .sort((left, right) => compareStrings(left.startDate, right.startDate))[0];
}
