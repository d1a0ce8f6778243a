import type { Expense, Settlement } from '@/api/types';
import { getMonthPart, toPlainDate, type PlainDate } from '@/domain/dates';

export type FeedEntry = { date: PlainDate; createdAtMs: number } & (
  { kind: 'expense'; row: Expense } | { kind: 'settlement'; row: Settlement }
);

interface FeedMonth {
  /** `YYYY-MM` */
  month: string;
  /** The sum of the month's expenses that are not deleted. */
  spentMinor: number;
  entries: FeedEntry[];
}

export function getSettlementDate(settlement: Settlement): PlainDate {
  return toPlainDate(new Date(settlement.at));
}

/** Merges both collections, newest first. */
export function createFeedEntries(
  expenses: readonly Expense[],
  settlements: readonly Settlement[],
): FeedEntry[] {
  return [
    ...expenses.map((row): FeedEntry => ({
      kind: 'expense',
      row,
      date: row.date,
      createdAtMs: Date.parse(row.createdAt),
    })),
    ...settlements.map((row): FeedEntry => ({
      kind: 'settlement',
      row,
      date: getSettlementDate(row),
      createdAtMs: Date.parse(row.createdAt),
    })),
  ].sort(compareNewestFirst);
}

/** `entries` must be sorted by date. */
export function groupByMonth(entries: readonly FeedEntry[]): FeedMonth[] {
  const months: FeedMonth[] = [];
  let group: FeedMonth | undefined;
  for (const entry of entries) {
    if (!group || !entry.date.startsWith(group.month)) {
      group = { month: getMonthPart(entry.date), spentMinor: 0, entries: [] };
      months.push(group);
    }
    group.entries.push(entry);
    if (entry.kind === 'expense' && entry.row.deletedAt === null) {
      group.spentMinor += entry.row.amountMinor;
    }
  }
  return months;
}

/** The id orders imported rows, which share one creation time, equally on every device. */
function compareNewestFirst(left: FeedEntry, right: FeedEntry): number {
  if (left.date !== right.date) return left.date < right.date ? 1 : -1;
  return (
    right.createdAtMs - left.createdAtMs ||
    (left.row.id < right.row.id ? 1 : -1)
  );
}
