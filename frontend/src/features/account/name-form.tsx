import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form-text-field';
import { LIMITS } from '@/domain/limits';
import { useUser } from '@/state/hooks/use-session';

import { createNameSchema, type NameValues } from './name-schema';

export function useNameForm(): UseFormReturn<NameValues> {
  const { t } = useTranslation();
  const { displayName } = useUser();
  return useForm({
    resolver: zodResolver(createNameSchema(t)),
    defaultValues: { displayName },
  });
}

interface NameFieldProps {
  control: Control<NameValues>;
  onSubmitEditing?: () => void;
}

export function NameField(props: NameFieldProps): ReactElement {
  const { t } = useTranslation('account');

  return (
    <FormTextField
      {...props}
      name="displayName"
      label={t('name.label')}
      limit={LIMITS.displayName}
      autoFocus
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
