import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Expense } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowValue } from '@/components/row-value';
import { useShortMemberName } from '@/household/use-short-member-name';
import { useFormatters } from '@/i18n/use-formatters';
import { useMembers } from '@/state/hooks/use-home';

import { CATEGORY_TILES } from '../categories';
import { getShareMinor } from '../own-share';
import { RowCaption } from '../row-caption';
import { useHomeCurrency } from '../use-home-currency';
import { DeletedRow } from './deleted-row';

type ExpenseProps = { expense: Expense };

/** What the expense means for the user: the part lent to others, or the user's share. */
function OwnInvolvement({ expense }: ExpenseProps): ReactElement {
  const { t } = useTranslation('money');
  const { myId } = useMembers();
  const { formatAmount } = useHomeCurrency();
  const shareMinor = getShareMinor(expense, myId);

  if (expense.payerId === myId && shareMinor < expense.amountMinor) {
    return (
      <RowValue
        value={formatAmount(expense.amountMinor - shareMinor)}
        caption={t('feed.lent')}
        color="success"
      />
    );
  }
  if (shareMinor === 0) {
    return <AppText variant="caption">{t('feed.notInvolved')}</AppText>;
  }
  return (
    <RowValue value={formatAmount(shareMinor)} caption={t('feed.share')} />
  );
}

export const ExpenseRow = memo(function ExpenseRow({
  expense,
}: ExpenseProps): ReactElement {
  const { t } = useTranslation('money');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { formatAmount } = useHomeCurrency();
  const getMemberName = useShortMemberName();

  function openDetail(): void {
    navigation.navigate('ExpenseDetail', { expenseId: expense.id });
  }

  if (expense.deletedAt !== null) {
    return (
      <DeletedRow
        collection="expenses"
        row={expense}
        title={expense.title}
        date={expense.date}
        onPress={openDetail}
      />
    );
  }
  return (
    <ListRow
      title={expense.title}
      titleAccessory={
        <>
          {expense.seriesId !== null && (
            <Icon name="repeat" size={15} label={t('feed.repeats')} />
          )}
          {(expense.receiptRef !== null || expense.receiptPending) && (
            <Icon name="paperclip" size={15} label={t('feed.hasReceipt')} />
          )}
        </>
      }
      leading={<IconTile {...CATEGORY_TILES[expense.category]} />}
      subtitle={
        <RowCaption
          collection="expenses"
          id={expense.id}
          parts={[
            t('feed.paid', {
              name: getMemberName(expense.payerId),
              amount: formatAmount(expense.amountMinor),
            }),
            formatDate(expense.date, 'short'),
          ]}
        />
      }
      trailing={<OwnInvolvement expense={expense} />}
      onPress={openDetail}
    />
  );
});
