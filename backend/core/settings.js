import path from 'node:path';
import { z } from 'zod';

const address = z.url({ protocol: /^https?$/ }).transform((value) => value.replace(/\/+$/, ''));

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const areAddresses = (list) => list.split(',').every((entry) => addressOrRange.safeParse(entry.trim()).success);

const variables = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  TRUST_PROXY: z.string().refine(areAddresses, 'Give IP addresses or ranges, with commas between').optional(),
  MAX_CONNECTIONS: z.coerce.number().int().min(1).default(5000),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  PUBLIC_URL: address.optional(),
  RATE_LIMITS: z.enum(['on', 'off']).default('on'),
  QUICKBOOKS_CLIENT_ID: z.string().optional(),
  QUICKBOOKS_CLIENT_SECRET: z.string().optional(),
  QUICKBOOKS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  QUICKBOOKS_STAND_IN_URL: address.optional(),
  SSO_ALLOW_LOOPBACK: z.enum(['on', 'off']).default('off'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** The settings in `env`, where an empty variable counts as unset. `publicUrl` is filled in once the server listens. */
export function readSettings(env = process.env) {
  const parsed = variables.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
  if (!parsed.success) {
    const [{ path: name, message }] = parsed.error.issues;
    throw new Error(`The setting ${name} is not valid: ${message}`);
  }
  const values = parsed.data;
  if (values.SMTP_URL && !values.MAIL_FROM) throw new Error('The setting MAIL_FROM is needed with SMTP_URL');
  const dataDir = path.resolve(values.DATA_DIR);
  return {
    host: values.HOST,
    port: values.PORT,
    trustProxy: values.TRUST_PROXY ?? false,
    maxConnections: values.MAX_CONNECTIONS,
    dataDir,
    databaseFile: path.join(dataDir, 'yard.sqlite'),
    databaseUrl: values.DATABASE_URL,
    publicUrl: values.PUBLIC_URL,
    rateLimits: values.RATE_LIMITS === 'on',
    quickBooks: {
      clientId: values.QUICKBOOKS_CLIENT_ID,
      clientSecret: values.QUICKBOOKS_CLIENT_SECRET,
      environment: values.QUICKBOOKS_ENVIRONMENT,
      standInUrl: values.QUICKBOOKS_STAND_IN_URL,
    },
    // The app gives up on a request at 20 s.
    pushReplyMs: 15_000,
    ssoAllowLoopback: values.SSO_ALLOW_LOOPBACK === 'on',
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    logLevel: values.LOG_LEVEL,
    accessTokenSeconds: 15 * 60,
  };
}
