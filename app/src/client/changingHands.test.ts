import { randomUUID } from 'node:crypto';
import { contact, noAnswer, ok } from '@porchlight/dev/testing';
import { CLOSING, DAY_MS, inTheField } from '@porchlight/dev/testing/inTheField';
import { goodSignal, heldReply, noSignal, TestPhone } from '@porchlight/dev/testing/testPhone';
import { expect, test } from 'vitest';

const { server, withVisits } = inTheField();

test('a visit moved while it was logged offline: the note reaches a coordinator, and the student leaves the phone', async () => {
  const { district, phone } = await withVisits(0);
  const student = { lastName: 'Quillfeather', address: '77 Heron Lane', lat: 38.123456, lng: -121 };
  const visit = await district.assign({ student });
  const route = await district.addRoute([visit], { started: true });
  await phone.sync();
  const details = /Quillfeather|Heron Lane|38\.123456/;
  expect(await phone.storedText()).toMatch(details);

  phone.network = noSignal;
  await phone.record(visit, contact({ notes: 'Spoke at the gate', routeId: route.id }));
  await ok(district.edit(visit, { advocateId: (await district.addUser('advocate')).id }));
  await phone.sync();

  expect(phone.queue.refused).toMatchObject([{ error: { code: 'assignment_moved' } }]);
  expect((await ok(district.coordinator.get('/late-notes'))).items).toMatchObject([
    { attempt: { notes: 'Spoke at the gate' } },
  ]);
  expect(phone.work.assignments.size).toBe(0);
  expect(phone.work.routes.get(route.id).stops).toMatchObject([{ state: 'done', withdrawn: true }]);
  expect(await phone.storedText()).not.toMatch(details);
});

test('an old assignment arrives at its new advocate with its student and earlier attempts', async () => {
  const { district, visit, phone } = await withVisits(1);
  await phone.record(
    visit,
    noAnswer({ at: new Date(Date.now() - 30 * DAY_MS).toISOString(), notes: 'Before' }),
  );
  const colleague = await district.addUser('advocate');
  const theirs = await TestPhone.signedIn(server.url, colleague);
  await ok(district.edit(visit, { advocateId: colleague.id }));
  await theirs.sync();
  expect(theirs.work.assignments.get(visit.id)).toMatchObject({
    student: visit.student,
    attempts: [{ notes: 'Before' }],
  });
});

test('a pull that lands after its user has signed out reaches neither the next user nor storage', async () => {
  const { district, phone } = await withVisits(0);
  await district.assign({ student: { lastName: 'Quillfeather' } });
  const [first, held] = [phone.client, heldReply()];
  const pull = phone.sync(held.network);
  await held.arrived;
  await first.signOut();
  phone.network = goodSignal;
  await phone.signIn((await server.addDistrict()).advocate);
  held.release();
  await pull;

  expect([phone.work.assignments.size, first.stores.work.getState().assignments.size]).toEqual([
    0, 0,
  ]);
  expect(await phone.storedText()).not.toContain('Quillfeather');
});

test('changes left pending at sign-out go up only when their author is back, in their name', async () => {
  const { district, visit, phone, onServer, notesOn } = await withVisits(1);
  phone.network = noSignal;
  await phone.record(visit, noAnswer());
  await phone.record(visit, noAnswer());
  await phone.client.signOut();
  phone.network = goodSignal;
  await phone.signIn(district.coordinator);
  expect([phone.queue.pending, await notesOn(visit)]).toEqual([[], []]);

  await phone.client.signOut();
  await phone.signIn(district.advocate);
  const theirs = { createdBy: district.advocate.id };
  expect((await onServer(visit)).attempts).toMatchObject([theirs, theirs]);
});

test('tokens left by another user’s unfinished sign-in never carry this user’s queue', async () => {
  const { district, visit, phone, notesOn } = await withVisits(1);
  phone.network = noSignal;
  await phone.record(visit, noAnswer());
  const other = await TestPhone.signedIn(server.url, district.coordinator);
  for (const [name, tokens] of other.keychain.entries) phone.keychain.entries.set(name, tokens);
  await phone.launch();
  await phone.sync();
  expect([phone.session.phase, await notesOn(visit)]).toEqual(['signedOut', []]);
});

test('a refused outcome waits in its corrected words, and not at all once voided', async () => {
  const { district, visit, phone } = await withVisits(1);
  phone.network = noSignal;
  for (const correction of [{ notes: 'Corrected' }, { voided: true }]) {
    const attemptId = randomUUID();
    await phone.record(visit, noAnswer({ id: attemptId, notes: 'Withdrawn' }));
    await phone.save('revision', {
      assignmentId: visit.id,
      attemptId,
      reason: 'Slip',
      ...correction,
    });
  }
  await ok(district.edit(visit, CLOSING));
  await phone.sync();
  expect(phone.queue.refused).toMatchObject([{ change: { payload: { notes: 'Corrected' } } }]);
});

test('a re-entry in new words is not called saved when its late note was filed meanwhile', async () => {
  const { district, visit, phone } = await withVisits(1);
  const outcome = noAnswer({ id: randomUUID(), notes: 'First' });
  await ok(district.edit(visit, CLOSING));
  await phone.record(visit, outcome);
  await ok(district.coordinator.patch(`/late-notes/${outcome.id}`, { state: 'filed' }));
  await phone.sync();
  const replaces = phone.queue.refused[0].change.id;
  await expect(
    phone.record(visit, { ...outcome, notes: 'First, and more' }, { replaces }),
  ).rejects.toMatchObject({ code: 'already_filed' });
});

test('a note that is re-entered twice and refused again waits once', async () => {
  const { district, visit, phone } = await withVisits(1);
  const outcome = noAnswer({ id: randomUUID(), notes: 'Once' });
  await ok(district.edit(visit, CLOSING));
  await phone.record(visit, outcome);
  const replaces = phone.queue.refused[0].change.id;
  await phone.record(visit, outcome, { replaces });
  await phone.record(visit, outcome, { replaces });
  expect(phone.queue.refused).toMatchObject([{ change: { payload: { notes: 'Once' } } }]);
});
