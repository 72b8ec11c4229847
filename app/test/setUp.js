const { execFile, fork } = require('node:child_process');
const { once } = require('node:events');
const { promisify } = require('node:util');

async function startDemoServer() {
  const server = fork(require.resolve('@porchlight/dev/testing/serveDemo'), {
    execArgv: ['--import', 'tsx'],
  });
  const [demo] = await Promise.race([once(server, 'message'), once(server, 'exit')]);
  if (!demo?.url) throw new Error('The demo server did not start.');
  process.env.DEMO_SERVER = JSON.stringify(demo);
  globalThis.demoServer = server;
}

/** As Metro has Tailwind do for a phone's bundle. */
async function compileStyles(platform) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    { cwd: `${__dirname}/..`, env: { ...process.env, NATIVEWIND_OS: platform } },
  );
  process.env[`STYLES_${platform}`] = stdout;
}

module.exports = () =>
  Promise.all([startDemoServer(), compileStyles('ios'), compileStyles('android')]);
