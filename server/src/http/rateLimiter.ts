import { DAY_MS, MINUTE_MS, SECOND_MS } from '@moonwren/core';
import { getTableName } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimits } from '../database/tables';
import { computeHmac } from '../secrets';
import { HttpError } from './errors';

const SHORT_WINDOW_MS = 15 * MINUTE_MS;

export const DEFAULT_RATE_LIMITS = {
  codeRequestsPerEmail: { maxCount: 5, windowMs: SHORT_WINDOW_MS },
  dailyCodeRequestsPerEmail: { maxCount: 20, windowMs: DAY_MS },
  codeRequestsPerAddress: { maxCount: 100, windowMs: SHORT_WINDOW_MS },
  codeGuessesPerAddress: { maxCount: 300, windowMs: SHORT_WINDOW_MS },
  inviteGuessesPerUser: { maxCount: 10, windowMs: SHORT_WINDOW_MS },
  inviteGuessesPerAddress: { maxCount: 100, windowMs: SHORT_WINDOW_MS },
  dailyInvitesPerUser: { maxCount: 50, windowMs: DAY_MS },
  dailyPhotoUploadsPerUser: { maxCount: 500, windowMs: DAY_MS },
  dailyAiRequestsPerUser: { maxCount: 100, windowMs: DAY_MS },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
/** The subject (email, address or user id) that each named limit counts against. */
type Subjects = Partial<Record<keyof RateLimits, string>>;

export interface RateLimiter {
  /** Counts one request against each limit in order; throws a 429 at the first one exceeded. */
  consumeQuota(subjects: Subjects): Promise<void>;
  refundQuota(subjects: Subjects): Promise<void>;
}

function createRateLimitError(name: string, maxCount: number, retryAfterMs: number): HttpError {
  const seconds = Math.ceil(retryAfterMs / SECOND_MS);
  const message = `${name} is limited to ${maxCount}; retry in ${seconds} s`;
  return new HttpError(429, 'rate_limited', message, { 'Retry-After': String(seconds) });
}

/** Counts in PostgreSQL, so that instances share the limits. Subjects are stored as HMACs. */
export function createRateLimiter(
  pool: Pool,
  authSecret: string,
  overrides?: Partial<RateLimits>,
): RateLimiter {
  const limiters = mapValues(
    { ...DEFAULT_RATE_LIMITS, ...overrides },
    ({ maxCount, windowMs }, name) =>
      new RateLimiterPostgres({
        storeClient: pool,
        tableName: getTableName(rateLimits),
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowMs / SECOND_MS,
      }),
  );

  function listCounters(subjects: Subjects) {
    return Object.entries(subjects).map(([name, subject]) => ({
      limiter: limiters[name as keyof RateLimits],
      key: computeHmac(authSecret, name, subject),
    }));
  }

  return {
    async consumeQuota(subjects) {
      for (const { limiter, key } of listCounters(subjects)) {
        await limiter.consume(key).catch((reason: unknown) => {
          throw reason instanceof RateLimiterRes
            ? createRateLimitError(limiter.keyPrefix, limiter.points, reason.msBeforeNext)
            : reason;
        });
      }
    },
    async refundQuota(subjects) {
      await Promise.all(listCounters(subjects).map(({ limiter, key }) => limiter.reward(key)));
    },
  };
}
