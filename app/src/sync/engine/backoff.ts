import { random } from 'es-toolkit';
import { SECOND_MS } from '@moonwren/core';

const RETRY_BASE_DELAY_MS = 500;
const RETRY_MAX_DELAY_MS = 30 * SECOND_MS;

/** Exponential with jitter, so devices that lost the server together do not return together. */
export function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(RETRY_BASE_DELAY_MS * 2 ** (failureCount - 1), RETRY_MAX_DELAY_MS);
  return random(maxDelayMs / 2, maxDelayMs);
}
