import type { DraftChange } from '@moonwren/core';
import type { PregnancySeedContext } from './context';

/** Wellness entries for the sample pregnancy. */
export function generateWellness(_context: PregnancySeedContext): DraftChange[] {
  return [];
}
