import type { ApiClient, ApiResult } from '@/api/api';
import { hasErrorCode } from '@/api/api-error';
import type { ChangeSet, Home } from '@/api/types';

import type { UserContext } from '../dependencies';
import { Observable } from '../observable';
import { createHomeView, type HomeView } from '../rows/home-view';
import { runInBackground, StateError } from '../state-error';
import { CacheStorage } from '../storage/cache-storage';
import { QueueStorage } from '../storage/queue-storage';
import type { ScopedStorage } from '../storage/scoped-storage';
import { markPhotoPending, type PhotoWrite } from '../writes/photo-writes';
import { summarizeQueue, type QueueSummary } from '../writes/queue-summary';
import { requeueEntries } from '../writes/queue-transitions';
import type { Write } from '../writes/write';
import { CoalescingTask } from './coalescing-task';
import { HomeConnection } from './home-connection';
import { HomeReplica } from './home-replica';
import { PhotoUploader } from './photo-uploader';
import { WriteQueue } from './write-queue';
import { WriteSender } from './write-sender';

export interface HomeSnapshot extends HomeView {
  queue: QueueSummary;
}

interface HomeStoreListener {
  onChange(): void;
  /** The user is no longer a member of the home. */
  onRemoved(): void;
}

export type HomeRequest = (
  client: ApiClient,
  homeId: string,
) => Promise<ApiResult<ChangeSet>>;

/** One home on this device: its confirmed rows, its write queue and the view that combines them. */
export class HomeStore {
  readonly homeId: string;
  readonly snapshot: Observable<HomeSnapshot>;
  readonly replica: HomeReplica;
  readonly queue: WriteQueue;
  readonly sender: WriteSender;
  readonly uploader: PhotoUploader;

  private readonly connection: HomeConnection;
  private readonly loadTask = new CoalescingTask(() => this.loadStoredState());
  private isLoaded = false;
  private isOnScreen = false;
  private isClosed = false;

  constructor(
    readonly context: UserContext,
    home: Home,
    private readonly storage: ScopedStorage,
    private readonly listener: HomeStoreListener,
  ) {
    this.homeId = home.id;
    this.replica = new HomeReplica(
      context,
      home,
      new CacheStorage(storage.createChild('cache')),
      {
        onChange: () => this.updateSnapshot(),
        onSyncSuccess: () => {
          this.resendIfAccessReturned();
          this.runInBackground(this.queue.saveEntries());
        },
        onSyncFailure: (error) => {
          if (!this.isClosed && hasErrorCode(error, 'not_member'))
            listener.onRemoved();
        },
      },
    );
    this.queue = new WriteQueue(
      context,
      new QueueStorage(storage.createChild('queue')),
      // The queue loads before the cache, which an earlier save would replace with an empty home.
      () => this.waitUntilLoaded().then(() => this.replica.saveCache()),
    );
    this.sender = new WriteSender(context, home.id, this.queue, this.replica);
    this.uploader = new PhotoUploader(context, home.id, this.queue);
    this.connection = new HomeConnection(context, home.id, this.replica);
    this.snapshot = new Observable(this.createSnapshot());
    this.queue.entries.subscribe(() => this.updateSnapshot());
  }

  /** Only the home on screen has a socket. Every open home sends its queue. */
  setOnScreen(isOnScreen: boolean): void {
    this.isOnScreen = isOnScreen;
    if (!isOnScreen) this.connection.closeConnection();
  }

  /** Reconnects, syncs and sends without waiting for any backoff. */
  resumeSync(): void {
    // The system may have cut the socket while the app was suspended.
    this.connection.closeConnection();
    this.runInBackground(this.refreshIfInUse());
  }

  /** Resolves once the stored queue and cache are in the snapshot. */
  waitUntilLoaded(): Promise<void> {
    return this.loadTask.requestRun();
  }

  /** Rejects when the sync fails. */
  async refreshHome(): Promise<void> {
    await this.waitUntilLoaded();
    if (this.isOnScreen && !this.isClosed) this.connection.openConnection();
    this.startWorkers();
    await this.replica.syncRows();
  }

  /** Shows `writes` at once and resolves when they are stored. Rejects with a `StateError`. */
  enqueueWrites(writes: readonly Write[]): Promise<void> {
    return this.appendWrites(writes, null);
  }

