import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { root } from './run.mjs';

/** Bundles the server with core into `folder`, beside its migrations and the menu's script. Returns the command's path. */
export async function bundleServer(folder) {
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  mkdirSync(folder, { recursive: true });
  for (const entry of readdirSync(folder).filter((name) => name !== 'app'))
    rmSync(join(folder, entry), { recursive: true });
  await build({
    entryPoints: { backoffice: join(root, 'server/src/main.ts') },
    outdir: folder,
    bundle: true,
    // Keeps the embedded database in a file of its own, which a server on PostgreSQL never loads.
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
  });
  await build({
    entryPoints: ['menu.ts', 'menu.css'].map((file) => join(root, 'server/menu-page', file)),
    outdir: join(folder, 'menu-page'),
    bundle: true,
    minify: true,
    target: 'es2020',
  });
  cpSync(join(root, 'server/migrations'), join(folder, 'migrations'), { recursive: true });
  return join(folder, 'backoffice.js');
}
