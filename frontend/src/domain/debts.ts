export interface Debt {
  fromUserId: string;
  toUserId: string;
  amountMinor: number;
}

interface NetBalance {
  userId: string;
  netMinor: number;
}

/**
 * Returns payments that clear every balance: repeatedly, the largest debtor pays the largest
 * creditor. `balances` must be in join order, which breaks ties.
 */
export function simplifyDebts(balances: readonly NetBalance[]): Debt[] {
  const remaining = balances.map(({ userId, netMinor }) => ({
    userId,
    netMinor,
  }));
  const debts: Debt[] = [];
  for (;;) {
    const debtor = findLargestBalance(remaining, -1);
    const creditor = findLargestBalance(remaining, 1);
    if (debtor === undefined || creditor === undefined) return debts;

    const amountMinor = Math.min(-debtor.netMinor, creditor.netMinor);
    debts.push({
      fromUserId: debtor.userId,
      toUserId: creditor.userId,
      amountMinor,
    });
    debtor.netMinor += amountMinor;
    creditor.netMinor -= amountMinor;
  }
}

function findLargestBalance(
  balances: readonly NetBalance[],
  sign: 1 | -1,
): NetBalance | undefined {
  let largest: NetBalance | undefined;
  for (const balance of balances) {
    if (sign * balance.netMinor > sign * (largest?.netMinor ?? 0)) {
      largest = balance;
    }
  }
  return largest;
}
