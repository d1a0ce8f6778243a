import type { KeyValueStorage } from '@/services/key-value-storage';

/** Android's CursorWindow: a larger value can be written but not read. */
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

/** AsyncStorage in memory, with Android's limits. */
export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** Android's default. A write past it fails and changes nothing. */
  capacityBytes = 6 * 1024 * 1024;
  usedBytes = 0;

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return [...keys].sort().map((key) => {
      if (this.getValueBytes(key) > MAX_READABLE_VALUE_BYTES) {
        throw new Error(`row ${key} is too big to fit into CursorWindow`);
      }
      return [key, this.values.get(key) ?? null];
    });
  }

  async multiSet(pairs: [string, string][]): Promise<void> {
    const addedBytes = pairs.reduce(
      (sum, [key, value]) =>
        sum + Buffer.byteLength(value) - this.getValueBytes(key),
      0,
    );
    if (this.usedBytes + addedBytes > this.capacityBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    this.usedBytes += addedBytes;
    pairs.forEach(([key, value]) => this.values.set(key, value));
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.usedBytes -= this.getValueBytes(key);
      this.values.delete(key);
    }
  }

  findKeys(substring: string): string[] {
    return [...this.values.keys()].filter((key) => key.includes(substring));
  }

  private getValueBytes(key: string): number {
    return Buffer.byteLength(this.values.get(key) ?? '');
  }
}
