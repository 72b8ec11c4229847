import type { Student, StudentInput } from '@porchlight/domain';
import { useNewStudentForm } from '../../hooks/students/useStudentForm';
import { useOfflineReason } from '../../hooks/useClient';
import { FormSheet } from '../modals';
import { StudentFields } from './StudentFields';
import { StudentFormFailure } from './StudentFormFailure';

interface NewStudentSheetProps {
  /** What was searched for in vain, so that it need not be typed again. */
  searched: string;
  onChosen: (student: Student) => void;
  onClose: () => void;
}

function detailsIn(searched: string): Partial<StudentInput> {
  if (/^\S*\d\S*$/.test(searched)) return { studentNumber: searched };
  const [firstName, ...rest] = searched.split(/\s+/);
  return rest.length > 0 && !searched.includes(',') ? { firstName, lastName: rest.join(' ') } : {};
}

export function NewStudentSheet({ searched, onChosen, onClose }: NewStudentSheetProps) {
  const form = useNewStudentForm(onChosen, detailsIn(searched));
  return (
    <FormSheet
      title="New student"
      form={form}
      submitLabel="Add student"
      failure={
        <StudentFormFailure form={form} duplicateLabel="Use this student" onDuplicate={onChosen} />
      }
      disabledBecause={useOfflineReason()}
      onClose={onClose}
    >
      <StudentFields form={form} />
    </FormSheet>
  );
}
