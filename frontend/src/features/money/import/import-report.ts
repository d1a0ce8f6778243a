import type { ImportReport } from '@/api/types';

export function countChangedRows({ skippedRows }: ImportReport): number {
  return skippedRows.filter(({ reason }) => reason === 'changedSinceImport')
    .length;
}

/** If so, the counts depend on the mapping, by which the server recognizes a renamed member. */
export function overlapsEarlierImport(report: ImportReport): boolean {
  return report.duplicateCount > 0 || countChangedRows(report) > 0;
}
