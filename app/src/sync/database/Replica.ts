import { compact, isEqual, memoize, noop, sumBy } from 'es-toolkit';
import {
  isCollectionName,
  SECOND_MS,
  toInstant,
  type CollectionName,
  type Instant,
  type TransferredChange,
  type TransferredRecord,
} from '@moonwren/core';
import type { KeyValueStorage } from '@platform/types';
import { createSerialQueue, Emitter, visitInSlices } from '../concurrency';
import { getScope, getStringField, overlayChange, type KnownChange } from '../records';
import type { Outbox } from '../storage/Outbox';
import type { ShardAddress } from '../storage/shardKeys';
import type { ShardStore } from '../storage/ShardStore';
import { writeSyncState, type SyncState } from '../storage/syncState';
import { CollectionView } from './CollectionView';

/** A smaller change of the clock offset is network latency. */
const CLOCK_OFFSET_TOLERANCE_MS = SECOND_MS;
/** The revision key of a change that affects every query. Others are `<collection>[/<type>]`. */
const GLOBAL_REVISION_KEY = '*';

export interface ReplicaOptions {
  userId: string;
  storage: KeyValueStorage;
  getDeviceTimeMs(): number;
}

/** One user's data in memory and in storage: the state that the database and the engine share. */
export class Replica {
  readonly userId: string;
  readonly getDeviceTimeMs: () => number;
  readonly changes = new Emitter();
  /** Orders the actions that read a record's latest version in order to write the next. */
  readonly enqueueSave = createSerialQueue();
  readonly getView = memoize((collection: CollectionName) => new CollectionView(collection));
  private readonly storage: KeyValueStorage;
  private readonly enqueueFlush = createSerialQueue();
  private readonly revisions = new Map<string, number>();
  private readonly changedRevisionKeys = new Set<string>();
  private storedState: SyncState;
  private isClosed = false;

  constructor(
    options: ReplicaOptions,
    readonly shards: ShardStore,
    readonly outbox: Outbox,
    public state: SyncState,
  ) {
    this.userId = options.userId;
    this.storage = options.storage;
    this.getDeviceTimeMs = options.getDeviceTimeMs;
    this.storedState = state;
  }

  updateState(fields: Partial<SyncState>): void {
    this.state = { ...this.state, ...fields };
  }

  getServerTimeMs(): number {
    return this.getDeviceTimeMs() + this.state.clockOffsetMs;
  }

  setServerTime(serverTime: Instant): void {
    const clockOffsetMs = Date.parse(serverTime) - this.getDeviceTimeMs();
    if (Math.abs(clockOffsetMs - this.state.clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS) {
      this.updateState({ clockOffsetMs });
    }
  }

  /** Returns the estimated server time, or 1 ms after the latest of `versions` if that is later. */
  createUpdatedAt(...versions: (TransferredRecord | undefined)[]): Instant {
    const minimumsMs = versions.map((version) => (version ? Date.parse(version.updatedAt) + 1 : 0));
    return toInstant(Math.max(this.getServerTimeMs(), ...minimumsMs));
  }

  /** Returns the unsent change over the server's version, also if the record is deleted. */
  getLatestVersion(collection: CollectionName, id: string): TransferredRecord | undefined {
    const serverRecord = this.shards.getVersion(collection, id)?.record;
    const entry = this.outbox.getEntry(collection, id);
    return entry ? overlayChange(serverRecord, entry) : serverRecord;
  }

  getRevision(collection: CollectionName, types?: readonly string[]): number {
    const keys = types?.map((type) => `${collection}/${type}`) ?? [collection];
    return sumBy([GLOBAL_REVISION_KEY, ...keys], (key) => this.revisions.get(key) ?? 0);
  }

  /** Updates the view after a record changed in the shards or the outbox. */
  refreshRecord = ({ collection, record }: TransferredChange): void => {
    if (!isCollectionName(collection)) {
      return;
    }
    const view = this.getView(collection);
    const previous = view.getRecord(record.id);
    if (!view.setRecord(record.id, this.getLatestVersion(collection, record.id))) {
      return;
    }
    const current = view.getRecord(record.id);
    this.changedRevisionKeys.add(collection);
    for (const version of compact([previous, current])) {
      this.changedRevisionKeys.add(`${collection}/${getStringField(version, 'type')}`);
    }
    // Queries omit the records of a deleted baby.
    if (collection === 'babies' && !(previous && current)) {
      this.changedRevisionKeys.add(GLOBAL_REVISION_KEY);
    }
  };

  /** Advances the revisions of the changed records and notifies listeners. */
  publishChanges(): void {
    for (const key of this.changedRevisionKeys) {
      this.revisions.set(key, (this.revisions.get(key) ?? 0) + 1);
    }
    this.changedRevisionKeys.clear();
    this.changes.emit();
  }

  /** Publishes the changes in memory at once, and resolves after an attempt to store them. */
  commitChanges(): Promise<void> {
    this.publishChanges();
    return this.flushChanges();
  }

  /** Never rejects: the stored outbox and cursor reproduce whatever a failed write leaves out. */
  flushChanges(): Promise<void> {
    return this.enqueueFlush(() => this.writeChanges()).catch(noop);
  }

  loadShards(addresses: ShardAddress[]): Promise<void> {
    return this.shards.loadShards(addresses, this.refreshRecord);
  }

  /** Stores `changes` in the outbox, all or none, and then shows them. */
  async appendAction(
    sequence: number,
    changes: readonly KnownChange[],
    onProgress?: (writtenCount: number) => void,
  ): Promise<void> {
    const entries = await this.outbox.writeAction(sequence, changes, onProgress);
    await visitInSlices(entries, (slice) => {
      slice.forEach((entry) => this.outbox.putEntry(entry));
      slice.forEach(this.refreshRecord);
    });
    void this.commitChanges();
  }

  /** Removes a baby's records and unsent changes. */
  purgeBaby(babyId: string): void {
    const isInScope = (change: TransferredChange) => getScope(change) === babyId;
    const versions = this.shards.listVersions().filter(isInScope);
    const entries = this.outbox.listEntries().filter(isInScope);
    const unloadedShards = this.shards.listUnloadedShards().filter(({ scope }) => scope === babyId);
    this.shards.discardShards(unloadedShards.map(({ key }) => key));
    versions.forEach(({ collection, record }) => this.shards.removeVersion(collection, record.id));
    entries.forEach((entry) => this.outbox.removeEntry(entry));
    [...versions, ...entries].forEach(this.refreshRecord);
  }

  /** Resolves once nothing more will be written to storage. */
  close(): Promise<void> {
    return this.enqueueFlush(() => {
      this.isClosed = true;
    });
  }

  /** Shards go first: an outbox entry is dropped, and a cursor stored, only after its records are. */
  private async writeChanges(): Promise<void> {
    if (this.isClosed) {
      return;
    }
    const { state } = this;
    if (Object.keys(this.storedState.babyAccess).some((babyId) => !state.babyAccess[babyId])) {
      await this.writeState({ ...this.storedState, isPurgeIncomplete: true });
    }
    await this.outbox.writeDirtyParts(() => this.shards.writeDirtyShards());
    await this.writeState(state);
  }

  private async writeState(state: SyncState): Promise<void> {
    if (!isEqual(state, this.storedState)) {
      await writeSyncState(this.storage, state);
      this.storedState = state;
    }
  }
}
