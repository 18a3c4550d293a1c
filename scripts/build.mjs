// Builds dist/: the server with core in one file, its migrations, the public menu's script, and the app for browsers.
import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { expoEnvironment, root, run } from './run.mjs';

const inRoot = (path) => join(root, path);
const { dependencies } = JSON.parse(readFileSync(inRoot('package.json'), 'utf8'));

await build({
  entryPoints: [inRoot('server/src/main.ts')],
  outfile: inRoot('dist/backoffice.js'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
});
await build({
  entryPoints: ['menu.ts', 'menu.css'].map((file) => inRoot(`server/menu-page/${file}`)),
  outdir: inRoot('dist/menu-page'),
  bundle: true,
  minify: true,
  target: 'es2020',
});
rmSync(inRoot('dist/migrations'), { recursive: true, force: true });
cpSync(inRoot('server/migrations'), inRoot('dist/migrations'), { recursive: true });

function digestOfAppSources() {
  const folders = [
    ['mobile', false],
    ['mobile/src', true],
    ['mobile/assets', true],
    ['core/src', true],
  ];
  const files = folders.flatMap(([folder, recursive]) =>
    readdirSync(inRoot(folder), { recursive }).map((file) => join(folder, file)),
  );
  const digest = createHash('sha256').update(process.env.EXPO_PUBLIC_SENTRY_DSN ?? '');
  for (const file of ['package-lock.json', ...files.sort()]) {
    if (statSync(inRoot(file)).isFile()) digest.update(file).update(readFileSync(inRoot(file)));
  }
  return digest.digest('hex');
}

// The app takes a minute to build, so it is built only when its sources have changed.
const stamp = inRoot('dist/app/.sources');
const digest = digestOfAppSources();
if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== digest) {
  run('npx expo export --platform web --output-dir ../dist/app', { cwd: inRoot('mobile'), env: expoEnvironment });
  writeFileSync(stamp, digest);
}
