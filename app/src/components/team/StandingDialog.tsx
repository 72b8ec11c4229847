import type { TeamMember } from '@porchlight/domain';
import { useRef } from 'react';
import { useTeamActions } from '../../hooks/team/useTeamActions';
import { toast } from '../common';
import { Dialog } from '../modals';

const MOVES = {
  promote: {
    edit: { role: 'coordinator' },
    label: 'Make coordinator',
    effect: 'will see every record, manage the team, and get no new visits or calls.',
    result: 'is now a coordinator',
  },
  demote: {
    edit: { role: 'advocate' },
    label: 'Make advocate',
    effect: 'will see only the visits and calls assigned to them.',
    result: 'is now an advocate',
  },
  deactivate: {
    edit: { active: false },
    label: 'Deactivate',
    effect:
      'will be signed out everywhere at once. Their name stays in the history, and you can reactivate them later.',
    result: 'is deactivated',
  },
  reactivate: {
    edit: { active: true },
    label: 'Reactivate',
    effect: 'will be able to sign in again.',
    result: 'is active again',
  },
} as const;

export type Move = keyof typeof MOVES;

interface StandingDialogProps {
  member: TeamMember;
  move: Move;
  onClose: (made: boolean) => void;
}

/** Confirms a change to someone's role, or to whether they can sign in. */
export function StandingDialog({ member, move, onClose }: StandingDialogProps) {
  const { update } = useTeamActions();
  const made = useRef(false);
  const { edit, label, effect, result } = MOVES[move];

  async function confirm() {
    await update(member.id, edit);
    made.current = true;
    toast.success(`${member.name} ${result}`);
  }
  return (
    <Dialog
      title={`${label}?`}
      message={`${member.name} ${effect}`}
      confirmLabel={label}
      destructive={move === 'deactivate'}
      onConfirm={confirm}
      onClose={() => onClose(made.current)}
    />
  );
}
