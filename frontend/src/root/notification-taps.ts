import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import type { PushData, ReminderData } from '@/services/notifications';
import { useServices } from '@/services/services-context';
import { useHomeActions, useHomes } from '@/state/hooks/use-homes';

type NotificationTap = PushData | ReminderData;

interface NotificationOpenerProps {
  tap: NotificationTap;
  onHandled: () => void;
}

/** Returns the latest tap on a push or a reminder, until it is cleared. */
export function useNotificationTap(): [
  tap: NotificationTap | null,
  clearTap: () => void,
] {
  const { push, reminders } = useServices();
  const [tap, setTap] = useState<NotificationTap | null>(null);

  useEffect(() => push.onOpen(setTap), [push]);
  useEffect(() => reminders.onOpen(setTap), [reminders]);

  return [tap, useCallback(() => setTap(null), [])];
}

/** Opens the tapped row. Selecting its home first remounts this component in that home's navigator. */
export function NotificationOpener({
  tap,
  onHandled,
}: NotificationOpenerProps): null {
  const navigation = useNavigation();
  const { homes, selectedHomeId, status } = useHomes();
  const { selectHome } = useHomeActions();
  const isMember = homes.some(({ id }) => id === tap.homeId);
  const isOpen = selectedHomeId === tap.homeId;

  useEffect(() => {
    if (isOpen) {
      onHandled();
      if ('announcementId' in tap) {
        navigation.navigate('Announcements', {
          announcementId: tap.announcementId,
        });
      } else if ('choreId' in tap) {
        navigation.navigate('ChoreDetail', { choreId: tap.choreId });
      } else {
        navigation.navigate('EventDetail', { eventId: tap.eventId });
      }
    } else if (isMember) {
      selectHome(tap.homeId);
    } else if (status !== 'loading') {
      onHandled();
    }
  }, [isMember, isOpen, navigation, onHandled, selectHome, status, tap]);

  return null;
}
