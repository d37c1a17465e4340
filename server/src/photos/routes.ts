import { promisify } from 'node:util';
import { idSchema, PHOTO_MAX_BYTES, PHOTO_VARIANTS } from '@moonwren/core';
import express, { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import { getUserId } from '../auth/middleware';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { parseInput } from '../http/input';
import { readPhoto, requirePhotoEvent, storePhoto } from './photos';
import { processPhoto } from './processPhoto';
import { UploadBudget } from './uploadBudget';

const PHOTO_ROUTE = '/babies/:babyId/photos/:id';

const parametersSchema = z.object({ babyId: idSchema, id: idSchema });
const querySchema = z.object({ variant: z.enum(PHOTO_VARIANTS).default('image') });

const parseRawBody = promisify(
  express.raw({ type: () => true, limit: PHOTO_MAX_BYTES, inflate: false }),
);

function parsePhotoRequest(request: Request, response: Response) {
  return { ...parseInput(parametersSchema, request.params), userId: getUserId(response) };
}

/** Throws a 413 from the header alone; the body parser would first drain the whole request. */
function getMaxBodyBytes({ headers }: Request): number {
  const byteCount = Number(headers['content-length'] ?? PHOTO_MAX_BYTES);
  if (byteCount > PHOTO_MAX_BYTES) {
    const message = `The photo has ${byteCount} bytes; the limit is ${PHOTO_MAX_BYTES}`;
    throw new HttpError(413, 'payload_too_large', message);
  }
  return byteCount;
}

export function createPhotosRouter({ database, rateLimiter }: ServerContext): Router {
  const router = Router();
  const budget = new UploadBudget();
  const getConnection = () => ({ orm: database.orm, now: database.getNow() });

  router.put(PHOTO_ROUTE, async (request, response) => {
    const photoRequest = parsePhotoRequest(request, response);
    const { userId } = photoRequest;
    await requirePhotoEvent(getConnection(), photoRequest);
    const releaseBytes = budget.reserveBytes({ userId, byteCount: getMaxBodyBytes(request) });
    try {
      const quota = { dailyPhotoUploadsPerUser: userId };
      await rateLimiter.consumeQuota(quota);
      await parseRawBody(request, response).catch(async (error: unknown) => {
        // Retries over a weak connection must not exhaust the quota.
        await rateLimiter.refundQuota(quota);
        throw error;
      });
      const photo = await processPhoto(request.body ?? Buffer.alloc(0));
      await database.runTransaction((transaction) => storePhoto(transaction, photoRequest, photo));
    } finally {
      releaseBytes();
    }
    response.status(204).end();
  });

  router.get(PHOTO_ROUTE, async (request, response) => {
    const { variant } = parseInput(querySchema, request.query);
    const bytes = await readPhoto(getConnection(), parsePhotoRequest(request, response), variant);
    response.type('jpeg').set('Content-Security-Policy', "default-src 'none'; sandbox").send(bytes);
  });

  return router;
}
