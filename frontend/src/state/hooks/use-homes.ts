import { useCallback, useMemo } from 'react';

import type { Home, HomeInput } from '@/api/types';

import { useUserSession } from '../contexts';
import type { RemovedHomeNotice } from '../session/account';
import { useObservable, useSelector } from './use-observable';
import { getLoadStatus, type LoadStatus } from './use-sync-status';

interface HomeList {
  homes: readonly Home[];
  selectedHomeId: string | null;
  status: LoadStatus;
  /** The failure of the latest load, or null. */
  error: unknown;
}

interface HomeActions {
  /** Null returns to the Home picker. An id that is not in the list selects nothing. */
  selectHome: (homeId: string | null) => void;
  /** Needs a connection, and selects the home. Keep `input.id` across retries. */
  createHome: (input: HomeInput) => Promise<Home>;
  /** Needs a connection, and selects the home. */
  joinHome: (code: string) => Promise<Home>;
  /** Never rejects: a failure shows in `useHomes().error`. */
  refreshHomes: () => Promise<void>;
}

const NO_HOMES: readonly Home[] = [];

export function useHomes(): HomeList {
  const session = useUserSession();
  const homes = useSelector(session.account, (account) => account.homes);
  const store = useObservable(session.homes.selectedStore);
  const error = useObservable(session.homes.listError);
  return {
    homes: homes ?? NO_HOMES,
    selectedHomeId: store?.homeId ?? null,
    status: getLoadStatus(homes !== null, error),
    error,
  };
}

export function useHomeActions(): HomeActions {
  const session = useUserSession();
  return useMemo(
    () => ({
      selectHome: (homeId) => session.homes.selectHome(homeId),
      createHome: (input) => session.createHome(input),
      joinHome: (code) => session.joinHome(code),
      refreshHomes: () => session.homes.refreshList().catch(() => undefined),
    }),
    [session],
  );
}

/** Returns the oldest notice that the user is no longer in a home, until it is dismissed. */
export function useRemovedHomeNotice(): [
  notice: RemovedHomeNotice | undefined,
  dismiss: () => void,
] {
  const { account } = useUserSession();
  const notice = useSelector(
    account,
    ({ removedHomeNotices }) => removedHomeNotices[0],
  );
  const dismiss = useCallback(
    () =>
      account.updateFields({
        removedHomeNotices: account.get().removedHomeNotices.slice(1),
      }),
    [account],
  );
  return [notice, dismiss];
}
