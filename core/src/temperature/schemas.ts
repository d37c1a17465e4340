import { z } from 'zod';
import { babyEventFields, createRangeSchema } from '../records/fields';

export const TEMPERATURE_C_RANGE = { min: 34, max: 43 };

export const TEMPERATURE_METHODS = ['armpit', 'rectal', 'forehead', 'ear'] as const;

export const COMMON_ILLNESS_SYMPTOMS = [
  'fussy',
  'feedingLess',
  'fewerWetDiapers',
  'cough',
  'runnyNose',
  'vomiting',
  'diarrhea',
  'rash',
] as const;
/** Each needs emergency care at any temperature. */
export const EMERGENCY_ILLNESS_SYMPTOMS = [
  'seizure',
  'hardToWake',
  'laboredBreathing',
  'blueOrMottledSkin',
  'nonBlanchingRash',
] as const;
const ILLNESS_SYMPTOMS = [...COMMON_ILLNESS_SYMPTOMS, ...EMERGENCY_ILLNESS_SYMPTOMS] as const;

export const temperatureSchema = z.object({
  ...babyEventFields,
  type: z.literal('temperature'),
  tempC: createRangeSchema(TEMPERATURE_C_RANGE),
  method: z.enum(TEMPERATURE_METHODS).optional(),
  symptoms: z.array(z.enum(ILLNESS_SYMPTOMS)).max(ILLNESS_SYMPTOMS.length).optional(),
});
export type TemperatureReading = z.infer<typeof temperatureSchema>;
