import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { type Control, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form-text-field';
import { useErrorMessage } from '@/i18n/use-error-message';

import { createEmailSchema, type EmailValues } from './email-schema';

interface EmailForm {
  control: Control<EmailValues>;
  isSubmitting: boolean;
  submitForm: () => void;
}

/** `onSubmit` receives the normalized address. Its rejection shows under the field. */
export function useEmailForm(
  onSubmit: (email: string) => Promise<void>,
): EmailForm {
  const { t } = useTranslation(['account', 'errors']);
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createEmailSchema(t)),
    defaultValues: { email: '' },
  });
  const { isSubmitting } = useFormState({ control });

  const submitValues = handleSubmit(({ email }) =>
    onSubmit(email).catch((error: unknown) =>
      setError('email', { message: getErrorMessage(error) }),
    ),
  );

  function submitForm(): void {
    // The return key stays enabled while the button shows its spinner.
    if (!isSubmitting) void submitValues();
  }

  return { control, isSubmitting, submitForm };
}

interface EmailFieldProps {
  form: EmailForm;
  label: string;
  autoFocus?: boolean;
}

export function EmailField({
  form,
  ...fieldProps
}: EmailFieldProps): ReactElement {
  return (
    <FormTextField
      {...fieldProps}
      control={form.control}
      name="email"
      icon="email-outline"
      isLabelHidden
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="send"
      onSubmitEditing={form.submitForm}
    />
  );
}
