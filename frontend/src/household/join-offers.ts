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

function getLatestJoinTime({ joinedAt, rejoinedAt }: Member): number {
  return Date.parse(rejoinedAt ?? joinedAt);
}

/** The key includes the join time, so that an answer does not apply to a later rejoin. */
export function getOfferKey(rowId: string, member: Member): string {
  return `${rowId}:${member.userId}:${getLatestJoinTime(member)}`;
}

/** Pairs each row with the current members who joined or rejoined after its creation and take no part in it. */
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
          (member) =>
            getLatestJoinTime(member) > Date.parse(row.createdAt) &&
            !getParticipantIds(row).includes(member.userId) &&
            !answeredKeys.includes(getOfferKey(row.id, member)),
        )
        .map(({ userId }) => userId),
    }))
    .filter(({ userIds }) => userIds.length > 0);
}
