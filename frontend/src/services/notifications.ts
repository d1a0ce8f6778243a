import { z } from 'zod';

import type { Unsubscribe } from './subscription';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** Pushes and reminders share one system permission. */
export interface NotificationPermission {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<PermissionStatus>;
}

export const pushDataSchema = z.object({
  homeId: z.string(),
  announcementId: z.string(),
});
export type PushData = z.infer<typeof pushDataSchema>;

export interface PushRegistration {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushService extends NotificationPermission {
  /**
   * Requests the permission if it is undetermined. Resolves to null without
   * the permission, and rejects when the platform's gateway is unreachable.
   */
  register(): Promise<PushRegistration | null>;
  /** Reports pushes that arrive while the app is in the foreground. */
  onReceive(listener: (data: PushData) => void): Unsubscribe;
  /** Reports each tap once, including one that preceded the subscription. */
  onOpen(listener: (data: PushData) => void): Unsubscribe;
}

export const reminderDataSchema = z.union([
  z.object({ homeId: z.string(), choreId: z.string() }),
  z.object({ homeId: z.string(), eventId: z.string() }),
]);
export type ReminderData = z.infer<typeof reminderDataSchema>;

export interface Reminder {
  title: string;
  body: string;
  fireAt: Date;
  data: ReminderData;
}

/** Local notifications, which fire without a connection. */
export interface Reminders extends NotificationPermission {
  /**
   * Replaces every scheduled reminder. Past reminders are dropped, and only the
   * 64 earliest are kept, which is the limit on iOS.
   */
  replaceAll(reminders: readonly Reminder[]): Promise<void>;
  /** Reports each tap once, including one that preceded the subscription. */
  onOpen(listener: (data: ReminderData) => void): Unsubscribe;
}
