import { afterAll, afterEach, beforeAll } from 'vitest';
import { ok } from './actor';
import { TestPhone } from './testPhone';
import { startTestServer, type TestServer } from './testServer';

export const DAY_MS = 24 * 60 * 60_000;
export const CLOSING = { status: 'pending_closed', closeNote: 'The family has moved away.' };

/** A server on PostgreSQL for one file of tests that drive the app's client. */
export function inTheField(parts = {}) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer('postgres', parts)));
  afterEach(() => void (server.clock.aheadMs = 0));
  afterAll(() => server.stop?.());

  /** A district with that many open visits, and its advocate's phone, signed in and in sync. */
  async function withVisits(count: number) {
    const district = await server.addDistrict();
    const visits = await Promise.all(Array.from({ length: count }, () => district.assign()));
    const phone = await TestPhone.signedIn(server.url, district.advocate);
    const onServer = ({ id }: { id: string }) => ok(district.coordinator.get(`/assignments/${id}`));
    const notesOn = async (visit: { id: string }) =>
      (await onServer(visit)).attempts.map(({ notes }: { notes: string }) => notes);
    return { district, visits, visit: visits[0], phone, onServer, notesOn };
  }
  return { server, withVisits };
}
