import { acceptInviteRequestSchema, idSchema, inviteRequestSchema } from '@moonwren/core';
import { Router } from 'express';
import { z } from 'zod';
import { getUserId } from '../auth/middleware';
import { requirePremium } from '../billing/entitlements';
import type { ServerContext } from '../context';
import { getClientAddress, parseInput, readJsonBody } from '../http/input';
import { requireBabyOwner } from '../scopes/access';
import { acceptInvite, createInvite, listOpenInvites, revokeInvite } from './invites';
import { endMembership } from './memberships';

const memberParametersSchema = z.object({ id: idSchema });

export function createSharingRouter({ database, rateLimiter }: ServerContext): Router {
  const router = Router();

  router.post('/invites', readJsonBody(), async (request, response) => {
    const userId = getUserId(response);
    const { babyId } = parseInput(inviteRequestSchema, request.body);
    await requireBabyOwner(database.orm, { userId, babyId, now: database.getNow() });
    await requirePremium(database, userId);
    await rateLimiter.consumeQuota({ dailyInvitesPerUser: userId });
    const invite = await database.runTransaction((transaction) =>
      createInvite(transaction, babyId),
    );
    response.status(201).json(invite);
  });

  router.get('/invites', async (request, response) => {
    const userId = getUserId(response);
    const { babyId } = parseInput(inviteRequestSchema, request.query);
    await requireBabyOwner(database.orm, { userId, babyId, now: database.getNow() });
    response.json({ invites: await listOpenInvites(database, babyId) });
  });

  router.delete('/invites/:code', async (request, response) => {
    await revokeInvite(database, getUserId(response), request.params.code);
    response.status(204).end();
  });

  router.post('/invites/accept', readJsonBody(), async (request, response) => {
    const userId = getUserId(response);
    const { code } = parseInput(acceptInviteRequestSchema, request.body);
    const quota = {
      inviteGuessesPerUser: userId,
      inviteGuessesPerAddress: getClientAddress(request),
    };
    await rateLimiter.consumeQuota(quota);
    const babyId = await database.runTransaction((transaction) =>
      acceptInvite(transaction, userId, code),
    );
    await rateLimiter.refundQuota(quota);
    response.json({ babyId });
  });

  router.delete('/members/:id', async (request, response) => {
    const { id } = parseInput(memberParametersSchema, request.params);
    await database.runTransaction((transaction) =>
      endMembership(transaction, getUserId(response), id),
    );
    response.status(204).end();
  });

  return router;
}
