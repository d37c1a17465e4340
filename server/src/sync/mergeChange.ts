import {
  getCollection,
  isTombstone,
  pickLaterVersion,
  type CollectionName,
  type TransferredRecord,
} from '@moonwren/core';
import { isEqual, omitBy, pickBy } from 'es-toolkit';
import type { StoredChange } from '../scopes/records';

const USER_SERVER_FIELDS = ['email', 'createdAt', 'premium'];

function isServerField(collection: CollectionName, field: string): boolean {
  return collection === 'users'
    ? USER_SERVER_FIELDS.includes(field)
    : field === getCollection(collection).creatorField;
}

function setCreator({ collection, record }: StoredChange, userId: string): TransferredRecord {
  const { creatorField } = getCollection(collection);
  return creatorField && !isTombstone(record) ? { ...record, [creatorField]: userId } : record;
}

function keepServerFields(
  { collection, record }: StoredChange,
  stored: TransferredRecord,
): TransferredRecord {
  const isKept = (_value: unknown, field: string) => isServerField(collection, field);
  return { ...omitBy(record, isKept), ...pickBy(stored, isKept) } as TransferredRecord;
}

/** Returns the version to store, which is `stored` itself when `change` is superseded. */
export function mergeChange(
  change: StoredChange,
  stored: TransferredRecord | undefined,
  userId: string,
): TransferredRecord {
  if (!stored) {
    return setCreator(change, userId);
  }
  if (isTombstone(stored)) {
    return pickLaterVersion(stored, setCreator(change, userId));
  }
  if (isTombstone(change.record)) {
    return pickLaterVersion(stored, { ...stored, ...change.record });
  }
  const { merge = pickLaterVersion } = getCollection(change.collection);
  const merged = merge(stored, keepServerFields(change, stored));
  return isEqual(merged, stored) ? stored : merged;
}
