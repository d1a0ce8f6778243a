import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { EmptyState } from '@/components/empty-state';
import { GroupedList } from '@/components/grouped-list';
import { Screen } from '@/components/screen';
import { HomeContent } from '@/household/home-content';
import { HomeStatus } from '@/household/home-status';
import { useMembers } from '@/state/hooks/use-home';
import { useRefresh } from '@/state/hooks/use-sync-status';

import { useAddExpenseAction } from '../use-add-expense-action';
import { SeriesOfferCard } from './series-offer-card';
import { SeriesRow } from './series-row';
import { useSeriesOffers } from './use-series-offers';
import { useSortedSeries } from './use-sorted-series';

export function SeriesListScreen(): ReactElement {
  const { t } = useTranslation('money');
  const { canEdit } = useMembers();
  const { active, paused } = useSortedSeries();
  const { offers, dismissOffers } = useSeriesOffers();
  const { refreshHome } = useRefresh();
  const addExpenseAction = useAddExpenseAction();

  const sections = [
    { key: 'paused', header: { title: t('series.paused') }, items: paused },
    { key: 'active', header: { title: t('series.upcoming') }, items: active },
  ].filter(({ items }) => items.length > 0);
  const canEditAll = [...paused, ...active].every(({ createdBy }) =>
    canEdit(createdBy),
  );

  return (
    <Screen title={t('series.title')} leading="back">
      <HomeContent>
        <GroupedList
          sections={sections}
          getItemKey={(series) => series.id}
          renderItem={(series) => <SeriesRow series={series} />}
          onRefresh={refreshHome}
          header={
            <>
              <HomeStatus />
              {offers.map((offer) => (
                <SeriesOfferCard
                  key={offer.row.id}
                  offer={offer}
                  onDismiss={() => dismissOffers([offer])}
                />
              ))}
            </>
          }
          footer={
            !canEditAll && (
              <AppText variant="caption" align="center">
                {t('series.permission')}
              </AppText>
            )
          }
          emptyState={
            <EmptyState
              illustration="calendar"
              title={t('series.emptyTitle')}
              message={t('series.emptyMessage')}
              action={addExpenseAction}
            />
          }
        />
      </HomeContent>
    </Screen>
  );
}
