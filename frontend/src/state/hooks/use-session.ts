import { useCallback, useMemo } from 'react';

import type { Api } from '@/api/api';
import type { ProfilePatch, Session, User } from '@/api/types';

import { useSessionManager, useUserSession } from '../contexts';
import type { SessionState } from '../session/session-manager';
import { useObservable, useSelector } from './use-observable';

interface SessionActions {
  /** Takes the response of a sign-in route. */
  signIn: (session: Session) => Promise<void>;
  /** Works offline, and erases unsent writes: warn first if `useUnsentCount` is above zero. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

interface ProfileActions {
  updateProfile: (patch: ProfilePatch) => Promise<void>;
  /** Stores a user that another route returned. */
  setUser: (user: User) => void;
}

export function useSessionStatus(): SessionState['status'] {
  return useObservable(useSessionManager().state).status;
}

/** Whether the user is signed out because the server ended the session. */
export function useHasSessionExpired(): boolean {
  const state = useObservable(useSessionManager().state);
  return state.status === 'signedOut' && state.hasExpired;
}

export function useSessionActions(): SessionActions {
  const manager = useSessionManager();
  return useMemo(
    () => ({
      signIn: (session) => manager.signIn(session),
      signOut: () => manager.signOut(),
      deleteAccount: () => manager.deleteAccount(),
    }),
    [manager],
  );
}

/** Returns the API with the user's token, or without one while signed out. */
export function useApi(): Api {
  const manager = useSessionManager();
  const state = useObservable(manager.state);
  return state.status === 'signedIn'
    ? state.session.context.api
    : manager.publicApi;
}

export function usePendingInviteCode(): [
  code: string | null,
  setCode: (code: string | null) => void,
] {
  const manager = useSessionManager();
  const setCode = useCallback(
    (code: string | null) => manager.setPendingInviteCode(code),
    [manager],
  );
  return [useObservable(manager.pendingInviteCode), setCode];
}

export function useUser(): User {
  return useSelector(useUserSession().account, (account) => account.user);
}

export function useProfileActions(): ProfileActions {
  const session = useUserSession();
  return useMemo(
    () => ({
      updateProfile: (patch) => session.updateProfile(patch),
      setUser: (user) => session.account.updateFields({ user }),
    }),
    [session],
  );
}

/** Returns the number of queued and rejected writes in all of the user's homes. */
export function useUnsentCount(): number {
  return useObservable(useUserSession().homes.unsentCount);
}
