import { limits, Refusal } from '@backoffice/core';
import helmet from '@fastify/helmet';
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

export interface Server {
  app: FastifyInstance;
  services: Services;
}

const contentPolicy = {
  defaultSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'self'"],
  objectSrc: ["'none'"],
};

function acceptJsonOnly(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients send the content type even with nothing to say.
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );
}

export async function buildServer(
  config: Config,
  database: Database,
  now = () => new Date().toISOString(),
): Promise<Server> {
  await migrate(database);
  const app = fastify({
    // Warnings and errors only: request lines would hold search terms and invitation codes.
    logger: { level: 'warn' },
    bodyLimit: limits.jsonBytes,
    trustProxy: config.trustProxy,
    frameworkErrors: replyWithError,
  });
  const services: Services = {
    config,
    database,
    now,
    keys: await loadKeys(database, config.jwtSecret),
    mailer: createMailer(config, app.log),
    publicUrl: () => config.publicUrl ?? app.listeningOrigin,
  };

  requireDeclaredAccess(app);
  acceptJsonOnly(app);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(new Refusal('not_found'), request, reply));
  await app.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: contentPolicy } });
  await app.register(rateLimit, { global: false, cache: 100_000 });
  await app.register(multipart);
  mountHandlers(app, services, handlers);
  await serveBrowserApp(app);
  return { app, services };
}
