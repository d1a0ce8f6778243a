import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, type ListSection } from '@/components/grouped-list';
import type { SectionHeaderProps } from '@/components/section';
import { useFormatters } from '@/i18n/use-formatters';
import { useRefresh } from '@/state/hooks/use-sync-status';

import { useHomeCurrency } from '../use-home-currency';
import { ExpenseRow } from './expense-row';
import { getRowKind } from './feed-filter';
import {
  isExpense,
  sortFeedRows,
  sumExpenses,
  type FeedMonth,
  type FeedRow,
} from './feed-months';
import { SettlementRow } from './settlement-row';

type FeedListProps = {
  /** Must not be a deferred value: FlashList keeps state from a render that React discards. */
  months: readonly FeedMonth[];
  header?: ReactNode;
  emptyState: ReactElement;
  hasFab?: boolean;
};

/** `GroupedList` reads only its first sections, so the getters do no work for older months. */
function createLazySection(
  feedMonth: FeedMonth,
  createHeader: (feedMonth: FeedMonth) => SectionHeaderProps,
): ListSection<FeedRow> {
  return {
    key: feedMonth.month,
    get header() {
      return createHeader(feedMonth);
    },
    get items() {
      return sortFeedRows(feedMonth.rows);
    },
  };
}

function getRowKey(row: FeedRow): string {
  return `${isExpense(row) ? 'expense' : 'settlement'}:${row.id}`;
}

function renderRow(row: FeedRow): ReactElement {
  return isExpense(row) ? (
    <ExpenseRow expense={row} />
  ) : (
    <SettlementRow settlement={row} />
  );
}

/** Expenses and settlements by month, with each month's total. */
export function FeedList({
  months,
  ...listProps
}: FeedListProps): ReactElement {
  const { t } = useTranslation('money');
  const { formatMonth } = useFormatters();
  const { formatAmount } = useHomeCurrency();
  const { refreshHome } = useRefresh();
  const sections = useMemo(() => {
    function createHeader({ month, rows }: FeedMonth): SectionHeaderProps {
      const spentMinor = sumExpenses(rows);
      return {
        title: formatMonth(month),
        trailing:
          spentMinor > 0
            ? t('feed.spent', { amount: formatAmount(spentMinor) })
            : undefined,
      };
    }
    return months.map((month) => createLazySection(month, createHeader));
  }, [months, formatAmount, formatMonth, t]);

  return (
    <GroupedList
      {...listProps}
      sections={sections}
      getItemKey={getRowKey}
      getItemType={getRowKind}
      renderItem={renderRow}
      onRefresh={refreshHome}
    />
  );
}
