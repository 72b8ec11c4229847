import { randomUUID } from 'node:crypto';
import { noAnswer, ok } from '@porchlight/dev/testing';
import { inTheField } from '@porchlight/dev/testing/inTheField';
import { noSignal } from '@porchlight/dev/testing/testPhone';
import { expect, test } from 'vitest';

const { withVisits } = inTheField();

test('a draft comes back whole after the app is killed, for its own user and student only', async () => {
  const {
    district,
    visits: [visit, other],
    phone,
  } = await withVisits(2);
  const draft = { notes: 'Tía Đặng 🏠 '.repeat(125) };
  await phone.client.drafts.write(visit.id, draft);
  await phone.launch();
  expect(await phone.client.drafts.read(visit.id)).toEqual(draft);
  expect(await phone.client.drafts.read(other.id)).toBeUndefined();
  await phone.client.signOut();
  await phone.signIn(district.coordinator);
  expect(await phone.client.drafts.read(visit.id)).toBeUndefined();
});

test('the next form is blank after a save, even if the app dies straight after it', async () => {
  const { visit, phone } = await withVisits(1);
  await phone.client.drafts.write(visit.id, 'First');
  let writes = 0;
  phone.storage.beforeWrite = () => writes++ > 0 && Promise.reject(new Error('Killed'));
  await phone.record(visit, noAnswer(), { draftKey: visit.id });
  phone.storage.beforeWrite = () => {};
  phone.network = noSignal;
  await phone.launch();
  expect(await phone.client.drafts.read(visit.id)).toBeUndefined();

  await phone.client.drafts.write(visit.id, 'Second');
  await phone.sync();
  expect(await phone.client.drafts.read(visit.id)).toBe('Second');
});

test('one draft finished twice in different words keeps both notes', async () => {
  const { visit, phone, notesOn } = await withVisits(1);
  const id = randomUUID();
  for (const notes of ['In one tab', 'In the other'])
    await phone.record(visit, noAnswer({ id, notes }));
  expect(await notesOn(visit)).toEqual(['In one tab', 'In the other']);
});

test('erasing a student drops their draft, and their part of a sibling’s', async () => {
  const { district, visits, phone } = await withVisits(2);
  const [erased, sibling] = visits;
  const { drafts } = phone.client;
  const siblings = [{ assignmentId: erased.id, notes: 'About them' }];
  await drafts.write(erased.id, { notes: 'About them' });
  await drafts.write(sibling.id, { notes: 'Kept', siblings });
  await ok(district.coordinator.delete(`/students/${erased.studentId}`));
  await phone.sync();
  expect(await phone.storedText()).not.toContain('About them');
  expect(await drafts.read(sibling.id)).toEqual({ notes: 'Kept', siblings: [] });
});
