import { newEmail, ok, signInAt } from '@porchlight/dev/testing';
import { otherCodeThan, takeCode } from '@porchlight/dev/testing/codes';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { expect, test } from 'vitest';
import { MINUTE } from './limits';

const NEW_PASSWORD = 'seven lanterns in a row';

onBothStores('passwords', (server) => {
  const askForCode = (email) => server.nobody.post('/auth/reset', { email });
  const confirm = (email, code, password = NEW_PASSWORD) =>
    server.nobody.post('/auth/reset/confirm', { email, code, password });
  const check = (email, code) => server.nobody.post('/auth/reset/check', { email, code });

  async function codeFor(email) {
    await ok(askForCode(email));
    return takeCode(server.mails, email);
  }

  test('a code sets a new password once, and ends every session', async () => {
    const { advocate } = await server.addDistrict();
    const code = await codeFor(advocate.email);
    expect((await advocate.get('/sync')).status).toBe(200);
    const replies = await Promise.all([1, 2, 3].map(() => confirm(advocate.email, code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 422, 422]);
    expect((await advocate.get('/sync')).status).toBe(401);
    await expect(signInAt(server.url, advocate.email)).rejects.toThrow('401');
    expect((await signInAt(server.url, advocate.email, NEW_PASSWORD)).id).toBe(advocate.id);
  });

  test('an unknown or deactivated address gets the same answers, and no mail', async () => {
    const { advocate, coordinator } = await server.addDistrict();
    await ok(coordinator.patch(`/users/${advocate.id}`, { active: false }));
    const answersFor = async (email) =>
      [await askForCode(email), await confirm(email, 'abcdef')].map(({ status, body }) => ({
        status,
        body,
      }));
    const others = [await answersFor(newEmail('nobody')), await answersFor(advocate.email)];
    const known = await answersFor(coordinator.email);
    expect(known).toMatchObject([{ status: 202 }, { status: 422 }]);
    expect(others).toEqual([known, known]);
    await takeCode(server.mails, coordinator.email);
    expect(server.mails).toEqual([]);
  });

  test('a code is not stored, suits only its own account, and lasts ten minutes', async () => {
    const { id, advocate, coordinator } = await server.addDistrict();
    const code = await codeFor(advocate.email);
    const { codes } = server.context.store.scoped({ districtId: id });
    expect((await codes.first({})).hash).toMatch(/^\$argon2id\$/);
    expect((await confirm(coordinator.email, code)).status).toBe(422);
    expect((await check(advocate.email, code.replace(/^.../, '$& '))).status).toBe(204);
    server.clock.aheadMs = 11 * MINUTE;
    expect((await confirm(advocate.email, code)).body.error.fields.code).toMatch(/expired/);
  });

  test('the fifth wrong try ends a code, and right ones cost nothing', async () => {
    const { email } = (await server.addDistrict()).advocate;
    const code = await codeFor(email);
    await Promise.all(
      [check, confirm, check, confirm].map((use) => use(email, otherCodeThan(code))),
    );
    await ok(check(email, code));
    await ok(check(email, code));
    await check(email, otherCodeThan(code));
    expect((await confirm(email, code)).status).toBe(422);
  });

  test('each code replaces the last, until five have been sent', async () => {
    const { email } = (await server.addDistrict()).advocate;
    const codes = [];
    while (codes.length < 5) codes.unshift(await codeFor(email));
    expect((await askForCode(email)).status).toBe(202);
    expect(
      (
        await confirm(
          email,
          codes.find((code) => code !== codes[0]),
        )
      ).status,
    ).toBe(422);
    expect((await confirm(email, codes[0])).status).toBe(204);
    expect(server.mails).toEqual([]);
  });

  test('short, common and overlong passwords are refused without costing the code', async () => {
    const { email } = (await server.addDistrict()).advocate;
    const code = await codeFor(email);
    const poor = [
      'x7#kQp2',
      'password1234',
      'P@ssw0rd123',
      'qwertyuiop',
      '123456789012',
      'Summer2026!',
      'Porchlight1',
      email,
      NEW_PASSWORD.repeat(12),
    ];
    for (const password of poor) {
      const { body } = await confirm(email, code, password);
      expect(Object.keys(body.error.fields), password).toEqual(['password']);
    }
    expect((await confirm(email, code, 'x7#kQp2m')).status).toBe(204);
  });

  test('a password is not judged for someone without the code', async () => {
    const { body } = await confirm(newEmail('nobody'), '000000', 'password1234');
    expect(Object.keys(body.error.fields)).toEqual(['code']);
  });

  test('a password keeps its spaces, and its accents match however they are encoded', async () => {
    const { email, id } = (await server.addDistrict()).advocate;
    const password = ' el niño come piñas 🍍 ';
    await ok(confirm(email, await codeFor(email), password));
    expect((await signInAt(server.url, email, password.normalize('NFD'))).id).toBe(id);
    await expect(signInAt(server.url, email, password.trim())).rejects.toThrow('401');
  });

  test('changing a password needs the current one, and ends other sessions and codes', async () => {
    const { advocate } = await server.addDistrict();
    const otherDevice = await signInAt(server.url, advocate.email);
    const code = await codeFor(advocate.email);
    const change = (currentPassword, password) =>
      advocate.post('/auth/password', { currentPassword, password });

    expect((await change('wrong', NEW_PASSWORD)).body.error.fields).toHaveProperty(
      'currentPassword',
    );
    expect((await change(advocate.password, 'iloveyou123')).body.error.fields).toHaveProperty(
      'password',
    );
    expect((await otherDevice.get('/sync')).status).toBe(200);

    expect((await change(advocate.password, NEW_PASSWORD)).status).toBe(204);
    expect((await advocate.get('/sync')).status).toBe(200);
    expect((await otherDevice.get('/sync')).status).toBe(401);
    expect((await check(advocate.email, code)).status).toBe(422);
    expect((await signInAt(server.url, advocate.email, NEW_PASSWORD)).id).toBe(advocate.id);
  });

  test('a borrowed session cannot be used to guess the password', async () => {
    const { advocate } = await server.addDistrict();
    const change = { currentPassword: 'wrong', password: NEW_PASSWORD };
    const replies = await Promise.all(
      Array.from({ length: 10 }, () => advocate.post('/auth/password', change)),
    );
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
  });
});
