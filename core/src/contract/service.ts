import { z } from 'zod';
import { email, nothing } from './fields';
import { route } from './route';

export const idempotencyKey = z.string().regex(/^[ -~]{1,255}$/);
const outcome = z.object({ saved: z.boolean() });

export const serviceRoutes = {
  settleWrite: route({
    summary: 'Learn whether the write with this key was saved. If not, it never will be',
    method: 'POST',
    path: '/writes/outcome',
    access: 'signedIn',
    input: z.strictObject({ operationId: z.string().max(100), key: idempotencyKey }),
    output: outcome,
    openDuringDeletion: true,
  }),
  settleAccountWrite: route({
    summary: 'Learn the same of a sign-up or a password reset',
    method: 'POST',
    path: '/auth/outcome',
    access: 'public',
    input: z.strictObject({ operationId: z.enum(['signUp', 'resetPassword']), email, key: idempotencyKey }),
    output: outcome,
  }),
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
