import { listChangedIndexes } from '@/domain/changed-indexes';

/** Above this number of differing indexes, one full sort is cheaper than moving rows one by one. */
const MAX_INCREMENTAL_CHANGE_COUNT = 100;

type RowSorter<Row> = (rows: readonly Row[]) => readonly Row[];

export function sortNewestFirst<Row>(
  rows: readonly Row[],
  getInstant: (row: Row) => string,
): Row[] {
  return rows
    .map((row) => ({ row, time: Date.parse(getInstant(row)) }))
    .sort((left, right) => right.time - left.time)
    .map(({ row }) => row);
}

/**
 * Returns a function that sorts rows by `getInstant`, newest first. It moves only the rows that
 * differ from those at the same index in its previous call.
 */
export function createNewestFirstSorter<Row extends object>(
  getInstant: (row: Row) => string,
): RowSorter<Row> {
  let previousRows: readonly Row[] = [];
  let sortedRows: Row[] = [];

  function getTime(row: Row | undefined): number {
    return row ? Date.parse(getInstant(row)) : -Infinity;
  }

  function findInsertionIndex(rows: readonly Row[], time: number): number {
    let low = 0;
    let high = rows.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (getTime(rows[middle]) > time) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  function moveChangedRows(rows: readonly Row[], indexes: number[]): Row[] {
    const result = sortedRows.slice();
    for (const index of indexes) {
      const staleRow = previousRows[index];
      if (staleRow) result.splice(result.indexOf(staleRow), 1);
      const row = rows[index];
      if (row) result.splice(findInsertionIndex(result, getTime(row)), 0, row);
    }
    return result;
  }

  return (rows) => {
    const indexes = listChangedIndexes(previousRows, rows);
    sortedRows =
      indexes.length > MAX_INCREMENTAL_CHANGE_COUNT
        ? sortNewestFirst(rows, getInstant)
        : moveChangedRows(rows, indexes);
    previousRows = rows;
    return sortedRows;
  };
}
