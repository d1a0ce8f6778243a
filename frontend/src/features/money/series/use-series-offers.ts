import type { ExpenseSeries } from '@/api/types';
import { type JoinOffers, useJoinOffers } from '@/household/use-join-offers';

import { useSortedSeries } from './use-sorted-series';

/** Returns the offers to add new members to the active series. */
export function useSeriesOffers(): JoinOffers<ExpenseSeries> {
  return useJoinOffers(useSortedSeries().active, ({ shares }) =>
    shares.map(({ userId }) => userId),
  );
}
