import type { Debt } from '@/domain/debts';

export type Parties = Pick<Debt, 'fromUserId' | 'toUserId'>;

export function isParty(parties: Parties, userId: string): boolean {
  return parties.fromUserId === userId || parties.toUserId === userId;
}

/**
 * Puts `userId` on one side of a payment. The sides swap if that user is on the other one.
 * `requiredUserId`, if given, moves to the other side instead of being replaced.
 */
export function selectParty(
  parties: Parties,
  side: keyof Parties,
  userId: string,
  requiredUserId?: string,
): Parties {
  const otherSide = side === 'fromUserId' ? 'toUserId' : 'fromUserId';
  if (userId === parties[side]) return parties;
  const isSwap =
    parties[otherSide] === userId || parties[side] === requiredUserId;
  return {
    ...parties,
    [side]: userId,
    [otherSide]: isSwap ? parties[side] : parties[otherSide],
  };
}

/** Returns the user's largest debt or claim, or else the user and the first other member. */
export function proposeParties(
  debts: readonly Debt[],
  myId: string,
  memberIds: readonly string[],
): Parties | undefined {
  const [largestDebt] = debts
    .filter((debt) => isParty(debt, myId))
    .sort((left, right) => right.amountMinor - left.amountMinor);
  if (largestDebt) {
    return {
      fromUserId: largestDebt.fromUserId,
      toUserId: largestDebt.toUserId,
    };
  }
  const toUserId = memberIds.find((userId) => userId !== myId);
  return toUserId === undefined ? undefined : { fromUserId: myId, toUserId };
}

/**
 * Returns the simplified debt between the parties. Without one, it returns the largest payment
 * that takes neither balance past zero, which is zero unless a debtor pays a creditor.
 */
export function suggestAmount(
  { fromUserId, toUserId }: Parties,
  debts: readonly Debt[],
  getNetBalance: (userId: string) => number,
): number {
  const debt = debts.find(
    (candidate) =>
      candidate.fromUserId === fromUserId && candidate.toUserId === toUserId,
  );
  return (
    debt?.amountMinor ??
    Math.max(0, Math.min(-getNetBalance(fromUserId), getNetBalance(toUserId)))
  );
}
