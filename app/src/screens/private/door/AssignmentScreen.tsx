import { COORDINATOR_MOVES, isClosed, isOpen, TYPE_LABELS } from '@porchlight/domain';
import type { AssignmentDetail, PlainDate } from '@porchlight/domain';
import {
  Banner,
  Box,
  Button,
  Group,
  GroupRow,
  IconButton,
  NotLoaded,
  Text,
} from '../../../components/common';
import { FamilyFacts, ReferralFacts } from '../../../components/door/AssignmentFacts';
import { AssignmentHeading } from '../../../components/door/AssignmentHeading';
import { ContactButtons } from '../../../components/door/ContactButtons';
import { CoordinatorButtons } from '../../../components/door/CoordinatorButtons';
import { DoorWarnings } from '../../../components/door/DoorWarnings';
import { History } from '../../../components/door/History';
import { WrongDetails } from '../../../components/door/WrongDetails';
import type { LoadedAssignment } from '../../../hooks/door/useAssignment';
import { useSteadyUnderSheets } from '../../../hooks/openSheets';
import { DetailPage, PageFooter, PageScroll } from '../../../layouts';

interface RecordProps {
  assignment: AssignmentDetail;
  isCoordinator: boolean;
  hasDraft: boolean;
  onRecord: () => void;
  onCorrect: (attemptId: string) => void;
  onEdit: () => void;
  onOpenStudent: (studentId: string) => void;
  onAssignFollowUp: (dueDate: PlainDate) => void;
}

function Footer({ assignment, isCoordinator, onRecord, onEdit, onAssignFollowUp }: RecordProps) {
  const isFinal = isCoordinator ? !COORDINATOR_MOVES[assignment.status] : isClosed(assignment);
  if (useSteadyUnderSheets(isFinal)) return null;
  return (
    <PageFooter>
      {isCoordinator ? (
        <CoordinatorButtons
          assignment={assignment}
          onEdit={onEdit}
          onAssignFollowUp={onAssignFollowUp}
        />
      ) : (
        <Button label={isOpen(assignment) ? 'Complete' : 'Add an attempt'} onPress={onRecord} />
      )}
    </PageFooter>
  );
}

function Record(props: RecordProps) {
  const { assignment, isCoordinator, hasDraft, onRecord, onCorrect, onOpenStudent } = props;
  const closed = useSteadyUnderSheets(isClosed(assignment));
  return (
    <>
      <PageScroll>
        <AssignmentHeading assignment={assignment} />
        <Box className="gap-2">
          {closed && !isCoordinator && (
            <Banner
              tone="muted"
              icon="lock-closed"
              message="A coordinator closed this assignment, so it is read-only."
            />
          )}
          {hasDraft && (
            <Banner
              tone="accent"
              message="You have an outcome that is not saved yet."
              action={<Button small look="link" label="Continue" onPress={onRecord} />}
            />
          )}
          <DoorWarnings student={assignment.student} />
          <ContactButtons assignment={assignment} />
        </Box>
        {/* An advocate needs the door first; a coordinator, what has been done. */}
        {!isCoordinator && <FamilyFacts assignment={assignment} />}
        <ReferralFacts assignment={assignment} />
        <History assignment={assignment} onCorrect={onCorrect} />
        {!isCoordinator && !closed && <WrongDetails assignment={assignment} />}
        {isCoordinator && <FamilyFacts assignment={assignment} />}
        {isCoordinator && (
          <Group>
            <GroupRow
              icon="school-outline"
              label="Student page"
              onPress={() => onOpenStudent(assignment.studentId)}
            />
            {!closed && (
              <GroupRow icon="create-outline" label="Record an outcome" onPress={onRecord} />
            )}
          </Group>
        )}
      </PageScroll>
      <Footer {...props} />
    </>
  );
}

interface AssignmentScreenProps extends LoadedAssignment, Omit<RecordProps, 'assignment'> {
  /** Makes it a pane beside the table, in place of a page. */
  onHide?: () => void;
}

export function AssignmentScreen({
  assignment,
  error,
  refetch,
  onHide,
  ...record
}: AssignmentScreenProps) {
  const title = assignment ? TYPE_LABELS[assignment.type] : 'Assignment';
  const content = assignment ? (
    <Record key={assignment.id} assignment={assignment} {...record} />
  ) : (
    <NotLoaded error={error} onRetry={refetch} />
  );
  if (!onHide) return <DetailPage title={title}>{content}</DetailPage>;
  return (
    <Box role="region" aria-label="Assignment details" className="flex-1">
      <Box className="flex-row items-center py-1 pl-4 pr-1">
        <Text variant="overline" color="muted" className="flex-1">
          {title}
        </Text>
        <IconButton bare icon="close" label="Hide details" onPress={onHide} />
      </Box>
      {content}
    </Box>
  );
}
