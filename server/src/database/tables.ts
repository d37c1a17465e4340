import {
  toInstant,
  type CollectionName,
  type Instant,
  type TransferredRecord,
} from '@moonwren/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

const SCOPE_TYPES = ['user', 'baby'] as const;
const CASCADE = { onDelete: 'cascade' } as const;

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => toInstant(Date.parse(value)),
});

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  createdAt: instant().notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    /** Null once the account is deleted. The row stays, so that its device can be told. */
    userId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const tokenPairs = pgTable(
  'token_pairs',
  {
    refreshHash: text().primaryKey(),
    accessHash: text().notNull().unique('token_pairs_access_unique'),
    /** The `refreshHash` that was exchanged for this pair. */
    parentHash: text(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, CASCADE),
    accessExpiresAt: instant().notNull(),
  },
  (table) => [index('token_pairs_session_index').on(table.sessionId)],
);

/** `id` is that of the user or baby. A purged baby keeps its row, with no owner. */
export const scopes = pgTable(
  'scopes',
  {
    id: uuid().primaryKey(),
    type: text({ enum: SCOPE_TYPES }).notNull(),
    ownerId: uuid().references(() => accounts.id, CASCADE),
    /** `sequence` and `nonce` are those of the latest checkpoint. */
    sequence: bigint({ mode: 'number' }).notNull(),
    nonce: bigint({ mode: 'number' }).notNull(),
    deletedAt: instant(),
  },
  (table) => [index('scopes_owner_index').on(table.ownerId)],
);

/** One row per write to a scope. A restored database reuses sequence numbers, but not nonces. */
export const checkpoints = pgTable(
  'checkpoints',
  {
    scopeId: uuid()
      .notNull()
      .references(() => scopes.id, CASCADE),
    sequence: bigint({ mode: 'number' }).notNull(),
    nonce: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.scopeId, table.sequence] })],
);

export const records = pgTable(
  'records',
  {
    id: uuid().notNull(),
    collection: text().$type<CollectionName>().notNull(),
    scopeId: uuid()
      .notNull()
      .references(() => scopes.id, CASCADE),
    scopeType: text({ enum: SCOPE_TYPES }).notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
    document: jsonb().$type<TransferredRecord>().notNull(),
    runningKey: text(),
    receivedAt: instant().notNull(),
    /** Set from a soft delete until the content is purged. */
    deletedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.collection, table.scopeId] }),
    index('records_sequence_index').on(table.scopeId, table.sequence),
    // A device holds several babies and indexes their records by collection and id alone.
    uniqueIndex('records_baby_id_unique')
      .on(table.id, table.collection)
      .where(sql`${table.scopeType} = 'baby'`),
    index('records_running_index')
      .on(table.scopeId)
      .where(sql`${table.runningKey} is not null`),
    index('records_deleted_index')
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null`),
  ],
);

/** An ended membership keeps its row, so that account deletion finds what the user logged. */
export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey(),
    babyId: uuid()
      .notNull()
      .references(() => scopes.id, CASCADE),
    userId: uuid()
      .notNull()
      .references(() => accounts.id, CASCADE),
    endedAt: instant(),
  },
  (table) => [
    uniqueIndex('memberships_user_baby_unique').on(table.userId, table.babyId),
    index('memberships_baby_index').on(table.babyId),
  ],
);

export const invites = pgTable(
  'invites',
  {
    code: text().primaryKey(),
    babyId: uuid()
      .notNull()
      .references(() => scopes.id, CASCADE),
    expiresAt: instant().notNull(),
    usedBy: uuid().references(() => accounts.id, CASCADE),
  },
  (table) => [index('invites_baby_index').on(table.babyId)],
);

export const entitlements = pgTable('entitlements', {
  userId: uuid()
    .primaryKey()
    .references(() => accounts.id, CASCADE),
  /** The state last published to the user's scope; access checks also compare `expiresAt`. */
  active: boolean().notNull(),
  inTrial: boolean().notNull(),
  expiresAt: instant().notNull(),
});

/** Binds each store purchase to one account. */
export const purchases = pgTable(
  'purchases',
  {
    id: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => accounts.id, CASCADE),
  },
  (table) => [index('purchases_user_index').on(table.userId)],
);

export const photos = pgTable(
  'photos',
  {
    babyId: uuid()
      .notNull()
      .references(() => scopes.id, CASCADE),
    eventId: uuid().notNull(),
    /** Constant; completes the foreign key to `records`. */
    collection: text().notNull().default('babyEvents'),
    image: bytes().notNull(),
    thumbnail: bytes().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.babyId] }),
    foreignKey({
      name: 'photos_event_fk',
      columns: [table.eventId, table.collection, table.babyId],
      foreignColumns: [records.id, records.collection, records.scopeId],
    }).onDelete('cascade'),
  ],
);

/** The pattern statements of each user's latest cycle. */
export const patternSummaries = pgTable('pattern_summaries', {
  userId: uuid()
    .primaryKey()
    .references(() => accounts.id, CASCADE),
  cycleStart: date().notNull(),
  cycleCount: integer().notNull(),
  statements: jsonb().$type<string[]>().notNull(),
});

/** The columns and their order are those that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull(),
  expire: bigint({ mode: 'number' }),
});
