// Builds dist/: the server with core, its migrations, and the app for browsers.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { bundleServer } from './bundle-server.mjs';
import { compressFolder } from './compress.mjs';
import { expoEnvironment, root, run } from './run.mjs';

const inRoot = (path) => join(root, path);
const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN ?? '';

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
  const digest = createHash('sha256').update(sentryDsn);
  for (const file of ['package-lock.json', ...files.sort()]) {
    if (statSync(inRoot(file)).isFile()) digest.update(file).update(readFileSync(inRoot(file)));
  }
  return digest.digest('hex');
}

await bundleServer(inRoot('dist'));
await compressFolder(inRoot('dist/menu-page'));

// The server's content policy takes Sentry's origin from this record.
const recordFile = inRoot('dist/app/build.json');
const previous = existsSync(recordFile) ? JSON.parse(readFileSync(recordFile, 'utf8')) : {};
const record = { sources: digestOfAppSources(), sentryOrigin: sentryDsn ? new URL(sentryDsn).origin : undefined };

// The app takes a minute to build, so it is built only when its sources have changed.
if (previous.sources !== record.sources) {
  // Metro's cache keeps the DSN of an earlier build.
  const clear = record.sentryOrigin || previous.sentryOrigin ? '--clear' : '';
  run(`npx expo export --platform web --output-dir ../dist/app ${clear}`, {
    cwd: inRoot('mobile'),
    // The browser build calls the server that serves it, whatever address is set for phones.
    env: { ...expoEnvironment, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: undefined },
  });
  await compressFolder(inRoot('dist/app'));
  writeFileSync(recordFile, JSON.stringify(record));
}
