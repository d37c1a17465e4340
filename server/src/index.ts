export { openAdmin, type Admin } from './administration/operations';
export type { LanguageModel } from './ai/languageModel';
export type { ReceiptVerifier } from './billing/receipts';
export { DEFAULT_RATE_LIMITS } from './http/rateLimiter';
export type { Mailer, MailMessage } from './mail/mailer';
export { startServer, type RunningServer, type ServerOptions } from './startServer';
