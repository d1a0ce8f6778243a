import vectors from '../../../testdata/next-occurrence.json';
import {
  countRepeatsUntil,
  getFirstOccurrenceFrom,
  getNextOccurrence,
  type Recurrence,
} from './recurrence';

const WEEKLY: Recurrence = { rule: 'weekly', interval: 1, anchorDay: 4 };

describe('getNextOccurrence', () => {
  it.each(vectors)('$name', (vector) => {
    const recurrence: Recurrence = {
      rule: vector.repeatRule as Recurrence['rule'],
      interval: vector.repeatInterval,
      anchorDay: vector.anchorDay,
    };
    const previousDates = [vector.date, ...vector.expectedDates.slice(0, -1)];

    const dates = previousDates.map((date) =>
      getNextOccurrence(date, recurrence),
    );

    expect(dates).toEqual(vector.expectedDates);
  });
});

describe('getFirstOccurrenceFrom', () => {
  it('skips every earlier occurrence', () => {
    expect(
      getFirstOccurrenceFrom('2027-01-04T09:00', WEEKLY, '2027-01-20'),
    ).toBe('2027-01-25T09:00');
  });

  it('accepts an occurrence on the date itself', () => {
    expect(getFirstOccurrenceFrom('2027-01-04', WEEKLY, '2027-01-18')).toBe(
      '2027-01-18',
    );
  });
});

describe('countRepeatsUntil', () => {
  it('excludes the first occurrence and includes the last date', () => {
    expect(countRepeatsUntil('2027-01-04', WEEKLY, '2027-01-18')).toBe(2);
  });
});
