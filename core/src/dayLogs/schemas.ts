import { z } from 'zod';
import { defineCollection } from '../records/definition';
import {
  createRangeSchema,
  dateSchema,
  nameSchema,
  noteSchema,
  userRecordFields,
} from '../records/fields';

export const FLOWS = ['none', 'spotting', 'light', 'medium', 'heavy'] as const;
export type Flow = (typeof FLOWS)[number];

export const SCORE_RANGE = { min: 1, max: 5 };
const MAX_SYMPTOM_COUNT = 100;

const scoreSchema = createRangeSchema(SCORE_RANGE).int();

const dayLogSchema = z.object({
  ...userRecordFields,
  date: dateSchema,
  flow: z.enum(FLOWS),
  symptoms: z.array(nameSchema).max(MAX_SYMPTOM_COUNT),
  mood: scoreSchema.optional(),
  energy: scoreSchema.optional(),
  productivity: scoreSchema.optional(),
  note: noteSchema.optional(),
});
export type DayLog = z.infer<typeof dayLogSchema>;

export const dayLogs = defineCollection({
  schema: dayLogSchema,
  scope: 'user',
  writer: 'owner',
  creatorField: 'userId',
  pastFields: ['date'],
  getTime: (dayLog) => dayLog.date,
});
