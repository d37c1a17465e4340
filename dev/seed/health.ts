import type { DraftChange } from '@moonwren/core';
import type { BabySeedContext } from './context';

/** Medications, temperatures and teeth for the sample baby. */
export function generateHealth(_context: BabySeedContext): DraftChange[] {
  return [];
}
