// npm run dev [-- --lan] [-- --fresh]: the real server with stand-ins handed in, and Expo beside it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createServer } from '@porchlight/server';
import { runEntry } from '@porchlight/server/runEntry';
import closeWithGrace from 'close-with-grace';
import getPort from 'get-port';
import { openDevStore } from './devStore';
import { DEMO_DISTRICTS, DEMO_PASSWORD } from './seed/demoDistricts';
import { seedDemo } from './seed/seedDemo';

const ERROR_LEVEL = 50;

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((card) => card?.family === 'IPv4' && !card.internal);
  if (!found) throw new Error('--lan needs a network, and this computer is on none.');
  return found.address;
}

const logins = DEMO_DISTRICTS.flatMap(({ name, coordinator, advocates, newAdvocates }) => [
  `  ${name}`,
  `    Coordinator     ${coordinator.email}`,
  ...advocates.map(({ email }) => `    Advocate        ${email}`),
  ...newAdvocates.map(({ email }) => `    Empty advocate  ${email}`),
]);

await runEntry(async () => {
  const flag = { type: 'boolean', default: false } as const;
  const { lan, fresh } = parseArgs({ options: { lan: flag, fresh: flag } }).values;
  const mapFile = process.env.MAP_FILE && resolve(process.env.INIT_CWD ?? '', process.env.MAP_FILE);
  const phoneHost = lan ? lanAddress() : '127.0.0.1';
  const apiPort = await getPort({ port: Number(process.env.PORT || 3000) });
  const webPort = await getPort({ port: 8081 });
  const [webUrl, apiUrl] = [`http://localhost:${webPort}`, `http://localhost:${apiPort}`];

  const { store, kind, dataDir, isSeeded, markSeeded } = await openDevStore({
    fresh,
    map: mapFile ?? '',
  });
  const { server, context } = await createServer({
    store,
    mailer: {
      send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
    },
    settings: { publicUrl: webUrl, dataDir, trustProxy: false },
    logTo: { write: (line) => JSON.parse(line).level >= ERROR_LEVEL && console.error(line) },
  });
  if (!isSeeded) {
    console.log('Importing the map and seeding two made-up districts…');
    await seedDemo(context, mapFile || undefined);
    await markSeeded();
  }
  await server.listen({ host: lan ? '0.0.0.0' : 'localhost', port: apiPort });

  const expo = spawn(
    process.execPath,
    [
      createRequire(import.meta.url).resolve('expo/bin/cli'),
      'start',
      '--web',
      lan ? '--lan' : '--localhost',
      `--port=${webPort}`,
    ],
    {
      cwd: new URL('..', import.meta.url),
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_URL: `http://${phoneHost}:${apiPort}`,
        EXPO_PUBLIC_WEB_API_URL: apiUrl,
      },
    },
  );
  const expoExited = once(expo, 'exit');
  const stopping = closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    expo.kill('SIGINT');
    server.server.closeAllConnections();
    await Promise.all([expoExited, server.close()]);
    await store.close();
  });

  console.log(`
Porchlight is starting. The first page can take a minute to build.

  Web    ${webUrl}
  Phone  exp://${phoneHost}:${webPort}${lan ? '' : '  (a real phone needs: npm run dev -- --lan)'}
  API    ${apiUrl}/api
  Data   in ${kind}; a route to import is in dev/sample-route.csv

Test logins, all with the password ${DEMO_PASSWORD}
${logins.join('\n')}
`);
  await expoExited;
  stopping.close();
});
