import { gradeLabel, isOverdue, studentName, type AssignmentDetail } from '@porchlight/domain';
import { View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { DatedCard, StatusPill, Text, WaitingPill } from '../common';

interface AssignmentCardProps {
  assignment: AssignmentDetail;
  onPress: () => void;
}

export function AssignmentCard({ assignment, onPress }: AssignmentCardProps) {
  const { id, student, grade, school, dueDate, status } = assignment;
  const late = isOverdue(assignment, useToday());
  return (
    <DatedCard date={dueDate} caption={late ? 'Overdue' : undefined} late={late} onPress={onPress}>
      <Text variant="title">{studentName(student)}</Text>
      <Text variant="secondary" color="muted">
        {gradeLabel(grade)} · {school}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        <StatusPill status={status} />
        <WaitingPill recordId={id} />
      </View>
    </DatedCard>
  );
}
