import type { Expense, Settlement } from '@/api/types';
import { getMonthPart, type PlainDate } from '@/domain/dates';
import { compareStrings } from '@/domain/text';

import { getSettlementDate } from '../settlement/settlement-date';

export type FeedRow = Expense | Settlement;

export interface FeedMonth {
  /** `YYYY-MM` */
  month: string;
  /** In no particular order: only a month that is shown needs `sortFeedRows`. */
  rows: readonly FeedRow[];
}

export function isExpense(row: FeedRow): row is Expense {
  return 'payerId' in row;
}

/** Returns the months that have rows, newest first. */
export function groupByMonth(rows: readonly FeedRow[]): FeedMonth[] {
  const rowsByMonth = new Map<string, FeedRow[]>();
  for (const row of rows) {
    const month = getMonthPart(getRowDate(row));
    const monthRows = rowsByMonth.get(month);
    if (monthRows) {
      monthRows.push(row);
    } else {
      rowsByMonth.set(month, [row]);
    }
  }
  return [...rowsByMonth]
    .map(([month, monthRows]) => ({ month, rows: monthRows }))
    .sort((left, right) => compareStrings(right.month, left.month));
}

/** The id orders imported rows, which share one creation time, equally on every device. */
export function sortFeedRows(rows: readonly FeedRow[]): FeedRow[] {
  return rows
    .map((row) => ({
      row,
      date: getRowDate(row),
      createdAtMs: Date.parse(row.createdAt),
    }))
    .sort(
      (left, right) =>
        compareStrings(right.date, left.date) ||
        right.createdAtMs - left.createdAtMs ||
        compareStrings(right.row.id, left.row.id),
    )
    .map(({ row }) => row);
}

/** Sums the expenses among `rows` that are not deleted. */
export function sumExpenses(rows: readonly FeedRow[]): number {
  return rows
    .filter((row) => isExpense(row) && row.deletedAt === null)
    .reduce((totalMinor, row) => totalMinor + row.amountMinor, 0);
}

function getRowDate(row: FeedRow): PlainDate {
  return isExpense(row) ? row.date : getSettlementDate(row);
}
