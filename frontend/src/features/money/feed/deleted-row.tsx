import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Expense, Settlement } from '@/api/types';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowValue } from '@/components/row-value';
import { useFormatters } from '@/i18n/use-formatters';

import { RowCaption } from '../row-caption';
import { useHomeCurrency } from '../use-home-currency';
import { useMemberPhrases } from '../use-member-phrases';

type DeletedRowProps = {
  collection: 'expenses' | 'settlements';
  row: Expense | Settlement;
  title: string;
  date: string;
  onPress: () => void;
};

export function DeletedRow({
  collection,
  row,
  title,
  date,
  onPress,
}: DeletedRowProps): ReactElement {
  const { t } = useTranslation('money');
  const { formatDate } = useFormatters();
  const { formatAmount } = useHomeCurrency();
  const { getInlineName } = useMemberPhrases();

  return (
    <ListRow
      title={title}
      isStruckThrough
      leading={<IconTile icon="trash-can-outline" tone="neutral" />}
      subtitle={
        <RowCaption
          collection={collection}
          id={row.id}
          parts={[
            formatDate(date, 'short'),
            t('history.deleted', { name: getInlineName(row.deletedBy) }),
          ]}
        />
      }
      trailing={
        <RowValue
          value={formatAmount(row.amountMinor)}
          color="onSurfaceVariant"
        />
      }
      onPress={onPress}
    />
  );
}
