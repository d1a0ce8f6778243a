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

  startActivity(): void {
    const { connectivity } = this.context;
    this.subscriptions = [
      connectivity.onForeground(() => this.resumeActivity()),
      connectivity.onChange((isOnline) => {
        const hasReconnected = isOnline && !this.isDeviceOnline.get();
        this.isDeviceOnline.set(isOnline);
        if (hasReconnected) this.resumeActivity();
      }),
    ];
    this.today.startTimer();
    this.homes.openStores();
    this.refreshAccount();
  }

  async updateProfile(body: ProfilePatch): Promise<void> {
    const user = await this.context.api.sendRequest((client) =>
      client.PATCH('/me', { body }),
    );
    this.account.updateFields({ user });
  }

  async createHome(body: HomeInput): Promise<Home> {
    const home = await this.context.api.sendRequest((client) =>
      client.POST('/homes', { body }),
    );
    this.homes.addHome(home);
    return home;
  }

  async joinHome(code: string): Promise<Home> {
    const home = await this.context.api.sendRequest((client) =>
      client.POST('/homes/join', { body: { code } }),
    );
    this.homes.addHome(home);
    return home;
  }

  /** Stops all activity and keeps the stored data. */
  stopActivity(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.subscriptions = [];
    this.storage.closeScope();
    this.today.stopTimer();
    this.homes.closeStores();
  }

  /** Closes the session and deletes the user's caches, queues and photos from the device. */
  async eraseUserData(): Promise<void> {
    this.stopActivity();
    await this.storage.eraseScope();
    await this.context.photoFiles.eraseUser(this.context.userId);
  }

  private resumeActivity(): void {
    this.today.startTimer();
    this.homes.resumeStores();
    this.refreshAccount();
  }

  private refreshAccount(): void {
    runInBackground(this.homes.refreshList(), this.context.crashReporter);
    runInBackground(this.refreshUser(), this.context.crashReporter);
  }

  private async refreshUser(): Promise<void> {
    const knownUser = this.account.get().user;
    const user = await this.context.api.sendRequest((client) =>
      client.GET('/me'),
    );
    // A profile change that finished meanwhile is newer than this response.
    if (this.account.get().user === knownUser)
      this.account.updateFields({ user });
  }
}
