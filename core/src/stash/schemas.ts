import { z } from 'zod';
import { defineCollection } from '../records/definition';
import { babyRecordFields, idSchema, instantSchema } from '../records/fields';

export const milkContainers = defineCollection({
  schema: z.object({ ...babyRecordFields, pumpedAt: instantSchema }),
  scope: 'baby',
  writer: 'member',
  creatorField: 'authorId',
  pastFields: ['pumpedAt'],
  getTime: (container) => container.pumpedAt,
});

export const milkContainerEvents = defineCollection({
  schema: z.object({ ...babyRecordFields, containerId: idSchema, start: instantSchema }),
  scope: 'baby',
  writer: 'member',
  creatorField: 'authorId',
  pastFields: ['start'],
  getTime: (event) => event.start,
});
