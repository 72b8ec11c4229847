import { randomUUID } from 'node:crypto';
import { describeAuditEvent } from '@porchlight/domain';
import { runSql } from '@porchlight/dev/databases';
import { contact, noAnswer, ok } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { noSignal, TestPhone } from '@porchlight/dev/testing/testPhone';
import { expect, test } from 'vitest';

// Every personal value of the student to be erased has one of these in it. They are long,
// because the tables also hold random tokens, which spell any short word sooner or later.
const PERSONAL = /.{0,60}(quillzyx|202-555-0177|41\.7171|120\.7171).{0,20}/gi;

const TABLES = [
  'students',
  'assignments',
  'attempts',
  'routes',
  'lateNotes',
  'replacedDetails',
  'removals',
  'receipts',
  'audit',
  'districts',
];

/** On PostgreSQL it is every table that exists, so that a new one cannot be forgotten. */
async function everythingStored({ databaseUrl, context }, districtId) {
  if (!databaseUrl) {
    const db = context.store.scoped({ districtId });
    return JSON.stringify(await Promise.all(TABLES.map((table) => db[table].find({}))));
  }
  const everyTable = `select query_to_xml(format('table %I', tablename), true, false, '')
    from pg_tables where schemaname = 'public'`;
  return JSON.stringify(await runSql(databaseUrl, everyTable));
}

const record = (by, { id }, outcome) => by.post(`/assignments/${id}/attempts`, outcome);

/** A student who has left a trace in every place that can hold one, and a sibling who stays. */
async function studentWithAPast(server) {
  const district = await server.addDistrict();
  const { coordinator, advocate, assign, addRoute, edit } = district;
  const pastHolder = await district.addUser('advocate');
  const student = await district.addStudent({
    studentNumber: 'QUILLZYX1',
    firstName: 'Quillzyxana',
    lastName: 'Quillzyxruíz',
    school: 'Quillzyx Home School',
    guardianName: 'Quillzyxmother',
    guardianPhone: '202-555-0177',
    address: '1 Quillzyx Lane',
    lat: 41.7171,
    lng: -120.7171,
    safetyNote: { text: 'Quillzyx dog', date: '2025-01-01' },
  });
  const theirs = { studentId: student.id, referralReason: 'Quillzyx referral' };
  const [visit, open] = [await assign(theirs), await assign({ ...theirs, dueDate: '2023-03-03' })];
  const moved = await assign({ ...theirs, advocateId: pastHolder.id });
  const sibling = await assign({
    referralReason: 'Minds Quillzyxana',
    student: {
      lat: 41.5,
      lng: -120.5,
      safetyNote: { text: 'Quillzyxana bites', date: '2025-01-01' },
    },
  });
  await assign({ referralReason: 'Skips with QUILLZYXANA QUILLZYXRUIZ' });
  await ok(record(advocate, await assign(), noAnswer({ notes: 'Ask\nQuillzyxana Quillzyxruíz' })));

  const route = await addRoute([visit, sibling], { started: true, name: 'Quillzyxana first' });
  const atDoor = { routeId: route.id, doorId: randomUUID() };
  const attempt = await ok(
    record(
      advocate,
      visit,
      contact({ ...atDoor, personContacted: 'Quillzyxmother', notes: 'Quillzyx note' }),
    ),
  );
  await ok(
    record(
      advocate,
      sibling,
      contact({ ...atDoor, notes: 'Stays home with quillzyxana Quillzyxruiz.' }),
    ),
  );
  await ok(
    advocate.post(`/assignments/${visit.id}/attempts/${attempt.id}/revisions`, {
      reason: 'Quillzyx slip',
      notes: 'Quillzyx better',
    }),
  );
  const { stops } = await ok(advocate.patch(`/routes/${route.id}`, { state: 'completed' }));
  const db = server.context.store.scoped({ districtId: district.id });
  await db.routes.update(
    { id: route.id },
    { stops: stops.map((stop) => ({ ...stop, polyline: 'quillzyx' })) },
  );
  await db.replacedDetails.save([
    {
      districtId: district.id,
      id: randomUUID(),
      studentId: student.id,
      field: 'address',
      value: '2 Quillzyx Court',
    },
  ]);

  const draft = await addRoute([]);
  await ok(
    advocate.post(`/routes/${draft.id}/import`, {
      stops: [{ assignmentId: open.id, address: '3 Quillzyx Motel' }],
    }),
  );
  await addRoute([moved], { by: pastHolder, started: true });
  const oldPhone = await TestPhone.signedIn(server.url, pastHolder);
  await ok(edit(moved, { advocateId: advocate.id }));
  await oldPhone.record(moved, noAnswer({ notes: 'Quillzyx late note' }));
  await ok(edit(moved, { status: 'pending_closed', closeNote: 'Quillzyx moved away' }));
  await ok(coordinator.get('/exports/attempts.csv?q=quillzyxana'));

  const erase = () => ok(coordinator.delete(`/students/${student.id}`));
  return { ...district, student, open, sibling, route, oldPhone, erase };
}

