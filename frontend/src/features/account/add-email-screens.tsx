import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Api } from '@/api/api';
import { useToast } from '@/components/use-toast';
import { EmailStep } from '@/household/email-step';
import { MailedCodeStep } from '@/household/mailed-code-step';
import type { ScreenProps } from '@/navigation/params';
import { useApi, useProfileActions } from '@/state/hooks/use-session';

async function sendLinkCode(api: Api, email: string): Promise<void> {
  await api.sendRequest((client) =>
    client.POST('/me/email/start', { body: { email } }),
  );
}

export function AddEmailScreen({
  navigation,
}: ScreenProps<'AddEmail'>): ReactElement {
  const { t } = useTranslation('account');
  const api = useApi();

  async function startLink(email: string): Promise<void> {
    await sendLinkCode(api, email);
    navigation.navigate('AddEmailCode', { email });
  }

  return (
    <EmailStep
      illustration="mail"
      title={t('profile.addEmail')}
      message={t('addEmail.message')}
      fieldLabel={t('email.label')}
      onSubmit={startLink}
    />
  );
}

export function AddEmailCodeScreen({
  navigation,
  route,
}: ScreenProps<'AddEmailCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('account');
  const api = useApi();
  const toast = useToast();
  const { setUser } = useProfileActions();

  async function verifyCode(code: string): Promise<void> {
    const user = await api.sendRequest((client) =>
      client.POST('/me/email/verify', { body: { email, code } }),
    );
    setUser(user);
    navigation.popTo('Account');
    toast.showMessage(t('addEmail.added'));
  }

  return (
    <MailedCodeStep
      email={email}
      onVerify={verifyCode}
      onResend={() => sendLinkCode(api, email)}
    />
  );
}
