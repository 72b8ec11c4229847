import { createServer, openPostgresStore } from '@porchlight/server';
import { scratchDatabase, scratchFolder } from '../testing/scratch';

export interface Request {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  url: string;
  authorization?: string;
  body?: string;
}

export interface Reply {
  status: number;
  type: string;
  body: string;
}

/** The real server on a PostgreSQL database of its own. Requests skip only the socket. */
export async function startSimulatedServer() {
  const [database, folder] = await Promise.all([scratchDatabase(), scratchFolder()]);
  const address = new URL(database.url);
  // PostgreSQL itself never crashes here, so waiting for its disk would only cost time.
  address.searchParams.set('options', '-c synchronous_commit=off');
  const store = await openPostgresStore(address.href);
  const { server, context } = await createServer({
    store,
    mailer: { send: async () => {} },
    settings: { publicUrl: 'http://localhost', dataDir: folder.path, trustProxy: false },
  });

  async function send({ method, url, authorization = '', body }: Request): Promise<Reply> {
    const headers = { authorization, ...(body && { 'content-type': 'application/json' }) };
    const reply = await server.inject({ method, url, headers, body });
    return { status: reply.statusCode, type: 'application/json', body: reply.body };
  }

  async function stop() {
    await server.close();
    await store.close();
    await Promise.all([database.drop(), folder.remove()]);
  }
  return { context, send, stop };
}

export type SimulatedServer = Awaited<ReturnType<typeof startSimulatedServer>>;
