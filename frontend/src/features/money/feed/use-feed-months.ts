import { useMemo } from 'react';

import { usePaintedValue } from '@/components/use-painted-value';
import { useRowsWithDeleted } from '@/state/hooks/use-rows';

import { groupByMonth, type FeedMonth } from './feed-months';

/** Includes deleted rows, so that every change of a balance has a visible cause. */
export function useFeedMonths(): readonly FeedMonth[] {
  const expenses = usePaintedValue(useRowsWithDeleted('expenses'));
  const settlements = usePaintedValue(useRowsWithDeleted('settlements'));
  return useMemo(
    () => groupByMonth([...expenses, ...settlements]),
    [expenses, settlements],
  );
}
