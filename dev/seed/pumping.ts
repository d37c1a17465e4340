import type { DraftChange } from '@moonwren/core';
import type { BabySeedContext } from './context';

/** Pumping sessions and stored milk for the sample baby. */
export function generatePumping(_context: BabySeedContext): DraftChange[] {
  return [];
}
