import { z } from 'zod';
import { babyEventFields } from '../records/fields';

export const teethingSchema = z.object({ ...babyEventFields, type: z.literal('teething') });
