import { apiAt, newEmail, ok } from '@porchlight/dev/testing';
import { otherCodeThan, takeCode } from '@porchlight/dev/testing/codes';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createServer } from '../createServer';
import { DAY, HOUR, MINUTE } from './limits';

const SCHOOL = '192.0.2.1';
const CAFE = '198.51.100.1';

onBothStores('guessing', (server) => {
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

  const cookieIn = ({ headers }) => ({ cookie: headers.get('set-cookie').split(';')[0] });
  const deviceOf = async ({ email, password }, from, headers) =>
    cookieIn(await post('/auth/login', { email, password }, from, headers));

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
    server.clock.aheadMs = MINUTE / 4;
    const { email, password } = advocate;
    const { status, headers, body } = await post('/auth/login', { email, password }, CAFE);
    expect([status, headers.get('retry-after')]).toEqual([429, '45']);
    expect(body.error.message).toBe('Too many wrong passwords. Try again in 45 seconds.');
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

  test('a stranger on the same network slows nobody who has used their device before', async () => {
    const { advocate, coordinator } = await server.addDistrict();
    const sharedTablet = await deviceOf(coordinator, SCHOOL, await deviceOf(advocate, SCHOOL));
    const colleaguesPhone = await deviceOf(coordinator, SCHOOL);
    await guess(advocate.email, 9, () => SCHOOL);
    expect(await signIn(advocate, SCHOOL, colleaguesPhone)).toBe(429);
    expect(await signIn(advocate, SCHOOL, sharedTablet)).toBe(200);
  });

  test('a new password forgets every device but the one that it was chosen on', async () => {
    const { advocate } = await server.addDistrict();
    const thiefsPhone = await deviceOf(advocate, CAFE);
    const { email, password: currentPassword } = advocate;
    const password = 'seven lanterns in a row';
    const ownPhone = cookieIn(await advocate.post('/auth/password', { currentPassword, password }));
    await guess(email, 9, () => CAFE);
    expect(await signIn({ email, password }, CAFE, thiefsPhone)).toBe(429);
    expect(await signIn({ email, password }, CAFE, ownPhone)).toBe(200);
  });

  async function codeFor(email) {
    await ok(post('/auth/reset', { email }, CAFE));
    return takeCode(server.mails, email);
  }
  const tryCode = (email, code, from, headers) =>
    post('/auth/reset/check', { email, code }, from, headers);
  const fiveTimes = async (send) =>
    (await Promise.all([1, 2, 3, 4, 5].map(send))).map(({ status }) => status);

  test('a mailed code gets a new device past a stranger on its network', async () => {
    const { email, password } = (await server.addDistrict()).advocate;
    const code = await codeFor(email);
    const device = cookieIn(await post('/auth/reset/confirm', { email, code, password }, SCHOOL));
    await guess(email, 9, () => SCHOOL);
    expect(await signIn({ email, password }, SCHOOL)).toBe(429);
    expect(await signIn({ email, password }, SCHOOL, device)).toBe(200);
  });

  test('new codes and new addresses win strangers fifteen tries, and then eight a day', async () => {
    const { email } = (await server.addDistrict()).advocate;
    let [address, answered] = [0, 0];
    for (; server.clock.aheadMs <= DAY; server.clock.aheadMs += 3 * HOUR) {
      const wrong = otherCodeThan(await codeFor(email));
      const statuses = await fiveTimes(() => tryCode(email, wrong, `203.0.113.${address++}`));
      answered += statuses.filter((status) => status === 422).length;
    }
    expect(answered).toBe(15 + 8);
  });

  test('a stranger who is out of tries can spoil no code, and learns of no account', async () => {
    const { advocate } = await server.addDistrict();
    const phone = await deviceOf(advocate, SCHOOL);
    async function exhaust(email) {
      const rounds = [];
      for (const newCode of [true, false, true, true]) {
        if (newCode) await ok(post('/auth/reset', { email }, SCHOOL));
        if (newCode && email === advocate.email) await takeCode(server.mails, email);
        rounds.push(...new Set(await fiveTimes(() => tryCode(email, 'abcdef', SCHOOL))));
      }
      return rounds;
    }
    expect(await exhaust(advocate.email)).toEqual([422, 422, 422, 429]);
    expect(await exhaust(newEmail('nobody'))).toEqual([422, 422, 422, 429]);

    const code = await codeFor(advocate.email);
    await fiveTimes(() => tryCode(advocate.email, 'abcdef', SCHOOL));
    const { body } = await tryCode(advocate.email, code, SCHOOL);
    expect(body.error.message).toBe('Too many wrong codes. Try again in 4 hours.');
    expect((await tryCode(advocate.email, code, SCHOOL, phone)).status).toBe(204);
    expect((await tryCode(advocate.email, code, CAFE)).status).toBe(204);
  });

  test('tries made before an invitation do not count against it', async () => {
    const { coordinator } = await server.addDistrict();
    const email = newEmail('invited');
    await fiveTimes(() => tryCode(email, 'abcdef', CAFE));
    await ok(coordinator.post('/users', { email, name: 'Ira', role: 'advocate' }));
    expect((await tryCode(email, await takeCode(server.mails, email), CAFE)).status).toBe(204);
  });
});
