import { randomUUID } from 'node:crypto';
import { PAYLOAD_SCHEMAS } from '@porchlight/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { simulate } from './schedule';
import { startSimulatedServer } from './server';

let server;
beforeAll(async () => void (server = await startSimulatedServer()));
afterAll(() => server?.stop());

/** Gives every change and attempt a new id on the way in, so that the server can tell no repeat. */
async function sendDisguised(request) {
  const { changes, ...rest } = JSON.parse(request.body ?? '{}');
  if (!changes) return server.send(request);
  const disguised = changes.map(({ entity, payload }) => ({
    id: randomUUID(),
    entity,
    payload: entity === 'attempt' ? { ...payload, id: randomUUID() } : payload,
  }));
  const reply = await server.send({
    ...request,
    body: JSON.stringify({ ...rest, changes: disguised }),
  });
  const body = JSON.parse(reply.body);
  body.results?.forEach((result, index) => (result.id = changes[index].id));
  return { ...reply, body: JSON.stringify(body) };
}

test('through every kind of fault, devices end equal to the server and no note is lost or doubled', async () => {
  const { failures, tally } = await simulate(server, { first: 1, total: 32 });
  expect(failures).toEqual([]);
  expect(Object.keys(tally)).toEqual(
    expect.arrayContaining([
      ...Object.keys(PAYLOAD_SCHEMAS).map((entity) => `saved ${entity}`),
      ...['dropped', 'repeated', 'late'].map((fault) => `request ${fault}`),
      ...['dropped', 'replaced', 'late'].map((fault) => `reply ${fault}`),
      ...['killed between writes', 'write failed', 'storage full', 'clock wrong', 'signed out'],
      ...['closed or reopened', 'reassigned', 'deleted', 'late note waiting'],
    ]),
  );
}, 240_000);

test('it fails when repeat protection is taken out', async () => {
  const { failures } = await simulate({ ...server, send: sendDisguised }, { first: 1, total: 4 });
  expect(failures).toContainEqual(expect.stringMatching(/One outcome .* exists \d+ times/));
});

test('it fails when the server acknowledges what it has not stored', async () => {
  async function send(request) {
    const { changes, ...rest } = JSON.parse(request.body ?? '{}');
    if (!changes) return server.send(request);
    const reply = await server.send({ ...request, body: JSON.stringify({ ...rest, changes: [] }) });
    const results = changes.map(({ id }) => ({ id, status: 201 }));
    return { ...reply, body: JSON.stringify({ ...JSON.parse(reply.body), results }) };
  }
  const { failures } = await simulate({ ...server, send }, { first: 1, total: 2 });
  expect(failures).toContainEqual(expect.stringMatching(/One outcome .* was lost/));
  expect(failures).toContainEqual(expect.stringMatching(/An outcome vanished/));
});

test('it fails when the feed leaves out removals', async () => {
  async function send(request) {
    const reply = await server.send(request);
    return { ...reply, body: reply.body.replace(/(?<="removed":\{"assignments":\[)[^\]]*/, '') };
  }
  const { failures } = await simulate({ ...server, send }, { first: 1, total: 4 });
  expect(failures).toContainEqual(expect.stringMatching(/differs on assignments/));
});

test('a seed replays its schedule', async () => {
  const replay = () => simulate(server, { first: 41, total: 2 });
  expect(await replay()).toEqual(await replay());
});
