// A note about one child often speaks of a brother or a sister. A printout must not pass that on,
// and an erased child's name must not live on in it.
import { foldText } from '@porchlight/domain';
import type { AssignmentDetail, Attempt, Outcome, Student } from '@porchlight/domain';

export const ERASED_NAME = '[erased]';
export const LEFT_OUT = '[left out: about another student]';

type Named = Pick<Student, 'firstName' | 'lastName' | 'studentNumber' | 'guardianName'>;
type Edit = (text: string) => string;

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const SHORTEST_TELLING_NUMBER = 4;
// Intl.Segmenter starts a sentence only at a capital, which hurried notes often lack.
const SENTENCE = /[^.!?\n]*[.!?\s]*/g;

// These are a name only when they have a capital.
const EVERYDAY_WORDS = new Set(
  `an art bill can chance chase de do drew faith grace grant he hope joy justice la long man mark
  max may miles my rose son summer the to van will`.split(/\s+/),
);

const wordsOf = (text: string) => (text.match(WORD) ?? []).map(foldText);

/** A test for a word that points to one of the others, and not to the student or their guardian. */
function namesOneOf(others: Named[], student: Named) {
  const { firstName, lastName, guardianName, studentNumber } = student;
  const own = wordsOf([firstName, lastName, guardianName, studentNumber].join(' '));
  const names = others.flatMap((other) => [
    ...wordsOf(other.firstName).filter((word) => word.length > 1),
    ...wordsOf(other.studentNumber).filter((word) => word.length >= SHORTEST_TELLING_NUMBER),
  ]);
  const telling = new Set(names.filter((word) => !own.includes(word)));
  return (word: string) => telling.has(foldText(word)) && !EVERYDAY_WORDS.has(word);
}

/** "He has asthma" follows the last name given, so a gap lasts until the student's own is used. */
export function leavingOut(others: Named[], student: Named): Edit {
  const isOther = namesOneOf(others, student);
  const ownNames = wordsOf(student.firstName);
  const isOwn = (word: string) => ownNames.includes(foldText(word)) && !EVERYDAY_WORDS.has(word);
  return (text) => {
    let kept = '';
    let isInGap = false;
    for (const [sentence] of text.matchAll(SENTENCE)) {
      const words = sentence.match(WORD) ?? [];
      const isAboutOther: boolean =
        sentence.includes(ERASED_NAME) || words.some(isOther) || (isInGap && !words.some(isOwn));
      if (!isAboutOther) kept += sentence;
      else if (!isInGap) kept += `${LEFT_OUT} `;
      isInGap = isAboutOther;
    }
    return kept.trimEnd();
  };
}

/** Takes out the name alone, since the rest of the note is the other child's record. */
export function withoutNameOf(erased: Named, student: Named): Edit {
  const isErased = namesOneOf([erased], student);
  const surnames = wordsOf(erased.lastName);
  return (text) => {
    let nameEnds = -Infinity;
    return text.replace(WORD, (word, offset: number) => {
      const continuesName = offset === nameEnds + 1 && surnames.includes(foldText(word));
      if (!continuesName && !isErased(word)) return word;
      nameEnds = offset + word.length;
      return ERASED_NAME;
    });
  };
}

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
