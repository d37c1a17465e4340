import { z } from 'zod';
import { idSchema } from '../records/fields';
import type { Instant } from '../time';

/** Omits the look-alikes 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_VALID_DAYS = 7;

const SEPARATORS = /[\s\u2010-\u2015-]/g;
const INVITE_CODE = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

export interface Invite {
  code: string;
  expiresAt: Instant;
}

/** Upper-cases `input` and removes whitespace and dashes. */
export function normalizeInviteCode(input: string): string {
  return input.replace(SEPARATORS, '').toUpperCase();
}

export const inviteCodeSchema = z.string().overwrite(normalizeInviteCode).regex(INVITE_CODE);
export const inviteRequestSchema = z.object({ babyId: idSchema });
/** Accepts any string, because a malformed code gets the same answer as an unknown one. */
export const acceptInviteRequestSchema = z.object({ code: z.string() });
