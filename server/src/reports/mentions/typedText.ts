import type { AssignmentDetail, Attempt, Outcome } from '@porchlight/domain';

export type Edit = (text: string) => string;

function editOutcome<Reported extends Outcome>(outcome: Reported, edit: Edit): Reported {
  const { notes, personContacted } = outcome;
  return {
    ...outcome,
    notes: edit(notes),
    personContacted: personContacted && edit(personContacted),
  };
}

export function editAttemptText(attempt: Attempt, edit: Edit): Attempt {
  const revisions = attempt.revisions.map((revision) => ({
    ...revision,
    reason: edit(revision.reason),
    before: editOutcome(revision.before, edit),
  }));
  return { ...editOutcome(attempt, edit), revisions };
}

/** Passes everything that a person typed through `edit`. */
export function editAssignmentText(assignment: AssignmentDetail, edit: Edit): AssignmentDetail {
  const { referralReason, closeNote, statusChanges, attempts } = assignment;
  return {
    ...assignment,
    referralReason: edit(referralReason),
    closeNote: closeNote && edit(closeNote),
    statusChanges: statusChanges.map((move) => ({ ...move, note: move.note && edit(move.note) })),
    attempts: attempts.map((attempt) => editAttemptText(attempt, edit)),
  };
}

export function typedTextOf(assignments: AssignmentDetail[]): string {
  const texts: string[] = [];
  function collect(text: string) {
    texts.push(text);
    return text;
  }
  for (const assignment of assignments) editAssignmentText(assignment, collect);
  return texts.join('\n');
}
