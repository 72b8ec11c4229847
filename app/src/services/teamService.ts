import { MAX_PAGE_SIZE } from '@porchlight/domain';
import type { Invitation, Page, TeamMember, User, UserEdit } from '@porchlight/domain';
import type { Api } from '../api/types';

export const teamService = (api: Api) => ({
  /** Everyone, by name. */
  async list(): Promise<TeamMember[]> {
    const members: TeamMember[] = [];
    let cursor: string | undefined;
    do {
      const page: Page<TeamMember> = await api.get('/users', { cursor, limit: MAX_PAGE_SIZE });
      members.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return members.sort((a, b) => a.name.localeCompare(b.name));
  },
  invite: (invitation: Invitation) => api.post<User>('/users', invitation),
  resendInvitation: (id: string) => api.post(`/users/${id}/invitation`, {}),
  update: (id: string, edit: UserEdit) => api.patch<User>(`/users/${id}`, edit),
  handOver: (id: string, advocateId: string) =>
    api.post<{ moved: number }>(`/users/${id}/handover`, { advocateId }),
});
