import { isEqual, isPlainObject, isUndefined, mapValues, omitBy } from 'es-toolkit';
import {
  getCollection,
  isTombstone,
  toInstant,
  validateRecord,
  type DraftChange,
  type SyncedRecord,
} from '@moonwren/core';
import { InvalidRecordError } from '../InvalidRecordError';
import { getScope, getStringField, overlayChange, type KnownChange } from '../records';
import type { Replica } from './Replica';

function omitUndefinedFields(value: unknown): unknown {
  if (Array.isArray(value)) {
    return value.map(omitUndefinedFields);
  }
  return isPlainObject(value) ? mapValues(omitBy(value, isUndefined), omitUndefinedFields) : value;
}

/** Copies into `next`, at any depth, the fields of `stored` that parsing it to `known` dropped. */
function restoreUnknownFields(stored: unknown, known: unknown, next: unknown): unknown {
  if (!isPlainObject(stored) || !isPlainObject(known) || !isPlainObject(next)) {
    return isEqual(known, next) ? stored : next;
  }
  return {
    ...omitBy(stored, (_, field) => field in known),
    ...mapValues(next, (value, field) => restoreUnknownFields(stored[field], known[field], value)),
  };
}

/**
 * Screens take times from the device clock, and a faster clock may have written `previous`. Neither
 * may block a save, so the future-time check uses the latest of these and the server's time.
 */
function normalizeRecord(
  replica: Replica,
  { collection, record }: KnownChange,
  previous: SyncedRecord | undefined,
): SyncedRecord {
  const { pastFields = [] } = getCollection(collection);
  const acceptedVersion = record.deleted ? record : (previous ?? {});
  const acceptedTimesMs = pastFields
    .map((field) => Date.parse(getStringField(acceptedVersion, field) ?? ''))
    .filter(Number.isFinite);
  const nowMs = Math.max(replica.getDeviceTimeMs(), replica.getServerTimeMs(), ...acceptedTimesMs);
  const result = validateRecord(collection, record, toInstant(nowMs));
  if (!result.success) {
    throw new InvalidRecordError(collection, result.issues);
  }
  return result.record;
}

/** Validates, normalizes and stamps a draft. Throws `InvalidRecordError`. */
export function prepareChange(replica: Replica, draft: DraftChange): KnownChange {
  const { collection } = draft;
  const { schema, creatorField, writer, stamp } = getCollection(collection);
  if (writer === 'server') {
    const message = 'only the server writes this collection';
    throw new InvalidRecordError(collection, [{ path: '', code: 'invalid', message }]);
  }
  const latest = replica.getLatestVersion(collection, draft.record.id);
  const previous = latest && !isTombstone(latest) ? latest : undefined;
  const serverRecord = replica.shards.getVersion(collection, draft.record.id)?.record;
  const input = {
    ...draft.record,
    ...(creatorField && {
      [creatorField]: previous ? getStringField(previous, creatorField) : replica.userId,
    }),
    deleted: draft.record.deleted ?? false,
    updatedAt: replica.createUpdatedAt(latest, serverRecord),
  };
  const normalized = normalizeRecord(replica, { collection, record: input }, previous);
  if (
    previous &&
    getScope({ collection, record: previous }) !== getScope({ collection, record: normalized })
  ) {
    const message = 'a record cannot move to another baby';
    throw new InvalidRecordError(collection, [{ path: 'babyId', code: 'invalid', message }]);
  }
  const stamped = stamp?.(previous, normalized) ?? normalized;
  const record = omitUndefinedFields(
    previous ? restoreUnknownFields(previous, schema.safeParse(previous).data, stamped) : stamped,
  ) as SyncedRecord;
  return { collection, record: overlayChange(previous, { collection, record }) };
}
