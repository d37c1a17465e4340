import { emailSchema, idSchema, type VerifyResponse } from '@moonwren/core';
import { Router } from 'express';
import { z } from 'zod';
import { findOrCreateAccount } from '../accounts/accounts';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { getClientAddress, parseInput, readJsonBody } from '../http/input';
import { describeError } from '../logging';
import { endSession, refreshSession, startSession } from './sessions';
import {
  createSignInMessage,
  generateSignInCode,
  redeemSignInCode,
  storeSignInCode,
} from './signInCodes';

const codeRequestSchema = z.object({ email: emailSchema });
const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z.string().trim(),
  previousUserId: idSchema.optional(),
});
const refreshTokenRequestSchema = z.object({ refreshToken: z.string() });

/** A failed send neither counts against `email` nor replaces its earlier code. */
async function sendSignInCode(context: ServerContext, email: string): Promise<void> {
  const { authSecret, database, logger, mailer, rateLimiter } = context;
  const quota = { codeRequestsPerEmail: email, dailyCodeRequestsPerEmail: email };
  await rateLimiter.consumeQuota(quota);
  const code = generateSignInCode();
  try {
    await mailer.sendMail(createSignInMessage({ email, code }));
  } catch (error) {
    logger.error({ error: describeError(error) }, 'Sending a sign-in code failed');
    await rateLimiter.refundQuota(quota);
    throw new HttpError(503, 'mail_unavailable', 'The SMTP server did not accept the message');
  }
  await storeSignInCode(database, authSecret, { email, code });
}

async function verifySignInCode(
  { authSecret, database }: ServerContext,
  input: z.infer<typeof verifyRequestSchema>,
): Promise<VerifyResponse> {
  const session = await database.runTransaction(async (transaction) => {
    if (!(await redeemSignInCode(transaction, authSecret, input))) {
      // Throwing here would roll back the attempt count.
      return undefined;
    }
    const user = await findOrCreateAccount(transaction, input.email, input.previousUserId);
    return { ...(await startSession(transaction, user.id)), user };
  });
  if (!session) {
    throw new HttpError(401, 'invalid_code', 'code is incorrect, expired or out of attempts');
  }
  return session;
}

export function createAuthRouter(context: ServerContext): Router {
  const { database, rateLimiter } = context;
  const router = Router();

  router.post('/auth/code', readJsonBody(), async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await rateLimiter.consumeQuota({ codeRequestsPerAddress: getClientAddress(request) });
    await sendSignInCode(context, email);
    response.status(204).end();
  });

  router.post('/auth/verify', readJsonBody(), async (request, response) => {
    const input = parseInput(verifyRequestSchema, request.body);
    await rateLimiter.consumeQuota({ codeGuessesPerAddress: getClientAddress(request) });
    response.json(await verifySignInCode(context, input));
  });

  router.post('/auth/refresh', readJsonBody(), async (request, response) => {
    const { refreshToken } = parseInput(refreshTokenRequestSchema, request.body);
    response.json(
      await database.runTransaction((transaction) => refreshSession(transaction, refreshToken)),
    );
  });

  router.post('/auth/logout', readJsonBody(), async (request, response) => {
    const { refreshToken } = parseInput(refreshTokenRequestSchema, request.body);
    await endSession(database, refreshToken);
    response.status(204).end();
  });

  return router;
}
