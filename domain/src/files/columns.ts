import { foldText, groupBy } from '../common';
import { cleanCell } from './cells';
import { unreadableFile } from './refusals';
import type { Column, Row, Table, TableKind } from './types';

export const MAX_HEADING_LENGTH = 100;
export const MAX_COLUMNS = 1000;
export const ROWS_SEARCHED_FOR_HEADER = 50;

/** Equal for "Student_Number", "student no." and "STUDENT #". */
export function headingKey(heading: string): string {
  const written = cleanCell(heading.slice(0, MAX_HEADING_LENGTH))
    .replace(/\((optional|required)\)/i, '')
    // Query tools put the table's name first: STUDENTS.Last_Name.
    .replace(/^(\[\d+\]|[a-z]+\.(?=[a-z]{3})(?!number$|name$))/i, '')
    .replace(/(.)#/, '$1 number');
  return foldText(written)
    .replace(/ (no|num|nbr)$/, 'number')
    .replaceAll(' ', '');
}

/** The keys of the headings in a comma-separated list, which goes from likeliest to least. */
export const spellings = (list: string) => list.split(',').map(headingKey);

export const STUDENT_NUMBER_HEADINGS = spellings(
  `student number, other id, student id, student id number, local student id, local id, stu id,
   stu number, studentno, studentnum, perm id, permanent id, pupil id, pupil number, sis id,
   identifier, id number, id`,
);

function headerScore({ cells }: Row, kind: TableKind): number {
  const keys = cells.slice(0, MAX_COLUMNS).map(headingKey).filter(Boolean);
  const namesStudents = keys.some((key) => kind.studentHeadings.includes(key));
  if (!namesStudents && keys.some((key) => /^\d+$/.test(key))) return 0;
  const known = keys.filter((key) => kind.otherHeadings.includes(key)).length;
  return (namesStudents ? 3 : 0) + known + keys.length / (MAX_COLUMNS + 1);
}

/** The row near the top that looks most like a header, whatever titles stand above it. */
export function findHeader(rows: Row[], kind: TableKind): { header?: Row; score: number } {
  return rows
    .slice(0, ROWS_SEARCHED_FOR_HEADER)
    .map((header) => ({ header, score: headerScore(header, kind) }))
    .reduce((best, next) => (next.score > best.score ? next : best), { score: 0 });
}

export function columnsOf({ cells }: Row): Column[] {
  const columns = cells.slice(0, MAX_COLUMNS).map((cell, index) => ({
    index,
    name: cleanCell(cell.slice(0, MAX_HEADING_LENGTH)),
    key: headingKey(cell),
  }));
  const byKey = groupBy(columns, ({ key }) => key);
  return columns.map((column) =>
    column.key && byKey.get(column.key)?.length === 1
      ? column
      : { ...column, name: `${column.name || 'No heading'} (column ${column.index + 1})` },
  );
}

/** The columns under the likeliest of the headings. There are several only if they disagree. */
export function columnsUnder({ columns, rows }: Table, headings: readonly string[]): Column[] {
  const heading = headings.find((key) => columns.some((column) => column.key === key));
  const twins = columns.filter(({ key }) => key === heading);
  const covers = (one: Column, other: Column) =>
    one === other ||
    rows.every(({ cells }) =>
      ['', cleanCell(cells[one.index])].includes(cleanCell(cells[other.index])),
    );
  const fullest = twins.find((one) => twins.every((other) => covers(one, other)));
  return fullest ? [fullest] : twins;
}

export const disagreement = (twins: Column[]) =>
  `The duplicate columns ${twins.map(({ name }) => name).join(' and ')} disagree.`;

export function columnUnder(table: Table, headings: readonly string[]): Column | undefined {
  const found = columnsUnder(table, headings);
  if (found.length > 1) throw unreadableFile(`${disagreement(found)} Delete the wrong one.`);
  return found[0];
}
