import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { SkeletonList } from '@/components/skeleton-list';
import { useHomeActions, useHomes } from '@/state/hooks/use-homes';

import { getTimeZoneCity } from './time-zone-city';

export function HomeList(): ReactElement {
  const { t } = useTranslation('homes');
  const { homes, status, error } = useHomes();
  const { selectHome, refreshHomes } = useHomeActions();

  if (status === 'loading') {
    return <SkeletonList rowCount={2} />;
  }
  if (status === 'error') {
    return <ErrorState error={error} onRetry={() => void refreshHomes()} />;
  }
  if (homes.length === 0) {
    return (
      <EmptyState
        illustration="house"
        title={t('picker.emptyTitle')}
        message={t('picker.emptyMessage')}
      />
    );
  }
  return (
    <RowGroup>
      {homes.map(({ id, name, currency, timeZone }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={t('picker.homeSummary', {
            currency,
            city: getTimeZoneCity(timeZone),
          })}
          leading={<IconTile icon="home-outline" />}
          hasChevron
          onPress={() => selectHome(id)}
        />
      ))}
    </RowGroup>
  );
}
