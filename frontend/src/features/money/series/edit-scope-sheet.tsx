import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Expense, ExpenseSeries } from '@/api/types';
import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { useRowPermissions } from '@/household/use-row-permissions';
import { useWriteGuard } from '@/household/use-write-guard';
import { useFormatters } from '@/i18n/use-formatters';

import { useStopSeries } from './use-stop-series';

type EditScopeSheetProps = {
  expense: Expense;
  series: ExpenseSeries;
  isVisible: boolean;
  onClose: () => void;
};

/** Asks whether an edit applies to one expense or to its series. */
export function EditScopeSheet({
  expense,
  series,
  ...sheetProps
}: EditScopeSheetProps): ReactElement {
  const { t } = useTranslation('money');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const guardWrite = useWriteGuard();
  const { canDelete } = useRowPermissions(series.createdBy);
  const stopSeries = useStopSeries();

  const stopAction: SheetAction = {
    icon: 'repeat-off',
    label: t('series.stop'),
    description: t('series.stopDescription'),
    isDestructive: true,
    onPress: () => void stopSeries(series),
  };

  return (
    <ActionSheet
      {...sheetProps}
      title={t('series.scopeTitle')}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('series.thisExpense'),
          description: t('series.thisExpenseDescription', {
            date: formatDate(expense.date, 'short'),
          }),
          onPress: () =>
            guardWrite(() =>
              navigation.navigate('ExpenseEditor', { expenseId: expense.id }),
            ),
        },
        {
          icon: 'repeat',
          label: t('series.future'),
          description: t('series.futureDescription', {
            date: formatDate(series.nextRunOn, 'short'),
          }),
          onPress: () =>
            guardWrite(() =>
              navigation.navigate('SeriesEditor', { seriesId: series.id }),
            ),
        },
        ...(canDelete ? [stopAction] : []),
      ]}
    />
  );
}
