import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { apiAt, newEmail, signInAt, TEST_PASSWORD, TEST_TIME_ZONE } from './actor';
import { startMailbox } from './mailbox';
import { freePort, scratchDatabase, scratchFolder } from './scratch';
import { staffedDistrict } from './testDistrict';

export const REPOSITORY = fileURLToPath(new URL('../../..', import.meta.url));

/** What `npm start` runs, as a process of its own. It resolves once the server listens. */
export async function spawnServer(env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    cwd: REPOSITORY,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  await new Promise((listening, failed) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('listening')) listening(line);
      if (line.includes('"level":50')) console.error(line);
    });
    exited.then(() => failed(new Error('The server did not start. Has `npm run build` run?')));
  });
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => child.kill(signal) && exited;
  return { pid: child.pid, stop };
}

/** The production build on a database, a data folder and an SMTP server of its own. */
export async function startProduction(onDatabase?: { url: string; drop: () => Promise<unknown> }) {
  const [database, folder, mailbox, port] = await Promise.all([
    onDatabase ?? scratchDatabase(),
    scratchFolder(),
    startMailbox(),
    freePort(),
  ]);
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Porchlight <porchlight@example.org>',
    DATA_DIR: folder.path,
  };
  const server = await spawnServer(env);

  async function runNode(args: string[], input = '') {
    const running = promisify(execFile)(process.execPath, args, { cwd: REPOSITORY, env });
    running.child.stdin.end(input);
    return JSON.parse((await running).stdout);
  }
  const admin = (args: string[], input?: string) =>
    runNode(['server/dist/admin.js', ...args], input);

  async function addDistrict() {
    const { id } = await admin([
      'create-district',
      '--name',
      'Sample Unified',
      '--time-zone',
      TEST_TIME_ZONE,
    ]);
    return staffedDistrict(id, async (role, name = 'Robin Sample') => {
      const email = newEmail(role);
      const person = [`--role=${role}`, `--email=${email}`, `--name=${name}`];
      await admin(
        ['create-user', `--district=${id}`, ...person, '--password-stdin'],
        TEST_PASSWORD,
      );
      return signInAt(url, email);
    });
  }

  /** Adds the two made-up districts of `npm run dev`, and returns their logins. */
  const seedDemo = () => runNode(['--import', 'tsx', 'dev/src/testing/seedDemoDatabase.ts']);

  async function stop() {
    await server.stop();
    await Promise.all([database.drop(), folder.remove(), mailbox.stop()]);
  }
  return {
    url,
    env,
    pid: server.pid,
    mailbox,
    nobody: apiAt(url),
    admin,
    addDistrict,
    seedDemo,
    stop,
  };
}

export type Production = Awaited<ReturnType<typeof startProduction>>;
