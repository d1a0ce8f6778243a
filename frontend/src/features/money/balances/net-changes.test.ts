import {
  ANA,
  BEN,
  buildExpense,
  buildSettlement,
  CARA,
  NOW,
} from '../../../../test/state/builders';

import { calculateNetChanges } from './net-changes';

describe('calculateNetChanges', () => {
  it('reverses a deleted expense', () => {
    const expense = buildExpense({ amountMinor: 3000, payerId: ANA });

    expect(
      calculateNetChanges(expense, { ...expense, deletedAt: NOW }),
    ).toEqual([
      { userId: ANA, changeMinor: -2000 },
      { userId: BEN, changeMinor: 1000 },
      { userId: CARA, changeMinor: 1000 },
    ]);
  });

  it('omits a participant whom a change of payer does not affect', () => {
    const expense = buildExpense({ payerId: ANA });

    const changes = calculateNetChanges(expense, { ...expense, payerId: BEN });

    expect(changes.map(({ userId }) => userId)).toEqual([ANA, BEN]);
  });

  it('credits the sender of a restored settlement', () => {
    const settlement = buildSettlement({ fromUserId: BEN, amountMinor: 1000 });

    expect(
      calculateNetChanges({ ...settlement, deletedAt: NOW }, settlement),
    ).toContainEqual({ userId: BEN, changeMinor: 1000 });
  });
});
