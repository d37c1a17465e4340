import { z } from 'zod';
import { babyEventFields, createRangeSchema, timerEventFields } from '../records/fields';
import { createSegmentsSchema } from '../timers/schemas';

export const BOTTLE_ML_RANGE = { min: 1, max: 400 };

export const BREAST_SIDES = ['left', 'right'] as const;
export type BreastSide = (typeof BREAST_SIDES)[number];

export const MILK_TYPES = ['breast_milk', 'formula'] as const;
export type MilkType = (typeof MILK_TYPES)[number];

export const DIAPER_KINDS = ['wet', 'soiled', 'both'] as const;
export type DiaperKind = (typeof DIAPER_KINDS)[number];

export const STOOL_COLORS = ['yellow', 'green', 'brown', 'black', 'red', 'pale'] as const;
export type StoolColor = (typeof STOOL_COLORS)[number];

export const breastFeedSchema = z.object({
  ...timerEventFields,
  type: z.literal('feed_breast'),
  /** The last side used. */
  side: z.enum(BREAST_SIDES).optional(),
  segments: createSegmentsSchema(BREAST_SIDES).optional(),
});

export const bottleFeedSchema = z.object({
  ...babyEventFields,
  type: z.literal('feed_bottle'),
  amountMl: createRangeSchema(BOTTLE_ML_RANGE),
  milkType: z.enum(MILK_TYPES).optional(),
});

export const sleepSchema = z.object({ ...timerEventFields, type: z.literal('sleep') });

export const diaperSchema = z.object({
  ...babyEventFields,
  type: z.literal('diaper'),
  diaper: z.enum(DIAPER_KINDS),
  stoolColor: z.enum(STOOL_COLORS).optional(),
});
