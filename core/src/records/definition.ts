import type { z } from 'zod';
import type { CalendarDate, Instant } from '../time';

export interface SyncedRecord {
  id: string;
  updatedAt: Instant;
  deleted: boolean;
}

/** Everything that sync, storage and access control know about a collection. */
export interface CollectionDefinition<Document extends SyncedRecord> {
  schema: z.ZodType<Document>;
  scope: 'user' | 'baby';
  /** Who may push: the scope's owner, any member of a baby scope, or no client. */
  writer: 'owner' | 'member' | 'server';
  /** The field that the server sets to the id of the user who first pushed the record. */
  creatorField?: 'userId' | 'ownerId' | 'authorId';
  /** Top-level instant or date fields that may not be in the future. */
  pastFields?: readonly string[];
  /** The time that orders and shards the record. Collections that grow with history define it. */
  getTime?(record: Document): Instant | CalendarDate;
  /** Defined while the record is a running timer. Running records load first at start-up. */
  getRunningKey?(record: Document): string | undefined;
  /** Server: given one scope's records with the same running key, returns those to rewrite. */
  resolveRunning?(records: readonly Document[]): Document[];
  /** Device: adds merge metadata to `next`, whose `updatedAt` is already set. */
  stamp?(previous: Document | undefined, next: Document): Document;
  /** Server: returns `stored`, `incoming` or a combination. Defaults to `pickLaterVersion`. */
  merge?(stored: Document, incoming: Document): Document;
}

export function defineCollection<Document extends SyncedRecord>(
  definition: CollectionDefinition<Document>,
): CollectionDefinition<Document> {
  return definition;
}
