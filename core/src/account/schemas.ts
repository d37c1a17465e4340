import { z } from 'zod';
import { pumpingPreferencesSchema } from '../pumping/schemas';
import { defineCollection } from '../records/definition';
import {
  createRangeSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  recordFields,
  userRecordFields,
} from '../records/fields';
import { UNIT_SYSTEMS } from '../units';
import { wellnessPreferencesSchema } from '../wellness/schemas';

export const MODES = ['cycle', 'pregnant', 'baby'] as const;
export type Mode = (typeof MODES)[number];

export const NIGHT_MODES = ['auto', 'on', 'off'] as const;
export type NightMode = (typeof NIGHT_MODES)[number];

const EMAIL_MAX_LENGTH = 254;
export const FEED_REMINDER_MINUTES_RANGE = { min: 30, max: 720 };

export const emailSchema = z.string().trim().toLowerCase().max(EMAIL_MAX_LENGTH).pipe(z.email());

/** `id` is the account's id. `mode` is absent until onboarding is complete. */
const userSchema = z.object({
  ...recordFields,
  email: createTextSchema(EMAIL_MAX_LENGTH).optional(),
  createdAt: instantSchema.optional(),
  premium: z.boolean().optional(),
  mode: z.enum(MODES).optional(),
  units: z.enum(UNIT_SYSTEMS),
  nightMode: z.enum(NIGHT_MODES),
  displayName: nameSchema.optional(),
  feedReminderMinutes: createRangeSchema(FEED_REMINDER_MINUTES_RANGE).int().optional(),
  pumping: pumpingPreferencesSchema.optional(),
  wellness: wellnessPreferencesSchema.optional(),
});
export type User = z.infer<typeof userSchema>;

const entitlementSchema = z.object({
  ...userRecordFields,
  active: z.boolean(),
  expiresAt: instantSchema.optional(),
  inTrial: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

const membershipSchema = z.object({
  ...recordFields,
  babyId: idSchema,
  userId: idSchema,
  role: z.enum(['owner', 'caregiver']),
  joinedAt: instantSchema,
  displayName: nameSchema.optional(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const users = defineCollection({ schema: userSchema, scope: 'user', writer: 'owner' });

export const entitlements = defineCollection({
  schema: entitlementSchema,
  scope: 'user',
  writer: 'server',
});

export const memberships = defineCollection({
  schema: membershipSchema,
  scope: 'baby',
  writer: 'server',
});
