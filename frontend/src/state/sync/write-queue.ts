import type { UserContext } from '../dependencies';
import { Observable } from '../observable';
import type { QueueStorage } from '../storage/queue-storage';
import type { QueueEntry } from '../writes/queue-entry';
import { CoalescingTask } from './coalescing-task';

type Entries = readonly QueueEntry[];
type NewEntry = Pick<QueueEntry, 'write' | 'createdAt' | 'photoId'>;

/**
 * The writes of one user in one home that the server has not confirmed. Changes take effect in
 * memory at once. If the app stops before they are stored, the stored entries are replayed, which
 * their idempotency keys make harmless.
 */
export class WriteQueue {
  readonly entries = new Observable<Entries>([]);
  /** What storage holds, by sequence. */
  private readonly storedEntries = new Map<number, QueueEntry>();
  private readonly saveTask = new CoalescingTask(() => this.saveChanges());
  private lastSequence = 0;

  constructor(
    private readonly context: UserContext,
    private readonly storage: QueueStorage,
    private readonly saveConfirmedRows: () => Promise<void>,
  ) {}

  async loadEntries(): Promise<void> {
    const { entries, lastSequence, unreadableCount } =
      await this.storage.loadEntries();
    if (unreadableCount > 0) {
      this.context.crashReporter.reportError(
        new Error(`${unreadableCount} queue entries are unreadable`),
      );
    }
    this.lastSequence = lastSequence;
    this.markStored(entries);
    this.entries.set(entries);
  }

  /** Returns the next entry to send. An entry is never sent before it is stored. */
  findNextEntry(): QueueEntry | undefined {
    const entry = this.entries.get().find(({ stage }) => stage === 'queued');
    return entry && this.storedEntries.has(entry.sequence) ? entry : undefined;
  }

  /** Shows the entries at once, and withdraws them if they cannot be stored. */
  async appendEntries(newEntries: readonly NewEntry[]): Promise<void> {
    const added = newEntries.map((entry): QueueEntry => ({
      ...entry,
      sequence: ++this.lastSequence,
      idempotencyKey: this.context.generateId(),
      stage: 'queued',
      rejection: null,
    }));
    try {
      // This runs the reducers, and an entry whose reducer throws must not block the queue.
      this.entries.set([...this.entries.get(), ...added]);
      await this.storage.saveEntries(added);
      this.markStored(added);
    } catch (error) {
      this.hideEntries(added);
      // A write of several values can fail after storing some of them.
      await this.storage.removeEntries(added);
      throw error;
    }
  }

  /** Applies `transition` in memory, and resolves once the result is stored. */
  updateEntries(transition: (entries: Entries) => Entries): Promise<void> {
    this.entries.set(transition(this.entries.get()));
    return this.saveEntries();
  }

  /** Stores the changes that are only in memory, including those of a save that failed. */
  saveEntries(): Promise<void> {
    return this.saveTask.requestRun();
  }

  /** Removes entries without waiting for the confirmed rows, so that it works on a full disk. */
  async discardEntries(
    predicate: (entry: QueueEntry) => boolean,
  ): Promise<void> {
    const discarded = this.entries.get().filter(predicate);
    this.hideEntries(discarded);
    await this.removeStored(discarded);
  }

  private async saveChanges(): Promise<void> {
    const entries = this.entries.get();
    const sequences = new Set(entries.map((entry) => entry.sequence));
    const removed = [...this.storedEntries.values()].filter(
      (entry) => !sequences.has(entry.sequence),
    );
    const changed = entries.filter(
      (entry) => (this.storedEntries.get(entry.sequence) ?? entry) !== entry,
    );
    if (removed.length === 0 && changed.length === 0) return;

    // A write leaves the stored queue only after the stored rows include its result.
    await this.saveConfirmedRows();
    await this.removeStored(removed);
    const currentSequences = new Set(
      this.entries.get().map((entry) => entry.sequence),
    );
    const remaining = changed.filter((entry) =>
      currentSequences.has(entry.sequence),
    );
    await this.storage.saveEntries(remaining);
    this.markStored(remaining);
  }

  private async removeStored(entries: Entries): Promise<void> {
    const { photoFiles, userId } = this.context;
    await this.storage.removeEntries(entries);
    entries.forEach((entry) => this.storedEntries.delete(entry.sequence));
    for (const { photoId } of entries) {
      if (photoId !== null) await photoFiles.deletePhoto(userId, photoId);
    }
  }

  private markStored(entries: Entries): void {
    entries.forEach((entry) => this.storedEntries.set(entry.sequence, entry));
  }

  private hideEntries(hidden: Entries): void {
    const sequences = new Set(hidden.map((entry) => entry.sequence));
    this.entries.set(
      this.entries.get().filter((entry) => !sequences.has(entry.sequence)),
    );
  }
}
