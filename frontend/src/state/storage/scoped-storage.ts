import type { KeyValueStorage } from '@/services/key-value-storage';

import { StateError } from '../state-error';

/** Stores JSON values under a key prefix. Once closed, neither it nor its children can write. */
export class ScopedStorage {
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly parent?: ScopedStorage,
  ) {}

  createChild(name: string): ScopedStorage {
    return new ScopedStorage(this.storage, `${this.prefix}${name}/`, this);
  }

  async listKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /** Returns the values in the order of `keys`, with undefined for one that is missing or not JSON. */
  async readValues<Value>(
    keys: readonly string[],
  ): Promise<(Value | undefined)[]> {
    if (keys.length === 0) return [];
    const storageKeys = keys.map((key) => this.prefix + key);
    // Android returns the pairs in database order.
    const texts = new Map(await this.storage.multiGet(storageKeys));
    return storageKeys.map((key) => parseJson<Value>(texts.get(key)));
  }

  async readValue<Value>(key: string): Promise<Value | undefined> {
    const [value] = await this.readValues<Value>([key]);
    return value;
  }

  async writeValues(
    pairs: readonly (readonly [string, unknown])[],
  ): Promise<void> {
    if (pairs.length === 0) return;
    await this.runWrite(() =>
      this.storage.multiSet(
        pairs.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]),
      ),
    );
  }

  async removeKeys(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.runWrite(() =>
      this.storage.multiRemove(keys.map((key) => this.prefix + key)),
    );
  }

  closeScope(): void {
    this.isClosed = true;
  }

  /** Closes the scope and removes its values, including those of writes still in flight. */
  async eraseScope(): Promise<void> {
    this.closeScope();
    const keys = await this.listKeys();
    if (keys.length === 0) return;
    await this.storage.multiRemove(keys.map((key) => this.prefix + key));
  }

  private isWritable(): boolean {
    return !this.isClosed && (this.parent?.isWritable() ?? true);
  }

  private async runWrite(operation: () => Promise<void>): Promise<void> {
    if (!this.isWritable()) {
      throw new StateError('storage_closed', `scope ${this.prefix} is closed`);
    }
    try {
      await operation();
    } catch (error) {
      throw new StateError(
        'storage_full',
        `write to scope ${this.prefix} failed`,
        error,
      );
    }
  }
}

function parseJson<Value>(text: string | null | undefined): Value | undefined {
  try {
    return text ? (JSON.parse(text) as Value) : undefined;
  } catch {
    return undefined;
  }
}
