import type { AssignmentType } from '../assignments';
import { compareText, groupBy, householdKey } from '../common';
import { pointOf, type Point } from '../geo';
import type { Student } from '../students';

export interface Splittable {
  student: Pick<Student, 'id' | 'address' | 'lat' | 'lng'>;
  type: AssignmentType;
  /** Set when the referral names its advocate. */
  advocateId?: string;
}

export interface Household {
  key: string;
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

/** A student with no address is a household of their own. */
export const homeOf = ({ id, address }: Pick<Student, 'id' | 'address'>) =>
  householdKey(address) || id;

export const sumOf = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

export function householdsOf(referrals: Splittable[]): { doors: Door[]; others: Household[] } {
  const doors: Door[] = [];
  const others: Household[] = [];
  for (const [key, members] of groupBy(referrals, ({ student }) => homeOf(student))) {
    const point = members.map(({ student }) => pointOf(student)).find(Boolean);
    const isVisited = members.some(({ type }) => type === 'home_visit');
    if (point && isVisited) doors.push({ key, size: members.length, point });
    else others.push({ key, size: members.length });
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
    const halves = cut([...doors].sort((a, b) => along(a) - along(b) || compareText(a.key, b.key)));
    const spread = sumOf(halves.map((half) => scatter(half.map(east)) + scatter(half.map(north))));
    return { halves, spread };
  });
  return tries.reduce((best, next) => (next.spread < best.spread ? next : best)).halves;
}

/** Without pins, a shared street is the best sign that two homes are neighbors. */
export function divideByStreet(homes: Household[], cut: Cutter<Household>) {
  const streetFirst = ({ key }: Household) =>
    key.replace(/^(\d+)\S* (.*)/, (_, number, street) => `${street} ${number.padStart(8)}`);
  return cut([...homes].sort((a, b) => compareText(streetFirst(a), streetFirst(b))));
}
