import { SECOND_MS } from '@moonwren/core';
import { delay } from 'es-toolkit';

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;
const POLL_INTERVAL_MS = 10;

export async function waitUntil(
  isSatisfied: () => unknown,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (performance.now() > deadline) {
      throw new Error(`Condition not satisfied within ${timeoutMs} ms: ${isSatisfied}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
