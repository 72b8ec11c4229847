import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { runSql } from '@porchlight/dev/databases';
import { contact, noAnswer, ok, scratchFolder } from '@porchlight/dev/testing';
import { CLOSING, DAY_MS, inTheField } from '@porchlight/dev/testing/inTheField';
import { noSignal } from '@porchlight/dev/testing/testPhone';
import { byId } from '@porchlight/domain';
import { expect, onTestFinished, test } from 'vitest';

// The server stays up, so its jobs would log a fault while the database is empty.
const { server, withVisits } = inTheField({ logTo: undefined });

const run = promisify(execFile);

async function everyRow() {
  const tables = await runSql(
    server.databaseUrl,
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const selects = tables.map(
    ({ tablename }) => `select '${tablename}' || t::text as row from "${tablename}" t`,
  );
  return runSql(server.databaseUrl, `${selects.join(' union all ')} order by 1`);
}

/** Returns a function that restores it. */
async function backUp() {
  const folder = await scratchFolder();
  onTestFinished(folder.remove);
  const [file, database] = [join(folder.path, 'porchlight.dump'), `--dbname=${server.databaseUrl}`];
  await run('pg_dump', ['--format=custom', `--file=${file}`, database]);
  return async () => {
    await runSql(server.databaseUrl, 'drop schema public cascade; create schema public');
    await run('pg_restore', ['--no-owner', '--exit-on-error', database, file]);
  };
}

test('a restored backup has every record, and a phone gives back what came after it', async () => {
  const {
    district,
    visits: [early, late, unsent, closed],
    phone,
    onServer,
    notesOn,
  } = await withVisits(4);
  await district.addRoute([early, late], { started: true });
  await ok(district.edit(closed, CLOSING));
  await phone.record(closed, noAnswer({ notes: 'A late note' }));
  await phone.client.discardRefused(phone.queue.refused[0].change.id);
  await phone.record(early, contact({ notes: 'Before the backup' }));
  const [rows, restore] = [await everyRow(), await backUp()];

  const attemptId = randomUUID();
  const correct = (notes) =>
    phone.save('revision', { assignmentId: late.id, attemptId, notes, reason: 'Slip' });
  const forgotten = await district.assign();
  await phone.record(late, contact({ id: attemptId, notes: 'After the backup' }));
  await correct('Corrected');
  await phone.record(forgotten, noAnswer({ notes: 'On work that the backup lacks' }));
  phone.network = noSignal;
  await phone.record(unsent, noAnswer({ notes: 'Still queued' }));
  await correct('Corrected again');

  await restore();
  expect(await everyRow()).toEqual(rows);
  // The counter climbs past the phone's cursor, so only its token can tell the histories apart.
  for (let write = 0; write < 6; write++) await district.assign();
  await phone.sync();

  expect(await Promise.all([early, late, unsent].map(notesOn))).toEqual([
    ['Before the backup'],
    ['Corrected again'],
    ['Still queued'],
  ]);
  expect((await onServer(late)).attempts[0].revisions.map(({ before }) => before.notes)).toEqual([
    'After the backup',
    'Corrected',
  ]);
  expect(phone.queue).toMatchObject({
    pending: [],
    refused: [{ change: { payload: { notes: 'On work that the backup lacks' } } }],
  });
  const { assignments, routes } = await ok(district.advocate.get('/sync'));
  expect([phone.work.assignments, phone.work.routes]).toEqual([byId(assignments), byId(routes)]);
});

test('a phone whose tokens are newer than the backup gives its outcomes back after signing in', async () => {
  const { district, visit, phone, notesOn } = await withVisits(1);
  await phone.record(visit, noAnswer({ notes: 'Before the backup' }));
  const restore = await backUp();
  server.clock.aheadMs = phone.clock.aheadMs = DAY_MS;
  await phone.record(visit, noAnswer({ notes: 'After the backup' }));
  server.clock.aheadMs = 0;
  await restore();

  await phone.sync();
  expect(phone.session).toEqual({ phase: 'signedOut', reason: 'expired' });
  expect(await phone.storedText()).not.toContain(visit.student.lastName);
  await phone.signIn(district.advocate);
  expect(await notesOn(visit)).toEqual(['Before the backup', 'After the backup']);
  expect(phone.queue).toMatchObject({ pending: [], refused: [] });
});
