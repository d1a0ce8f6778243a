import * as Notifications from 'expo-notifications';
import type { ZodType } from 'zod';

import type {
  NotificationPermission,
  PermissionStatus,
} from '../notifications';
import type { Unsubscribe } from '../subscription';

/** An Android notification channel. The system settings display `name`. */
export interface Channel {
  id: string;
  name: string;
}

/** Without a handler, the system shows nothing while the app is in the foreground. */
export function enableForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
}

export async function createChannel({ id, name }: Channel): Promise<void> {
  await Notifications.setNotificationChannelAsync(id, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) {
    return 'granted';
  }
  // Android reports "denied" before the first prompt, so `status` cannot tell the two apart.
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createNotificationPermission(
  channel: Channel,
): NotificationPermission {
  return {
    getPermissionStatus: async () =>
      convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android shows the prompt only once a channel exists.
      await createChannel(channel);
      // On Android, even a needless request can pause and resume the app, so a
      // caller that runs on each return to the foreground would loop.
      if ((await Notifications.getPermissionsAsync()).granted) {
        return 'granted';
      }
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
  };
}

/** Reports taps on notifications whose data matches `schema`, and leaves the others alone. */
export function subscribeToTaps<Data>(
  schema: ZodType<Data>,
  listener: (data: Data) => void,
): Unsubscribe {
  function handleResponse(
    response: Notifications.NotificationResponse | null,
  ): void {
    const result = schema.safeParse(
      response?.notification.request.content.data,
    );
    if (result.success) {
      Notifications.clearLastNotificationResponse();
      listener(result.data);
    }
  }

  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  // The tap that launched the app precedes every listener.
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
