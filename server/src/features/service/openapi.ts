import { errorTable, readsRecordOf, routes, successStatus, takesQuery, type Route } from '@backoffice/core';
import { z } from 'zod';
import { version } from '../../../../package.json';

const jsonSchema = (schema: z.ZodType, io: 'input' | 'output') => ({
  ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }),
  $schema: undefined,
});
const json = (schema: object) => ({ 'application/json': { schema } });

const meanings = Object.entries(errorTable).map(([code, { status, en }]) => `- \`${code}\` (${status}): ${en}`);
const errorBody = z.object({
  error: z.object({
    code: z.enum(Object.keys(errorTable)).describe(meanings.join('\n')),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
    current: z.record(z.string(), z.unknown()).optional(),
  }),
});
const upload = {
  'multipart/form-data': {
    schema: { type: 'object', required: ['file'], properties: { file: { type: 'string', format: 'binary' } } },
  },
};

const expected = {
  type: 'object',
  description: 'Fields of the record as the caller last read them. If one has changed since, the answer is 409.',
};

type BodySchema = z.core.JSONSchema.JSONSchema;

const withExpected = (body: BodySchema): object =>
  body.oneOf
    ? { ...body, oneOf: body.oneOf.map(withExpected) }
    : { ...body, properties: { ...body.properties, expected } };

function requestBodyOf(route: Route, input: BodySchema) {
  if (route.upload) return { required: true, content: upload };
  const takesExpected = Object.values<Route>(routes).some((reader) => readsRecordOf(reader, route));
  // A request without a body is read as an empty object.
  return { required: !route.input.safeParse({}).success, content: json(takesExpected ? withExpected(input) : input) };
}

function operation(operationId: string, route: Route) {
  const input = jsonSchema(route.input, 'input');
  const inPath = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const inQuery = Object.entries(takesQuery(route) ? (input.properties ?? {}) : {}).map(([name, schema]) => ({
    name,
    in: 'query',
    required: input.required?.includes(name) ?? false,
    schema,
  }));
  const content = route.output ? json(jsonSchema(route.output, 'output')) : route.serves && { [route.serves]: {} };
  return {
    operationId,
    summary: route.summary,
    'x-access': route.access,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    parameters: [...inPath, ...inQuery],
    requestBody: route.method === 'POST' || route.method === 'PATCH' ? requestBodyOf(route, input) : undefined,
    responses: {
      [successStatus(route)]: { description: 'Done', content },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function buildOpenApiDocument() {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operation(name, route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Business Point Sale Backoffice', version },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: { Error: { description: 'Refused', content: json(jsonSchema(errorBody, 'output')) } },
    },
  };
}
