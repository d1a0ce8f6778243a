import type { ZodType } from 'zod';

import type { NotificationPermission } from '@/services/notifications';
import type { Unsubscribe } from '@/services/subscription';

import { type DevStore, observeState } from './dev-store';

export function createFakePermission(store: DevStore): NotificationPermission {
  return {
    getPermissionStatus: async () => store.getState().notificationPermission,

    async requestPermission() {
      const { notificationPermission, notificationPromptAnswer } =
        store.getState();
      if (notificationPermission === 'undetermined') {
        store.updateState({ notificationPermission: notificationPromptAnswer });
      }
      return store.getState().notificationPermission;
    },
  };
}

export function subscribeToFakeTaps<Data>(
  store: DevStore,
  schema: ZodType<Data>,
  listener: (data: Data) => void,
): Unsubscribe {
  return observeState(store, ({ unhandledTap }) => {
    const result = schema.safeParse(unhandledTap);
    if (result.success) {
      store.updateState({ unhandledTap: null });
      listener(result.data);
    }
  });
}
