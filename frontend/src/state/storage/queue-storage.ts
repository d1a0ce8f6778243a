import type { QueueEntry } from '../writes/queue-entry';
import type { ScopedStorage } from './scoped-storage';

/** Entries cannot be reloaded from the server, so a new version needs a migration in `loadEntries`. */
const QUEUE_FORMAT_VERSION = 1;

type StoredEntry = QueueEntry & { formatVersion: number };

interface LoadedQueue {
  entries: QueueEntry[];
  /** The highest sequence in use, including those of entries that cannot be read. */
  lastSequence: number;
  unreadableCount: number;
}

/** Stores each entry of a write queue under its own key, so a value never grows with the queue. */
export class QueueStorage {
  constructor(private readonly storage: ScopedStorage) {}

  /** An unreadable entry is skipped and stays in storage. */
  async loadEntries(): Promise<LoadedQueue> {
    const keys = await this.storage.listKeys();
    const values = await this.storage.readValues<StoredEntry>(keys);
    const entries = values
      .filter(
        (value): value is StoredEntry =>
          value?.formatVersion === QUEUE_FORMAT_VERSION,
      )
      .sort((left, right) => left.sequence - right.sequence);
    return {
      entries,
      lastSequence: keys.reduce((last, key) => Math.max(last, Number(key)), 0),
      unreadableCount: keys.length - entries.length,
    };
  }

  saveEntries(entries: readonly QueueEntry[]): Promise<void> {
    return this.storage.writeValues(
      entries.map((entry) => [
        String(entry.sequence),
        { ...entry, formatVersion: QUEUE_FORMAT_VERSION },
      ]),
    );
  }

  removeEntries(entries: readonly QueueEntry[]): Promise<void> {
    return this.storage.removeKeys(
      entries.map((entry) => String(entry.sequence)),
    );
  }
}
