import { subscribeToForeground } from '@/services/device/foreground';
import { reminderDataSchema } from '@/services/notifications';
import type { Services } from '@/services/services';

import { type DevStore, observeState } from './dev-store';
import {
  createFakePermission,
  subscribeToFakeTaps,
} from './fake-notification-center';

type RecordingServices = Pick<
  Services,
  | 'sessionStore'
  | 'connectivity'
  | 'clipboard'
  | 'haptics'
  | 'openSettings'
  | 'openUrl'
  | 'reminders'
>;

/** Stand-ins that only read and write `store`, so they run in a browser and in Jest alike. */
export function createRecordingServices(store: DevStore): RecordingServices {
  async function openUrl(url: string): Promise<void> {
    store.updateState({ openedUrls: [...store.getState().openedUrls, url] });
  }

  return {
    sessionStore: {
      getToken: async () => store.getState().sessionToken,
      setToken: async (sessionToken) => store.updateState({ sessionToken }),
      deleteToken: async () => store.updateState({ sessionToken: null }),
      getRetiredTokens: async () => store.getState().retiredTokens,
      setRetiredTokens: async (tokens) =>
        store.updateState({ retiredTokens: [...tokens] }),
    },
    connectivity: {
      onChange(listener) {
        let wasAirplaneMode: boolean | undefined;
        return observeState(store, ({ isAirplaneMode }) => {
          if (isAirplaneMode !== wasAirplaneMode) {
            wasAirplaneMode = isAirplaneMode;
            listener(!isAirplaneMode);
          }
        });
      },
      onForeground: subscribeToForeground,
    },
    clipboard: {
      copyText: async (copiedText) => store.updateState({ copiedText }),
    },
    haptics: { playSelection: () => {}, playSuccess: () => {} },
    openSettings: () => openUrl('app-settings:'),
    openUrl,
    reminders: {
      ...createFakePermission(store),
      replaceAll: async (reminders) =>
        store.updateState({
          scheduledReminders: reminders.map((reminder) => ({
            ...reminder,
            fireAt: reminder.fireAt.toISOString(),
          })),
        }),
      onOpen: (listener) =>
        subscribeToFakeTaps(store, reminderDataSchema, listener),
    },
  };
}
