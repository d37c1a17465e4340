import { isEqual } from 'es-toolkit';
import {
  FUTURE_TOLERANCE_MS,
  getCollection,
  getElapsedMs,
  validateRecord,
  type BabyAccess,
  type Instant,
  type PullResponse,
  type TransferredChange,
} from '@moonwren/core';
import { visitInSlices } from '../concurrency';
import type { Replica } from '../database/Replica';
import { getScope, getStringField, isKnownChange } from '../records';
import type { OutboxEntry } from '../storage/Outbox';

/** Stores a version that the server reported, unless a push reply already brought a newer one. */
export function applyServerChange(replica: Replica, change: TransferredChange): void {
  const { collection, record } = change;
  const stored = replica.shards.getVersion(collection, record.id);
  const isServerWritten =
    isKnownChange(change) && getCollection(change.collection).writer === 'server';
  const isStale = stored && !isServerWritten && record.updatedAt < stored.record.updatedAt;
  if (!isStale && !(stored?.isConfirmed && isEqual(stored.record, record))) {
    replica.shards.putVersion({ collection, record, isConfirmed: true });
    replica.refreshRecord(change);
  }
}

/** Returns a notice for each removed baby on this device that belongs to another user. */
function createRemovalNotices(replica: Replica, accessList: BabyAccess[]) {
  return accessList.flatMap(({ babyId, status }) => {
    const baby = status === 'removed' && replica.getLatestVersion('babies', babyId);
    const name = baby && getStringField(baby, 'name');
    return name && getStringField(baby, 'ownerId') !== replica.userId ? [{ babyId, name }] : [];
  });
}

/** True if the owner undid the baby's deletion after the server acknowledged it. */
function hasUnsentUndo({ outbox, shards }: Replica, babyId: string): boolean {
  const isDeletedOnServer = shards.getVersion('babies', babyId)?.record.deleted === true;
  return isDeletedOnServer && outbox.getEntry('babies', babyId)?.record.deleted === false;
}

function applyBabyAccess(replica: Replica, accessList: BabyAccess[]): void {
  const notices = createRemovalNotices(replica, accessList);
  const babyAccess: Replica['state']['babyAccess'] = {};
  for (const { babyId, status } of accessList) {
    if (status !== 'removed') {
      babyAccess[babyId] = status;
    } else if (!hasUnsentUndo(replica, babyId)) {
      replica.purgeBaby(babyId);
    }
  }
  const earlierNotices = replica.state.removedBabies.filter(({ babyId }) => !babyAccess[babyId]);
  replica.updateState({ babyAccess, removedBabies: [...earlierNotices, ...notices] });
}

function hasServerTimeCaughtUp({ collection, record, error }: OutboxEntry, serverTime: Instant) {
  if (error?.code === 'clock_skew') {
    return getElapsedMs(serverTime, record.updatedAt) <= FUTURE_TOLERANCE_MS;
  }
  return error?.code === 'time_in_future' && validateRecord(collection, record, serverTime).success;
}

/** Applies one page in memory, and requeues the rejected changes whose cause has passed. */
export async function applyPullPage(replica: Replica, page: PullResponse): Promise<void> {
  replica.setServerTime(page.serverTime);
  await visitInSlices(page.changes, (slice) =>
    slice.forEach((change) => applyServerChange(replica, change)),
  );
  const previousAccess = replica.state.babyAccess;
  applyBabyAccess(replica, page.babyAccess);
  replica.updateState({ cursor: page.cursor });
  for (const entry of replica.outbox.listRejectedEntries()) {
    const scope = getScope(entry);
    const hasGainedAccess =
      entry.error?.code === 'forbidden' &&
      previousAccess[scope] !== 'active' &&
      replica.state.babyAccess[scope] === 'active';
    if (hasGainedAccess || hasServerTimeCaughtUp(entry, page.serverTime)) {
      replica.outbox.putEntry({ ...entry, error: undefined });
    }
  }
}
