import { createHash } from 'node:crypto';

/** A sequence of choices that depends only on its seed. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer from 0 to `limit - 1`. */
  drawInteger(limit: number): number {
    const hash = createHash('sha256').update(`${this.seed}/${this.drawCount++}`);
    return hash.digest().readUInt32BE() % limit;
  }

  drawBoolean(truePct: number): boolean {
    return this.drawInteger(100) < truePct;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[this.drawInteger(items.length)];
    if (item === undefined) {
      throw new Error('items must not be empty');
    }
    return item;
  }
}
