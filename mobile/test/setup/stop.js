const { rmSync } = require('node:fs');

module.exports = () => {
  globalThis.testServer.disconnect();
  rmSync(process.env.TEST_FOLDER, { recursive: true });
};
