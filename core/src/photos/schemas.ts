import { z } from 'zod';
import { babyEventFields, createTextSchema } from '../records/fields';

const PHOTO_URI_MAX_LENGTH = 500;

export const PHOTO_CATEGORIES = ['rash', 'diaper', 'injury', 'milestone', 'other'] as const;
export type PhotoCategory = (typeof PHOTO_CATEGORIES)[number];

/** The caption is `note`. */
export const photoSchema = z.object({
  ...babyEventFields,
  type: z.literal('photo'),
  /** The server sets it to the API path on upload. Any member can write it, so it is never loaded. */
  photoUri: createTextSchema(PHOTO_URI_MAX_LENGTH).optional(),
  category: z.enum(PHOTO_CATEGORIES).optional(),
});
export type PhotoEvent = z.infer<typeof photoSchema>;

export function getPhotoCategory({ category }: PhotoEvent): PhotoCategory {
  return PHOTO_CATEGORIES.find((knownCategory) => knownCategory === category) ?? 'other';
}
