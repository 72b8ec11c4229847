import { contact, ok } from '@porchlight/dev/testing';
import { requestsFor, valueFor } from '@porchlight/dev/testing/generatedRequests';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { PAYLOAD_SCHEMAS } from '@porchlight/domain';
import fc from 'fast-check';
import toJsonSchema from 'joi-to-json';
import { beforeAll, expect, test } from 'vitest';
import { endpoints } from '../features';

const RUNS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 40),
  endOnFailure: true,
};

async function busyDistrict(server) {
  const { advocate, coordinator, assign, addRoute } = await server.addDistrict();
  const visits = [
    await assign({ student: { lat: 44, lng: -123 } }),
    await assign(),
    await assign(),
  ];
  const attempt = await ok(advocate.post(`/assignments/${visits[2].id}/attempts`, contact()));
  const routes = [await addRoute(visits.slice(0, 2), { started: true }), await addRoute([])];
  const ids = {
    student: visits.map(({ studentId }) => studentId),
    assignment: visits.map(({ id }) => id),
    stop: visits.map(({ id }) => id),
    attempt: [attempt.id],
    route: routes.map(({ id }) => id),
    advocate: [advocate.id],
    user: [advocate.id],
  };
  return { advocate, coordinator, ids };
}

function expectNoFault({ status, body }) {
  expect(status).toBeLessThan(500);
  if (status >= 400)
    expect(body.error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
}

onBothStores('generated requests', (server) => {
  let description;
  beforeAll(async () => void (description = await ok(server.nobody.get('/openapi.json'))));

  test.each(endpoints)('$method $url never answers 500', async ({ method, url, access }) => {
    const { advocate, coordinator, ids } = await busyDistrict(server);
    const callers = {
      public: [server.nobody],
      staff: [advocate, coordinator],
      advocate: [advocate],
      coordinator: [coordinator],
    }[access];
    const verb = method.toLowerCase();
    const path = `/api${url.replace(/:(\w+)/g, '{$1}')}`;
    const requests = requestsFor(path, description.paths[path][verb], ids);
    await fc.assert(
      fc.asyncProperty(fc.nat(callers.length - 1), requests, async (caller, request) => {
        expectNoFault(await callers[caller][verb](request.url, request.body));
      }),
      RUNS,
    );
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
