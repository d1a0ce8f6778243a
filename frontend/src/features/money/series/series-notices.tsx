import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/action';
import { Banner } from '@/components/banner';
import { useMemberName } from '@/household/use-member-name';
import { useFormatters } from '@/i18n/use-formatters';

import { SeriesOfferCard } from './series-offer-card';
import { useSeriesOffers } from './use-series-offers';
import { useSortedSeries } from './use-sorted-series';

/** Notices for paused series, and for members who could be added to a series. */
export function SeriesNotices(): ReactElement {
  const { t } = useTranslation('money');
  const navigation = useNavigation();
  const { formatNameList } = useFormatters();
  const getMemberName = useMemberName();
  const { paused } = useSortedSeries();
  const { offers, joinedUserIds, dismissOffers } = useSeriesOffers();

  const reviewAction: Action = {
    label: t('series.review'),
    onPress: () => navigation.navigate('SeriesList'),
  };

  return (
    <>
      {paused.length > 0 && (
        <Banner
          tone="warning"
          title={t('series.needsReview')}
          message={t('series.pausedCount', { count: paused.length })}
          action={reviewAction}
        />
      )}
      {offers.length === 1 && offers[0] && (
        <SeriesOfferCard
          offer={offers[0]}
          onDismiss={() => dismissOffers(offers)}
        />
      )}
      {offers.length > 1 && (
        <Banner
          icon="account-plus-outline"
          title={t('series.joined', {
            names: formatNameList(joinedUserIds.map(getMemberName)),
          })}
          message={t('series.joinedQuestion', { count: offers.length })}
          action={reviewAction}
        />
      )}
    </>
  );
}
