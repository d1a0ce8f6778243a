import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/amount-field';
import { useHome } from '@/state/hooks/use-home';

type FormAmountFieldProps<Values extends FieldValues, Output> = Pick<
  ComponentProps<typeof AmountField>,
  'autoFocus' | 'returnKeyType' | 'onSubmitEditing' | 'submitBehavior'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FormAmountFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation('money');
  const { currency } = useHome();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <AmountField
      {...inputProps}
      ref={ref}
      label={t('amount.label')}
      currency={currency}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
