import { z } from 'zod';
import { defineCollection } from '../records/definition';
import { idSchema, instantSchema, userRecordFields } from '../records/fields';

export const chatThreads = defineCollection({
  schema: z.object({ ...userRecordFields, createdAt: instantSchema }),
  scope: 'user',
  writer: 'server',
});

export const chatMessages = defineCollection({
  schema: z.object({
    ...userRecordFields,
    threadId: idSchema,
    role: z.enum(['user', 'assistant']),
    text: z.string(),
    createdAt: instantSchema,
  }),
  scope: 'user',
  writer: 'server',
  getTime: (message) => message.createdAt,
});
