import { languageOf, localeOf, permissions, readsRecordOf, Refusal, successStatus, type Route } from '@backoffice/core';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { callerIdOf, type Caller, type TillCaller } from '../security/callers';
import { accessTokenReader } from '../security/tokens';
import type { Services } from '../services';
import type { Handler } from './handlers';
import { keyedWriteOf } from './idempotency';
import { readInput, readUpload } from './input';
import { admitUpload } from './upload-gate';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | TillCaller | undefined;
  }
  interface FastifyContextConfig {
    access?: Route['access'];
  }
}

const accessLevels: unknown[] = ['public', 'signedIn', 'till', ...permissions];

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
    keyGenerator: ({ caller }) => (caller ? callerIdOf(caller) : ''),
  });
  return async (request: FastifyRequest) => {
    request.caller = await readAccessToken(request.headers.authorization);
    const usage = limit > 0 ? await count(request) : undefined;
    if (usage && !usage.isAllowed && usage.isExceeded)
      throw new Refusal('too_many_requests', { details: { limit, minutes: 1 } });
  };
}

export function mountHandlers(app: FastifyInstance, services: Services, handlers: Handler[]): void {
  app.decorateRequest('caller', undefined);
  const authenticate = authenticator(app, services);

  for (const { route, answer } of handlers) {
    const readRecord = handlers.find((other) => readsRecordOf(other.route, route))?.read;
    async function respond(request: FastifyRequest, reply: FastifyReply) {
      const language = languageOf(request.headers['accept-language']);
      const locale = localeOf(request.headers['accept-language']);
      const { input, expected } = readInput(route, request, { language, takesExpected: readRecord !== undefined });
      const file = route.upload && (await readUpload(request, route.upload));
      const keyedWrite = keyedWriteOf(services.keys, route, request.headers['idempotency-key'], input, file);
      const setHeader = (name: string, value: string) => void reply.header(name, value);
      const setStatus = (status: number) => void reply.status(status);
      setHeader('cache-control', 'no-store');
      setStatus(successStatus(route));

      const body = await answer(
        {
          services,
          language,
          locale,
          address: normalizeIP(request.ip),
          userAgent: request.headers['user-agent'],
          acceptEncoding: request.headers['accept-encoding'],
          caller: request.caller,
          expected,
          keyedWrite,
          file,
          setHeader,
          setStatus,
        },
        input,
        readRecord,
      );
      return (route.serves ? reply.type(route.serves) : reply).send(body);
    }
    app.route({
      method: route.method,
      url: route.path,
      config: { access: route.access },
      onRequest: route.access === 'public' ? [] : [authenticate],
      handler: route.upload ? (request, reply) => admitUpload(request, () => respond(request, reply)) : respond,
    });
  }
}
