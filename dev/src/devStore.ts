import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { openPostgresStore } from '@porchlight/server';
import { ownDatabase } from './databases';
import { createMemoryStore } from './store/memoryStore';

const DATABASE = 'porchlight_dev';

/**
 * The in-memory store, or with DATABASE_URL a database of its own that lasts between runs. That
 * one starts over when asked to, or when it does not hold a finished seed of this map.
 */
export async function openDevStore({ fresh, map }: { fresh: boolean; map: string }) {
  const kind = process.env.DATABASE_URL ? DATABASE : 'memory';
  const dataDir = fileURLToPath(new URL(`../.data/${kind}`, import.meta.url));
  const marker = join(dataDir, 'seeded-map');
  let database = kind === DATABASE ? await ownDatabase(DATABASE) : undefined;
  const seededMap = await readFile(marker, 'utf8').catch(() => null);
  const isSeeded = Boolean(database?.existed) && !fresh && seededMap === map;

  if (!isSeeded) {
    await database?.drop();
    database &&= await ownDatabase(DATABASE);
    await rm(dataDir, { recursive: true, force: true });
    await mkdir(dataDir, { recursive: true });
  }
  const store = database ? await openPostgresStore(database.url) : createMemoryStore();
  return { store, kind, dataDir, isSeeded, markSeeded: () => writeFile(marker, map) };
}
