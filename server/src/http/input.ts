import {
  field,
  limits,
  messagesByField,
  problemsIn,
  Refusal,
  takesQuery,
  type Language,
  type Route,
} from '@backoffice/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

const pathValues = z.object({
  id: field.id.optional(),
  slug: z
    .string()
    .toLowerCase()
    // One that cannot exist becomes one that does not, so that the menu can answer with a page.
    .transform((slug) => (/^[a-z0-9-]+$/.test(slug) ? slug : ''))
    .optional(),
});

export function validated<Value>(schema: z.ZodType<Value>, value: unknown, language: Language): Value {
  const parsed = schema.safeParse(value, { error: problemsIn(language) });
  if (!parsed.success) throw new Refusal('invalid_input', { fields: messagesByField(parsed.error) });
  return parsed.data;
}

/** Fields sent any other way are refused, not ignored: a refund without its amount would refund everything. */
function jsonBodyOf(request: FastifyRequest): unknown {
  if (request.isMultipart() || Object.keys(request.query as object).length > 0) throw new Refusal('malformed_request');
  return request.body ?? {};
}

export function readInput(route: Route, request: FastifyRequest, language: Language): object {
  const path = pathValues.safeParse(request.params);
  // An id that cannot exist is an unknown id.
  if (!path.success) throw new Refusal('not_found');
  return {
    ...validated(route.input, takesQuery(route) ? request.query : jsonBodyOf(request), language),
    ...path.data,
  };
}

export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const part = request.isMultipart()
    ? await request.file({ limits: { fileSize: limits.photoBytes, files: 1, fields: 10 } }).catch(refuseUpload)
    : undefined;
  if (part?.fieldname !== 'file') throw new Refusal('invalid_input', { field: 'file' });
  return part.toBuffer().catch(refuseUpload);
}

function refuseUpload(error: NodeJS.ErrnoException): never {
  throw new Refusal(error.code === 'FST_REQ_FILE_TOO_LARGE' ? 'photo_too_large' : 'malformed_request', {
    field: 'file',
  });
}
