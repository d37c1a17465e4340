import { z } from 'zod';
import type { KeyValueStorage } from '@platform/types';
import { readValues } from './format';

const SYNC_STATE_KEY = 'syncState';

const syncStateSchema = z.object({
  cursor: z.string().optional(),
  /** Server time minus device time. */
  clockOffsetMs: z.number().default(0),
  hasCompletedPull: z.boolean().default(false),
  /** A baby's shards may have been removed while the stored `cursor` still includes that baby. */
  isPurgeIncomplete: z.boolean().optional(),
  babyAccess: z.record(z.string(), z.enum(['active', 'paused'])).default({}),
  removedBabies: z.array(z.object({ babyId: z.string(), name: z.string() })).default([]),
});
export type SyncState = z.infer<typeof syncStateSchema>;

/** A missing or unreadable state has no cursor, so the next pull starts from zero. */
export async function readSyncState(storage: KeyValueStorage): Promise<SyncState> {
  const [state] = await readValues(storage, [SYNC_STATE_KEY], syncStateSchema);
  return state ?? syncStateSchema.parse({});
}

export function writeSyncState(storage: KeyValueStorage, state: SyncState): Promise<void> {
  return storage.setMany({ [SYNC_STATE_KEY]: JSON.stringify(state) });
}
