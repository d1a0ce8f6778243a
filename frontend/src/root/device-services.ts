import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings, openURL } from 'expo-linking';

import { createI18n } from '@/i18n/create-i18n';
import { deviceAppleSignIn } from '@/services/device/apple-sign-in';
import { createStoreBilling } from '@/services/device/billing';
import { deviceClipboard } from '@/services/device/clipboard';
import { createDeviceConnectivity } from '@/services/device/connectivity';
import { deviceDocumentPicker } from '@/services/device/document-picker';
import { fetchFile } from '@/services/device/fetch-file';
import { generateId } from '@/services/device/generate-id';
import { deviceHaptics } from '@/services/device/haptics';
import { enableForegroundNotifications } from '@/services/device/notification-center';
import { devicePhotoFiles } from '@/services/device/photo-files';
import { devicePhotoPicker } from '@/services/device/photo-picker';
import { createDevicePush } from '@/services/device/push';
import { createDeviceReminders } from '@/services/device/reminders';
import { deviceSessionStore } from '@/services/device/session-store';
import { deviceSharing } from '@/services/device/sharing';
import { loadStoreModule } from '@/services/device/store-module';
import type { CrashReporter, Services, Settings } from '@/services/services';

import { NativeDateTimePicker } from './native-date-time-picker';

export function createDeviceServices(
  settings: Settings,
  crashReporter: CrashReporter,
): Services {
  const { t } = createI18n();
  enableForegroundNotifications();

  return {
    ...settings,
    sessionStore: deviceSessionStore,
    storage: AsyncStorage,
    generateId,
    connectivity: createDeviceConnectivity(settings.apiUrl),
    photoPicker: devicePhotoPicker,
    photoFiles: devicePhotoFiles,
    documentPicker: deviceDocumentPicker,
    fetchFile,
    sharing: deviceSharing,
    clipboard: deviceClipboard,
    haptics: deviceHaptics,
    openSettings,
    openUrl: async (url) => void (await openURL(url)),
    appleSignIn: deviceAppleSignIn,
    DateTimePicker: NativeDateTimePicker,
    push: createDevicePush(t('notificationChannels.announcements')),
    reminders: createDeviceReminders(t('notificationChannels.reminders')),
    billing: createStoreBilling(loadStoreModule(), crashReporter),
    crashReporter,
  };
}
