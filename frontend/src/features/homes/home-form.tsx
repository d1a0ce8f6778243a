import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useMemo } from 'react';
import {
  type Control,
  useController,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form-text-field';
import { FieldGroup } from '@/components/picker-field';
import { SelectField } from '@/components/select-field';
import { LIMITS } from '@/domain/limits';

import { Footnote } from './footnote';
import { CURRENCY_OPTIONS, listTimeZoneOptions } from './home-field-options';
import { createHomeSchema, type HomeValues } from './home-schema';

export function useHomeForm(
  defaultValues: HomeValues,
): UseFormReturn<HomeValues> {
  const { t } = useTranslation();
  return useForm({ resolver: zodResolver(createHomeSchema(t)), defaultValues });
}

interface HomeFieldsProps {
  control: Control<HomeValues>;
  autoFocus?: boolean;
  isCurrencyLocked?: boolean;
}

export function HomeFields({
  control,
  autoFocus,
  isCurrencyLocked,
}: HomeFieldsProps): ReactElement {
  const { t } = useTranslation('homes');
  const { t: translateError } = useTranslation('errors');
  const currency = useController({ control, name: 'currency' });
  const timeZone = useController({ control, name: 'timeZone' });
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions(timeZone.field.value, t),
    [timeZone.field.value, t],
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
        limit={LIMITS.homeName}
        autoFocus={autoFocus}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FieldGroup error={currency.fieldState.error?.message}>
        <SelectField
          label={t('fields.currency')}
          placeholder={t('fields.currencyPlaceholder')}
          searchLabel={t('fields.currencySearch')}
          options={CURRENCY_OPTIONS}
          value={currency.field.value}
          isDisabled={isCurrencyLocked}
          onChange={currency.field.onChange}
        />
      </FieldGroup>
      <Footnote>
        {isCurrencyLocked
          ? translateError('currency_locked')
          : t('fields.currencyHint')}
      </Footnote>
      <FieldGroup>
        <SelectField
          label={t('fields.timeZone')}
          searchLabel={t('fields.timeZoneSearch')}
          options={timeZoneOptions}
          value={timeZone.field.value}
          onChange={timeZone.field.onChange}
        />
      </FieldGroup>
      <Footnote>{t('fields.timeZoneHint')}</Footnote>
    </>
  );
}
