import { z } from 'zod';
import { defineCollection } from '../records/definition';
import { idSchema, instantSchema, userRecordFields } from '../records/fields';

export const wellnessPreferencesSchema = z.object({});

export const pregnancyEvents = defineCollection({
  schema: z.object({ ...userRecordFields, pregnancyId: idSchema, start: instantSchema }),
  scope: 'user',
  writer: 'owner',
  creatorField: 'userId',
  pastFields: ['start', 'end'],
  getTime: (event) => event.start,
});
