import { listChangedIndexes } from '@/domain/changed-indexes';

import type { ConfirmedHome } from '../rows/confirmed-home';
import {
  COLLECTIONS,
  createTable,
  createTables,
  type AnyRow,
  type Collection,
} from '../rows/table';
import type { ScopedStorage } from './scoped-storage';

/** Increment it when a row type or the layout changes. Every home is then reloaded. */
const CACHE_FORMAT_VERSION = 1;

// The largest row is about 10 kB, so a chunk stays below Android's 2 MB limit for one value.
const ROWS_PER_CHUNK = 100;
// Bounds the time for which one call occupies the storage and the JavaScript thread.
const CHUNKS_PER_CALL = 20;
const MANIFEST_KEY = 'manifest';

interface Manifest extends Omit<ConfirmedHome, 'tables'> {
  formatVersion: number;
  generation: number;
  /** For each chunk of a collection, the generation that wrote it. */
  chunkGenerations: Partial<Record<Collection, number[]>>;
}

interface SavePlan {
  manifest: Manifest;
  changedChunks: [key: string, rows: readonly AnyRow[]][];
  /** The chunks that only the previous manifest lists. */
  replacedKeys: string[];
}

/**
 * Stores a confirmed home in chunks. A save writes the changed chunks under new keys and then
 * replaces the manifest, which holds the cursor, so an interrupted save leaves the previous state.
 */
export class CacheStorage {
  private stored: { home: ConfirmedHome; manifest: Manifest } | null = null;

  constructor(private readonly storage: ScopedStorage) {}

  /** Returns null if the cache is missing, unreadable or of another format. */
  async loadHome(): Promise<ConfirmedHome | null> {
    this.stored = await this.readStored().catch(() => null);
    return this.stored?.home ?? null;
  }

  /** Removes what an interrupted save or an unreadable cache left. Must not overlap `saveHome`. */
  async removeUnusedKeys(): Promise<void> {
    const usedKeys = new Set(
      this.stored
        ? [
            MANIFEST_KEY,
            ...listChunks(this.stored.manifest).map(({ key }) => key),
          ]
        : [],
    );
    const keys = await this.storage.listKeys();
    await this.storage.removeKeys(keys.filter((key) => !usedKeys.has(key)));
  }

  /** Calls must not overlap. */
  async saveHome(home: ConfirmedHome): Promise<void> {
    if (home === this.stored?.home) return;
    const { manifest, changedChunks, replacedKeys } = this.planSave(home);
    try {
      for (const chunks of splitArray(changedChunks, CHUNKS_PER_CALL)) {
        await this.storage.writeValues(chunks);
      }
      await this.storage.writeValues([[MANIFEST_KEY, manifest]]);
    } catch (error) {
      // On a full disk, the queue needs the space more than an incomplete cache does.
      await this.storage.removeKeys(changedChunks.map(([key]) => key));
      throw error;
    }

    this.stored = { home, manifest };
    await this.storage.removeKeys(replacedKeys);
  }

  private async readStored(): Promise<CacheStorage['stored']> {
    const manifest = await this.storage.readValue<Manifest>(MANIFEST_KEY);
    if (manifest?.formatVersion !== CACHE_FORMAT_VERSION) return null;

    const rowsByCollection: Partial<Record<Collection, AnyRow[]>> = {};
    for (const chunks of splitArray(listChunks(manifest), CHUNKS_PER_CALL)) {
      const values = await this.storage.readValues<AnyRow[]>(
        chunks.map(({ key }) => key),
      );
      for (const [index, { collection }] of chunks.entries()) {
        const rows = values[index];
        if (!rows) return null;
        (rowsByCollection[collection] ??= []).push(...rows);
      }
    }

    const { epoch, version, access, home, members } = manifest;
    const tables = createTables((collection) =>
      createTable(rowsByCollection[collection] ?? []),
    );
    return {
      manifest,
      home: { epoch, version, access, home, members, tables },
    };
  }

  private planSave({ tables, ...header }: ConfirmedHome): SavePlan {
    const generation = (this.stored?.manifest.generation ?? 0) + 1;
    const chunkGenerations: Manifest['chunkGenerations'] = {};
    const changedChunks: SavePlan['changedChunks'] = [];
    const replacedKeys: string[] = [];

    for (const collection of COLLECTIONS) {
      const { rows } = tables[collection];
      const storedRows = this.stored?.home.tables[collection].rows ?? [];
      const storedGenerations =
        this.stored?.manifest.chunkGenerations[collection] ?? [];
      // A new epoch can have fewer rows.
      const chunkCount = Math.ceil(rows.length / ROWS_PER_CHUNK);
      const generations = storedGenerations.slice(0, chunkCount);

      for (const index of listChangedChunkIndexes(storedRows, rows)) {
        const storedGeneration = storedGenerations[index];
        if (storedGeneration) {
          replacedKeys.push(getChunkKey(collection, index, storedGeneration));
        }
        if (index < chunkCount) {
          generations[index] = generation;
          changedChunks.push([
            getChunkKey(collection, index, generation),
            rows.slice(index * ROWS_PER_CHUNK, (index + 1) * ROWS_PER_CHUNK),
          ]);
        }
      }
      chunkGenerations[collection] = generations;
    }

    const formatVersion = CACHE_FORMAT_VERSION;
    return {
      manifest: { ...header, formatVersion, generation, chunkGenerations },
      changedChunks,
      replacedKeys,
    };
  }
}

function listChangedChunkIndexes(
  storedRows: readonly AnyRow[],
  rows: readonly AnyRow[],
): Set<number> {
  return new Set(
    listChangedIndexes(storedRows, rows).map((rowIndex) =>
      Math.floor(rowIndex / ROWS_PER_CHUNK),
    ),
  );
}

function getChunkKey(
  collection: Collection,
  index: number,
  generation: number,
): string {
  return `${collection}/${index}.${generation}`;
}

function listChunks(
  manifest: Manifest,
): { collection: Collection; key: string }[] {
  return COLLECTIONS.flatMap((collection) =>
    (manifest.chunkGenerations[collection] ?? []).map((generation, index) => ({
      collection,
      key: getChunkKey(collection, index, generation),
    })),
  );
}

function splitArray<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
