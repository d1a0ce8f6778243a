import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Api } from '@/api/api';
import { useToast } from '@/components/use-toast';
import { EmailStep } from '@/household/email-step';
import { MailedCodeStep } from '@/household/mailed-code-step';
import type { ScreenProps } from '@/navigation/params';
import { useApi } from '@/state/hooks/use-session';

import { useStoreMembership } from './use-membership';

async function sendStudentCode(api: Api, email: string): Promise<void> {
  await api.sendRequest((client) =>
    client.POST('/student/start', { body: { email } }),
  );
}

export function StudentEmailScreen({
  navigation,
}: ScreenProps<'StudentEmail'>): ReactElement {
  const { t } = useTranslation('membership');
  const api = useApi();

  async function startVerification(email: string): Promise<void> {
    await sendStudentCode(api, email);
    navigation.navigate('StudentCode', { email });
  }

  return (
    <EmailStep
      illustration="student"
      title={t('student.title')}
      message={t('student.message')}
      fieldLabel={t('student.emailLabel')}
      onSubmit={startVerification}
    />
  );
}

export function StudentCodeScreen({
  navigation,
  route,
}: ScreenProps<'StudentCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('membership');
  const api = useApi();
  const toast = useToast();
  const storeMembership = useStoreMembership();

  async function verifyCode(code: string): Promise<void> {
    storeMembership(
      await api.sendRequest((client) =>
        client.POST('/student/verify', { body: { code } }),
      ),
    );
    navigation.popTo('Membership');
    toast.showMessage(t('student.verified'));
  }

  return (
    <MailedCodeStep
      email={email}
      onVerify={verifyCode}
      onResend={() => sendStudentCode(api, email)}
    />
  );
}
