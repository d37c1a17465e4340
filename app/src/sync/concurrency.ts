import { chunk, delay, noop } from 'es-toolkit';
import type { Unsubscribe } from '@platform/types';

/** The number of records processed between two yields to the event loop. */
export const SLICE_SIZE = 250;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createSerialQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return <Result>(runTask: () => Result | Promise<Result>): Promise<Result> => {
    const result = lastTask.then(runTask);
    lastTask = result.catch(noop);
    return result;
  };
}

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

/** Returns a function that yields to the event loop if `sliceMs` passed since it last did. */
export function createYielder(sliceMs = TIME_SLICE_MS): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Math.abs(Date.now() - sliceStartMs) >= sliceMs) {
      await delay(0);
      sliceStartMs = Date.now();
    }
  };
}

/** Visits `items` in order without blocking input. The first slice is visited synchronously. */
export async function visitInSlices<Item>(
  items: readonly Item[],
  visitSlice: (slice: Item[]) => void,
): Promise<void> {
  const yieldIfDue = createYielder();
  for (const [index, slice] of chunk(items, SLICE_SIZE).entries()) {
    if (index > 0) {
      await yieldIfDue();
    }
    visitSlice(slice);
  }
}

export class Emitter {
  private readonly listeners = new Set<() => void>();

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(): void {
    [...this.listeners].forEach((listener) => listener());
  }
}
