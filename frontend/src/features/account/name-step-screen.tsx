import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/use-toast';
import { StepScreen } from '@/household/step-screen';
import {
  useProfileActions,
  useSessionActions,
} from '@/state/hooks/use-session';

import { NameField, useNameForm } from './name-form';

export function NameStepScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const toast = useToast();
  const { updateProfile } = useProfileActions();
  const { signOut } = useSessionActions();
  const { control, handleSubmit } = useNameForm();
  const { isSubmitting } = useFormState({ control });

  function submitName(): void {
    handleSubmit(updateProfile)().catch(toast.showError);
  }

  return (
    <StepScreen
      leading={{
        icon: 'arrow-left',
        label: t('signOut.action'),
        onPress: () => void signOut().catch(toast.showError),
      }}
      illustration="house"
      title={t('name.stepTitle')}
      message={t('name.stepMessage')}
      offlineMessage={t('name.needsConnection')}
      submitAction={{
        label: t('common:continue'),
        isLoading: isSubmitting,
        onPress: submitName,
      }}
    >
      <NameField control={control} onSubmitEditing={submitName} />
    </StepScreen>
  );
}
