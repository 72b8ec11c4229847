module.exports = async () => globalThis.demoServer.disconnect();
