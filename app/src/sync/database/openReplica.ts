import { ensureFormatVersion } from '../storage/format';
import { Outbox } from '../storage/Outbox';
import { selectStartupShards } from '../storage/shardKeys';
import { ShardStore } from '../storage/ShardStore';
import { readSyncState } from '../storage/syncState';
import { Replica, type ReplicaOptions } from './Replica';

/** Reads the sync state, the outbox and the start-up shards. `storageKeys` lists every stored key. */
export async function openReplica(
  options: ReplicaOptions,
  storageKeys: string[],
): Promise<Replica> {
  const { storage } = options;
  await ensureFormatVersion(storage);
  const shards = new ShardStore(storage, storageKeys);
  const outbox = new Outbox(storage);
  const [state] = await Promise.all([readSyncState(storage), outbox.loadEntries(storageKeys)]);
  const replica = new Replica(options, shards, outbox, state);
  await replica.loadShards(
    selectStartupShards(shards.listUnloadedShards(), replica.getServerTimeMs()),
  );
  outbox.listEntries().forEach(replica.refreshRecord);
  replica.publishChanges();
  return replica;
}
