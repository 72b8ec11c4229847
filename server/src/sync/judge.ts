// The server's part in deciding a change: what only it can know about ids, past holders and late
// notes. The rules themselves are the domain's.
import { applyChange, newAttempt, Refusal, refuse } from '@porchlight/domain';
import type { Change, ChangeContext, PlacedAttempt } from '@porchlight/domain';
import type { LateNoteRow } from '../review/rows';
import type { Writing } from '../writing/write';
import type { BatchRecords } from './batchRecords';
import { auditOfChange } from './changeAudit';

export interface Hearing {
  writing: Writing;
  records: BatchRecords;
  work: ChangeContext;
  changedLateNotes: Map<string, LateNoteRow>;
}

function setAside(
  { writing, records, work, changedLateNotes }: Hearing,
  input: PlacedAttempt,
  cause: string,
) {
  const { id, assignmentId } = input;
  const held = records.assignments.get(assignmentId) ?? records.removals.get(assignmentId);
  const studentId = input.studentId ?? held?.studentId;
  // Nothing more is kept about a student who has been erased.
  if (!studentId || !records.studentIds.has(studentId)) return;
  changedLateNotes.set(id, {
    districtId: writing.district.id,
    id,
    assignmentId,
    studentId,
    attempt: newAttempt(input, work),
    cause,
    state: 'waiting',
    receivedAt: writing.now,
  });
  writing.audit({ action: 'lateNote.receive', recordId: assignmentId, studentId });
}

function judgeOutcome(hearing: Hearing, change: Change<'attempt'>): void {
  const { writing, records, work, changedLateNotes } = hearing;
  const input = { ...change.payload, id: change.payload.id ?? change.id };
  const recorded = records.attempts.get(input.id);
  const lateNote = changedLateNotes.get(input.id) ?? records.lateNotes.get(input.id);
  const author = (recorded ?? lateNote?.attempt)?.createdBy ?? work.user.id;
  const isElsewhere = recorded && !lateNote && recorded.assignmentId !== input.assignmentId;
  if (author !== work.user.id || isElsewhere) throw refuse.idTaken();
  if (recorded) return;

  try {
    applyChange(work, change);
  } catch (error) {
    if (error instanceof Refusal && error.status === 409 && !lateNote)
      setAside(hearing, input, error.code);
    throw error;
  }
  records.attempts.set(input.id, { ...newAttempt(input, work), districtId: writing.district.id });
  if (lateNote) changedLateNotes.set(input.id, { ...lateNote, state: 'filed' });
  writing.audit(auditOfChange(work, change));
}

/** Applies the change to the hearing's working set, or throws a Refusal. */
export function judge(hearing: Hearing, change: Change): void {
  if (change.entity === 'attempt') return judgeOutcome(hearing, change);
  const { writing, records, work } = hearing;
  if (change.entity === 'route') {
    const id = change.payload.id ?? change.id;
    if (records.foreignRouteIds.has(id) || records.removals.has(id)) throw refuse.idTaken();
  }
  // Their other device has deleted it already.
  const isGone = change.entity === 'routeDeletion' && records.removals.has(change.payload.routeId);
  if (isGone && work.queued) return;
  applyChange(work, change);
  writing.audit(auditOfChange(work, change));
}
