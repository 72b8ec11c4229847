import { randomUUID } from 'node:crypto';
import { runSql } from '@porchlight/dev/databases';
import { ok, scratchDatabase } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { startTestServer } from '@porchlight/dev/testing/testServer';
import { expect, onTestFinished, test } from 'vitest';
import { pruneCursorTokens } from '../writing';
import { write } from '../writing/write';
import { openPostgresStore } from './postgresStore';

onBothStores('a store', (server) => {
  test('keeps every read and write inside its scope', async () => {
    const [ours, theirs] = [await server.addDistrict(), await server.addDistrict()];
    const { id } = await theirs.assign();
    const { store } = server.context;
    const row = await store.scoped({ districtId: theirs.id }).assignments.first({ id });

    for (const scope of [
      { districtId: ours.id },
      { districtId: theirs.id, advocateId: randomUUID() },
    ]) {
      const { assignments } = store.scoped(scope);
      expect(await assignments.find({ id })).toEqual([]);
      expect(await assignments.update({ id }, { grade: 1 })).toEqual([]);
      expect(await assignments.remove({ id })).toBe(0);
      await expect(assignments.save([row])).rejects.toThrow('outside');
      await expect(assignments.first({ id: undefined })).rejects.toThrow('No value');
    }
  });

  test('undoes a failed write whole, and keeps the writes around it', async () => {
    const district = await server.addDistrict();
    const students = [
      await district.addStudent(),
      await district.addStudent(),
      await district.addStudent(),
    ];
    const scope = { districtId: district.id };
    const writes = students.map(({ id }, index) =>
      write(server.context, { user: null, scope }, async ({ db, audit }) => {
        await db.students.update({ id }, { grade: 9 });
        audit({ action: 'test.promote', recordId: id });
        if (index === 1) throw new Error('Changed my mind');
      }),
    );

    expect((await Promise.allSettled(writes)).map(({ status }) => status)).toEqual([
      'fulfilled',
      'rejected',
      'fulfilled',
    ]);
    const db = server.context.store.scoped(scope);
    const stored = await db.students.find({}, { orderBy: ['studentNumber'] });
    expect(stored.map(({ grade }) => grade)).toEqual([9, 5, 9]);
    expect(await db.audit.count({ action: 'test.promote' })).toBe(2);
  });

  test('prunes old cursor tokens but for the latest', async () => {
    const { advocate, assign } = await server.addDistrict();
    const older = await ok(advocate.get('/sync'));
    await assign();
    const latest = await ok(advocate.get('/sync'));
    server.clock.aheadMs = 46 * 86_400_000;
    await pruneCursorTokens(server.context);
    server.clock.aheadMs = 0;
    await assign();

    expect((await ok(advocate.get(`/sync?since=${older.cursor}`))).reset).toBe(true);
    expect((await ok(advocate.get(`/sync?since=${latest.cursor}`))).reset).toBe(false);
  });
});

test('servers that start together migrate one database once', async () => {
  const database = await scratchDatabase();
  onTestFinished(database.drop);
  const stores = await Promise.all([1, 2, 3].map(() => openPostgresStore(database.url)));
  await Promise.all(stores.map((store) => store.close()));
  expect(await runSql(database.url, 'select from assignments')).toEqual([]);
});

test('a database that cannot hold every character is refused at the start', async () => {
  const [latin, other] = await Promise.all([scratchDatabase(), scratchDatabase()]);
  onTestFinished(() => Promise.all([latin.drop(), other.drop()]));
  const name = new URL(latin.url).pathname.slice(1);
  await latin.drop();
  await runSql(
    other.url,
    `create database ${name} encoding 'LATIN1' locale 'C' template template0`,
  );
  await expect(openPostgresStore(latin.url)).rejects.toThrow(/DATABASE_URL.*LATIN1.*UTF8/);
});

test('the server answers 503 while its database is away, and carries on when it is back', async () => {
  const server = await startTestServer('postgres', { logTo: undefined });
  const other = await scratchDatabase();
  onTestFinished(() => Promise.all([server.stop(), other.drop()]));
  const district = await server.addDistrict();
  const name = new URL(server.databaseUrl).pathname.slice(1);

  await runSql(other.url, `alter database ${name} allow_connections false`);
  await runSql(
    other.url,
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
    [name],
  );
  expect((await server.nobody.get('/health')).status).toBe(503);
  expect((await district.advocate.get('/sync')).status).toBe(503);

  await runSql(other.url, `alter database ${name} allow_connections true`);
  const { id } = await district.assign();
  expect((await ok(district.advocate.get('/sync'))).assignments).toMatchObject([{ id }]);
});
