import {
  bulkChangesSchema,
  closeNoteField,
  countOf,
  MIN_CLOSE_NOTE_LENGTH,
} from '@porchlight/domain';
import type { BulkChanges, BulkTarget } from '@porchlight/domain';
import { useBulkRun } from '../../hooks/assignments/useBulkRun';
import { useOfflineReason, useServices } from '../../hooks/useClient';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { CheckRow, DateField, ProgressBar, Text, TextField } from '../common';
import { FormSheet } from '../modals';
import { AdvocateField } from './AdvocateField';
import { BulkResults } from './BulkResults';

export const BULK_ACTIONS = {
  advocateId: { label: 'Reassign', done: 'reassigned' },
  dueDate: { label: 'Change due date', done: 'rescheduled' },
  close: { label: 'Close', done: 'closed' },
};
export type BulkAction = keyof typeof BULK_ACTIONS;

interface BulkEditSheetProps {
  action: BulkAction;
  targets: BulkTarget[];
  /** Some may still be Assigned, so closing takes a note. */
  needsNote: boolean;
  onClose: (didRun: boolean) => void;
}

export function BulkEditSheet({ action, targets, needsNote, onClose }: BulkEditSheetProps) {
  const services = useServices();
  const offlineReason = useOfflineReason();
  const { run, progress, results } = useBulkRun();
  const { label, done } = BULK_ACTIONS[action];
  const isClosing = action === 'close';
  const closeNote =
    isClosing && needsNote ? closeNoteField.min(MIN_CLOSE_NOTE_LENGTH).required() : closeNoteField;
  const form = useSchemaForm(
    bulkChangesSchema.keys({ closeNote }).fork(action, (asked) => asked.required()),
    {
      advocateId: null as string | null,
      dueDate: '',
      close: isClosing || undefined,
      closeNote: '',
      dropFollowUps: false,
    },
    (changes: BulkChanges) =>
      run(targets, (assignments) => services.assignments.editMany({ assignments, changes })),
  );
  const finish = async () => onClose(true);

  // One sheet serves for both steps, since iOS cannot show a modal while another is closing.
  if (results) {
    return (
      <FormSheet
        title={label}
        form={{ dirty: false, busy: false, submit: finish }}
        submitLabel="Done"
        onClose={finish}
      >
        <BulkResults results={results} done={done} />
      </FormSheet>
    );
  }
  return (
    <FormSheet
      title={label}
      form={form}
      submitLabel={`${isClosing ? 'Close' : 'Update'} ${countOf(targets.length, 'assignment')}`}
      disabledBecause={offlineReason}
      onClose={() => onClose(false)}
    >
      {action === 'advocateId' && <AdvocateField {...form.field('advocateId')} />}
      {action === 'dueDate' && <DateField label="Due date" {...form.field('dueDate')} />}
      {isClosing && (
        <>
          <Text variant="secondary" color="muted">
            Completed work becomes Completed & Closed, which cannot be undone. Assigned work becomes
            Pending & Closed, and can be reopened.
          </Text>
          <TextField
            multiline
            label="Note"
            hint={
              needsNote ? `Say why in at least ${MIN_CLOSE_NOTE_LENGTH} characters.` : 'Optional.'
            }
            {...form.field('closeNote')}
          />
          <CheckRow
            label="Also close those with a follow-up outstanding"
            detail="Their follow-ups are dropped."
            {...form.field('dropFollowUps')}
          />
        </>
      )}
      {progress && <ProgressBar label="Saving" {...progress} />}
    </FormSheet>
  );
}
