import { countOf, TYPE_LABELS } from '@porchlight/domain';
import type { AssignmentPlan } from '../../hooks/assigning/useAssignmentPlan';
import { useAdvocates } from '../../hooks/team/useAdvocates';
import type { FieldBinding } from '../../hooks/useSchemaForm';
import { AdvocateField } from '../assignments/AdvocateField';
import { useShowMore } from '../assignments/useShowMore';
import {
  Button,
  CheckRow,
  DateField,
  Field,
  Group,
  InlineEmpty,
  NotLoaded,
  optionsOf,
  Section,
  Segments,
  TextField,
} from '../common';

const SHARING = [
  { value: true, label: 'Propose a split' },
  { value: false, label: 'One advocate' },
];

const FIRST_ADVOCATES = 12;

function SplitTeamField({ value: leftOut, onChange, error }: FieldBinding<string[]>) {
  const { advocates, error: loadError, refetch } = useAdvocates();
  const { shown, moreButton } = useShowMore(advocates ?? [], FIRST_ADVOCATES);
  if (!advocates) return <NotLoaded error={loadError} onRetry={refetch} />;
  if (advocates.length === 0)
    return <InlineEmpty message="Invite an advocate from the Team tab first." />;
  const hasAll = leftOut.length === 0;
  return (
    <Field
      label={`Split among ${countOf(advocates.filter(({ id }) => !leftOut.includes(id)).length, 'advocate')}`}
      hint="The split evens caseloads, keeps neighbors together and never divides a household."
      error={error}
      aside={
        <Button
          small
          look="link"
          className="-my-2"
          label={hasAll ? 'Select none' : 'Select all'}
          onPress={() => onChange(hasAll ? advocates.map(({ id }) => id) : [])}
        />
      }
    >
      <Group>
        {shown.map(({ id, name, openCount, invited }) => (
          <CheckRow
            key={id}
            label={name}
            detail={`${openCount} open${invited ? ' · Invited' : ''}`}
            value={!leftOut.includes(id)}
            onChange={(takesShare) =>
              onChange(takesShare ? leftOut.filter((other) => other !== id) : [...leftOut, id])
            }
          />
        ))}
        {moreButton}
      </Group>
    </Field>
  );
}

/** Asks only for what the file leaves open. */
export function PlanChoices({
  plan: { form, gaps },
  isFromFile,
}: {
  plan: AssignmentPlan;
  isFromFile: boolean;
}) {
  return (
    <>
      {(gaps.type || gaps.dueDate || gaps.reason) && (
        <Section title={isFromFile ? 'Where the file does not say' : 'The work'}>
          {gaps.type && (
            <Segments label="Type" options={optionsOf(TYPE_LABELS)} {...form.field('type')} />
          )}
          {gaps.dueDate && <DateField label="Due date" {...form.field('dueDate')} />}
          {gaps.reason && (
            <TextField multiline label="Referral reason" {...form.field('referralReason')} />
          )}
        </Section>
      )}
      {gaps.advocate && (
        <Section title="Who gets them">
          <Segments label="Who gets them" options={SHARING} {...form.field('isSplit')} />
          {form.values.isSplit ? (
            <SplitTeamField {...form.field('leftOut')} />
          ) : (
            <AdvocateField {...form.field('advocateId')} />
          )}
        </Section>
      )}
    </>
  );
}
