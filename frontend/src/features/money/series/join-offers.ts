import type { ExpenseSeries, Member } from '@/api/types';

export interface JoinOffer {
  series: ExpenseSeries;
  /** The members who could be added, in join order. */
  userIds: string[];
}

export function getOfferKey(seriesId: string, userId: string): string {
  return `${seriesId}:${userId}`;
}

/** Pairs each series with the current members who joined after its creation and have no share. */
export function findJoinOffers(
  seriesRows: readonly ExpenseSeries[],
  currentMembers: readonly Member[],
  answeredKeys: readonly string[],
): JoinOffer[] {
  return seriesRows
    .map((series) => ({
      series,
      userIds: currentMembers
        .filter(
          ({ userId, joinedAt }) =>
            Date.parse(joinedAt) > Date.parse(series.createdAt) &&
            !series.shares.some((share) => share.userId === userId) &&
            !answeredKeys.includes(getOfferKey(series.id, userId)),
        )
        .map(({ userId }) => userId),
    }))
    .filter(({ userIds }) => userIds.length > 0);
}
