import { z } from 'zod';
import { defineCollection } from '../records/definition';
import {
  createRangeSchema,
  dateSchema,
  idSchema,
  nameSchema,
  recordFields,
} from '../records/fields';

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];

/** 22 weeks 0 days to 44 weeks 6 days. */
export const GESTATION_DAYS_RANGE = { min: 154, max: 314 };

export const babySchema = z.object({
  ...recordFields,
  ownerId: idSchema.optional(),
  name: nameSchema,
  birthDate: dateSchema,
  sex: z.enum(SEXES),
  createdFromPregnancyId: idSchema.optional(),
  gestationDays: createRangeSchema(GESTATION_DAYS_RANGE).int().optional(),
});
/** Birth measurements are a `growth` event on `birthDate`. */
export type Baby = z.infer<typeof babySchema>;

export const babies = defineCollection({
  schema: babySchema,
  scope: 'baby',
  writer: 'owner',
  creatorField: 'ownerId',
  pastFields: ['birthDate'],
});
