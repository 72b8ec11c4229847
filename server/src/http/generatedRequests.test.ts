import { ok } from '@porchlight/dev/testing';
import { ACCESS_RULES } from '@porchlight/dev/testing/accessRules';
import { takeCode } from '@porchlight/dev/testing/codes';
import { requestsFor, valueFor } from '@porchlight/dev/testing/generatedRequests';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { oneOfEverything, oneTile } from '@porchlight/dev/testing/oneOfEverything';
import { PAYLOAD_SCHEMAS } from '@porchlight/domain';
import fc from 'fast-check';
import toJsonSchema from 'joi-to-json';
import { beforeAll, expect, test, vi } from 'vitest';
import { endpoints } from '../features';

// The defences against guessing would only make these requests wait, or turn them away unread.
vi.mock('../auth/allowances', async (real) => ({ ...(await real()), spend: async () => {} }));
vi.mock('../auth/limits', async (real) => ({ ...(await real()), EVEN_REPLY_MS: 0 }));
vi.mock('@node-rs/argon2', async (real) => {
  const { hash, verify } = await real();
  return { verify, hash: (secret) => hash(secret, { memoryCost: 8, timeCost: 1 }) };
});

const RUNS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 40),
  endOnFailure: true,
};

async function busyDistrict(server, { withMap = false } = {}) {
  const district = await server.addDistrict();
  const it = await oneOfEverything(district, district.advocate, 'Sample');
  if (withMap) it.tile = await oneTile(server.context, district.id);
  const ids = {
    student: [it.student],
    assignment: [it.visit, it.tried, it.closed],
    stop: [it.visit, it.tried],
    attempt: [it.attempt],
    route: [it.route, it.draft],
    late: [it.lateNote],
    proposal: [it.proposal],
    advocate: [it.advocate, it.invited],
    user: [it.advocate, it.invited],
  };
  return { ...district, it, ids };
}

async function callsThatWork(server, { method, url }, { it, advocate }) {
  const rule = ACCESS_RULES.find(({ route }) => route === `${method} ${url}`);
  if (rule) return rule.callsFor(it, it);
  if (method === 'GET') return [[url]];
  const { email, password, refreshToken } = advocate;
  await ok(server.nobody.post('/auth/reset', { email }));
  return [[url, { email, password, refreshToken, code: await takeCode(server.mails, email) }]];
}

function expectNoFault({ status, body }) {
  expect(status).toBeLessThan(500);
  if (status >= 400)
    expect(body.error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
}

onBothStores('generated requests', (server) => {
  let description;
  beforeAll(async () => void (description = await ok(server.nobody.get('/openapi.json'))));

  let mapped;

  test.each(endpoints)('$method $url succeeds, and never answers 500', async (endpoint) => {
    const { method, url, access } = endpoint;
    const district = await (method === 'GET' || url.startsWith('/geo/')
      ? (mapped ??= busyDistrict(server, { withMap: true }))
      : busyDistrict(server));
    const { advocate, coordinator, ids } = district;
    const callers = {
      public: [server.nobody],
      staff: [advocate, coordinator],
      advocate: [advocate],
      coordinator: [coordinator],
    }[access];
    const verb = method.toLowerCase();
    const statuses = [];
    const sent = new Set();
    async function send(caller, [path, body]) {
      const key = JSON.stringify([caller, path, body]);
      if (method === 'GET' && sent.has(key)) return;
      sent.add(key);
      const reply = await callers[caller][verb](path, body);
      expectNoFault(reply);
      statuses.push(reply.status);
      const { version } = reply.body.current ?? {};
      if (reply.body.error?.code === 'version_conflict' && version !== body.version) {
        await send(caller, [path, { ...body, version }]);
      }
    }

    const operation = description.paths[`/api${url.replace(/:(\w+)/g, '{$1}')}`][verb];
    const samples = await callsThatWork(server, endpoint, district);
    const requests = requestsFor(url, operation, ids, samples);
    await fc.assert(fc.asyncProperty(fc.nat(callers.length - 1), requests, send), RUNS);
    // Last, since it may use its record up.
    await send(0, samples[0]);
    expect(Math.min(...statuses)).toBeLessThan(300);
  });

  test('no queued change can sink its batch', async () => {
    const { advocate, ids } = await busyDistrict(server);
    const change = fc.oneof(
      ...Object.entries(PAYLOAD_SCHEMAS).map(([entity, schema]) =>
        fc.record({
          id: fc.uuid(),
          entity: fc.constant(entity),
          payload: valueFor(toJsonSchema(schema, 'open-api'), '', ids),
        }),
      ),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(change, { minLength: 10, maxLength: 20 }), async (changes) => {
        const { results } = await ok(advocate.post('/sync', { changes, since: '' }));
        expect(results.map(({ id }) => id)).toEqual(changes.map(({ id }) => id));
      }),
      RUNS,
    );
  });
});
