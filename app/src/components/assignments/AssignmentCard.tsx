import { gradeLabel, isOverdue, studentName, TYPE_LABELS } from '@porchlight/domain';
import type { AssignmentDetail } from '@porchlight/domain';
import { memo } from 'react';
import { useSession } from '../../hooks/useClient';
import { useToday } from '../../hooks/useToday';
import { Box, DatedCard, Pill, StatusPill, Text } from '../common';
import { AssignmentMarks } from './AssignmentMarks';

interface AssignmentCardProps {
  assignment: AssignmentDetail;
  onPress: (assignment: AssignmentDetail) => void;
  /** A list of one student's work leads with the type. */
  heading?: 'student' | 'type';
  /** For a list that mixes visits and calls. */
  withType?: boolean;
  /** Given while the list is selecting. */
  checked?: boolean;
}

export const AssignmentCard = memo(function AssignmentCard({
  assignment,
  onPress,
  heading = 'student',
  withType,
  checked,
}: AssignmentCardProps) {
  const { student, type, grade, school, dueDate, status, advocateName } = assignment;
  const { isCoordinator } = useSession();
  const today = useToday();
  const late = isOverdue(assignment, today);
  return (
    <DatedCard
      date={dueDate}
      caption={late ? 'Overdue' : undefined}
      late={late}
      checked={checked}
      selected={checked}
      onPress={() => onPress(assignment)}
    >
      <Text variant="title">{heading === 'type' ? TYPE_LABELS[type] : studentName(student)}</Text>
      <Text variant="secondary" color="muted">
        {[gradeLabel(grade), school].filter(Boolean).join(' · ')}
      </Text>
      <Box className="mt-1 flex-row flex-wrap items-center gap-1.5">
        <StatusPill status={status} />
        <AssignmentMarks assignment={assignment} today={today} />
        {withType && <Pill label={TYPE_LABELS[type]} />}
        {isCoordinator && (
          <Text variant="caption" color="muted">
            {advocateName}
          </Text>
        )}
      </Box>
    </DatedCard>
  );
});
