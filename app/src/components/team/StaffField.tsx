import type { TeamMember } from '@porchlight/domain';
import { useAdvocates } from '../../hooks/team/useAdvocates';
import type { FieldBinding } from '../../hooks/useSchemaForm';
import { Button, SelectField } from '../common';

interface StaffFieldProps extends FieldBinding<string | null> {
  label: string;
  placeholder?: string;
  hint?: string;
  /** Without it, everyone who was ever on the team. */
  isOffered?: (member: TeamMember) => boolean;
}

export function StaffField({ isOffered = () => true, error, ...field }: StaffFieldProps) {
  const { everyone, error: failure, refetch } = useAdvocates();
  const hasFailed = Boolean(failure) && !everyone;
  const options = everyone
    ?.filter((member) => member.id === field.value || isOffered(member))
    .map(({ id, name, active }) => ({ value: id, label: active ? name : `${name} (deactivated)` }));
  // A choice whose name is not known yet must not look like no choice.
  const unnamed = field.value
    ? [{ value: field.value, label: hasFailed ? 'One person' : 'Loading…' }]
    : [];
  return (
    <SelectField
      options={options ?? unnamed}
      error={error ?? (hasFailed ? 'The list of your team did not load.' : undefined)}
      aside={hasFailed && <Button small look="link" label="Try again" onPress={refetch} />}
      {...field}
    />
  );
}
