import {
  getCollection,
  getRecordBabyId,
  isCollectionName,
  isTombstone,
  pickLaterVersion,
  type CollectionName,
  type TransferredChange,
  type TransferredRecord,
} from '@moonwren/core';

/** The scope of the user's own records. Every other scope is a baby's id. */
export const USER_SCOPE = 'user';

/** A change to a collection that this version of the app knows. */
export interface KnownChange extends TransferredChange {
  collection: CollectionName;
}

export function isKnownChange(change: TransferredChange): change is KnownChange {
  return isCollectionName(change.collection);
}

export function getRecordKey(collection: string, id: string): string {
  return `${collection}/${id}`;
}

export function getScope({ collection, record }: TransferredChange): string {
  const babyId = isCollectionName(collection) ? getRecordBabyId(collection, record) : record.babyId;
  return babyId ?? USER_SCOPE;
}

export function getStringField(record: object, field: string): string | undefined {
  const value: unknown = Reflect.get(record, field);
  return typeof value === 'string' ? value : undefined;
}

export function isRunning({ collection, record }: KnownChange): boolean {
  return !record.deleted && getCollection(collection).getRunningKey?.(record) !== undefined;
}

/** Returns what the server stores when it holds `base` and receives `change`. */
export function mergeChange(base: TransferredRecord, change: KnownChange): TransferredRecord {
  const { merge = pickLaterVersion } = getCollection(change.collection);
  return isTombstone(base) ? pickLaterVersion(base, change.record) : merge(base, change.record);
}

/** Returns the version to show for `change` over `base`. A stopped timer never runs again. */
export function overlayChange(
  base: TransferredRecord | undefined,
  change: KnownChange,
): TransferredRecord {
  return base && isRunning(change) && !isRunning({ ...change, record: base })
    ? mergeChange(base, change)
    : change.record;
}

/** Splits `items` into runs of at most `maxLength` JSON characters; a longer item is a run alone. */
export function* chunkByJsonLength<Item>(items: readonly Item[], maxLength: number) {
  let run: Item[] = [];
  let runLength = 0;
  for (const item of items) {
    const { length } = JSON.stringify(item);
    if (run.length > 0 && runLength + length > maxLength) {
      yield run;
      run = [];
      runLength = 0;
    }
    run.push(item);
    runLength += length;
  }
  if (run.length > 0) {
    yield run;
  }
}
