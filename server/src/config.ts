import { resolve } from 'node:path';
import { z } from 'zod';
import { isLoopback, proxyTrust } from './http/network';

const environment = z
  .object({
    PORT: z.coerce.number('Give a port number').int().min(0).max(65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'Give an address like postgres://user:password@host/database')
      .optional(),
    PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'Give an address like https://shop.example.com' }).optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Give an address like smtps://user:password@host' }).optional(),
    MAIL_FROM: z.string().optional(),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    TRUST_PROXY: proxyTrust.optional(),
    JWT_SECRET: z.string().min(32, 'Give at least 32 characters').optional(),
    RATE_LIMIT_PER_MINUTE: z.coerce.number('Give a number, or 0 for no limit').int().min(0).default(6000),
    ONLY_OWNERS_ADD_BRANDS: z.stringbool('Give true or false').default(false),
  })
  .refine((settings) => Boolean(settings.TLS_CERT) === Boolean(settings.TLS_KEY), {
    path: ['TLS_CERT'],
    error: 'Set both TLS_CERT and TLS_KEY, or neither',
  })
  .refine((settings) => isLoopback(settings.HOST) || Boolean(settings.TLS_CERT ?? settings.TRUST_PROXY), {
    path: ['HOST'],
    error:
      'Passwords would cross the network unencrypted. Set TLS_CERT and TLS_KEY, or TRUST_PROXY behind an HTTPS proxy',
  });

export function readConfig(variables: Record<string, string | undefined>) {
  const given = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const problems = parsed.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
    throw new Error(['A setting is invalid.', ...problems].join('\n'));
  }
  const settings = parsed.data;
  return {
    port: settings.PORT,
    host: settings.HOST,
    dataDir: resolve(settings.DATA_DIR),
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL?.replace(/\/+$/, ''),
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    tls: settings.TLS_CERT && settings.TLS_KEY ? { cert: settings.TLS_CERT, key: settings.TLS_KEY } : undefined,
    trustProxy: settings.TRUST_PROXY,
    /** No setting changes this. Only `npm run phone` does. */
    servesPlainHttp: false,
    jwtSecret: settings.JWT_SECRET,
    requestsPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    /** Once the server has a brand, only someone who owns one may make another. */
    onlyOwnersAddBrands: settings.ONLY_OWNERS_ADD_BRANDS,
  };
}

export type Config = ReturnType<typeof readConfig>;
