import type { Expense, Settlement } from '@/api/types';
import { calculateBalances } from '@/domain/balances';

export type LedgerRow = Expense | Settlement;

export interface NetChange {
  userId: string;
  changeMinor: number;
}

/** Returns the nonzero changes in net balance when `after` replaces `before`. */
export function calculateNetChanges(
  before: LedgerRow,
  after: LedgerRow,
): NetChange[] {
  const netsBefore = calculateNets(before);
  const netsAfter = calculateNets(after);
  return [...new Set([...netsBefore.keys(), ...netsAfter.keys()])]
    .map((userId) => ({
      userId,
      changeMinor: (netsAfter.get(userId) ?? 0) - (netsBefore.get(userId) ?? 0),
    }))
    .filter(({ changeMinor }) => changeMinor !== 0);
}

function calculateNets(row: LedgerRow): Map<string, number> {
  const balances =
    'shares' in row
      ? calculateBalances([], [row], [])
      : calculateBalances([], [], [row]);
  return new Map(balances.map(({ userId, netMinor }) => [userId, netMinor]));
}
