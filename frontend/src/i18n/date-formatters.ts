import { daysInWeek } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import {
  countDaysBetween,
  getDatePart,
  getMonthPart,
  getTimePart,
  toPlainDate,
} from '@/domain/dates';
import type { PlainDate, WallClock } from '@/domain/dates';

const DATE_STYLES = {
  /** `10 Jan` */
  short: { day: 'numeric', month: 'short' },
  /** `Sun 10 Jan` */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** `Sunday 10 January` */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const DAY_NAME_KEYS = [
  'date.yesterday',
  'date.today',
  'date.tomorrow',
] as const;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const MILLISECONDS_PER_MINUTE = 60_000;

/** Dates outside the current year include their year. */
export type DateFormatters = {
  formatDate: (value: WallClock, style?: DateStyle) => string;
  /** `Yesterday`, `Today` or `Tomorrow`, otherwise the date in `style`. */
  formatNamedDate: (value: WallClock, style?: DateStyle) => string;
  /** Like `formatNamedDate`, but the weekday alone (`Thu`) within the next six days. */
  formatRelativeDate: (value: WallClock) => string;
  /** `Thu, 19:30`, or the relative date alone when `value` has no time. */
  formatRelativeDateTime: (value: WallClock) => string;
  /** Takes a wall-clock time or a time of day (`19:30`). */
  formatTime: (value: string) => string;
  formatWeekday: (
    value: WallClock,
    width?: 'narrow' | 'short' | 'long',
  ) => string;
  /** Takes `YYYY-MM` or a date: `January`, `January 2027` (withYear) or `Jan` (short). */
  formatMonth: (value: string, style?: 'long' | 'withYear' | 'short') => string;
  /** `18 – 24 Jan` */
  formatDateRange: (start: WallClock, end: WallClock) => string;
  /** `19:30 – 20:15`, with both dates when they differ. */
  formatTimeRange: (start: WallClock, end: WallClock) => string;
  /** Takes an ISO instant: `Just now`, `5 min ago`, `2 h ago`, `3 days ago`, then the date. */
  formatTimeAgo: (instant: string, now: Date) => string;
};

type DateFormatterOptions = {
  languageTag: string;
  /** `null` leaves the choice to the locale. */
  uses24HourClock: boolean | null;
  t: TFunction;
  /** The formatters read no clock, because the React Compiler memoizes their results. */
  today: PlainDate;
};

export function createDateFormatters({
  languageTag,
  uses24HourClock,
  t,
  today,
}: DateFormatterOptions): DateFormatters {
  const formats = new Map<string, Intl.DateTimeFormat>();
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  const timeOptions: Intl.DateTimeFormatOptions = {
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== null && { hourCycle }),
  };

  // Parsing and formatting in UTC keeps the fields unchanged, even inside a daylight-saving gap.
  function formatFields(
    value: WallClock,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const key = JSON.stringify(options);
    const format =
      formats.get(key) ??
      new Intl.DateTimeFormat(languageTag, {
        ...options,
        // Months and years must match the month grid in locales with another default calendar.
        calendar: 'gregory',
        timeZone: 'UTC',
      });
    formats.set(key, format);
    return format.format(
      new Date(`${getDatePart(value)}T${getTimePart(value) ?? '00:00'}:00Z`),
    );
  }

  function isCurrentYear(value: string): boolean {
    return value.startsWith(today.slice(0, 'YYYY'.length));
  }

  function formatDate(value: WallClock, style: DateStyle = 'medium'): string {
    return formatFields(value, {
      ...DATE_STYLES[style],
      ...(!isCurrentYear(value) && { year: 'numeric' }),
    });
  }

  function formatWeekday(
    value: WallClock,
    width: 'narrow' | 'short' | 'long' = 'short',
  ): string {
    return formatFields(value, { weekday: width });
  }

  function getDayOffset(value: WallClock): number {
    return countDaysBetween(today, value);
  }

  function formatNamedDate(
    value: WallClock,
    style: DateStyle = 'medium',
  ): string {
    const dayNameKey = DAY_NAME_KEYS[getDayOffset(value) + 1];
    return dayNameKey ? t(dayNameKey) : formatDate(value, style);
  }

  function formatRelativeDate(value: WallClock): string {
    const dayOffset = getDayOffset(value);
    return dayOffset > 1 && dayOffset < daysInWeek
      ? formatWeekday(value)
      : formatNamedDate(value);
  }

  function formatTime(value: string): string {
    return formatFields(
      `2000-01-01T${getTimePart(value) ?? value}`,
      timeOptions,
    );
  }

  function appendTime(date: string, value: WallClock): string {
    return getTimePart(value) === null
      ? date
      : t('date.withTime', { date, time: formatTime(value) });
  }

  function formatMonth(
    value: string,
    style: 'long' | 'withYear' | 'short' = 'long',
  ): string {
    const hasYear =
      style === 'withYear' || (style === 'long' && !isCurrentYear(value));
    return formatFields(`${getMonthPart(value)}-01`, {
      month: style === 'short' ? 'short' : 'long',
      ...(hasYear && { year: 'numeric' }),
    });
  }

  function formatDateRange(start: WallClock, end: WallClock): string {
    const endText = formatDate(end, 'short');
    if (getDatePart(start) === getDatePart(end)) {
      return endText;
    }
    // The shared month is written once only in locales that put the day first.
    const isDayFirst = endText.startsWith(
      formatFields(end, { day: 'numeric' }),
    );
    const omitsMonth = isDayFirst && getMonthPart(start) === getMonthPart(end);
    const startText = omitsMonth
      ? formatFields(start, { day: 'numeric' })
      : formatDate(start, 'short');
    return t('date.range', { start: startText, end: endText });
  }

  function formatTimeRange(start: WallClock, end: WallClock): string {
    const isSameDay = getDatePart(start) === getDatePart(end);
    function formatBound(value: WallClock): string {
      return isSameDay
        ? formatTime(value)
        : appendTime(formatDate(value, 'short'), value);
    }
    return t('date.range', {
      start: formatBound(start),
      end: formatBound(end),
    });
  }

  function formatTimeAgo(instant: string, now: Date): string {
    const minuteCount = Math.floor(
      (now.getTime() - Date.parse(instant)) / MILLISECONDS_PER_MINUTE,
    );
    const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
    if (minuteCount < 1) {
      return t('date.justNow');
    }
    if (hourCount < 1) {
      return t('date.minutesAgo', { count: minuteCount });
    }
    if (hourCount < HOURS_PER_DAY) {
      return t('date.hoursAgo', { count: hourCount });
    }
    const date = toPlainDate(new Date(instant));
    const dayCount = Math.max(countDaysBetween(date, toPlainDate(now)), 1);
    return dayCount < daysInWeek
      ? t('date.daysAgo', { count: dayCount })
      : formatDate(date, 'short');
  }

  return {
    formatDate,
    formatNamedDate,
    formatRelativeDate,
    formatRelativeDateTime: (value) =>
      appendTime(formatRelativeDate(value), value),
    formatTime,
    formatWeekday,
    formatMonth,
    formatDateRange,
    formatTimeRange,
    formatTimeAgo,
  };
}
