import type { User } from '@moonwren/core';
import type { Orm } from '../database/database';
import { createUnauthorizedError } from '../http/errors';
import { findRecord } from '../scopes/records';

/** Throws a 401 if the account was deleted after the request was authenticated. */
export async function getUserRecord(orm: Orm, userId: string): Promise<User> {
  const user = await findRecord(orm, userId, 'users', userId);
  if (!user) {
    throw createUnauthorizedError();
  }
  return user;
}
