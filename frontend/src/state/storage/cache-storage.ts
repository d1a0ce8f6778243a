import type { ConfirmedHome } from '../rows/confirmed-home';
import {
  COLLECTIONS,
  createTable,
  createTables,
  hasSameRows,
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

type Chunk = readonly [key: string, rows: readonly AnyRow[]];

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
      this.stored ? [MANIFEST_KEY, ...listChunkKeys(this.stored.manifest)] : [],
    );
    const keys = await this.storage.listKeys();
    await this.storage.removeKeys(keys.filter((key) => !usedKeys.has(key)));
  }

  /** Calls must not overlap. */
  async saveHome(home: ConfirmedHome): Promise<void> {
    if (home === this.stored?.home) return;
    const { manifest, changedChunks } = this.planSave(home);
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

    const previousKeys = this.stored ? listChunkKeys(this.stored.manifest) : [];
    this.stored = { home, manifest };
    const currentKeys = new Set(listChunkKeys(manifest));
    await this.storage.removeKeys(
      previousKeys.filter((key) => !currentKeys.has(key)),
    );
  }

  private async readStored(): Promise<CacheStorage['stored']> {
    const manifest = await this.storage.readValue<Manifest>(MANIFEST_KEY);
    if (manifest?.formatVersion !== CACHE_FORMAT_VERSION) return null;

    const rowsByCollection = new Map<Collection, AnyRow[]>();
    for (const collection of COLLECTIONS) {
      const rows: AnyRow[] = [];
      const chunkKeys = listChunkKeys(manifest, [collection]);
      for (const keys of splitArray(chunkKeys, CHUNKS_PER_CALL)) {
        for (const chunk of await this.storage.readValues<AnyRow[]>(keys)) {
          if (!chunk) return null;
          rows.push(...chunk);
        }
      }
      rowsByCollection.set(collection, rows);
    }

    const { epoch, version, access, home, members } = manifest;
    const tables = createTables((collection) =>
      createTable(rowsByCollection.get(collection) ?? []),
    );
    return {
      manifest,
      home: { epoch, version, access, home, members, tables },
    };
  }

  private planSave({ tables, ...header }: ConfirmedHome): {
    manifest: Manifest;
    changedChunks: Chunk[];
  } {
    const generation = (this.stored?.manifest.generation ?? 0) + 1;
    const chunkGenerations: Manifest['chunkGenerations'] = {};
    const changedChunks: Chunk[] = [];

    for (const collection of COLLECTIONS) {
      const storedRows = this.stored?.home.tables[collection].rows ?? [];
      const storedGenerations =
        this.stored?.manifest.chunkGenerations[collection] ?? [];
      if (tables[collection].rows === storedRows) {
        chunkGenerations[collection] = storedGenerations;
        continue;
      }

      const storedChunks = splitArray<AnyRow>(storedRows, ROWS_PER_CHUNK);
      const chunks = splitArray<AnyRow>(
        tables[collection].rows,
        ROWS_PER_CHUNK,
      );
      chunkGenerations[collection] = chunks.map((rows, index) => {
        const storedGeneration = storedGenerations[index];
        if (storedGeneration && hasSameRows(rows, storedChunks[index] ?? [])) {
          return storedGeneration;
        }
        changedChunks.push([getChunkKey(collection, index, generation), rows]);
        return generation;
      });
    }

    const formatVersion = CACHE_FORMAT_VERSION;
    return {
      manifest: { ...header, formatVersion, generation, chunkGenerations },
      changedChunks,
    };
  }
}

function getChunkKey(
  collection: Collection,
  index: number,
  generation: number,
): string {
  return `${collection}/${index}.${generation}`;
}

function listChunkKeys(
  manifest: Manifest,
  collections = COLLECTIONS,
): string[] {
  return collections.flatMap((collection) =>
    (manifest.chunkGenerations[collection] ?? []).map((generation, index) =>
      getChunkKey(collection, index, generation),
    ),
  );
}

function splitArray<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
