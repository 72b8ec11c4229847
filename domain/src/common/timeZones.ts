// Intl is used directly: dayjs's timezone plugin parses toLocaleString's output, which Hermes
// cannot read back.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { Instant, PlainDate } from './dates';

dayjs.extend(utc);

/** What a clock on the wall shows, YYYY-MM-DDTHH:mm. */
export type WallTime = string;

// Building a formatter costs a hundred times more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

export function isTimeZone(name: string): boolean {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

export function wallTimeIn(timeZone: string, at: Instant | Date | number): WallTime {
  const [month, day, year, hour, minute] = formatterFor(timeZone).format(new Date(at)).split(/\D+/);
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

export function dateIn(timeZone: string, at: Instant | Date | number): PlainDate {
  return wallTimeIn(timeZone, at).slice(0, 10);
}

export function instantAt(timeZone: string, wallTime: WallTime): Instant {
  const asUtc = Date.parse(`${wallTime}:00Z`);
  const offsetAt = (time: number) => Date.parse(`${wallTimeIn(timeZone, time)}:00Z`) - time;
  // The second look settles times close to a daylight-saving change.
  return new Date(asUtc - offsetAt(asUtc - offsetAt(asUtc))).toISOString();
}

export function formatInstant(
  timeZone: string,
  at: Instant,
  pattern = 'MMM D, YYYY, h:mm A',
): string {
  return dayjs.utc(wallTimeIn(timeZone, at)).format(pattern);
}
