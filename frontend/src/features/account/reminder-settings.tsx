import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useConfirm } from '@/components/confirm-provider';
import { IconTile } from '@/components/icon-tile';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { useToast } from '@/components/use-toast';
import { useServices } from '@/services/services-context';
import { usePreference } from '@/state/hooks/use-preference';

interface ReminderPermission {
  isDenied: boolean;
  /** Resolves to whether the permission is granted, and explains a refusal. */
  requestPermission: () => Promise<boolean>;
}

function useReminderPermission(): ReminderPermission {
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

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation('account');
  const toast = useToast();
  const { openSettings } = useServices();
  const { isDenied, requestPermission } = useReminderPermission();
  const [hasChoreReminders, setHasChoreReminders] = usePreference<boolean>(
    'reminders.chores',
    false,
  );
  const [hasMeetingReminders, setHasMeetingReminders] = usePreference<boolean>(
    'reminders.meetings',
    false,
  );

  function changeSetting(
    isOn: boolean,
    setPreference: (isOn: boolean) => void,
  ): void {
    if (isOn) {
      requestPermission().then(setPreference, toast.showError);
    } else {
      setPreference(false);
    }
  }

  return (
    <Section title={t('reminders.title')}>
      {isDenied && (hasChoreReminders || hasMeetingReminders) && (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          title={t('reminders.deniedTitle')}
          action={{
            label: t('reminders.openSettings'),
            onPress: () => void openSettings().catch(toast.showError),
          }}
        />
      )}
      <RowGroup>
        <SwitchRow
          title={t('reminders.chores')}
          subtitle={t('reminders.choresHint')}
          leading={<IconTile icon="check-circle-outline" tone="success" />}
          value={hasChoreReminders}
          onChange={(isOn) => changeSetting(isOn, setHasChoreReminders)}
        />
        <SwitchRow
          title={t('reminders.meetings')}
          subtitle={t('reminders.meetingsHint')}
          leading={<IconTile icon="account-group-outline" />}
          value={hasMeetingReminders}
          onChange={(isOn) => changeSetting(isOn, setHasMeetingReminders)}
        />
      </RowGroup>
    </Section>
  );
}
