import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { promisify } from 'node:util';
import {
  apiAt,
  freePort,
  newEmail,
  noAnswer,
  ok,
  REPOSITORY,
  spawnServer,
} from '@porchlight/dev/testing';
import { expect, test } from './fixtures';

test('`npm start` stops on a wrong setting, and names it', async ({ production }) => {
  const env = { ...production.env, PUBLIC_URL: 'http://porchlight.district.example' };
  const started = promisify(execFile)('npm', ['start', '--silent'], { cwd: REPOSITORY, env });
  await expect(started).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('PUBLIC_URL must use https'),
  });
});

test('a second process shares the work, and finishes a request in flight when told to stop', async ({
  production,
  district,
}) => {
  const { advocate } = district;
  const { id } = await district.assign();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const second = await spawnServer({ ...production.env, PORT: String(port) });

  const headers = {
    authorization: `Bearer ${advocate.accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const upload = request(`${url}/api/assignments/${id}/attempts`, { method: 'POST', headers });
  await once(upload, 'continue');
  const exited = second.stop();
  await expect(() => expect(apiAt(url).get('/health')).rejects.toThrow()).toPass();
  // npm passes on a signal that the server has already had from the terminal.
  void second.stop();
  const [reply] = await once(upload.end(JSON.stringify(noAnswer())), 'response');

  expect(reply.resume().statusCode).toBe(201);
  expect(await exited).toEqual([0, null]);
  expect((await ok(advocate.get(`/assignments/${id}`))).attemptCount).toBe(1);
});

test('create-user invites nobody until it knows the address to link to', async ({
  production,
  district,
}) => {
  const { coordinator, id } = district;
  const env = { ...production.env, PUBLIC_URL: '' };
  const email = newEmail('advocate');
  const args = [
    'create-user',
    `--district=${id}`,
    '--role=advocate',
    '--name=Ira',
    `--email=${email}`,
  ];
  const invited = promisify(execFile)(process.execPath, ['server/dist/admin.js', ...args], {
    cwd: REPOSITORY,
    env,
  });
  await expect(invited).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('PUBLIC_URL is required'),
  });
  expect(JSON.stringify(await ok(coordinator.get('/users')))).not.toContain(email);
});

test('create-district refuses what it would otherwise get wrong', async ({ production }) => {
  const create = (args) => production.admin(`create-district ${args}`.split(' '));
  await expect(create('--name Sample Unified --time-zone UTC')).rejects.toThrow('in quotes');
  await expect(create('--name Sample --time-zone EST')).rejects.toThrow('such as America/Chicago');
});

test('no page can be framed or made to run another site’s script', async ({ production }) => {
  for (const path of ['/', '/team']) {
    const { headers } = await fetch(production.url + path);
    expect(headers.get('content-security-policy')).toMatch(
      /script-src 'self';.*frame-ancestors 'none'/,
    );
  }
});
