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

interface LedgerSettlement {
  fromUserId: string;
  toUserId: string;
  amountMinor: number;
  deletedAt?: string | null;
}

export interface Ledger {
  expenses: readonly LedgerExpense[];
  settlements: readonly LedgerSettlement[];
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
  return adjustBalances(userIds.map(createZeroBalance), {
    removed: { expenses: [], settlements: [] },
    added: { expenses, settlements },
  });
}

/** Returns `balances` without the `removed` rows and with the `added` ones. An edit is one of each. */
export function adjustBalances(
  balances: readonly Balance[],
  { removed, added }: { removed: Ledger; added: Ledger },
): Balance[] {
  // Property keys are interned, whereas a Map compares each id character by character.
  const balancesById: Record<string, Balance> = Object.create(null);
  for (const balance of balances) balancesById[balance.userId] = { ...balance };

  addLedger(balancesById, removed, -1);
  addLedger(balancesById, added, 1);

  return Object.values(balancesById).map((balance) => ({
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

function addLedger(
  balancesById: Record<string, Balance>,
  { expenses, settlements }: Ledger,
  sign: 1 | -1,
): void {
  function getBalance(userId: string): Balance {
    return (balancesById[userId] ??= createZeroBalance(userId));
  }

  for (const { payerId, amountMinor, shares, deletedAt } of expenses) {
    if (deletedAt) continue;
    getBalance(payerId).paidMinor += sign * amountMinor;
    for (const { userId, shareMinor } of shares) {
      getBalance(userId).shareMinor += sign * shareMinor;
    }
  }
  for (const { fromUserId, toUserId, amountMinor, deletedAt } of settlements) {
    if (deletedAt) continue;
    getBalance(fromUserId).sentMinor += sign * amountMinor;
    getBalance(toUserId).receivedMinor += sign * amountMinor;
  }
}
