import { listMonthWeeks } from './months';

const SUNDAY = 0;
const MONDAY = 1;

it('starts a month in the column of its first weekday', () => {
  const [firstWeek] = listMonthWeeks('2027-01-10', MONDAY);

  expect(firstWeek).toEqual([
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

it('pads the last week to seven days', () => {
  const lastWeek = listMonthWeeks('2027-01-10', SUNDAY).at(-1);

  expect(lastWeek).toEqual(['2027-01-31', null, null, null, null, null, null]);
});

it('adds no empty week to a month that fills its weeks', () => {
  expect(listMonthWeeks('2027-02-10', MONDAY)).toHaveLength(4);
});
