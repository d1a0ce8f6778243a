import { useCallback, useState } from 'react';

import { useHomeStore, useUserSession } from '../contexts';
import { useObservable, useSelector } from './use-observable';

/** `ready` as soon as there is data to show, even if a later load has failed. */
export type LoadStatus = 'loading' | 'ready' | 'error';

interface HomeLoadState {
  status: LoadStatus;
  /** The failure while `status` is `error`, and null otherwise. */
  error: unknown;
}

interface Refresh {
  isRefreshing: boolean;
  /** Syncs and sends the queue. Never rejects: a failure shows in `useIsOffline`. */
  refreshHome: () => Promise<void>;
}

export function getLoadStatus(hasData: boolean, error: unknown): LoadStatus {
  if (hasData) return 'ready';
  return error === null ? 'loading' : 'error';
}

export function useHomeLoadState(): HomeLoadState {
  const { snapshot, replica } = useHomeStore();
  const hasData = useSelector(
    snapshot,
    ({ confirmed }) => confirmed.epoch !== null,
  );
  const error = useSelector(replica.syncError, (syncError) =>
    hasData ? null : syncError,
  );
  return { status: getLoadStatus(hasData, error), error };
}

/** Whether the device has no connection. It needs no selected home. */
export function useIsDeviceOffline(): boolean {
  return !useObservable(useUserSession().isDeviceOnline);
}

/** Whether the device has no connection, or the home's latest sync or send has failed. */
export function useIsOffline(): boolean {
  const { replica, sender } = useHomeStore();
  const isDeviceOffline = useIsDeviceOffline();
  const hasSyncFailed = useSelector(
    replica.syncError,
    (error) => error !== null,
  );
  const hasSendFailed = useObservable(sender.task.hasFailed);
  return isDeviceOffline || hasSyncFailed || hasSendFailed;
}

export function useRefresh(): Refresh {
  const store = useHomeStore();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshHome = useCallback(async () => {
    setIsRefreshing(true);
    await store.refreshHome().catch(() => undefined);
    setIsRefreshing(false);
  }, [store]);
  return { isRefreshing, refreshHome };
}
