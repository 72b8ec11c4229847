import { formatDate, STATUS_LABELS, studentName, TYPE_LABELS } from '@porchlight/domain';
import type { AssignmentDetail } from '@porchlight/domain';
import { Banner } from '../common';

export interface Conflict {
  before: AssignmentDetail;
  latest: AssignmentDetail;
}

const factsOf = (assignment: AssignmentDetail) => [
  `Student: ${studentName(assignment.student)}`,
  `Type: ${TYPE_LABELS[assignment.type]}`,
  `Advocate: ${assignment.advocateName}`,
  `Due date: ${formatDate(assignment.dueDate)}`,
  `Status: ${STATUS_LABELS[assignment.status]}`,
  `Attempts: ${assignment.attemptCount}`,
  `Referral reason: ${assignment.referralReason}`,
];

export function ConflictBanner({ before, latest }: Conflict) {
  const known = factsOf(before);
  const news = factsOf(latest).filter((fact) => !known.includes(fact));
  return <Banner tone="accent" title="What changed meanwhile" message={news.join('\n')} />;
}
