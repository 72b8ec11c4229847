import { studentName, type Student } from '@porchlight/domain';
import type { StudentForm } from '../../hooks/students/useStudentForm';
import { Banner, Button } from '../common';
import { studentSummary } from './StudentCard';

interface StudentFormFailureProps {
  form: StudentForm;
  /** What can be done with the student who turns out to have the number already. */
  duplicateLabel: string;
  onDuplicate: (student: Student) => void;
}

export function StudentFormFailure({
  form: { duplicate, failure },
  duplicateLabel,
  onDuplicate,
}: StudentFormFailureProps) {
  if (!duplicate) return <Banner message={failure} />;
  return (
    <Banner
      tone="warning"
      title={`${studentName(duplicate)} already has this number`}
      message={studentSummary(duplicate)}
      action={
        <Button small look="link" label={duplicateLabel} onPress={() => onDuplicate(duplicate)} />
      }
    />
  );
}
