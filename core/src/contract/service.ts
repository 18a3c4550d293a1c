import { z } from 'zod';
import { nothing } from './fields';
import { route } from './route';

export const serviceRoutes = {
  getHealth: route({
    summary: 'Check that the server reaches its database',
    method: 'GET',
    path: '/health',
    access: 'public',
    input: nothing,
    output: z.object({ status: z.literal('ok') }),
  }),
  getOpenApi: route({
    summary: 'Read this interface as OpenAPI',
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    input: nothing,
    output: z.record(z.string(), z.unknown()),
  }),
};
