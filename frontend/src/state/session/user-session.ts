import type { Home, HomeInput, ProfilePatch } from '@/api/types';
import type { Unsubscribe } from '@/services/subscription';

import type { UserContext } from '../dependencies';
import { Observable } from '../observable';
import { runInBackground } from '../state-error';
import type { ScopedStorage } from '../storage/scoped-storage';
import { AccountStore, type Account } from './account';
import { CurrentDate } from './current-date';
import { HomeDirectory } from './home-directory';

/** Everything that belongs to the signed-in user. */
export class UserSession {
  readonly account: AccountStore;
  readonly homes: HomeDirectory;
  readonly today: CurrentDate;
  readonly isDeviceOnline = new Observable(true);
  private subscriptions: Unsubscribe[] = [];

  constructor(
    readonly context: UserContext,
    account: Account,
    private readonly storage: ScopedStorage,
  ) {
    this.today = new CurrentDate(context.clock);
    this.account = new AccountStore(account, storage);
    this.homes = new HomeDirectory(
      context,
      this.account,
      storage.createChild('homes'),
    );
  }

  start(): void {
    const { connectivity } = this.context;
    this.subscriptions = [
      connectivity.onForeground(() => this.resume()),
      connectivity.onChange((isOnline) => {
        const hasReconnected = isOnline && !this.isDeviceOnline.get();
        this.isDeviceOnline.set(isOnline);
        if (hasReconnected) this.resume();
      }),
    ];
    this.today.start();
    this.homes.start();
    this.refreshAccount();
  }

  async updateProfile(body: ProfilePatch): Promise<void> {
    const user = await this.context.api.call((client) =>
      client.PATCH('/me', { body }),
    );
    this.account.update({ user });
  }

  async createHome(body: HomeInput): Promise<Home> {
    const home = await this.context.api.call((client) =>
      client.POST('/homes', { body }),
    );
    this.homes.addHome(home);
    return home;
  }

  async joinHome(code: string): Promise<Home> {
    const home = await this.context.api.call((client) =>
      client.POST('/homes/join', { body: { code } }),
    );
    this.homes.addHome(home);
    return home;
  }

  /** Stops all activity and keeps the stored data. */
  close(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.subscriptions = [];
    this.storage.close();
    this.today.stop();
    this.homes.close();
  }

  /** Closes the session and deletes the user's caches, queues and photos from the device. */
  async erase(): Promise<void> {
    this.close();
    await this.storage.erase();
    await this.context.photoFiles.eraseUser(this.context.userId);
  }

  private resume(): void {
    this.today.start();
    this.homes.resume();
    this.refreshAccount();
  }

  private refreshAccount(): void {
    runInBackground(this.homes.refresh(), this.context.crashReporter);
    runInBackground(this.refreshUser(), this.context.crashReporter);
  }

  private async refreshUser(): Promise<void> {
    const knownUser = this.account.get().user;
    const user = await this.context.api.call((client) => client.GET('/me'));
    // A profile change that finished meanwhile is newer than this response.
    if (this.account.get().user === knownUser) this.account.update({ user });
  }
}
