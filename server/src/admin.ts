import { emailSchema } from '@moonwren/core';
import { pino } from 'pino';
import { z } from 'zod';
import { openAdmin } from './administration/operations';
import { reportFatalError } from './logging';
import { parseSettings, settingsSchema } from './settings';

const MAX_DAY_COUNT = 36500;
const USAGE = `Usage: npm run admin -- grant-premium EMAIL DAYS (0 to ${MAX_DAY_COUNT}; 0 ends it)`;

const argumentsSchema = z.tuple([
  z.literal('grant-premium'),
  emailSchema,
  z.string().regex(/^\d+$/).transform(Number).pipe(z.number().max(MAX_DAY_COUNT)),
]);

async function runCommand(): Promise<void> {
  const command = argumentsSchema.safeParse(process.argv.slice(2));
  if (!command.success) {
    throw new Error(USAGE);
  }
  const [, email, dayCount] = command.data;
  const settings = parseSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const admin = await openAdmin({ databaseUrl: settings.DATABASE_URL, logger: pino() });
  try {
    const user = await admin.findAccount(email);
    if (!user) {
      throw new Error(`No account has the email ${email}`);
    }
    const { expiresAt } = await admin.grantPremium(user.id, dayCount);
    process.stdout.write(`The entitlement of ${email} expires at ${expiresAt}\n`);
  } finally {
    await admin.close();
  }
}

runCommand().catch(reportFatalError);
