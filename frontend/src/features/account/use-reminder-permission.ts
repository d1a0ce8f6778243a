import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/confirm-provider';
import { useServices } from '@/services/services-context';

interface ReminderPermission {
  isDenied: boolean;
  /** Resolves to whether the permission is granted, and explains a refusal. */
  requestPermission: () => Promise<boolean>;
}

export function useReminderPermission(): ReminderPermission {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  const { connectivity, openSettings, reminders } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => reminders.getPermissionStatus(),
  });

  // The permission changes in the system settings, while the app is in the background.
  useEffect(
    () => connectivity.onForeground(() => void refetch()),
    [connectivity, refetch],
  );

  async function requestPermission(): Promise<boolean> {
    const isGranted = (await reminders.requestPermission()) === 'granted';
    await refetch();
    if (isGranted) return true;

    const shouldOpenSettings = await confirm({
      title: t('reminders.deniedTitle'),
      message: t('reminders.deniedMessage'),
      confirmLabel: t('reminders.openSettings'),
      cancelLabel: t('reminders.notNow'),
    });
    if (shouldOpenSettings) await openSettings();
    return false;
  }

  return { isDenied: status === 'denied', requestPermission };
}
