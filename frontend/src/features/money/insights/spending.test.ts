import { ANA, BEN, buildExpense } from '../../../../test/state/builders';

import { shiftMonth, sumSpendingByMonth } from './spending';

describe('sumSpendingByMonth', () => {
  it('separates the home’s spending from the user’s share and payments', () => {
    const expenses = [
      buildExpense({
        amountMinor: 9000,
        category: 'rent',
        payerId: BEN,
        date: '2027-01-01',
      }),
      buildExpense({
        amountMinor: 600,
        category: 'other',
        payerId: ANA,
        date: '2027-01-31',
      }),
      buildExpense({ date: '2027-02-01' }),
    ];

    expect(sumSpendingByMonth(expenses, ANA).get('2027-01')).toEqual({
      home: { totalMinor: 9600, categoryTotals: { rent: 9000, other: 600 } },
      mine: { totalMinor: 3200, categoryTotals: { rent: 3000, other: 200 } },
      paidMinor: 600,
    });
  });
});

describe('shiftMonth', () => {
  it('crosses a year boundary', () => {
    expect(shiftMonth('2027-01', -5)).toBe('2026-08');
  });
});
