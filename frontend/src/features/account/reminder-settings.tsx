import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { IconTile } from '@/components/icon-tile';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { useToast } from '@/components/use-toast';
import { useServices } from '@/services/services-context';
import { usePreference } from '@/state/hooks/use-preference';

import { useReminderPermission } from './use-reminder-permission';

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
