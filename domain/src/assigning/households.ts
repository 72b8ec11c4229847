import type { AssignmentType } from '../assignments';
import { byId, compareText, groupBy, groupByHome, householdKey } from '../common';
import { pointOf, type Point } from '../geo';
import type { Student } from '../students';

type Resident = Pick<Student, 'id' | 'address'>;

export interface Splittable {
  student: Pick<Student, 'id' | 'address' | 'lat' | 'lng'>;
  type: AssignmentType;
  /** Set when the referral names its advocate. */
  advocateId?: string;
}

export interface Household {
  key: string;
  address: string;
  /** How many referrals it has. */
  size: number;
}

/** A household that somebody must drive to, and whose place is known. */
export interface Door extends Household {
  point: Point;
}

/** A way to cut a line of households in two. */
export type Cutter<Home> = (line: Home[]) => [Home[], Home[]];

const DIRECTIONS_TRIED = 12;

/** Gives each of these students the first of them who lives in the same home. */
export function firstAtHome(students: Resident[]): (student: Resident) => Resident {
  const homes = groupByHome(byId(students).values(), ({ address }) => address);
  const firsts = new Map(homes.flatMap((home) => home.map(({ id }) => [id, home[0]] as const)));
  return (student) => firsts.get(student.id) ?? student;
}

export const sumOf = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

export function householdsOf(
  referrals: Splittable[],
  homeOf: (student: Resident) => Resident,
): { doors: Door[]; others: Household[] } {
  const doors: Door[] = [];
  const others: Household[] = [];
  for (const [{ id, address }, members] of groupBy(referrals, ({ student }) => homeOf(student))) {
    const point = members.map(({ student }) => pointOf(student)).find(Boolean);
    const isVisited = members.some(({ type }) => type === 'home_visit');
    const household = { key: id, address: householdKey(address), size: members.length };
    if (point && isVisited) doors.push({ ...household, point });
    else others.push(household);
  }
  return { doors, others };
}

function scatter(values: number[]): number {
  const mean = sumOf(values) / values.length;
  return sumOf(values.map((value) => (value - mean) ** 2));
}

/** Tries a straight border at each of several angles, and keeps the one with the tightest halves. */
export function divideByPlace(doors: Door[], cut: Cutter<Door>): [Door[], Door[]] {
  const eastScale = Math.cos(((doors[0]?.point.lat ?? 0) * Math.PI) / 180);
  const east = ({ point }: Door) => point.lng * eastScale;
  const north = ({ point }: Door) => point.lat;
  const tries = Array.from({ length: DIRECTIONS_TRIED }, (_, index) => {
    const angle = (2 * Math.PI * index) / DIRECTIONS_TRIED;
    const along = (door: Door) => east(door) * Math.cos(angle) + north(door) * Math.sin(angle);
    const halves = cut(
      [...doors].sort((a, b) => along(a) - along(b) || compareText(a.address, b.address)),
    );
    const spread = sumOf(halves.map((half) => scatter(half.map(east)) + scatter(half.map(north))));
    return { halves, spread };
  });
  return tries.reduce((best, next) => (next.spread < best.spread ? next : best)).halves;
}

/** Without pins, a shared street is the best sign that two homes are neighbors. */
export function divideByStreet(homes: Household[], cut: Cutter<Household>) {
  const streetFirst = ({ address }: Household) =>
    address.replace(/^(\d+)\S* (.*)/, (_, number, street) => `${street} ${number.padStart(8)}`);
  return cut([...homes].sort((a, b) => compareText(streetFirst(a), streetFirst(b))));
}
