import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/params';
import { useRow } from '@/state/hooks/use-rows';
import { useHomeLoadState } from '@/state/hooks/use-sync-status';

import { MissingScreen } from '../missing-screen';
import { NewExpenseEditor } from './new-expense-editor';
import { SavedExpenseEditor } from './saved-expense-editor';

export function ExpenseEditorScreen({
  route: { params: { expenseId, prefill } = {} },
}: ScreenProps<'ExpenseEditor'>): ReactElement {
  const { t } = useTranslation('money');
  const expense = useRow('expenses', expenseId);
  const { status } = useHomeLoadState();

  if (expense) return <SavedExpenseEditor expense={expense} />;
  if (expenseId) return <MissingScreen title={t('editor.editTitle')} />;
  return status === 'ready' ? (
    <NewExpenseEditor {...prefill} />
  ) : (
    <MissingScreen title={t('editor.newTitle')} />
  );
}
