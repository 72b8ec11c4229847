import { academicYearOf, isClosed, isPlainDate, mayDelete, TYPE_LABELS } from '@porchlight/domain';
import type { AssignmentDetail, PlainDate } from '@porchlight/domain';
import { useState } from 'react';
import { AdvocateField } from '../../../components/assignments/AdvocateField';
import { ConflictBanner, type Conflict } from '../../../components/assignments/ConflictBanner';
import { OpenWorkWarning } from '../../../components/assignments/OpenWorkWarning';
import {
  Banner,
  Button,
  DateField,
  Field,
  optionsOf,
  Segments,
  TextField,
} from '../../../components/common';
import { Dialog, LeaveGuard } from '../../../components/modals';
import { StudentCard } from '../../../components/students/StudentCard';
import { StudentField } from '../../../components/students/StudentField';
import type { AssignmentForm } from '../../../hooks/assignments/useAssignmentForm';
import { useOfflineReason } from '../../../hooks/useClient';
import { useToday } from '../../../hooks/useToday';
import { DetailPage, PageScroll } from '../../../layouts';

interface AssignmentFormScreenProps {
  form: AssignmentForm;
  /** Absent for a new assignment. */
  editing?: { assignment: AssignmentDetail; conflict?: Conflict; onDelete: () => Promise<void> };
}

function dueDateHint(dueDate: string, today: PlainDate, fixedYear?: string) {
  if (!isPlainDate(dueDate)) return undefined;
  const year = academicYearOf(dueDate);
  if (year === (fixedYear ?? academicYearOf(today))) return undefined;
  return fixedYear ? `It stays listed under ${fixedYear}.` : `It will be listed under ${year}.`;
}

function Subject({ form, assignment }: { form: AssignmentForm; assignment?: AssignmentDetail }) {
  if (
    assignment?.attempts.length &&
    form.values.studentId === assignment.studentId &&
    form.values.type === assignment.type
  ) {
    return (
      <Field
        label={`${TYPE_LABELS[assignment.type]} for`}
        hint="It has attempts, so its student and type stay as they are."
      >
        <StudentCard student={assignment.student} />
      </Field>
    );
  }
  return (
    <>
      <StudentField
        value={form.student}
        onChange={form.chooseStudent}
        error={form.errorAt('studentId')}
      />
      <Field label="Type">
        <Segments label="Type" options={optionsOf(TYPE_LABELS)} {...form.field('type')} />
      </Field>
      {form.student && !assignment && (
        <OpenWorkWarning student={form.student} type={form.values.type} />
      )}
    </>
  );
}

export function AssignmentFormScreen({ form, editing }: AssignmentFormScreenProps) {
  const today = useToday();
  const offlineReason = useOfflineReason();
  const [isDeleting, setDeleting] = useState(false);
  const { assignment, conflict } = editing ?? {};
  const closedReason =
    assignment && isClosed(assignment) ? 'A closed assignment cannot be edited.' : undefined;
  return (
    <DetailPage
      title={editing ? 'Edit assignment' : 'New assignment'}
      footer={
        <>
          <Banner message={form.failure} />
          {conflict && !form.failure && (
            <Banner
              tone="warning"
              message="Not saved: this was changed somewhere else. What you typed is still here. Check it and save again."
            />
          )}
          <Button
            label="Save"
            busy={form.busy}
            disabledBecause={closedReason ?? offlineReason}
            onPress={form.submit}
          />
        </>
      }
    >
      <PageScroll>
        {conflict && <ConflictBanner {...conflict} />}
        <Subject form={form} assignment={assignment} />
        <AdvocateField {...form.field('advocateId')} />
        <DateField
          label="Due date"
          hint={dueDateHint(form.values.dueDate, today, assignment?.academicYear)}
          {...form.field('dueDate')}
        />
        <TextField multiline label="Referral reason" {...form.field('referralReason')} />
        {assignment && (
          <Button
            small
            look="danger"
            icon="trash-outline"
            label="Delete assignment"
            disabledBecause={
              mayDelete(assignment)
                ? offlineReason
                : 'Only while it is Assigned and has no attempts.'
            }
            onPress={() => setDeleting(true)}
          />
        )}
      </PageScroll>
      {editing && isDeleting && (
        <Dialog
          destructive
          title="Delete this assignment?"
          message={`It leaves ${editing.assignment.advocateName}’s list and routes. The student’s record stays.`}
          confirmLabel="Delete"
          onConfirm={editing.onDelete}
          onClose={() => setDeleting(false)}
        />
      )}
      {!isDeleting && <LeaveGuard form={form} />}
    </DetailPage>
  );
}
