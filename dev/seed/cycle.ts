import type { DraftChange } from '@moonwren/core';
import type { SeedContext } from './context';

/** Sample cycle settings, periods and day logs. */
export function generateCycle(_context: SeedContext): DraftChange[] {
  return [];
}
