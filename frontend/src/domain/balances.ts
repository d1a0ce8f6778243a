import type { Share } from './split';

export interface Balance {
  userId: string;
  paidMinor: number;
  shareMinor: number;
  sentMinor: number;
  receivedMinor: number;
  /** Positive when the member is owed money. */
  netMinor: number;
}

export interface LedgerExpense {
  payerId: string;
  amountMinor: number;
  shares: readonly Share[];
  deletedAt?: string | null;
}

export interface LedgerSettlement {
  fromUserId: string;
  toUserId: string;
  amountMinor: number;
  deletedAt?: string | null;
}

/**
 * Returns one balance per user, in the order of `userIds`, followed by any other user that a row
 * names, so that the nets always sum to zero. Deleted rows do not count.
 */
export function calculateBalances(
  userIds: readonly string[],
  expenses: readonly LedgerExpense[],
  settlements: readonly LedgerSettlement[],
): Balance[] {
  // Property keys are interned, whereas a Map compares each id character by character.
  const balances: Record<string, Balance> = Object.create(null);
  function getBalance(userId: string): Balance {
    return (balances[userId] ??= createZeroBalance(userId));
  }
  userIds.forEach(getBalance);

  for (const expense of expenses) {
    if (expense.deletedAt) continue;
    getBalance(expense.payerId).paidMinor += expense.amountMinor;
    for (const share of expense.shares) {
      getBalance(share.userId).shareMinor += share.shareMinor;
    }
  }
  for (const settlement of settlements) {
    if (settlement.deletedAt) continue;
    getBalance(settlement.fromUserId).sentMinor += settlement.amountMinor;
    getBalance(settlement.toUserId).receivedMinor += settlement.amountMinor;
  }

  return Object.values(balances).map((balance) => ({
    ...balance,
    netMinor:
      balance.paidMinor -
      balance.shareMinor +
      balance.sentMinor -
      balance.receivedMinor,
  }));
}

export function createZeroBalance(userId: string): Balance {
  return {
    userId,
    paidMinor: 0,
    shareMinor: 0,
    sentMinor: 0,
    receivedMinor: 0,
    netMinor: 0,
  };
}
