import { resolve } from 'node:path';
import { z } from 'zod';

const optional = <Value extends z.ZodType>(value: Value) =>
  z.preprocess((text) => (text === '' ? undefined : text), value);

const environment = z.object({
  PORT: optional(z.coerce.number().int().min(0).max(65535).default(3000)),
  HOST: optional(z.string().default('127.0.0.1')),
  DATA_DIR: optional(z.string().default('data')),
  DATABASE_URL: optional(z.string().optional()),
  PUBLIC_URL: optional(z.url({ protocol: /^https?$/ }).optional()),
  SMTP_URL: optional(z.url({ protocol: /^smtps?$/ }).optional()),
  MAIL_FROM: optional(z.string().optional()),
  TRUST_PROXY: optional(z.string().optional()),
  JWT_SECRET: optional(z.string().min(32).optional()),
  RATE_LIMIT_PER_MINUTE: optional(z.coerce.number().int().min(0).default(6000)),
});

export function readConfig(variables: Record<string, string | undefined>) {
  const parsed = environment.safeParse(variables);
  if (!parsed.success) throw new Error(`A setting is invalid:\n${z.prettifyError(parsed.error)}`);
  const settings = parsed.data;
  return {
    port: settings.PORT,
    host: settings.HOST,
    dataDir: resolve(settings.DATA_DIR),
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL?.replace(/\/+$/, ''),
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    trustProxy: settings.TRUST_PROXY,
    jwtSecret: settings.JWT_SECRET,
    requestsPerMinute: settings.RATE_LIMIT_PER_MINUTE,
  };
}

export type Config = ReturnType<typeof readConfig>;
