import {
  assignmentEditSchema,
  currentIn,
  formatDate,
  isClosed,
  isOpen,
  MIN_CLOSE_NOTE_LENGTH,
  STATUS_LABELS,
} from '@porchlight/domain';
import type { AssignmentDetail, PlainDate } from '@porchlight/domain';
import { useState } from 'react';
import { useStatusMove } from '../../hooks/door/useStatusMove';
import { useOfflineReason } from '../../hooks/useClient';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ConflictBanner } from '../assignments/ConflictBanner';
import { Banner, CheckRow, Text, TextField, toast } from '../common';
import { FormSheet } from '../modals';

interface CloseSheetProps {
  assignment: AssignmentDetail;
  onAssignFollowUp: (dueDate: PlainDate) => void;
  onClose: () => void;
}

export function CloseSheet({ assignment, onAssignFollowUp, onClose }: CloseSheetProps) {
  // A contact that arrives while the note is typed makes the close final, so it must be seen first.
  const [before] = useState(assignment);
  const [latest, setLatest] = useState<AssignmentDetail>();
  // By a colleague, or by a try whose reply was lost.
  const isClosedMeanwhile = isClosed(assignment);
  const { followUpDate, version } = isClosedMeanwhile ? (latest ?? before) : assignment;
  const move = useStatusMove(latest ?? before);
  const [carryOn, setCarryOn] = useState(false);
  const isUnreached = isOpen(assignment) || assignment.status === 'pending_closed';
  const status = isUnreached ? 'pending_closed' : 'completed_closed';

  function finish() {
    onClose();
    if (carryOn && followUpDate) onAssignFollowUp(followUpDate);
  }
  const form = useSchemaForm(assignmentEditSchema, { version, closeNote: '' }, async (edit) => {
    if (isClosedMeanwhile) return finish();
    await move(status, edit.closeNote).catch((error: unknown) => {
      setLatest(currentIn<AssignmentDetail>(error, 'version_conflict') ?? latest);
      throw error;
    });
    toast.success('Assignment closed');
    finish();
  });
  return (
    <FormSheet
      title={`Close as ${STATUS_LABELS[status]}`}
      form={form}
      submitLabel="Close assignment"
      disabledBecause={useOfflineReason()}
      {...(isClosedMeanwhile && {
        submitLabel: carryOn ? 'Assign the follow-up' : 'Done',
        disabledBecause: null,
        failure: (
          <Banner
            tone="warning"
            message="It has been closed meanwhile. Nothing more will be saved here."
          />
        ),
      })}
      onClose={onClose}
    >
      {latest && <ConflictBanner before={before} latest={latest} />}
      <Text color="muted">
        {isUnreached
          ? 'The family has not been reached. You can reopen it later.'
          : 'The advocate can add nothing more to it, and it cannot be reopened.'}
      </Text>
      {followUpDate !== null && (
        <>
          <Banner
            tone="warning"
            title="A follow-up is outstanding"
            message={`It is due ${formatDate(followUpDate)}. Closing ends it.`}
          />
          <CheckRow label="Turn it into a new assignment" value={carryOn} onChange={setCarryOn} />
        </>
      )}
      <TextField
        label="Note"
        multiline
        hint={isUnreached ? `At least ${MIN_CLOSE_NOTE_LENGTH} characters.` : 'Optional.'}
        {...form.field('closeNote')}
      />
    </FormSheet>
  );
}
