// The Outcome form's rules: what it starts with, what applies, and the changes that it becomes.
import type { Assignment, AssignmentType } from '../assignments';
import { differences, refuse, type Instant } from '../common';
import { stopFor, type Route } from '../routes';
import type { NewChange } from '../sync';
import { isInFuture } from './record';
import type { AttemptInput, NoContactResult, Outcome, OutcomeEntry, Unfinished } from './types';

const RESULTS: Record<AssignmentType, NoContactResult[]> = {
  home_visit: ['no_answer', 'left_letter', 'moved', 'wrong_address', 'refused', 'unsafe'],
  phone_call: ['no_answer', 'voicemail', 'bad_number', 'moved', 'refused'],
};

// Longer than any visit, so an arrival this much later is another one.
const SAME_VISIT_MS = 3 * 60 * 60_000;

type Subject = Pick<Assignment, 'id' | 'studentId'>;
type Answered = Pick<Unfinished<Outcome>, 'contactMade' | 'result'>;

export const resultsFor = (type: AssignmentType, byPhone: boolean) =>
  RESULTS[byPhone ? 'phone_call' : type];

export const asksForAddress = ({ contactMade, result }: Answered) =>
  !contactMade && (result === 'wrong_address' || result === 'moved');

export const asksForPhone = ({ contactMade, result }: Answered) =>
  !contactMade && result === 'bad_number';

/** A form keeps what was typed under "Yes" in case of a slip, but does not save it under "No". */
function asShown<Entry extends Outcome>(entry: Entry): Entry {
  return entry.contactMade
    ? { ...entry, result: null }
    : { ...entry, personContacted: null, absenceReason: null };
}

/** Only what was changed, so that a correction cannot undo another that it never saw. */
export function correctedFields(opened: Outcome, corrected: Outcome): Partial<Outcome> {
  return differences(asShown(opened), asShown(corrected));
}

/** Siblings start ticked when the advocate came for them too, on the same route. */
export function blankEntry(
  { at, byPhone }: Pick<OutcomeEntry, 'at' | 'byPhone'>,
  siblings: Subject[],
  route?: Route,
): Unfinished<OutcomeEntry> {
  return {
    at,
    byPhone,
    contactMade: null,
    personContacted: null,
    absenceReason: null,
    result: null,
    notes: '',
    followUp: false,
    followUpDate: null,
    newAddress: '',
    newPhone: '',
    siblings: siblings.map(({ id, studentId }) => ({
      assignmentId: id,
      studentId,
      ticked: route !== undefined && stopFor(route, id)?.state === 'pending',
      absenceReason: null,
      notes: '',
    })),
  };
}

/**
 * The draft, for the children who are at the door now. It takes the time of a new arrival, unless
 * the advocate is only coming back to finish their notes.
 */
export function resumedEntry(
  blank: Unfinished<OutcomeEntry>,
  draft: Unfinished<OutcomeEntry>,
  arrivedAt?: Instant,
): Unfinished<OutcomeEntry> {
  const isNewVisit =
    arrivedAt && (!draft.notes || Date.parse(arrivedAt) - Date.parse(draft.at) > SAME_VISIT_MS);
  const byPhone = blank.byPhone || (draft.byPhone && !arrivedAt);
  return {
    ...blank,
    ...draft,
    ...(isNewVisit && { at: arrivedAt }),
    ...(byPhone !== draft.byPhone && { byPhone, result: null }),
    siblings: blank.siblings.map(
      (sibling) =>
        draft.siblings.find(
          ({ assignmentId, studentId }) =>
            assignmentId === sibling.assignmentId && studentId === sibling.studentId,
        ) ?? sibling,
    ),
  };
}

export interface Occasion extends Pick<AttemptInput, 'routeId' | 'doorId'> {
  attemptId: string;
  now: Instant;
}

/** An attempt for the student and each ticked sibling, and then any new details for each. */
export function changesForEntry(
  assignment: Subject,
  { siblings, newAddress, newPhone, ...shared }: OutcomeEntry,
  { attemptId, now, ...door }: Occasion,
): NewChange<'attempt' | 'proposal'>[] {
  if (isInFuture(shared.at, now)) {
    throw refuse.invalid({ at: 'That is in the future. Enter when it happened.' });
  }
  const ticked = siblings.flatMap(({ ticked, ...sibling }) => (ticked ? sibling : []));
  const children = [
    { id: attemptId, assignmentId: assignment.id, studentId: assignment.studentId },
    ...ticked,
  ];
  const doorId = door.doorId ?? (ticked.length > 0 ? attemptId : undefined);
  const learned = {
    ...(newAddress && asksForAddress(shared) && { address: newAddress }),
    ...(newPhone && asksForPhone(shared) && { guardianPhone: newPhone }),
  };
  const proposedFor = Object.keys(learned).length > 0 ? children : [];
  return [
    ...children.map((child) => ({
      entity: 'attempt' as const,
      payload: asShown({ ...shared, ...door, doorId, ...child }),
    })),
    ...proposedFor.map(({ assignmentId, studentId }) => ({
      entity: 'proposal' as const,
      payload: { assignmentId, studentId, ...learned },
    })),
  ];
}
