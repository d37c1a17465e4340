import { z } from 'zod';
import { babyEventFields, createRangeSchema } from '../records/fields';

export const WEIGHT_KG_RANGE = { min: 0.3, max: 30 };
export const HEIGHT_CM_RANGE = { min: 30, max: 120 };
export const HEAD_CM_RANGE = { min: 20, max: 60 };

export const growthSchema = z
  .object({
    ...babyEventFields,
    type: z.literal('growth'),
    weightKg: createRangeSchema(WEIGHT_KG_RANGE).optional(),
    heightCm: createRangeSchema(HEIGHT_CM_RANGE).optional(),
    headCm: createRangeSchema(HEAD_CM_RANGE).optional(),
  })
  .refine(({ weightKg, heightCm, headCm }) => (weightKg ?? heightCm ?? headCm) !== undefined, {
    path: ['weightKg'],
    error: 'measurement_required',
  });
