import {
  describeIssues,
  FUTURE_TOLERANCE_MS,
  getCollection,
  getElapsedMs,
  isCollectionName,
  isTombstone,
  tombstoneSchema,
  validateRecord,
  validateWithSchema,
  type CollectionName,
  type Instant,
  type PushResult,
  type RejectionCode,
  type TransferredRecord,
  type ValidationResult,
} from '@moonwren/core';
import type { StoredChange } from '../scopes/records';

/** Several times the largest valid record; bounds the time that validation can take. */
const MAX_RECORD_VALUE_COUNT = 4000;
const MAX_REPORTED_ISSUE_COUNT = 5;

const rootTombstoneSchema = tombstoneSchema.omit({ babyId: true });
const babyRecordTombstoneSchema = tombstoneSchema.required();

type JsonObject = Record<string, unknown>;

export interface ValidChange extends StoredChange {
  /** The record as it was sent, before normalization. */
  pushedRecord: JsonObject;
}

export function createRejection(
  pushedRecord: JsonObject,
  code: RejectionCode,
  message: string,
): PushResult {
  const id = typeof pushedRecord.id === 'string' ? pushedRecord.id : '';
  return { id, status: 'rejected', error: { code, message } };
}

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

function exceedsValueCount(record: JsonObject): boolean {
  const queue: unknown[] = [record];
  for (const value of queue) {
    const children = isObject(value) ? Object.values(value) : [];
    if (queue.length + children.length > MAX_RECORD_VALUE_COUNT) {
      return true;
    }
    queue.push(...children);
  }
  return false;
}

/** A device that resends all its records includes the tombstones of purged ones. */
function validateDocument(
  collection: CollectionName,
  record: JsonObject,
  now: Instant,
): ValidationResult<TransferredRecord> {
  if (!isTombstone(record)) {
    return validateRecord(collection, record, now);
  }
  const hasBabyId = getCollection(collection).scope === 'baby' && collection !== 'babies';
  return validateWithSchema(hasBabyId ? babyRecordTombstoneSchema : rootTombstoneSchema, record);
}

function validatePushedRecord(
  collection: CollectionName,
  pushedRecord: JsonObject,
  now: Instant,
): ValidChange | PushResult {
  const result = validateDocument(collection, pushedRecord, now);
  const issues = result.success ? [] : result.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  if (issues.some(({ code }) => code !== 'in_future')) {
    return createRejection(pushedRecord, 'invalid_record', describeIssues(issues));
  }
  if (getElapsedMs(now, String(pushedRecord.updatedAt)) > FUTURE_TOLERANCE_MS) {
    const message = `updatedAt is over ${FUTURE_TOLERANCE_MS} ms ahead of the server (${now})`;
    return createRejection(pushedRecord, 'clock_skew', message);
  }
  return result.success
    ? { collection, record: result.record, pushedRecord }
    : createRejection(pushedRecord, 'time_in_future', describeIssues(issues));
}

/** Runs the checks that need no database. */
export function validateChange(
  input: unknown,
  userId: string,
  now: Instant,
): ValidChange | PushResult {
  const { collection, record } = isObject(input) ? input : ({} as JsonObject);
  if (!isObject(record)) {
    return createRejection({}, 'invalid_record', 'record must be an object');
  }
  if (!isCollectionName(collection)) {
    return createRejection(record, 'unknown_collection', 'collection is not a registered name');
  }
  if (getCollection(collection).writer === 'server') {
    return createRejection(record, 'forbidden', `Only the server writes ${collection}`);
  }
  if (collection === 'users' && (record.id !== userId || record.deleted === true)) {
    const message = "A users record must have the account's id and cannot be deleted by a push";
    return createRejection(record, 'forbidden', message);
  }
  if (exceedsValueCount(record)) {
    const message = `record has more than ${MAX_RECORD_VALUE_COUNT} JSON values`;
    return createRejection(record, 'invalid_record', message);
  }
  return validatePushedRecord(collection, record, now);
}
