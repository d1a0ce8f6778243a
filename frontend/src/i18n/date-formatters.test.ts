import { toPlainDate } from '@/domain/dates';

import { createI18n } from './create-i18n';
import { createDateFormatters } from './date-formatters';
import type { DateFormatters } from './date-formatters';

const NOW = new Date(2027, 0, 12, 12, 0);

function createFormatters(
  languageTag: string,
  uses24HourClock: boolean | null = null,
): DateFormatters {
  return createDateFormatters({
    languageTag,
    uses24HourClock,
    t: createI18n().t,
    today: toPlainDate(NOW),
  });
}

const british = createFormatters('en-GB');
const american = createFormatters('en-US');

afterEach(() => jest.restoreAllMocks());

it.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-12T23:59', 'Today'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-14', 'Thu'],
  ['2027-01-18', 'Mon'],
  ['2027-01-19', 'Tue, Jan 19'],
  ['2027-01-10', 'Sun, Jan 10'],
])('formats the relative date of %s as %s', (value, expected) => {
  expect(american.formatRelativeDate(value)).toBe(expected);
});

it('uses the Gregorian calendar in a locale that defaults to another', () => {
  expect(createFormatters('th-TH').formatMonth('2028-01')).toContain('2028');
});

it('includes the year of a date outside the current year', () => {
  expect(british.formatDate('2028-01-03', 'short')).toBe('3 Jan 2028');
});

it.each([
  ['2027-02-01', 'February'],
  ['2026-12', 'December 2026'],
])('formats the month of %s as %s', (value, expected) => {
  expect(american.formatMonth(value)).toBe(expected);
});

it('appends the time to a relative date', () => {
  expect(british.formatRelativeDateTime('2027-01-14T19:30')).toBe('Thu, 19:30');
});

it('prefers the clock setting of the device to that of the locale', () => {
  expect(createFormatters('en-US', true).formatTime('19:30')).toBe('19:30');
});

it('constructs one Intl.DateTimeFormat for all dates in a style', () => {
  const constructFormat = jest.spyOn(Intl, 'DateTimeFormat');
  const { formatDate } = createFormatters('en-GB');

  formatDate('2027-01-18');
  formatDate('2027-02-19');

  expect(constructFormat).toHaveBeenCalledTimes(1);
});

describe('formatDateRange', () => {
  it('writes a shared month once when the day comes first', () => {
    expect(british.formatDateRange('2027-01-18', '2027-01-24')).toBe(
      '18 – 24 Jan',
    );
  });

  it('repeats the month when the month comes first', () => {
    expect(american.formatDateRange('2027-01-18', '2027-01-24')).toBe(
      'Jan 18 – Jan 24',
    );
  });

  it('collapses a range of one day', () => {
    expect(british.formatDateRange('2027-01-18', '2027-01-18')).toBe('18 Jan');
  });
});

it.each([
  ['2027-01-14T20:15', '19:30 – 20:15'],
  ['2027-01-15T10:00', '14 Jan, 19:30 – 15 Jan, 10:00'],
])('formats a time range that ends at %s as %s', (end, expected) => {
  expect(british.formatTimeRange('2027-01-14T19:30', end)).toBe(expected);
});

it.each([
  [-5, 'Just now'],
  [0, 'Just now'],
  [59, '59 min ago'],
  [120, '2 h ago'],
  [24 * 60, 'Yesterday'],
  [3 * 24 * 60, '3 days ago'],
  [7 * 24 * 60, '5 Jan'],
])('formats an instant %d minutes ago as %s', (minuteCount, expected) => {
  const instant = new Date(NOW.getTime() - minuteCount * 60_000).toISOString();

  expect(british.formatTimeAgo(instant, NOW)).toBe(expected);
});
