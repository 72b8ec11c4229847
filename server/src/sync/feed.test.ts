import { randomUUID } from 'node:crypto';
import { noAnswer, ok, today } from '@porchlight/dev/testing';
import { seedCaseload } from '@porchlight/dev/testing/caseload';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { expect, test } from 'vitest';
import { MAX_ROUTES_IN_PAGE, PAGE_SIZE } from './feed';

/** The least that a device does with the feed. */
function follower(actor) {
  const copy = { records: new Map(), cursor: '', pages: 0, catchUp };
  async function catchUp(betweenPages = async () => {}) {
    const page = await ok(actor.get(`/sync?since=${copy.cursor}`));
    expect(page.reset).toBe(false);
    for (const id of Object.values(page.removed).flat()) copy.records.delete(id);
    for (const record of [...page.assignments, ...page.routes]) copy.records.set(record.id, record);
    Object.assign(copy, { cursor: page.cursor, pages: copy.pages + 1 });
    return page.more ? betweenPages().then(() => catchUp()) : copy;
  }
  return copy;
}

onBothStores('the feed', (server) => {
  test('pages through one large write and many routes, while a sent record is taken away', async () => {
    const district = await server.addDistrict();
    await seedCaseload(server.context, district, { count: PAGE_SIZE + 50 });
    const changes = Array.from({ length: MAX_ROUTES_IN_PAGE }, () => ({
      id: randomUUID(),
      entity: 'route',
      payload: { name: 'Round', date: today() },
    }));
    await ok(district.advocate.post('/sync', { changes }));
    await district.addRoute([]);

    const copy = follower(district.advocate);
    await copy.catchUp(() =>
      ok(district.coordinator.delete(`/assignments/${[...copy.records.keys()][0]}`)),
    );
    expect(copy.pages).toBe(3);
    expect(copy.records.size).toBe(PAGE_SIZE + 49 + MAX_ROUTES_IN_PAGE + 1);
  });

  test('misses nothing under sixteen concurrent writers', async () => {
    const district = await server.addDistrict();
    const colleague = await district.addUser('advocate');
    const lastTouches = [
      ({ id }) => district.advocate.post(`/assignments/${id}/attempts`, noAnswer()),
      (visit) => district.edit(visit, { advocateId: colleague.id }),
      ({ student }) =>
        district.coordinator.patch(`/students/${student.id}`, { version: 1, grade: 6 }),
    ];
    let isWriting = true;
    const writers = Promise.all(
      Array.from({ length: 16 }, async () => {
        for (const touch of lastTouches) await ok(touch(await district.assign()));
      }),
    ).finally(() => (isWriting = false));

    const copy = follower(district.advocate);
    while (isWriting) await copy.catchUp();
    await writers;
    await copy.catchUp();
    expect(copy.records.size).toBe(32);
    expect(copy.records).toEqual((await follower(district.advocate).catchUp()).records);
  });

  test('tells each user of their own records alone, and of the district only when it changes', async () => {
    const [district, other] = [await server.addDistrict(), await server.addDistrict()];
    const colleague = await district.addUser('advocate');
    const [moved, deleted] = [await district.assign(), await district.assign()];
    const { cursor, district: first } = await ok(district.advocate.get('/sync'));
    expect(first).toMatchObject({ schools: ['Lantern Elementary'], years: [moved.academicYear] });
    await ok(district.edit(moved, { advocateId: colleague.id }));
    await ok(district.coordinator.delete(`/assignments/${deleted.id}`));

    async function newsFor(actor, more = '') {
      const page = await ok(actor.get(`/sync?since=${cursor}${more}`));
      return [page.assignments.map(({ id }) => id), page.removed.assignments, page.district?.id];
    }
    expect(await newsFor(district.advocate)).toEqual([[], [moved.id, deleted.id], undefined]);
    expect(await newsFor(colleague)).toEqual([[moved.id], [], undefined]);
    expect(await newsFor(district.coordinator)).toEqual([[moved.id], [deleted.id], undefined]);
    expect(await newsFor(district.coordinator, '&records=false')).toEqual([
      [],
      [deleted.id],
      undefined,
    ]);
    expect(await newsFor(other.coordinator)).toEqual([[], [], other.id]);
  });

  test('a record that left and came back is present', async () => {
    const district = await server.addDistrict();
    const visit = await district.assign();
    const { cursor } = await ok(district.advocate.get('/sync'));
    await ok(district.edit(visit, { advocateId: (await district.addUser('advocate')).id }));
    await ok(district.edit(visit, { advocateId: district.advocate.id }));
    expect(await ok(district.advocate.get(`/sync?since=${cursor}`))).toMatchObject({
      assignments: [{ id: visit.id }],
      removed: { assignments: [] },
    });
  });

  test('starts again from a cursor that it does not know, and says little when nothing is new', async () => {
    const { advocate, assign } = await server.addDistrict();
    const { id } = await assign();
    for (const since of [`1.${randomUUID()}`, 'nonsense', '2025-01-01T00:00:00Z']) {
      expect(await ok(advocate.get(`/sync?since=${since}`))).toMatchObject({
        reset: true,
        assignments: [{ id }],
      });
    }
    const { cursor } = await ok(advocate.get('/sync'));
    const { body, bytes } = await advocate.get(`/sync?since=${cursor}`);
    expect(body).toMatchObject({ cursor, more: false, reset: false, assignments: [], routes: [] });
    expect(bytes.length).toBeLessThan(1000);
  });

  test('keeps to one academic year when asked', async () => {
    const { advocate, assign, addRoute } = await server.addDistrict();
    await addRoute([await assign()]);
    const old = await assign({ dueDate: '2021-06-30' });
    const route = await ok(advocate.post('/routes', { name: 'Old', date: '2020-07-01' }));
    expect(await ok(advocate.get('/sync?year=2020-21'))).toMatchObject({
      assignments: [old],
      routes: [route],
    });
    expect((await advocate.get('/sync?year=0000-01')).status).toBe(422);
  });
});
