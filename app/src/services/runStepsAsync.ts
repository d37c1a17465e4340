import type { Steps } from '@moonwren/core';
import { createYielder } from '@sync/concurrency';

/** Each yield idles for several milliseconds, and the user is waiting for the result. */
const TIME_SLICE_MS = 30;

interface RunOptions {
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** Runs `steps` without blocking input. Rejects at the first step after `signal` aborts. */
export async function runStepsAsync<Result>(
  steps: Steps<Result>,
  { onProgress, signal }: RunOptions = {},
): Promise<Result> {
  const yieldIfDue = createYielder(TIME_SLICE_MS);
  let step = steps.next();
  while (!step.done) {
    await yieldIfDue();
    if (signal?.aborted) {
      throw new Error('The signal aborted the steps');
    }
    onProgress?.(step.value);
    step = steps.next();
  }
  return step.value;
}
