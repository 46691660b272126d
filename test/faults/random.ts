import { hash } from 'node:crypto';

/** A seeded stream. Each actor has its own `name`, so its choices do not depend on how actors interleave. */
export class Random {
  readonly #key: string;
  #drawCount = 0;

  constructor(seed: number, name: string) {
    this.#key = `${seed}/${name}`;
  }

  /** From `min` to `max`, inclusive. */
  drawInteger(min: number, max: number): number {
    const bits = hash('sha256', `${this.#key}/${this.#drawCount++}`, 'buffer').readUInt32BE();
    return min + (bits % (max - min + 1));
  }

  drawChance(percent: number): boolean {
    return this.drawInteger(1, 100) <= percent;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, items.length - 1)] as Item;
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    const remaining = [...items];
    return items.flatMap(() => remaining.splice(this.drawInteger(0, remaining.length - 1), 1));
  }
}
