import type { ReactElement } from 'react';

import { MailedCodeStep } from '@/household/mailed-code-step';
import type { ScreenProps } from '@/navigation/params';
import { useApi, useSessionActions } from '@/state/hooks/use-session';

import { sendSignInCode } from './send-sign-in-code';

export function SignInCodeScreen({
  route,
}: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const api = useApi();
  const { signIn } = useSessionActions();

  async function verifyCode(code: string): Promise<void> {
    const session = await api.sendRequest((client) =>
      client.POST('/auth/email/verify', { body: { email, code } }),
    );
    await signIn(session);
  }

  return (
    <MailedCodeStep
      email={email}
      onVerify={verifyCode}
      onResend={() => sendSignInCode(api, email)}
    />
  );
}
