import { gradeLabel, studentName, type Student } from '@porchlight/domain';
import { PersonCard, Pill, Tick, Touchable } from '../common';

export const studentSummary = ({ studentNumber, grade, school }: Student) =>
  `${gradeLabel(grade)} · ${school} · #${studentNumber}`;

interface StudentCardProps {
  student: Student;
  onPress?: () => void;
  /** Given while selecting, when the card is a checkbox. */
  ticked?: boolean;
}

export function StudentCard({ student, onPress, ticked }: StudentCardProps) {
  const pills = [
    student.safetyNote && <Pill key="safety" label="Safety note" tone="danger" icon="warning" />,
    student.lat === null && (
      <Pill key="pin" label="No location" tone="warning" icon="location-outline" />
    ),
  ].filter(Boolean);
  const person = {
    name: studentName(student),
    detail: studentSummary(student),
    children: pills.length > 0 && pills,
  };
  if (ticked === undefined) return <PersonCard {...person} onPress={onPress} />;
  return (
    <Touchable role="checkbox" aria-checked={ticked} onPress={onPress}>
      <PersonCard {...person} selected={ticked} leading={<Tick checked={ticked} />} />
    </Touchable>
  );
}
