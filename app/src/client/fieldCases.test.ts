// Ways in which field apps have lost or doubled notes.
import { randomUUID } from 'node:crypto';
import { contact, noAnswer, ok, today } from '@porchlight/dev/testing';
import { CLOSING, DAY_MS, inTheField } from '@porchlight/dev/testing/inTheField';
import {
  answering,
  goodSignal,
  heldReply,
  lostReplies,
  noSignal,
} from '@porchlight/dev/testing/testPhone';
import { academicYearOf, dateIn, isOverdue } from '@porchlight/domain';
import { expect, test } from 'vitest';

const { server, withVisits } = inTheField();

const HOUR_MS = DAY_MS / 24;
const refusing = (status) => answering(status, 'application/json', '{"error":{"code":"no"}}');

test('of twelve queued outcomes the third is refused: eleven arrive, and it waits with its note', async () => {
  const { district, visits, phone, notesOn } = await withVisits(12);
  phone.network = noSignal;
  for (const [index, visit] of visits.entries())
    await phone.record(visit, contact({ notes: `Door ${index}` }));
  await ok(district.edit(visits[2], CLOSING));
  await phone.sync();
  await phone.launch();

  expect(await Promise.all(visits.map(notesOn))).toEqual(
    visits.map((_, index) => (index === 2 ? [] : [`Door ${index}`])),
  );
  expect(phone.queue).toMatchObject({
    pending: [],
    refused: [{ change: { payload: { notes: 'Door 2' } }, error: { code: 'assignment_closed' } }],
  });
});

test('an upload stays queued through a 500, a timeout, a 429 and a Wi-Fi sign-in page', async () => {
  const { visit, phone, notesOn } = await withVisits(1);
  await phone.clock.fireTimers();
  phone.network = refusing(500);
  await phone.record(visit, contact({ notes: 'Kept' }));
  const seen = [];
  for (const network of [
    noSignal,
    refusing(429),
    answering(200, 'text/html', '<h1>Sign in to Wi-Fi</h1>'),
    answering(200, 'application/json', '{"results":[]}'),
    answering(401, 'text/html', 'Proxy sign-in'),
  ]) {
    phone.network = network;
    await phone.clock.fireTimers();
    seen.push(
      [
        phone.queue.pending[0].tries,
        ...[...phone.clock.timers].map(({ delayMs }) => delayMs),
      ].join(),
    );
  }
  expect(seen).toEqual(['2,2000', '3,4000', '4,8000', '5,16000', '6,32000']);
  expect(phone.queue.online).toBe(false);

  phone.network = goodSignal;
  await phone.clock.fireTimers();
  expect(phone.queue).toMatchObject({ pending: [], refused: [], online: true, failure: null });
  expect(await notesOn(visit)).toEqual(['Kept']);
});

test('an outcome saved during another’s upload stays pending, and is never turned back', async () => {
  const {
    visits: [a, b],
    phone,
  } = await withVisits(2);
  const held = heldReply();
  phone.network = held.network;
  await phone.client.save([{ entity: 'attempt', payload: contact({ assignmentId: a.id }) }]);
  await held.arrived;
  await phone.client.save([{ entity: 'attempt', payload: contact({ assignmentId: b.id }) }]);
  const statuses = new Set();
  phone.client.stores.work.subscribe(({ assignments }) =>
    assignments.forEach(({ status }) => statuses.add(status)),
  );

  held.release();
  await phone.sync(noSignal);
  expect([...phone.queue.waitingIds]).toEqual([b.id]);
  await phone.sync();
  expect(phone.queue.pending).toEqual([]);
  expect([...statuses]).toEqual(['completed']);
});

test('a reply that lands just after the network went leaves the device offline', async () => {
  const { phone } = await withVisits(1);
  const held = heldReply();
  const syncing = phone.sync(held.network);
  await held.arrived;
  phone.client.networkChanged(false);
  held.release();
  await syncing;
  expect(phone.queue.online).toBe(false);

  await phone.sync();
  expect(phone.queue.online).toBe(true);
});

test.each([
  ['a cache upgrade', /cache\/head/, (head) => ({ ...head, format: 0 })],
  ['a damaged cache', /cache\/assignments/, () => undefined],
])(
  'three queued outcomes outlive %s, and everything is loaded again',
  async (_, entries, change) => {
    const { visits, phone, notesOn } = await withVisits(4);
    phone.network = noSignal;
    for (const visit of visits.slice(1)) await phone.record(visit, noAnswer({ notes: 'Kept' }));
    await phone.tamperWith(entries, change);
    await phone.launch();
    expect(phone.queue.pending).toHaveLength(3);

    await phone.sync();
    expect((await Promise.all(visits.map(notesOn))).flat()).toEqual(['Kept', 'Kept', 'Kept']);
    expect(phone.work.assignments.size).toBe(4);
  },
);

test('a save whose write fails says so, changes nothing and keeps the draft', async () => {
  const { visit, phone } = await withVisits(1);
  await phone.client.drafts.write(visit.id, 'Half a note');
  phone.storage.beforeWrite = () => Promise.reject(new Error('disk I/O error'));
  await expect(phone.record(visit, contact(), { draftKey: visit.id })).rejects.toThrow(
    /couldn’t save/,
  );
  expect(phone.queue.pending).toEqual([]);
  expect(phone.work.assignments.get(visit.id).status).toBe('assigned');
  expect(await phone.client.drafts.read(visit.id)).toBe('Half a note');
});

