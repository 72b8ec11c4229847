// Every write to a district's records goes through here. It first takes the district's row, so
// stamps commit in order and the feed cannot miss one; keep geocoding, routing and mail outside.
import { randomUUID } from 'node:crypto';
import { refuse, type Instant, type User } from '@porchlight/domain';
import { Semaphore } from 'async-mutex';
import type { CoreContext } from '../context';
import type { DistrictRow } from '../districts/rows';
import type { Db, DistrictScope } from '../store/types';
import { auditRow, type AuditEntry } from './audit';

export interface Writing<Author extends User | null = User> {
  /** What the author may see. Look up here whatever a request names. */
  visible: Db;
  /** The whole district, for what follows from a change. */
  db: Db;
  district: DistrictRow;
  /** Put this on every assignment, route and removal that the write touches. */
  stamp: number;
  user: Author;
  now: Instant;
  timeZone: string;
  audit: (entry: AuditEntry) => void;
}

export type AnyWriting = Writing<User | null>;

// One writer holds the district's row and one waits on it. The rest wait here, where they hold no
// connection, so that a busy district cannot starve reads or other districts.
const WRITERS_AT_THE_DATABASE = 2;
const turns = new Map<string, Semaphore>();

function turnsFor(districtId: string): Semaphore {
  const semaphore = turns.get(districtId) ?? new Semaphore(WRITERS_AT_THE_DATABASE);
  turns.set(districtId, semaphore);
  return semaphore;
}

export function write<Author extends User | null, Result>(
  context: CoreContext,
  { user, scope }: { user: Author; scope: DistrictScope },
  work: (writing: Writing<Author>) => Promise<Result>,
): Promise<Result> {
  const { districtId } = scope;
  const transact = () =>
    context.store.transaction(async (scoped) => {
      const db = scoped({ districtId });
      const [held] = await db.districts.update({}, { token: randomUUID() });
      if (!held) throw refuse.notFound('district');
      const district = { ...held, counter: held.counter + 1 };
      const { counter, token, timeZone } = district;
      const now = context.now();
      const entries: AuditEntry[] = [];
      const audit = (entry: AuditEntry) => void entries.push(entry);

      const visible = scoped(scope);
      const result = await work({
        visible,
        db,
        district,
        stamp: counter,
        user,
        now,
        timeZone,
        audit,
      });

      await db.districts.save([district]);
      await db.cursorTokens.save([{ districtId, id: token, counter, at: now }]);
      await db.audit.save(
        entries.map((entry) => auditRow(districtId, entry.actorId ?? user?.id ?? null, now, entry)),
      );
      return result;
    });
  return turnsFor(districtId).runExclusive(transact);
}
