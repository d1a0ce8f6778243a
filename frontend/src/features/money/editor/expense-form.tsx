import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import {
  useController,
  useForm,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Expense } from '@/api/types';
import { FormTextField } from '@/components/form-text-field';
import type { IconButtonProps } from '@/components/icon-button';
import { LIMITS } from '@/domain/limits';
import { RowEditorScreen } from '@/household/row-editor-screen';
import { useToday } from '@/state/hooks/use-today';

import { parseAmountOrZero } from '../amount-schema';
import { FormAmountField } from '../form-amount-field';
import { useHomeCurrency } from '../use-home-currency';
import { CategoryField } from './category-field';
import type { ExpenseFormValues } from './expense-form-values';
import { createExpenseSchema, type ExpenseFormResult } from './expense-schema';
import { ReceiptField } from './receipt-field';
import type { ScheduleKind } from './schedule';
import { ScheduleFields } from './schedule-fields';
import { resolveSplit } from './split-draft';
import { SplitFields } from './split-fields';
import { SplitStatus } from './split-status';

type ExpenseFormProps = Pick<
  ComponentProps<typeof RowEditorScreen>,
  'title' | 'destructiveAction'
> & {
  /** Read on the first render only. */
  initialValues: ExpenseFormValues;
  /** Those who can pay or take part, in join order. */
  memberIds: readonly string[];
  scheduleKind: ScheduleKind;
  /** The saved expense, whose receipt the form shows. */
  expense?: Expense;
  notice?: ReactNode;
  /** Whether the row was deleted while the editor was open. */
  isDeleted?: boolean;
  onSave: (result: ExpenseFormResult) => Promise<void>;
};

/** The editor screen of an expense or a series. */
export function ExpenseForm({
  initialValues,
  memberIds,
  scheduleKind,
  expense,
  notice,
  isDeleted = false,
  onSave,
  ...screenProps
}: ExpenseFormProps): ReactElement {
  const { t, i18n } = useTranslation('money');
  const { amountFormat: format } = useHomeCurrency();
  const today = useToday();
  const [isReceiptSheetOpen, setIsReceiptSheetOpen] = useState(false);
  // Building it takes milliseconds, and the form renders on every keystroke.
  const schema = useMemo(
    () =>
      createExpenseSchema(i18n.t, { format, memberIds, scheduleKind, today }),
    [i18n.t, format, memberIds, scheduleKind, today],
  );
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(schema),
  });

  const { isDirty } = useFormState({ control });
  const amountText = useWatch({ control, name: 'amount' });
  const { field: splitField } = useController({ control, name: 'split' });
  const amountMinor = parseAmountOrZero(amountText, format);
  const split = resolveSplit(splitField.value, amountMinor, format);
  // Without a valid amount, Save stays enabled so that pressing it shows the amount's error.
  const isSplitBlocking = split.validationError !== null && amountMinor > 0;

  const receiptAction: IconButtonProps = {
    icon: 'camera-outline',
    label: t('receipt.add'),
    onPress: () => setIsReceiptSheetOpen(true),
  };

  return (
    <RowEditorScreen
      {...screenProps}
      actions={scheduleKind === 'series' ? [] : [receiptAction]}
      hasChanges={isDirty}
      isDeleted={isDeleted}
      isSubmitDisabled={isSplitBlocking}
      onSubmit={handleSubmit(onSave)}
      footer={
        <SplitStatus
          method={splitField.value.method}
          amountMinor={amountMinor}
          split={split}
        />
      }
    >
      {!isDeleted && notice}
      <FormAmountField
        control={control}
        name="amount"
        autoFocus={initialValues.amount === ''}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('title')}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('editor.title')}
        limit={LIMITS.title}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <CategoryField control={control} />
      <ScheduleFields
        control={control}
        kind={scheduleKind}
        memberIds={memberIds}
      />
      <ReceiptField
        control={control}
        expense={expense}
        isSheetOpen={isReceiptSheetOpen}
        onSheetOpenChange={setIsReceiptSheetOpen}
      />
      <SplitFields
        memberIds={memberIds}
        amountMinor={amountMinor}
        draft={splitField.value}
        split={split}
        onChange={splitField.onChange}
      />
    </RowEditorScreen>
  );
}
