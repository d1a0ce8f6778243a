import { useMemo } from 'react';

import type { AnyRow } from '@/state/rows/table';

import { createNewestFirstSorter } from './newest-first';

/**
 * Returns the `rows` that are not deleted, newest first. `getInstant` must keep its identity. Pass
 * the deleted rows too: then a delete moves no other row, and the sorter handles one change.
 */
export function useNewestFirst<Row extends AnyRow>(
  rows: readonly Row[],
  getInstant: (row: Row) => string,
): readonly Row[] {
  const sortRows = useMemo(
    () => createNewestFirstSorter(getInstant),
    [getInstant],
  );
  return useMemo(
    () => sortRows(rows).filter((row) => row.deletedAt === null),
    [rows, sortRows],
  );
}
