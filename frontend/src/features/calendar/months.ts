import { addMonths, endOfMonth } from 'date-fns';

import {
  getMonthPart,
  type PlainDate,
  toLocalDate,
  toPlainDate,
} from '@/domain/dates';

import type { DateRange } from './calendar-entries';

/** Returns the first and the last date of the month that contains `date`. */
export function getMonthRange(date: PlainDate): DateRange {
  return {
    firstDate: `${getMonthPart(date)}-01`,
    lastDate: toPlainDate(endOfMonth(toLocalDate(date))),
  };
}

export function addCalendarMonths(
  date: PlainDate,
  monthCount: number,
): PlainDate {
  return toPlainDate(addMonths(toLocalDate(date), monthCount));
}
