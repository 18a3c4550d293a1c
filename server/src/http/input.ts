import {
  field,
  messagesByField,
  problemsIn,
  Refusal,
  takesQuery,
  type ErrorCode,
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

const precondition = z.looseObject({ expected: z.record(z.string().max(80), z.unknown()).optional() });

/** The path's values with the validated fields and, apart from them, the `expected` of a route that takes one. */
export function readInput(
  route: Route,
  request: FastifyRequest,
  { language, takesExpected }: { language: Language; takesExpected: boolean },
): { input: object; expected?: Record<string, unknown> } {
  const path = pathValues.safeParse(request.params);
  // An id that cannot exist is an unknown id.
  if (!path.success) throw new Refusal('not_found');
  const given = takesQuery(route) ? request.query : jsonBodyOf(request);
  const inputFrom = (fields: unknown) => ({ ...validated(route.input, fields, language), ...path.data });
  if (!takesExpected) return { input: inputFrom(given) };
  const { expected, ...fields } = validated(precondition, given, language);
  return { input: inputFrom(fields), expected };
}

export async function readUpload(
  request: FastifyRequest,
  { mostBytes, tooLarge }: NonNullable<Route['upload']>,
): Promise<Buffer> {
  const refuse = ({ code }: NodeJS.ErrnoException) => {
    throw new Refusal(code === 'FST_REQ_FILE_TOO_LARGE' ? (tooLarge as ErrorCode) : 'malformed_request', {
      field: 'file',
    });
  };
  const part = request.isMultipart()
    ? await request.file({ limits: { fileSize: mostBytes, files: 1, fields: 10 } }).catch(refuse)
    : undefined;
  if (part?.fieldname !== 'file') throw new Refusal('invalid_input', { field: 'file' });
  return part.toBuffer().catch(refuse);
}
