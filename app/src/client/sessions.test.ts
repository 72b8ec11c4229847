import { contact, noAnswer, ok } from '@porchlight/dev/testing';
import { CLOSING, DAY_MS, inTheField } from '@porchlight/dev/testing/inTheField';
import { goodSignal, noSignal, TestPhone } from '@porchlight/dev/testing/testPhone';
import { expect, test } from 'vitest';

const { server, withVisits } = inTheField();

const changeUser = (district, changes) =>
  ok(district.coordinator.patch(`/users/${district.advocate.id}`, changes));

const ENDINGS = {
  signedOut: (phone) => phone.client.signOut(),
  async deactivated(phone, district) {
    await changeUser(district, { active: false });
    await phone.sync();
    await changeUser(district, { active: true });
  },
  async locked(phone) {
    phone.clock.aheadMs = 29 * DAY_MS;
    await phone.launch();
    expect(phone.session.phase).toBe('signedIn');
    phone.clock.aheadMs = 31 * DAY_MS;
    await phone.sync(noSignal);
    // Turning the clock back does not unlock it.
    phone.clock.aheadMs = 0;
  },
};

test.each(Object.entries(ENDINGS))(
  '%s: the cache is wiped, and unsent work outlives it',
  async (reason, end) => {
    const { district, visit, phone, notesOn } = await withVisits(1);
    phone.network = noSignal;
    await phone.record(visit, noAnswer({ notes: 'Unsent' }));
    await phone.client.drafts.write(visit.id, 'Unfinished');
    await end(phone, district);
    expect(await phone.storedText()).not.toContain(visit.student.lastName);
    await phone.launch();
    expect(phone.session).toEqual({ phase: 'signedOut', reason });

    phone.network = goodSignal;
    await phone.signIn(district.advocate);
    expect(await notesOn(visit)).toEqual(['Unsent']);
    expect(await phone.client.drafts.read(visit.id)).toBe('Unfinished');
  },
);

test('a launch after 30 days without the server shows no record', async () => {
  const { phone } = await withVisits(1);
  phone.clock.aheadMs = 31 * DAY_MS;
  await phone.launch();
  expect([phone.session.reason, phone.work.assignments.size]).toEqual(['locked', 0]);
});

test('signing out offline ends the session on the server at reconnecting', async () => {
  const { district, phone } = await withVisits(0);
  const sessionCount = async () => (await ok(district.advocate.get('/auth/sessions'))).items.length;
  phone.network = noSignal;
  await phone.client.signOut();
  await phone.launch();
  expect(await sessionCount()).toBe(2);
  await phone.sync();
  expect([await sessionCount(), phone.keychain.size]).toEqual([1, 0]);
});

test('calls that meet an expired token share one refresh', async () => {
  const { visit, phone } = await withVisits(1);
  const urls = [];
  phone.network = (send, { url }) => urls.push(url) && send();
  server.clock.aheadMs = DAY_MS;
  await Promise.all([1, 2, 3].map(() => phone.client.services.assignments.get(visit.id)));
  expect(urls.filter((url) => url === '/auth/refresh')).toHaveLength(1);
});

test('a change of role arrives by sync, and brings that role’s records and no others', async () => {
  const { district, visit, phone } = await withVisits(1);
  await ok(district.edit(visit, CLOSING));
  const colleagues = await district.assign({ advocateId: (await district.addUser('advocate')).id });
  await changeUser(district, { role: 'coordinator' });
  await phone.sync();
  expect([phone.session.user.role, phone.work.assignments.size]).toEqual(['coordinator', 0]);

  phone.client.keepListed([colleagues]);
  await changeUser(district, { role: 'advocate' });
  await phone.sync();
  expect([phone.session.user.role, ...phone.work.assignments.keys()]).toEqual([
    'advocate',
    visit.id,
  ]);
  expect(await phone.storedText()).not.toContain(colleagues.student.lastName);
});

test('a coordinator reads the last list offline, and can queue an outcome on it', async () => {
  const {
    district,
    visits: [old, listed, opened],
    notesOn,
  } = await withVisits(4);
  const tablet = await TestPhone.signedIn(server.url, district.coordinator);
  tablet.client.keepListed([old]);
  tablet.client.keepOpened(opened);
  tablet.client.keepListed([listed]);
  await tablet.sync(noSignal);
  await tablet.launch();
  expect(new Set(tablet.work.assignments.keys())).toEqual(new Set([listed.id, opened.id]));

  await tablet.record(listed, contact({ notes: 'From the desk' }));
  await ok(district.coordinator.delete(`/assignments/${opened.id}`));
  await tablet.sync();
  // As a page that was read before either would.
  tablet.client.keepListed([listed, opened]);
  await tablet.sync();
  expect([...tablet.work.assignments.values()]).toMatchObject([
    { id: listed.id, status: 'completed' },
  ]);
  expect(await notesOn(listed)).toEqual(['From the desk']);
});
