import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import {
  HomeStoreContext,
  SessionManagerContext,
  UserSessionContext,
} from './contexts';
import { useObservable } from './hooks/use-observable';
import type { ReadonlyObservable } from './observable';
import type { SessionManager } from './session/session-manager';

interface StateProviderProps {
  manager: SessionManager;
  children: ReactNode;
}

const NO_STORE: ReadonlyObservable<null> = {
  get: () => null,
  subscribe: () => () => undefined,
};

/** Runs `manager` while it is mounted, and provides the state hooks. */
export function StateProvider({
  manager,
  children,
}: StateProviderProps): ReactNode {
  useEffect(() => {
    void manager.restoreSession();
    return () => manager.suspendSession();
  }, [manager]);

  const state = useObservable(manager.state);
  // A screen can render once more while it closes after a sign-out or a removal from the home.
  const session = useLatestNonNull(
    state.status === 'signedIn' ? state.session : null,
  );
  const store = useLatestNonNull(
    useObservable(session?.homes.selectedStore ?? NO_STORE),
  );

  return (
    <QueryClientProvider client={manager.queryClient}>
      <SessionManagerContext value={manager}>
        <UserSessionContext value={session}>
          <HomeStoreContext
            value={store?.context === session?.context ? store : null}
          >
            {children}
          </HomeStoreContext>
        </UserSessionContext>
      </SessionManagerContext>
    </QueryClientProvider>
  );
}

function useLatestNonNull<Value>(value: Value | null): Value | null {
  const [latest, setLatest] = useState(value);
  if (value !== null && value !== latest) setLatest(value);
  return value ?? latest;
}
