import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { useToast } from '@/components/use-toast';
import { LIMITS } from '@/domain/limits';
import { truncateToCodePoints } from '@/domain/text';
import { useServices } from '@/services/services-context';
import { useApi, useSessionActions } from '@/state/hooks/use-session';

/** Renders nothing on a device without Sign in with Apple. */
export function AppleSignInButton(): ReactElement | null {
  const { t } = useTranslation('account');
  const { appleSignIn } = useServices();
  const api = useApi();
  const { signIn } = useSessionActions();
  const toast = useToast();

  async function signInWithApple(): Promise<void> {
    const { nonce } = await api.sendRequest((client) =>
      client.POST('/auth/apple/nonce'),
    );
    const credential = await appleSignIn.requestCredential(nonce);
    if (credential === null) return;

    // Apple provides the name only once, so a long one must not fail the request.
    const displayName =
      credential.displayName &&
      truncateToCodePoints(credential.displayName, LIMITS.displayName);
    const body = { ...credential, displayName, nonce };
    await signIn(
      await api.sendRequest((client) => client.POST('/auth/apple', { body })),
    );
  }

  const { data: isAvailable } = useQuery({
    queryKey: ['appleSignInAvailability'],
    queryFn: () => appleSignIn.isAvailable(),
  });
  const { mutate, isPending } = useMutation({
    mutationFn: signInWithApple,
    onError: toast.showError,
  });

  if (!isAvailable) return null;
  // Apple's own button has no loading state.
  return isPending ? (
    <Button
      variant="inverse"
      label={t('welcome.signingIn')}
      isLoading
      onPress={mutate}
    />
  ) : (
    <appleSignIn.Button onPress={() => mutate()} />
  );
}
