import { countOf, handOverSchema, type TeamMember } from '@porchlight/domain';
import { useAdvocates } from '../../hooks/team/useAdvocates';
import { useTeamActions } from '../../hooks/team/useTeamActions';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Banner, Button, SelectField, Text, toast } from '../common';
import { Sheet } from '../modals';

export function HandOverSheet({ member, onClose }: { member: TeamMember; onClose: () => void }) {
  const { handOver } = useTeamActions();
  const { advocates = [] } = useAdvocates();
  const options = advocates
    .filter(({ id }) => id !== member.id)
    .map(({ id, name, openCount }) => ({ value: id, label: `${name} (${openCount} open)` }));
  const blank = { advocateId: null as string | null };
  const form = useSchemaForm(handOverSchema, blank, async ({ advocateId }) => {
    const { moved } = await handOver(member.id, advocateId);
    toast.success(`${countOf(moved, 'assignment')} handed over`);
    onClose();
  });
  const work = [
    member.openCount > 0 && countOf(member.openCount, 'open assignment'),
    member.followUpCount > 0 && countOf(member.followUpCount, 'follow-up'),
  ];
  return (
    <Sheet
      title="Hand over open work"
      onClose={onClose}
      footer={
        <>
          <Banner message={form.failure} />
          <Button
            label="Hand over"
            disabledBecause={options.length === 0 ? 'Invite another advocate first.' : null}
            onPress={form.submit}
          />
          <Button small look="link" label="Not now" onPress={onClose} />
        </>
      }
    >
      <Text color="muted">
        {member.name} has {work.filter(Boolean).join(' and ') || 'no open work'}. Finished work and
        past attempts keep their name.
      </Text>
      <SelectField label="Give to" options={options} {...form.field('advocateId')} />
    </Sheet>
  );
}
