import { z } from 'zod';
import { defineCollection } from '../records/definition';
import { createRangeSchema, dateSchema, userRecordFields } from '../records/fields';
import { mergePregnancies, stampPregnancy } from './merge';

export const FETUS_COUNT_RANGE = { min: 1, max: 4 };
export const ADULT_WEIGHT_KG_RANGE = { min: 30, max: 250 };
export const ADULT_HEIGHT_CM_RANGE = { min: 120, max: 220 };

export const pregnancySchema = z.object({
  ...userRecordFields,
  dueDate: dateSchema,
  status: z.enum(['active', 'born', 'ended']),
  endedAt: dateSchema.optional(),
  fetusCount: createRangeSchema(FETUS_COUNT_RANGE).int().optional(),
  prePregnancyWeightKg: createRangeSchema(ADULT_WEIGHT_KG_RANGE).optional(),
  heightCm: createRangeSchema(ADULT_HEIGHT_CM_RANGE).optional(),
  /** Merge metadata: how many times a device has changed `status` or `deleted`. */
  statusRevision: z.int32().nonnegative().optional(),
});
export type Pregnancy = z.infer<typeof pregnancySchema>;

export const pregnancies = defineCollection<Pregnancy>({
  schema: pregnancySchema,
  scope: 'user',
  writer: 'owner',
  creatorField: 'userId',
  pastFields: ['endedAt'],
  stamp: stampPregnancy,
  merge: mergePregnancies,
});
