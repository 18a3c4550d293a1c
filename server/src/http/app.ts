import { isUtf8 } from 'node:buffer';
import { limits, Refusal } from '@backoffice/core';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance } from 'fastify';
import type { Config } from '../config';
import type { Database } from '../db/database';
import { migrate } from '../db/migrate';
import { handlers } from '../features';
import { createMailer } from '../mail';
import { loadKeys } from '../security/keys';
import type { Services } from '../services';
import { serveBrowserApp } from './browser-app';
import { replyWithError } from './errors';
import { mountHandlers, requireDeclaredAccess } from './mount';
import { addSecurityHeaders, readCertificate, refusePlainHttp } from './transport';

export interface Server {
  app: FastifyInstance;
  services: Services;
}

// Long enough for the largest photo over a slow phone connection.
const REQUEST_TIMEOUT_MS = 120_000;

function acceptJsonOnly(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients send the content type even with nothing to say.
  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, body, done) =>
    isUtf8(body) ? parseJson(request, body.toString() || '{}', done) : done(new Refusal('malformed_request')),
  );
}

export async function buildServer(
  config: Config,
  database: Database,
  now = () => new Date().toISOString(),
): Promise<Server> {
  const https = readCertificate(config);
  await migrate(database);
  const app: FastifyInstance = fastify({
    https,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    // A request that reaches a stopping server is answered, and its connection closed.
    return503OnClosing: false,
    // Warnings and errors only: request lines would hold search terms and invitation codes.
    logger: { level: 'warn' },
    bodyLimit: limits.jsonBytes,
    trustProxy: config.trustProxy,
    frameworkErrors: replyWithError,
  });
  // Kept, since a stopping server has no address but still has requests to finish.
  let origin = '';
  app.server.once('listening', () => (origin = app.listeningOrigin));
  const services: Services = {
    config,
    database,
    now,
    keys: await loadKeys(database, config.jwtSecret),
    mailer: createMailer(config, app.log),
    publicUrl: () => config.publicUrl ?? origin,
  };

  requireDeclaredAccess(app);
  acceptJsonOnly(app);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(new Refusal('not_found'), request, reply));
  await addSecurityHeaders(app);
  refusePlainHttp(app, config);
  await app.register(rateLimit, { global: false, cache: 100_000 });
  await app.register(multipart);
  mountHandlers(app, services, handlers);
  await serveBrowserApp(app);
  return { app, services };
}
