import { randomUUID } from 'node:crypto';
import { contact, ok } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { LATE_NOTE_CAUSES } from '@porchlight/domain';
import { beforeAll, expect, test } from 'vitest';

onBothStores('late notes', (server) => {
  let district, advocate, coordinator;
  beforeAll(async () => {
    district = await server.addDistrict();
    ({ advocate, coordinator } = district);
  });

  const close = (visit) =>
    district.edit(visit, { status: 'pending_closed', closeNote: 'Family left town' });
  const read = (visit) => ok(coordinator.get(`/assignments/${visit.id}`));
  const decide = (note, decision, by = coordinator) => by.patch(`/late-notes/${note.id}`, decision);
  const listed = async ({ id }, state = 'waiting') =>
    (await ok(coordinator.get(`/late-notes?state=${state}`))).items.find((note) => note.id === id);

  async function send(payload) {
    const changes = [{ id: randomUUID(), entity: 'attempt', payload }];
    return (await ok(advocate.post('/sync', { changes }))).results[0];
  }

  /** An outcome that arrives after `meanwhile` has happened to its visit. */
  async function arriveLate(meanwhile) {
    const visit = await district.assign();
    await ok(meanwhile(visit));
    const outcome = contact({
      id: randomUUID(),
      assignmentId: visit.id,
      studentId: visit.studentId,
      notes: 'Back on Monday',
    });
    expect(LATE_NOTE_CAUSES).toHaveProperty((await send(outcome)).error.code);
    return { visit, outcome, note: await listed(outcome) };
  }

  test('only the district’s coordinators see or decide one', async () => {
    const { note } = await arriveLate(close);
    const other = await server.addDistrict();
    expect((await advocate.get('/late-notes')).status).toBe(403);
    expect((await decide(note, { state: 'filed' }, advocate)).status).toBe(403);
    expect((await decide(note, { state: 'filed' }, other.coordinator)).status).toBe(404);
    expect(
      (await decide(note, { state: 'filed', assignmentId: (await other.assign()).id })).status,
    ).toBe(404);
    expect((await ok(other.coordinator.get('/late-notes'))).items).toEqual([]);
    expect(await listed(note)).toEqual(note);
  });

  test('filing keeps its id, author and times, once, and the record stays closed', async () => {
    const { visit, note } = await arriveLate(close);
    expect(note).toMatchObject({
      student: { id: visit.studentId },
      attempt: { createdBy: advocate.id },
    });
    await Promise.all([1, 2].map(() => ok(decide(note, { state: 'filed' }))));
    expect(await read(visit)).toMatchObject({ status: 'pending_closed', attempts: [note.attempt] });
    expect(await listed(note)).toBeUndefined();
    expect((await decide(note, { state: 'dismissed' })).status).toBe(409);
    expect((await ok(district.edit(visit, { status: 'assigned' }))).status).toBe('completed');
  });

  test('a contact filed on reassigned work completes it, and ends the new holder’s stop', async () => {
    const colleague = await district.addUser('advocate');
    const { visit, note } = await arriveLate((held) =>
      district.edit(held, { advocateId: colleague.id }),
    );
    await district.addRoute([visit], { by: colleague });
    const { cursor } = await ok(colleague.get('/sync'));
    await ok(decide(note, { state: 'filed' }));
    expect(await ok(colleague.get(`/sync?since=${cursor}`))).toMatchObject({
      assignments: [{ id: visit.id, status: 'completed' }],
      routes: [{ stops: [{ state: 'done', arrivedAt: null }] }],
    });
  });

  test.each([
    ['was deleted', (visit) => coordinator.delete(`/assignments/${visit.id}`)],
    [
      'is now another child’s',
      async (visit) => district.edit(visit, { studentId: (await district.addStudent()).id }),
    ],
  ])('when its assignment %s, it can be filed only on the same student’s', async (_, meanwhile) => {
    const { visit, note } = await arriveLate(meanwhile);
    expect(note).toMatchObject({ studentId: visit.studentId, assignments: [] });
    expect((await decide(note, { state: 'filed' })).status).toBe(409);
    expect(
      (await decide(note, { state: 'filed', assignmentId: (await district.assign()).id })).status,
    ).toBe(409);

    const next = await district.assign({ studentId: visit.studentId });
    expect((await listed(note)).assignments).toMatchObject([{ id: next.id }]);
    await ok(decide(note, { state: 'filed', assignmentId: next.id }));
    expect((await read(next)).attempts).toEqual([{ ...note.attempt, assignmentId: next.id }]);
  });

  test('a dismissed note is kept, and can still be filed', async () => {
    const { visit, note } = await arriveLate(close);
    await ok(decide(note, { state: 'dismissed' }));
    expect(await listed(note)).toBeUndefined();
    expect((await listed(note, 'dismissed')).attempt).toEqual(note.attempt);
    expect((await read(visit)).attempts).toEqual([]);
    await ok(decide(note, { state: 'filed' }));
    expect((await read(visit)).attempts).toEqual([note.attempt]);
  });

  test('one that is both re-entered and filed exists once', async () => {
    const { visit, outcome, note } = await arriveLate(close);
    await ok(district.edit(visit, { status: 'assigned' }));
    expect((await send({ ...outcome, notes: 'Back on Tuesday' })).status).toBe(201);
    await ok(decide(note, { state: 'filed' }));
    expect((await read(visit)).attempts).toMatchObject([{ id: note.id, notes: 'Back on Tuesday' }]);
  });

  test('pages hold each note once, as many as are counted', async () => {
    await Promise.all([1, 2, 3].map(() => arriveLate(close)));
    const ids = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ok(coordinator.get(`/late-notes?limit=2&cursor=${cursor}`));
      ids.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    const { lateNotes } = await ok(coordinator.get('/review'));
    expect(lateNotes).toBeGreaterThan(2);
    expect([ids.length, new Set(ids).size]).toEqual([lateNotes, lateNotes]);
  });
});
