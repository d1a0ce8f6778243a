import { formatAmountInput } from '@/domain/amount';
import { normalizeSearchText } from '@/i18n/normalize-search-text';

import { isExpense, type FeedRow } from './feed-months';

const CURRENCY_SYMBOL = /\p{Sc}/gu;
/** The separator in `1.250`, but not that in `12.50`. */
const GROUP_SEPARATOR = /(\d)\.(?=\d{3})/g;

export interface SearchIndex {
  /** Indexes `rows` in advance. A matcher indexes any other row when it first reads it. */
  addRows: (rows: readonly FeedRow[]) => void;
  /** Returns a predicate for the rows that contain every word of `query`. */
  createMatcher: (query: string) => (row: FeedRow) => boolean;
}

/** Indexes each row once, by its title, its amount and the names of those who paid or were paid. */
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

  function getIndexedText(row: FeedRow): string {
    const indexedText = textsByRow.get(row);
    if (indexedText !== undefined) return indexedText;

    const terms = isExpense(row)
      ? [normalizeFeedText(row.title), namesByUserId.get(row.payerId)]
      : [namesByUserId.get(row.fromUserId), namesByUserId.get(row.toUserId)];
    const text = `${terms.join(' ')} ${formatAmountInput(row.amountMinor, amountFormat)}`;
    textsByRow.set(row, text);
    return text;
  }

  return {
    addRows: (rows) => rows.forEach(getIndexedText),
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
        const text = getIndexedText(row);
        return words.every(
          ({ typed, ungrouped }) =>
            text.includes(typed) ||
            (ungrouped !== typed && text.includes(ungrouped)),
        );
      };
    },
  };
}

/** Makes `12,40` and `12.40` equal. */
function normalizeFeedText(text: string): string {
  return normalizeSearchText(text).replace(/,/g, '.');
}
