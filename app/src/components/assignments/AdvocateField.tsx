import { useAdvocates } from '../../hooks/team/useAdvocates';
import type { FieldBinding } from '../../hooks/useSchemaForm';
import { Button, SelectField } from '../common';

interface AdvocateFieldProps extends FieldBinding<string | null> {
  /** Also offers those who have been deactivated, whose past work can still be looked up. */
  anyone?: boolean;
  placeholder?: string;
}

export function AdvocateField({ anyone, error, ...field }: AdvocateFieldProps) {
  const team = useAdvocates();
  const options = (team.everyone ?? [])
    .filter(
      ({ id, role, active }) => id === field.value || (role === 'advocate' && (active || anyone)),
    )
    .map(({ id, name, active }) => ({ value: id, label: active ? name : `${name} (deactivated)` }));
  const hasFailed = Boolean(team.error) && options.length === 0;
  return (
    <SelectField
      label="Advocate"
      options={options}
      error={error ?? (hasFailed ? 'The list of advocates did not load.' : undefined)}
      hint={
        team.advocates?.length === 0 ? 'Invite an advocate from the Team tab first.' : undefined
      }
      aside={hasFailed && <Button small look="link" label="Try again" onPress={team.refetch} />}
      {...field}
      {...(field.value && !team.everyone && !team.error && { placeholder: 'Loading…' })}
    />
  );
}
