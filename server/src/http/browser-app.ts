import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { browserAppFolder } from '../paths';

const open = { config: { access: 'public' } } as const;

export async function serveBrowserApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { root: browserAppFolder, serve: false, suppressWarning: true });
  for (const path of ['/', '/app']) app.get(path, open, (_, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', open, (request, reply) => {
    const file = request.params['*'];
    // These folders' files are named by their content.
    if (/^(_expo|assets)\//.test(file))
      return reply.sendFile(file, { maxAge: '1y', immutable: true, dotfiles: 'allow' });
    return reply.sendFile(file === 'favicon.ico' ? file : 'index.html', { maxAge: 0 });
  });
}
