import { useMemo } from 'react';

import { usePaintedValue } from '@/components/use-painted-value';
import { useRowsWithDeleted } from '@/state/hooks/use-rows';

import { createFeedEntries, type FeedEntry } from './feed-entries';

/** Includes deleted rows, so that no balance moves without a trace. */
export function useFeedEntries(): readonly FeedEntry[] {
  const expenses = usePaintedValue(useRowsWithDeleted('expenses'));
  const settlements = usePaintedValue(useRowsWithDeleted('settlements'));
  return useMemo(
    () => createFeedEntries(expenses, settlements),
    [expenses, settlements],
  );
}
