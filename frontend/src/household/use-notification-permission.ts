import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PermissionStatus } from '@/services/notifications';
import { useServices } from '@/services/services-context';

interface NotificationPermissionState {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, and resolves to its result. */
  requestPermission: () => Promise<PermissionStatus>;
}

/** Reads the permission of `serviceName` without prompting. All callers share one value. */
export function useNotificationPermission(
  serviceName: 'push' | 'reminders',
): NotificationPermissionState {
  const services = useServices();
  const { connectivity } = services;
  const service = services[serviceName];
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission', serviceName],
    queryFn: () => service.getPermissionStatus(),
  });

  // The user can change the permission in the system settings.
  useEffect(
    () => connectivity.onForeground(() => void refetch()),
    [connectivity, refetch],
  );

  return {
    status,
    async requestPermission() {
      const result = await service.requestPermission();
      await refetch();
      return result;
    },
  };
}
