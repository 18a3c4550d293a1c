const { fork } = require('node:child_process');
const { mkdtempSync, readFileSync } = require('node:fs');
const { tmpdir } = require('node:os');

// PGlite crashes inside Jest, so the server has a process of its own.
const startServer = () =>
  new Promise((resolve, reject) => {
    globalThis.testServer = fork(require.resolve('../../../server/test/support/serve-in-memory.ts'), {
      execArgv: ['--import', 'tsx'],
    })
      .once('exit', () => reject(new Error('The test server did not start')))
      .once('message', resolve);
  });

/** The app's classes as Metro compiles them for a phone. Without them, NativeWind does nothing under Jest. */
async function compileStyles() {
  process.env.NATIVEWIND_OS = 'ios';
  const tailwind = require('tailwindcss')(require('../../tailwind.config'));
  const from = require.resolve('../../src/theme/global.css');
  const { css } = await require('postcss')([tailwind]).process(readFileSync(from), { from });
  const options = { ...require('nativewind/dist/metro/common').cssToReactNativeRuntimeOptions, inlineRem: 16 };
  return require('react-native-css-interop/dist/css-to-rn').cssToReactNativeRuntime(css, options);
}

module.exports = async () => {
  const [origin, styles] = await Promise.all([startServer(), compileStyles()]);
  Object.assign(process.env, {
    TEST_SERVER_ORIGIN: origin,
    TEST_STYLES: JSON.stringify(styles),
    TEST_FOLDER: mkdtempSync(`${tmpdir()}/phone-`),
  });
};
