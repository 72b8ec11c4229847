import { useAdvocates } from '../../hooks/team/useAdvocates';
import type { FieldBinding } from '../../hooks/useSchemaForm';
import { StaffField } from '../team/StaffField';

interface AdvocateFieldProps extends FieldBinding<string | null> {
  /** Also offers those who have been deactivated, whose past work can still be looked up. */
  anyone?: boolean;
  placeholder?: string;
}

export function AdvocateField({ anyone = false, ...field }: AdvocateFieldProps) {
  const { advocates } = useAdvocates();
  return (
    <StaffField
      label="Advocate"
      isOffered={({ role, active }) => role === 'advocate' && (active || anyone)}
      hint={advocates?.length === 0 ? 'Invite an advocate from the Team tab first.' : undefined}
      {...field}
    />
  );
}
