import * as Notifications from 'expo-notifications';

import {
  type Reminder,
  reminderDataSchema,
  type Reminders,
} from '../notifications';
import {
  type Channel,
  createChannel,
  createNotificationPermission,
  subscribeToTaps,
} from './notification-center';

const MAX_SCHEDULED_COUNT = 64;

async function replaceScheduled(
  channel: Channel,
  reminders: readonly Reminder[],
): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await createChannel(channel);

  const upcoming = reminders
    .filter(({ fireAt }) => fireAt.getTime() > Date.now())
    .sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime())
    .slice(0, MAX_SCHEDULED_COUNT);
  for (const { title, body, data, fireAt } of upcoming) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: channel.id,
      },
    });
  }
}

export function createDeviceReminders(channelName: string): Reminders {
  const channel = { id: 'reminders', name: channelName };
  let lastReplacement = Promise.resolve();

  return {
    ...createNotificationPermission(channel),

    replaceAll(reminders) {
      // Overlapping replacements would leave both sets scheduled.
      const runReplacement = (): Promise<void> =>
        replaceScheduled(channel, reminders);
      lastReplacement = lastReplacement.then(runReplacement, runReplacement);
      return lastReplacement;
    },

    onOpen: (listener) => subscribeToTaps(reminderDataSchema, listener),
  };
}
