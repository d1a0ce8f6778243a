import type { Expense } from '@/api/types';

/** The fields that an expense and a series have in common. */
export type Cost = Pick<
  Expense,
  'title' | 'amountMinor' | 'payerId' | 'category' | 'splitMode' | 'shares'
>;

/** The server replaces these fields as a unit. */
export const SPLIT_FIELDS = ['amountMinor', 'splitMode', 'shares'] as const;

/** Returns `row` with its shares in the order of `userIds`, without those of anyone else. */
export function orderShares<Row extends Cost>(
  row: Row,
  userIds: readonly string[],
): Row {
  return {
    ...row,
    shares: userIds.flatMap((userId) =>
      row.shares.filter((share) => share.userId === userId),
    ),
  };
}

export function listInvolvedUserIds({ payerId, shares }: Cost): string[] {
  return [payerId, ...shares.map(({ userId }) => userId)];
}
