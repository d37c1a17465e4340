import { z } from 'zod';
import { createRangeSchema, timerEventFields } from '../records/fields';
import { createSegmentsSchema } from '../timers/schemas';

export const PUMP_SIDE_ML_RANGE = { min: 0, max: 500 };
export const PUMP_TOTAL_ML_RANGE = { min: 0, max: 1000 };

export const PUMP_SIDES = ['both', 'left', 'right'] as const;
export type PumpSide = (typeof PUMP_SIDES)[number];

export const pumpSchema = z.object({
  ...timerEventFields,
  type: z.literal('pump'),
  side: z.enum(PUMP_SIDES).optional(),
  segments: createSegmentsSchema(PUMP_SIDES).optional(),
  leftMl: createRangeSchema(PUMP_SIDE_ML_RANGE).optional(),
  rightMl: createRangeSchema(PUMP_SIDE_ML_RANGE).optional(),
  /** The total, when the sides were not measured apart. */
  amountMl: createRangeSchema(PUMP_TOTAL_ML_RANGE).optional(),
});

export const pumpingPreferencesSchema = z.object({});
