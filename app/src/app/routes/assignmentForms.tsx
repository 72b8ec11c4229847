import { isPlainDate, type AssignmentDetail } from '@porchlight/domain';
import { toast } from '../../components/common';
import { useAssignmentPlan } from '../../hooks/assigning/useAssignmentPlan';
import { useReferralSource } from '../../hooks/assigning/useReferralSource';
import {
  useEditAssignmentForm,
  useNewAssignmentForm,
  type Prefill,
} from '../../hooks/assignments/useAssignmentForm';
import { useAssignment } from '../../hooks/door/useAssignment';
import { useStudent } from '../../hooks/students/useStudent';
import { useServices } from '../../hooks/useClient';
import { useRefreshServerData } from '../../hooks/useServerData';
import { AssignmentFormScreen } from '../../screens/private/assignments/AssignmentFormScreen';
import { BulkAssignScreen } from '../../screens/private/assignments/BulkAssignScreen';
import type { PageProps } from '../pages';
import { Waiting } from './Waiting';

function NewAssignmentForm({
  navigation,
  route,
  ...prefill
}: PageProps<'NewAssignment'> & Prefill) {
  const { dueDate = '' } = route.params ?? {};
  function onSaved({ type, academicYear: year, advocateName }: AssignmentDetail) {
    toast.success(`Assigned to ${advocateName}`);
    if (prefill.student ?? prefill.followUpOf) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Assignments', params: { type, year } });
  }
  const form = useNewAssignmentForm(
    { ...prefill, dueDate: isPlainDate(dueDate) ? dueDate : undefined },
    onSaved,
  );
  return <AssignmentFormScreen form={form} />;
}

function FollowUpAssignment({ of, ...page }: PageProps<'NewAssignment'> & { of: string }) {
  const { assignment, ...loading } = useAssignment(of);
  if (!assignment) return <Waiting title="New assignment" {...loading} />;
  return <NewAssignmentForm {...page} followUpOf={assignment} />;
}

export function NewAssignment(page: PageProps<'NewAssignment'>) {
  const { studentId, followUpOf } = page.route.params ?? {};
  const { data: student, error, refetch } = useStudent(followUpOf ? undefined : studentId);
  if (followUpOf) return <FollowUpAssignment {...page} of={followUpOf} />;
  if (studentId && !student)
    return <Waiting title="New assignment" error={error} refetch={refetch} />;
  return <NewAssignmentForm {...page} student={student} />;
}

function EditAssignmentForm({
  navigation,
  assignment,
}: PageProps<'EditAssignment'> & { assignment: AssignmentDetail }) {
  const { assignments } = useServices();
  const refresh = useRefreshServerData();
  const { form, conflict } = useEditAssignmentForm(assignment, () => {
    toast.success('Assignment saved');
    navigation.goBack();
  });

  async function onDelete() {
    await assignments.remove(assignment.id);
    toast.success('Assignment deleted');
    // Its detail is either the page under this one, or open beside the table.
    if (navigation.getState().routes.at(-2)?.name === 'Assignment') navigation.pop(2);
    else
      navigation.popTo('Tabs', {
        screen: 'Assignments',
        params: { selected: undefined },
        merge: true,
      });
    refresh();
  }
  return <AssignmentFormScreen form={form} editing={{ assignment, conflict, onDelete }} />;
}

export function EditAssignment(page: PageProps<'EditAssignment'>) {
  const { assignment, ...loading } = useAssignment(page.route.params.id);
  if (!assignment) return <Waiting title="Edit assignment" {...loading} />;
  return <EditAssignmentForm key={assignment.id} {...page} assignment={assignment} />;
}

export function BulkAssign({ navigation }: PageProps<'BulkAssign'>) {
  const sourcing = useReferralSource();
  return (
    <BulkAssignScreen
      sourcing={sourcing}
      plan={useAssignmentPlan(sourcing)}
      onPickStudents={() => navigation.popTo('Tabs', { screen: 'Students' })}
      onDone={() =>
        navigation.popTo('Tabs', {
          screen: 'Assignments',
          params: { year: 'all', type: 'all', status: 'assigned' },
        })
      }
    />
  );
}
