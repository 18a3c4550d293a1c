import { gunzipSync } from 'node:zlib';
import { errorTable, Refusal, routes } from '@backoffice/core';
import { negotiate } from '@fastify/accept-negotiator';
import type { MenuContext } from '../../http/context';
import { asMenuVisitor } from '../../http/guard';
import { handlePublic } from '../../http/handlers';
import { menuPage, noticePage, type MenuView } from './page';
import { cachedPage } from './page-cache';
import { admitsToPreview } from './preview';
import { readHeading, readPart } from './read-menu';
import { sharedReader } from './shared-read';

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

/** The version and the part are read in one snapshot, so a cached page is never older than its version. */
async function gzippedPage(context: MenuContext, view: MenuView): Promise<Buffer> {
  const heading = await readHeading(context);
  // A store that takes no online orders has not published its catalog.
  const showsProducts = heading.takesOrders || view.preview !== undefined;
  return cachedPage({ heading, view }, async () =>
    menuPage(heading, showsProducts ? await readPart(context, view.startAt) : undefined, view),
  );
}

const readTogether = sharedReader<Buffer>();

export const menuHandler = handlePublic(routes.getMenu, async (request, { slug, startAt, preview: pass }) => {
  const { language, locale } = request;
  request.setHeader('content-security-policy', CONTENT_POLICY);
  try {
    const preview = pass && (await admitsToPreview(request, slug, pass)) ? pass : undefined;
    const view = { slug, language, locale, startAt, preview };
    const page = await readTogether(view, () =>
      asMenuVisitor(request, { slug, lock: 'none' }, (context) => gzippedPage(context, view)),
    );
    if (negotiate(request.acceptEncoding ?? '', ['gzip']) !== 'gzip') return gunzipSync(page);
    request.setHeader('content-encoding', 'gzip');
    return page;
  } catch (error) {
    // A customer gets a page, not the API's JSON.
    if (!(error instanceof Refusal)) throw error;
    request.setStatus(errorTable[error.code].status);
    return noticePage(error.code === 'not_found' ? 'unknownMenu' : 'unavailable', language);
  }
});
