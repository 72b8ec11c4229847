import dayjs from 'dayjs';
import { isOpenVisit, isOverdue, type AssignmentWithStudent } from '../assignments';
import { addDays, compareText, groupByHome, type PlainDate } from '../common';
import { haversineMeters } from '../geo';
import { sharedPoint, type Route } from '../routes';
import { plannedVisits } from './doors';

const WEEKEND = [0, 6];

export function nextWeekday(date: PlainDate): PlainDate {
  const next = addDays(date, 1);
  return WEEKEND.includes(dayjs(next).day()) ? nextWeekday(next) : next;
}

/** The visits that a route can take, earliest due first. */
export function openVisitsByDueDate<Visit extends AssignmentWithStudent>(all: Iterable<Visit>) {
  return [...all]
    .filter(isOpenVisit)
    .sort(
      (a, b) =>
        compareText(a.dueDate, b.dueDate) ||
        compareText(a.createdAt, b.createdAt) ||
        compareText(a.id, b.id),
    );
}

/** A route whose date has passed does not hold its visits back, or they would be forgotten there. */
export function visitsWithoutADay<Visit extends AssignmentWithStudent>(
  all: Iterable<Visit>,
  routes: Iterable<Route>,
  today: PlainDate,
): Visit[] {
  const planned = plannedVisits([...routes].filter(({ date }) => date >= today));
  return [...all].filter(({ id }) => !planned.has(id));
}

/**
 * Chooses up to `size` visits, by household: the most overdue first, then whichever is nearest to
 * one already chosen. A household is never split, so one that does not fit is passed over.
 */
export function chooseDay<Visit extends AssignmentWithStudent>(
  candidates: Visit[],
  size: number,
  today: PlainDate,
): Visit[][] {
  const homes = groupByHome(openVisitsByDueDate(candidates), ({ student }) => student.address);
  let waiting = homes.map((visits) => ({
    visits,
    point: sharedPoint(visits.map(({ student }) => student)),
    metersAway: Infinity,
  }));
  const chosen: Visit[][] = [];
  let room = size;

  for (;;) {
    waiting = waiting.filter(({ visits }) => visits.length <= room && visits !== chosen.at(-1));
    const [earliest] = waiting;
    if (!earliest) return chosen;
    const { visits, point } = isOverdue(earliest.visits[0], today)
      ? earliest
      : waiting.reduce((nearest, home) => (home.metersAway < nearest.metersAway ? home : nearest));
    chosen.push(visits);
    room -= visits.length;
    for (const home of waiting) {
      if (!point || !home.point) continue;
      home.metersAway = Math.min(home.metersAway, haversineMeters(point, home.point));
    }
  }
}
