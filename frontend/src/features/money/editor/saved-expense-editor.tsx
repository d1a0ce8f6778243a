import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Expense } from '@/api/types';
import { Banner } from '@/components/banner';
import { useMembers } from '@/state/hooks/use-home';
import { useWrites } from '@/state/hooks/use-writes';

import { useFormerBalanceWarning } from '../balances/use-former-balance-warning';
import { useOngoingSeries } from '../series/use-ongoing-series';
import { useHomeCurrency } from '../use-home-currency';
import { listInvolvedUserIds, orderShares } from './cost';
import { ExpenseForm } from './expense-form';
import { toFormValues } from './expense-form-values';
import { createExpensePatch } from './expense-patch';
import type { ExpenseFormResult } from './expense-schema';

export function SavedExpenseEditor({
  expense,
}: {
  expense: Expense;
}): ReactElement {
  const { t } = useTranslation(['money', 'common']);
  const navigation = useNavigation();
  const { all, current, sortByJoinOrder } = useMembers();
  const { amountFormat } = useHomeCurrency();
  const { enqueueWithPhoto } = useWrites();
  const confirmFormerBalances = useFormerBalanceWarning();
  const series = useOngoingSeries(expense);
  // Comparing with the row as it was opened preserves other members' edits to untouched fields.
  const [original] = useState(() =>
    orderShares(
      expense,
      all.map(({ userId }) => userId),
    ),
  );

  async function updateExpense(result: ExpenseFormResult): Promise<void> {
    const body = createExpensePatch(original, result);
    const { pickedUri } = result.receipt;
    if (Object.keys(body).length > 0 || pickedUri !== null) {
      const isConfirmed = await confirmFormerBalances({
        before: expense,
        after: { ...expense, ...body },
        confirmLabel: t('common:save'),
      });
      if (!isConfirmed) return;
      await enqueueWithPhoto(
        { type: 'updateExpense', id: expense.id, body },
        pickedUri,
      );
    }
    navigation.goBack();
  }

  return (
    <ExpenseForm
      title={t('editor.editTitle')}
      scheduleKind={original.seriesId === null ? 'expense' : 'copy'}
      expense={expense}
      memberIds={sortByJoinOrder([
        ...current.map(({ userId }) => userId),
        ...listInvolvedUserIds(original),
      ])}
      initialValues={toFormValues(
        original,
        { date: original.date, repeatRule: 'none' },
        amountFormat,
      )}
      notice={
        series &&
        original.seriesId !== null && (
          <Banner icon="repeat" message={t('editor.onlyThis')} />
        )
      }
      isDeleted={expense.deletedAt !== null}
      onSave={updateExpense}
    />
  );
}
