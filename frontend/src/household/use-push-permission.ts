import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PermissionStatus } from '@/services/notifications';
import { useServices } from '@/services/services-context';

interface PushPermission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt. */
  requestPermission: () => Promise<void>;
}

/** Reads the notification permission without prompting. All callers share one value. */
export function usePushPermission(): PushPermission {
  const { push, connectivity } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.getPermissionStatus(),
  });

  // The user can change the permission in the system settings.
  useEffect(
    () => connectivity.onForeground(() => void refetch()),
    [connectivity, refetch],
  );

  return {
    status,
    async requestPermission() {
      await push.requestPermission();
      await refetch();
    },
  };
}
