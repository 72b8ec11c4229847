import type Joi from 'joi';
import { check } from '../common';
import { STUDENT_LIMITS } from '../students';
import type { Column, Problem, Row } from './types';

const NEEDS_CLEANING = /[^ -~]|^[ ='#]| $| {2}/;
const INVISIBLE = /[\0-\b\x0e-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
const SPREADSHEET_ERROR = /^#(N\/A|[A-Z/0]+[!?]|#+)$/;
const NO_VALUE = /^(n\/?a|<?null>?|none|nan|unknown|tbd|\\N|[-–—?.]+)$/i;
const SCIENTIFIC = /^\d([.,]\d+e[+-]?|e[+-])\d+$/i;
const IN_THOUSANDS = /^[1-9]\d{0,2}([,. ])\d{3}(\1\d{3})*$/;
// Words, a list, a date or mere punctuation.
const NO_NUMBER = /[a-z]{2} [a-z]{2}|[,;:|]|\d\/\d+\/\d|^\W+$/i;
// What is left of "é" or "ễ" once a spreadsheet has opened the file in another encoding.
const GARBLED = /\ufffd|[ÂÃÄÅ][\x80-\xbf‘“‚‡‰šœ]|â€|á[º»]/;
const MAX_QUOTED_LENGTH = 40;

/** Why a row is left out. It is no Error: a stack trace for each of 100,000 rows takes seconds. */
export class RowFault {
  constructor(readonly message: string) {}
}

/** What `read` makes of the row, or nothing if it finds a fault, which joins `problems`. */
export function readRow<Item>(row: Row, problems: Problem[], read: (row: Row) => Item): Item[] {
  try {
    return [read(row)];
  } catch (fault) {
    if (!(fault instanceof RowFault)) throw fault;
    problems.push({ line: row.line, message: fault.message });
    return [];
  }
}

export function validRow<Item>(schema: Joi.Schema<Item>, values: object): Item {
  const checked = check(schema, values);
  if (checked.fields) throw new RowFault(Object.values(checked.fields).join(' '));
  return checked.value;
}

export const inLineOrder = (problems: Problem[]) => [...problems].sort((a, b) => a.line - b.line);

export const quoted = (text: string) =>
  `"${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}"`;

/** The text without stray spaces, or the marks that keep a spreadsheet from changing it. */
export function cleanCell(cell = ''): string {
  if (!NEEDS_CLEANING.test(cell)) return cell;
  return cell
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=" ?(.*?) ?"$/, '$1')
    .replace(/^'(?=[\d=+@-])/, '')
    .replace(SPREADSHEET_ERROR, '')
    .normalize('NFC');
}

export const garbled = (text: string) =>
  new RowFault(
    `${quoted(text)} has lost a letter. Export the file again, as xlsx or CSV UTF-8, and pick it without opening it in Excel.`,
  );

/** For names, where "Null" and "Na" are somebody's. */
export function textIn({ cells }: Row, column: Column | undefined): string {
  const text = column ? cleanCell(cells[column.index]) : '';
  if (GARBLED.test(text)) throw garbled(text);
  return text;
}

/** Empty where the cell only says that it has no value. */
export function valueIn(row: Row, column: Column | undefined): string {
  const text = textIn(row, column);
  return text && NO_VALUE.test(text) ? '' : text;
}

/** Undoes what a spreadsheet does to digits that it takes for an amount. */
export function digitsIn(row: Row, column: Column | undefined, what: string): string {
  const written = valueIn(row, column);
  if (/^[\d-]*$/.test(written)) return written;
  const text = written.normalize('NFKC');
  if (SCIENTIFIC.test(text)) {
    throw new RowFault(
      `Excel turned the ${what} into ${text} (scientific notation) and lost digits. Format the column as Text and export it again.`,
    );
  }
  const whole = text.replace(/^([\d,. ]+)[.,]00?$/, '$1');
  return IN_THOUSANDS.test(whole) ? whole.replace(/\D/g, '') : whole;
}

export function studentNumberIn(row: Row, column: Column | undefined): string {
  const number = digitsIn(row, column, 'student number');
  if (!number) throw new RowFault('The student number is missing.');
  if (number.length > STUDENT_LIMITS.studentNumber || NO_NUMBER.test(number)) {
    throw new RowFault(`${quoted(number)} is not a student number.`);
  }
  return number;
}
