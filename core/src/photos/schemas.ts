import { z } from 'zod';
import { babyEventFields, createTextSchema } from '../records/fields';

const PHOTO_URI_MAX_LENGTH = 500;

export const photoSchema = z.object({
  ...babyEventFields,
  type: z.literal('photo'),
  photoUri: createTextSchema(PHOTO_URI_MAX_LENGTH).optional(),
});
