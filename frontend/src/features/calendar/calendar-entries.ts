import type {
  Absence,
  CalendarEvent,
  Chore,
  ChoreCompletion,
} from '@/api/types';
import {
  addCalendarDays,
  getDatePart,
  getTimePart,
  type PlainDate,
} from '@/domain/dates';
import type { ChoreTurn } from '@/domain/rotation';
import { compareStrings } from '@/domain/text';
import { listChoreTurns } from '@/household/chore-turns';

/** What one row shows on `date`. `key` is unique across all dates. */
export type CalendarEntry = { key: string; date: PlainDate } & (
  | { kind: 'absence'; absence: Absence }
  | { kind: 'event'; event: CalendarEvent }
  | { kind: 'chore'; chore: Chore; turn: ChoreTurn }
  | { kind: 'completion'; chore: Chore; completion: ChoreCompletion }
);

export interface CalendarRows {
  absences: readonly Absence[];
  events: readonly CalendarEvent[];
  chores: readonly Chore[];
  completions: readonly ChoreCompletion[];
}

/** Both dates are inclusive. */
export interface DateRange {
  firstDate: PlainDate;
  lastDate: PlainDate;
}

export type EntriesByDate = ReadonlyMap<PlainDate, readonly CalendarEntry[]>;

/** An event that ends at midnight does not reach into the day that starts then. */
export function getEventRange({ startAt, endAt }: CalendarEvent): DateRange {
  const firstDate = getDatePart(startAt);
  const endDate = getDatePart(endAt);
  const endsAtMidnight = getTimePart(endAt) === '00:00' && endDate > firstDate;
  return {
    firstDate,
    lastDate: endsAtMidnight ? addCalendarDays(endDate, -1) : endDate,
  };
}

function listSharedDates(left: DateRange, right: DateRange): PlainDate[] {
  const dates: PlainDate[] = [];
  let date =
    left.firstDate > right.firstDate ? left.firstDate : right.firstDate;
  while (date <= left.lastDate && date <= right.lastDate) {
    dates.push(date);
    date = addCalendarDays(date, 1);
  }
  return dates;
}

function listAbsenceEntries(
  { absences }: CalendarRows,
  range: DateRange,
): CalendarEntry[] {
  return absences.flatMap((absence) =>
    listSharedDates(
      { firstDate: absence.startDate, lastDate: absence.endDate },
      range,
    ).map((date) => ({
      kind: 'absence',
      key: `${absence.id}/${date}`,
      date,
      absence,
    })),
  );
}

function listEventEntries(
  { events }: CalendarRows,
  range: DateRange,
): CalendarEntry[] {
  return events
    .flatMap((event) =>
      listSharedDates(getEventRange(event), range).map((date) => ({
        kind: 'event' as const,
        key: `${event.id}/${date}`,
        date,
        event,
      })),
    )
    .sort((left, right) =>
      compareStrings(left.event.startAt, right.event.startAt),
    );
}

/** The projected turns of an overdue chore are omitted before `today`, since they were never due. */
function listChoreEntries(
  { chores, absences }: CalendarRows,
  { firstDate, lastDate }: DateRange,
  today: PlainDate,
): CalendarEntry[] {
  return chores
    .flatMap((chore) =>
      listChoreTurns(chore, absences, lastDate)
        .filter(({ dueAt }) => dueAt === chore.dueAt || dueAt >= today)
        .filter(({ dueAt }) => dueAt >= firstDate)
        .map((turn) => ({
          kind: 'chore' as const,
          key: `${chore.id}/${turn.dueAt}`,
          date: getDatePart(turn.dueAt),
          chore,
          turn,
        })),
    )
    .sort((left, right) => compareStrings(left.turn.dueAt, right.turn.dueAt));
}

function listCompletionEntries(
  { chores, completions }: CalendarRows,
  { firstDate, lastDate }: DateRange,
): CalendarEntry[] {
  const choresById = new Map(chores.map((chore) => [chore.id, chore]));
  return completions
    .filter(({ dueAt }) => dueAt >= firstDate && getDatePart(dueAt) <= lastDate)
    .flatMap((completion): CalendarEntry[] => {
      const chore = choresById.get(completion.choreId);
      const date = getDatePart(completion.dueAt);
      return chore
        ? [{ kind: 'completion', key: completion.id, date, chore, completion }]
        : [];
    });
}

/** Each date lists its absences, events, pending chores and completions, in that order. */
export function groupEntriesByDate(
  rows: CalendarRows,
  range: DateRange,
  today: PlainDate,
): EntriesByDate {
  const entries = [
    ...listAbsenceEntries(rows, range),
    ...listEventEntries(rows, range),
    ...listChoreEntries(rows, range, today),
    ...listCompletionEntries(rows, range),
  ];
  const entriesByDate = new Map<PlainDate, CalendarEntry[]>();
  for (const entry of entries) {
    const dayEntries = entriesByDate.get(entry.date) ?? [];
    dayEntries.push(entry);
    entriesByDate.set(entry.date, dayEntries);
  }
  return entriesByDate;
}
