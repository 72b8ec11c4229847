// The mileage log goes to a payroll office, so it holds no student, address or typed text: even a
// route's name might name a family.
import dayjs from 'dayjs';
import Joi from 'joi';
import { compareText, dateIn, groupBy, instantAt, unique } from '../common';
import type { Instant, PlainDate } from '../common';
import { straightLeg, type Distance, type Point } from '../geo';
import { knocksAt, placedStops, sharedPoint, type Route } from '../routes';
import { legsInMiles, sumMiles } from './figures';

/** YYYY-MM. */
export type Month = string;

export interface MileageLeg {
  from: string;
  to: string;
  /** Null for the drive to the return point. */
  arrivedAt: Instant | null;
  miles: number;
  approximate: boolean;
}

/** What was driven of one route on one day. */
export interface Trip {
  id: string;
  routeId: string;
  advocateId: string;
  advocateName: string;
  date: PlainDate;
  firstArrivalAt: Instant;
  doors: number;
  legs: MileageLeg[];
  miles: number;
  approximate: boolean;
}

export interface AdvocateMileage extends Pick<Trip, 'miles' | 'doors' | 'approximate'> {
  id: string;
  name: string;
  days: number;
}

export const monthField = Joi.string()
  .pattern(/^2\d{3}-(0[1-9]|1[0-2])$/)
  .label('Month');

export const monthOf = (date: PlainDate): Month => date.slice(0, 7);

export const addMonths = (month: Month, months: number): Month =>
  dayjs(`${month}-01`).add(months, 'month').format('YYYY-MM');

interface Knock {
  at: Instant;
  homeId: string;
  place: Point | null;
  withdrawn: boolean;
  drive: Distance;
}

type Drive = Omit<MileageLeg, 'miles'> & Distance;

const UNMEASURED: Distance = { meters: 0, approximate: true };

const knocksOf = ({ stops }: Route) =>
  knocksAt(placedStops(stops)).map((arrivals): Knock => ({
    ...arrivals[0],
    place: sharedPoint(arrivals),
    drive: arrivals.find(({ driven }) => driven)?.driven ?? UNMEASURED,
  }));

/** It never had a place, so the drive from it was measured from the door before. */
const isUnlocated = ({ place, withdrawn }: Knock) => !place && !withdrawn;

/** A second outcome at one home is no drive. Of a withdrawn stop, only the distance can tell. */
function isAfterDrive({ homeId, withdrawn, drive }: Knock, index: number, day: Knock[]): boolean {
  const previous = day[index - 1];
  if (!previous) return true;
  if (homeId === previous.homeId) return false;
  return !(withdrawn || previous.withdrawn) || drive.meters > 0 || drive.approximate;
}

const homesIn = (day: Knock[]) => unique(day.filter(isAfterDrive).map(({ homeId }) => homeId));

/**
 * Every day begins at the start point and ends at the return point. Roads were measured for one
 * unbroken drive, so a route that runs over a night has straight lines on either side of it.
 */
function drivesOf({ start, end, drivenToEnd }: Route, day: Knock[], all: Knock[]): Drive[] {
  const straight = (point: Point, { place }: Knock) =>
    place ? straightLeg(point, place) : UNMEASURED;
  const homeIds = homesIn(day);
  const nameOf = ({ homeId }: Knock) => `Door ${homeIds.indexOf(homeId) + 1}`;
  const doors = day.filter(isAfterDrive);
  const drives: Drive[] = [];
  doors.forEach((door, index) => {
    const arrival = { to: nameOf(door), arrivedAt: door.at };
    const previous = doors[index - 1];
    if (previous) {
      const approximate = door.drive.approximate || isUnlocated(previous);
      drives.push({ ...door.drive, approximate, from: nameOf(previous), ...arrival });
    } else if (start) {
      const drive = door === all[0] ? door.drive : straight(start, door);
      drives.push({ ...drive, from: 'Start point', ...arrival });
    }
    if (end && door === doors.at(-1)) {
      const drive = (day.at(-1) === all.at(-1) && drivenToEnd) || straight(end, door);
      const approximate = drive.approximate || isUnlocated(door);
      drives.push({ ...drive, approximate, from: arrival.to, to: 'Return point', arrivedAt: null });
    }
  });
  return drives;
}

function tripOf(route: Route, date: PlainDate, day: [Knock, ...Knock[]], all: Knock[]): Trip {
  const drives = drivesOf(route, day, all);
  const miles = legsInMiles(drives.map(({ meters }) => meters));
  const legs = drives.map(({ from, to, arrivedAt, approximate }, index) => ({
    from,
    to,
    arrivedAt,
    miles: miles[index] ?? 0,
    approximate,
  }));
  return {
    id: `${route.id}:${date}`,
    routeId: route.id,
    advocateId: route.advocateId,
    advocateName: route.advocateName,
    date,
    firstArrivalAt: day[0].at,
    doors: homesIn(day).length,
    legs,
    miles: sumMiles(legs),
    approximate: legs.some(({ approximate }) => approximate),
  };
}

export const compareTrips = (a: Trip, b: Trip) =>
  a.advocateName.localeCompare(b.advocateName) ||
  compareText(a.advocateId, b.advocateId) ||
  compareText(a.firstArrivalAt, b.firstArrivalAt);

/** A drive belongs to the day that it was made, whatever date its route was planned for. */
export function tripsOf(route: Route, timeZone: string): Trip[] {
  const knocks = knocksOf(route);
  const days = groupBy(knocks, ({ at }) => dateIn(timeZone, at));
  return Array.from(days, ([date, day]) => tripOf(route, date, day, knocks));
}

export function tripsIn(month: Month, routes: Iterable<Route>, timeZone: string): Trip[] {
  const from = instantAt(timeZone, `${month}-01T00:00`);
  const until = instantAt(timeZone, `${addMonths(month, 1)}-01T00:00`);
  const isDrivenThen = ({ stops }: Route) =>
    stops.some(({ arrivals }) => arrivals.some(({ at }) => at >= from && at < until));
  return [...routes]
    .filter(isDrivenThen)
    .flatMap((route) => tripsOf(route, timeZone))
    .filter(({ date }) => monthOf(date) === month)
    .sort(compareTrips);
}

export function mileageByAdvocate(all: Trip[]): AdvocateMileage[] {
  return [...groupBy(all, ({ advocateId }) => advocateId)].map(([id, trips]) => ({
    id,
    name: trips[0].advocateName,
    miles: sumMiles(trips),
    doors: trips.reduce((total, { doors }) => total + doors, 0),
    days: unique(trips.map(({ date }) => date)).length,
    approximate: trips.some(({ approximate }) => approximate),
  }));
}
