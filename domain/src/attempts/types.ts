import type { Instant, PlainDate } from '../common';

export const MAX_NOTES_LENGTH = 2000;

export const ABSENCE_REASON_LABELS = {
  illness: 'Illness',
  transportation: 'Transportation',
  housing: 'Housing',
  family_care: 'Family care',
  disengagement: 'Disengagement',
  other: 'Other',
};
export type AbsenceReason = keyof typeof ABSENCE_REASON_LABELS;

export const NO_CONTACT_RESULT_LABELS = {
  no_answer: 'No answer',
  left_letter: 'Left a letter',
  voicemail: 'Voicemail',
  wrong_address: 'Wrong address',
  moved: 'Moved',
  bad_number: 'Bad number',
  refused: 'Refused',
  unsafe: 'Unsafe',
};
export type NoContactResult = keyof typeof NO_CONTACT_RESULT_LABELS;

/** What the advocate reports. A correction can change any of it. */
export interface Outcome {
  at: Instant;
  contactMade: boolean;
  personContacted: string | null;
  absenceReason: AbsenceReason | null;
  result: NoContactResult | null;
  notes: string;
  followUp: boolean;
  followUpDate: PlainDate | null;
}

export interface AttemptInput extends Outcome {
  id?: string;
  /** The child whom the form showed, so that the note can never land on another's record. */
  studentId?: string;
  /** Shared by the attempts of siblings who were seen at one door. */
  doorId?: string;
  /** The advocate phoned about a home visit, so no door was reached. */
  byPhone?: boolean;
  routeId?: string;
  arrivedAt?: Instant;
}

/** Another child at the same door. Their reason and notes are their own. */
export interface SiblingEntry extends Pick<Outcome, 'absenceReason' | 'notes'> {
  assignmentId: string;
  studentId: string;
  ticked: boolean;
}

/** All that the Outcome form holds. */
export interface OutcomeEntry extends Outcome {
  byPhone: boolean;
  siblings: SiblingEntry[];
  /** What the advocate learned when the address or the number was wrong. Either may be empty. */
  newAddress: string;
  newPhone: string;
}

export interface Correction extends Outcome {
  reason: string;
}

/** A form's values while "Contact made" may still be unanswered. */
export type Unfinished<Entry extends Outcome> = Omit<Entry, 'contactMade'> & {
  contactMade: boolean | null;
};

export interface Revision {
  id: string;
  at: Instant;
  by: string;
  byName: string;
  reason: string;
  voided: boolean;
  /** The version that this revision replaced. */
  before: Outcome;
}

export interface RevisionInput extends Partial<Outcome> {
  id?: string;
  reason: string;
  voided?: boolean;
}

export interface Attempt extends Outcome {
  id: string;
  assignmentId: string;
  doorId: string | null;
  /** A call about a home visit. An attempt on a phone call has no need of it. */
  byPhone: boolean;
  createdBy: string;
  createdByName: string;
  receivedAt: Instant;
  /** The device's clock disagreed with the server's, so `at` may be wrong. */
  clockSuspect: boolean;
  voided: boolean;
  revisions: Revision[];
}
