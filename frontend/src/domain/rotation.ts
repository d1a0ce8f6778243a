import { getDatePart, type PlainDate, type WallClock } from './dates';
import { getNextOccurrence, type Recurrence } from './recurrence';

interface AbsencePeriod {
  userId: string;
  /** Both dates are inclusive. */
  startDate: PlainDate;
  endDate: PlainDate;
}

export interface ChoreTurn {
  dueAt: WallClock;
  rotationIndex: number;
  assigneeId: string | null;
}

export interface ChoreSchedule {
  recurrence: Recurrence;
  /** Empty for a chore with a single assignee or none. */
  rotation: readonly string[];
}

export function isAbsent(
  userId: string,
  date: PlainDate,
  absences: readonly AbsencePeriod[],
): boolean {
  return absences.some(
    (absence) =>
      absence.userId === userId &&
      absence.startDate <= date &&
      date <= absence.endDate,
  );
}

/**
 * Returns the index of the first member who is not absent on `date`, searching from `startIndex`
 * and wrapping around. When every member is absent, the member at `startIndex` takes the turn.
 */
export function findAvailableIndex(
  rotation: readonly string[],
  startIndex: number,
  date: PlainDate,
  absences: readonly AbsencePeriod[],
): number {
  const indexes = rotation.map(
    (_, offset) => (startIndex + offset) % rotation.length,
  );
  const availableIndex = indexes.find(
    (index) => !isAbsent(rotation[index] ?? '', date, absences),
  );
  return availableIndex ?? indexes[0] ?? 0;
}

/** Returns the turn that follows the completion of `turn`. */
export function getNextTurn(
  turn: ChoreTurn,
  { recurrence, rotation }: ChoreSchedule,
  absences: readonly AbsencePeriod[],
): ChoreTurn {
  const dueAt = getNextOccurrence(turn.dueAt, recurrence);
  const rotationIndex = findAvailableIndex(
    rotation,
    turn.rotationIndex + 1,
    getDatePart(dueAt),
    absences,
  );
  return {
    dueAt,
    rotationIndex,
    assigneeId: rotation[rotationIndex] ?? turn.assigneeId,
  };
}

/** Returns `turn` and the turns after it, until `limit.turnCount` turns or `limit.lastDate`. */
export function projectTurns(
  turn: ChoreTurn,
  schedule: ChoreSchedule,
  absences: readonly AbsencePeriod[],
  limit: { turnCount: number } | { lastDate: PlainDate },
): ChoreTurn[] {
  const turns: ChoreTurn[] = [];
  let current: ChoreTurn = {
    dueAt: turn.dueAt,
    rotationIndex: turn.rotationIndex,
    assigneeId: turn.assigneeId,
  };
  while (
    'turnCount' in limit
      ? turns.length < limit.turnCount
      : getDatePart(current.dueAt) <= limit.lastDate
  ) {
    turns.push(current);
    current = getNextTurn(current, schedule, absences);
  }
  return turns;
}
