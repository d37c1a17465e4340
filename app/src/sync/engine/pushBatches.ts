import { HttpStatusCode, type AxiosInstance } from 'axios';
import {
  getCollection,
  PUSH_MAX_BYTES,
  PUSH_MAX_CHANGES,
  type ApiError,
  type PushResult,
} from '@moonwren/core';
import { isEqual, partition } from 'es-toolkit';
import { getApiFailure } from '@api/errors';
import { pushChanges } from '@api/services/syncService';
import type { Replica } from '../database/Replica';
import { chunkByJsonLength, getScope, isRunning } from '../records';
import type { OutboxEntry } from '../storage/Outbox';

/** A UTF-16 code unit takes up to 3 bytes in UTF-8; the remainder covers the envelope. */
const BATCH_MAX_LENGTH = PUSH_MAX_BYTES / 4;
/** A retry starts small and doubles, so a slow connection that timed out still makes progress. */
const RETRY_BATCH_SIZE = 25;

/** A change is held while its baby is paused or not yet on the server. */
function isSendable({ outbox, shards, state }: Replica, entry: OutboxEntry): boolean {
  const scope = getScope(entry);
  if (entry.error || state.babyAccess[scope] === 'paused') {
    return false;
  }
  const babyEntry = outbox.getEntry('babies', scope);
  if (babyEntry === undefined || babyEntry === entry) {
    return true;
  }
  return babyEntry.error !== undefined && shards.getVersion('babies', scope) !== undefined;
}

/**
 * Single actions precede an import. Running timers follow the changes that may stop their
 * predecessors, or the server would see two running timers and stop one.
 */
function selectEntries(replica: Replica, maxCount: number): OutboxEntry[] {
  const entries = replica.outbox.listEntries().filter((entry) => isSendable(replica, entry));
  return partition(entries, ({ part }) => !part.isBulk)
    .flatMap((group) => partition(group, (entry) => !isRunning(entry)))
    .flatMap((group) => group.slice(0, maxCount))
    .slice(0, maxCount);
}

function acknowledgeEntry(replica: Replica, entry: OutboxEntry, result: PushResult): void {
  const { collection } = entry;
  const record = result.record ?? entry.record;
  const stored = replica.shards.getVersion(collection, record.id)?.record;
  // After a restore, a merge rule can prefer an older version to the one that the device resent.
  const isResendOverruled =
    record.updatedAt < entry.record.updatedAt && isEqual(stored, entry.record);
  if (stored === undefined || record.updatedAt > stored.updatedAt || isResendOverruled) {
    replica.shards.putVersion({ collection, record, isConfirmed: false });
  }
  replica.outbox.removeEntry(entry);
}

function rejectEntry(replica: Replica, entry: OutboxEntry, { code, message }: ApiError): void {
  const { outbox, shards, state } = replica;
  if (!outbox.hasEntry(entry)) {
    return;
  }
  const { collection, record } = entry;
  const scope = getScope(entry);
  const updatedAt = replica.createUpdatedAt(shards.getVersion(collection, record.id)?.record);
  if (code === 'sharing_paused') {
    replica.updateState({ babyAccess: { ...state.babyAccess, [scope]: 'paused' } });
  } else if (code === 'clock_skew' && updatedAt < record.updatedAt) {
    const restamped = { ...record, updatedAt };
    outbox.putEntry({
      ...entry,
      record: getCollection(collection).stamp?.(record, restamped) ?? restamped,
    });
  } else {
    outbox.putEntry({ ...entry, error: { code, message } });
  }
}

async function pushEntries(
  replica: Replica,
  http: AxiosInstance,
  entries: OutboxEntry[],
  signal: AbortSignal,
): Promise<void> {
  const changes = entries.map(({ collection, record }) => ({ collection, record }));
  const [batch = []] = chunkByJsonLength(changes, BATCH_MAX_LENGTH);
  const { serverTime, results } = await pushChanges(http, batch, signal);
  replica.setServerTime(serverTime);
  entries.forEach((entry, index) => {
    const result = results[index];
    // No entry remains for a record whose baby was purged during the request.
    if (result === undefined || !replica.outbox.getEntry(entry.collection, entry.record.id)) {
      return;
    }
    if (result.status === 'rejected') {
      rejectEntry(replica, entry, result.error ?? { code: 'unknown', message: 'Rejected' });
    } else {
      acknowledgeEntry(replica, entry, result);
    }
    replica.refreshRecord(entry);
  });
  const commit = replica.commitChanges();
  // A restamp is stored before it is sent, or a restart would stamp the same edit later again.
  if (results.some(({ error }) => error?.code === 'clock_skew')) {
    await commit;
  }
}

/** Sends batches until nothing is sendable. Resolves with true if it made a request. */
export async function pushBatches(
  replica: Replica,
  http: AxiosInstance,
  { isRetry, signal }: { isRetry: boolean; signal: AbortSignal },
): Promise<boolean> {
  let maxCount = isRetry ? RETRY_BATCH_SIZE : PUSH_MAX_CHANGES;
  for (let hasSent = false; ; hasSent = true) {
    const entries = selectEntries(replica, maxCount);
    const [firstEntry] = entries;
    if (firstEntry === undefined) {
      return hasSent;
    }
    try {
      await pushEntries(replica, http, entries, signal);
      maxCount = Math.min(2 * maxCount, PUSH_MAX_CHANGES);
    } catch (error) {
      const { status, code } = getApiFailure(error);
      if (status !== HttpStatusCode.PayloadTooLarge) {
        throw error;
      }
      // A reverse proxy can have a lower body limit than the API.
      maxCount = Math.ceil(entries.length / 2);
      if (entries.length === 1) {
        rejectEntry(replica, firstEntry, {
          code,
          message: 'Record exceeds the request size limit',
        });
        void replica.commitChanges();
      }
    }
  }
}
