import { isFollowUpDue, type Assignment, type PlainDate } from '@porchlight/domain';
import { useWork } from '../../hooks/useClient';
import { Pill, WaitingPill } from '../common';

/** The pills that ask for attention. Most assignments have none. */
export function AssignmentMarks({
  assignment,
  today,
}: {
  assignment: Assignment;
  today: PlainDate;
}) {
  const isNew = useWork((work) => work.unopenedIds.has(assignment.id));
  return (
    <>
      {isNew && <Pill label="New" tone="success" icon="sparkles" />}
      {isFollowUpDue(assignment, today) && <Pill label="Follow-up due" tone="warning" />}
      <WaitingPill recordId={assignment.id} />
    </>
  );
}
