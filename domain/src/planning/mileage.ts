// The mileage log goes to a payroll office, so it holds no student, address or typed text: even a
// route's name might name a family.
import dayjs from 'dayjs';
import Joi from 'joi';
import { compareText, dateIn, groupBy, unique, wallTimeIn } from '../common';
import type { Instant, PlainDate } from '../common';
import { pointOf, type Distance } from '../geo';
import { csvFile } from '../reports';
import { visitedStops, type Route, type RouteStop } from '../routes';
import { inRuns } from './doors';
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

interface Arrival extends Pick<MileageLeg, 'from' | 'to'> {
  at: Instant;
  /** Null at the first door of a route with no start point. */
  drive: Distance | null;
}

const RETURN_POINT = 'Return point';
const UNMEASURED: Distance = { meters: 0, approximate: true };

// One sibling's pin may have been set from the porch and another's from the address.
const FEW_STEPS_METERS = 50;

function isSameDoor(stop: RouteStop, previous: RouteStop): boolean {
  const { driven, arrivedAt } = stop;
  if (arrivedAt !== previous.arrivedAt) return driven?.meters === 0;
  const wasUnlocated = !pointOf(previous) && !previous.driven;
  return !driven || wasUnlocated || driven.meters <= FEW_STEPS_METERS;
}

function arrivalsOf(route: Route): Arrival[] {
  const arrivals = inRuns(visitedStops(route), isSameDoor).map((door, index): Arrival => ({
    from: index > 0 ? `Door ${index}` : 'Start point',
    to: `Door ${index + 1}`,
    at: door[0].arrivedAt,
    drive:
      index > 0 || route.start ? (door.find(({ driven }) => driven)?.driven ?? UNMEASURED) : null,
  }));
  const last = arrivals.at(-1);
  if (!last || !route.drivenToEnd) return arrivals;
  return [...arrivals, { from: last.to, to: RETURN_POINT, at: last.at, drive: route.drivenToEnd }];
}

function tripOf(route: Route, date: PlainDate, arrivals: [Arrival, ...Arrival[]]): Trip {
  const driven = arrivals.flatMap(({ drive, ...arrival }) =>
    drive ? { ...arrival, ...drive } : [],
  );
  const miles = legsInMiles(driven.map(({ meters }) => meters));
  const legs = driven.map(({ from, to, at, approximate }, index) => ({
    from,
    to,
    arrivedAt: to === RETURN_POINT ? null : at,
    miles: miles[index] ?? 0,
    approximate,
  }));
  return {
    id: `${route.id}:${date}`,
    routeId: route.id,
    advocateId: route.advocateId,
    advocateName: route.advocateName,
    date,
    firstArrivalAt: arrivals[0].at,
    doors: arrivals.filter(({ to }) => to !== RETURN_POINT).length,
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
export function tripsIn(month: Month, routes: Iterable<Route>, timeZone: string): Trip[] {
  return [...routes]
    .flatMap((route) =>
      [...groupBy(arrivalsOf(route), ({ at }) => dateIn(timeZone, at))]
        .filter(([date]) => monthOf(date) === month)
        .map(([date, arrivals]) => tripOf(route, date, arrivals)),
    )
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

export const mileageFileName = (month: Month) => `mileage-${month}.csv`;

/** One row a leg. */
export function mileageCsv(trips: Trip[], timeZone: string): string {
  const rows = trips.flatMap(({ advocateName, date, legs }) =>
    legs.map(({ from, to, arrivedAt, miles, approximate }) => [
      advocateName,
      date,
      from,
      to,
      arrivedAt ? wallTimeIn(timeZone, arrivedAt).slice(11) : '',
      miles.toFixed(1),
      approximate ? 'yes' : 'no',
    ]),
  );
  return csvFile([['advocate', 'date', 'from', 'to', 'arrived', 'miles', 'approximate'], ...rows]);
}
