import { isEqual, noop, partition } from 'es-toolkit';
import type { Change, CollectionName, DraftChange, RecordOf } from '@moonwren/core';
import { createSerialQueue, SLICE_SIZE, visitInSlices } from '../concurrency';
import { USER_SCOPE, type KnownChange } from '../records';
import { getShardPrefix } from '../storage/shardKeys';
import type { DatabaseStatus, LocalDatabase, RecordQuery } from '../types';
import { HistoryLoader } from './HistoryLoader';
import { prepareChange } from './prepareChange';
import type { Replica } from './Replica';

/** A save passes over its drafts twice: to validate them and to write them. */
const SAVE_PASS_COUNT = 2;

function keepIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && isEqual(previous, next) ? previous : next;
}

/** The interface's methods are bound, so callers can pass them as callbacks. */
export class DeviceDatabase implements LocalDatabase {
  private readonly history: HistoryLoader;
  private readonly enqueueBulkSave = createSerialQueue();
  private status: DatabaseStatus;
  private isClosed = false;

  constructor(private readonly replica: Replica) {
    this.history = new HistoryLoader(replica);
    this.status = this.computeStatus();
    replica.changes.subscribe(() => {
      this.status = this.computeStatus(this.status);
    });
  }

  getRecord = <Name extends CollectionName>(collection: Name, id: string) =>
    this.replica.getView(collection).getRecord(id) as RecordOf<Name> | undefined;

  queryRecords = <Name extends CollectionName>(collection: Name, query: RecordQuery = {}) => {
    const includesScope = (scope: string) =>
      scope === USER_SCOPE ||
      ((query.babyIds?.includes(scope) ?? true) &&
        !this.replica.getLatestVersion('babies', scope)?.deleted);
    return this.replica.getView(collection).queryRecords(query, includesScope) as RecordOf<Name>[];
  };

  getRevision: LocalDatabase['getRevision'] = (collection, types) =>
    this.replica.getRevision(collection, types);

  hasPendingChange = (collection: CollectionName, id: string) =>
    this.replica.outbox.getEntry(collection, id) !== undefined;

  getStatus = () => this.status;

  subscribe = (listener: () => void) => this.replica.changes.subscribe(listener);

  waitForHistory = () => this.history.loadHistory();

  saveChanges: LocalDatabase['saveChanges'] = async (drafts, onProgress) => {
    const { replica } = this;
    if (this.isClosed) {
      throw new Error('Cannot save: the session is closed');
    }
    if (drafts.length <= SLICE_SIZE) {
      return replica.enqueueSave(async () => {
        await this.loadPreviousVersions(drafts);
        await this.saveAction(replica.outbox.allocateSequence(), drafts, onProgress);
      });
    }
    // A bulk action takes its turn among the saves, but later saves do not wait for it.
    const sequence = replica.enqueueSave(() => replica.outbox.allocateSequence());
    return this.enqueueBulkSave(async () => {
      await this.waitForHistory();
      await this.saveAction(await sequence, drafts, onProgress);
    });
  };

  discardRejectedChange = async (collection: CollectionName, id: string) => {
    const { replica } = this;
    const entry = replica.outbox.getEntry(collection, id);
    if (entry?.error === undefined) {
      return;
    }
    if (collection === 'babies' && !replica.shards.getVersion(collection, id)) {
      replica.purgeBaby(id);
    }
    replica.outbox.removeEntry(entry);
    replica.refreshRecord(entry);
    await replica.commitChanges();
  };

  dismissRemovedBaby = (babyId: string) => {
    const removedBabies = this.replica.state.removedBabies.filter((baby) => baby.babyId !== babyId);
    this.replica.updateState({ removedBabies });
    return this.replica.commitChanges();
  };

  /** Refuses new saves, and resolves once those in progress are stored. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all([this.replica.enqueueSave(noop), this.enqueueBulkSave(noop)]);
    this.history.stop();
    await this.replica.close();
  }

  /** A draft with a derived id can have a previous version in a shard that is not loaded yet. */
  private async loadPreviousVersions(drafts: readonly DraftChange[]): Promise<void> {
    if (this.history.isLoaded) {
      return;
    }
    const { replica } = this;
    const prefixes = new Set(drafts.map((draft) => getShardPrefix(prepareChange(replica, draft))));
    await replica.loadShards(
      replica.shards.listUnloadedShards().filter(({ prefix }) => prefixes.has(prefix)),
    );
  }

  private async saveAction(
    sequence: number,
    drafts: readonly DraftChange[],
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const reportProgress = (stepCount: number) =>
      onProgress?.(stepCount / (SAVE_PASS_COUNT * drafts.length));
    const babiesFirst = partition(drafts, ({ collection }) => collection === 'babies').flat();
    const changes: KnownChange[] = [];
    await visitInSlices(babiesFirst, (slice) => {
      changes.push(...slice.map((draft) => prepareChange(this.replica, draft)));
      reportProgress(changes.length);
    });
    await this.replica.appendAction(sequence, changes, (writtenCount) =>
      reportProgress(drafts.length + writtenCount),
    );
  }

  private computeStatus(previous?: DatabaseStatus): DatabaseStatus {
    const { outbox, shards, state } = this.replica;
    const rejectedChanges = outbox
      .listRejectedEntries()
      .flatMap(({ collection, record, error }) =>
        error ? [{ change: { collection, record } as Change, error }] : [],
      );
    return keepIfEqual(previous, {
      pendingCount: outbox.size - rejectedChanges.length,
      rejectedChanges: keepIfEqual(previous?.rejectedChanges, rejectedChanges),
      babyAccess: keepIfEqual(previous?.babyAccess, state.babyAccess),
      removedBabies: keepIfEqual(previous?.removedBabies, state.removedBabies),
      isHistoryLoaded: this.history.isLoaded,
      isUserHistoryLoaded: this.history.isUserScopeLoaded,
      hasCompletedPull: state.hasCompletedPull && shards.unreadableKeys.size === 0,
      hasUnreadableChanges: outbox.hasUnreadableParts,
    });
  }
}
