import { countOf, LAST_COORDINATOR_MESSAGE, type TeamMember } from '@porchlight/domain';
import { useState } from 'react';
import { useTeamActions } from '../../hooks/team/useTeamActions';
import { useOfflineReason } from '../../hooks/useClient';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { Banner, Box, GroupRow, Text, toast } from '../common';
import { Sheet } from '../modals';
import { HandOverSheet } from './HandOverSheet';
import { RenameSheet } from './RenameSheet';
import { StandingDialog, type Move } from './StandingDialog';

interface MemberSheetProps {
  member: TeamMember;
  isLastCoordinator: boolean;
  onOpenWork: () => void;
  onClose: () => void;
}

export function MemberSheet({ member, isLastCoordinator, onOpenWork, onClose }: MemberSheetProps) {
  const { name, email, role, active, invited, openCount, followUpCount } = member;
  const hasWork = openCount + followUpCount > 0;
  const { resendInvitation } = useTeamActions();
  const offlineReason = useOfflineReason();
  const [form, setForm] = useState<'rename' | 'handOver'>();
  const [move, setMove] = useState<Move>();

  const resend = useSingleFlight(() =>
    resendInvitation(member.id)
      .then(() => toast.success('Invitation sent again', email), toast.failure)
      .finally(onClose),
  );

  function finishMove(made: boolean) {
    setMove(undefined);
    if (!made) return;
    const leavesWork = hasWork && (move === 'deactivate' || move === 'promote');
    if (leavesWork) setForm('handOver');
    else onClose();
  }

  if (move) return <StandingDialog member={member} move={move} onClose={finishMove} />;
  if (form === 'rename') return <RenameSheet member={member} onClose={onClose} />;
  if (form === 'handOver') return <HandOverSheet member={member} onClose={onClose} />;

  const online = (onPress: () => unknown) =>
    offlineReason ? { tone: 'muted' as const } : { onPress };

  return (
    <Sheet title={name} onClose={onClose}>
      <Text selectable color="muted" className="-mt-2">
        {email}
      </Text>
      <Banner tone="warning" icon="cloud-offline-outline" message={offlineReason} />
      <Box>
        {openCount > 0 && (
          <GroupRow
            icon="clipboard-outline"
            label={`See ${countOf(openCount, 'open assignment')}`}
            {...online(onOpenWork)}
          />
        )}
        {hasWork && (
          <GroupRow
            icon="swap-horizontal-outline"
            label="Hand over open work"
            {...online(() => setForm('handOver'))}
          />
        )}
        {active && invited && (
          <GroupRow icon="mail-outline" label="Resend invitation" {...online(resend.run)} />
        )}
        <GroupRow icon="create-outline" label="Change name" {...online(() => setForm('rename'))} />
        {active && !isLastCoordinator && (
          <>
            <GroupRow
              icon="ribbon-outline"
              label={role === 'advocate' ? 'Make coordinator' : 'Make advocate'}
              {...online(() => setMove(role === 'advocate' ? 'promote' : 'demote'))}
            />
            <GroupRow
              icon="person-remove-outline"
              tone="danger"
              label="Deactivate"
              {...online(() => setMove('deactivate'))}
            />
          </>
        )}
        {!active && (
          <GroupRow
            icon="person-add-outline"
            label="Reactivate"
            {...online(() => setMove('reactivate'))}
          />
        )}
      </Box>
      {isLastCoordinator && (
        <Banner tone="muted" title="The only coordinator" message={LAST_COORDINATOR_MESSAGE} />
      )}
    </Sheet>
  );
}
