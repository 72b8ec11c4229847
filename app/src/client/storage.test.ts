import { randomBytes } from 'node:crypto';
import { contact, noAnswer, ok } from '@porchlight/dev/testing';
import { seedCaseload } from '@porchlight/dev/testing/caseload';
import { inTheField } from '@porchlight/dev/testing/inTheField';
import { goodSignal, noSignal } from '@porchlight/dev/testing/testPhone';
import { unique } from '@porchlight/domain';
import { expect, test } from 'vitest';

const { server, withVisits } = inTheField();

const BROWSER_LIMIT = 5_000_000;
const ANDROID_ENTRY_LIMIT = 2_000_000;

async function withCaseload(shape) {
  const { district, phone, notesOn } = await withVisits(0);
  const assignments = await seedCaseload(server.context, district, shape);
  await phone.sync();
  const years = unique(assignments.map(({ academicYear }) => academicYear)).sort();
  const held = (year) =>
    [...phone.work.assignments.values()].filter((one) => one.academicYear === year).length;
  return { district, phone, notesOn, assignments, years, held };
}

test('8,000 assignments and 16,000 attempts fit, encrypted, and earlier years load when picked', async () => {
  const { phone, assignments, years, held } = await withCaseload({
    count: 8000,
    years: 5,
    attemptsEach: 2,
  });
  expect(assignments.flatMap(({ attempts }) => attempts)).toHaveLength(16_000);
  expect(phone.storage.size).toBeLessThan(BROWSER_LIMIT);
  const stored = [...phone.storage.entries.values()];
  expect(Math.max(...stored.map(({ length }) => length))).toBeLessThan(ANDROID_ENTRY_LIMIT / 10);
  expect(stored.join()).not.toContain(assignments[0].student.address);

  phone.network = noSignal;
  await phone.launch();
  expect(years.map(held)).toEqual([0, 0, 0, 0, 1600]);
  for (const year of years) await phone.client.loadYear(year);
  expect(phone.work.assignments.size).toBe(8000);
});

test('when storage is full a save takes the oldest year’s room, and that year is read from the server', async () => {
  const { phone, assignments, years, held, notesOn } = await withCaseload({ count: 300, years: 3 });
  phone.network = noSignal;
  phone.storage.capacity = phone.storage.size;
  const notes = randomBytes(1000).toString('hex');
  await phone.record(assignments[0], noAnswer({ notes }));

  await phone.launch();
  await phone.client.loadYear(years[1]);
  await expect(phone.client.loadYear(years[0])).rejects.toMatchObject({ code: 'offline' });
  expect(years.map(held)).toEqual([0, 100, 100]);
  await phone.sync();
  await phone.client.loadAssignments([assignments[2].id]);
  expect(years.map(held)).toEqual([100, 100, 100]);
  expect(await notesOn(assignments[0])).toEqual([notes]);
});

test('a first sync that does not fit keeps the newest years', async () => {
  const { district, phone, years, held } = await withCaseload({ count: 600, years: 3 });
  phone.storage.capacity = phone.storage.size * 0.85;
  await phone.client.signOut();
  await phone.signIn(district.advocate);
  expect(phone.queue.failure).toBe(null);
  phone.network = noSignal;
  await phone.launch();
  await phone.client.loadYear(years[1]);
  expect(years.map(held)).toEqual([0, 200, 200]);
});

test('a long load on a signal that drops every other request still ends', async () => {
  const { district, phone } = await withVisits(0);
  await seedCaseload(server.context, district, { count: 1300 });
  let requests = 0;
  const patchy = (send, request) => (requests++ % 2 ? noSignal : goodSignal)(send, request);
  await phone.sync(patchy);
  await phone.sync(patchy);
  expect([requests, phone.work.assignments.size]).toEqual([3, 1300]);
});

test('a record of a year that is not loaded leaves storage too', async () => {
  const {
    district,
    phone,
    assignments: [, old],
  } = await withCaseload({ count: 2, years: 2 });
  await phone.launch();
  expect(phone.work.assignments.has(old.id)).toBe(false);
  await ok(
    district.edit(old, { status: 'assigned', advocateId: (await district.addUser('advocate')).id }),
  );
  await phone.sync();
  expect(await phone.storedText()).not.toContain(old.studentId);
});

test('a save and a sync leave other records’ identity alone, and no news changes nothing', async () => {
  const {
    visits: [visit, other],
    phone,
  } = await withVisits(2);
  const before = phone.work;
  await phone.record(visit, contact());
  expect(phone.work.assignments.get(other.id)).toBe(before.assignments.get(other.id));
  expect(phone.work.routes).toBe(before.routes);
  const { work, session } = phone;
  await phone.sync();
  expect(phone.work).toBe(work);
  expect(phone.session).toBe(session);
});

test('new work is marked until it is opened, across restarts', async () => {
  const { district, phone } = await withVisits(0);
  const [opened, unopened] = [await district.assign(), await district.assign()];
  await phone.sync();
  phone.client.markOpened(opened.id);
  await ok(district.edit(opened, { referralReason: 'Changed' }));
  await phone.sync();
  await phone.launch();
  expect([...phone.work.unopenedIds]).toEqual([unopened.id]);
});

test('a note in any script comes back from storage as it was typed', async () => {
  const { phone, assignments, notesOn } = await withCaseload({ count: 1 });
  const notes = 'Peña, Đặng, 李 and 🏠: “\\é” is not \\u00e9';
  phone.network = noSignal;
  await phone.record(assignments[0], noAnswer({ notes }));
  await phone.launch();
  await phone.sync(goodSignal);
  expect(await notesOn(assignments[0])).toEqual([notes]);
});
