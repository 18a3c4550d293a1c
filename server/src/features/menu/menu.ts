import { errorTable, Refusal, routes } from '@backoffice/core';
import { asMenuVisitor } from '../../http/guard';
import { handlePublic } from '../../http/handlers';
import { menuPage, noticePage } from './page';
import { readMenu } from './read-menu';

const CONTENT_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "img-src 'self' data:",
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  // The browser build of the app previews the menu in a frame.
  "frame-ancestors 'self'",
].join('; ');

export const menuHandler = handlePublic(routes.getMenu, async (request, { slug }) => {
  const { language, locale } = request;
  request.setHeader('content-security-policy', CONTENT_POLICY);
  try {
    return menuPage(await asMenuVisitor(request, { slug, lock: 'none' }, readMenu), { slug, language, locale });
  } catch (error) {
    // A customer gets a page, not the API's JSON.
    if (!(error instanceof Refusal)) throw error;
    request.setStatus(errorTable[error.code].status);
    return noticePage(error.code === 'not_found' ? 'unknownMenu' : 'unavailable', language);
  }
});
