const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async () => {
  const server = fork(require.resolve('@porchlight/dev/testing/serveDemo'), {
    execArgv: ['--import', 'tsx'],
  });
  const [demo] = await Promise.race([once(server, 'message'), once(server, 'exit')]);
  if (!demo?.url) throw new Error('The demo server did not start.');
  process.env.DEMO_SERVER = JSON.stringify(demo);
  globalThis.demoServer = server;
};
