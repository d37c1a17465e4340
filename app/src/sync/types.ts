import type {
  ApiError,
  BabyAccess,
  Change,
  CollectionName,
  DraftChange,
  Instant,
  RecordOf,
} from '@moonwren/core';
import type { Unsubscribe } from '@platform/types';

export interface RecordQuery {
  /** Restricts a baby collection to these babies. Default: every baby on the device. */
  babyIds?: readonly string[];
  /** Keeps records whose `type` field is listed. */
  types?: readonly string[];
  /** Inclusive lower bound on the record's `end`, or its time if it has none. A running timer always passes. */
  from?: string;
  /** Exclusive upper bound on the record's time. */
  to?: string;
  /** Keeps only running timers. */
  running?: boolean;
  limit?: number;
}

export interface RejectedChange {
  change: Change;
  error: ApiError;
}

export interface DatabaseStatus {
  /** Records with an unsent change, not counting rejected ones. */
  pendingCount: number;
  rejectedChanges: readonly RejectedChange[];
  babyAccess: Readonly<Record<string, Exclude<BabyAccess['status'], 'removed'>>>;
  /** Other users' babies that were purged from this device, until the user dismisses the notice. */
  removedBabies: readonly { babyId: string; name: string }[];
  /** False while older shards are still being read after start-up. */
  isHistoryLoaded: boolean;
  /** As `isHistoryLoaded`, for the user-scoped collections only. These load first. */
  isUserHistoryLoaded: boolean;
  /**
   * True once a pull has reached the end of the server's history on this device. False again while
   * an unreadable shard awaits its refetch.
   */
  hasCompletedPull: boolean;
  /** True if storage holds unsent changes that could not be read at start-up. */
  hasUnreadableChanges: boolean;
}

/**
 * One user's records, with unsent changes shown over the server's versions. Reads are synchronous
 * and omit deleted records and records of a type that this version of the app does not know.
 */
export interface LocalDatabase {
  getRecord<Name extends CollectionName>(collection: Name, id: string): RecordOf<Name> | undefined;
  /** Newest first by the collection's `getTime`, otherwise by id. Cost is independent of history outside the query. */
  queryRecords<Name extends CollectionName>(
    collection: Name,
    query?: RecordQuery,
  ): RecordOf<Name>[];
  /** Increases when the result of a query of `collection`, limited to `types`, may have changed. */
  getRevision(collection: CollectionName, types?: readonly string[]): number;
  hasPendingChange(collection: CollectionName, id: string): boolean;
  /** Returns the same object until one of its fields changes. */
  getStatus(): DatabaseStatus;
  subscribe(listener: () => void): Unsubscribe;
  /**
   * Validates and stamps `drafts`, then stores them in one atomic write. Rejects with nothing
   * changed if a draft is invalid (`InvalidRecordError`) or storage fails. A large action yields to
   * the event loop and to other saves, and reports its progress from 0 to 1.
   */
  saveChanges(
    drafts: readonly DraftChange[],
    onProgress?: (fraction: number) => void,
  ): Promise<void>;
  discardRejectedChange(collection: CollectionName, id: string): Promise<void>;
  dismissRemovedBaby(babyId: string): Promise<void>;
  waitForHistory(): Promise<void>;
}

export interface SyncStatus {
  /** `unreachable`: the device has a network but the last request failed. */
  connection: 'connecting' | 'online' | 'offline' | 'unreachable';
  /** Device time of the last complete pull. */
  lastSyncedAt?: Instant;
  /** Records received so far; defined only during a pull of several pages. */
  downloadedCount?: number;
}

export interface SyncEngine {
  /** Returns the same object until one of its fields changes. */
  getStatus(): SyncStatus;
  subscribe(listener: () => void): Unsubscribe;
  /** Pushes the outbox and pulls to the end. Resolves with false if that failed; never rejects. */
  syncNow(): Promise<boolean>;
}
