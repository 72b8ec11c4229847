import type { Invitation, UserEdit } from '@porchlight/domain';
import { useServices } from '../useClient';
import { useRefreshServerData } from '../useServerData';

export function useTeamActions() {
  const { team } = useServices();
  const refresh = useRefreshServerData();
  return {
    invite: (invitation: Invitation) => team.invite(invitation).finally(refresh),
    resendInvitation: (id: string) => team.resendInvitation(id).finally(refresh),
    update: (id: string, edit: UserEdit) => team.update(id, edit).finally(refresh),
    handOver: (id: string, advocateId: string) => team.handOver(id, advocateId).finally(refresh),
  };
}
