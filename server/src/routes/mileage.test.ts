import { randomUUID } from 'node:crypto';
import { noAnswer, ok } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { expect, test } from 'vitest';

const OFFICE = { lat: 38, lng: -121 };
const HOME = { lat: 38.060787, lng: -121, address: '12 Elm Street' };
// June 30, 6:30 pm in the district.
const EVENING = '2024-07-01T01:30:00.000Z';

onBothStores('team mileage', (server) => {
  async function afterVisitingSiblings() {
    const district = await server.addDistrict();
    const { advocate } = district;
    const siblings = await Promise.all([1, 2, 3].map(() => district.assign({ student: HOME })));
    const route = await district.addRoute(siblings, { started: true, name: 'The Example family' });
    await ok(advocate.patch(`/routes/${route.id}`, { version: route.version, start: OFFICE }));
    const outcome = noAnswer({
      at: EVENING,
      arrivedAt: EVENING,
      routeId: route.id,
      doorId: randomUUID(),
    });
    for (const { id } of siblings) await ok(advocate.post(`/assignments/${id}/attempts`, outcome));
    return { ...district, route, db: server.context.store.scoped({ districtId: district.id }) };
  }

  test('three siblings 4.2 miles away are three attempts, one door and 4.2 miles', async () => {
    const { coordinator, advocate, db } = await afterVisitingSiblings();
    expect(await db.attempts.count({})).toBe(3);
    expect((await ok(coordinator.get('/mileage?month=2024-06'))).advocates).toEqual([
      { id: advocate.id, name: 'Avery Sample', miles: 4.2, doors: 1, days: 1, approximate: true },
    ]);
    expect((await ok(coordinator.get('/mileage?month=2024-07'))).advocates).toEqual([]);
    const { trips } = await ok(
      coordinator.get(`/mileage/trips?month=2024-06&advocateId=${advocate.id}`),
    );
    expect(trips).toMatchObject([{ date: '2024-06-30', miles: 4.2 }]);
  });

  test('the export names no student, and is audited', async () => {
    const { coordinator, db } = await afterVisitingSiblings();
    const { body, headers } = await coordinator.get('/exports/mileage.csv?month=2024-06');
    expect(headers.get('content-disposition')).toContain('mileage-2024-06.csv');
    expect(body.split('\r\n').slice(1)).toEqual([
      'Avery Sample,2024-06-30,Start point,Door 1,18:30,4.2,yes',
      '',
    ]);
    expect(await db.audit.find({ action: 'export.mileage' })).toMatchObject([
      { actorId: coordinator.id },
    ]);
  });

  test('is for the district’s own coordinators, and needs a real month', async () => {
    const { coordinator, advocate } = await afterVisitingSiblings();
    for (const path of ['/mileage', '/mileage/trips', '/exports/mileage.csv']) {
      const asked = `${path}?advocateId=${advocate.id}&month=`;
      expect((await advocate.get(`${asked}2024-06`)).status).toBe(403);
      expect((await coordinator.get(`${asked}2024-13`)).status).toBe(422);
    }
    const stranger = (await server.addDistrict()).coordinator;
    expect(
      await ok(stranger.get(`/mileage/trips?month=2024-06&advocateId=${advocate.id}`)),
    ).toEqual({ trips: [] });
  });

  test('loses a door once its attempts are voided, even after the route was completed', async () => {
    const { coordinator, advocate, route, db } = await afterVisitingSiblings();
    await ok(advocate.patch(`/routes/${route.id}`, { state: 'completed' }));
    const miles = [];
    for (const { id, assignmentId } of await db.attempts.find({})) {
      const path = `/assignments/${assignmentId}/attempts/${id}/revisions`;
      await ok(coordinator.post(path, { voided: true, reason: 'Never went' }));
      miles.push((await ok(coordinator.get('/mileage?month=2024-06'))).advocates[0]?.miles);
    }
    expect(miles).toEqual([4.2, 4.2, undefined]);
  });
});
