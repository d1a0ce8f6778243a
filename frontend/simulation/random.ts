import { createHash } from 'node:crypto';

/** A deterministic source of random values: the hash of its seed and a counter. */
export class Random {
  private counter = 0;

  constructor(private readonly seed: string) {}

  /** Returns a number in [0, 1). */
  getFraction(): number {
    const digest = createHash('sha256')
      .update(`${this.seed}:${this.counter++}`)
      .digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  getBoolean(probability = 0.5): boolean {
    return this.getFraction() < probability;
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  pickItem<const Item>(items: readonly [Item, ...Item[]]): Item;
  pickItem<Item>(items: readonly Item[]): Item | undefined;
  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.getInteger(0, items.length - 1)];
  }

  /** Returns at least one of `items`, in their order. */
  pickSubset<Item>(items: readonly Item[]): Item[] {
    const requiredIndex = this.getInteger(0, items.length - 1);
    return items.filter(
      (_, index) => index === requiredIndex || this.getBoolean(),
    );
  }

  /** Merges at least one of `groups` into an object. */
  pickFields<Fields extends object>(groups: readonly Fields[]): Fields {
    return Object.assign({}, ...this.pickSubset(groups));
  }
}
