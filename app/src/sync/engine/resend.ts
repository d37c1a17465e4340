import { partition } from 'es-toolkit';
import { getCollection } from '@moonwren/core';
import type { Replica } from '../database/Replica';
import { getStringField, isKnownChange, mergeChange, type KnownChange } from '../records';
import type { ServerVersion } from '../storage/ShardStore';

/** Records that state the server's access rules, which a restored database may no longer have. */
const ACCESS_COLLECTIONS = ['memberships', 'entitlements'];

function canPush({ collection, record }: KnownChange, userId: string): boolean {
  return collection === 'babies'
    ? getStringField(record, 'ownerId') === userId
    : getCollection(collection).writer !== 'server';
}

function createResendChanges(replica: Replica, versions: ServerVersion[]): KnownChange[] {
  const changes = versions.flatMap((version) => {
    const entry = replica.outbox.getEntry(version.collection, version.record.id);
    if (!isKnownChange(version) || !canPush(version, replica.userId) || entry?.error) {
      return [];
    }
    const record = entry ? mergeChange(version.record, entry) : version.record;
    return [{ collection: version.collection, record }];
  });
  return partition(changes, ({ collection }) => collection === 'babies').flat();
}

/** Queues server versions that the server has lost, each merged with its unsent change. */
export async function resendVersions(replica: Replica, versions: ServerVersion[]): Promise<void> {
  const { sequence, changes } = await replica.enqueueSave(() => ({
    sequence: replica.outbox.allocateSequence(),
    changes: createResendChanges(replica, versions),
  }));
  await replica.appendAction(sequence, changes);
}

/** Answers `resync_required`: queues every record, and resets the cursor. History must be loaded. */
export async function startResync(replica: Replica): Promise<void> {
  const versions = replica.shards.listVersions();
  await resendVersions(replica, versions);
  for (const version of versions) {
    if (ACCESS_COLLECTIONS.includes(version.collection)) {
      replica.shards.removeVersion(version.collection, version.record.id);
      replica.refreshRecord(version);
    }
  }
  replica.updateState({ cursor: undefined, babyAccess: {} });
}
