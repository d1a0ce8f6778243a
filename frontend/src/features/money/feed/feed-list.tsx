import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList } from '@/components/grouped-list';
import { useFormatters } from '@/i18n/use-formatters';
import { useRefresh } from '@/state/hooks/use-sync-status';

import { useHomeCurrency } from '../use-home-currency';
import { ExpenseRow } from './expense-row';
import { groupByMonth, type FeedEntry } from './feed-entries';
import { SettlementRow } from './settlement-row';

type FeedListProps = {
  /** Must not be a deferred value: FlashList keeps state from a render that React discards. */
  entries: readonly FeedEntry[];
  header?: ReactNode;
  emptyState: ReactElement;
  hasFab?: boolean;
};

function getEntryKey({ kind, row }: FeedEntry): string {
  return `${kind}:${row.id}`;
}

function getEntryType({ kind, row }: FeedEntry): string {
  return row.deletedAt === null ? kind : 'deleted';
}

function renderEntry(entry: FeedEntry): ReactElement {
  return entry.kind === 'expense' ? (
    <ExpenseRow expense={entry.row} />
  ) : (
    <SettlementRow settlement={entry.row} />
  );
}

/** Expenses and settlements by month, with each month's total. */
export function FeedList({
  entries,
  ...listProps
}: FeedListProps): ReactElement {
  const { t } = useTranslation('money');
  const { formatMonth } = useFormatters();
  const { formatAmount } = useHomeCurrency();
  const { refresh } = useRefresh();
  const sections = useMemo(
    () =>
      groupByMonth(entries).map(({ month, spentMinor, entries: items }) => ({
        key: month,
        items,
        header: {
          title: formatMonth(month),
          trailing:
            spentMinor > 0
              ? t('feed.spent', { amount: formatAmount(spentMinor) })
              : undefined,
        },
      })),
    [entries, formatAmount, formatMonth, t],
  );

  return (
    <GroupedList
      {...listProps}
      sections={sections}
      getItemKey={getEntryKey}
      getItemType={getEntryType}
      renderItem={renderEntry}
      onRefresh={refresh}
    />
  );
}
