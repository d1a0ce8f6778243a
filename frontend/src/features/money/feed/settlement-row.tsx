import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settlement } from '@/api/types';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowValue } from '@/components/row-value';
import { useFormatters } from '@/i18n/use-formatters';

import { RowCaption } from '../row-caption';
import { getSettlementDate } from '../settlement/settlement-date';
import { useHomeCurrency } from '../use-home-currency';
import { useMemberPhrases } from '../use-member-phrases';
import { DeletedRow } from './deleted-row';

export const SettlementRow = memo(function SettlementRow({
  settlement,
}: {
  settlement: Settlement;
}): ReactElement {
  const { t } = useTranslation('money');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { formatAmount } = useHomeCurrency();
  const title = useMemberPhrases().describePayment(settlement);
  const date = getSettlementDate(settlement);

  function openDetail(): void {
    navigation.navigate('SettlementDetail', { settlementId: settlement.id });
  }

  if (settlement.deletedAt !== null) {
    return (
      <DeletedRow
        collection="settlements"
        row={settlement}
        title={title}
        date={date}
        onPress={openDetail}
      />
    );
  }
  return (
    <ListRow
      title={title}
      leading={<IconTile icon="swap-horizontal" tone="primary" />}
      subtitle={
        <RowCaption
          collection="settlements"
          id={settlement.id}
          parts={[t('settlement.title'), formatDate(date, 'short')]}
        />
      }
      trailing={<RowValue value={formatAmount(settlement.amountMinor)} />}
      onPress={openDetail}
    />
  );
});
