import { randomUUID } from 'node:crypto';
import { runSql } from '@porchlight/dev/databases';
import { contact, ok } from '@porchlight/dev/testing';
import { startTestServer } from '@porchlight/dev/testing/testServer';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

const log: string[] = [];
let server, district;

beforeAll(async () => {
  server = await startTestServer('postgres', { logTo: { write: (line) => log.push(line) } });
  district = await server.addDistrict();
});
afterAll(() => server.stop());

test('no reply can be cached, framed or made to run a script', async () => {
  const replies = [
    district.advocate.get('/sync'),
    server.nobody.get('/sync'),
    server.nobody.get('/nowhere'),
  ];
  for (const { headers } of await Promise.all(replies)) {
    expect(headers.get('cache-control')).toBe('no-store');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('content-security-policy')).toBe(
      "default-src 'none';frame-ancestors 'none'",
    );
  }
});

test('only the public address may read replies from a browser', async () => {
  const allowed = async (origin) =>
    (await server.nobody.get('/health', undefined, { origin })).headers.get(
      'access-control-allow-origin',
    );
  expect(await allowed('http://localhost')).toBe('http://localhost');
  expect(await allowed('https://elsewhere.example')).toBeNull();
});

test('a poll that finds nothing is under 1,000 bytes with its headers', async () => {
  const { cursor } = await ok(district.advocate.get('/sync'));
  const { headers, bytes } = await district.advocate.get(`/sync?since=${cursor}`);
  const lines = ['HTTP/1.1 200 OK', ...[...headers].map((pair) => pair.join(': ')), '', bytes];
  expect(lines.join('\r\n').length).toBeLessThan(1000);
});

test.each(['ECONNREFUSED', 'EHOSTUNREACH', 'ENOTFOUND', '57P03'])(
  'a database that fails with %s is away, not faulty',
  async (code) => {
    vi.spyOn(server.context.store, 'ping').mockRejectedValueOnce(
      Object.assign(new Error(), { code }),
    );
    expect((await server.nobody.get('/health')).status).toBe(503);
  },
);

test('a body or a batch past its limit is refused', async () => {
  const tooLarge = await district.coordinator.post('/students', { address: 'x'.repeat(300_000) });
  expect([tooLarge.status, tooLarge.body.error.code]).toEqual([413, 'too_large']);

  const tooLong = await district.advocate.post('/sync', { changes: Array(201).fill({}) });
  expect([tooLong.status, tooLong.body.error.fields]).toEqual([
    422,
    { changes: 'A batch of changes can hold at most 200.' },
  ]);

  const payload = { routeId: randomUUID(), stops: Array(300_000).fill({}) };
  const { results } = await ok(
    district.advocate.post('/sync', {
      changes: [{ id: randomUUID(), entity: 'stopList', payload }],
    }),
  );
  expect(results[0].error.fields).toEqual({ stops: expect.stringContaining('at most 50') });
});

test('one user’s flood of costly calls is slowed, and a colleague’s are not', async () => {
  const points = [
    { lat: 44, lng: -123 },
    { lat: 44.1, lng: -123 },
  ];
  const ask = (user) => user.post('/geo/matrix', { points });
  for (let count = 0; count < 300; count++) await ok(ask(district.advocate));
  const refused = await ask(district.advocate);
  expect([refused.status, refused.body.error.code]).toEqual([429, 'too_often']);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await ask(district.coordinator)).status).toBe(200);
});

test('the log holds no names, notes, addresses, search text or tokens, even after a fault', async () => {
  const { advocate, coordinator } = district;
  const { id } = await district.assign({
    student: { lastName: 'Secretname', address: '1 Secretstreet' },
  });
  await ok(coordinator.get('/assignments?q=Secretsearch'));
  await coordinator.get('/Secretpath/%');
  await server.nobody.post('/auth/login', {
    email: 'secret@example.org',
    password: 'Secretpassword',
  });
  await runSql(server.databaseUrl, 'alter table attempts add check (notes::integer > 0) not valid');
  const fault = await advocate.post(
    `/assignments/${id}/attempts`,
    contact({ notes: 'Secretnote\n    at Secretplace' }),
  );

  expect(fault.status).toBe(500);
  expect(JSON.stringify(fault.body)).not.toMatch(/secret/i);
  const text = log.join('');
  expect(text).toContain('"route":"/api/assignments/:id/attempts","status":500');
  expect(text).toContain('"code":"22P02"');
  expect(text).not.toMatch(/secret/i);
  expect(text).not.toContain(advocate.accessToken);
});
