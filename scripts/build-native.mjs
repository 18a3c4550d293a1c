// Bundles the app's JavaScript for iOS and Android into mobile/dist/.
import { join } from 'node:path';
import { expoEnvironment, root, run } from './run.mjs';

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
run(`npx expo export --platform ios --platform android ${bytecode}`, {
  cwd: join(root, 'mobile'),
  env: expoEnvironment,
});
