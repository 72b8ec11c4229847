// Sharing referrals among advocates. The team is halved again and again, and the households are
// cut to match, so that each advocate ends with one compact area and caseloads come out level.
import type { TeamMember } from '../accounts';
import { byId } from '../common';
import { divideByPlace, divideByStreet, firstAtHome, householdsOf, sumOf } from './households';
import type { Cutter, Household, Splittable } from './households';
import type { OpenWork } from './referrals';

type Member = Pick<TeamMember, 'id' | 'openCount'>;

interface Placing {
  home: Household;
  member: Member;
}

type Divide<Home> = (homes: Home[], cut: Cutter<Home>) => [Home[], Home[]];

/** How many of `count` new assignments each takes, if the lightest caseload always gets the next. */
function levelShares(team: Member[], count: number): number[] {
  const loads = team.map(({ openCount }) => ({ open: openCount, share: 0 }));
  for (let given = 0; given < count; given++) {
    loads.reduce((a, b) => (b.open + b.share < a.open + a.share ? b : a)).share += 1;
  }
  return loads.map(({ share }) => share);
}

/** Takes households from the front of the line until they come as near to the quota as they can. */
function cutAt<Home extends Household>(line: Home[], quota: number): [Home[], Home[]] {
  const taken = new Set<Home>();
  let room = quota;
  const fits = (home: Home) => home.size <= room;
  const comesNearer = (home: Home) => home.size < 2 * room;
  for (const isWanted of [fits, comesNearer]) {
    for (const home of line) {
      if (taken.has(home) || !isWanted(home)) continue;
      taken.add(home);
      room -= home.size;
    }
  }
  return [[...taken], line.filter((home) => !taken.has(home))];
}

function share<Home extends Household>(
  homes: Home[],
  team: Member[],
  divide: Divide<Home>,
): Placing[] {
  if (homes.length === 0 || team.length <= 1) {
    return team.flatMap((member) => homes.map((home) => ({ home, member })));
  }
  const half = Math.floor(team.length / 2);
  const shares = levelShares(team, sumOf(homes.map(({ size }) => size)));
  const [near, far] = divide(homes, (line) => cutAt(line, sumOf(shares.slice(0, half))));
  return [...share(near, team.slice(0, half), divide), ...share(far, team.slice(half), divide)];
}

function counted(placings: Placing[]): Placing[] {
  for (const { home, member } of placings) member.openCount += home.size;
  return placings;
}

/** Large households can leave the cuts uneven. Moves one at a time for as long as that helps. */
function level(placings: Placing[], team: Member[]): void {
  while (team.length > 0) {
    const lightest = team.reduce((a, b) => (b.openCount < a.openCount ? b : a));
    const placing = placings.find(
      ({ home, member }) => member.openCount - home.size > lightest.openCount,
    );
    if (!placing) return;
    placing.member.openCount -= placing.home.size;
    placing.member = lightest;
    lightest.openCount += placing.home.size;
  }
}

/**
 * Gives each referral an advocate from the team. A referral that names its own keeps them and
 * draws its household along; `held` does the same for a household whose open work is already with
 * one of the team.
 */
export function proposeSplit<Referral extends Splittable>(
  referrals: Referral[],
  team: Member[],
  held: Pick<OpenWork, 'student' | 'advocateId'>[] = [],
): (Referral & { advocateId: string })[] {
  const loads = byId(team.map(({ id, openCount }) => ({ id, openCount })));
  const homeOf = firstAtHome([...referrals, ...held].map(({ student }) => student));
  const advocateAt = new Map<string, string>();
  for (const { student, advocateId } of held) {
    if (loads.has(advocateId)) advocateAt.set(homeOf(student).id, advocateId);
  }
  for (const { student, advocateId } of referrals) {
    if (advocateId) advocateAt.set(homeOf(student).id, advocateId);
  }
  const advocateOf = ({ student, advocateId }: Referral) =>
    advocateId ?? advocateAt.get(homeOf(student).id) ?? '';

  for (const referral of referrals) {
    const caseload = loads.get(advocateOf(referral));
    if (caseload) caseload.openCount += 1;
  }
  const members = [...loads.values()];
  const unplaced = referrals.filter((referral) => !advocateOf(referral));
  const { doors, others } = householdsOf(unplaced, homeOf);
  const driven = counted(share(doors, members, divideByPlace));
  // Those that cost no driving come first, so that they are the first to be moved.
  const placings = [...counted(share(others, members, divideByStreet)), ...driven];
  level(placings, members);
  for (const { home, member } of placings) advocateAt.set(home.key, member.id);
  return referrals.map((referral) => ({ ...referral, advocateId: advocateOf(referral) }));
}
