import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShoppingItem } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { GroupedList, type ListSection } from '@/components/grouped-list';
import { HomeStatus } from '@/household/home-status';
import { useFormatters } from '@/i18n/use-formatters';
import { useMembers } from '@/state/hooks/use-home';
import { usePreference } from '@/state/hooks/use-preference';
import { useRefresh } from '@/state/hooks/use-sync-status';

import { findLatestPurchaseBatch } from './expense-prefill';
import { groupPendingItems } from './item-groups';
import { ItemRow } from './item-row';
import { LiveIndicator } from './live-indicator';
import type { ItemActions } from './use-item-actions';
import type { ShoppingItems } from './use-shopping-items';

/** Purchases accumulate for years, and every tick lays out all of the listed ones again. */
const INITIAL_PURCHASED_LIMIT = 25;

type ItemListProps = {
  items: ShoppingItems;
  actions: ItemActions;
  onOpenMenu: (itemId: string) => void;
  emptyState: ReactElement;
};

function getItemId(item: ShoppingItem): string {
  return item.id;
}

export function ItemList({
  items: { pending, purchased },
  actions,
  onOpenMenu,
  emptyState,
}: ItemListProps): ReactElement {
  const { t } = useTranslation('shopping');
  const { formatNumber } = useFormatters();
  const { myId } = useMembers();
  const { refreshHome } = useRefresh();
  const [purchasedLimit, setPurchasedLimit] = useState(INITIAL_PURCHASED_LIMIT);
  const [isExpanded, setIsExpanded] = usePreference<boolean>(
    'shopping.isPurchasedExpanded',
    true,
  );

  const pendingSections = groupPendingItems(pending).map(
    ({ key, items }, index): ListSection<ShoppingItem> => ({
      key,
      items,
      header: {
        title: t(key === 'urgent' ? key : `categories.${key}`),
        tone: key === 'urgent' ? 'error' : undefined,
        trailing: index === 0 && <LiveIndicator />,
      },
    }),
  );
  const purchasedSection: ListSection<ShoppingItem> = {
    key: 'purchased',
    items: isExpanded ? purchased.slice(0, purchasedLimit) : [],
    header: {
      title: t('purchased.title', { total: formatNumber(purchased.length) }),
      collapse: { isExpanded, onToggle: () => setIsExpanded(!isExpanded) },
      action: {
        label: t('purchased.addAsExpense'),
        onPress: () =>
          actions.openExpenseEditor(findLatestPurchaseBatch(purchased, myId)),
      },
    },
  };
  const hasPurchases = purchased.length > 0;

  return (
    <GroupedList
      sections={
        hasPurchases ? [...pendingSections, purchasedSection] : pendingSections
      }
      getItemKey={getItemId}
      renderItem={(item) => (
        <ItemRow itemId={item.id} actions={actions} onOpenMenu={onOpenMenu} />
      )}
      onRefresh={refreshHome}
      emptyState={emptyState}
      header={
        <>
          <HomeStatus />
          {hasPurchases && pending.length === 0 && (
            <EmptyState
              isCompact
              illustration="shopping"
              title={t('allPurchased.title')}
              message={t('allPurchased.message')}
            />
          )}
        </>
      }
      footer={
        isExpanded && purchased.length > purchasedLimit ? (
          <Button
            variant="text"
            label={t('purchased.showMore')}
            onPress={() => setPurchasedLimit(purchasedLimit * 2)}
          />
        ) : (
          pending.length > 0 && (
            <AppText variant="caption" align="center">
              {t('menuHint')}
            </AppText>
          )
        )
      }
    />
  );
}
