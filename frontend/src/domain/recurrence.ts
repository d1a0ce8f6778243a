import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';

import {
  addCalendarDays,
  getDatePart,
  getTimePart,
  toLocalDate,
  toPlainDate,
  toWallClock,
  type PlainDate,
  type WallClock,
} from './dates';

export interface Recurrence {
  rule: 'daily' | 'weekly' | 'monthly' | 'yearly';
  interval: number;
  /** Day of the month (1 to 31) that a monthly or yearly series returns to after a short month. */
  anchorDay: number;
}

/** Returns the occurrence after `current`, with the same time of day. */
export function getNextOccurrence(
  current: WallClock,
  { rule, interval, anchorDay }: Recurrence,
): WallClock {
  switch (rule) {
    case 'daily':
      return addCalendarDays(current, interval);
    case 'weekly':
      return addCalendarDays(current, 7 * interval);
    case 'monthly':
      return addAnchoredMonths(current, interval, anchorDay);
    case 'yearly':
      return addAnchoredMonths(current, 12 * interval, anchorDay);
  }
}

/** Returns the first occurrence, starting at `current`, whose date is `date` or later. */
export function getFirstOccurrenceFrom(
  current: WallClock,
  recurrence: Recurrence,
  date: PlainDate,
): WallClock {
  let occurrence = current;
  while (getDatePart(occurrence) < date) {
    occurrence = getNextOccurrence(occurrence, recurrence);
  }
  return occurrence;
}

/** Counts the occurrences after `first` whose date is `lastDate` or earlier. */
export function countRepeatsUntil(
  first: WallClock,
  recurrence: Recurrence,
  lastDate: PlainDate,
): number {
  let repeatCount = 0;
  let occurrence = getNextOccurrence(first, recurrence);
  while (getDatePart(occurrence) <= lastDate) {
    repeatCount += 1;
    occurrence = getNextOccurrence(occurrence, recurrence);
  }
  return repeatCount;
}

function addAnchoredMonths(
  current: WallClock,
  monthCount: number,
  anchorDay: number,
): WallClock {
  const month = addMonths(toLocalDate(getDatePart(current)), monthCount);
  const date = setDate(month, Math.min(anchorDay, getDaysInMonth(month)));
  return toWallClock(toPlainDate(date), getTimePart(current));
}
