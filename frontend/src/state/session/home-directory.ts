import { hasErrorCode } from '@/api/api-error';
import type { Home, SettlementInput } from '@/api/types';

import type { UserContext } from '../dependencies';
import { Observable } from '../observable';
import { runInBackground, StateError } from '../state-error';
import type { ScopedStorage } from '../storage/scoped-storage';
import { CoalescingTask } from '../sync/coalescing-task';
import { HomeStore } from '../sync/home-store';
import type { AccountStore } from './account';

/** The user's homes: their list, the selected one, and the store of each open one. */
export class HomeDirectory {
  readonly selectedStore = new Observable<HomeStore | null>(null);
  /** The failure of the latest load of the list, or null. */
  readonly listError = new Observable<unknown>(null);
  /** Queued and rejected writes in all homes. */
  readonly unsentCount = new Observable(0);

  private readonly stores = new Map<string, HomeStore>();
  private readonly leavingHomeIds = new Set<string>();
  private readonly refreshTask = new CoalescingTask(() => this.loadList());
  /** Counts joins and removals, to detect a list response that predates one. */
  private revision = 0;
  /** Resolves once the queues that were stored at the start are loaded. */
  private queuesLoaded = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly context: UserContext,
    private readonly account: AccountStore,
    private readonly storage: ScopedStorage,
  ) {}

  /** Opens the selected home and every home with unsent writes. */
  openStores(): void {
    this.selectHome(this.account.get().selectedHomeId);
    const opening = this.openHomesWithWrites();
    runInBackground(opening, this.context.crashReporter);
    this.queuesLoaded = opening.catch(() => undefined);
  }

  resumeStores(): void {
    this.stores.forEach((store) => store.resumeSync());
  }

  /** Loads the list of homes, and drops those of which the user is no longer a member. */
  refreshList(): Promise<void> {
    return this.refreshTask.requestRun();
  }

  selectHome(homeId: string | null): void {
    const previous = this.selectedStore.get();
    const store = homeId === null ? null : this.openStore(homeId);
    if (store === previous) return;
    previous?.setOnScreen(false);
    store?.setOnScreen(true);
    store?.resumeSync();
    this.account.updateFields({ selectedHomeId: store?.homeId ?? null });
    this.selectedStore.set(store);
  }

  /** Adds and selects a home that the user has created or joined. */
  addHome(home: Home): void {
    this.revision += 1;
    if (!this.findHome(home.id)) {
      this.account.updateFields({ homes: [...this.getHomes(), home] });
    }
    this.selectHome(home.id);
  }

  /** Sends the queue first, and rejects with `pending_writes` if any write remains. */
  async leaveHome(
    store: HomeStore,
    settlements: SettlementInput[],
  ): Promise<void> {
    const { homeId } = store;
    await store.waitUntilLoaded();
    await store.sender.task.runAttempt();
    const unsentCount = store.queue.entries.get().length;
    if (unsentCount > 0) {
      throw new StateError(
        'pending_writes',
        `home ${homeId} has ${unsentCount} unsent writes`,
      );
    }

    this.leavingHomeIds.add(homeId);
    try {
      await this.context.api
        .sendRequest((client) =>
          client.POST('/homes/{homeId}/leave', {
            params: { path: { homeId } },
            body: { settlements },
          }),
        )
        .catch((error: unknown) => {
          // The response to an earlier attempt was lost.
          if (!hasErrorCode(error, 'not_member')) throw error;
        });
      await this.removeHome(homeId);
    } finally {
      this.leavingHomeIds.delete(homeId);
    }
  }

  closeStores(): void {
    this.isClosed = true;
    this.stores.forEach((store) => store.closeStore());
  }

  private getHomes(): readonly Home[] {
    return this.account.get().homes ?? [];
  }

  private findHome(homeId: string): Home | undefined {
    return this.getHomes().find((home) => home.id === homeId);
  }

  private openStore(homeId: string): HomeStore | null {
    const home = this.findHome(homeId);
    if (!home || this.isClosed) return null;
    const store: HomeStore =
      this.stores.get(homeId) ??
      new HomeStore(this.context, home, this.storage.createChild(homeId), {
        onChange: () => this.handleStoreChange(store),
        onRemoved: () =>
          runInBackground(this.removeHome(homeId), this.context.crashReporter),
      });
    this.stores.set(homeId, store);
    return store;
  }

  private async openHomesWithWrites(): Promise<void> {
    const homeIds = new Set<string>();
    for (const key of await this.storage.listKeys()) {
      const [homeId = '', scope] = key.split('/');
      if (scope === 'queue') homeIds.add(homeId);
    }
    await Promise.all(
      [...homeIds].map((homeId) => {
        if (!this.stores.has(homeId)) this.openStore(homeId)?.resumeSync();
        return this.stores.get(homeId)?.waitUntilLoaded();
      }),
    );
  }

  private async loadList(): Promise<void> {
    // Removing a home counts its unsent writes and deletes their photos, so it needs the queue.
    await this.queuesLoaded;
    let homes: Home[];
    let revision: number;
    try {
      do {
        revision = this.revision;
        homes = await this.context.api.sendRequest((client) =>
          client.GET('/homes'),
        );
      } while (revision !== this.revision);
    } catch (error) {
      this.listError.set(error);
      throw error;
    }

    const removals = this.getHomes()
      .filter((home) => !homes.some(({ id }) => id === home.id))
      .map((home) => this.removeHome(home.id));
    this.account.updateFields({ homes });
    this.listError.set(null);
    await Promise.all([...removals, this.openHomesWithWrites()]);
  }

  private async removeHome(homeId: string): Promise<void> {
    const store = this.openStore(homeId);
    if (!store) return;
    const notice = {
      homeName: store.snapshot.get().home.name,
      unsentCount: store.queue.entries.get().length,
    };
    const notices = this.leavingHomeIds.has(homeId) ? [] : [notice];

    this.revision += 1;
    this.stores.delete(homeId);
    if (this.selectedStore.get() === store) this.selectHome(null);
    this.account.updateFields({
      homes: this.getHomes().filter((home) => home.id !== homeId),
      removedHomeNotices: [
        ...this.account.get().removedHomeNotices,
        ...notices,
      ],
    });
    this.updateUnsentCount();
    await store.eraseStore();
  }

  private handleStoreChange(store: HomeStore): void {
    const { home } = store.snapshot.get();
    this.account.updateFields({
      homes: this.getHomes().map((listed) =>
        listed.id === home.id ? home : listed,
      ),
    });
    this.updateUnsentCount();
  }

  private updateUnsentCount(): void {
    this.unsentCount.set(
      [...this.stores.values()].reduce(
        (count, store) => count + store.queue.entries.get().length,
        0,
      ),
    );
  }
}
