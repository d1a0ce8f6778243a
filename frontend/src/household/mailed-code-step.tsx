import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { CodeField } from '@/components/code-field';
import { useToast } from '@/components/use-toast';

import { StepScreen } from './step-screen';
import { useCodeForm } from './use-code-form';
import { useCountdown } from './use-countdown';

const RESEND_DELAY_SECONDS = 30;

interface MailedCodeStepProps {
  email: string;
  onVerify: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
}

/** A screen that asks for the 6-digit code which was just mailed to `email`. */
export function MailedCodeStep({
  email,
  onVerify,
  onResend,
}: MailedCodeStepProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const toast = useToast();
  const [remainingSeconds, restartCountdown] =
    useCountdown(RESEND_DELAY_SECONDS);
  const form = useCodeForm({
    incompleteMessage: t('code.incomplete'),
    onSubmit: onVerify,
  });
  const resendMutation = useMutation({
    mutationFn: onResend,
    onError: toast.showError,
    onSuccess() {
      form.clearCode();
      restartCountdown();
      toast.showMessage(t('code.resent'));
    },
  });

  return (
    <StepScreen
      leading="back"
      illustration="mail"
      title={t('code.title')}
      message={t('code.message', { email })}
      offlineMessage={t('code.needsConnection')}
      submitAction={{
        label: t('common:continue'),
        isLoading: form.isSubmitting,
        onPress: form.submitForm,
      }}
    >
      <CodeField
        {...form.fieldProps}
        kind="numeric"
        label={t('code.label')}
        autoFocus
      />
      <Button
        variant="text"
        isCompact
        label={
          remainingSeconds > 0
            ? t('code.resendIn', { count: remainingSeconds })
            : t('code.resend')
        }
        isDisabled={remainingSeconds > 0}
        isLoading={resendMutation.isPending}
        onPress={() => resendMutation.mutate()}
      />
    </StepScreen>
  );
}
