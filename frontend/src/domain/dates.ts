import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

/** A calendar date with no time zone: `2027-03-27`. String order is date order. */
export type PlainDate = string;

/** A home's wall-clock time with no offset: `2027-03-27` or `2027-03-27T09:00`. */
export type WallClock = string;

/** A time of day: `09:00`. */
export type TimeOfDay = string;

/** Returns the date that the device's calendar shows at `instant`. */
export function toPlainDate(instant: Date): PlainDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the time that the device's clock shows at `instant`. */
export function toTimeOfDay(instant: Date): TimeOfDay {
  return lightFormat(instant, 'HH:mm');
}

/**
 * Returns a `Date` whose local fields equal `value`, for pickers and formatters. A value without a
 * time maps to noon, which no daylight-saving change skips.
 */
export function toLocalDate(value: WallClock): Date {
  const [year = 0, month = 1, day = 1, hour = 12, minute = 0] = value
    .split(/[-T:]/)
    .map(Number);
  return new Date(year, month - 1, day, hour, minute);
}

export function getDatePart(value: WallClock): PlainDate {
  return value.slice(0, 10);
}

export function getTimePart(value: WallClock): TimeOfDay | null {
  return value.length > 10 ? value.slice(11, 16) : null;
}

/** Returns `YYYY-MM`. */
export function getMonthPart(value: WallClock): string {
  return value.slice(0, 7);
}

export function getDayOfMonth(value: WallClock): number {
  return Number(value.slice(8, 10));
}

export function toWallClock(
  date: PlainDate,
  time: TimeOfDay | null,
): WallClock {
  return time === null ? date : `${date}T${time}`;
}

/** Moves `value` by `dayCount` calendar days and keeps its time of day. */
export function addCalendarDays(value: WallClock, dayCount: number): WallClock {
  const date = addDays(toLocalDate(getDatePart(value)), dayCount);
  return toWallClock(toPlainDate(date), getTimePart(value));
}

/** Returns the calendar days from `from` to `to`; negative when `to` is earlier. */
export function countDaysBetween(from: WallClock, to: WallClock): number {
  return differenceInCalendarDays(
    toLocalDate(getDatePart(to)),
    toLocalDate(getDatePart(from)),
  );
}

/** A chore is overdue once its date has passed, whatever its time of day. */
export function isOverdue(dueAt: WallClock, today: PlainDate): boolean {
  return getDatePart(dueAt) < today;
}
