import { replaceEqualDeep, type QueryKey } from '@tanstack/react-query';

import type { ChangeSet, Home } from '@/api/types';

import type { UserContext } from '../dependencies';
import { Observable } from '../observable';
import {
  createAccessStatus,
  hasAccessEnded,
  toStoredAccess,
  type AccessStatus,
} from '../rows/access';
import {
  applyChangeSet,
  canApplyChangeSet,
  createEmptyHome,
  includesChangeSet,
  type ConfirmedHome,
} from '../rows/confirmed-home';
import { runInBackground } from '../state-error';
import type { CacheStorage } from '../storage/cache-storage';
import { CoalescingTask } from './coalescing-task';

interface ReplicaListener {
  onChange(): void;
  onSyncSuccess(): void;
  onSyncFailure(error: unknown): void;
}

/** Keeps the confirmed rows of one home current, in the query cache and in storage. */
export class HomeReplica {
  readonly access = new Observable<AccessStatus>(
    createAccessStatus(null, false, 0),
  );
  /** The failure of the latest sync, or null. */
  readonly syncError = new Observable<unknown>(null);

  private readonly queryKey: QueryKey;
  private readonly emptyHome: ConfirmedHome;
  private readonly syncTask = new CoalescingTask(() => this.runSync());
  private readonly saveTask = new CoalescingTask(() =>
    this.storage.saveHome(this.confirmed),
  );
  /** The pages of an unfinished sync. They stay hidden, and the next attempt continues after them. */
  private partial: ConfirmedHome | null = null;
  private isClosed = false;

  constructor(
    private readonly context: UserContext,
    home: Home,
    private readonly storage: CacheStorage,
    private readonly listener: ReplicaListener,
  ) {
    this.emptyHome = createEmptyHome(home);
    this.queryKey = ['confirmedHome', context.userId, home.id];
    context.queryClient.setQueryDefaults(['confirmedHome'], {
      gcTime: Infinity,
      // applyChangeSet already shares structure, without visiting every row.
      structuralSharing: false,
    });
  }

  get confirmed(): ConfirmedHome {
    return (
      this.context.queryClient.getQueryData<ConfirmedHome>(this.queryKey) ??
      this.emptyHome
    );
  }

  getServerTime(): number {
    return (
      this.context.clock.getTime() + (this.confirmed.access?.clockOffsetMs ?? 0)
    );
  }

  async loadCache(): Promise<void> {
    const stored = await this.storage.loadHome();
    if (stored) this.setConfirmed(stored);
    this.setReadOnly(stored?.access?.isExpired ?? false);
    // Unused keys only cost space, and the next load tries again.
    await this.storage.removeUnusedKeys().catch(() => undefined);
  }

  /** Resolves once a sync that started after this call has reached its last page. */
  syncRows(): Promise<void> {
    return this.syncTask.requestRun();
  }

  /** Syncs if `isForced`, if the latest sync failed, or to confirm that access has just ended. */
  async syncIfDue(isForced: boolean): Promise<void> {
    const { isReadOnly } = this.access.get();
    this.setReadOnly(isReadOnly);
    const isDue =
      isForced ||
      this.syncError.get() !== null ||
      hasAccessEnded(this.confirmed.access, this.getServerTime()) !==
        isReadOnly;
    if (isDue && !this.syncTask.isRunning) await this.syncRows();
  }

  /** Ignores a known change set, applies one that starts at the cursor, and otherwise syncs. */
  async receiveChangeSet(changeSet: ChangeSet): Promise<void> {
    if (!this.tryApplyChangeSet(changeSet)) await this.syncRows();
  }

  /** Returns whether the confirmed rows now include `changeSet`. If not, only a sync can add it. */
  tryApplyChangeSet(changeSet: ChangeSet): boolean {
    const { confirmed } = this;
    if (includesChangeSet(confirmed, changeSet)) return true;
    // A sync replaces the confirmed rows when it ends, so they must not change while it runs.
    const isSyncing = this.syncTask.isRunning || this.partial !== null;
    if (isSyncing || !canApplyChangeSet(confirmed, changeSet)) return false;
    this.commitHome(applyChangeSet(confirmed, changeSet));
    return true;
  }

  /** Resolves once the confirmed rows at the time of this call are stored. */
  saveCache(): Promise<void> {
    return this.saveTask.requestRun();
  }

  closeReplica(): void {
    this.isClosed = true;
    this.context.queryClient.removeQueries({ queryKey: this.queryKey });
  }

  private async runSync(): Promise<void> {
    if (this.isClosed) return;
    try {
      await this.fetchPages();
    } catch (error) {
      this.setReadOnly(
        hasAccessEnded(this.confirmed.access, this.getServerTime()),
      );
      this.syncError.set(error);
      this.listener.onSyncFailure(error);
      throw error;
    }
    this.setReadOnly(this.confirmed.access?.isExpired ?? false);
    this.syncError.set(null);
    this.listener.onSyncSuccess();
  }

  private async fetchPages(): Promise<void> {
    while (!this.isClosed) {
      const base = this.partial ?? this.confirmed;
      const page = await this.fetchPage(base.version);
      if (base.epoch !== null && !canApplyChangeSet(base, page)) {
        // The server was restored from a backup, so the cursor has no meaning there.
        this.partial = createEmptyHome(base.home);
        continue;
      }

      const home = applyChangeSet(base, page);
      if (page.hasMore) {
        this.partial = home;
        continue;
      }
      const access = page.access
        ? toStoredAccess(page.access, this.context.clock.getTime(), home.access)
        : home.access;
      this.partial = null;
      this.commitHome(access === home.access ? home : { ...home, access });
      return;
    }
  }

  private fetchPage(since: number): Promise<ChangeSet> {
    return this.context.api.sendRequest((client) =>
      client.GET('/homes/{homeId}/sync', {
        params: { path: { homeId: this.emptyHome.home.id }, query: { since } },
      }),
    );
  }

  private commitHome(home: ConfirmedHome): void {
    this.setConfirmed(home);
    runInBackground(this.saveCache(), this.context.crashReporter);
  }

  private setConfirmed(home: ConfirmedHome): void {
    if (this.isClosed || home === this.confirmed) return;
    this.context.queryClient.setQueryData(this.queryKey, home);
    this.listener.onChange();
  }

  private setReadOnly(isReadOnly: boolean): void {
    const status = createAccessStatus(
      this.confirmed.access,
      isReadOnly,
      this.getServerTime(),
    );
    this.access.set(replaceEqualDeep(this.access.get(), status));
  }
}
