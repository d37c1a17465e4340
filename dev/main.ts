import { z } from 'zod';
import { createPanelRoutes } from './browser/server/panelRoutes';
import { serveSource } from './browser/server/previewServer';
import { getTestLoginEmail, TEST_LOGINS } from './seed/testLoginList';
import { seedTestLogins } from './seed/testLogins';
import { DatabaseUnavailableError, ensureDatabase, resolveDatabaseUrl } from './server/database';
import { startDevServer } from './server/devServer';

const EMAIL_COLUMN_WIDTH = 26;

const portSchema = z.coerce.number().int().min(0).max(65_535);
const settingsSchema = z.object({
  PORT: portSchema.default(3000),
  PREVIEW_PORT: portSchema.default(5173),
});

function printSummary(previewUrl: string, apiUrl: string): void {
  const loginLines = TEST_LOGINS.map(
    ({ name, description }) =>
      `  ${getTestLoginEmail(name).padEnd(EMAIL_COLUMN_WIDTH)}${description}`,
  );
  console.log(`
Moonwren is running.

  App  ${previewUrl}
  API  ${apiUrl}

Test logins (one tap in the panel beside the app, or sign in by email):

${loginLines.join('\n')}

No email is sent. Sign-in codes appear here and in the panel's mailbox.
`);
}

async function startDevelopment(): Promise<void> {
  const databaseUrl = resolveDatabaseUrl();
  const settings = settingsSchema.parse(process.env);
  await ensureDatabase(databaseUrl);
  const server = await startDevServer({ databaseUrl, port: settings.PORT });
  server.mailbox.subscribe(({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`));
  await seedTestLogins(server);
  const preview = await serveSource({
    apiUrl: server.url,
    port: settings.PREVIEW_PORT,
    middlewares: [createPanelRoutes(server)],
  });
  printSummary(preview.url, server.url);
}

/** Returns one line for a failure that the developer can fix, and any other error unchanged. */
function describeFailure(error: unknown): unknown {
  if (error instanceof z.ZodError) {
    return z.prettifyError(error);
  }
  if (error instanceof Error && error.message.includes('already in use')) {
    return `${error.message}. Set PORT (API) or PREVIEW_PORT (app) to a free port.`;
  }
  return error instanceof DatabaseUnavailableError ? error.message : error;
}

startDevelopment().catch((error: unknown) => {
  console.error(describeFailure(error));
  process.exit(1);
});
