import type { User } from '../account/schemas';
import type { SyncedRecord } from '../records/definition';
import { DAY_MS, type Instant } from '../time';

export const PUSH_MAX_CHANGES = 500;
export const PUSH_MAX_BYTES = 2 * 1024 * 1024;
export const PULL_PAGE_SIZE = 2000;
export const PULL_MAX_WAIT_SECONDS = 25;
export const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;

export interface ApiError {
  code: string;
  message: string;
}

/** A record as transferred: it may be a bare tombstone, or carry fields of a newer app. */
export interface TransferredRecord extends SyncedRecord {
  babyId?: string;
}

export interface TransferredChange {
  collection: string;
  record: TransferredRecord;
}

export type RejectionCode =
  | 'invalid_record'
  | 'unknown_collection'
  | 'forbidden'
  | 'clock_skew'
  | 'time_in_future'
  | 'sharing_paused';

export interface PushResult {
  id: string;
  status: 'applied' | 'superseded' | 'rejected';
  /** The stored version, whenever it differs from the pushed one. */
  record?: TransferredRecord;
  error?: ApiError & { code: RejectionCode };
}

export interface PushResponse {
  serverTime: Instant;
  results: PushResult[];
}

export interface BabyAccess {
  babyId: string;
  status: 'active' | 'paused' | 'removed';
}

export interface PullResponse {
  serverTime: Instant;
  changes: TransferredChange[];
  cursor: string;
  hasMore: boolean;
  babyAccess: BabyAccess[];
}

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface VerifyResponse extends TokenPair {
  user: User;
}
