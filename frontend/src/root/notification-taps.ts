import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import type { PushData, ReminderData } from '@/services/notifications';
import { useServices } from '@/services/services-context';
import { useHomeActions, useHomes } from '@/state/hooks/use-homes';

import { useCloseScreens } from './use-close-screens';

type NotificationTap = PushData | ReminderData;

interface NotificationOpenerProps {
  tap: NotificationTap;
  onTapChange: (tap: NotificationTap | null) => void;
}

/** Holds the latest tap on a push or a reminder, until it is set to null. */
export function useNotificationTap(): [
  tap: NotificationTap | null,
  setTap: (tap: NotificationTap | null) => void,
] {
  const { push, reminders } = useServices();
  const [tap, setTap] = useState<NotificationTap | null>(null);

  useEffect(() => push.onOpen(setTap), [push]);
  useEffect(() => reminders.onOpen(setTap), [reminders]);

  return [tap, setTap];
}

/** Opens the tapped row. Selecting another home remounts this component, which then opens the row there. */
export function NotificationOpener({
  tap,
  onTapChange,
}: NotificationOpenerProps): null {
  const navigation = useNavigation();
  const { homes, selectedHomeId, status } = useHomes();
  const { selectHome } = useHomeActions();
  const closeScreens = useCloseScreens();

  function openRow(): void {
    if ('announcementId' in tap) {
      navigation.navigate('Announcements', {
        announcementId: tap.announcementId,
      });
    } else if ('choreId' in tap) {
      navigation.navigate('ChoreDetail', { choreId: tap.choreId });
    } else {
      navigation.navigate('EventDetail', { eventId: tap.eventId });
    }
  }

  const handleTap = useEffectEvent(() => {
    onTapChange(null);
    if (tap.homeId === selectedHomeId) {
      openRow();
    } else if (homes.some(({ id }) => id === tap.homeId)) {
      closeScreens(() => {
        selectHome(tap.homeId);
        onTapChange(tap);
      });
    }
  });

  const isLoading = status === 'loading';
  useEffect(() => {
    if (!isLoading) handleTap();
  }, [isLoading, tap]);

  return null;
}
