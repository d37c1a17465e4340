import { z } from 'zod';
import { defineCollection } from '../records/definition';
import {
  babyEventFields,
  babyRecordFields,
  createTextSchema,
  NAME_MAX_LENGTH,
  nameSchema,
} from '../records/fields';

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
});

export const medicationSchedules = defineCollection({
  schema: z.object({ ...babyRecordFields, ...medicineFields }),
  scope: 'baby',
  writer: 'member',
  creatorField: 'authorId',
});
