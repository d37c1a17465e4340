import type { z } from 'zod';
import { entitlements, memberships, users } from '../account/schemas';
import { chatMessages, chatThreads } from '../ai/schemas';
import { babyEvents } from '../babies/events';
import { babies } from '../babies/schemas';
import { cycleSettings, periods } from '../cycle/schemas';
import { dayLogs } from '../dayLogs/schemas';
import { medicationSchedules } from '../medications/schemas';
import { pregnancies } from '../pregnancy/schemas';
import { milkContainerEvents, milkContainers } from '../stash/schemas';
import { pregnancyEvents } from '../wellness/schemas';
import type { CollectionDefinition, SyncedRecord } from './definition';

const collections = {
  users,
  entitlements,
  cycleSettings,
  periods,
  dayLogs,
  pregnancies,
  pregnancyEvents,
  chatThreads,
  chatMessages,
  babies,
  memberships,
  babyEvents,
  medicationSchedules,
  milkContainers,
  milkContainerEvents,
};

export type CollectionName = keyof typeof collections;
export type RecordOf<Name extends CollectionName> = z.infer<(typeof collections)[Name]['schema']>;

/** A record as a screen builds it; saving sets `updatedAt` and defaults `deleted` to false. */
export type Draft<Document> = Document extends unknown
  ? Omit<Document, 'updatedAt' | 'deleted'> & Partial<SyncedRecord>
  : never;

export type Change = {
  [Name in CollectionName]: { collection: Name; record: RecordOf<Name> };
}[CollectionName];

export type DraftChange = {
  [Name in CollectionName]: { collection: Name; record: Draft<RecordOf<Name>> };
}[CollectionName];

export const COLLECTION_NAMES = Object.keys(collections) as CollectionName[];

export function isCollectionName(name: unknown): name is CollectionName {
  return COLLECTION_NAMES.includes(name as CollectionName);
}

export function getCollection(name: CollectionName): CollectionDefinition<SyncedRecord> {
  return collections[name];
}

/** Returns the baby whose scope holds `record`, or `undefined` for the user's own scope. */
export function getRecordBabyId(
  name: CollectionName,
  record: { id: string; babyId?: string },
): string | undefined {
  if (collections[name].scope === 'user') {
    return undefined;
  }
  return name === 'babies' ? record.id : record.babyId;
}
