type Entry<Row> = { row: Row; time: number };

export type RowSorter<Row> = (rows: readonly Row[]) => Row[];

function mergeEntries<Row>(
  sortedEntries: readonly Entry<Row>[],
  insertedEntries: readonly Entry<Row>[],
): Entry<Row>[] {
  const merged: Entry<Row>[] = [];
  let insertedCount = 0;
  for (const entry of sortedEntries) {
    let candidate = insertedEntries[insertedCount];
    while (candidate && candidate.time >= entry.time) {
      merged.push(candidate);
      insertedCount += 1;
      candidate = insertedEntries[insertedCount];
    }
    merged.push(entry);
  }
  return merged.concat(insertedEntries.slice(insertedCount));
}

/**
 * Returns a function that sorts rows by `getInstant`, newest first. Each call parses and sorts
 * only the rows that differ from those at the same index in the previous call.
 */
export function createNewestFirstSorter<Row>(
  getInstant: (row: Row) => string,
): RowSorter<Row> {
  let previousRows: readonly Row[] = [];
  let entries: Entry<Row>[] = [];

  return (rows) => {
    const staleRows = new Set(
      previousRows.filter((row, index) => row !== rows[index]),
    );
    const changedEntries = rows
      .filter((row, index) => row !== previousRows[index])
      .map((row) => ({ row, time: Date.parse(getInstant(row)) }))
      .sort((left, right) => right.time - left.time);

    entries = mergeEntries(
      entries.filter(({ row }) => !staleRows.has(row)),
      changedEntries,
    );
    previousRows = rows;
    return entries.map(({ row }) => row);
  };
}
