import { formatDate } from '../common';
import { ABSENCE_REASON_LABELS, NO_CONTACT_RESULT_LABELS, type Outcome } from './types';

type Described = Pick<Outcome, 'contactMade' | 'personContacted' | 'absenceReason' | 'result'>;

function headline({ contactMade, personContacted, result }: Described): string {
  if (contactMade) return personContacted ? `Spoke with ${personContacted}` : 'Contact made';
  return result ? NO_CONTACT_RESULT_LABELS[result] : 'No contact';
}

/** One line, without the date or the notes: "Spoke with Mother · Illness", or "No answer". */
export function describeAttempt(attempt: Described): string {
  const reason = attempt.absenceReason && ABSENCE_REASON_LABELS[attempt.absenceReason];
  return [headline(attempt), reason].filter(Boolean).join(' · ');
}

export const describeFollowUp = ({ followUpDate }: Pick<Outcome, 'followUpDate'>) =>
  followUpDate ? `Follow-up needed by ${formatDate(followUpDate)}` : 'Follow-up needed';
