import { useEffect } from 'react';

import { useNotificationPermission } from '@/household/use-notification-permission';
import { useServices } from '@/services/services-context';
import { useApi } from '@/state/hooks/use-session';
import { useIsDeviceOffline } from '@/state/hooks/use-sync-status';

/** Keeps the session's push token current once the permission is granted. It never prompts. */
export function PushRegistration(): null {
  const { push, connectivity } = useServices();
  const api = useApi();
  const { status } = useNotificationPermission('push');
  const isOffline = useIsDeviceOffline();

  useEffect(() => {
    if (status !== 'granted' || isOffline) return;
    let uploadedToken: string | null = null;

    async function uploadToken(): Promise<void> {
      const registration = await push.register();
      if (registration === null || registration.token === uploadedToken) return;
      await api.sendRequest((client) =>
        client.PUT('/me/push-token', { body: registration }),
      );
      uploadedToken = registration.token;
    }

    function startUpload(): void {
      // The feed works without pushes, and the next foreground or reconnection retries.
      uploadToken().catch(() => undefined);
    }

    startUpload();
    // The platform can replace the token at any time.
    return connectivity.onForeground(startUpload);
  }, [api, connectivity, isOffline, push, status]);

  return null;
}
