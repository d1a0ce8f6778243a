import { createContext, use, type Context } from 'react';

import type { ReadonlyObservable } from './observable';
import type { SessionManager } from './session/session-manager';
import type { UserSession } from './session/user-session';
import type { HomeStore } from './sync/home-store';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const UserSessionContext = createContext<UserSession | null>(null);
export const HomeStoreContext = createContext<HomeStore | null>(null);
/** Null outside an `UpdateBoundary`. */
export const IsPausedContext =
  createContext<ReadonlyObservable<boolean> | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'a StateProvider');
}

export function useUserSession(): UserSession {
  return useRequiredContext(UserSessionContext, 'a signed-in user');
}

export function useHomeStore(): HomeStore {
  return useRequiredContext(HomeStoreContext, 'a selected home');
}

function useRequiredContext<Value>(
  context: Context<Value | null>,
  requirement: string,
): Value {
  const value = use(context);
  if (value === null) throw new Error(`this hook requires ${requirement}`);
  return value;
}
