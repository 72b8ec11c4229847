import { isClosed, proposalSchema, type AssignmentWithStudent } from '@porchlight/domain';
import { useClient } from '../../hooks/useClient';
import { useSchemaForm, type FieldBinding } from '../../hooks/useSchemaForm';
import { Text, TextField, toast } from '../common';
import { FormSheet } from '../modals';

type DetailFieldProps = FieldBinding<string> & { hint: string };

// Autofill would offer the advocate's own address and number.
export const NewAddressField = (field: DetailFieldProps) => (
  <TextField label="New address" autoComplete="off" autoCapitalize="words" {...field} />
);

export const NewPhoneField = (field: DetailFieldProps) => (
  <TextField label="New phone" autoComplete="off" inputMode="tel" {...field} />
);

interface ProposalSheetProps {
  assignment: AssignmentWithStudent;
  onClose: () => void;
}

export function ProposalSheet({ assignment, onClose }: ProposalSheetProps) {
  const { id, student } = assignment;
  const client = useClient();
  const blank = { address: '', guardianPhone: '' };
  const form = useSchemaForm(proposalSchema, blank, async (details) => {
    const payload = { ...details, assignmentId: id, studentId: student.id };
    await client.save([{ entity: 'proposal', payload }]);
    toast.success('Proposal saved', 'A coordinator will review it.');
    onClose();
  });
  return (
    <FormSheet
      title="Propose new details"
      form={form}
      submitLabel="Propose"
      disabledBecause={
        isClosed(assignment) ? 'It has been closed meanwhile. Tell a coordinator.' : null
      }
      onClose={onClose}
    >
      <Text color="muted">
        Fill in either or both. The record changes when a coordinator accepts it.
      </Text>
      <NewAddressField hint={`On file: ${student.address || 'none'}`} {...form.field('address')} />
      <NewPhoneField
        hint={`On file: ${student.guardianPhone || 'none'}`}
        {...form.field('guardianPhone')}
      />
    </FormSheet>
  );
}
