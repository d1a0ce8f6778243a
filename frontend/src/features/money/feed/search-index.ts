import { formatAmountInput } from '@/domain/amount';
import { normalizeSearchText } from '@/i18n/normalize-search-text';

import { isExpense, type FeedRow } from './feed-months';

const CURRENCY_SYMBOL = /\p{Sc}/gu;
/** The separator in `1.250`, but not that in `12.50`. */
const GROUP_SEPARATOR = /(\d)\.(?=\d{3})/g;

export interface SearchIndex {
  /** Returns a predicate for the rows that contain every word of `query`. */
  createMatcher: (query: string) => (row: FeedRow) => boolean;
}

/**
 * Indexes a row by its title, its amount and the names of those who paid or were paid. Each row is
 * indexed once, by the first query that reads it.
 */
export function createSearchIndex(
  members: readonly { userId: string; displayName: string }[],
  currency: string,
): SearchIndex {
  const amountFormat = { currency, decimalSeparator: '.' };
  const namesByUserId = new Map(
    members.map(({ userId, displayName }) => [
      userId,
      normalizeFeedText(displayName),
    ]),
  );
  const textsByRow = new WeakMap<FeedRow, string>();

  function indexRow(row: FeedRow): string {
    const terms = isExpense(row)
      ? [normalizeFeedText(row.title), namesByUserId.get(row.payerId)]
      : [namesByUserId.get(row.fromUserId), namesByUserId.get(row.toUserId)];
    const text = `${terms.join(' ')} ${formatAmountInput(row.amountMinor, amountFormat)}`;
    textsByRow.set(row, text);
    return text;
  }

  return {
    createMatcher(query) {
      const words = normalizeFeedText(query)
        .replace(CURRENCY_SYMBOL, '')
        .split(' ')
        .filter((word) => word !== '')
        .map((word) => ({
          typed: word,
          ungrouped: word.replace(GROUP_SEPARATOR, '$1'),
        }));
      if (words.length === 0) return () => true;

      return (row) => {
        const text = textsByRow.get(row) ?? indexRow(row);
        return words.every(
          ({ typed, ungrouped }) =>
            text.includes(typed) || text.includes(ungrouped),
        );
      };
    },
  };
}

/** Makes `12,40` and `12.40` equal. */
function normalizeFeedText(text: string): string {
  return normalizeSearchText(text).replace(/,/g, '.');
}
