import { randomUUID } from 'node:crypto';
import { contact, noAnswer, ok } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { beforeAll, expect, test } from 'vitest';

onBothStores('attempts and their revisions', (server) => {
  let district, advocate, coordinator, colleague, outsider;
  beforeAll(async () => {
    district = await server.addDistrict();
    ({ advocate, coordinator } = district);
    colleague = await district.addUser('advocate');
    outsider = (await server.addDistrict()).coordinator;
  });

  const record = (visit, outcome, by = advocate) =>
    by.post(`/assignments/${visit.id}/attempts`, outcome);
  const read = (visit) => ok(coordinator.get(`/assignments/${visit.id}`));
  const revise = ({ assignmentId, id }, changes, by = advocate) =>
    by.post(`/assignments/${assignmentId}/attempts/${id}/revisions`, {
      reason: 'A slip',
      ...changes,
    });

  async function completed() {
    const visit = await district.assign();
    return { visit, attempt: await ok(record(visit, contact({ notes: 'First' }))) };
  }

  test.each([
    ['personContacted', contact({ personContacted: '' })],
    ['absenceReason', contact({ absenceReason: 'weather' })],
    ['contactMade', noAnswer({ contactMade: null })],
    ['notes', noAnswer({ notes: 'x'.repeat(2001) })],
    ['at', noAnswer({ at: '2025-02-30T10:00:00Z' })],
    ['followUpDate', noAnswer({ followUp: true, followUpDate: 'soon' })],
  ])('a bad %s is refused by name', async (name, outcome) => {
    const { status, body } = await record(await district.assign(), outcome);
    expect([status, Object.keys(body.error.fields)]).toEqual([422, [name]]);
  });

  test('takes a null id, a reason with its space, and an attempt sent back whole', async () => {
    const attempt = await ok(
      record(await district.assign(), contact({ id: null, absenceReason: 'family care' })),
    );
    await ok(revise(attempt, { ...attempt, notes: 'Second' }));
    expect(await ok(revise(attempt, { ...attempt, notes: 'Third' }))).toMatchObject({
      absenceReason: 'family_care',
      notes: 'Third',
    });
  });

  test('nobody records or revises outside their own work', async () => {
    const { visit, attempt } = await completed();
    const theirs = await district.assign({ advocateId: colleague.id });
    const replies = await Promise.all([
      ...[colleague, outsider].flatMap((by) => [
        record(visit, noAnswer(), by),
        revise(attempt, { voided: true }, by),
      ]),
      revise({ ...attempt, assignmentId: theirs.id }, { voided: true }, colleague),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
    expect((await record(theirs, noAnswer({ id: attempt.id }), colleague)).status).toBe(409);
    expect((await read(visit)).attempts).toEqual([attempt]);
  });

  test('an outcome sent twice at once exists once, exactly as written', async () => {
    const visit = await district.assign();
    const outcome = contact({
      id: randomUUID(),
      notes: `=1+1 <b>Nguyễn</b> '; --\n🙂 `,
      followUp: true,
      followUpDate: '2031-01-05',
    });
    const replies = await Promise.all([record(visit, outcome), record(visit, outcome)]);
    expect(replies.map(({ status }) => status)).toEqual([201, 201]);
    expect(await read(visit)).toMatchObject({
      status: 'completed',
      followUpDate: '2031-01-05',
      attempts: [{ ...outcome, createdBy: advocate.id, clockSuspect: false }],
    });
  });

  test('a call about a visit is not an arrival at its door', async () => {
    const visit = await district.assign();
    const route = await district.addRoute([visit], { started: true });
    const stop = async () => (await ok(advocate.get(`/routes/${route.id}`))).stops[0];
    await ok(record(visit, noAnswer({ byPhone: true, result: 'voicemail' })));
    expect(await stop()).toMatchObject({ state: 'pending' });
    expect(await ok(record(visit, contact({ byPhone: true })))).toMatchObject({ byPhone: true });
    expect(await stop()).toMatchObject({ state: 'done', arrivedAt: null });
  });

  test('a correction needs a reason, keeps the earlier version and is safe to repeat', async () => {
    const { attempt } = await completed();
    expect((await revise(attempt, { notes: 'Second', reason: ' ' })).status).toBe(422);
    const correction = { id: randomUUID(), notes: 'Second' };
    await ok(revise(attempt, correction));
    expect(await ok(revise(attempt, correction))).toMatchObject({
      ...attempt,
      notes: 'Second',
      revisions: [{ by: advocate.id, reason: 'A slip', before: { notes: 'First' } }],
    });
  });

  test('voiding the only contact returns the record to Assigned, and still bars deleting it', async () => {
    const { visit, attempt } = await completed();
    await ok(revise(attempt, { voided: true }));
    expect(await read(visit)).toMatchObject({
      status: 'assigned',
      attemptCount: 0,
      attempts: [{ voided: true, notes: 'First' }],
    });
    expect((await coordinator.delete(`/assignments/${visit.id}`)).status).toBe(409);
  });

  test('after a close only a coordinator corrects', async () => {
    const { visit, attempt } = await completed();
    await ok(district.edit(visit, { status: 'completed_closed' }));
    expect(await revise(attempt, { notes: 'Late' })).toMatchObject({
      status: 409,
      body: { current: { id: visit.id } },
    });
    expect((await ok(revise(attempt, { notes: 'Checked' }, coordinator))).notes).toBe('Checked');
  });

  test('the next holder cannot correct what another advocate wrote', async () => {
    const { visit, attempt } = await completed();
    await ok(district.edit(visit, { advocateId: colleague.id }));
    expect((await revise(attempt, { notes: 'Mine' }, colleague)).status).toBe(403);
  });
});
