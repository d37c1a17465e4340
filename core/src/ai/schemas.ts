import { z } from 'zod';
import { defineCollection } from '../records/definition';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  userRecordFields,
} from '../records/fields';
import { createRecordId } from '../records/ids';
import { SECOND_MS } from '../time';

export const QUESTION_MAX_LENGTH = 2000;
export const MODEL_TIMEOUT_MS = 45 * SECOND_MS;

const chatThreadSchema = z.object({
  ...userRecordFields,
  createdAt: instantSchema,
  /** The start of the first question. */
  title: z.string().optional(),
  lastMessageAt: instantSchema.optional(),
});
export type ChatThread = z.infer<typeof chatThreadSchema>;

const chatMessageSchema = z.object({
  ...userRecordFields,
  threadId: idSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** Strictly increasing within a thread. */
  createdAt: instantSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const chatThreads = defineCollection({
  schema: chatThreadSchema,
  scope: 'user',
  writer: 'server',
});

export const chatMessages = defineCollection({
  schema: chatMessageSchema,
  scope: 'user',
  writer: 'server',
  getTime: (message) => message.createdAt,
});

export const questionSchema = createTextSchema(QUESTION_MAX_LENGTH).trim().min(1);

/** `date` is the device's local date. */
export const patternsRequestSchema = z.object({ date: dateSchema });

export const chatRequestSchema = patternsRequestSchema.partial().extend({
  threadId: idSchema.default(createRecordId),
  /** The question's id and the request's idempotency key. */
  messageId: idSchema.default(createRecordId),
  text: questionSchema,
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

export const patternSummarySchema = z.object({
  /** The start of the latest cycle, which is the cache key. Absent if there are no statements. */
  cycleStart: dateSchema.optional(),
  /** The number of cycles with symptoms. */
  cycleCount: z.int(),
  statements: z.array(z.string()),
});
export type PatternSummary = z.infer<typeof patternSummarySchema>;
