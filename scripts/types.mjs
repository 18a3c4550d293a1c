// The native compiler, by its path: typescript-eslint needs the older one, whose command has the same name.
import { run } from './run.mjs';

for (const project of ['core', 'server', 'server/menu-page', 'mobile', 'bench'])
  run(`node node_modules/typescript-native/bin/tsc -p ${project}`);
