// One caller's turn in a group. It works on copies that hold only what the caller may see, and
// they replace the group's records once the turn has succeeded.
import { byId, putStudent, type ChangeContext } from '@porchlight/domain';
import { scopeOf } from '../context';
import type { LateNoteRow } from '../review/rows';
import { removalOfRoute } from '../routes/records';
import type { AuditEntry } from '../writing/audit';
import type { AnyWriting } from '../writing/write';
import type { BatchRecords } from './batchRecords';
import type { ReceiptRow } from './rows';

export type Turn = ReturnType<typeof openTurn>;

export function openTurn(
  { now, timeZone }: AnyWriting,
  all: BatchRecords,
  { user, locate }: Pick<ChangeContext, 'user' | 'locate'>,
) {
  const { advocateId } = scopeOf(user);
  const inScope = (record: { advocateId: string }) =>
    !advocateId || record.advocateId === advocateId;
  const routes = [...all.routes.values()];
  const records = {
    assignments: byId([...all.assignments.values()].filter(inScope)),
    routes: byId(routes.filter(inScope)),
    foreignRouteIds: new Set(routes.filter((route) => !inScope(route)).map(({ id }) => id)),
    removals: byId(all.removals.filter((removal) => removal.advocateId === user.id)),
    receipts: byId([...all.receipts, ...all.issued].filter(({ userId }) => userId === user.id)),
    attempts: new Map(all.attempts),
    lateNotes: new Map([...all.lateNotes, ...all.changedLateNotes]),
    wasFor: all.wasFor,
  };
  const work: ChangeContext = {
    assignments: new Map(records.assignments),
    routes: new Map(records.routes),
    user,
    now,
    timeZone,
    locate,
    departureOf: (id) => {
      const removal = records.removals.get(id);
      return removal?.kind === 'assignments' ? removal.departure : null;
    },
    queued: false,
    isCurrent: ({ version }, route) => version === route.version,
  };
  const entries: AuditEntry[] = [];
  const issued: ReceiptRow[] = [];
  return { records, work, entries, issued, changedLateNotes: new Map<string, LateNoteRow>() };
}

export function closeTurn(writing: AnyWriting, all: BatchRecords, turn: Turn): void {
  const { records, work, entries, issued, changedLateNotes } = turn;
  for (const [id, route] of work.routes) all.routes.set(id, route);
  for (const [id, route] of records.routes) {
    if (work.routes.has(id)) continue;
    all.routes.delete(id);
    all.removals.push(removalOfRoute(route, writing.stamp));
  }
  for (const [id, assignment] of work.assignments) {
    all.assignments.set(id, assignment);
    // The student may be on another submitter's assignment too.
    if (assignment.student !== records.assignments.get(id)?.student)
      putStudent(all, assignment.student);
  }
  for (const [id, note] of changedLateNotes) all.changedLateNotes.set(id, note);
  all.attempts = records.attempts;
  all.issued.push(...issued);
  for (const entry of entries) writing.audit({ ...entry, actorId: work.user.id });
}
