import { noAnswer } from '@porchlight/dev/testing';
import { inTheField } from '@porchlight/dev/testing/inTheField';
import { answering, noSignal } from '@porchlight/dev/testing/testPhone';
import { expect, test } from 'vitest';
import { MAX_FAILURES_ALONE } from '../sync/batching';

const { withVisits } = inTheField();

const blocking = (isBlocked, status) => (send, request) =>
  isBlocked(request.data ?? '') ? answering(status, 'text/html', 'No')(send, request) : send();

async function withQueued(notes) {
  const field = await withVisits(1);
  field.phone.network = noSignal;
  for (const one of notes) await field.phone.record(field.visit, noAnswer({ notes: one }));
  return field;
}

const outboxKey = ({ storage }) => [...storage.entries.keys()].find((key) => /outbox@/.test(key));

test('a queue that is too large for a proxy goes in smaller batches', async () => {
  const notes = [...'abcdefgh'].map((letter) => letter.repeat(2000));
  const { visit, phone, notesOn } = await withQueued(notes);
  const proxy = blocking((body) => body.length > 6000, 413);
  for (let round = 0; round < 3; round++) await phone.sync(proxy);
  expect((await notesOn(visit)).sort()).toEqual(notes);
  expect(phone.queue).toMatchObject({ pending: [], refused: [] });
});

test.each([403, 422, 500])(
  'a change that always gets %i holds up neither news nor, in the end, the rest',
  async (status) => {
    const { district, visit, phone, notesOn } = await withQueued(['Before', 'Poison', 'Later']);
    const network = blocking((body) => body.includes('Poison'), status);
    const assigned = await district.assign();
    await phone.sync(network);
    expect(phone.work.assignments.has(assigned.id)).toBe(true);

    for (let round = 0; round <= MAX_FAILURES_ALONE; round++) await phone.sync(network);
    expect((await notesOn(visit)).sort()).toEqual(['Before', 'Later']);
    expect(phone.queue).toMatchObject({
      pending: [],
      refused: [{ change: { payload: { notes: 'Poison' } }, error: { code: 'undeliverable' } }],
    });
  },
);

test('no number of tries without signal takes a change out of the queue', async () => {
  const { phone } = await withQueued(['Kept']);
  for (let round = 0; round <= MAX_FAILURES_ALONE; round++) await phone.sync(noSignal);
  expect(phone.queue).toMatchObject({ pending: [{ payload: { notes: 'Kept' } }], refused: [] });
});

test('a queue that cannot be decrypted is reported and kept, and is sent if it becomes readable', async () => {
  const { visit, phone, notesOn } = await withQueued(['Earlier']);
  const { entries } = phone.storage;
  const sealed = entries.get(outboxKey(phone));
  entries.set(outboxKey(phone), 'damaged');
  await phone.launch();
  await phone.record(visit, noAnswer({ notes: 'Later' }));
  expect(phone.queue.hasUnreadable).toBe(true);

  const [copy] = [...entries].find(([, text]) => text === 'damaged');
  entries.set(copy, sealed);
  await phone.sync();
  expect(await notesOn(visit)).toEqual(['Earlier', 'Later']);
  expect([phone.queue.hasUnreadable, entries.has(copy)]).toEqual([false, false]);
});

test('an unreadable queue is deleted only when its user says so', async () => {
  const { phone } = await withQueued(['Gone']);
  phone.storage.entries.set(outboxKey(phone), 'damaged');
  await phone.sync();
  await phone.launch();
  expect(phone.queue.hasUnreadable).toBe(true);
  await phone.client.discardUnreadable();
  expect(phone.queue.hasUnreadable).toBe(false);
  expect([...phone.storage.entries.values()]).not.toContain('damaged');
});
