import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { browserAppFolder, menuPageFolder } from '../paths';

const open = { config: { access: 'public' } } as const;

export async function serveBrowserApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: browserAppFolder,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  for (const path of ['/', '/app']) app.get(path, open, (_, reply) => reply.redirect('/app/'));
  for (const file of ['menu.js', 'menu.css'])
    app.get(`/menu-page/${file}`, open, (_, reply) => reply.sendFile(file, menuPageFolder, { maxAge: 0 }));
  app.get<{ Params: { '*': string } }>('/app/*', open, (request, reply) => {
    const file = request.params['*'];
    // These folders' files are named by their content.
    if (/^(_expo|assets)\//.test(file))
      return reply.sendFile(file, { maxAge: '1y', immutable: true, dotfiles: 'allow' });
    return reply.sendFile(file === 'favicon.ico' ? file : 'index.html', { maxAge: 0 });
  });
}
