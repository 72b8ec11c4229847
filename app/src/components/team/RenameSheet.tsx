import { userEditSchema, type TeamMember } from '@porchlight/domain';
import { useTeamActions } from '../../hooks/team/useTeamActions';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { TextField, toast } from '../common';
import { FormSheet } from '../modals';

export function RenameSheet({ member, onClose }: { member: TeamMember; onClose: () => void }) {
  const { update } = useTeamActions();
  const form = useSchemaForm(userEditSchema, { name: member.name }, async (edit) => {
    await update(member.id, edit);
    toast.success('Name saved');
    onClose();
  });
  return (
    <FormSheet title="Change name" form={form} submitLabel="Save" onClose={onClose}>
      <TextField
        label="Name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
    </FormSheet>
  );
}
