import { useMemo } from 'react';

import { useRowsWithDeleted } from '@/state/hooks/use-rows';

import { createFeedEntries, type FeedEntry } from './feed-entries';

/** Includes deleted rows, so that no balance moves without a trace. */
export function useFeedEntries(): readonly FeedEntry[] {
  const expenses = useRowsWithDeleted('expenses');
  const settlements = useRowsWithDeleted('settlements');
  return useMemo(
    () => createFeedEntries(expenses, settlements),
    [expenses, settlements],
  );
}