test('an expired token and no signal sign nobody out, and a refused refresh loses no queue', async () => {
  const { district, visit, phone, notesOn } = await withVisits(1);
  server.clock.aheadMs = phone.clock.aheadMs = HOUR_MS;
  phone.network = noSignal;
  await phone.launch();
  await phone.record(visit, contact({ notes: 'Kept' }));

  await server.context.store
    .scoped({ districtId: district.id })
    .sessions.remove({ userId: district.advocate.id });
  await phone.sync();
  expect(phone.session).toEqual({ phase: 'signedOut', reason: 'expired' });
  server.clock.aheadMs = 0;
  await phone.signIn(district.advocate);
  expect(await notesOn(visit)).toEqual(['Kept']);
});

test('five lost replies across a restart leave one attempt, and the retry is a success', async () => {
  const { district, visit, phone, notesOn } = await withVisits(1);
  phone.network = lostReplies;
  await phone.record(visit, noAnswer({ notes: 'Once' }));
  await ok(district.edit(visit, CLOSING));
  for (let retry = 0; retry < 5; retry++)
    await (retry === 2 ? phone.launch() : phone.sync(lostReplies));
  await phone.sync();
  expect(phone.queue).toMatchObject({ pending: [], refused: [] });
  expect(await notesOn(visit)).toEqual(['Once']);
});

test('lost replies to a refresh, across a restart, do not end the session', async () => {
  const { phone } = await withVisits(0);
  server.clock.aheadMs = HOUR_MS;
  const lostRefresh = (send, request) =>
    request.url === '/auth/refresh' ? lostReplies(send, request) : send();
  await phone.sync(lostRefresh);
  await phone.launch();
  await phone.sync(lostRefresh);
  expect(phone.queue.failure).toMatchObject({ code: 'offline' });
  await phone.sync();
  expect([phone.session.phase, phone.queue.failure]).toEqual(['signedIn', null]);
});

test('two taps on Save, Create route or Confirm import make one record', async () => {
  const { district, visit, phone, notesOn } = await withVisits(1);
  const twice = (entity, payload) =>
    Promise.all([phone.save(entity, payload), phone.save(entity, payload)]);
  const [routeId, stops] = [randomUUID(), [{ assignmentId: visit.id }]];
  await twice('route', { id: routeId, name: 'Monday', date: today() });
  await twice('addedStops', { routeId, stops });
  await twice('attempt', noAnswer({ id: randomUUID(), assignmentId: visit.id, notes: 'Once' }));

  expect(await notesOn(visit)).toEqual(['Once']);
  expect((await ok(district.advocate.get('/routes'))).items).toMatchObject([{ stops }]);
  expect(phone.queue).toMatchObject({ pending: [], refused: [] });
});

test('an outcome corrected after its acknowledgement was lost is one attempt with one revision', async () => {
  const { visit, phone, onServer } = await withVisits(1);
  const attemptId = randomUUID();
  phone.network = lostReplies;
  await phone.record(visit, noAnswer({ id: attemptId, notes: 'Blue door' }));
  await phone.save('revision', {
    assignmentId: visit.id,
    attemptId,
    notes: 'Red door',
    reason: 'Slip',
  });
  await phone.sync();
  const { attempts } = await onServer(visit);
  expect(attempts).toMatchObject([
    { notes: 'Red door', revisions: [{ before: { notes: 'Blue door' } }] },
  ]);
  expect(phone.work.assignments.get(visit.id).attempts).toEqual(attempts);
});

test('at 6:30 pm on June 30 in Los Angeles it is still the old academic year', async () => {
  const evening = '2026-07-01T01:30:00.000Z';
  server.clock.aheadMs = Date.parse(evening) - Date.now();
  const { district, phone, onServer } = await withVisits(0);
  const [due, closed] = await Promise.all(
    ['a', 'b'].map((digit) =>
      district.assign({ id: digit + randomUUID().slice(1), dueDate: '2026-06-30' }),
    ),
  );
  await ok(district.edit(closed, CLOSING));
  phone.clock.aheadMs = server.clock.aheadMs;
  await phone.sync();
  await phone.record(due, noAnswer({ at: evening, followUp: true }));
  await phone.launch();

  const date = dateIn(phone.session.district.timeZone, phone.clock.now());
  expect([date, academicYearOf(date)]).toEqual(['2026-06-30', '2025-26']);
  expect(phone.work.assignments.has(closed.id)).toBe(true);
  expect(isOverdue(phone.work.assignments.get(due.id), date)).toBe(false);
  expect((await ok(district.advocate.get('/assignments?overdue=true'))).items).toEqual([]);
  expect(await onServer(due)).toMatchObject({
    academicYear: '2025-26',
    followUpDate: '2026-06-30',
  });
});

test('a clock three days fast: the outcome is kept and flagged, and no pull misses anything', async () => {
  const { district, visit, phone, onServer } = await withVisits(1);
  phone.clock.aheadMs = 3 * DAY_MS;
  const at = new Date(phone.clock.now()).toISOString();
  await phone.record(visit, contact({ at }));
  const next = await district.assign();
  await phone.sync();

  const [attempt] = (await onServer(visit)).attempts;
  expect(attempt).toMatchObject({ at, clockSuspect: true });
  expect(Date.parse(attempt.receivedAt)).toBeLessThanOrEqual(Date.now());
  expect(phone.work.assignments.has(next.id)).toBe(true);
});
