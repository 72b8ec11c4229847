import { afterAll, afterEach, beforeAll, describe } from 'vitest';
import { startTestServer, type TestServer } from './testServer';

/** Runs a suite once on each store. `server` is filled in by the time that its tests run. */
export function onBothStores(name: string, suite: (server: TestServer) => void) {
  describe.each(['memory', 'postgres'] as const)(`${name}, on %s`, (kind) => {
    const server = {} as TestServer;
    beforeAll(async () => void Object.assign(server, await startTestServer(kind)));
    afterEach(() => void (server.clock.aheadMs = 0));
    afterAll(() => server.stop?.());
    suite(server);
  });
}
