import { useMemo } from 'react';

import { formatAmountInput } from '@/domain/amount';
import { useMembers } from '@/state/hooks/use-home';

import { useHomeCurrency } from '../use-home-currency';
import type { FeedEntry } from './feed-entries';
import { createSearchIndex, type IndexedEntry } from './feed-filter';

/** Indexes each entry by its title, its amount and the names of those who paid or were paid. */
export function useSearchIndex(entries: readonly FeedEntry[]): IndexedEntry[] {
  const { findMember } = useMembers();
  const { amountFormat } = useHomeCurrency();

  return useMemo(
    () =>
      createSearchIndex(entries, ({ kind, row }) => {
        const terms =
          kind === 'expense'
            ? [row.title, findMember(row.payerId)?.displayName]
            : [row.fromUserId, row.toUserId].map(
                (userId) => findMember(userId)?.displayName,
              );
        const amountText = formatAmountInput(row.amountMinor, amountFormat);
        return [...terms, amountText].join(' ');
      }),
    [entries, findMember, amountFormat],
  );
}
