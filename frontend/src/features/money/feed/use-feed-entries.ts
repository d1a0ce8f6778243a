import { useDeferredValue, useMemo } from 'react';

import { useRowsWithDeleted } from '@/state/hooks/use-rows';

import { createFeedEntries, type FeedEntry } from './feed-entries';

/** Includes deleted rows, so that no balance moves without a trace. */
export function useFeedEntries(): readonly FeedEntry[] {
  // Deferring lets a save paint before a long history is sorted again.
  const expenses = useDeferredValue(useRowsWithDeleted('expenses'));
  const settlements = useDeferredValue(useRowsWithDeleted('settlements'));
  return useMemo(
    () => createFeedEntries(expenses, settlements),
    [expenses, settlements],
  );
}
