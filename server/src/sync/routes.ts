import {
  PULL_MAX_WAIT_SECONDS,
  PUSH_MAX_BYTES,
  PUSH_MAX_CHANGES,
  SECOND_MS,
  type PushResponse,
} from '@moonwren/core';
import { Router } from 'express';
import { z } from 'zod';
import { getUserId } from '../auth/middleware';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { parseInput, readJsonBody } from '../http/input';
import { pullChanges } from './pull';
import { pushChanges } from './push';

const pushRequestSchema = z.object({ changes: z.array(z.unknown()) });
const pullQuerySchema = z.object({
  since: z.string().optional(),
  wait: z.coerce.number().min(0).default(0),
});

export function createSyncRouter(context: ServerContext): Router {
  const { database } = context;
  const router = Router();

  router.post('/sync/push', readJsonBody(PUSH_MAX_BYTES), async (request, response) => {
    const { changes } = parseInput(pushRequestSchema, request.body);
    if (changes.length > PUSH_MAX_CHANGES) {
      const message = `changes has ${changes.length} items; the limit is ${PUSH_MAX_CHANGES}`;
      throw new HttpError(413, 'payload_too_large', message);
    }
    const results = await pushChanges(database, getUserId(response), changes);
    response.json({ serverTime: database.getNow(), results } satisfies PushResponse);
  });

  router.get('/sync/pull', async (request, response) => {
    const { since, wait } = parseInput(pullQuerySchema, request.query);
    const disconnection = new AbortController();
    response.on('close', () => disconnection.abort());
    const page = await pullChanges(context, {
      userId: getUserId(response),
      since,
      waitMs: Math.min(wait, PULL_MAX_WAIT_SECONDS) * SECOND_MS,
      signal: disconnection.signal,
    });
    response.json(page);
  });

  return router;
}
