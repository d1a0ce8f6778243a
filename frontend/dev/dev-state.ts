import type { Purchase, PurchaseResult } from '@/services/billing';
import type {
  PermissionStatus,
  PushData,
  ReminderData,
} from '@/services/notifications';

export const DEV_STATE_KEY = 'dev.state';

export interface RecordedPush {
  token: string;
  title: string;
  body: string;
  data: PushData;
}

export interface FakePurchase extends Purchase {
  status: 'pending' | 'approved' | 'finished';
}

export interface RecordedReminder {
  title: string;
  body: string;
  fireAt: string;
  data: ReminderData;
}

/** Controls the stand-ins and records their effects. The dev panel and tests read and write it. */
export interface DevState {
  /** A home to open as soon as the signed-in user's homes have loaded. */
  homeIdToOpen: string | null;

  /** `failing` rejects every call, and `unavailable` lists no products. */
  storeStatus: 'available' | 'unavailable' | 'failing';
  storeDelayMs: number;
  purchaseOutcome: Exclude<PurchaseResult['status'], 'unavailable'>;
  purchases: FakePurchase[];

  notificationPermission: PermissionStatus;
  /** The answer that the permission prompt receives. */
  notificationPromptAnswer: 'granted' | 'denied';
  pushToken: string | null;
  receivedPushes: RecordedPush[];
  /** A tap on a notification that the app has not handled yet. */
  unhandledTap: PushData | ReminderData | null;

  // Only the browser stand-ins use the remaining fields.
  sessionToken: string | null;
  retiredTokens: string[];
  isAirplaneMode: boolean;
  /** The system text size, where 2 is 200%. */
  fontScale: number;
  isPhotoPermissionDenied: boolean;
  /** Read at launch in a browser. Stores the app's data in IndexedDB instead of localStorage. */
  hasLargeStorage: boolean;
  isAppleSignInAvailable: boolean;
  appleSubject: string;
  scheduledReminders: RecordedReminder[];
  sharedTexts: string[];
  copiedText: string | null;
  /** Opening the system settings records `app-settings:`. */
  openedUrls: string[];
}

export const INITIAL_DEV_STATE: DevState = {
  homeIdToOpen: null,
  storeStatus: 'available',
  storeDelayMs: 0,
  purchaseOutcome: 'purchased',
  purchases: [],
  notificationPermission: 'undetermined',
  notificationPromptAnswer: 'granted',
  pushToken: null,
  receivedPushes: [],
  unhandledTap: null,
  sessionToken: null,
  retiredTokens: [],
  isAirplaneMode: false,
  fontScale: 1,
  isPhotoPermissionDenied: false,
  hasLargeStorage: false,
  isAppleSignInAvailable: true,
  appleSubject: 'dev-apple-user',
  scheduledReminders: [],
  sharedTexts: [],
  copiedText: null,
  openedUrls: [],
};

export function approvePendingPurchases(state: DevState): Partial<DevState> {
  return {
    purchases: state.purchases.map((purchase) =>
      purchase.status === 'pending'
        ? { ...purchase, status: 'approved' }
        : purchase,
    ),
  };
}
