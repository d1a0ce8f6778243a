import { countPastCopies } from './schedule';

describe('countPastCopies', () => {
  const monthEndSchedule = {
    date: '2027-01-31',
    repeatRule: 'monthly',
  } as const;

  it('counts the repeats of an expense up to and including today', () => {
    expect(countPastCopies('expense', monthEndSchedule, '2027-03-31')).toBe(2);
  });

  it('also counts the next date of a series', () => {
    expect(countPastCopies('series', monthEndSchedule, '2027-03-31')).toBe(3);
  });

  it('is zero for a series whose next date is in the future', () => {
    expect(countPastCopies('series', monthEndSchedule, '2027-01-30')).toBe(0);
  });
});
