import { gradeLabel, studentName, type Student } from '@porchlight/domain';
import { memo } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { PersonCard, Pill } from '../common';

export const studentSummary = ({ studentNumber, grade, school }: Student) =>
  `${gradeLabel(grade)} · ${school} · #${studentNumber}`;

interface StudentCardProps {
  student: Student;
  onPress?: (student: Student) => void;
  /** Given while selecting, when the card is a checkbox. */
  checked?: boolean;
}

export const StudentCard = memo(function StudentCard({
  student,
  checked,
  onPress,
}: StudentCardProps) {
  const { studentNumber, grade, school, address } = student;
  const detail = useIsWide()
    ? [studentSummary(student), address].filter(Boolean).join(' · ')
    : `${gradeLabel(grade)} · #${studentNumber}\n${school}`;
  const pills = [
    student.safetyNote && <Pill key="safety" label="Safety note" tone="danger" icon="warning" />,
    student.lat === null && (
      <Pill key="pin" label="No location" tone="warning" icon="location-outline" />
    ),
  ].filter(Boolean);
  return (
    <PersonCard
      name={studentName(student)}
      detail={detail}
      checked={checked}
      onPress={onPress && (() => onPress(student))}
    >
      {pills.length > 0 && pills}
    </PersonCard>
  );
});
