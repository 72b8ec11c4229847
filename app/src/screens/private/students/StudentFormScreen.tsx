import type { Student } from '@porchlight/domain';
import { Button } from '../../../components/common';
import { LeaveGuard } from '../../../components/modals';
import { ContactFields } from '../../../components/students/ContactFields';
import { SafetyNoteField } from '../../../components/students/SafetyNoteField';
import { StudentFields } from '../../../components/students/StudentFields';
import { StudentFormFailure } from '../../../components/students/StudentFormFailure';
import type { StudentForm } from '../../../hooks/students/useStudentForm';
import { useOfflineReason } from '../../../hooks/useClient';
import { DetailPage, PageScroll } from '../../../layouts';

interface StudentFormScreenProps {
  title: string;
  submitLabel: string;
  form: StudentForm;
  onOpen: (student: Student) => void;
}

export function StudentFormScreen({ title, submitLabel, form, onOpen }: StudentFormScreenProps) {
  return (
    <DetailPage
      title={title}
      footer={
        <>
          <StudentFormFailure form={form} duplicateLabel="Open record" onDuplicate={onOpen} />
          <Button
            label={submitLabel}
            busy={form.busy}
            disabledBecause={useOfflineReason()}
            onPress={form.submit}
          />
        </>
      }
    >
      <PageScroll>
        <StudentFields form={form} />
        <SafetyNoteField form={form} />
        <ContactFields form={form} />
      </PageScroll>
      <LeaveGuard form={form} />
    </DetailPage>
  );
}
