import { formatCount, ROLE_LABELS, type TeamMember } from '@porchlight/domain';
import { useWhen } from '../../hooks/account/useWhen';
import { PersonCard, Pill } from '../common';

interface MemberCardProps {
  member: TeamMember;
  isSelf: boolean;
  onPress: () => void;
}

export function MemberCard({ member, isSelf, onPress }: MemberCardProps) {
  const when = useWhen();
  const { name, role, active, invited, openCount, overdueCount, lastSyncAt } = member;
  const inTheField = role === 'advocate' && active && !invited;
  const title = isSelf ? `${ROLE_LABELS[role]} (you)` : ROLE_LABELS[role];
  const lastSync = lastSyncAt ? `Synced ${when(lastSyncAt)}` : 'Not synced yet';
  return (
    <PersonCard name={name} detail={inTheField ? `${title}\n${lastSync}` : title} onPress={onPress}>
      {(inTheField || invited || !active || openCount > 0) && (
        <>
          {!active && <Pill label="Deactivated" />}
          {active && invited && <Pill label="Invited" tone="warning" icon="mail-outline" />}
          {(inTheField || openCount > 0) && (
            <Pill label={`${formatCount(openCount)} open`} tone="accent" />
          )}
          {overdueCount > 0 && (
            <Pill label={`${formatCount(overdueCount)} overdue`} tone="danger" />
          )}
        </>
      )}
    </PersonCard>
  );
}
