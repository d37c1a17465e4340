import { addMilliseconds, MINUTE_MS } from '@moonwren/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database';
import { signInCodes } from '../database/tables';
import type { MailMessage } from '../mail/mailer';
import { computeHmac, generateCode } from '../secrets';

const CODE_ALPHABET = '0123456789';
const CODE_LENGTH = 6;
const CODE_VALID_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

interface EmailCode {
  email: string;
  code: string;
}

export function generateSignInCode(): string {
  return generateCode(CODE_ALPHABET, CODE_LENGTH);
}

export function createSignInMessage({ email, code }: EmailCode): MailMessage {
  return {
    to: email,
    subject: `${code} is your Moonwren code`,
    text: [
      `Your Moonwren sign-in code is ${code}.`,
      `It works once, for the next ${CODE_VALID_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}

function matchEmail(authSecret: string, email: string) {
  return eq(signInCodes.emailHash, computeHmac(authSecret, email));
}

/** Replaces any earlier code of `email`. */
export async function storeSignInCode(
  { orm, getNow }: Database,
  authSecret: string,
  { email, code }: EmailCode,
): Promise<void> {
  const row = {
    emailHash: computeHmac(authSecret, email),
    codeHash: computeHmac(authSecret, email, code),
    attemptCount: 0,
    expiresAt: addMilliseconds(getNow(), CODE_VALID_MINUTES * MINUTE_MS),
  };
  await orm
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
}

export async function deleteSignInCode(
  { orm }: Transaction,
  authSecret: string,
  email: string,
): Promise<void> {
  await orm.delete(signInCodes).where(matchEmail(authSecret, email));
}

/** Counts one attempt under the row's lock and, if `code` matches, deletes it and returns true. */
export async function redeemSignInCode(
  transaction: Transaction,
  authSecret: string,
  { email, code }: EmailCode,
): Promise<boolean> {
  const [row] = await transaction.orm
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        matchEmail(authSecret, email),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, transaction.now),
      ),
    )
    .returning();
  if (row?.codeHash !== computeHmac(authSecret, email, code)) {
    return false;
  }
  await deleteSignInCode(transaction, authSecret, email);
  return true;
}
