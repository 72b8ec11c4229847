import { apiAt, newEmail, ok } from '@porchlight/dev/testing';
import { takeCode } from '@porchlight/dev/testing/codes';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createServer } from '../createServer';
import { MINUTE } from './limits';

const SCHOOL = '192.0.2.1';
const CAFE = '198.51.100.1';

onBothStores('guessing passwords', (server) => {
  // Two more servers on the same store, behind a proxy, on a clock that moves only when told.
  const siblings = [];
  beforeAll(async () => {
    const { store, mailer, settings } = server.context;
    const start = Date.now();
    const clock = () => start + server.clock.aheadMs;
    while (siblings.length < 2) {
      const made = await createServer({
        store,
        mailer,
        clock,
        settings: { ...settings, trustProxy: true },
      });
      const url = await made.server.listen({ host: '127.0.0.1', port: 0 });
      siblings.push({ ...apiAt(url), close: () => made.server.close() });
    }
  });
  afterAll(() => Promise.all(siblings.map(({ close }) => close())));

  let calls = 0;
  const post = (path, body, from, headers = {}) =>
    siblings[calls++ % 2].post(path, body, { 'x-forwarded-for': from, ...headers });
  const signIn = async ({ email, password }, from, headers) =>
    (await post('/auth/login', { email, password }, from, headers)).status;

  /** Sends them all at once, and counts those that were told "wrong" and not "wait". */
  async function guess(email, times, from) {
    const statuses = await Promise.all(
      Array.from({ length: times }, (_, n) => signIn({ email, password: `guess ${n}` }, from(n))),
    );
    expect(statuses.filter((status) => status !== 401 && status !== 429)).toEqual([]);
    return statuses.filter((status) => status === 401).length;
  }

  test('a wrong password, and an unknown, invited or deactivated account get one answer', async () => {
    const { advocate, coordinator } = await server.addDistrict();
    const invited = newEmail('invited');
    await ok(coordinator.post('/users', { email: invited, name: 'Ira', role: 'advocate' }));
    await ok(coordinator.patch(`/users/${advocate.id}`, { active: false }));
    const wrong = await post('/auth/login', { email: coordinator.email, password: 'wrong' }, CAFE);
    expect(wrong.status).toBe(401);
    for (const email of [newEmail('nobody'), invited, advocate.email]) {
      const reply = await post('/auth/login', { email, password: advocate.password }, CAFE);
      expect([reply.status, reply.body]).toEqual([401, wrong.body]);
    }
  });

  test('one address gets eight guesses and then one a minute, account or not', async () => {
    const { advocate } = await server.addDistrict();
    const emails = [advocate.email, newEmail('nobody')];
    for (const email of emails) expect(await guess(email, 14, () => CAFE)).toBe(8);
    expect(await signIn(advocate, CAFE)).toBe(429);
    server.clock.aheadMs = MINUTE;
    for (const email of emails) expect(await guess(email, 3, () => CAFE)).toBe(1);
    server.clock.aheadMs = 2 * MINUTE;
    expect(await signIn(advocate, CAFE)).toBe(200);
  });

  test('an IPv6 network counts as one address', async () => {
    expect(await guess(newEmail('nobody'), 12, (n) => `2001:db8::${n + 1}`)).toBe(8);
  });

  test('right passwords are not counted', async () => {
    const { advocate } = await server.addDistrict();
    const statuses = await Promise.all(Array.from({ length: 12 }, () => signIn(advocate, SCHOOL)));
    expect(new Set(statuses)).toEqual(new Set([200]));
  });

  test('a stranger locks out neither the school that they sit in nor the advocate', async () => {
    const { advocate, coordinator } = await server.addDistrict();
    await guess(advocate.email, 20, () => SCHOOL);
    for (let minute = 1; minute <= 20; minute++) {
      server.clock.aheadMs = minute * MINUTE;
      await guess(advocate.email, 1, () => SCHOOL);
    }
    expect(await signIn(coordinator, SCHOOL)).toBe(200);
    expect(await signIn(advocate, CAFE)).toBe(200);
  });

  test('many addresses share one allowance, which a familiar network does not need', async () => {
    const { advocate } = await server.addDistrict();
    expect(await signIn(advocate, SCHOOL)).toBe(200);
    expect(await guess(advocate.email, 22, (n) => `203.0.113.${n}`)).toBe(16);
    expect(await signIn(advocate, CAFE, { cookie: `porchlight_device=${SCHOOL}` })).toBe(429);
    expect(await signIn(advocate, SCHOOL)).toBe(200);
  });

  test('a mailed code gets the advocate past a stranger on their own network', async () => {
    const { email, password } = (await server.addDistrict()).advocate;
    await ok(post('/auth/reset', { email }, SCHOOL));
    const code = await takeCode(server.mails, email);
    const { headers } = await post('/auth/reset/confirm', { email, code, password }, SCHOOL);
    await guess(email, 9, () => SCHOOL);
    const cookie = headers.get('set-cookie').split(';')[0];
    expect(await signIn({ email, password }, SCHOOL)).toBe(429);
    expect(await signIn({ email, password }, SCHOOL, { cookie })).toBe(200);
  });
});
