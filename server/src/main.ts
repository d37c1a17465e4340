import { pino } from 'pino';
import { createChatCompletionsModel } from './ai/chatCompletionsModel';
import { reportFatalError } from './logging';
import { createSmtpMailer } from './mail/smtpMailer';
import { parseSettings, settingsSchema } from './settings';
import { startServer } from './startServer';

async function runServer(): Promise<void> {
  const settings = parseSettings(settingsSchema, process.env);
  const { LLM_BASE_URL: baseUrl, LLM_MODEL: model, LLM_API_KEY: apiKey } = settings;
  const logger = pino();
  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    authSecret: settings.AUTH_SECRET,
    host: settings.HOST,
    port: settings.PORT,
    trustProxy: settings.TRUST_PROXY,
    logger,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    languageModel: baseUrl ? createChatCompletionsModel({ baseUrl, model, apiKey }) : undefined,
    // No app store is connected, so no receipt is valid.
    receiptVerifier: { verifyReceipt: async () => undefined },
  });
  const shutdownSignal = new Promise((resolve) => {
    process.once('SIGINT', resolve).once('SIGTERM', resolve);
  });
  logger.info({ url: server.url }, 'Listening');
  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  await server.close();
}

runServer().catch(reportFatalError);
