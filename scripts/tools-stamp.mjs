import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './run.mjs';

const stamp = join(root, 'node_modules/.lockfile-digest');
const digest = createHash('sha256')
  .update(readFileSync(join(root, 'package-lock.json')))
  .digest('hex');

// `npm prune --omit=dev` removes the tools and leaves the stamp.
export const toolsAreCurrent = () =>
  existsSync(join(root, 'node_modules/esbuild')) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest;

export const markToolsCurrent = () => writeFileSync(stamp, digest);
