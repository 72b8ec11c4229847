// Days and hours in the district become instants here, so that a store needs no time zone rules
// of its own and cannot disagree with the screens.
import { addDays, dateIn, daysBetween, formatDate, instantAt } from '../common';
import type { Instant, PlainDate } from '../common';

/** Both days are included. */
export interface DateRange {
  from: PlainDate;
  to: PlainDate;
}

export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export const DAY_PARTS = [
  { label: 'Before 10\u00a0AM', starts: '00:00' },
  { label: '10\u00a0AM to\u00a01\u00a0PM', starts: '10:00' },
  { label: '1\u00a0PM to\u00a04\u00a0PM', starts: '13:00' },
  { label: 'After 4\u00a0PM', starts: '16:00' },
];

/** Its start is included, and its end is not. */
export interface Span {
  starts: Instant;
  ends: Instant;
}

/** One part of one day. */
export interface TimeSlot extends Span {
  date: PlainDate;
  weekday: number;
  dayPart: number;
}

const weekdayOf = (date: PlainDate) => (Number(formatDate(date, 'd')) + 6) % 7;

function startOfDay(timeZone: string, date: PlainDate): Instant {
  const midnight = instantAt(timeZone, `${date}T00:00`);
  // Where clocks go forward at midnight, that day starts at one.
  return dateIn(timeZone, midnight) === date ? midnight : instantAt(timeZone, `${date}T01:00`);
}

export function spanOf({ from, to }: DateRange, timeZone: string): Span {
  return { starts: startOfDay(timeZone, from), ends: startOfDay(timeZone, addDays(to, 1)) };
}

export function timeSlots({ from, to }: DateRange, timeZone: string): TimeSlot[] {
  const dates = Array.from({ length: daysBetween(from, to) + 1 }, (_, day) => addDays(from, day));
  const firstWeekday = weekdayOf(from);
  const slots = dates.flatMap((date, day) =>
    DAY_PARTS.map(({ starts }, dayPart) => ({
      date,
      weekday: (firstWeekday + day) % 7,
      dayPart,
      starts: dayPart === 0 ? startOfDay(timeZone, date) : instantAt(timeZone, `${date}T${starts}`),
    })),
  );
  const { ends } = spanOf({ from, to }, timeZone);
  return slots.map((slot, index) => ({ ...slot, ends: slots[index + 1]?.starts ?? ends }));
}

export const fallsOn = (slot: TimeSlot, { weekday, dayPart }: Partial<TimeSlot>) =>
  slot.weekday === (weekday ?? slot.weekday) && slot.dayPart === (dayPart ?? slot.dayPart);

/** Monday to Sunday, with the first and the last cut to the range. */
export function weeksOf({ from, to }: DateRange): DateRange[] {
  const weeks: DateRange[] = [];
  for (let first = from; first <= to; first = addDays(first, 7 - weekdayOf(first))) {
    const sunday = addDays(first, 6 - weekdayOf(first));
    weeks.push({ from: first, to: sunday < to ? sunday : to });
  }
  return weeks;
}

/** Fifty-two weeks back, so that a Monday is compared with a Monday. */
export function yearEarlier({ from, to }: DateRange): DateRange {
  return { from: addDays(from, -52 * 7), to: addDays(to, -52 * 7) };
}
