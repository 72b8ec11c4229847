import { randomUUID } from 'node:crypto';
import { noAnswer, ok } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { expect, test } from 'vitest';
import { authenticate } from '../auth/authenticate';
import { applyNow, applyQueued } from './batch';

onBothStores('requests that are committed together', (server) => {
  test('each keeps to its own scope, author and verdict', async () => {
    const { context } = server;
    const district = await server.addDistrict();
    const colleague = await district.addUser('advocate');
    const ours = await district.assign();
    const theirs = await district.assign({ studentId: ours.studentId, advocateId: colleague.id });
    const route = await district.addRoute([]);
    const [us, them] = await Promise.all(
      [district.advocate, colleague].map(({ accessToken }) =>
        authenticate(context, `Bearer ${accessToken}`),
      ),
    );
    const batch = (entity, payload) => ({ changes: [{ id: randomUUID(), entity, payload }] });
    const outcome = batch('attempt', noAnswer({ assignmentId: ours.id }));

    const [halfValid, ...replies] = await Promise.all([
      applyNow(context, us, [
        {
          entity: 'routeDetails',
          payload: { routeId: route.id, version: route.version, name: 'Renamed' },
        },
        { entity: 'routeState', payload: { routeId: route.id, state: 'completed' } },
      ]).catch((refusal) => refusal),
      applyQueued(context, us, outcome),
      applyQueued(context, us, outcome),
      applyQueued(context, them, batch('attempt', noAnswer({ assignmentId: ours.id }))),
      applyQueued(context, us, batch('proposal', { assignmentId: ours.id, address: '1 New Road' })),
      applyQueued(
        context,
        them,
        batch('proposal', { assignmentId: theirs.id, address: '2 New Road' }),
      ),
    ]);

    expect(new Set(replies.map((reply) => reply.district.counter)).size).toBe(1);
    expect(replies.map(({ results }) => results[0].status)).toEqual([201, 201, 404, 201, 201]);
    expect(halfValid.status).toBe(409);
    expect((await ok(district.advocate.get(`/routes/${route.id}`))).name).toBe(route.name);
    const { attempts, student } = await ok(district.advocate.get(`/assignments/${ours.id}`));
    expect(attempts).toHaveLength(1);
    expect(student.proposals.map(({ by }) => by)).toEqual([us.user.id, them.user.id]);
    const entries = await context.store.scoped(us.scope).audit.find({ action: 'student.propose' });
    expect(new Set(entries.map(({ actorId }) => actorId))).toEqual(
      new Set([us.user.id, them.user.id]),
    );
  });
});
