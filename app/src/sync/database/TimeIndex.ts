import type { TransferredRecord } from '@moonwren/core';
import type { RecordQuery } from '../types';

const MONTH_PREFIX_LENGTH = 'YYYY-MM'.length;
/** Sorts after every instant and date. */
export const UNBOUNDED_END = '~';

export interface IndexEntry {
  record: TransferredRecord;
  /** Empty for an untimed record. */
  time: string;
  end: string;
  isRunning: boolean;
}

interface Bucket {
  month: string;
  /** An upper bound on the `end` of `entries`, which lets a query skip the bucket. */
  maxEnd: string;
  entries: IndexEntry[];
}

/** Newest first, then by id. */
export function compareEntries(left: IndexEntry, right: IndexEntry): number {
  if (left.time !== right.time) {
    return left.time > right.time ? -1 : 1;
  }
  return left.record.id < right.record.id ? -1 : Number(left.record.id > right.record.id);
}

/** Binary search for the first item that is not `isBefore`. */
function findBoundary<Item>(items: readonly Item[], isBefore: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const item = items[middle];
    if (item !== undefined && isBefore(item)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function findEntryIndex({ entries }: Bucket, entry: IndexEntry): number {
  return findBoundary(entries, (other) => compareEntries(other, entry) < 0);
}

/** The records of one collection, scope and type, sorted by `compareEntries` in monthly buckets. */
export class TimeIndex {
  private readonly buckets: Bucket[] = [];
  private readonly runningEntries = new Set<IndexEntry>();

  constructor(
    readonly scope: string,
    readonly type: string | undefined,
  ) {}

  addEntry(entry: IndexEntry): void {
    const bucket = this.ensureBucket(entry.time);
    bucket.entries.splice(findEntryIndex(bucket, entry), 0, entry);
    if (entry.end > bucket.maxEnd) {
      bucket.maxEnd = entry.end;
    }
    if (entry.isRunning) {
      this.runningEntries.add(entry);
    }
  }

  removeEntry(entry: IndexEntry): void {
    const bucket = this.ensureBucket(entry.time);
    bucket.entries.splice(findEntryIndex(bucket, entry), 1);
    this.runningEntries.delete(entry);
  }

  findEntries(query: RecordQuery): IndexEntry[] {
    const { from = '', to = UNBOUNDED_END, limit = Infinity } = query;
    if (query.running) {
      return [...this.runningEntries].filter(({ time }) => time < to).sort(compareEntries);
    }
    const matches: IndexEntry[] = [];
    for (const { month, maxEnd, entries } of this.buckets) {
      if (month >= to || maxEnd < from) {
        continue;
      }
      for (const entry of entries) {
        if (matches.length >= limit) {
          return matches;
        }
        if (entry.time < to && entry.end >= from) {
          matches.push(entry);
        }
      }
    }
    return matches;
  }

  private ensureBucket(time: string): Bucket {
    const month = time.slice(0, MONTH_PREFIX_LENGTH);
    const index = findBoundary(this.buckets, (other) => other.month > month);
    let bucket = this.buckets[index];
    if (bucket?.month !== month) {
      bucket = { month, maxEnd: '', entries: [] };
      this.buckets.splice(index, 0, bucket);
    }
    return bucket;
  }
}
