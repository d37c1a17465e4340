import type { DraftChange } from '@moonwren/core';
import type { BabySeedContext } from './context';

/** Photo events for the sample baby. Seeding uploads a drawn picture for each one. */
export function generatePhotos(_context: BabySeedContext): DraftChange[] {
  return [];
}
