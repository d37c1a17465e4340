import { z } from 'zod';
import { ADULT_WEIGHT_KG_RANGE } from '../pregnancy/schemas';
import { defineCollection } from '../records/definition';
import {
  clockTimeSchema,
  createRangeSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  noteSchema,
  userRecordFields,
} from '../records/fields';
import { END_NOT_BEFORE_START } from '../records/intervals';
import { isRunningWellnessTimer, mergePregnancyEvents, stopEarlierWellnessTimers } from './timers';

export const GLASS_COUNT_RANGE = { min: 1, max: 20 };
export const SLEEP_MINUTES_RANGE = { min: 15, max: 1200 };
export const ACTIVITY_MINUTES_RANGE = { min: 1, max: 600 };
export const SYSTOLIC_MMHG_RANGE = { min: 60, max: 280 };
export const DIASTOLIC_MMHG_RANGE = { min: 30, max: 180 };
/** The 20 to 600 mg/dL that home meters read. */
export const GLUCOSE_MMOL_L_RANGE = { min: 1.1, max: 33.35 };
export const KICK_COUNT_RANGE = { min: 0, max: 100 };
export const APPOINTMENT_QUESTION_MAX_LENGTH = 500;

export const ACTIVITY_KINDS = ['walk', 'swim', 'yoga', 'strength', 'other'] as const;
export const GLUCOSE_TIMINGS = ['fasting', 'one_hour', 'two_hours'] as const;
export type GlucoseTiming = (typeof GLUCOSE_TIMINGS)[number];
export const GLUCOSE_UNITS = ['mgDl', 'mmolL'] as const;
export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];

export const wellnessPreferencesSchema = z.object({
  isWeightHidden: z.boolean().optional(),
  isGlucoseTracked: z.boolean().optional(),
  glucoseUnit: z.enum(GLUCOSE_UNITS).optional(),
  /** Absent while the reminder is off. */
  vitaminReminderTime: clockTimeSchema.optional(),
});
export type WellnessPreferences = z.infer<typeof wellnessPreferencesSchema>;

const eventSchema = z.object({
  ...userRecordFields,
  pregnancyId: idSchema,
  start: instantSchema,
  note: noteSchema.optional(),
});

/** A timer runs while it has no `end`. */
const timerSchema = eventSchema.extend({
  end: instantSchema.optional(),
  /** Set when the user did not stop the timer, so that its duration is unknown. */
  needsReview: z.boolean().optional(),
});

const pregnancyEventSchema = z
  .discriminatedUnion('type', [
    eventSchema.extend({
      type: z.literal('water'),
      glassCount: createRangeSchema(GLASS_COUNT_RANGE).int(),
    }),
    // `start` is the time of waking, so that a night counts toward the day that follows it.
    eventSchema.extend({
      type: z.literal('sleep'),
      durationMinutes: createRangeSchema(SLEEP_MINUTES_RANGE),
    }),
    eventSchema.extend({
      type: z.literal('activity'),
      activityKind: z.enum(ACTIVITY_KINDS).optional(),
      durationMinutes: createRangeSchema(ACTIVITY_MINUTES_RANGE),
    }),
    eventSchema.extend({ type: z.literal('vitamin') }),
    eventSchema.extend({
      type: z.literal('weight'),
      weightKg: createRangeSchema(ADULT_WEIGHT_KG_RANGE),
    }),
    eventSchema
      .extend({
        type: z.literal('blood_pressure'),
        systolicMmHg: createRangeSchema(SYSTOLIC_MMHG_RANGE).int(),
        diastolicMmHg: createRangeSchema(DIASTOLIC_MMHG_RANGE).int(),
      })
      .refine(({ systolicMmHg, diastolicMmHg }) => diastolicMmHg < systolicMmHg, {
        path: ['diastolicMmHg'],
        error: 'not_below_systolic',
      }),
    eventSchema.extend({
      type: z.literal('glucose'),
      glucoseMmolL: createRangeSchema(GLUCOSE_MMOL_L_RANGE),
      timing: z.enum(GLUCOSE_TIMINGS),
    }),
    timerSchema.extend({
      type: z.literal('kick_count'),
      kickCount: createRangeSchema(KICK_COUNT_RANGE).int(),
      /** The user's own report, which no count overrides. */
      hasMovementChanged: z.boolean().optional(),
    }),
    timerSchema.extend({ type: z.literal('contraction') }),
    // `note` holds the answer.
    eventSchema.extend({
      type: z.literal('question'),
      text: createTextSchema(APPOINTMENT_QUESTION_MAX_LENGTH).trim().min(1),
      isAnswered: z.boolean().optional(),
    }),
  ])
  .refine(...END_NOT_BEFORE_START);

export type PregnancyEvent = z.infer<typeof pregnancyEventSchema>;
export type PregnancyEventType = PregnancyEvent['type'];
export type PregnancyEventOf<Type extends PregnancyEventType> = Extract<
  PregnancyEvent,
  { type: Type }
>;

export const pregnancyEvents = defineCollection<PregnancyEvent>({
  schema: pregnancyEventSchema,
  scope: 'user',
  writer: 'owner',
  creatorField: 'userId',
  pastFields: ['start', 'end'],
  getTime: (event) => event.start,
  getRunningKey: (event) => (isRunningWellnessTimer(event) ? event.type : undefined),
  resolveRunning: stopEarlierWellnessTimers,
  merge: mergePregnancyEvents,
});
