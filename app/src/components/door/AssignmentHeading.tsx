import {
  describeAttempt,
  formatDate,
  formatInstant,
  gradeLabel,
  happenedAt,
  isFollowUpDue,
  isOverdue,
} from '@porchlight/domain';
import type { AssignmentDetail } from '@porchlight/domain';
import { useSession } from '../../hooks/useClient';
import { useToday } from '../../hooks/useToday';
import { Box, Pill, StatusPill, Text, WaitingPill } from '../common';
import { StudentHeading } from '../students/StudentHeading';

export function AssignmentHeading({ assignment }: { assignment: AssignmentDetail }) {
  const today = useToday();
  const { student, followUpDate } = assignment;
  const { timeZone } = useSession().district;
  const last = assignment.attempts.filter(({ voided }) => !voided).at(-1);
  return (
    <Box className="gap-3">
      <StudentHeading
        student={student}
        lines={[
          `${gradeLabel(assignment.grade)} · ${assignment.school}`,
          `Student ID ${student.studentNumber}`,
        ]}
      />
      <Box className="flex-row flex-wrap gap-2">
        <StatusPill status={assignment.status} />
        {isOverdue(assignment, today) && <Pill label="Overdue" tone="danger" />}
        {followUpDate !== null && (
          <Pill
            icon="flag"
            label={`Follow-up ${formatDate(followUpDate, 'MMM D')}`}
            tone={isFollowUpDue(assignment, today) ? 'warning' : 'muted'}
          />
        )}
        <WaitingPill recordId={assignment.id} />
      </Box>
      {last && (
        <Text variant="secondary" color="muted">
          Last attempt {formatInstant(timeZone, happenedAt(last), 'MMM D')}: {describeAttempt(last)}
        </Text>
      )}
    </Box>
  );
}
