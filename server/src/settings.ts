import { describeIssues, validateWithSchema } from '@moonwren/core';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const AUTH_SECRET_MIN_LENGTH = 32;
const DEFAULT_PORT = 3000;
const MAX_PORT = 65535;

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

function isProxyList(text: string): boolean {
  return text.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success);
}

export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  AUTH_SECRET: z
    .string()
    .min(AUTH_SECRET_MIN_LENGTH, `must have ${AUTH_SECRET_MIN_LENGTH} characters or more`),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(MAX_PORT).default(DEFAULT_PORT),
  TRUST_PROXY: z
    .string()
    .transform((text) => (/^\d+$/.test(text) ? Number(text) : text))
    .refine(
      (value) => typeof value === 'number' || isProxyList(value),
      'must be a hop count or a comma-separated list of addresses and subnets',
    )
    .optional(),
  LLM_BASE_URL: z
    .url({ protocol: /^https?$/, hostname: /./, error: 'must be an http:// or https:// URL' })
    .refine((url) => !/^\w+:\/\/[^/]*@/.test(url), 'must not contain credentials; set LLM_API_KEY')
    .optional(),
  LLM_MODEL: z.string().optional(),
  LLM_API_KEY: z.string().optional(),
});

/** An empty variable counts as unset. The error names every invalid variable, but no value. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const result = validateWithSchema(schema, pickBy(environment, Boolean));
  if (!result.success) {
    const issues = result.issues.map((issue) =>
      environment[issue.path] ? issue : { ...issue, message: 'is required' },
    );
    throw new Error(`Invalid settings: ${describeIssues(issues)}`);
  }
  return result.record;
}
