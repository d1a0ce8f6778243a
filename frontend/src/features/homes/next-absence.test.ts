import { findNextAbsence } from './next-absence';

const JANUARY = {
  userId: 'ana',
  startDate: '2027-01-05',
  endDate: '2027-01-10',
};
const MARCH = { userId: 'ana', startDate: '2027-03-01', endDate: '2027-03-04' };

describe('findNextAbsence', () => {
  it('returns an absence on its last day, ahead of a later one', () => {
    expect(findNextAbsence([MARCH, JANUARY], 'ana', '2027-01-10')).toBe(
      JANUARY,
    );
  });

  it('skips an absence that has ended', () => {
    expect(findNextAbsence([JANUARY, MARCH], 'ana', '2027-01-11')).toBe(MARCH);
  });

  it('ignores the absences of other members', () => {
    expect(findNextAbsence([JANUARY], 'ben', '2027-01-06')).toBeUndefined();
  });
});
