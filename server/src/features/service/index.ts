import { routes } from '@backoffice/core';
import { handlePublic } from '../../http/handlers';
import { healthHandler } from './health';
import { buildOpenApiDocument } from './openapi';

let document: ReturnType<typeof buildOpenApiDocument> | undefined;

export const serviceHandlers = [
  healthHandler,
  handlePublic(routes.getOpenApi, () => Promise.resolve((document ??= buildOpenApiDocument()))),
];
