import fc from 'fast-check';

import vectors from '../../../testdata/net-balance.json';
import { calculateBalances } from './balances';
import { splitEqually } from './split';

const USER_IDS = ['A', 'B', 'C'];
const DINNER = {
  payerId: 'A',
  amountMinor: 3000,
  shares: splitEqually(3000, USER_IDS),
};

it.each(vectors)('$name', ({ expenses, settlements, expectedNets }) => {
  const balances = calculateBalances(
    Object.keys(expectedNets),
    expenses,
    settlements,
  );

  expect(
    Object.fromEntries(balances.map((row) => [row.userId, row.netMinor])),
  ).toEqual(expectedNets);
});

it('reports the four amounts that make up a net', () => {
  const settlements = [
    { fromUserId: 'A', toUserId: 'B', amountMinor: 50 },
    { fromUserId: 'C', toUserId: 'A', amountMinor: 700 },
  ];

  expect(calculateBalances(USER_IDS, [DINNER], settlements)[0]).toEqual({
    userId: 'A',
    paidMinor: 3000,
    shareMinor: 1000,
    sentMinor: 50,
    receivedMinor: 700,
    netMinor: 1350,
  });
});

it("keeps a former member's payment when the expense is deleted", () => {
  const balances = calculateBalances(
    ['A', 'B'],
    [{ ...DINNER, deletedAt: '2027-01-11T09:00:00Z' }],
    [{ fromUserId: 'C', toUserId: 'A', amountMinor: 1000 }],
  );

  expect(balances.map((row) => row.netMinor)).toEqual([-1000, 0, 1000]);
});

it('returns nets that sum to zero', () => {
  const userId = fc.constantFrom(...USER_IDS);
  const amountMinor = fc.integer({ min: 1, max: 1e12 });
  const expense = fc
    .tuple(userId, amountMinor, fc.subarray(USER_IDS, { minLength: 1 }))
    .map(([payerId, amount, participants]) => ({
      payerId,
      amountMinor: amount,
      shares: splitEqually(amount, participants),
    }));
  const settlement = fc.record({
    fromUserId: userId,
    toUserId: userId,
    amountMinor,
  });

  fc.assert(
    fc.property(
      fc.array(expense),
      fc.array(settlement),
      (expenses, settlements) =>
        calculateBalances(USER_IDS, expenses, settlements).reduce(
          (sum, row) => sum + row.netMinor,
          0,
        ) === 0,
    ),
    { seed: 1, numRuns: 500 },
  );
});
