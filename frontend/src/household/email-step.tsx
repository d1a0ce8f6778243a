import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IllustrationName } from '@/components/illustrations/illustration';

import { EmailField, useEmailForm } from './email-form';
import { StepScreen } from './step-screen';

interface EmailStepProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  fieldLabel: string;
  onSubmit: (email: string) => Promise<void>;
}

/** A screen that asks for the address to which a code is mailed. */
export function EmailStep({
  fieldLabel,
  onSubmit,
  ...screenProps
}: EmailStepProps): ReactElement {
  const { t } = useTranslation('account');
  const form = useEmailForm(onSubmit);

  return (
    <StepScreen
      {...screenProps}
      leading="back"
      offlineMessage={t('email.needsConnection')}
      submitAction={{
        label: t('email.send'),
        isLoading: form.isSubmitting,
        onPress: form.submitForm,
      }}
    >
      <EmailField form={form} label={fieldLabel} autoFocus />
    </StepScreen>
  );
}
