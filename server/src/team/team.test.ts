import { randomUUID } from 'node:crypto';
import { contact, newEmail, noAnswer, ok, signInAt } from '@porchlight/dev/testing';
import { takeCode } from '@porchlight/dev/testing/codes';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { expect, test } from 'vitest';
import { DAY } from '../auth/limits';

const PASSWORD = 'seven lanterns in a row';

onBothStores('the team', (server) => {
  const newcomer = (role = 'advocate') => ({
    id: randomUUID(),
    email: newEmail(role),
    name: 'Ira Sample',
    role,
  });
  const accept = (email, code) =>
    server.nobody.post('/auth/reset/confirm', { email, code, password: PASSWORD });
  const memberOf = async (coordinator, { id }) =>
    (await ok(coordinator.get('/users'))).items.find((member) => member.id === id);

  test('an invitation is safe to repeat, and its code lasts a week', async () => {
    const { coordinator } = await server.addDistrict();
    const person = newcomer();
    const first = await coordinator.post('/users', person);
    const code = await takeCode(server.mails, person.email);
    const again = await coordinator.post('/users', person);
    expect([first.status, again.status, again.body]).toEqual([201, 201, first.body]);
    expect(await memberOf(coordinator, person)).toEqual({
      ...first.body,
      invited: true,
      lastSyncAt: null,
      openCount: 0,
      overdueCount: 0,
      followUpCount: 0,
    });

    const { email: latecomer } = await ok(coordinator.post('/users', newcomer()));
    const lateCode = await takeCode(server.mails, latecomer);
    server.clock.aheadMs = 6 * DAY;
    expect((await accept(person.email, code)).status).toBe(204);
    server.clock.aheadMs = 8 * DAY;
    expect((await accept(latecomer, lateCode)).status).toBe(422);
    server.clock.aheadMs = 0;
    expect((await signInAt(server.url, person.email, PASSWORD)).user).toEqual(first.body);
    expect((await memberOf(coordinator, person)).invited).toBe(false);
    expect((await coordinator.post(`/users/${person.id}/invitation`)).status).toBe(409);
  });

  test('deactivating withdraws an invitation, and resending makes a new one', async () => {
    const { coordinator } = await server.addDistrict();
    const { id, email } = await ok(coordinator.post('/users', newcomer()));
    const code = await takeCode(server.mails, email);
    await ok(coordinator.patch(`/users/${id}`, { active: false }));
    expect((await coordinator.post(`/users/${id}/invitation`)).status).toBe(409);
    await ok(coordinator.patch(`/users/${id}`, { active: true }));
    expect((await accept(email, code)).status).toBe(422);
    await ok(coordinator.post(`/users/${id}/invitation`));
    expect((await accept(email, await takeCode(server.mails, email))).status).toBe(204);
  });

  test('an address or id in use is refused, and another district’s person is not named', async () => {
    const [{ coordinator, advocate }, other] = await Promise.all([
      server.addDistrict(),
      server.addDistrict(),
    ]);
    const invite = (fields) => coordinator.post('/users', { ...newcomer(), ...fields });
    const own = await invite({ email: advocate.email.toUpperCase() });
    expect([own.status, own.body.current]).toEqual([409, advocate.user]);
    const foreign = await invite({ email: other.advocate.email });
    expect(foreign.status).toBe(409);
    expect(JSON.stringify(foreign.body)).not.toContain(other.advocate.user.name);
    expect((await invite({ id: advocate.id })).body.error.code).toBe('id_taken');
  });

  test('only a coordinator manages the team, and only their own', async () => {
    const [{ advocate }, other] = await Promise.all([server.addDistrict(), server.addDistrict()]);
    const path = `/users/${advocate.id}`;
    for (const [actor, status] of [
      [advocate, 403],
      [other.coordinator, 404],
    ]) {
      expect((await actor.patch(path, { role: 'coordinator' })).status).toBe(status);
      expect((await actor.post(`${path}/invitation`)).status).toBe(status);
      expect((await actor.post(`${path}/handover`, { advocateId: other.advocate.id })).status).toBe(
        status,
      );
    }
    expect((await advocate.get('/users')).status).toBe(403);
    const first = await ok(other.coordinator.get('/users?limit=1'));
    const rest = await ok(other.coordinator.get(`/users?cursor=${first.nextCursor}`));
    expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual([
      other.advocate.id,
      other.coordinator.id,
    ]);
  });

  test('deactivating ends sessions at once, and reactivating does not revive them', async () => {
    const { coordinator, advocate } = await server.addDistrict();
    const { refreshToken } = advocate;
    const refusals = async () =>
      [
        await advocate.get('/sync'),
        await server.nobody.post('/auth/refresh', { refreshToken }),
      ].map(({ status, body }) => `${status} ${body.error.code}`);
    await ok(coordinator.patch(`/users/${advocate.id}`, { active: false }));
    expect(await refusals()).toEqual(['401 deactivated', '401 deactivated']);
    await ok(coordinator.patch(`/users/${advocate.id}`, { active: true }));
    expect(await refusals()).toEqual(['401 no_session', '401 no_session']);
    expect((await signInAt(server.url, advocate.email)).id).toBe(advocate.id);
  });

  test('a change of role holds from the next request', async () => {
    const { coordinator, advocate } = await server.addDistrict();
    await ok(coordinator.patch(`/users/${advocate.id}`, { role: 'coordinator' }));
    await ok(advocate.patch(`/users/${coordinator.id}`, { role: 'advocate' }));
    expect((await coordinator.get('/users')).status).toBe(403);
  });

  test('the last coordinator stays, though another has been invited', async () => {
    const { coordinator } = await server.addDistrict();
    await ok(coordinator.post('/users', newcomer('coordinator')));
    for (const edit of [{ active: false }, { role: 'advocate', name: 'Casey Other' }]) {
      const { status, body } = await coordinator.patch(`/users/${coordinator.id}`, edit);
      expect([status, body.error.code, body.current]).toEqual([
        409,
        'last_coordinator',
        coordinator.user,
      ]);
    }
    const edit = { name: 'Casey Other', role: 'coordinator', active: true };
    expect(await ok(coordinator.patch(`/users/${coordinator.id}`, edit))).toMatchObject(edit);
  });

  test('two coordinators cannot remove each other at once', async () => {
    const { id, coordinator, addUser } = await server.addDistrict();
    const second = await addUser('coordinator');
    await Promise.all([
      coordinator.patch(`/users/${second.id}`, { active: false }),
      second.patch(`/users/${coordinator.id}`, { role: 'advocate' }),
    ]);
    const { users } = server.context.store.scoped({ districtId: id });
    expect(await users.count({ role: 'coordinator', active: true })).toBe(1);
  });

  test.each([{ active: false }, { role: 'coordinator' }])(
    'after %o open work stays counted until it is handed over, and history keeps the name',
    async (edit) => {
      const { coordinator, advocate, addUser, assign } = await server.addDistrict();
      const heir = await addUser('advocate');
      const late = await assign({ dueDate: '2020-03-02' });
      const finished = await assign({ dueDate: '2020-03-02' });
      await assign({ dueDate: '2090-03-02' });
      await ok(advocate.post(`/assignments/${late.id}/attempts`, noAnswer()));
      await ok(advocate.post(`/assignments/${finished.id}/attempts`, contact()));
      await ok(advocate.get('/sync'));
      await ok(coordinator.patch(`/users/${advocate.id}`, edit));
      expect(await memberOf(coordinator, advocate)).toMatchObject({
        openCount: 2,
        overdueCount: 1,
        lastSyncAt: expect.any(String),
      });

      const handTo = ({ id }) =>
        coordinator.post(`/users/${advocate.id}/handover`, { advocateId: id });
      expect((await handTo(coordinator)).status).toBe(422);
      expect(await ok(handTo(heir))).toEqual({ moved: 2 });
      expect(await ok(handTo(heir))).toEqual({ moved: 0 });
      expect(await memberOf(coordinator, heir)).toMatchObject({ openCount: 2, overdueCount: 1 });
      const { attempts } = await ok(heir.get(`/assignments/${late.id}`));
      expect(attempts).toMatchObject([{ createdByName: 'Avery Sample' }]);
      expect((await ok(coordinator.get(`/assignments/${finished.id}`))).advocateId).toBe(
        advocate.id,
      );
    },
  );

  test('a follow-up that was promised to a family is handed over too', async () => {
    const { coordinator, advocate, addUser, assign } = await server.addDistrict();
    const heir = await addUser('advocate');
    const promise = contact({ followUp: true, followUpDate: '2090-03-02' });
    await ok(advocate.post(`/assignments/${(await assign()).id}/attempts`, promise));
    expect(await memberOf(coordinator, advocate)).toMatchObject({ openCount: 0, followUpCount: 1 });
    await ok(coordinator.post(`/users/${advocate.id}/handover`, { advocateId: heir.id }));
    expect(await memberOf(coordinator, heir)).toMatchObject({ openCount: 0, followUpCount: 1 });
  });
});
