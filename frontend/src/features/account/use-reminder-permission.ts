import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/confirm-provider';
import { useNotificationPermission } from '@/household/use-notification-permission';
import { useServices } from '@/services/services-context';

interface ReminderPermission {
  isDenied: boolean;
  /** Resolves to whether the permission is granted, and explains a refusal. */
  requestPermission: () => Promise<boolean>;
}

export function useReminderPermission(): ReminderPermission {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  const { openSettings } = useServices();
  const permission = useNotificationPermission('reminders');

  async function requestPermission(): Promise<boolean> {
    const isGranted = (await permission.requestPermission()) === 'granted';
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

  return { isDenied: permission.status === 'denied', requestPermission };
}
