import type { Reminder } from '../notifications';
import { createDevicePush } from './push';
import { createDeviceReminders } from './reminders';

interface SystemState {
  hasChannel: boolean;
  isGranted: boolean;
  isPromptAccepted: boolean;
  permissionRequestCount: number;
  launchData: object | null;
  scheduledTitles: string[];
}

const mockSystem = {} as SystemState;

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationChannelAsync: async () => void (mockSystem.hasChannel = true),
  // Like Android, shows no prompt before a channel exists.
  requestPermissionsAsync: async () => {
    mockSystem.permissionRequestCount += 1;
    return { granted: mockSystem.hasChannel && mockSystem.isPromptAccepted };
  },
  getPermissionsAsync: async () => ({ granted: mockSystem.isGranted }),
  getDevicePushTokenAsync: async () => ({ type: 'android', data: 'fcm-token' }),
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
  getLastNotificationResponse: () =>
    mockSystem.launchData && {
      notification: { request: { content: { data: mockSystem.launchData } } },
    },
  clearLastNotificationResponse: () => void (mockSystem.launchData = null),
  cancelAllScheduledNotificationsAsync: async () =>
    void (mockSystem.scheduledTitles = []),
  scheduleNotificationAsync: async ({ content }: { content: Reminder }) =>
    mockSystem.scheduledTitles.push(content.title),
}));

const HOUR_MS = 3_600_000;
const pushData = { homeId: 'home', announcementId: 'post' };
const reminderData = { homeId: 'home', choreId: 'chore' };
const push = createDevicePush('Announcements');
const reminders = createDeviceReminders('Reminders');

function createReminder(hoursFromNow: number): Reminder {
  const fireAt = new Date(Date.now() + hoursFromNow * HOUR_MS);
  return {
    title: `in ${hoursFromNow} h`,
    body: '',
    fireAt,
    data: reminderData,
  };
}

beforeEach(() => {
  Object.assign(mockSystem, {
    hasChannel: false,
    isGranted: false,
    isPromptAccepted: true,
    permissionRequestCount: 0,
    launchData: null,
    scheduledTitles: [],
  });
});

describe('push', () => {
  it("registers with the platform's own token", async () => {
    expect(await push.register()).toEqual({
      token: 'fcm-token',
      platform: 'android',
    });
  });

  it('does not register when the permission is refused', async () => {
    mockSystem.isPromptAccepted = false;

    expect(await push.register()).toBeNull();
  });

  it('does not request a permission that is already granted', async () => {
    mockSystem.isGranted = true;

    await push.register();

    expect(mockSystem.permissionRequestCount).toBe(0);
  });

  it('reports the tap that launched the app exactly once', () => {
    mockSystem.launchData = pushData;
    const listener = jest.fn();

    push.onOpen(listener);
    push.onOpen(listener);

    expect(listener.mock.calls).toEqual([[pushData]]);
  });

  it("leaves a reminder's tap to the reminders service", () => {
    mockSystem.launchData = reminderData;
    const reminderListener = jest.fn();

    push.onOpen(jest.fn());
    reminders.onOpen(reminderListener);

    expect(reminderListener).toHaveBeenCalledWith(reminderData);
  });
});

describe('reminders', () => {
  it('drops reminders in the past', async () => {
    await reminders.replaceAll([createReminder(-1), createReminder(1)]);

    expect(mockSystem.scheduledTitles).toEqual(['in 1 h']);
  });

  it('schedules the 64 earliest reminders', async () => {
    await reminders.replaceAll(
      Array.from({ length: 100 }, (_, index) => createReminder(100 - index)),
    );

    expect(mockSystem.scheduledTitles).toEqual(
      Array.from({ length: 64 }, (_, index) => `in ${index + 1} h`),
    );
  });

  it('keeps only the last of two overlapping replacements', async () => {
    await Promise.all([
      reminders.replaceAll([createReminder(1)]),
      reminders.replaceAll([createReminder(2)]),
    ]);

    expect(mockSystem.scheduledTitles).toEqual(['in 2 h']);
  });
});
