import { existsSync, readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { Refusal, routes } from '@backoffice/core';
import helmet from '@fastify/helmet';
import fastify, { type FastifyInstance } from 'fastify';
import type { Config } from '../config';
import { browserBuildFile } from '../paths';
import { isLoopback } from './network';

function readPem(setting: string, fileOrText: string): string {
  if (fileOrText.includes('-----BEGIN')) return fileOrText;
  try {
    return readFileSync(fileOrText, 'utf8');
  } catch (error) {
    // Not the error's message, which would quote a mangled key.
    throw new Error(`The file that ${setting} names cannot be read (${(error as NodeJS.ErrnoException).code}).`);
  }
}

export function readCertificate({ tls }: Config): { cert: string; key: string } | null {
  if (!tls) return null;
  const pair = { cert: readPem('TLS_CERT', tls.cert), key: readPem('TLS_KEY', tls.key) };
  try {
    createSecureContext(pair);
  } catch (error) {
    throw new Error(`TLS_CERT and TLS_KEY are not a PEM certificate and its key (${(error as Error).message}).`);
  }
  return pair;
}

/** Behind a proxy the port may be open to the network, so each request must have come through that proxy over HTTPS. */
export function refusePlainHttp(app: FastifyInstance, config: Config): void {
  if (config.tls || config.servesPlainHttp || isLoopback(config.host)) return;
  app.addHook('onRequest', (request, _, done) => {
    const isSafe =
      request.protocol === 'https' ||
      isLoopback(request.socket.remoteAddress) ||
      request.routeOptions.url === routes.getHealth.path;
    done(isSafe ? undefined : new Refusal('https_required'));
  });
}

/** Where the browser build sends crash reports, if it was built to. */
function crashReportOrigins(): string[] {
  if (!existsSync(browserBuildFile)) return [];
  const { sentryOrigin } = JSON.parse(readFileSync(browserBuildFile, 'utf8')) as { sentryOrigin?: string };
  return sentryOrigin ? [sentryOrigin] : [];
}

export async function addSecurityHeaders(app: FastifyInstance): Promise<void> {
  const directives = {
    defaultSrc: ["'self'"],
    connectSrc: ["'self'", 'blob:', 'data:', ...crashReportOrigins()],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'self'"],
    objectSrc: ["'none'"],
  };
  // The plugin works its headers out again for each request, so it is asked once, on an app of its own.
  const sample = fastify();
  await sample.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives },
    // The domain's other hosts are not this server's to decide for.
    strictTransportSecurity: { includeSubDomains: false },
  });
  const { headers } = await sample.get('/', (_, reply) => reply.status(204).send()).inject('/');
  const security = Object.fromEntries(
    Object.entries(headers).filter(([name]) => !['date', 'connection'].includes(name)),
  );
  app.addHook('onRequest', (_, reply, done) => {
    void reply.headers(security);
    done();
  });
}
