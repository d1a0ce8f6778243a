import {
  buildExpense,
  buildSettlement,
  NOW,
} from '../../../../test/state/builders';

import { groupByMonth, sortFeedRows, sumExpenses } from './feed-months';

describe('groupByMonth', () => {
  it('lists the newest month first', () => {
    const january = buildExpense({ date: '2027-01-31' });
    const february = buildExpense({ date: '2027-02-01' });

    expect(groupByMonth([january, february])).toEqual([
      { month: '2027-02', rows: [february] },
      { month: '2027-01', rows: [january] },
    ]);
  });

  it('assigns a settlement to the month of the device’s calendar', () => {
    const at = new Date('2027-01-31T23:59').toISOString();

    expect(groupByMonth([buildSettlement({ at })])).toMatchObject([
      { month: '2027-01' },
    ]);
  });
});

describe('sortFeedRows', () => {
  it('orders by date before creation time', () => {
    const older = buildExpense({ date: '2027-01-01', createdAt: NOW });
    const newer = buildExpense({ date: '2027-01-05' });

    expect(sortFeedRows([older, newer])).toEqual([newer, older]);
  });

  it('orders the rows of one date by creation time', () => {
    const older = buildExpense({ createdAt: '2027-01-05T10:00:00Z' });
    const newer = buildExpense({ createdAt: '2027-01-05T10:00:00.5Z' });

    expect(sortFeedRows([older, newer])).toEqual([newer, older]);
  });

  it('orders the rows of one creation time by id', () => {
    const rows = [buildExpense({ id: 'a' }), buildExpense({ id: 'b' })];

    expect(sortFeedRows(rows).map(({ id }) => id)).toEqual(['b', 'a']);
  });
});

describe('sumExpenses', () => {
  it('excludes settlements and deleted expenses', () => {
    const rows = [
      buildExpense({ amountMinor: 300 }),
      buildExpense({ deletedAt: NOW }),
      buildSettlement(),
    ];

    expect(sumExpenses(rows)).toBe(300);
  });
});
