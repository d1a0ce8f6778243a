import * as Notifications from 'expo-notifications';

import { pushDataSchema, type PushService } from '../notifications';
import {
  createNotificationPermission,
  subscribeToTaps,
} from './notification-center';

export function createDevicePush(channelName: string): PushService {
  // The server names this channel in its pushes.
  const permission = createNotificationPermission({
    id: 'announcements',
    name: channelName,
  });

  return {
    ...permission,

    async register() {
      if ((await permission.requestPermission()) !== 'granted') {
        return null;
      }
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
    },

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener(
        ({ request }) => {
          const result = pushDataSchema.safeParse(request.content.data);
          if (result.success) {
            listener(result.data);
          }
        },
      );
      return () => subscription.remove();
    },

    onOpen: (listener) => subscribeToTaps(pushDataSchema, listener),
  };
}
