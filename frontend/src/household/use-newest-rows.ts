import { useMemo } from 'react';

import { useRowsWithDeleted } from '@/state/hooks/use-rows';
import type { Collection, Rows } from '@/state/rows/table';

import { createNewestFirstSorter } from './newest-first';

/** Returns the rows that are not deleted, newest first. `getInstant` must keep its identity. */
export function useNewestRows<C extends Collection>(
  collection: C,
  getInstant: (row: Rows[C]) => string,
): readonly Rows[C][] {
  // With tombstones included, a delete moves no other row, so the sorter handles one change.
  const rows = useRowsWithDeleted(collection);
  const sortRows = useMemo(
    () => createNewestFirstSorter(getInstant),
    [getInstant],
  );
  return useMemo(
    () => sortRows(rows).filter((row) => row.deletedAt === null),
    [rows, sortRows],
  );
}
