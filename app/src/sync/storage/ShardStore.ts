import { chunk, partition } from 'es-toolkit';
import { z } from 'zod';
import type { TransferredChange } from '@moonwren/core';
import type { KeyValueStorage } from '@platform/types';
import { getRecordKey } from '../records';
import { readValues, storedRecordSchema, VALUE_MAX_LENGTH } from './format';
import { getShardPrefix, isShardKey, parseShardKey, type ShardAddress } from './shardKeys';

const SHARDS_PER_WRITE = 8;

const shardValueSchema = z.object({
  records: z.array(storedRecordSchema),
  unconfirmedIds: z.array(z.string()),
});

/** The server's version of a record. */
export interface ServerVersion extends TransferredChange {
  /** False while only a push reply, and no pull, has reported this version. */
  isConfirmed: boolean;
}

interface Shard extends ShardAddress {
  versions: Set<StoredVersion>;
  /** The JSON length of the records, computed when first needed. */
  length?: number;
}

interface StoredVersion extends ServerVersion {
  shard: Shard;
}

function serializeShard({ versions }: Shard): string {
  return JSON.stringify({
    records: [...versions].map(({ record }) => record),
    unconfirmedIds: [...versions].filter((it) => !it.isConfirmed).map(({ record }) => record.id),
  });
}

/**
 * The newest server version of each record. Only a shard that was read is ever rewritten: a record
 * of an unread period goes to a new shard, and `loadShards` later drops the older of the two copies.
 */
export class ShardStore {
  readonly unreadableKeys = new Set<string>();
  private readonly versions = new Map<string, StoredVersion>();
  private readonly unconfirmedVersions = new Set<StoredVersion>();
  private readonly shardsByPrefix = new Map<string, Shard[]>();
  private readonly dirtyShards = new Set<Shard>();
  private readonly unloadedShards: Set<ShardAddress>;
  private lastSerial: number;

  constructor(
    private readonly storage: KeyValueStorage,
    storageKeys: string[],
  ) {
    const addresses = storageKeys.filter(isShardKey).map(parseShardKey);
    addresses.sort((left, right) => right.week - left.week || right.serial - left.serial);
    this.unloadedShards = new Set(addresses);
    this.lastSerial = addresses.reduce((max, { serial }) => Math.max(max, serial), 0);
  }

  getVersion(collection: string, id: string): ServerVersion | undefined {
    return this.versions.get(getRecordKey(collection, id));
  }

  listVersions(): ServerVersion[] {
    return [...this.versions.values()];
  }

  listUnconfirmedVersions(): ServerVersion[] {
    return [...this.unconfirmedVersions];
  }

  /** Newest first. */
  listUnloadedShards(): ShardAddress[] {
    return [...this.unloadedShards];
  }

  putVersion({ collection, record, isConfirmed }: ServerVersion): void {
    this.removeVersion(collection, record.id);
    const { length } = JSON.stringify(record);
    const shard = this.allocateSpace(getShardPrefix({ collection, record }), length);
    this.attachVersion({ collection, record, isConfirmed, shard });
    this.dirtyShards.add(shard);
  }

  removeVersion(collection: string, id: string): void {
    const key = getRecordKey(collection, id);
    const version = this.versions.get(key);
    if (version === undefined) {
      return;
    }
    const { shard } = version;
    this.versions.delete(key);
    this.unconfirmedVersions.delete(version);
    shard.versions.delete(version);
    shard.length &&= shard.length - JSON.stringify(version.record).length;
    this.dirtyShards.add(shard);
  }

  /** Schedules the removal of shards that are not in memory. */
  discardShards(keys: readonly string[]): void {
    const discardedKeys = new Set(keys);
    for (const address of this.unloadedShards) {
      if (discardedKeys.has(address.key)) {
        this.unloadedShards.delete(address);
      }
    }
    for (const key of keys) {
      this.unreadableKeys.delete(key);
      this.dirtyShards.add({ ...parseShardKey(key), versions: new Set() });
    }
  }

  /** Reads shards into memory and calls `onLoad` for each record that is the newest known copy. */
  async loadShards(
    addresses: ShardAddress[],
    onLoad: (version: ServerVersion) => void,
  ): Promise<void> {
    const keys = addresses.map(({ key }) => key);
    const values = await readValues(this.storage, keys, shardValueSchema);
    for (const [index, address] of addresses.entries()) {
      const value = values[index];
      if (!this.unloadedShards.delete(address)) {
        continue;
      }
      if (value === undefined) {
        this.unreadableKeys.add(address.key);
        continue;
      }
      const shard = this.createShard(address);
      const { collection } = address;
      for (const record of value.records) {
        const duplicate = this.getVersion(collection, record.id);
        if (duplicate && duplicate.record.updatedAt >= record.updatedAt) {
          this.dirtyShards.add(shard);
          continue;
        }
        if (duplicate) {
          this.removeVersion(collection, record.id);
        }
        const isConfirmed = !value.unconfirmedIds.includes(record.id);
        onLoad(this.attachVersion({ collection, record, isConfirmed, shard }));
      }
    }
  }

  async writeDirtyShards(): Promise<void> {
    const shards = [...this.dirtyShards];
    this.dirtyShards.clear();
    const [emptyShards, filledShards] = partition(shards, ({ versions }) => versions.size === 0);
    try {
      for (const batch of chunk(filledShards, SHARDS_PER_WRITE)) {
        await this.storage.setMany(
          Object.fromEntries(batch.map((shard) => [shard.key, serializeShard(shard)])),
        );
      }
      if (emptyShards.length > 0) {
        await this.storage.removeMany(emptyShards.map(({ key }) => key));
      }
    } catch (error) {
      shards.forEach((shard) => this.dirtyShards.add(shard));
      throw error;
    }
  }

  private attachVersion(version: StoredVersion): StoredVersion {
    this.versions.set(getRecordKey(version.collection, version.record.id), version);
    version.shard.versions.add(version);
    if (!version.isConfirmed) {
      this.unconfirmedVersions.add(version);
    }
    return version;
  }

  private allocateSpace(prefix: string, length: number): Shard {
    for (const shard of this.shardsByPrefix.get(prefix) ?? []) {
      shard.length ??= serializeShard(shard).length;
      if (shard.length + length <= VALUE_MAX_LENGTH) {
        shard.length += length;
        return shard;
      }
    }
    this.lastSerial += 1;
    return this.createShard(parseShardKey(prefix + this.lastSerial));
  }

  private createShard(address: ShardAddress): Shard {
    const shard: Shard = { ...address, versions: new Set() };
    const siblings = this.shardsByPrefix.get(address.prefix) ?? [];
    this.shardsByPrefix.set(address.prefix, [...siblings, shard]);
    return shard;
  }
}
