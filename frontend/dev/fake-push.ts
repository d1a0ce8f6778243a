import { pushDataSchema, type PushService } from '@/services/notifications';

import type { RecordedPush } from './dev-state';
import type { DevStore } from './dev-store';
import {
  createFakePermission,
  subscribeToFakeTaps,
} from './fake-notification-center';

const POLL_INTERVAL_MS = 1000;

/** Copies the pushes that the dev server recorded for this device into `store`, until the app exits. */
export function startPushPolling(store: DevStore, apiUrl: string): void {
  async function fetchPushes(): Promise<void> {
    const response = await fetch(`${apiUrl}/dev/pushes`);
    const allPushes: RecordedPush[] = await response.json();
    const { pushToken, receivedPushes } = store.getState();
    const newPushes = allPushes.filter(
      ({ token, data }) =>
        token === pushToken &&
        !receivedPushes.some(
          (push) => push.data.announcementId === data.announcementId,
        ),
    );
    if (newPushes.length > 0) {
      store.updateState({ receivedPushes: [...receivedPushes, ...newPushes] });
    }
  }

  setInterval(() => {
    if (store.getState().pushToken !== null) {
      // Like a real gateway, deliver later to a device that is unreachable now.
      fetchPushes().catch(() => {});
    }
  }, POLL_INTERVAL_MS);
}

export function createFakePush(
  store: DevStore,
  generateId: () => string,
): PushService {
  const permission = createFakePermission(store);

  return {
    ...permission,

    async register() {
      if ((await permission.requestPermission()) !== 'granted') {
        return null;
      }
      const token = store.getState().pushToken ?? generateId();
      store.updateState({ pushToken: token });
      return { token, platform: 'ios' };
    },

    onReceive(listener) {
      let reportedCount = store.getState().receivedPushes.length;
      return store.subscribe(() => {
        const newPushes = store.getState().receivedPushes.slice(reportedCount);
        reportedCount += newPushes.length;
        newPushes.forEach(({ data }) => listener(data));
      });
    },

    onOpen: (listener) => subscribeToFakeTaps(store, pushDataSchema, listener),
  };
}
