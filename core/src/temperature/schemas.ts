import { z } from 'zod';
import { babyEventFields, createRangeSchema } from '../records/fields';

export const TEMPERATURE_C_RANGE = { min: 34, max: 43 };

export const temperatureSchema = z.object({
  ...babyEventFields,
  type: z.literal('temperature'),
  tempC: createRangeSchema(TEMPERATURE_C_RANGE),
});
