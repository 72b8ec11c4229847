import { addDays, isPlainDate, type PlainDate } from '../common';
import { quoted, RowFault } from './cells';

export type DateOrder = 'monthFirst' | 'dayFirst';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const SPREADSHEET_DAY_ZERO = '1899-12-30';

export const dateOfSerial = (serial: number) => addDays(SPREADSHEET_DAY_ZERO, Math.floor(serial));

/** Its numbers and month name, without any weekday or time. */
function partsOf(written: string): string[] {
  const date = written
    .toLowerCase()
    .replace(/[ t]\d\d?:\d\d.*$/, '')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  return date.match(/\d+|[a-z]+/g) ?? [];
}

function dateOf(year = '', month = '', day = ''): PlainDate | undefined {
  const date = [
    year.length === 2 ? `20${year}` : year,
    month.padStart(2, '0'),
    day.padStart(2, '0'),
  ];
  return isPlainDate(date.join('-')) ? date.join('-') : undefined;
}

/** What the text means under each order. They are the same unless it is like 01/02/2027. */
function readingsOf(written: string): Record<DateOrder, PlainDate | undefined> {
  const certain = (date?: PlainDate) => ({ monthFirst: date, dayFirst: date });
  if (/^[3-6]\d{4}(\.\d+)?$/.test(written)) return certain(dateOfSerial(Number(written)));
  const parts = partsOf(written);
  if (parts.length !== 3) return certain();
  const word = parts.find((part) => /^[a-z]{3}/.test(part));
  const [first = '', second, third] = parts.filter((part) => part !== word);
  const yearLeads = first.length === 4;
  if (word) {
    const month = String(MONTHS.findIndex((name) => name.startsWith(word)) + 1);
    return certain(yearLeads ? dateOf(first, month, second) : dateOf(second, month, first));
  }
  if (yearLeads) return certain(dateOf(first, second, third));
  return { monthFirst: dateOf(third, first, second), dayFirst: dateOf(third, second, first) };
}

/** The order that a column's dates show between them, as 1/15/2027 does, if they agree on one. */
export function dateOrderOf(column: string[]): DateOrder | undefined {
  const readings = column.map(readingsOf);
  const monthLeads = readings.some(({ monthFirst, dayFirst }) => monthFirst && !dayFirst);
  const dayLeads = readings.some(({ monthFirst, dayFirst }) => dayFirst && !monthFirst);
  if (monthLeads !== dayLeads) return monthLeads ? 'monthFirst' : 'dayFirst';
}

export function isAmbiguousDate(written: string): boolean {
  const { monthFirst, dayFirst } = readingsOf(written);
  return Boolean(monthFirst && dayFirst && monthFirst !== dayFirst);
}

export function readDate(written: string, order: DateOrder | undefined): PlainDate {
  if (!order && isAmbiguousDate(written)) {
    throw new RowFault(
      `The date ${quoted(written)} is ambiguous: the month or the day could come first. Write it as YYYY-MM-DD.`,
    );
  }
  const readings = readingsOf(written);
  const date = (order && readings[order]) ?? readings.monthFirst ?? readings.dayFirst;
  if (!date) throw new RowFault(`${quoted(written)} is not a date. Write it as YYYY-MM-DD.`);
  return date;
}
