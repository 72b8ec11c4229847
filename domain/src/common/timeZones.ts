// Intl is used directly: dayjs's timezone plugin parses toLocaleString's output, which Hermes
// cannot read back.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { Instant, PlainDate } from './dates';
import { remembering } from './remembering';

dayjs.extend(utc);

/** What a clock on the wall shows, YYYY-MM-DDTHH:mm. */
export type WallTime = string;

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

// Building a formatter costs a hundred times more than using one.
const formatterFor = remembering(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

export function isTimeZone(name: string): boolean {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

/** How far the zone's clocks are ahead of UTC, in milliseconds. */
function offsetAt(timeZone: string, time: number): number {
  const [month, day, year, hour, minute] = formatterFor(timeZone).format(time).split(/\D+/);
  return (
    Date.parse(`${year}-${month}-${day}T${hour}:${minute}:00Z`) - Math.floor(time / MINUTE) * MINUTE
  );
}

// Intl and toISOString are slow, so each is asked once about a day.
const offsetAllDayIn = remembering((timeZone: string) =>
  remembering((day: number) => {
    const offset = offsetAt(timeZone, day * DAY);
    return offset === offsetAt(timeZone, (day + 1) * DAY) ? offset : null;
  }),
);
const dateOf = remembering((day: number) => new Date(day * DAY).toISOString().slice(0, 10));

const twoDigits = (count: number) => String(count).padStart(2, '0');

/** The moment at which a clock in UTC shows what the zone's clocks show at this one. */
function shifted(timeZone: string, at: Instant | Date | number): number {
  const time = new Date(at).getTime();
  return time + (offsetAllDayIn(timeZone)(Math.floor(time / DAY)) ?? offsetAt(timeZone, time));
}

export function wallTimeIn(timeZone: string, at: Instant | Date | number): WallTime {
  const clock = new Date(shifted(timeZone, at));
  const date = dateOf(Math.floor(clock.getTime() / DAY));
  return `${date}T${twoDigits(clock.getUTCHours())}:${twoDigits(clock.getUTCMinutes())}`;
}

export function dateIn(timeZone: string, at: Instant | Date | number): PlainDate {
  return dateOf(Math.floor(shifted(timeZone, at) / DAY));
}

export function instantAt(timeZone: string, wallTime: WallTime): Instant {
  const asUtc = Date.parse(`${wallTime}:00Z`);
  // The second look settles times close to a daylight-saving change.
  return new Date(asUtc - offsetAt(timeZone, asUtc - offsetAt(timeZone, asUtc))).toISOString();
}

export function formatInstant(
  timeZone: string,
  at: Instant,
  pattern = 'MMM D, YYYY, h:mm A',
): string {
  return dayjs.utc(wallTimeIn(timeZone, at)).format(pattern);
}
