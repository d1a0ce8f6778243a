import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Expense, ExpenseSeries } from '@/api/types';
import { Chip, ChipRow } from '@/components/chip';
import type { IconButtonProps } from '@/components/icon-button';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { RowValue } from '@/components/row-value';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { MemberAvatar } from '@/household/member-avatar';
import { MissingRowScreen } from '@/household/missing-row-screen';
import { RowPhoto } from '@/household/row-photo';
import { useMemberName } from '@/household/use-member-name';
import { useWriteGuard } from '@/household/use-write-guard';
import { useFormatters } from '@/i18n/use-formatters';
import type { ScreenProps } from '@/navigation/params';
import { useMembers } from '@/state/hooks/use-home';
import { useRowPhoto } from '@/state/hooks/use-photo';
import { useRow } from '@/state/hooks/use-rows';

import { CATEGORY_TILES } from '../categories';
import { orderShares } from '../editor/cost';
import { EditScopeSheet } from '../series/edit-scope-sheet';
import { useOngoingSeries } from '../series/use-ongoing-series';
import { useHomeCurrency } from '../use-home-currency';
import { DetailBody } from './detail-body';
import { HistorySection } from './history-section';

type ExpenseProps = { expense: Expense };

function SeriesChip({ series }: { series?: ExpenseSeries }): ReactElement {
  const { t } = useTranslation('money');
  const { formatDate } = useFormatters();

  if (!series) return <Chip icon="repeat-off" label={t('detail.stopped')} />;
  if (series.status === 'paused') {
    return (
      <Chip icon="repeat" tone="warning" label={t('series.needsReview')} />
    );
  }
  return (
    <Chip
      icon="repeat"
      label={t('detail.repeats', {
        rule: t(`repeat.${series.repeatRule}`),
        date: formatDate(series.nextRunOn, 'short'),
      })}
    />
  );
}

function ShareSection({ expense }: ExpenseProps): ReactElement {
  const { t } = useTranslation(['money', 'common']);
  const { all, findMember } = useMembers();
  const { formatAmount } = useHomeCurrency();
  const getMemberName = useMemberName();
  const { shares } = orderShares(
    expense,
    all.map(({ userId }) => userId),
  );

  return (
    <Section title={t(`detail.${expense.splitMode}`)}>
      <RowGroup>
        {shares.map(({ userId, shareMinor }) => {
          const member = findMember(userId);
          // A deleted account is already named "Former member".
          const hasLeft = member?.isFormer && member.displayName !== '';
          return (
            <ListRow
              key={userId}
              title={getMemberName(userId)}
              subtitle={hasLeft && t('common:formerMember')}
              leading={<MemberAvatar userId={userId} />}
              trailing={<RowValue value={formatAmount(shareMinor)} />}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

function ReceiptSection({ expense }: ExpenseProps): ReactElement | null {
  const { t } = useTranslation('money');
  const { status } = useRowPhoto(expense, 'full');

  if (status === 'none') return null;
  return (
    <Section title={t('receipt.title')}>
      <RowPhoto row={expense} label={t('receipt.title')} size="wide" />
    </Section>
  );
}

function ExpenseDetail({ expense }: ExpenseProps): ReactElement {
  const { t } = useTranslation(['money', 'common']);
  const navigation = useNavigation();
  const { formatNamedDate } = useFormatters();
  const { canEdit } = useMembers();
  const getMemberName = useMemberName();
  const guardWrite = useWriteGuard();
  const series = useOngoingSeries(expense);
  const [isScopeSheetOpen, setIsScopeSheetOpen] = useState(false);

  const isEditable = expense.deletedAt === null && canEdit(expense.createdBy);
  // A series has the id of its first expense.
  const isGenerated =
    expense.seriesId !== null && expense.seriesId !== expense.id;
  const editAction: IconButtonProps = {
    icon: 'pencil-outline',
    label: t('common:edit'),
    onPress: () =>
      series && canEdit(series.createdBy)
        ? setIsScopeSheetOpen(true)
        : guardWrite(() =>
            navigation.navigate('ExpenseEditor', { expenseId: expense.id }),
          ),
  };

  return (
    <Screen
      title={t('detail.title')}
      leading="back"
      actions={isEditable ? [editAction] : []}
    >
      <DetailBody
        collection="expenses"
        row={expense}
        graphic={<IconTile {...CATEGORY_TILES[expense.category]} />}
        title={expense.title}
        caption={t('detail.paidBy', {
          name: getMemberName(expense.payerId),
          date: formatNamedDate(expense.date),
        })}
      >
        <ChipRow layout="center">
          <Chip label={t(`category.${expense.category}`)} />
          {expense.seriesId !== null && <SeriesChip series={series} />}
        </ChipRow>
        <ShareSection expense={expense} />
        <ReceiptSection expense={expense} />
        <HistorySection
          events={[
            {
              kind: isGenerated ? 'repeated' : 'added',
              userId: expense.createdBy,
              at: expense.createdAt,
            },
            {
              kind: 'changed',
              userId: expense.updatedBy,
              at: expense.updatedAt,
            },
            {
              kind: 'deleted',
              userId: expense.deletedBy,
              at: expense.deletedAt,
            },
          ]}
        />
      </DetailBody>
      {series && (
        <EditScopeSheet
          expense={expense}
          series={series}
          isVisible={isScopeSheetOpen}
          onClose={() => setIsScopeSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

export function ExpenseDetailScreen({
  route,
}: ScreenProps<'ExpenseDetail'>): ReactElement {
  const { t } = useTranslation('money');
  const expense = useRow('expenses', route.params.expenseId);

  return expense ? (
    <ExpenseDetail expense={expense} />
  ) : (
    <MissingRowScreen title={t('detail.title')} />
  );
}
