import type { Member } from '@/api/types';

/** A row that members take part in, such as a series or a rotating chore. */
export interface SharedRow {
  id: string;
  createdBy: string;
  createdAt: string;
}

export interface JoinOffer<Row extends SharedRow> {
  row: Row;
  /** The members who could be added, in join order. */
  userIds: string[];
}

export function getOfferKey(rowId: string, userId: string): string {
  return `${rowId}:${userId}`;
}

/** Pairs each row with the current members who joined after its creation and take no part in it. */
export function findJoinOffers<Row extends SharedRow>(
  rows: readonly Row[],
  getParticipantIds: (row: Row) => readonly string[],
  currentMembers: readonly Member[],
  answeredKeys: readonly string[],
): JoinOffer<Row>[] {
  return rows
    .map((row) => ({
      row,
      userIds: currentMembers
        .filter(
          ({ userId, joinedAt }) =>
            Date.parse(joinedAt) > Date.parse(row.createdAt) &&
            !getParticipantIds(row).includes(userId) &&
            !answeredKeys.includes(getOfferKey(row.id, userId)),
        )
        .map(({ userId }) => userId),
    }))
    .filter(({ userIds }) => userIds.length > 0);
}
