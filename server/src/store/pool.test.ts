import { scratchDatabase } from '@porchlight/dev/testing';
import { expect, onTestFinished, test } from 'vitest';
import { createPool } from './pool';

const READ_AS = {
  '2026-03-08 01:02:03-08': '2026-03-08T09:02:03.000Z',
  '2026-03-08 01:02:03.5Z': '2026-03-08T01:02:03.500Z',
  '2026-12-31 23:59:59.999999Z': '2026-12-31T23:59:59.999Z',
  '12026-03-08 01:02:03.04Z': '+012026-03-08T01:02:03.040Z',
};

test.each(['UTC', 'Asia/Kolkata'])('a time reads the same from a database in %s', async (zone) => {
  const database = await scratchDatabase();
  const pool = createPool({ connectionString: database.url, max: 1 });
  onTestFinished(() => pool.end().then(database.drop));
  await pool.query(`set time zone '${zone}'`);
  const { rows } = await pool.query('select unnest($1::timestamptz[]) as at', [
    Object.keys(READ_AS),
  ]);
  expect(rows.map(({ at }) => at)).toEqual(Object.values(READ_AS));
});
