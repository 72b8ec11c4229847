import { invitationSchema, ROLE_LABELS, type Role } from '@porchlight/domain';
import { useState } from 'react';
import { useTeamActions } from '../../hooks/team/useTeamActions';
import { useClient, useOfflineReason } from '../../hooks/useClient';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { EmailField } from '../account/CredentialFields';
import { Field, optionsOf, Segments, TextField, toast } from '../common';
import { FormSheet } from '../modals';

const ROLE_HINTS: Record<Role, string> = {
  advocate: 'Makes visits and calls, and sees only their own.',
  coordinator: 'Assigns work, manages the team and sees every record.',
};

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const client = useClient();
  const { invite } = useTeamActions();
  const [id] = useState(() => client.newId());
  const blank = { name: '', email: '', role: 'advocate' as Role };
  const form = useSchemaForm(invitationSchema, blank, async (invitation) => {
    const { email } = await invite({ ...invitation, id });
    toast.success('Invitation sent', email);
    onClose();
  });
  return (
    <FormSheet
      title="Invite someone"
      form={form}
      submitLabel="Send invitation"
      disabledBecause={useOfflineReason()}
      onClose={onClose}
    >
      <TextField label="Name" autoCapitalize="words" autoComplete="off" {...form.field('name')} />
      <EmailField
        autoComplete="off"
        hint="They get a code here to choose their password."
        {...form.field('email')}
      />
      <Field label="Role" hint={ROLE_HINTS[form.values.role]}>
        <Segments label="Role" options={optionsOf(ROLE_LABELS)} {...form.field('role')} />
      </Field>
    </FormSheet>
  );
}
