import fc from 'fast-check';

import { calculateBalances } from './balances';
import { simplifyDebts } from './debts';

function simplifyNets(nets: Record<string, number>): string[] {
  return simplifyDebts(
    Object.entries(nets).map(([userId, netMinor]) => ({ userId, netMinor })),
  ).map((debt) => `${debt.fromUserId}>${debt.toUserId} ${debt.amountMinor}`);
}

it('returns no debts when everyone is settled', () => {
  expect(simplifyNets({ A: 0, B: 0 })).toEqual([]);
});

it('clears EUR 2.00 for three with two payments', () => {
  expect(simplifyNets({ A: 133, B: -67, C: -66 })).toEqual([
    'B>A 67',
    'C>A 66',
  ]);
});

it('selects the largest debtor and creditor again after each payment', () => {
  expect(simplifyNets({ A: 60, B: 50, C: -70, D: -40 })).toEqual([
    'C>A 60',
    'D>B 40',
    'C>B 10',
  ]);
});

it('breaks ties by join order', () => {
  expect(simplifyNets({ A: -10, B: 10, C: -10, D: 10 })).toEqual([
    'A>B 10',
    'C>D 10',
  ]);
});

it('returns payments that settle every member', () => {
  const userId = fc.constantFrom('A', 'B', 'C', 'D', 'E');
  const transfer = fc.record({
    fromUserId: userId,
    toUserId: userId,
    amountMinor: fc.integer({ min: 1, max: 1e9 }),
  });

  fc.assert(
    fc.property(fc.array(transfer), (transfers) => {
      const debts = simplifyDebts(calculateBalances([], [], transfers));

      return calculateBalances([], [], [...transfers, ...debts]).every(
        (row) => row.netMinor === 0,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
