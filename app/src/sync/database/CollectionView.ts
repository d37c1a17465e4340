import { isEqual, memoize } from 'es-toolkit';
import { getCollection, type CollectionName, type TransferredRecord } from '@moonwren/core';
import { getScope, getStringField, isRunning } from '../records';
import type { RecordQuery } from '../types';
import { compareEntries, TimeIndex, UNBOUNDED_END, type IndexEntry } from './TimeIndex';

/** The records of one collection that screens can see, indexed by scope and type. */
export class CollectionView {
  private readonly entries = new Map<string, IndexEntry & { index: TimeIndex }>();
  private readonly indexes: TimeIndex[] = [];

  /** Asks the schema once per type, since validating every record would dominate start-up. */
  private readonly isKnownType = memoize((type: string | undefined) => {
    const { error } = getCollection(this.collection).schema.safeParse({ type });
    return !error?.issues.some(({ path }) => path[0] === 'type');
  });

  constructor(private readonly collection: CollectionName) {}

  getRecord(id: string): TransferredRecord | undefined {
    return this.entries.get(id)?.record;
  }

  /** Shows `version` as record `id`. Returns false, keeping the shown object, if nothing differs. */
  setRecord(id: string, version: TransferredRecord | undefined): boolean {
    const isVisible =
      version && !version.deleted && this.isKnownType(getStringField(version, 'type'));
    const record = isVisible ? version : undefined;
    const current = this.entries.get(id);
    if (current?.record.updatedAt === record?.updatedAt && isEqual(current?.record, record)) {
      return false;
    }
    current?.index.removeEntry(current);
    if (record) {
      this.addRecord(record);
    } else {
      this.entries.delete(id);
    }
    return true;
  }

  queryRecords(query: RecordQuery, includesScope: (scope: string) => boolean): TransferredRecord[] {
    const indexes = this.indexes.filter(
      ({ scope, type = '' }) => (query.types?.includes(type) ?? true) && includesScope(scope),
    );
    const entries = indexes.flatMap((index) => index.findEntries(query));
    if (indexes.length > 1) {
      entries.sort(compareEntries);
    }
    return entries.slice(0, query.limit).map(({ record }) => record);
  }

  private addRecord(record: TransferredRecord): void {
    const change = { collection: this.collection, record };
    const time = getCollection(this.collection).getTime?.(record) ?? '';
    const isTimerRunning = isRunning(change);
    const end = isTimerRunning || !time ? UNBOUNDED_END : (getStringField(record, 'end') ?? time);
    const index = this.ensureIndex(getScope(change), getStringField(record, 'type'));
    const entry = { record, time, end, isRunning: isTimerRunning, index };
    index.addEntry(entry);
    this.entries.set(record.id, entry);
  }

  private ensureIndex(scope: string, type: string | undefined): TimeIndex {
    let index = this.indexes.find((other) => other.type === type && other.scope === scope);
    if (index === undefined) {
      index = new TimeIndex(scope, type);
      this.indexes.push(index);
    }
    return index;
  }
}
