import { z } from 'zod';
import { defineCollection } from '../records/definition';
import { createRangeSchema, dateSchema, userRecordFields } from '../records/fields';
import { END_NOT_BEFORE_START } from '../records/intervals';

export const CYCLE_LENGTH_RANGE = { min: 21, max: 45 };
export const PERIOD_LENGTH_RANGE = { min: 2, max: 10 };

export const cycleSettingsSchema = z.object({
  ...userRecordFields,
  avgCycleLen: createRangeSchema(CYCLE_LENGTH_RANGE).int(),
  avgPeriodLen: createRangeSchema(PERIOD_LENGTH_RANGE).int(),
});
export type CycleSettings = z.infer<typeof cycleSettingsSchema>;

const periodSchema = z
  .object({ ...userRecordFields, start: dateSchema, end: dateSchema.optional() })
  .refine(...END_NOT_BEFORE_START);
export type Period = z.infer<typeof periodSchema>;

export const cycleSettings = defineCollection({
  schema: cycleSettingsSchema,
  scope: 'user',
  writer: 'owner',
  creatorField: 'userId',
});

export const periods = defineCollection({
  schema: periodSchema,
  scope: 'user',
  writer: 'owner',
  creatorField: 'userId',
  pastFields: ['start'],
});
