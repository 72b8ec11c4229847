import { createServer, openPostgresStore, type ServerParts } from '@porchlight/server';
import { createDistrict } from '@porchlight/server/districts/service';
import type { Mail } from '@porchlight/server/mail/mailer';
import { createUser } from '@porchlight/server/team/createUser';
import { createMemoryStore } from '../store/memoryStore';
import { apiAt, newEmail, signInAt, TEST_PASSWORD, TEST_TIME_ZONE } from './actor';
import { scratchDatabase, scratchFolder } from './scratch';
import { staffedDistrict } from './testDistrict';

/** The real server in this process, on a store of its own, with a clock that can be moved. */
export async function startTestServer(
  kind: 'memory' | 'postgres',
  parts: Partial<ServerParts> = {},
) {
  const database = kind === 'postgres' ? await scratchDatabase() : undefined;
  const store = database ? await openPostgresStore(database.url) : createMemoryStore();
  const folder = await scratchFolder();
  const mails: Mail[] = [];
  const clock = { aheadMs: 0 };
  const { server, context } = await createServer({
    store,
    mailer: { send: async (mail) => void mails.push(mail) },
    settings: { publicUrl: 'http://localhost', dataDir: folder.path, trustProxy: false },
    clock: () => Date.now() + clock.aheadMs,
    // Only faults: without them a 500 in a test says nothing.
    logTo: { write: (line) => JSON.parse(line).level >= 50 && console.error(line) },
    ...parts,
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  async function addDistrict(timeZone = TEST_TIME_ZONE) {
    const { id } = await createDistrict(context, { name: 'Sample Unified', timeZone });
    return staffedDistrict(id, async (role, name = 'Robin Sample') => {
      const email = newEmail(role);
      await createUser(context, { districtId: id, email, name, role, password: TEST_PASSWORD });
      return signInAt(url, email);
    });
  }

  async function stop() {
    await server.close();
    await store.close();
    await Promise.all([database?.drop(), folder.remove()]);
  }
  return {
    url,
    databaseUrl: database?.url,
    context,
    mails,
    clock,
    nobody: apiAt(url),
    addDistrict,
    stop,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
