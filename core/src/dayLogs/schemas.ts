import { z } from 'zod';
import { defineCollection, type SyncedRecord } from '../records/definition';
import {
  createRangeSchema,
  createTextSchema,
  dateSchema,
  instantSchema,
  NAME_MAX_LENGTH,
  nameSchema,
  noteSchema,
  userRecordFields,
} from '../records/fields';
import { pickLaterVersion } from '../records/versions';
import { mergeDayLogs, stampDayLog } from './merge';

export const FLOWS = ['none', 'spotting', 'light', 'medium', 'heavy'] as const;
export type Flow = (typeof FLOWS)[number];

export const SEVERITIES = ['mild', 'moderate', 'strong'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const SCORE_NAMES = ['mood', 'energy', 'productivity'] as const;
export type ScoreName = (typeof SCORE_NAMES)[number];

export const SCORE_RANGE = { min: 1, max: 5 };
export const MAX_SYMPTOM_COUNT = 100;
const MAX_FIELD_VERSION_COUNT = 500;

const scoreSchema = createRangeSchema(SCORE_RANGE).int();

const versionsSchema = z.object({
  /** The `updatedAt` that this metadata describes. It differs if a client only echoed the metadata. */
  stampedAt: instantSchema,
  savedAt: instantSchema.optional(),
  deletedAt: instantSchema.optional(),
  /** The last write of the whole record, and so the version of each key that `fields` omits. */
  replacedAt: instantSchema.optional(),
  /** When each field or `symptom:<name>` was last set or cleared. */
  fields: z
    .record(createTextSchema(2 * NAME_MAX_LENGTH), instantSchema)
    .refine((fields) => Object.keys(fields).length <= MAX_FIELD_VERSION_COUNT, 'out_of_range'),
});

const dayLogSchema = z.object({
  ...userRecordFields,
  date: dateSchema,
  flow: z.enum(FLOWS),
  /** Catalog ids and the names of the user's own symptoms. */
  symptoms: z.array(nameSchema).max(MAX_SYMPTOM_COUNT),
  /** An array, because a symptom's name can be `__proto__`. */
  severities: z
    .array(z.object({ symptom: nameSchema, severity: z.enum(SEVERITIES) }))
    .max(MAX_SYMPTOM_COUNT)
    .optional(),
  mood: scoreSchema.optional(),
  energy: scoreSchema.optional(),
  productivity: scoreSchema.optional(),
  note: noteSchema.optional(),
  versions: versionsSchema.optional(),
});
export type DayLog = z.infer<typeof dayLogSchema>;
export type DayLogDraft = Omit<DayLog, 'updatedAt' | 'deleted'> & Partial<SyncedRecord>;

export const dayLogs = defineCollection<DayLog>({
  schema: dayLogSchema,
  scope: 'user',
  writer: 'owner',
  creatorField: 'userId',
  pastFields: ['date'],
  getTime: (dayLog) => dayLog.date,
  stamp: stampDayLog,
  merge(stored, incoming) {
    const merged = mergeDayLogs(stored, incoming);
    // A union can exceed the schema's counts, and devices cannot edit an invalid record.
    return dayLogSchema.safeParse(merged).success ? merged : pickLaterVersion(stored, incoming);
  },
});
