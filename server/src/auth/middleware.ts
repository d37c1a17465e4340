import type { RequestHandler, Response } from 'express';
import type { Database } from '../database/database';
import { createUnauthorizedError } from '../http/errors';
import { findUserIdByAccessToken } from './sessions';

const BEARER_TOKEN = /^Bearer (\S+)$/i;

export function requireAccessToken(database: Database): RequestHandler {
  return async (request, response, next) => {
    const accessToken = request.headers.authorization?.match(BEARER_TOKEN)?.[1];
    const userId = accessToken && (await findUserIdByAccessToken(database, accessToken));
    if (!userId) {
      throw createUnauthorizedError();
    }
    response.locals.userId = userId;
    next();
  };
}

/** Returns the user that `requireAccessToken` authenticated. */
export function getUserId(response: Response): string {
  return response.locals.userId;
}
