import type { Api } from '@/api/api';

export async function sendSignInCode(api: Api, email: string): Promise<void> {
  await api.sendRequest((client) =>
    client.POST('/auth/email/start', { body: { email } }),
  );
}
