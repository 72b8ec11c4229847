import { runSql } from '@porchlight/dev/databases';
import { contact, ok } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { startTestServer } from '@porchlight/dev/testing/testServer';
import { NO_COUNTS } from '@porchlight/domain';
import { expect, onTestFinished, test } from 'vitest';
import { openPostgresStore } from '../store/postgresStore';

async function expectCounts(actor, query, some) {
  const { counts, items } = await ok(actor.get(`/assignments?${query}`));
  expect(counts, query).toEqual({ ...NO_COUNTS, ...some });
  expect(items, query).toHaveLength(Object.values(counts).reduce((sum, count) => sum + count));
}

onBothStores('counts over all years', (server) => {
  test('follow every change to an assignment or its student', async () => {
    const { coordinator, advocate, assign } = await server.addDistrict();
    const abbot = await assign({ student: { lastName: 'Abbot' } });
    const zeller = await assign({ student: { lastName: 'Zeller' } });
    await expectCounts(coordinator, '', { assigned: 2 });

    await ok(advocate.post(`/assignments/${abbot.id}/attempts`, contact()));
    await expectCounts(coordinator, 'q=abbot', { completed: 1 });

    const moved = { version: zeller.version, studentId: abbot.studentId, type: 'phone_call' };
    await ok(coordinator.patch(`/assignments/${zeller.id}`, moved));
    await expectCounts(coordinator, 'q=zeller', {});
    await expectCounts(coordinator, 'q=abbot&type=phone_call', { assigned: 1 });

    const { version } = await ok(coordinator.get(`/students/${abbot.studentId}`));
    await ok(coordinator.patch(`/students/${abbot.studentId}`, { version, lastName: 'Baker' }));
    await expectCounts(coordinator, 'q=abbot', {});
    await expectCounts(coordinator, 'q=baker', { assigned: 1, completed: 1 });

    await ok(coordinator.delete(`/assignments/${zeller.id}`));
    await expectCounts(coordinator, '', { completed: 1 });
  });

  test('leave out other districts’ work, and for an advocate their colleagues’', async () => {
    const [ours, theirs] = [await server.addDistrict(), await server.addDistrict()];
    await theirs.assign({ student: { lastName: 'Abbot' } });
    for (const query of ['', 'q=abbot']) {
      await expectCounts(theirs.advocate, query, { assigned: 1 });
      await expectCounts(await theirs.addUser('advocate'), query, {});
      await expectCounts(ours.coordinator, query, {});
    }
  });
});

test('an upgrade counts the work that is already there', async () => {
  const server = await startTestServer('postgres');
  onTestFinished(server.stop);
  const { coordinator, advocate, assign } = await server.addDistrict();
  const { id, studentId } = await assign({ student: { lastName: 'Abbot' } });
  await assign({ studentId, type: 'phone_call' });
  await ok(advocate.post(`/assignments/${id}/attempts`, contact()));
  await runSql(
    server.databaseUrl,
    `drop table tallies; drop function tally, retally cascade;
     drop index "assignments by school", "assignments by grade", "assignments by last attempt";
     delete from kysely_migration where name >= '009'`,
  );

  await (await openPostgresStore(server.databaseUrl)).close();
  await expectCounts(coordinator, 'q=abbot', { assigned: 1, completed: 1 });
  await expectCounts(coordinator, 'type=home_visit', { completed: 1 });
});
