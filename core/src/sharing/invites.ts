import { z } from 'zod';
import { idSchema, instantSchema } from '../records/fields';

/** Omits the look-alikes 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_VALID_DAYS = 7;

const SEPARATORS = /[\s\u2010-\u2015-]/g;
const INVITE_CODE = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;
const GROUP_PATTERN = `[${INVITE_CODE_ALPHABET}]{${GROUP_LENGTH}}`;
const FORMATTED_CODE = new RegExp(`\\b${GROUP_PATTERN}-${GROUP_PATTERN}\\b`);

/** "ABCD-2345". */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

/** Returns the formatted code within `text`, such as a pasted message, or `text` if it has none. */
export function extractInviteCode(text: string): string {
  return FORMATTED_CODE.exec(text)?.[0] ?? text;
}

/** Upper-cases `input` and removes whitespace and dashes. */
function normalizeInviteCode(input: string): string {
  return input.replace(SEPARATORS, '').toUpperCase();
}

export const inviteCodeSchema = z.string().overwrite(normalizeInviteCode).regex(INVITE_CODE);
export const inviteSchema = z.object({ code: inviteCodeSchema, expiresAt: instantSchema });
export type Invite = z.infer<typeof inviteSchema>;

export const inviteRequestSchema = z.object({ babyId: idSchema });
/** Accepts any string, because a malformed code gets the same answer as an unknown one. */
export const acceptInviteRequestSchema = z.object({ code: z.string() });
