import { createHash } from 'node:crypto';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Uniform in [min, max). */
  drawNumber(min: number, max: number): number;
  /** Uniform in [min, max]. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly [Item, ...Item[]]): Item;
}

/** Each `streamName` has its own sequence, so that one generator never changes another's output. */
export function createRandom(seed: number, streamName: string): Random {
  const generator = mersenne(
    createHash('sha256').update(`${seed}:${streamName}`).digest().readInt32BE(),
  );
  return {
    drawNumber: (min, max) => min + uniformFloat64(generator) * (max - min),
    drawInteger: (min, max) => uniformInt(generator, min, max),
    drawBoolean: (probability) => uniformFloat64(generator) < probability,
    drawItem: (items) => items[uniformInt(generator, 0, items.length - 1)] ?? items[0],
  };
}
