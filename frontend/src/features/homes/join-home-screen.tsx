import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_LENGTH, CodeField } from '@/components/code-field';
import { useToast } from '@/components/use-toast';
import { StepScreen } from '@/household/step-screen';
import { useCodeForm } from '@/household/use-code-form';
import type { ScreenProps } from '@/navigation/params';
import { useHomeActions, useHomes } from '@/state/hooks/use-homes';

export function JoinHomeScreen({
  navigation,
  route,
}: ScreenProps<'JoinHome'>): ReactElement {
  const { t } = useTranslation('homes');
  const toast = useToast();
  const { selectedHomeId } = useHomes();
  const { joinHome } = useHomeActions();
  const linkedCode = route.params?.code?.slice(0, CODE_LENGTH);

  async function joinWithCode(code: string): Promise<void> {
    const home = await joinHome(code);
    // Opening any other home replaces the navigation history.
    if (home.id === selectedHomeId) navigation.popToTop();
    toast.showMessage(t('join.joined', { homeName: home.name }));
  }

  const form = useCodeForm({
    initialCode: linkedCode,
    incompleteMessage: t('join.incomplete'),
    onSubmit: joinWithCode,
  });

  return (
    <StepScreen
      leading="close"
      illustration="house"
      title={t(linkedCode ? 'join.invitedTitle' : 'join.title')}
      message={t(linkedCode ? 'join.invitedMessage' : 'join.message')}
      offlineMessage={t('join.needsConnection')}
      submitAction={{
        label: t('join.action'),
        isLoading: form.isSubmitting,
        onPress: form.submitForm,
      }}
    >
      <CodeField
        {...form.fieldProps}
        kind="alphanumeric"
        label={t('join.label')}
        autoFocus={!linkedCode}
        returnKeyType="join"
      />
    </StepScreen>
  );
}
