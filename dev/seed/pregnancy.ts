import type { DraftChange } from '@moonwren/core';
import type { SeedContext } from './context';

/** The sample pregnancy and its day logs. */
export function generatePregnancy(_context: SeedContext): DraftChange[] {
  return [];
}
