import { randomUUID } from 'node:crypto';
import { contact, noAnswer, ok, today } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { beforeAll, expect, test } from 'vitest';

const CLOSING = { status: 'pending_closed', closeNote: 'The family has moved away' };
const stopsFor = (visits) => visits.map(({ id }) => ({ assignmentId: id }));
const statusOf = async (call) => (await call).status;

onBothStores('routes', (server) => {
  let district, advocate, colleague;
  beforeAll(async () => {
    district = await server.addDistrict();
    advocate = district.advocate;
    colleague = await district.addUser('advocate');
  });

  const visits = (count) =>
    Promise.all(
      Array.from({ length: count }, (_, index) =>
        district.assign({ student: { lat: 38 + index / 100, lng: -121 } }),
      ),
    );
  const latest = ({ id }) => ok(advocate.get(`/routes/${id}`));
  const move = ({ id }, state) => advocate.patch(`/routes/${id}`, { state });
  const mark = ({ id }, visit, state) =>
    advocate.patch(`/routes/${id}/stops/${visit.id}`, { state });
  const replace = ({ id, version }, list) =>
    advocate.put(`/routes/${id}/stops`, { version, stops: stopsFor(list) });
  const append = ({ id }, list) => advocate.post(`/routes/${id}/import`, { stops: stopsFor(list) });

  test('creating is safe to repeat, and cannot take another advocate’s id', async () => {
    const input = { id: randomUUID(), name: ' North side ', date: '2031-05-06' };
    const replies = await Promise.all([
      advocate.post('/routes', input),
      advocate.post('/routes', input),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([201, 201]);
    expect(await statusOf(colleague.post('/routes', input))).toBe(409);
    const { items } = await ok(advocate.get('/routes?from=2031-05-06&to=2031-05-06'));
    expect(items).toMatchObject([
      { name: 'North side', state: 'draft', stops: [], totalMeters: 0 },
    ]);
  });

  test.each([
    [{ name: ' ' }, 'name'],
    [{ name: 'n'.repeat(61) }, 'name'],
    [{ date: '2031-02-30' }, 'date'],
  ])('refuses to create with %o', async (wrong, field) => {
    const { status, body } = await advocate.post('/routes', {
      name: 'Round',
      date: today(),
      ...wrong,
    });
    expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
  });

  test('only its advocate changes a route, and only their coordinators see it too', async () => {
    const [visit] = await visits(1);
    const route = await district.addRoute([visit]);
    const elsewhere = await server.addDistrict();
    const path = `/routes/${route.id}`;
    const reads = (actor) => [actor.get(path), actor.get(`${path}/assignments`)];
    const writes = (actor) => [
      actor.patch(path, { state: 'in_progress' }),
      actor.put(`${path}/stops`, { version: route.version, stops: [] }),
      actor.post(`${path}/import`, { stops: [] }),
      actor.patch(`${path}/stops/${visit.id}`, { state: 'skipped' }),
      actor.delete(path),
    ];
    const statuses = async (calls) => [...new Set(await Promise.all(calls.map(statusOf)))];

    for (const stranger of [colleague, elsewhere.advocate]) {
      expect(await statuses([...reads(stranger), ...writes(stranger)])).toEqual([404]);
    }
    expect(await statuses(reads(elsewhere.coordinator))).toEqual([404]);
    expect(await statuses(reads(district.coordinator))).toEqual([200]);
    expect(await statuses(writes(district.coordinator))).toEqual([403]);
    expect(await latest(route)).toEqual(route);
  });

  test('lists by date, a page at a time', async () => {
    const planner = await district.addUser('advocate');
    for (const day of [2, 3, 1])
      await ok(planner.post('/routes', { name: `Day ${day}`, date: `2030-01-0${day}` }));
    const first = await ok(planner.get('/routes?limit=2'));
    const second = await ok(
      district.coordinator.get(`/routes?advocateId=${planner.id}&cursor=${first.nextCursor}`),
    );
    expect([...first.items, ...second.items].map(({ name }) => name)).toEqual([
      'Day 3',
      'Day 2',
      'Day 1',
    ]);
    expect(second.nextCursor).toBeNull();
  });

  test('takes only the advocate’s own open home visits, each once', async () => {
    const [open, closed] = await visits(2);
    await ok(district.edit(closed, CLOSING));
    const call = await district.assign({ type: 'phone_call' });
    const foreign = await district.assign({ advocateId: colleague.id });
    const route = await district.addRoute([]);
    for (const [visit, status] of [
      [open, 422],
      [closed, 422],
      [call, 422],
      [foreign, 404],
      [{ id: randomUUID() }, 404],
    ]) {
      expect(await statusOf(replace(route, [open, visit]))).toBe(status);
    }
    expect(await latest(route)).toEqual(route);
  });

  test('importing appends what is new, up to 50 stops', async () => {
    const all = await visits(52);
    const route = await district.addRoute(all.slice(0, 48));
    expect((await append(route, all.slice(47))).body.error.message).toMatch('Leave out 2 stops');
    expect(await statusOf(replace(route, all))).toBe(422);
    const full = await ok(append(route, all.slice(47, 50)));
    expect(full.stops).toMatchObject(stopsFor(all.slice(0, 50)));
    expect(await ok(append(route, all.slice(47, 50)))).toEqual(full);
  });

  test('the total is the sum of the legs, from the start point and around a stop with no location', async () => {
    const [a, b] = await visits(2);
    const route = await district.addRoute([a, await district.assign(), b]);
    expect(route.stops.map(({ legMeters }) => legMeters)).toEqual([0, 0, 1112]);
    const start = { lat: 37.98, lng: -121 };
    const { stops, totalMeters } = await ok(
      advocate.patch(`/routes/${route.id}`, { version: route.version, start }),
    );
    expect([stops[0].legMeters, stops[0].approximate, totalMeters]).toEqual([2224, true, 3336]);
  });

  test('a stop’s own address is that stop’s alone', async () => {
    const [visit] = await visits(1);
    const { id } = await district.addRoute([]);
    const stop = { assignmentId: visit.id, address: '9 Unknown Road' };
    const route = await ok(advocate.post(`/routes/${id}/import`, { stops: [stop] }));
    expect((await ok(replace(route, [visit]))).stops).toMatchObject([{ ...stop, lat: null }]);
    expect((await ok(advocate.get(`/assignments/${visit.id}`))).student).toEqual(visit.student);
  });

  test('an edit needs the latest version, and a conflict brings the server’s copy', async () => {
    const route = await district.addRoute([]);
    const path = `/routes/${route.id}`;
    expect(await statusOf(advocate.patch(path, { name: 'No version' }))).toBe(422);
    const renamed = await ok(advocate.patch(path, { version: route.version, name: 'Renamed' }));
    for (const stale of [
      await advocate.patch(path, { version: route.version, date: today() }),
      await replace(route, []),
    ]) {
      expect([stale.status, stale.body.current]).toEqual([409, renamed]);
    }
  });

  test('the whole route can be sent back with a new name, and a refused move renames nothing', async () => {
    const route = await district.addRoute([]);
    const rename = (fields) =>
      advocate.patch(`/routes/${route.id}`, { ...route, name: 'Renamed', ...fields });
    const refused = await rename({ state: 'completed' });
    expect([refused.status, refused.body.current]).toEqual([409, route]);
    expect(await ok(rename({}))).toMatchObject({ name: 'Renamed', state: 'draft' });
  });

  test('voiding an outcome at the wrong door puts its stop back, until the route is completed', async () => {
    const stops = await visits(2);
    const route = await district.addRoute(stops, { started: true });
    const paths = [];
    for (const { id } of stops) {
      const attempt = await ok(
        advocate.post(`/assignments/${id}/attempts`, contact({ routeId: route.id })),
      );
      paths.push(`/assignments/${id}/attempts/${attempt.id}/revisions`);
    }
    const voiding = { voided: true, reason: 'Wrong door' };
    await ok(district.coordinator.post(paths[1], voiding));
    expect((await latest(route)).stops[1]).toMatchObject({ state: 'pending', arrivals: [] });

    await ok(mark(route, stops[1], 'skipped'));
    await ok(move(route, 'completed'));
    await ok(advocate.post(paths[0], voiding));
    expect((await latest(route)).stops[0]).toMatchObject({ state: 'done', arrivals: [] });
  });

  test('goes from draft to completed and no other way, without a new version', async () => {
    expect(await statusOf(move(await district.addRoute([]), 'in_progress'))).toBe(409);
    const [a, b] = await visits(2);
    const route = await district.addRoute([a, b]);
    const steps = [
      [() => move(route, 'completed'), 409],
      [() => mark(route, a, 'done'), 409],
      [() => move(route, 'in_progress'), 200],
      [() => move(route, 'draft'), 409],
      [() => advocate.delete(`/routes/${route.id}`), 409],
      [() => mark(route, a, 'done'), 200],
      [() => mark(route, a, 'pending'), 409],
      [() => mark(route, b, 'skipped'), 200],
      [() => mark(route, b, 'pending'), 200],
      [() => move(route, 'completed'), 409],
      [() => mark(route, b, 'skipped'), 200],
      [() => move(route, 'completed'), 200],
      [() => mark(route, b, 'pending'), 409],
      [() => move(route, 'in_progress'), 409],
      [() => replace(route, [a]), 409],
      [() => append(route, [a]), 409],
    ];
    for (const [step, status] of steps) expect(await statusOf(step()), String(step)).toBe(status);
    expect(await latest(route)).toMatchObject({
      state: 'completed',
      completedAt: expect.any(String),
      version: route.version,
    });
  });

  test('a draft can be deleted, and devices hear of it', async () => {
    const { id } = await district.addRoute([], { by: colleague });
    const { cursor } = await ok(colleague.get('/sync'));
    expect(await statusOf(colleague.delete(`/routes/${id}`))).toBe(204);
    expect(await statusOf(colleague.get(`/routes/${id}`))).toBe(404);
    expect((await ok(colleague.get(`/sync?since=${cursor}`))).removed.routes).toEqual([id]);
  });

  test('replacing the list keeps states and never drops a done stop', async () => {
    const [a, b, c] = await visits(3);
    const route = await district.addRoute([a, b, c], { started: true });
    await ok(advocate.post(`/assignments/${b.id}/attempts`, noAnswer({ routeId: route.id })));
    await ok(mark(route, c, 'skipped'));
    expect((await ok(replace(route, [c, a]))).stops.map(({ state }) => state)).toEqual([
      'done',
      'skipped',
      'pending',
    ]);
    expect((await ok(advocate.get(`/assignments/${b.id}`))).status).toBe('assigned');
  });

  test('a pending stop ends by itself when its visit does', async () => {
    const [closed, moved, deleted, completed] = await visits(4);
    const route = await district.addRoute([closed, moved, deleted, completed], { started: true });
    await ok(district.edit(closed, CLOSING));
    await ok(district.edit(moved, { advocateId: colleague.id }));
    await ok(district.coordinator.delete(`/assignments/${deleted.id}`));
    await ok(advocate.post(`/assignments/${completed.id}/attempts`, contact()));

    expect(await latest(route)).toMatchObject({
      version: route.version,
      stops: [
        { state: 'skipped', skipReason: 'closed' },
        { state: 'skipped', skipReason: 'moved', lat: null },
        { state: 'skipped', skipReason: 'deleted', lat: null },
        { state: 'done' },
      ],
    });
    const { items } = await ok(advocate.get(`/routes/${route.id}/assignments`));
    expect(items.map(({ id }) => id).sort()).toEqual([closed.id, completed.id].sort());
    expect(await statusOf(mark(route, closed, 'pending'))).toBe(409);
  });

  test('a visit that closed while a list was queued does not sink the day', async () => {
    const [open, closed] = await visits(2);
    const { id: routeId, version } = await district.addRoute([]);
    await ok(district.edit(closed, CLOSING));
    const change = {
      id: randomUUID(),
      entity: 'stopList',
      payload: { routeId, version, stops: stopsFor([closed, open]) },
    };
    expect((await ok(advocate.post('/sync', { changes: [change] }))).results).toMatchObject([
      { status: 200 },
    ]);
    expect((await latest({ id: routeId })).stops.map(({ state }) => state)).toEqual([
      'skipped',
      'pending',
    ]);
  });

  test('withdrawing a stop does not send a settled route back to the router', async () => {
    const stops = await visits(3);
    const route = await district.addRoute(stops, { started: true });
    for (const visit of stops) await ok(mark(route, visit, 'done'));
    await ok(move(route, 'completed'));
    const { routes } = server.context.store.scoped({ districtId: district.id });
    await routes.update({ id: route.id }, { awaitsRoads: false });
    await ok(district.edit(stops[2], { advocateId: colleague.id }));
    expect(await routes.first({ id: route.id })).toMatchObject({
      awaitsRoads: false,
      totalMeters: 2224,
      stops: [{}, {}, { withdrawn: true }],
    });
  });

  test('legs follow a moved pin until the route is completed', async () => {
    const [a, b] = await visits(2);
    const [draft, driven] = [
      await district.addRoute([a, b]),
      await district.addRoute([a, b], { started: true }),
    ];
    for (const visit of [a, b]) await ok(mark(driven, visit, 'done'));
    await ok(move(driven, 'completed'));
    await ok(
      district.coordinator.patch(`/students/${b.studentId}`, {
        version: b.student.version,
        lat: 38.02,
        lng: -121,
      }),
    );
    expect([(await latest(draft)).totalMeters, (await latest(driven)).totalMeters]).toEqual([
      2224, 1112,
    ]);
  });
});
