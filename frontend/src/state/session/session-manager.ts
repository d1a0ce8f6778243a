import { QueryClient } from '@tanstack/react-query';

import { Api } from '@/api/api';
import type { Session, User } from '@/api/types';

import type { StateDependencies } from '../dependencies';
import { Observable } from '../observable';
import { runInBackground } from '../state-error';
import { ScopedStorage } from '../storage/scoped-storage';
import {
  createAccount,
  loadAccount,
  saveAccount,
  type Account,
} from './account';
import { TokenRevoker } from './token-revoker';
import { UserSession } from './user-session';

const USER_ID_KEY = 'userId';
const INVITE_CODE_KEY = 'inviteCode';

export type SessionState =
  | { status: 'restoring' }
  /** `hasExpired` is set when the server ended the session. Its queues wait for the same user. */
  | { status: 'signedOut'; hasExpired: boolean }
  | { status: 'signedIn'; session: UserSession };

/** The root of the state layer: restores, opens and ends the user's session. */
export class SessionManager {
  readonly state = new Observable<SessionState>({ status: 'restoring' });
  /** The code of an invite link that has not been used yet. It survives sign-in and restarts. */
  readonly pendingInviteCode = new Observable<string | null>(null);
  /** For the routes that need no session. */
  readonly publicApi: Api;
  readonly queryClient = new QueryClient({
    // A request fails at once without a connection, so that its screen can say so.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });

  private readonly storage: ScopedStorage;
  private readonly tokenRevoker: TokenRevoker;
  /** Counts calls of `suspendSession`, so that a restore in progress notices one. */
  private suspendCount = 0;
  /** The session that the user has asked to end. A 401 for it confirms the end, and is no expiry. */
  private endingSession: UserSession | null = null;

  constructor(private readonly dependencies: StateDependencies) {
    this.publicApi = new Api(dependencies);
    this.tokenRevoker = new TokenRevoker(dependencies);
    this.storage = new ScopedStorage(dependencies.storage, 'hallway/');
  }

  /** Restores the stored session, without the network when its account is cached. Never rejects. */
  async restoreSession(): Promise<void> {
    if (this.state.get().status !== 'restoring') return;
    this.tokenRevoker.startRevocation();
    const { suspendCount } = this;
    const restoring = this.readStoredSession();
    runInBackground(restoring, this.dependencies.crashReporter);
    const restored = await restoring.catch(() => null);
    if (suspendCount !== this.suspendCount) return;
    if (restored) {
      this.openSession(restored.token, restored.account);
    } else {
      this.state.set({ status: 'signedOut', hasExpired: false });
    }
  }

  /** Stops all activity and keeps the stored session. */
  suspendSession(): void {
    this.suspendCount += 1;
    this.tokenRevoker.stopRevocation();
    this.closeSession({ status: 'restoring' });
  }

  /** Opens the session that a sign-in route returned, with any queues that its user left here. */
  async signIn({ token, user }: Session): Promise<void> {
    const { sessionStore } = this.dependencies;
    // In this order, no interruption pairs one user's token with another user's data.
    await sessionStore.deleteToken();
    const account = await this.storeAccount(user);
    await sessionStore.setToken(token);
    this.openSession(token, account);
  }

  /** Erases the user's data from the device. The token is revoked as soon as the server answers. */
  async signOut(): Promise<void> {
    const session = this.getSession();
    if (!session) return;
    this.endingSession = session;
    await this.eraseSession(session);
  }

  async deleteAccount(): Promise<void> {
    const session = this.getSession();
    if (!session) return;
    this.endingSession = session;
    await session.context.api.sendRequest((client) => client.DELETE('/me'));
    await this.eraseSession(session);
  }

  setPendingInviteCode(code: string | null): void {
    this.pendingInviteCode.set(code);
    runInBackground(
      this.storage.writeValues([[INVITE_CODE_KEY, code]]),
      this.dependencies.crashReporter,
    );
  }

  getSession(): UserSession | null {
    const state = this.state.get();
    return state.status === 'signedIn' ? state.session : null;
  }

  private async readStoredSession(): Promise<{
    token: string;
    account: Account;
  } | null> {
    const [token, [userId, inviteCode]] = await Promise.all([
      this.dependencies.sessionStore.getToken(),
      this.storage.readValues<string>([USER_ID_KEY, INVITE_CODE_KEY]),
    ]);
    this.pendingInviteCode.set(
      this.pendingInviteCode.get() ?? inviteCode ?? null,
    );
    if (token === null) return null;

    const account = userId
      ? await loadAccount(this.createUserStorage(userId))
      : null;
    if (account) return { token, account };

    // The iOS keychain outlives a reinstall, so a token can exist without an account.
    const user = await this.createApi(token).sendRequest((client) =>
      client.GET('/me'),
    );
    return { token, account: await this.storeAccount(user) };
  }

  private async storeAccount(user: User): Promise<Account> {
    const storage = this.createUserStorage(user.id);
    const account = {
      ...((await loadAccount(storage)) ?? createAccount(user)),
      user,
    };
    await saveAccount(storage, account);
    await this.storage.writeValues([[USER_ID_KEY, user.id]]);
    return account;
  }

  private openSession(token: string, account: Account): void {
    const userId = account.user.id;
    this.getSession()?.stopActivity();
    const session = new UserSession(
      {
        ...this.dependencies,
        userId,
        token,
        api: this.createApi(token),
        queryClient: this.queryClient,
      },
      account,
      this.createUserStorage(userId),
    );
    session.startActivity();
    this.state.set({ status: 'signedIn', session });
  }

  private closeSession(state: SessionState): void {
    this.getSession()?.stopActivity();
    this.state.set(state);
    this.queryClient.clear();
  }

  private async eraseSession(session: UserSession): Promise<void> {
    try {
      await session
        .eraseUserData()
        .finally(() => this.tokenRevoker.retireToken(session.context.token));
      await this.storage.removeKeys([USER_ID_KEY]);
    } finally {
      await this.dependencies.sessionStore.deleteToken();
      this.closeSession({ status: 'signedOut', hasExpired: false });
    }
  }

  private async handleUnauthenticated(token: string): Promise<void> {
    const session = this.getSession();
    // A late response to an earlier session must not end the current one.
    if (session?.context.token !== token) return;
    if (session === this.endingSession) return this.eraseSession(session);
    this.closeSession({ status: 'signedOut', hasExpired: true });
    await this.dependencies.sessionStore.deleteToken();
  }

  private createApi(token: string): Api {
    const onUnauthenticated = (): void =>
      runInBackground(
        this.handleUnauthenticated(token),
        this.dependencies.crashReporter,
      );
    return new Api({
      ...this.dependencies,
      session: { token, onUnauthenticated },
    });
  }

  private createUserStorage(userId: string): ScopedStorage {
    return this.storage.createChild(`users/${userId}`);
  }
}
