import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command line from the project's root, and exits if it fails. Its output goes to stderr, clear of `npm pack`. */
export function run(command, { cwd = root, env } = {}) {
  const { status } = spawnSync(command, { cwd, shell: true, stdio: ['ignore', 2, 2], env: { ...process.env, ...env } });
  if (status !== 0) process.exit(status ?? 1);
}

export const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' };
