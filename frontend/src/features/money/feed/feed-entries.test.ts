import {
  buildExpense,
  buildSettlement,
  NOW,
} from '../../../../test/state/builders';

import { createFeedEntries, groupByMonth } from './feed-entries';

describe('createFeedEntries', () => {
  it('orders by date, and by creation within a date', () => {
    const expenses = [
      buildExpense({ title: 'Oldest', date: '2027-01-01' }),
      buildExpense({
        title: 'Earlier',
        date: '2027-01-05',
        createdAt: '2027-01-05T10:00:00Z',
      }),
      buildExpense({
        title: 'Later',
        date: '2027-01-05',
        createdAt: '2027-01-05T10:00:00.5Z',
      }),
    ];

    expect(createFeedEntries(expenses, [])).toMatchObject([
      { row: { title: 'Later' } },
      { row: { title: 'Earlier' } },
      { row: { title: 'Oldest' } },
    ]);
  });
});

describe('groupByMonth', () => {
  it('starts a group on the first of a month', () => {
    const expenses = [
      buildExpense({ date: '2027-02-01' }),
      buildExpense({ date: '2027-01-31' }),
    ];

    expect(groupByMonth(createFeedEntries(expenses, []))).toMatchObject([
      { month: '2027-02' },
      { month: '2027-01' },
    ]);
  });

  it('leaves settlements and deleted expenses out of the total', () => {
    const entries = createFeedEntries(
      [buildExpense({ amountMinor: 300 }), buildExpense({ deletedAt: NOW })],
      [buildSettlement()],
    );

    expect(groupByMonth(entries)).toEqual([
      { month: '2027-01', spentMinor: 300, entries },
    ]);
  });
});
