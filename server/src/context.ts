import type { Logger } from 'pino';
import type { LanguageModel } from './ai/languageModel';
import type { ReceiptVerifier } from './billing/receipts';
import type { Database } from './database/database';
import type { RateLimiter } from './http/rateLimiter';
import type { Mailer } from './mail/mailer';
import type { ChangeFeed } from './sync/changeFeed';

/** The services that an entry point passes in. */
export interface ServerDependencies {
  authSecret: string;
  logger: Logger;
  mailer: Mailer;
  receiptVerifier: ReceiptVerifier;
  /** Without one, chat and patterns answer 503. */
  languageModel?: LanguageModel;
}

export interface ServerContext extends ServerDependencies {
  database: Database;
  changeFeed: ChangeFeed;
  rateLimiter: RateLimiter;
}
