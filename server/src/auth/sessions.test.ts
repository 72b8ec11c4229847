import { apiAt, ok, signInAt } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { startTestServer } from '@porchlight/dev/testing/testServer';
import { describe, expect, onTestFinished, test } from 'vitest';
import { EVERY_DISTRICT } from '../store/types';
import { DAY, MINUTE } from './limits';
import { pruneExpired } from './prune';

onBothStores('sessions', (server) => {
  const refresh = ({ refreshToken }) => server.nobody.post('/auth/refresh', { refreshToken });
  const statusWith = async ({ accessToken }) =>
    (await apiAt(server.url, accessToken).get('/auth/sessions')).status;
  const eventsOf = async ({ id }) =>
    (await server.context.store.scoped(EVERY_DISTRICT).audit.find({ actorId: id }))
      .map(({ action }) => action)
      .sort();

  test('tokens that are looked up together each find their own user, or nobody', async () => {
    const [ours, theirs] = [await server.addDistrict(), await server.addDistrict()];
    const stranger = { accessToken: 'unknown', id: undefined };
    const callers = [ours.advocate, stranger, theirs.coordinator, ours.advocate, ours.coordinator];
    const found = await Promise.all(
      callers.map(({ accessToken }) => server.context.findBearer(`Bearer ${accessToken}`)),
    );
    expect(found.map((bearer) => bearer?.user.id)).toEqual(callers.map(({ id }) => id));
  });

  test('signing in takes the email however it is typed, and stores no secret', async () => {
    const { advocate } = await server.addDistrict();
    const again = await signInAt(server.url, ` ${advocate.email.toUpperCase()} `);
    expect(Object.keys(again.user).sort().join()).toBe(
      'active,createdAt,districtId,email,id,name,role',
    );
    expect((await ok(again.get('/sync'))).user).toEqual(again.user);

    const db = server.context.store.scoped({ districtId: again.user.districtId });
    const stored = JSON.stringify([
      await db.sessions.find({}),
      await db.accessTokens.find({}),
      await db.users.find({}),
    ]);
    for (const secret of [again.accessToken, ...again.refreshToken.split('.'), again.password]) {
      expect(stored).not.toContain(secret);
    }
    expect(stored).toContain('$argon2id$');
  });

  test('an access token runs out, and a refresh brings another', async () => {
    const { advocate } = await server.addDistrict();
    server.clock.aheadMs = 16 * MINUTE;
    expect(await statusWith(advocate)).toBe(401);
    const next = await ok(refresh(advocate));
    expect(next.refreshToken).not.toBe(advocate.refreshToken);
    expect(await statusWith(next)).toBe(200);
  });

  test('neither token stands in for the other', async () => {
    const { advocate } = await server.addDistrict();
    expect(await statusWith({ accessToken: advocate.refreshToken })).toBe(401);
    expect((await refresh({ refreshToken: advocate.accessToken })).status).toBe(401);
    expect((await refresh({})).status).toBe(401);
  });

  test('a lost reply can be asked for again, even weeks later', async () => {
    const { advocate } = await server.addDistrict();
    await ok(refresh(advocate));
    expect(await statusWith(advocate)).toBe(200);
    server.clock.aheadMs = 20 * DAY;
    await pruneExpired(server.context);
    await ok(refresh(advocate));
    const arrived = await ok(refresh(advocate));
    expect(await statusWith(arrived)).toBe(200);
    expect((await refresh(arrived)).status).toBe(200);
  });

  test('refreshes that race agree on one successor', async () => {
    const { advocate } = await server.addDistrict();
    const replies = await Promise.all([1, 2, 3, 4].map(() => ok(refresh(advocate))));
    expect(new Set(replies.map(({ refreshToken }) => refreshToken)).size).toBe(1);
    expect(await Promise.all(replies.map(statusWith))).toEqual([200, 200, 200, 200]);
  });

  test.each([
    ['access', statusWith],
    ['refresh', refresh],
  ])('reuse ends the session, once the next %s token has been used', async (_, use) => {
    const { advocate } = await server.addDistrict();
    const otherDevice = await signInAt(server.url, advocate.email);
    const next = await ok(refresh(advocate));
    await use(next);
    expect((await refresh(advocate)).status).toBe(401);
    expect(await statusWith(next)).toBe(401);
    expect((await refresh(next)).status).toBe(401);
    expect(await statusWith(otherDevice)).toBe(200);
    expect(await eventsOf(advocate)).toContain('session.token_reuse');
  });

  test('a session ends after 30 idle days, or 180 in all', async () => {
    const { advocate, coordinator } = await server.addDistrict();
    let tokens = advocate;
    for (const day of [29, 58, 87, 116, 145, 174]) {
      server.clock.aheadMs = day * DAY;
      tokens = await ok(refresh(tokens));
    }
    server.clock.aheadMs = 181 * DAY;
    expect((await refresh(tokens)).status).toBe(401);
    server.clock.aheadMs = 31 * DAY;
    expect((await refresh(coordinator)).status).toBe(401);
  });

  test('either token signs out at once, and doing it twice is no error', async () => {
    const { advocate, coordinator } = await server.addDistrict();
    expect((await advocate.post('/auth/logout')).status).toBe(204);
    expect((await advocate.post('/auth/logout')).status).toBe(204);
    await ok(server.nobody.post('/auth/logout', { refreshToken: coordinator.refreshToken }));
    for (const actor of [advocate, coordinator]) {
      expect(await statusWith(actor)).toBe(401);
      expect((await refresh(actor)).status).toBe(401);
      expect(await eventsOf(actor)).toEqual(['session.sign_in', 'session.sign_out']);
    }
  });

  test('people list and end their own devices, and nobody else’s', async () => {
    const { advocate, coordinator } = await server.addDistrict();
    const { email, password } = advocate;
    const phone = await ok(
      server.nobody.post('/auth/login', { email, password }, { 'user-agent': 'okhttp/4.12.0' }),
    );
    const { items, nextCursor } = await ok(advocate.get('/auth/sessions?limit=1'));
    expect(items).toMatchObject([{ name: 'Android app', current: false }]);
    expect(await ok(advocate.get(`/auth/sessions?cursor=${nextCursor}`))).toMatchObject({
      items: [{ current: true }],
      nextCursor: null,
    });
    expect((await coordinator.delete(`/auth/sessions/${items[0].id}`)).status).toBe(404);
    expect(await statusWith(phone)).toBe(200);
    expect((await advocate.delete(`/auth/sessions/${items[0].id}`)).status).toBe(204);
    expect(await statusWith(phone)).toBe(401);
  });

  describe('in a browser', () => {
    const cookieOf = (reply) => reply.headers.get('set-cookie').split(';')[0];
    const signIn = ({ email, password }, headers = {}) =>
      server.nobody.post('/auth/login', { email, password, cookie: true }, headers);

    test('the refresh token travels only in a cookie that scripts cannot read', async () => {
      const { advocate } = await server.addDistrict();
      const first = await signIn(advocate, { origin: 'http://localhost' });
      const second = await server.nobody.post('/auth/refresh', {}, { cookie: cookieOf(first) });
      for (const reply of [first, second]) {
        expect(Object.keys(reply.body)).toEqual(['accessToken', 'user']);
        expect(reply.headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);
      }
      expect(cookieOf(second)).not.toBe(cookieOf(first));
      const out = await server.nobody.post('/auth/logout', {}, { cookie: cookieOf(second) });
      expect(cookieOf(out)).toBe('porchlight_refresh=');
      expect(await statusWith(second.body)).toBe(401);
    });

    test('an old tab can neither become the next user nor sign them out', async () => {
      const { advocate, coordinator } = await server.addDistrict();
      const next = await signIn(coordinator);
      const asOldTab = (path) =>
        server.nobody.post(path, { userId: advocate.id }, { cookie: cookieOf(next) });
      expect((await asOldTab('/auth/refresh')).status).toBe(401);
      expect((await asOldTab('/auth/logout')).headers.get('set-cookie')).toBeNull();
      expect(await statusWith(next.body)).toBe(200);
    });

    test.each([
      { origin: 'https://library.example.org' },
      { origin: 'null' },
      { 'sec-fetch-site': 'same-site' },
    ])('another site cannot use the cookie: %o', async (headers) => {
      const { advocate } = await server.addDistrict();
      const own = await signIn(advocate);
      for (const path of ['/auth/refresh', '/auth/logout']) {
        const reply = await server.nobody.post(path, {}, { cookie: cookieOf(own), ...headers });
        expect(reply.status).toBe(403);
      }
      expect((await signIn(advocate, headers)).status).toBe(403);
      expect(await statusWith(own.body)).toBe(200);
    });
  });

  test('pruning leaves nothing that has expired', async () => {
    const { advocate } = await server.addDistrict();
    await ok(server.nobody.post('/auth/reset', { email: advocate.email }));
    await expect.poll(() => server.mails, { timeout: 20_000 }).toHaveLength(1);
    const db = server.context.store.scoped(EVERY_DISTRICT);
    const tables = [db.sessions, db.accessTokens, db.codes, db.allowances, db.familiarSources];
    const counts = () => Promise.all(tables.map((table) => table.count({})));
    await pruneExpired(server.context);
    expect(await counts()).not.toContain(0);
    server.clock.aheadMs = 400 * DAY;
    await pruneExpired(server.context);
    expect(await counts()).toEqual([0, 0, 0, 0, 0]);
  });
});

test('under https the cookie is Secure and bound to the host', async () => {
  const settings = { publicUrl: 'https://porchlight.example.org', dataDir: '', trustProxy: false };
  const server = await startTestServer('memory', { settings });
  onTestFinished(server.stop);
  const { email, password } = (await server.addDistrict()).advocate;
  const reply = await server.nobody.post('/auth/login', { email, password, cookie: true });
  expect(reply.headers.get('set-cookie')).toMatch(/^__Host-porchlight_refresh=.*; Secure/);
});
