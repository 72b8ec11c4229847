import type { AssignmentWithStudent } from '@porchlight/domain';
import { useState } from 'react';
import { Group, GroupRow } from '../common';
import { ProposalSheet } from './ProposalSheet';
import { SetPinDialog } from './SetPinDialog';

/** How an advocate puts a student's record right. */
export function WrongDetails({ assignment }: { assignment: AssignmentWithStudent }) {
  const [open, setOpen] = useState<'proposal' | 'pin'>();
  const modal = { assignment, onClose: () => setOpen(undefined) };
  return (
    <>
      <Group title="Wrong details?">
        <GroupRow
          icon="create-outline"
          label="Propose a new address or phone"
          onPress={() => setOpen('proposal')}
        />
        {assignment.type === 'home_visit' && (
          <GroupRow
            icon="locate-outline"
            label="Set the pin from my position"
            onPress={() => setOpen('pin')}
          />
        )}
      </Group>
      {open === 'proposal' && <ProposalSheet {...modal} />}
      {open === 'pin' && <SetPinDialog {...modal} />}
    </>
  );
}
