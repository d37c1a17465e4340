import { z } from 'zod';
import { toInstant } from '../time';

export const NOTE_MAX_LENGTH = 4000;
export const NAME_MAX_LENGTH = 100;

/** An inclusive range in metric units. */
export interface ValueRange {
  min: number;
  max: number;
}

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const SUPPORTED_YEAR = /^(19|2\d)\d\d-/;

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'invalid_characters');
}

export function createRangeSchema({ min, max }: ValueRange) {
  return z.number().min(min).max(max);
}

export const idSchema = z.guid().toLowerCase();
export const dateSchema = z.iso.date().regex(SUPPORTED_YEAR);
/** Normalizes to UTC with milliseconds, so stored instants sort as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((instant) =>
    Number.isNaN(Date.parse(instant)) ? instant : toInstant(Date.parse(instant)),
  )
  .regex(SUPPORTED_YEAR);
export const clockTimeSchema = z.iso.time({ precision: -1 });
export const noteSchema = createTextSchema(NOTE_MAX_LENGTH);
export const nameSchema = createTextSchema(NAME_MAX_LENGTH).trim().min(1);

export const recordFields = { id: idSchema, updatedAt: instantSchema, deleted: z.boolean() };
export const userRecordFields = { ...recordFields, userId: idSchema.optional() };
export const babyRecordFields = {
  ...recordFields,
  babyId: idSchema,
  authorId: idSchema.optional(),
};
export const babyEventFields = {
  ...babyRecordFields,
  start: instantSchema,
  end: instantSchema.optional(),
  note: noteSchema.optional(),
  /** Equal for all the events of one import, so that any device can undo it as a whole. */
  importedAt: instantSchema.optional(),
};
export const timerEventFields = {
  ...babyEventFields,
  /** Set when the server stopped this timer because a later one of its type was running. */
  needsReview: z.boolean().optional(),
};
