import type { ExpenseCategory } from '@/api/types';
import { normalizeSearchText } from '@/i18n/normalize-search-text';

import type { FeedEntry } from './feed-entries';

/** The value of a filter that accepts every entry. */
export const ANY = 'any';

export interface FeedFilter {
  query: string;
  kind: FeedEntry['kind'] | 'deleted' | typeof ANY;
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

export interface IndexedEntry {
  entry: FeedEntry;
  searchText: string;
}

/** Normalizes each entry's text once, so that a keystroke only compares strings. */
export function createSearchIndex(
  entries: readonly FeedEntry[],
  getText: (entry: FeedEntry) => string,
): IndexedEntry[] {
  return entries.map((entry) => ({
    entry,
    searchText: normalizeFeedText(getText(entry)),
  }));
}

/** Returns the entries that pass every filter and contain every word of the query. */
export function filterFeed(
  searchIndex: readonly IndexedEntry[],
  filter: FeedFilter,
): FeedEntry[] {
  const words = normalizeFeedText(filter.query).split(/\s+/);
  return searchIndex
    .filter(
      ({ entry, searchText }) =>
        matchesFields(entry, filter) &&
        words.every((word) => searchText.includes(word)),
    )
    .map(({ entry }) => entry);
}

/** Makes `12,40`, `12.40` and `€12.40` equal. */
function normalizeFeedText(text: string): string {
  return normalizeSearchText(text)
    .replace(/\p{Sc}/gu, '')
    .replace(/,/g, '.');
}

function matchesFields(
  entry: FeedEntry,
  { kind, category, payerId, month }: FeedFilter,
): boolean {
  const isExpense = entry.kind === 'expense';
  const entryKind = entry.row.deletedAt === null ? entry.kind : 'deleted';
  const entryPayerId = isExpense ? entry.row.payerId : entry.row.fromUserId;
  return (
    (kind === ANY || kind === entryKind) &&
    (category === ANY || (isExpense && category === entry.row.category)) &&
    (payerId === ANY || payerId === entryPayerId) &&
    (month === ANY || entry.date.startsWith(month))
  );
}