  /** Like `enqueueWrites`, and copies the file at `photoUri` for an upload that follows the record. */
  async enqueueWithPhoto(write: PhotoWrite, photoUri: string): Promise<void> {
    const { photoFiles, userId, generateId } = this.context;
    const photoId = generateId();
    try {
      await photoFiles.savePhoto(userId, photoId, photoUri);
      await this.appendWrites([markPhotoPending(write)], photoId);
    } catch (error) {
      await photoFiles.deletePhoto(userId, photoId);
      throw error instanceof StateError
        ? error
        : new StateError(
            'storage_full',
            `copying photo ${photoId} failed`,
            error,
          );
    }
  }

  /** Sends a request that needs a connection, bypassing the queue, and applies its changes. */
  async sendRequest(send: HomeRequest): Promise<void> {
    await this.waitUntilLoaded();
    const changeSet = await this.context.api.sendRequest((client) =>
      send(client, this.homeId),
    );
    // The request has succeeded even if the sync fails, and the next poll repeats the sync.
    await this.replica.receiveChangeSet(changeSet).catch(() => undefined);
  }

  retryRejected(id: number): void {
    this.runInBackground(
      this.queue.updateEntries((entries) =>
        requeueEntries(entries, (rejection) => rejection.causeSequence === id),
      ),
    );
  }

  discardRejected(id: number): Promise<void> {
    return this.queue.discardEntries(
      (entry) => entry.rejection?.causeSequence === id,
    );
  }

  closeStore(): void {
    this.isClosed = true;
    this.storage.closeScope();
    this.connection.closeConnection();
    this.sender.task.stopAttempts();
    this.uploader.task.stopAttempts();
    this.replica.closeReplica();
  }

  /** Closes the store and deletes its cache, queue and photos from the device. */
  async eraseStore(): Promise<void> {
    const { photoFiles, userId } = this.context;
    this.closeStore();
    await this.storage.eraseScope();
    for (const { photoId } of this.queue.entries.get()) {
      if (photoId !== null) await photoFiles.deletePhoto(userId, photoId);
    }
  }

  private async loadStoredState(): Promise<void> {
    if (this.isLoaded) return;
    try {
      // The queue loads first, so that the cached rows never show without the writes on top.
      await this.queue.loadEntries();
    } catch (error) {
      this.replica.syncError.set(error);
      throw error;
    }
    await this.replica.loadCache();
    this.isLoaded = true;
  }

  private async refreshIfInUse(): Promise<void> {
    await this.waitUntilLoaded();
    if (this.isOnScreen || this.queue.entries.get().length > 0)
      await this.refreshHome();
  }

  private async appendWrites(
    writes: readonly Write[],
    photoId: string | null,
  ): Promise<void> {
    if (!this.isLoaded) await this.waitUntilLoaded();
    const createdAt = new Date(this.replica.getServerTime()).toISOString();
    // The round trip drops undefined fields, as the request and the stored entry do.
    const normalizedWrites = JSON.parse(JSON.stringify(writes)) as Write[];
    try {
      await this.queue.appendEntries(
        normalizedWrites.map((write) => ({ write, createdAt, photoId })),
      );
    } finally {
      this.startWorkers();
    }
  }

  private resendIfAccessReturned(): void {
    if (this.replica.access.get().isReadOnly) return;
    this.uploader.retryUploads((_, error) => error.code === 'read_only');
    if (
      this.queue.entries
        .get()
        .some((entry) => entry.rejection?.code === 'read_only')
    ) {
      this.runInBackground(
        this.queue.updateEntries((entries) =>
          requeueEntries(entries, ({ code }) => code === 'read_only'),
        ),
      );
    }
  }

  private startWorkers(): void {
    this.sender.task.startAttempt();
    this.uploader.task.startAttempt();
  }

  private updateSnapshot(): void {
    if (this.isClosed) return;
    this.snapshot.set(this.createSnapshot(this.snapshot.get()));
    this.listener.onChange();
    if (this.isLoaded) {
      this.sender.task.startAttemptUnlessFailed();
      this.uploader.task.startAttemptUnlessFailed();
    }
  }

  private createSnapshot(previous?: HomeSnapshot): HomeSnapshot {
    const entries = this.queue.entries.get();
    const view = createHomeView(
      this.replica.confirmed,
      entries,
      this.context.userId,
      previous,
    );
    return {
      ...view,
      queue: summarizeQueue(entries, view.tables, previous?.queue),
    };
  }

  private runInBackground(task: Promise<void>): void {
    runInBackground(task, this.context.crashReporter);
  }
}
