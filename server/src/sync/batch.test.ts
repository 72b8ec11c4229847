import { randomUUID } from 'node:crypto';
import { contact, noAnswer, ok, today } from '@porchlight/dev/testing';
import { CLOSING } from '@porchlight/dev/testing/inTheField';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { MAX_BATCH_LENGTH } from '@porchlight/domain';
import { expect, test } from 'vitest';

const change = (entity, payload) => ({ id: randomUUID(), entity, payload });
const outcomeOn = ({ id, studentId }, fields = {}) =>
  change('attempt', noAnswer({ assignmentId: id, studentId, notes: 'At the door', ...fields }));
const send = async (actor, ...changes) => (await ok(actor.post('/sync', { changes }))).results;
const verdicts = async (actor, ...changes) =>
  (await send(actor, ...changes)).map(({ status, error }) =>
    status === 409 ? error.code : status,
  );
const lateNotes = async ({ coordinator }) => (await ok(coordinator.get('/late-notes'))).items;

onBothStores('queued changes', (server) => {
  async function withVisit() {
    const district = await server.addDistrict();
    const visit = await district.assign();
    const history = async () =>
      (await ok(district.coordinator.get(`/assignments/${visit.id}`))).attempts;
    return { district, advocate: district.advocate, visit, history };
  }

  test('a change whose id is not a UUID is applied once, and answered under that id', async () => {
    const { advocate, visit, history } = await withVisit();
    const outcome = { ...outcomeOn(visit), id: 'change-1' };
    await send(advocate, outcome);
    expect(await send(advocate, outcome)).toEqual([{ id: 'change-1', status: 201 }]);
    expect(await history()).toHaveLength(1);
  });

  test('a bad change holds up no other, and the reply carries the feed when asked', async () => {
    const { advocate, visit } = await withVisit();
    const { cursor } = await ok(advocate.get('/sync'));
    const changes = [
      change('nonsense', {}),
      change('attempt', 'text'),
      outcomeOn(visit, { notes: 'x'.repeat(2001) }),
      outcomeOn({ id: randomUUID() }),
      outcomeOn(visit, contact()),
    ];
    const reply = await ok(advocate.post('/sync', { changes, since: cursor }));
    expect(reply.results.map(({ status }) => status)).toEqual([422, 422, 422, 404, 201]);
    expect(reply.assignments).toMatchObject([
      { status: 'completed', attempts: [{ id: changes[4].id }] },
    ]);
    expect(await ok(advocate.post('/sync', { changes: [] }))).toEqual({ results: [] });
  });

  test('a full batch of the longest notes fits, and a longer one is refused', async () => {
    const { advocate, visit, history } = await withVisit();
    const changes = Array.from({ length: MAX_BATCH_LENGTH + 1 }, () =>
      outcomeOn(visit, { notes: '家'.repeat(2000) }),
    );
    expect((await advocate.post('/sync', { changes })).status).toBe(422);
    await send(advocate, ...changes.slice(1));
    expect(await history()).toHaveLength(MAX_BATCH_LENGTH);
  });

  test('a retry gets its first verdict, however often, whatever has happened since', async () => {
    const { district, advocate, visit, history } = await withVisit();
    const [inTime, late] = [outcomeOn(visit), outcomeOn(visit)];
    await Promise.all([1, 2, 3].map(() => send(advocate, inTime, inTime)));
    await ok(district.edit(visit, CLOSING));
    const first = await send(advocate, inTime, late);
    expect(first.map(({ status }) => status)).toEqual([201, 409]);
    await ok(district.edit(visit, { status: 'assigned' }));
    expect(await send(advocate, inTime, late)).toEqual(first);
    expect([(await history()).length, (await lateNotes(district)).length]).toEqual([1, 1]);
  });

  test('a record sent again under a new change id is stored and audited once', async () => {
    const { district, advocate, visit } = await withVisit();
    const [id, revisionId] = [randomUUID(), randomUUID()];
    const changes = () => [
      change('route', { id, name: 'Monday', date: today() }),
      outcomeOn(visit, { id }),
      change('revision', {
        id: revisionId,
        assignmentId: visit.id,
        attemptId: id,
        reason: 'Slip',
        notes: 'New',
      }),
    ];
    expect(await verdicts(advocate, ...changes(), ...changes())).toEqual(Array(6).fill(201));
    await ok(district.edit(visit, { advocateId: (await district.addUser('advocate')).id }));
    expect(await verdicts(advocate, ...changes())).toEqual([201, 201, 201]);
    const { audit } = server.context.store.scoped({ districtId: district.id });
    expect(await audit.count({ actorId: advocate.id, action: { not: 'session.sign_in' } })).toBe(3);
  });

  test.each([
    ['assignment_closed', (district, visit) => district.edit(visit, CLOSING)],
    ['assignment_deleted', (district, { id }) => district.coordinator.delete(`/assignments/${id}`)],
    [
      'assignment_moved',
      async (district, visit) =>
        district.edit(visit, { advocateId: (await district.addUser('advocate')).id }),
    ],
    [
      'student_changed',
      async (district, visit) =>
        district.edit(visit, { studentId: (await district.addStudent()).id }),
    ],
  ])(
    '%s: the outcome is set aside, queued or sent singly, and its stop was still visited',
    async (cause, meanwhile) => {
      const { district, advocate, visit } = await withVisit();
      const route = await district.addRoute([visit], { started: true });
      await ok(meanwhile(district, visit));

      expect(await verdicts(advocate, outcomeOn(visit, { routeId: route.id }))).toEqual([cause]);
      const single = await advocate.post(
        `/assignments/${visit.id}/attempts`,
        outcomeOn(visit).payload,
      );
      const isStillTheirs = ['assignment_closed', 'student_changed'].includes(cause);
      expect([single.status, 'current' in single.body]).toEqual([409, isStillTheirs]);
      const note = { cause, studentId: visit.studentId, attempt: { notes: 'At the door' } };
      expect(await lateNotes(district)).toMatchObject([note, note]);
      expect((await ok(advocate.get(`/routes/${route.id}`))).stops).toMatchObject([
        { state: 'done' },
      ]);
    },
  );

  test('an edited due date or a missing route refuses no outcome', async () => {
    const { district, advocate, visit } = await withVisit();
    await ok(district.edit(visit, { dueDate: '2030-01-01' }));
    expect(await verdicts(advocate, outcomeOn(visit, { routeId: randomUUID() }))).toEqual([201]);
  });

  test('a correction follows its attempt into the late notes, and out again at a re-entry', async () => {
    const { district, advocate, visit, history } = await withVisit();
    await ok(district.edit(visit, CLOSING));
    const late = outcomeOn(visit);
    const correction = change('revision', {
      assignmentId: visit.id,
      attemptId: late.id,
      reason: 'Slip',
      notes: 'At the gate',
    });
    expect(await verdicts(advocate, late, correction)).toEqual(['assignment_closed', 201]);
    expect(await lateNotes(district)).toMatchObject([{ attempt: { notes: 'At the gate' } }]);

    await ok(district.edit(visit, { status: 'assigned' }));
    await send(advocate, outcomeOn(visit, { id: late.id, notes: 'On the porch' }));
    const revisions = ['At the door', 'At the gate'].map((notes) => ({ before: { notes } }));
    expect(await history()).toMatchObject([{ notes: 'On the porch', revisions }]);
  });

  test('a late note exists once, whether it is re-entered or filed, and added words are not dropped', async () => {
    const { district, advocate, visit, history } = await withVisit();
    await ok(district.edit(visit, CLOSING));
    const [reentered, filed] = await send(advocate, outcomeOn(visit), outcomeOn(visit));
    await ok(district.edit(visit, { status: 'assigned' }));
    await ok(district.coordinator.patch(`/late-notes/${filed.id}`, { state: 'filed' }));
    const again = [{ id: reentered.id }, { id: filed.id }, { id: filed.id, notes: 'And more' }];
    expect(await verdicts(advocate, ...again.map((fields) => outcomeOn(visit, fields)))).toEqual([
      201,
      201,
      'already_filed',
    ]);
    expect([(await history()).length, await lateNotes(district)]).toEqual([2, []]);
  });

  test('other people’s ids are not found, change nothing and raise no late note', async () => {
    const { district, advocate, visit } = await withVisit();
    const { id: routeId, version } = await district.addRoute([visit]);
    const sent = outcomeOn(visit);
    await send(advocate, sent);
    const records = async () => {
      const { assignments, routes } = await ok(advocate.get('/sync'));
      return { assignments, routes };
    };
    const before = await records();
    const assignmentId = visit.id;

    for (const stranger of [
      await district.addUser('advocate'),
      (await server.addDistrict()).advocate,
    ]) {
      const own = await ok(stranger.post('/routes', { name: 'Own', date: today() }));
      const changes = [
        sent,
        change('revision', { assignmentId, attemptId: sent.id, reason: 'Slip', voided: true }),
        change('pin', { assignmentId, address: visit.student.address, lat: 1, lng: 1 }),
        change('proposal', { assignmentId, address: '1 New Street' }),
        change('addedStops', { routeId: own.id, stops: [{ assignmentId }] }),
        change('routeDetails', { routeId, version, name: 'Mine' }),
        change('routeState', { routeId, state: 'in_progress' }),
        change('stopList', { routeId, version, stops: [] }),
        change('stop', { routeId, assignmentId, state: 'skipped' }),
        change('routeDeletion', { routeId }),
      ];
      expect(await verdicts(stranger, ...changes)).toEqual(changes.map(() => 404));
      await send(stranger, change('route', { id: routeId, name: 'Mine', date: today() }));
    }
    const otherStudent = { studentId: (await district.addStudent()).id };
    expect(await verdicts(advocate, outcomeOn(visit, otherStudent))).toEqual(['wrong_student']);
    expect([await records(), await lateNotes(district)]).toEqual([before, []]);
  });
});
