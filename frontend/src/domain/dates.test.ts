import {
  addCalendarDays,
  countDaysBetween,
  getTimePart,
  isOverdue,
  toLocalDate,
  toPlainDate,
} from './dates';

it('uses the local date of an evening instant', () => {
  expect(toPlainDate(new Date(2027, 0, 11, 23, 30))).toBe('2027-01-11');
});

it('maps a plain date to local noon of that date', () => {
  expect(toLocalDate('2027-02-01')).toEqual(new Date(2027, 1, 1, 12));
});

it('maps a wall-clock time to the same local fields', () => {
  expect(toLocalDate('2027-03-27T09:05')).toEqual(new Date(2027, 2, 27, 9, 5));
});

it('has no time part for a plain date', () => {
  expect(getTimePart('2027-03-27')).toBeNull();
});

it('keeps the time of day when adding days', () => {
  expect(addCalendarDays('2027-03-27T02:30', 1)).toBe('2027-03-28T02:30');
});

it('counts calendar days regardless of the time of day', () => {
  expect(countDaysBetween('2027-03-27T23:00', '2027-03-29T01:00')).toBe(2);
});

it.each([
  ['2027-03-26T23:59', true],
  ['2027-03-27T00:01', false],
])('reports %s as overdue on 2027-03-27: %s', (dueAt, expected) => {
  expect(isOverdue(dueAt, '2027-03-27')).toBe(expected);
});
