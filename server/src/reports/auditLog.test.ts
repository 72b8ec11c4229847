import { describeAuditEvent } from '@porchlight/domain';
import { runSql } from '@porchlight/dev/databases';
import { contact, ok } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { startTestServer } from '@porchlight/dev/testing/testServer';
import { expect, onTestFinished, test } from 'vitest';

async function told(reader, query = '') {
  const { items } = await ok(reader.get(`/audit?${query}`));
  return items
    .map(describeAuditEvent)
    .map(({ sentence, detail }) => `${sentence} ${detail}`.trim())
    .sort();
}

const named = (firstName) => ({ student: { firstName, lastName: 'Ruiz' } });

onBothStores('the audit log', (server) => {
  test('says in plain words who changed what and who signed in', async () => {
    const { coordinator, advocate, assign, edit, addRoute } = await server.addDistrict();
    const visit = await assign(named('Ana'));
    await addRoute([visit], { started: true });
    await ok(edit(visit, { dueDate: '2020-01-01' }));
    await ok(advocate.post(`/assignments/${visit.id}/attempts`, contact()));
    await ok(edit(visit, { status: 'completed_closed' }));
    await ok(coordinator.patch(`/users/${advocate.id}`, { active: false }));

    expect(await told(coordinator, 'kind=casework')).toEqual([
      'Avery Sample recorded an attempt for Ana Ruiz.',
      'Casey Sample closed an assignment for Ana Ruiz. Now Completed & Closed.',
      'Casey Sample created an assignment for Ana Ruiz.',
      'Casey Sample edited an assignment for Ana Ruiz. Changed: due date.',
    ]);
    expect(await told(coordinator, `kind=signIns&actorId=${advocate.id}`)).toEqual([
      'Avery Sample signed in.',
    ]);
    expect(await told(coordinator)).toEqual(
      expect.arrayContaining([
        'An administrator created the district.',
        'Avery Sample marked a route in progress.',
        'Casey Sample deactivated Avery Sample.',
      ]),
    );
  });

  test('knows whose record each export and printout held', async () => {
    const { coordinator, advocate, assign } = await server.addDistrict();
    const [ana, luis] = [await assign(named('Ana')), await assign(named('Luis'))];
    await assign({ studentId: ana.studentId });
    await ok(advocate.get('/exports/assignments.csv'));
    await ok(coordinator.get('/exports/assignments.csv?q=luis'));
    await ok(coordinator.get(`/students/${ana.studentId}/history.pdf`));

    expect(await told(coordinator, `kind=exports&studentId=${ana.studentId}`)).toEqual([
      'Avery Sample exported the assignments of 2 students.',
      'Casey Sample printed the contact history of Ana Ruiz.',
    ]);
    expect(await told(coordinator, `kind=exports&studentId=${luis.studentId}`)).toEqual([
      'Avery Sample exported the assignments of 2 students.',
      'Casey Sample exported the assignments of 1 student.',
    ]);
  });

  test('filters by the district’s days, and pages without a gap', async () => {
    const { coordinator, addStudent } = await server.addDistrict();
    for (const time of ['06-29T23:30', '06-30T00:30', '06-30T23:30', '07-01T00:30']) {
      server.clock.aheadMs = Date.parse(`2025-${time}:00-07:00`) - Date.now();
      await addStudent({ lastName: time });
    }
    const day = '/audit?from=2025-06-30&to=2025-06-30&limit=1';
    const first = await ok(coordinator.get(day));
    expect(first.items).toMatchObject([{ studentName: 'Sam 06-30T23:30' }]);
    expect(await ok(coordinator.get(`${day}&cursor=${first.nextCursor}`))).toMatchObject({
      items: [{ studentName: 'Sam 06-30T00:30' }],
      nextCursor: null,
    });
  });

  test('is closed to advocates and to other districts', async () => {
    const { advocate, assign } = await server.addDistrict();
    const { studentId } = await assign();
    const { coordinator: stranger } = await server.addDistrict();
    expect((await advocate.get('/audit')).status).toBe(403);
    expect(await ok(stranger.get(`/audit?studentId=${studentId}`))).toEqual({
      items: [],
      nextCursor: null,
      studentName: null,
    });
  });
});

test('PostgreSQL itself refuses to change the log', async () => {
  const server = await startTestServer('postgres');
  onTestFinished(server.stop);
  const { coordinator, assign } = await server.addDistrict();
  await assign();
  await ok(coordinator.get('/exports/assignments.csv'));
  for (const table of ['audit', 'disclosures']) {
    for (const change of [
      `update ${table} set id = id`,
      `delete from ${table}`,
      `truncate ${table}`,
    ]) {
      await expect(runSql(server.databaseUrl, change)).rejects.toThrow('cannot be changed');
    }
  }
});