onBothStores('erasing a student', (server) => {
  test('leaves nothing of theirs in any table, and only the fact in the log', async () => {
    const { id, coordinator, student, erase } = await studentWithAPast(server);
    expect(await everythingStored(server, id)).toMatch(/Quillzyx late note/);
    await erase();

    expect((await everythingStored(server, id)).match(PERSONAL)).toBeNull();
    const { removals } = server.context.store.scoped({ districtId: id });
    expect(await removals.count({ studentId: student.id })).toBe(0);
    const { items } = await ok(coordinator.get(`/audit?studentId=${student.id}`));
    expect(items.map((event) => describeAuditEvent(event).sentence)).toEqual(
      expect.arrayContaining([
        'Casey Sample erased a student.',
        'Avery Sample recorded an attempt for an erased student.',
      ]),
    );
  });

  test('keeps the sibling’s record and the miles driven', async () => {
    const { advocate, sibling, route, erase } = await studentWithAPast(server);
    const distances = async () =>
      (await ok(advocate.get(`/routes/${route.id}`))).stops.map((stop) => [
        stop.state,
        stop.legMeters,
        stop.arrivals,
      ]);
    const before = await distances();
    await erase();
    expect(await distances()).toEqual(before);
    expect(await ok(advocate.get(`/assignments/${sibling.id}`))).toMatchObject({
      status: 'completed',
      attempts: [{ notes: 'Stays home with [erased].' }],
    });
  });

  test('finds the name as other families’ notes really write it', async () => {
    const { coordinator, advocate, addStudent, assign, addRoute } = await server.addDistrict();
    const { id } = await addStudent({
      studentNumber: '770123',
      firstName: 'Maria Jose',
      lastName: "de la Peña O'Neil",
      guardianName: '',
    });
    const spellings = ['María de la Pena', 'José ONeil', 'Peña, María'.normalize('NFD'), '770123'];
    for (const name of spellings) await assign({ referralReason: `Skips with ${name}.` });
    const route = await addRoute([], { name: 'Find Maria Peña' });
    await ok(coordinator.delete(`/students/${id}`));

    const { items } = await ok(coordinator.get('/assignments'));
    expect(items.map(({ referralReason }) => referralReason)).toEqual(
      spellings.map(() => 'Skips with [erased].'),
    );
    expect((await ok(advocate.get(`/routes/${route.id}`))).name).toBe('Find [erased]');
  });

  test('leaves other families’ notes alone when they may mean somebody else', async () => {
    const { coordinator, addStudent, assign } = await server.addDistrict();
    const child = (firstName, lastName) => addStudent({ firstName, lastName, guardianName: '' });
    const erased = [
      await child('José', 'Luna'),
      await child('Avery', 'Sample'),
      await child('Eva', 'Ruiz'),
    ];
    await child('Jose', 'Luna');
    const referralReason = 'Walks with José Luna. Avery Sample knows Eva Ruiz.';
    const { id } = await assign({ referralReason, student: { guardianName: 'Eva Ruiz' } });
    for (const student of erased) await ok(coordinator.delete(`/students/${student.id}`));
    expect(await ok(coordinator.get(`/assignments/${id}`))).toMatchObject({
      referralReason,
      version: 1,
    });
  });

  test.each(['(?', 'Ж'.repeat(100), 'ab '.repeat(33), '李', 'Straße-Æ'])(
    'works for a student named %s',
    async (name) => {
      const { coordinator, addStudent, assign } = await server.addDistrict();
      const { id } = await addStudent({ firstName: name, lastName: name, guardianName: '' });
      const other = await assign();
      await ok(coordinator.delete(`/students/${id}`));
      expect(await ok(coordinator.get(`/assignments/${other.id}`))).toEqual(other);
    },
  );

  test('reaches devices by sync, and an outcome queued meanwhile brings nothing back', async () => {
    const { id, advocate, student, open, oldPhone, erase } = await studentWithAPast(server);
    const phone = await TestPhone.signedIn(server.url, advocate);
    phone.network = noSignal;
    await phone.record(open, noAnswer({ studentId: student.id, notes: 'Quillzyx queued' }));
    await erase();

    for (const device of [phone, oldPhone]) {
      expect(await device.storedText()).toMatch(/Quillzyx/);
      await device.sync();
      expect((await device.storedText()).match(PERSONAL)).toBeNull();
      expect(device.queue.pending).toEqual([]);
    }
    expect((await everythingStored(server, id)).match(PERSONAL)).toBeNull();
  });

  test('is for the district’s own coordinators', async () => {
    const { coordinator, advocate, assign } = await server.addDistrict();
    const path = `/students/${(await assign()).studentId}`;
    expect((await advocate.delete(path)).status).toBe(403);
    expect((await (await server.addDistrict()).coordinator.delete(path)).status).toBe(404);
    expect((await coordinator.delete(path)).status).toBe(204);
    expect((await coordinator.get(path)).status).toBe(404);
  });
});
