import { z } from 'zod';
import { babyEventFields } from '../records/fields';
import { PRIMARY_TEETH } from './teeth';

/** Fever and diarrhea are omitted: attributing them to teething can delay care for an illness. */
export const TEETHING_SYMPTOMS = [
  'drooling',
  'chewing',
  'soreGums',
  'fussy',
  'wakingMore',
  'flushedCheek',
] as const;

export const teethingSchema = z.object({
  ...babyEventFields,
  type: z.literal('teething'),
  /** The FDI code of the tooth that erupted at `start`; absent for symptoms alone. */
  tooth: z.enum(PRIMARY_TEETH.map(({ code }) => code)).optional(),
  symptoms: z.array(z.enum(TEETHING_SYMPTOMS)).max(TEETHING_SYMPTOMS.length).optional(),
});
export type TeethingEvent = z.infer<typeof teethingSchema>;
