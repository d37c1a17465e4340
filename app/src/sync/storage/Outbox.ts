import { countBy, noop, partition } from 'es-toolkit';
import { z } from 'zod';
import { COLLECTION_NAMES, type ApiError } from '@moonwren/core';
import type { KeyValueStorage } from '@platform/types';
import { createYielder } from '../concurrency';
import { chunkByJsonLength, getRecordKey, type KnownChange } from '../records';
import { readValues, storedRecordSchema, VALUE_MAX_LENGTH } from './format';

const KEY_PREFIX = 'outbox/';
/** An action with this key beside its parts was interrupted and never counted as saved. */
const INCOMPLETE_MARKER = 'incomplete';

const partValueSchema = z.array(
  z.object({
    collection: z.enum(COLLECTION_NAMES),
    record: storedRecordSchema,
    error: z.object({ code: z.string(), message: z.string() }).optional(),
  }),
);

/** The stored value `outbox/<sequence>/<index>`. Most actions have one part. */
interface Part {
  key: string;
  sequence: number;
  /** True if the action has several parts. */
  isBulk: boolean;
  entries: Set<OutboxEntry>;
}

export interface OutboxEntry extends KnownChange {
  readonly error?: ApiError;
  readonly part: Part;
}

function formatKey(sequence: number, suffix: number | string): string {
  return `${KEY_PREFIX}${sequence}/${suffix}`;
}

function parseKey(key: string) {
  const [, sequence, index] = key.split('/');
  return { key, sequence: Number(sequence), index: Number(index) };
}

function serializeChanges(changes: Omit<OutboxEntry, 'part'>[]): string {
  return JSON.stringify(
    changes.map(({ collection, record, error }) => ({ collection, record, error })),
  );
}

/** The latest unacknowledged change of each record. */
export class Outbox {
  /** An unreadable part stays in storage, and each start-up tries it again. */
  hasUnreadableParts = false;
  private readonly entries = new Map<string, OutboxEntry>();
  private readonly rejectedEntries = new Set<OutboxEntry>();
  private readonly dirtyParts = new Set<Part>();
  private lastSequence = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  get size(): number {
    return this.entries.size;
  }

  getEntry(collection: string, id: string): OutboxEntry | undefined {
    return this.entries.get(getRecordKey(collection, id));
  }

  /** Oldest first. */
  listEntries(): OutboxEntry[] {
    return [...this.entries.values()];
  }

  listRejectedEntries(): OutboxEntry[] {
    return [...this.rejectedEntries];
  }

  async loadEntries(storageKeys: string[]): Promise<void> {
    const keys = new Set(storageKeys.filter((key) => key.startsWith(KEY_PREFIX)));
    const addresses = [...keys].map(parseKey);
    this.lastSequence = addresses.reduce((max, { sequence }) => Math.max(max, sequence), 0);
    const [incomplete, complete] = partition(addresses, ({ sequence }) =>
      keys.has(formatKey(sequence, INCOMPLETE_MARKER)),
    );
    if (incomplete.length > 0) {
      await this.removeIncompleteActions(incomplete.map(({ key }) => key)).catch(noop);
    }
    complete.sort((left, right) => left.sequence - right.sequence || left.index - right.index);
    const partCounts = countBy(complete, ({ sequence }) => sequence);
    const partKeys = complete.map(({ key }) => key);
    const values = await readValues(this.storage, partKeys, partValueSchema);
    this.hasUnreadableParts = values.includes(undefined);
    complete.forEach(({ key, sequence }, index) => {
      const part: Part = { key, sequence, isBulk: partCounts[sequence] !== 1, entries: new Set() };
      values[index]?.forEach((change) => this.putEntry({ ...change, part }));
    });
  }

  /** Of two changes to one record, that of the action with the higher sequence is kept. */
  allocateSequence(): number {
    this.lastSequence += 1;
    return this.lastSequence;
  }

  /** Stores all of `changes` or none. The caller passes the returned entries to `putEntry`. */
  async writeAction(
    sequence: number,
    changes: readonly KnownChange[],
    onProgress?: (writtenCount: number) => void,
  ): Promise<OutboxEntry[]> {
    const markerKey = formatKey(sequence, INCOMPLETE_MARKER);
    const yieldIfDue = createYielder();
    const entries: OutboxEntry[] = [];
    const keys: string[] = [];
    try {
      for (const partChanges of chunkByJsonLength(changes, VALUE_MAX_LENGTH)) {
        const isBulk = partChanges.length < changes.length;
        if (isBulk) {
          await (keys.length === 0 ? this.storage.setMany({ [markerKey]: 'true' }) : yieldIfDue());
        }
        const key = formatKey(sequence, keys.length);
        keys.push(key);
        await this.storage.setMany({ [key]: serializeChanges(partChanges) });
        const part: Part = { key, sequence, isBulk, entries: new Set() };
        partChanges.forEach(({ collection, record }) =>
          part.entries.add({ collection, record, part }),
        );
        entries.push(...part.entries);
        onProgress?.(entries.length);
      }
      if (keys.length > 1) {
        await this.storage.removeMany([markerKey]);
      }
      return entries;
    } catch (error) {
      await this.removeIncompleteActions([...keys, markerKey]).catch(noop);
      throw error;
    }
  }

  /** Adds `entry`, or replaces the record's entry unless that is from a later action. */
  putEntry(entry: OutboxEntry): void {
    const current = this.getEntry(entry.collection, entry.record.id);
    if (current && current.part.sequence > entry.part.sequence) {
      entry.part.entries.delete(entry);
      this.dirtyParts.add(entry.part);
      return;
    }
    if (current) {
      this.removeEntry(current);
    }
    this.entries.set(getRecordKey(entry.collection, entry.record.id), entry);
    entry.part.entries.add(entry);
    if (entry.error) {
      this.rejectedEntries.add(entry);
    }
  }

  /** False once `entry` was removed, or replaced by a later change. */
  hasEntry(entry: OutboxEntry): boolean {
    return this.getEntry(entry.collection, entry.record.id) === entry;
  }

  removeEntry(entry: OutboxEntry): void {
    if (this.hasEntry(entry)) {
      this.entries.delete(getRecordKey(entry.collection, entry.record.id));
      this.rejectedEntries.delete(entry);
      entry.part.entries.delete(entry);
      this.dirtyParts.add(entry.part);
    }
  }

  /** Captures the changed parts now, and stores them once `writePrerequisite` has succeeded. */
  async writeDirtyParts(writePrerequisite: () => Promise<void>): Promise<void> {
    // Older parts go first, so an interruption never leaves a change without the one that replaced it.
    const parts = [...this.dirtyParts].sort((left, right) => left.sequence - right.sequence);
    this.dirtyParts.clear();
    const writes = parts.map(({ key, entries }) => ({ key, entries: [...entries] }));
    try {
      await writePrerequisite();
      for (const { key, entries } of writes) {
        await (entries.length > 0
          ? this.storage.setMany({ [key]: serializeChanges(entries) })
          : this.storage.removeMany([key]));
      }
    } catch (error) {
      parts.forEach((part) => this.dirtyParts.add(part));
      throw error;
    }
  }

  private async removeIncompleteActions(keys: string[]): Promise<void> {
    const [markerKeys, partKeys] = partition(keys, (key) => key.endsWith(INCOMPLETE_MARKER));
    await this.storage.removeMany(partKeys);
    await this.storage.removeMany(markerKeys);
  }
}
