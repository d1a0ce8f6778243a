import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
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
  const navigation = useNavigation();
  const { homes, selectedHomeId, status, error } = useHomes();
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
      {homes.map(({ id, name, currency, timeZone }) => {
        const isOpen = id === selectedHomeId;
        return (
          <ListRow
            key={id}
            title={name}
            subtitle={t('picker.homeSummary', {
              currency,
              city: getTimeZoneCity(timeZone),
            })}
            leading={<IconTile icon={isOpen ? 'home' : 'home-outline'} />}
            trailing={
              isOpen && <Badge label={t('picker.current')} tone="primary" />
            }
            hasChevron={!isOpen}
            onPress={() => (isOpen ? navigation.goBack() : selectHome(id))}
          />
        );
      })}
    </RowGroup>
  );
}
