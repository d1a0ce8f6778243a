import type { ExpenseCategory } from '@/api/types';
import { normalizeSearchText } from '@/i18n/normalize-search-text';

const TITLE_PATTERNS: readonly [ExpenseCategory, RegExp][] = [
  ['rent', /\brent\b/],
  [
    'utilities',
    /\b(broadband|council tax|electric(ity)?|energy|heating|internet|utilities|wi-?fi|(gas|power|water)($| bill))\b/,
  ],
  [
    'groceries',
    /\b(aldi|asda|costco|food|grocer(y|ies)|lidl|sainsbury'?s?|supermarket|tesco|(big|weekly) shop)\b/,
  ],
];

/** Returns the category that the words of `title` suggest. */
export function guessCategory(title: string): ExpenseCategory {
  const text = normalizeSearchText(title);
  return (
    TITLE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other'
  );
}
