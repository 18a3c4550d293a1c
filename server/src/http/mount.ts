import {
  languageOf,
  localeOf,
  permissions,
  Refusal,
  successStatus,
  visibleTo,
  type Role,
  type Route,
} from '@backoffice/core';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { accessTokenReader, type Caller } from '../security/tokens';
import type { Services } from '../services';
import type { Handler } from './handlers';
import { keyedWriteOf } from './idempotency';
import { readInput, readUpload } from './input';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
  interface FastifyContextConfig {
    access?: Route['access'];
  }
}

const accessLevels: unknown[] = ['public', 'signedIn', ...permissions];

/** Stops the server starting with a route that does not say who may call it. */
export function requireDeclaredAccess(app: FastifyInstance): void {
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!accessLevels.includes(config?.access)) throw new Error(`${String(method)} ${url} declares no access`);
  });
}

function authenticator(app: FastifyInstance, services: Services) {
  const limit = services.config.requestsPerMinute;
  const readAccessToken = accessTokenReader(services);
  const count = app.createRateLimit({
    max: limit,
    timeWindow: 60_000,
    keyGenerator: (request) => request.caller?.userId ?? '',
  });
  return async (request: FastifyRequest) => {
    request.caller = await readAccessToken(request.headers.authorization);
    const usage = limit > 0 ? await count(request) : undefined;
    if (usage && !usage.isAllowed && usage.isExceeded)
      throw new Refusal('too_many_requests', { details: { limit, minutes: 1 } });
  };
}

/** Each role's reply schema is compiled when it is first needed, since most never are. */
function outputSchemasOf({ output }: Route) {
  const compiled: Partial<Record<Role, z.ZodType>> = {};
  return (role: Role) => output && (compiled[role] ??= z.compile(visibleTo(role, output)));
}

export function mountHandlers(app: FastifyInstance, services: Services, handlers: Handler[]): void {
  app.decorateRequest('caller', undefined);
  const authenticate = authenticator(app, services);

  for (const { route, answer } of handlers) {
    const outputFor = outputSchemasOf(route);
    app.route({
      method: route.method,
      url: route.path,
      config: { access: route.access },
      onRequest: route.access === 'public' ? [] : [authenticate],
      async handler(request, reply) {
        const language = languageOf(request.headers['accept-language']);
        const locale = localeOf(request.headers['accept-language']);
        const input = readInput(route, request, language);
        const file = route.upload && (await readUpload(request));
        const keyedWrite = keyedWriteOf(services.keys, route, request.headers['idempotency-key'], input, file);
        const setHeader = (name: string, value: string) => void reply.header(name, value);
        const setStatus = (status: number) => void reply.status(status);
        setHeader('cache-control', 'no-store');
        setStatus(successStatus(route));

        const { body, role } = await answer(
          {
            services,
            language,
            locale,
            address: normalizeIP(request.ip),
            caller: request.caller,
            keyedWrite,
            file,
            setHeader,
            setStatus,
          },
          input,
        );
        if (route.serves) return reply.type(route.serves).send(body);
        // Without a membership the reply gets the fewest fields.
        return reply.send(outputFor(role ?? 'staff')?.parse(body));
      },
    });
  }
}
