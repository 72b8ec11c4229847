import type { TeamMember } from './types';

type Standing = Pick<TeamMember, 'id' | 'role' | 'active' | 'invited'>;

export const LAST_COORDINATOR_MESSAGE =
  'A district needs a coordinator. Make someone else one before removing this one.';

const coordinates = ({ role, active }: Standing) => role === 'coordinator' && active;

/** Someone who is only invited cannot take over from one who has joined: the mail may never arrive. */
export function isLastCoordinator(member: Standing, team: Standing[]): boolean {
  const canTakeOver = (other: Standing) =>
    other.id !== member.id && coordinates(other) && !other.invited;
  return coordinates(member) && !team.some(canTakeOver);
}
