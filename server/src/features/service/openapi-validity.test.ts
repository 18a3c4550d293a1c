import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, test } from 'vitest';
import { buildOpenApiDocument } from './openapi';

const document = JSON.parse(JSON.stringify(buildOpenApiDocument()));

test('the document is valid OpenAPI, and its references resolve', async () => {
  expect(await new Validator().validate(document)).toEqual({ valid: true });
});

test('a body that has a required field is itself required', () => {
  const bodies = Object.values(document.paths)
    .flatMap(Object.values)
    .filter(({ requestBody }) =>
      Object.values(requestBody?.content ?? {}).some(({ schema }) => schema.required?.length),
    );
  expect(bodies.length).toBeGreaterThan(20);
  expect(bodies.filter(({ requestBody }) => !requestBody.required).map(({ operationId }) => operationId)).toEqual([]);
});
