import { z } from 'zod';
import { clockTimeSchema, createRangeSchema, timerEventFields } from '../records/fields';
import { createSegmentsSchema } from '../timers/schemas';

export const PUMP_SIDE_ML_RANGE = { min: 0, max: 500 };
export const PUMP_TOTAL_ML_RANGE = { min: 0, max: 1000 };
export const PUMP_GOAL_ML_RANGE = { min: 10, max: 3000 };
export const PUMP_REMINDER_MINUTES_RANGE = { min: 60, max: 720 };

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
  /** The session follows `POWER_PUMP_PHASES`. Its rests are part of its segments. */
  isPowerPump: z.boolean().optional(),
});
export type PumpSession = z.infer<typeof pumpSchema>;

export const pumpingPreferencesSchema = z.object({
  /** The interval from the start of the last session to the reminder. */
  reminderMinutes: createRangeSchema(PUMP_REMINDER_MINUTES_RANGE).int().optional(),
  /** Local clock times; the interval may span midnight. */
  quietHours: z.object({ start: clockTimeSchema, end: clockTimeSchema }).optional(),
  dailyGoalMl: createRangeSchema(PUMP_GOAL_ML_RANGE).optional(),
});
export type PumpingPreferences = z.infer<typeof pumpingPreferencesSchema>;
