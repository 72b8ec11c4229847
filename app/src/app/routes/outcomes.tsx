import { check, field, isClosed, mayRevise, stopReachedBy } from '@porchlight/domain';
import type { AssignmentDetail, Attempt } from '@porchlight/domain';
import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { toast } from '../../components/common';
import { useAssignment } from '../../hooks/door/useAssignment';
import { useCorrectionForm } from '../../hooks/door/useCorrectionForm';
import { useOutcomeDraft } from '../../hooks/door/useOutcomeDraft';
import { useOutcomeForm } from '../../hooks/door/useOutcomeForm';
import { useOutcomeSubject, type OutcomeSubject } from '../../hooks/door/useOutcomeSubject';
import type { StackParams } from '../../hooks/navigation';
import { useOnline, useSession, useWork } from '../../hooks/useClient';
import { AssignmentScreen } from '../../screens/private/door/AssignmentScreen';
import { CorrectAttemptScreen } from '../../screens/private/door/CorrectAttemptScreen';
import { OutcomeScreen } from '../../screens/private/door/OutcomeScreen';
import { UnavailableScreen } from '../../screens/private/door/UnavailableScreen';
import type { PageProps, Pages } from '../pages';

/** With `onClose` it is the pane beside the table; without, a page. */
export function AssignmentPane({ id, onClose }: { id: string; onClose?: () => void }) {
  const { navigate } = useNavigation();
  const loaded = useAssignment(id);
  const studentId = loaded.assignment?.studentId;
  return (
    <AssignmentScreen
      {...loaded}
      isCoordinator={useSession().isCoordinator}
      hasDraft={Boolean(useOutcomeDraft(loaded.assignment)?.entry)}
      onRecord={() => navigate('Outcome', { id })}
      onCorrect={(attemptId) => navigate('CorrectAttempt', { id, attemptId })}
      onEdit={() => navigate('EditAssignment', { id })}
      onOpenStudent={(student) => navigate('Student', { id: student })}
      onAssignFollowUp={(dueDate) =>
        navigate('NewAssignment', { followUpOf: id, studentId, dueDate })
      }
      onHide={onClose}
    />
  );
}

const AssignmentPage = ({ route }: PageProps<'Assignment'>) => (
  <AssignmentPane id={route.params.id} />
);

// Saving changes the assignment, which is no reason to draw the whole form again.
const OutcomeEditor = memo(function OutcomeEditor({
  routeId,
  ...props
}: {
  subject: OutcomeSubject;
  isLate: boolean;
  routeId?: string;
}) {
  const { dispatch, isFocused } = useNavigation();
  // After a reload the route's page is no longer under this one.
  const back = routeId ? StackActions.popTo('Route', { id: routeId }) : CommonActions.goBack();
  const online = useOnline();
  const form = useOutcomeForm(
    props.subject,
    () => toast.success('Outcome saved', online ? undefined : 'It will send when you have signal.'),
    () => isFocused() && dispatch(back),
  );
  return <OutcomeScreen {...props} form={form} />;
});

function Outcome({ params }: { params: StackParams['Outcome'] }) {
  const { subject, isLate, ...loading } = useOutcomeSubject(params);
  // A draft that was begun before the close can still go to a coordinator.
  if (subject && (!isClosed(subject.assignment) || subject.draft.entry)) {
    return <OutcomeEditor subject={subject} isLate={isLate} routeId={params.routeId} />;
  }
  const closed = 'This assignment is closed. Ask a coordinator if there is more to record.';
  return (
    <UnavailableScreen title="Outcome" lockedBecause={subject ? closed : undefined} {...loading} />
  );
}

// A link can change an open page's parameters, and the key gives the next child a form of their own.
const OutcomePage = ({ route: { params } }: PageProps<'Outcome'>) => (
  <Outcome key={`${params.id}:${params.refusedId}`} params={params} />
);

interface CorrectionSubject {
  assignment: AssignmentDetail;
  attempt: Attempt;
}

function CorrectionEditor(record: CorrectionSubject) {
  const { goBack } = useNavigation();
  const form = useCorrectionForm(record.attempt, ({ voided }) => {
    toast.success(voided ? 'Attempt voided' : 'Correction saved');
    goBack();
  });
  const isInMileage = useWork(({ routes }) =>
    [...routes.values()].some((route) => stopReachedBy(route, record.attempt)),
  );
  return <CorrectAttemptScreen {...record} form={form} isInMileage={isInMileage} />;
}

function CorrectAttempt({ id, attemptId }: StackParams['CorrectAttempt']) {
  const { user } = useSession();
  const { assignment, ...loading } = useAssignment(id);
  const attempt = assignment?.attempts.find((one) => one.id === attemptId);
  // Once open the form stays, so that a close or a reassignment cannot take typed words away.
  const [opened, setOpened] = useState<CorrectionSubject>();
  const live = assignment && attempt && { assignment, attempt };
  if (opened) return <CorrectionEditor {...(live ?? opened)} />;
  if (live && mayRevise(live.assignment, live.attempt, user)) setOpened(live);
  const locked = assignment && 'You cannot correct this attempt. Go back to see its history.';
  return <UnavailableScreen title="Correct attempt" lockedBecause={locked} {...loading} />;
}

const CorrectAttemptPage = ({ route: { params } }: PageProps<'CorrectAttempt'>) => (
  <CorrectAttempt key={params.attemptId} {...params} />
);

function readInstant(text: string) {
  const checked = check(field.instant(), text);
  return checked.fields ? undefined : checked.value;
}

export const outcomesPages: Pages = {
  Assignment: {
    component: AssignmentPage,
    title: 'Assignment',
    path: 'assignments/:id',
    access: 'staff',
  },
  Outcome: {
    component: OutcomePage,
    title: 'Outcome',
    path: 'assignments/:id/outcome',
    parse: { arrivedAt: readInstant, byPhone: (text) => text === 'true' },
    access: 'staff',
  },
  CorrectAttempt: {
    component: CorrectAttemptPage,
    title: 'Correct attempt',
    path: 'assignments/:id/attempts/:attemptId',
    access: 'staff',
  },
};
