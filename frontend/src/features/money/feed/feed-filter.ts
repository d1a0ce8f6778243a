import type { ExpenseCategory } from '@/api/types';

import { isExpense, type FeedMonth, type FeedRow } from './feed-months';
import type { SearchIndex } from './search-index';

/** The value of a filter that accepts every row. */
export const ANY = 'any';

type RowKind = 'expense' | 'settlement' | 'deleted';

export interface FeedFilter {
  query: string;
  kind: RowKind | typeof ANY;
  category: ExpenseCategory | typeof ANY;
  /** A user id or `ANY`. The payer of a settlement is its sender. */
  payerId: string;
  /** `YYYY-MM` or `ANY`. */
  month: string;
}

export const EMPTY_FILTER: FeedFilter = {
  query: '',
  kind: ANY,
  category: ANY,
  payerId: ANY,
  month: ANY,
};

export function getRowKind(row: FeedRow): RowKind {
  if (row.deletedAt !== null) return 'deleted';
  return isExpense(row) ? 'expense' : 'settlement';
}

/** Returns the months in which a row passes every filter, with only those rows. */
export function filterFeed(
  months: readonly FeedMonth[],
  filter: FeedFilter,
  searchIndex: SearchIndex,
): FeedMonth[] {
  const matchesQuery = searchIndex.createMatcher(filter.query);
  return months
    .filter(({ month }) => filter.month === ANY || filter.month === month)
    .map(({ month, rows }) => ({
      month,
      rows: rows.filter(
        (row) => matchesFields(row, filter) && matchesQuery(row),
      ),
    }))
    .filter(({ rows }) => rows.length > 0);
}

function matchesFields(
  row: FeedRow,
  { kind, category, payerId }: FeedFilter,
): boolean {
  return (
    (kind === ANY || kind === getRowKind(row)) &&
    (category === ANY || (isExpense(row) && category === row.category)) &&
    (payerId === ANY ||
      payerId === (isExpense(row) ? row.payerId : row.fromUserId))
  );
}
