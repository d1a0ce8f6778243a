import type { PlainDate } from '@/domain/dates';
import { compareStrings } from '@/domain/text';

import type { CalendarEntry, EntriesByDate } from './calendar-entries';

interface AgendaDay {
  date: PlainDate;
  entries: CalendarEntry[];
}

/** Returns the dates that have entries, in order. An absence is listed once, on its first day from `today`. */
export function listAgendaDays(
  entriesByDate: EntriesByDate,
  today: PlainDate,
): AgendaDay[] {
  return [...entriesByDate]
    .map(([date, entries]) => ({
      date,
      entries: entries.filter(
        (entry) =>
          entry.kind !== 'absence' ||
          date === today ||
          date === entry.absence.startDate,
      ),
    }))
    .filter(({ entries }) => entries.length > 0)
    .sort((left, right) => compareStrings(left.date, right.date));
}
