import { routes } from '@backoffice/core';
import { transact } from '../../db/transaction';
import { handlePublic } from '../../http/handlers';
import { buildOpenApiDocument } from './openapi';

let document: ReturnType<typeof buildOpenApiDocument> | undefined;

export const serviceHandlers = [
  handlePublic(routes.getHealth, ({ services }) =>
    transact(services.database, 'begin read only', () => Promise.resolve({ status: 'ok' as const })),
  ),
  handlePublic(routes.getOpenApi, () => Promise.resolve((document ??= buildOpenApiDocument()))),
];
