module.exports = () => globalThis.testServer.disconnect();
