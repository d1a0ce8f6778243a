import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { useFormatters } from '@/i18n/use-formatters';

import { useSortedSeries } from './use-sorted-series';

/** Names the next repeating bill and opens the list of all of them. */
export function SeriesShortcut(): ReactElement | null {
  const { t } = useTranslation('money');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const [nextSeries] = useSortedSeries().active;

  if (!nextSeries) return null;
  return (
    <RowGroup>
      <ListRow
        hasChevron
        title={t('series.title')}
        subtitle={t('series.upNext', {
          title: nextSeries.title,
          date: formatDate(nextSeries.nextRunOn, 'short'),
        })}
        leading={<IconTile icon="repeat" />}
        onPress={() => navigation.navigate('SeriesList')}
      />
    </RowGroup>
  );
}
