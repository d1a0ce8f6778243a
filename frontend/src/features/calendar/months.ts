import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { endOfMonth } from 'date-fns/endOfMonth';

import {
  addCalendarDays,
  getDayOfMonth,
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

/**
 * Returns the weeks of the month that contains `date`, with null for the days of other months.
 * `firstWeekday` is 0 for Sunday to 6 for Saturday.
 */
export function listMonthWeeks(
  date: PlainDate,
  firstWeekday: number,
): (PlainDate | null)[][] {
  const { firstDate, lastDate } = getMonthRange(date);
  const dayCount = getDayOfMonth(lastDate);
  const leadingCount =
    (toLocalDate(firstDate).getDay() - firstWeekday + daysInWeek) % daysInWeek;
  const weekCount = Math.ceil((leadingCount + dayCount) / daysInWeek);

  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: daysInWeek }, (_, columnIndex) => {
      const dayIndex = weekIndex * daysInWeek + columnIndex - leadingCount;
      return dayIndex >= 0 && dayIndex < dayCount
        ? addCalendarDays(firstDate, dayIndex)
        : null;
    }),
  );
}
