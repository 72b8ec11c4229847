import dayjs from 'dayjs';
import { remembering } from './remembering';

/** A calendar day, YYYY-MM-DD. It belongs to no time zone. */
export type PlainDate = string;
/** A moment, as ISO 8601 in UTC with milliseconds, so that text order is time order. */
export type Instant = string;

const PLAIN_DATE = 'YYYY-MM-DD';
const FIRST_MONTH_OF_ACADEMIC_YEAR = '07';

export function isPlainDate(text: string): boolean {
  return /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && dayjs(text).format(PLAIN_DATE) === text;
}

export function addDays(date: PlainDate, days: number): PlainDate {
  return dayjs(date).add(days, 'day').format(PLAIN_DATE);
}

export function daysBetween(from: PlainDate, to: PlainDate): number {
  return Math.round(dayjs(to).diff(from, 'day', true));
}

export function academicYearOf(date: PlainDate): string {
  const first = Number(date.slice(0, 4)) - (date.slice(5) < FIRST_MONTH_OF_ACADEMIC_YEAR ? 1 : 0);
  return `${first}-${String(first + 1).slice(2)}`;
}

export function academicYearRange(year: string): { from: PlainDate; to: PlainDate } {
  const first = Number(year.slice(0, 4));
  return { from: `${first}-07-01`, to: `${first + 1}-06-30` };
}

const formatted = remembering((date: PlainDate, pattern: string) => dayjs(date).format(pattern));

export function formatDate(date: PlainDate, pattern = 'MMM D, YYYY'): string {
  return formatted(date, pattern);
}
