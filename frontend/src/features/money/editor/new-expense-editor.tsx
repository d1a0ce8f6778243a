import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useToast } from '@/components/use-toast';
import { formatAmountInput } from '@/domain/amount';
import type { ExpensePrefill } from '@/navigation/money-params';
import { useServices } from '@/services/services-context';
import { useHome, useMembers } from '@/state/hooks/use-home';
import { useToday } from '@/state/hooks/use-today';
import { useWrites } from '@/state/hooks/use-writes';

import { useHomeCurrency } from '../use-home-currency';
import { createDefaultDraft } from './default-split';
import { ExpenseForm } from './expense-form';
import { UNCHANGED_RECEIPT } from './expense-form-values';
import type { ExpenseFormResult } from './expense-schema';

export function NewExpenseEditor({
  title = '',
  amountMinor,
  category = 'other',
}: ExpensePrefill): ReactElement {
  const { t } = useTranslation('money');
  const navigation = useNavigation();
  const { haptics } = useServices();
  const toast = useToast();
  const { defaultSplit } = useHome();
  const { current, myId } = useMembers();
  const { amountFormat } = useHomeCurrency();
  const { enqueueWithPhoto, generateId } = useWrites();
  const today = useToday();
  const memberIds = current.map(({ userId }) => userId);

  async function createExpense({
    cost,
    receipt,
    ...schedule
  }: ExpenseFormResult): Promise<void> {
    const body = { id: generateId(), ...cost, ...schedule };
    await enqueueWithPhoto({ type: 'createExpense', body }, receipt.pickedUri);
    haptics.playSuccess();
    toast.showMessage(t('editor.added', { title: cost.title }));
    navigation.goBack();
  }

  return (
    <ExpenseForm
      title={t('editor.newTitle')}
      scheduleKind="expense"
      memberIds={memberIds}
      initialValues={{
        amount: amountMinor ? formatAmountInput(amountMinor, amountFormat) : '',
        title,
        category,
        payerId: myId,
        date: today,
        repeatRule: 'none',
        split: createDefaultDraft(defaultSplit, memberIds),
        receipt: UNCHANGED_RECEIPT,
      }}
      notice={
        memberIds.length === 1 && (
          <Banner icon="account-plus-outline" message={t('editor.alone')} />
        )
      }
      onSave={createExpense}
    />
  );
}
