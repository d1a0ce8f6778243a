import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExpenseSeries } from '@/api/types';
import { Badge } from '@/components/badge';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowValue } from '@/components/row-value';
import { RowStatus } from '@/household/row-status';
import { useWriteGuard } from '@/household/use-write-guard';
import { useFormatters } from '@/i18n/use-formatters';
import { useMembers } from '@/state/hooks/use-home';

import { CATEGORY_TILES } from '../categories';
import { RowCaption } from '../row-caption';
import { useHomeCurrency } from '../use-home-currency';
import { useMemberPhrases } from '../use-member-phrases';

export function SeriesRow({ series }: { series: ExpenseSeries }): ReactElement {
  const { t } = useTranslation('money');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { formatAmount } = useHomeCurrency();
  const { getInlineName } = useMemberPhrases();
  const canEdit = useMembers().canEdit(series.createdBy);
  const guardWrite = useWriteGuard();

  function openEditor(): void {
    guardWrite(() =>
      navigation.navigate('SeriesEditor', { seriesId: series.id }),
    );
  }

  return (
    <ListRow
      title={series.title}
      leading={<IconTile {...CATEGORY_TILES[series.category]} />}
      subtitle={
        series.status === 'paused' ? (
          <>
            <Badge tone="warning" label={t('series.needsReview')} />
            <RowStatus collection="expenseSeries" id={series.id} />
          </>
        ) : (
          <RowCaption
            collection="expenseSeries"
            id={series.id}
            parts={[
              t('series.next', { date: formatDate(series.nextRunOn, 'short') }),
              t('paidBy', { name: getInlineName(series.payerId) }),
            ]}
          />
        )
      }
      trailing={
        <RowValue
          value={formatAmount(series.amountMinor)}
          caption={t(`repeat.${series.repeatRule}`)}
        />
      }
      onPress={canEdit ? openEditor : undefined}
    />
  );
}
