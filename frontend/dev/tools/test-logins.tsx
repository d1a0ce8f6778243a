import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/chip';
import { useToast } from '@/components/use-toast';
import { useServices } from '@/services/services-context';
import { useApi, useSessionActions } from '@/state/hooks/use-session';

import { fetchMailedCode } from '../fetch-mailed-code';

const DEMO_NAMES = ['Maya', 'Jonas', 'Priya', 'Theo'];

/** Signs in as a member of the demo home through the real email routes. */
export function TestLogins(): ReactElement {
  const { apiUrl } = useServices();
  const api = useApi();
  const { signIn } = useSessionActions();
  const toast = useToast();

  async function signInAs(name: string): Promise<void> {
    const email = `${name.toLowerCase()}@example.com`;
    await api.sendRequest((client) =>
      client.POST('/auth/email/start', { body: { email } }),
    );
    const code = await fetchMailedCode(apiUrl, email);
    await signIn(
      await api.sendRequest((client) =>
        client.POST('/auth/email/verify', { body: { email, code } }),
      ),
    );
  }

  return (
    <ChipRow layout="center">
      {DEMO_NAMES.map((name) => (
        <Chip
          key={name}
          label={name}
          accessibilityLabel={`Test login as ${name}`}
          onPress={() => void signInAs(name).catch(toast.showError)}
        />
      ))}
    </ChipRow>
  );
}
