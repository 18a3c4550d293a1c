// npm runs this to pack the project and to install it from git, where dist/ must be built. It also runs it after
// an install in a clone, where a build would only be a wait.
import { existsSync, realpathSync } from 'node:fs';
import { join, sep } from 'node:path';
import { root, run } from './run.mjs';
import { markToolsCurrent } from './tools-stamp.mjs';

const { npm_command: command, INIT_CWD: calledFrom = '.', npm_config_global: isGlobal } = process.env;
const isCalledInClone = (realpathSync(calledFrom) + sep).startsWith(root);
const installsClone = ['ci', 'install'].includes(command) && isCalledInClone && isGlobal !== 'true';

if (!installsClone) run('node scripts/install.mjs && node scripts/build.mjs');
else if (existsSync(join(root, 'node_modules/vitest'))) markToolsCurrent();
