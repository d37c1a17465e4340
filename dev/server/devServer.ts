import { randomUUID } from 'node:crypto';
import { toInstant } from '@moonwren/core';
import {
  DEFAULT_RATE_LIMITS,
  startServer,
  type RunningServer,
  type ServerOptions,
} from '@moonwren/server';
import { mapValues } from 'es-toolkit';
import { pino } from 'pino';
import { readFakeReceipt } from '../billing.fake';
import { createMailbox, type Mailbox } from './mailbox';
import { standInModel } from './standInModel';

/** Every preview tab and test shares one address. */
const RATE_LIMIT_FACTOR = 1000;

export type DevServerOptions = Pick<ServerOptions, 'databaseUrl' | 'port'> & Partial<ServerOptions>;

export interface DevServer extends RunningServer {
  mailbox: Mailbox;
}

/** Starts the real routes on loopback, with stand-ins for mail, billing and the language model. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { getNow = () => toInstant(Date.now()) } = options;
  const mailbox = createMailbox();
  const rateLimits = mapValues(DEFAULT_RATE_LIMITS, (limit) => ({
    ...limit,
    maxCount: limit.maxCount * RATE_LIMIT_FACTOR,
  }));
  const server = await startServer({
    host: '127.0.0.1',
    authSecret: randomUUID(),
    logger: pino({ level: 'error' }),
    mailer: mailbox,
    languageModel: standInModel,
    receiptVerifier: { verifyReceipt: async (receipt) => readFakeReceipt(receipt, getNow()) },
    ...options,
    rateLimits: { ...rateLimits, ...options.rateLimits },
  });
  return { ...server, mailbox };
}
