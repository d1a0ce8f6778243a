import { useEffect, useMemo } from 'react';

import { useHome, useMembers } from '@/state/hooks/use-home';

import type { FeedMonth } from './feed-months';
import { createSearchIndex, type SearchIndex } from './search-index';

/** Indexes one month per task after rendering, so that indexing delays no frame and no keystroke. */
export function useSearchIndex(months: readonly FeedMonth[]): SearchIndex {
  const { all: members } = useMembers();
  const { currency } = useHome();
  const searchIndex = useMemo(
    () => createSearchIndex(members, currency),
    [members, currency],
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleMonth(monthIndex: number): void {
      const month = months[monthIndex];
      if (!month) return;
      timer = setTimeout(() => {
        searchIndex.addRows(month.rows);
        scheduleMonth(monthIndex + 1);
      }, 0);
    }

    scheduleMonth(0);
    return () => clearTimeout(timer);
  }, [months, searchIndex]);

  return searchIndex;
}
