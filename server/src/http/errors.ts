import { errorTable, languageOf, Refusal } from '@backoffice/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOverflow } from '../db/errors';

function refusalFor(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (isOverflow(error)) return new Refusal('number_out_of_range');
  if (error.statusCode === 413) return new Refusal('body_too_large');
  if (error.statusCode && error.statusCode < 500) return new Refusal('malformed_request');
  return new Refusal('server_error');
}

export function replyWithError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error);
  const { status } = errorTable[refusal.code];
  if (status >= 500) {
    // Not the whole error: a database error's detail quotes the row.
    const cause = error.cause instanceof Error ? error.cause : error;
    request.log.error(
      { route: `${request.method} ${request.routeOptions.url}`, stack: cause.stack },
      'A request failed',
    );
  }
  void reply.status(status).send(refusal.bodyIn(languageOf(request.headers['accept-language'])));
}
