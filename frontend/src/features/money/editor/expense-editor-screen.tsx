import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRowScreen } from '@/household/missing-row-screen';
import type { ScreenProps } from '@/navigation/params';
import { useRow } from '@/state/hooks/use-rows';
import { useHomeLoadState } from '@/state/hooks/use-sync-status';

import { NewExpenseEditor } from './new-expense-editor';
import { SavedExpenseEditor } from './saved-expense-editor';

export function ExpenseEditorScreen({
  route: { params: { expenseId, prefill } = {} },
}: ScreenProps<'ExpenseEditor'>): ReactElement {
  const { t } = useTranslation('money');
  const expense = useRow('expenses', expenseId);
  const { status } = useHomeLoadState();

  if (expense) return <SavedExpenseEditor expense={expense} />;
  if (expenseId) return <MissingRowScreen title={t('editor.editTitle')} />;
  return status === 'ready' ? (
    <NewExpenseEditor {...prefill} />
  ) : (
    <MissingRowScreen title={t('editor.newTitle')} />
  );
}
