// The server's part in deciding a change: what only it can know about ids, past holders and late
// notes. The rules themselves are the domain's.
import {
  applyChange,
  identifiedRevision,
  newAttempt,
  outcomeOf,
  recordsNamedBy,
  Refusal,
  refuse,
  revisedAttempt,
} from '@porchlight/domain';
import type { Attempt, Change, ChangeContext, PlacedAttempt } from '@porchlight/domain';
import { auditOfChange } from './changeAudit';
import type { Turn } from './turn';

const lateNoteWith = ({ records, changedLateNotes }: Turn, id: string) =>
  changedLateNotes.get(id) ?? records.lateNotes.get(id);

const hasEverSaid = ({ notes, revisions }: Attempt, text: string) =>
  notes === text || revisions.some(({ before }) => before.notes === text);

/** A repeat that changes nothing leaves no second entry in the audit log. */
function applyAndAudit({ work, entries }: Turn, change: Change): void {
  const { routeId, assignmentIds } = recordsNamedBy(change);
  const named = () => [
    routeId && work.routes.get(routeId),
    ...assignmentIds.map((id) => work.assignments.get(id)),
  ];
  const before = named();
  applyChange(work, change);
  if (named().some((record, index) => record !== before[index])) {
    entries.push(auditOfChange(work, change));
  }
}

/** Keeps a refused outcome for a coordinator, and returns the refusal that its author should get. */
function setAside(turn: Turn, input: PlacedAttempt, refusal: Refusal): Refusal {
  const { entries, records, work, changedLateNotes } = turn;
  const { id, assignmentId } = input;
  const held = records.assignments.get(assignmentId) ?? records.removals.get(assignmentId);
  if (!held?.studentId) {
    const message = 'The district erased this student’s record, and your note with it.';
    return refuse.conflict('student_erased', message);
  }
  const { studentId = held.studentId } = input;
  if (!records.wasFor(assignmentId, studentId)) {
    return refuse.conflict('wrong_student', 'This assignment is for a different student.');
  }
  changedLateNotes.set(id, {
    districtId: work.user.districtId,
    id,
    assignmentId,
    studentId,
    attempt: newAttempt(input, work),
    cause: refusal.code,
    state: 'waiting',
    receivedAt: work.now,
  });
  entries.push({ action: 'lateNote.receive', recordId: assignmentId, studentId });
  return refusal;
}

/** A re-entry has the last word, but what its late note was corrected to stays in the history. */
function keepCorrections(work: ChangeContext, reentry: Change<'attempt'>, note: Attempt): void {
  const assignment = work.assignments.get(reentry.payload.assignmentId);
  if (!assignment || note.revisions.length === 0) return;
  const { user, now, timeZone } = work;
  const revisions = note.revisions.concat({
    id: reentry.id,
    at: now,
    by: user.id,
    byName: user.name,
    reason: 'Re-entered',
    voided: false,
    before: outcomeOf(note, timeZone),
  });
  const attempts = assignment.attempts.map((one) =>
    one.id === note.id ? { ...one, revisions } : one,
  );
  work.assignments.set(assignment.id, { ...assignment, attempts });
}

function judgeOutcome(turn: Turn, change: Change<'attempt'>): void {
  const { records, work, changedLateNotes } = turn;
  const input = { ...change.payload, id: change.payload.id ?? change.id };
  const recorded = records.attempts.get(input.id);
  const lateNote = lateNoteWith(turn, input.id);
  const author = (recorded ?? lateNote?.attempt)?.createdBy ?? work.user.id;
  const isElsewhere = recorded && !lateNote && recorded.assignmentId !== input.assignmentId;
  if (author !== work.user.id || isElsewhere) {
    throw work.assignments.has(input.assignmentId)
      ? refuse.idTaken()
      : refuse.notFound('assignment');
  }
  if (recorded && lateNote && !hasEverSaid(recorded, input.notes)) {
    throw refuse.conflict('already_filed', 'This note was filed as you first wrote it.');
  }
  if (recorded) return;

  try {
    applyAndAudit(turn, change);
  } catch (error) {
    const isLate = error instanceof Refusal && error.status === 409 && !lateNote;
    throw isLate ? setAside(turn, input, error) : error;
  }
  records.attempts.set(input.id, { ...newAttempt(input, work), districtId: work.user.districtId });
  if (!lateNote) return;
  changedLateNotes.set(input.id, { ...lateNote, state: 'filed' });
  keepCorrections(work, change, lateNote.attempt);
}

/** A correction follows its attempt into the late notes, so that nobody files withdrawn words. */
function judgeCorrection(turn: Turn, change: Change<'revision'>): void {
  const { entries, records, work, changedLateNotes } = turn;
  const input = identifiedRevision(change.payload, change.id);
  const note = lateNoteWith(turn, input.attemptId);
  const attempt = records.attempts.get(input.attemptId) ?? note?.attempt;
  if (attempt?.revisions.some(({ id, by }) => id === input.id && by === work.user.id)) return;
  if (!note || note.state === 'filed' || note.attempt.createdBy !== work.user.id) {
    return applyAndAudit(turn, change);
  }
  if (note.attempt.voided) throw refuse.conflict('voided', 'This attempt was voided.');
  changedLateNotes.set(note.id, { ...note, attempt: revisedAttempt(note.attempt, input, work) });
  const { assignmentId: recordId, studentId } = note;
  entries.push({ ...auditOfChange(work, change), recordId, studentId });
}

/** Applies the change to the turn's working set, or throws a Refusal. */
export function judge(turn: Turn, change: Change): void {
  if (change.entity === 'attempt') return judgeOutcome(turn, change);
  if (change.entity === 'revision' && turn.work.queued) return judgeCorrection(turn, change);
  const { records, work } = turn;
  if (change.entity === 'route') {
    const id = change.payload.id ?? change.id;
    if (records.foreignRouteIds.has(id) || records.removals.has(id)) throw refuse.idTaken();
  }
  // Their other device has deleted it already.
  const isGone = change.entity === 'routeDeletion' && records.removals.has(change.payload.routeId);
  if (!(isGone && work.queued)) applyAndAudit(turn, change);
}
