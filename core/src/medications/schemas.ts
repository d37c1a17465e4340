import { z } from 'zod';
import { defineCollection } from '../records/definition';
import {
  babyEventFields,
  babyRecordFields,
  clockTimeSchema,
  createRangeSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  NAME_MAX_LENGTH,
  nameSchema,
} from '../records/fields';

export const DOSE_INTERVAL_HOURS_RANGE = { min: 1, max: 168 };
export const DAILY_DOSE_COUNT_RANGE = { min: 1, max: 12 };
export const MAX_KNOWN_DOSE_COUNT = 2 * DAILY_DOSE_COUNT_RANGE.max;

const medicineFields = {
  medName: nameSchema,
  /** The id of the entry in the bundled medication list. */
  medSetId: nameSchema.optional(),
  /** Free text, exactly as typed. */
  dose: createTextSchema(NAME_MAX_LENGTH).optional(),
};

export const medicationSchema = z.object({
  ...babyEventFields,
  ...medicineFields,
  type: z.literal('medication'),
  /** The doses that this one was checked against. A conflict with any other was revealed by sync. */
  knownDoses: z
    .array(z.object({ id: idSchema, start: instantSchema }))
    .max(MAX_KNOWN_DOSE_COUNT)
    .optional(),
});
export type Dose = z.infer<typeof medicationSchema>;
export type Medicine = Pick<Dose, 'medName' | 'medSetId'>;

const scheduleFields = {
  ...babyRecordFields,
  ...medicineFields,
  startedAt: instantSchema,
  /** The last local day on which the schedule applies. */
  endDate: dateSchema.optional(),
  hasReminders: z.boolean().optional(),
};

const medicationScheduleSchema = z.discriminatedUnion('kind', [
  z.object({
    ...scheduleFields,
    kind: z.literal('daily'),
    clockTimes: z
      .array(clockTimeSchema)
      .min(DAILY_DOSE_COUNT_RANGE.min)
      .max(DAILY_DOSE_COUNT_RANGE.max)
      .refine((clockTimes) => new Set(clockTimes).size === clockTimes.length, 'duplicate'),
  }),
  z.object({
    ...scheduleFields,
    kind: z.literal('interval'),
    intervalHours: createRangeSchema(DOSE_INTERVAL_HOURS_RANGE),
  }),
  z.object({
    ...scheduleFields,
    kind: z.literal('asNeeded'),
    minGapHours: createRangeSchema(DOSE_INTERVAL_HOURS_RANGE),
    maxDoseCount: createRangeSchema(DAILY_DOSE_COUNT_RANGE).int(),
    isLabelConfirmed: z.literal(true),
  }),
]);
export type MedicationSchedule = z.infer<typeof medicationScheduleSchema>;

export const medicationSchedules = defineCollection<MedicationSchedule>({
  schema: medicationScheduleSchema,
  scope: 'baby',
  writer: 'member',
  creatorField: 'authorId',
});
