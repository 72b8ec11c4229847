import { countOf, unique } from '../common';
import { cleanCell, quoted, readRow } from '../files/cells';
import { columnsUnder, disagreement } from '../files/columns';
import { rosterSystemOf, studentNumberHeadings } from '../files/systems';
import type { Column, Table } from '../files/types';
import { isMailingHeading, ROSTER_FIELDS, type ColumnMapping, type RosterField } from './fields';
import { columnsFor, isStudentRow, schoolIn } from './rows';

export const MAX_ROSTER_SCHOOLS = 1000;

const ROWS_SAMPLED = 50;
const YES_OR_NO = /^([01xyn]|yes|no|true|false)$/i;

export const ROSTER_FIELD_NAMES = Object.keys(ROSTER_FIELDS) as RosterField[];

const firstValueIn = ({ rows }: Table, { index }: Column) =>
  rows
    .slice(0, ROWS_SAMPLED)
    .map(({ cells }) => cleanCell(cells[index]))
    .find(Boolean);

function candidatesFor(table: Table, field: RosterField): Column[] {
  if (field === 'studentNumber') return columnsUnder(table, studentNumberHeadings(table));
  const found = columnsUnder(table, ROSTER_FIELDS[field].headings);
  // Elsewhere "Role" can be a contact's, such as "Mother".
  if (field === 'role' && rosterSystemOf(table) !== 'OneRoster') {
    return found.filter(({ index }) =>
      table.rows.some(({ cells }) => /^student$/i.test(cleanCell(cells[index]))),
    );
  }
  // In Infinite Campus, "guardian" says whether the row's contact is one.
  return field === 'guardianName'
    ? found.filter((column) => !YES_OR_NO.test(firstValueIn(table, column) ?? ''))
    : found;
}

/** Leaves a field out when no heading fits it, or when two columns that disagree do. */
export function guessMapping(table: Table): ColumnMapping {
  const mapping: ColumnMapping = {};
  const usesMailing = isMailingHeading(candidatesFor(table, 'address')[0]?.key);
  for (const field of ROSTER_FIELD_NAMES) {
    const [column, rival] = candidatesFor(table, field);
    if (column && !rival && (usesMailing || !isMailingHeading(column.key)))
      mapping[field] = column.name;
  }
  const { fullName, ...withoutFullName } = mapping;
  return mapping.firstName && mapping.lastName ? withoutFullName : mapping;
}

/** The schools as the file has them, with an empty one if any student's row has none. */
export function schoolsInRoster(table: Table, mapping: ColumnMapping): string[] {
  const columns = columnsFor(table, mapping);
  const at = columns.school?.index ?? -1;
  const samples = new Map(
    table.rows.filter((row) => isStudentRow(row, columns)).map((row) => [row.cells[at], row]),
  );
  return unique(
    [...samples.values()].flatMap((row) => readRow(row, [], () => schoolIn(row, columns))),
  ).sort();
}

/** Why the file cannot be read with this mapping, if it cannot. */
export function mappingFault(table: Table, mapping: ColumnMapping): string | undefined {
  const columns = columnsFor(table, mapping);
  for (const field of ROSTER_FIELD_NAMES) {
    const { label } = ROSTER_FIELDS[field];
    const name = mapping[field];
    if (name && !columns[field]) return `This file has no column "${name}" to read ${label} from.`;
    const twins = name === undefined ? candidatesFor(table, field) : [];
    if (twins.length > 1) return `${disagreement(twins)} Choose the one for ${label}.`;
  }
  if (!columns.studentNumber) {
    return 'No student number column was found. Choose it, or head it "Student number".';
  }
  if (schoolsInRoster(table, mapping).length > MAX_ROSTER_SCHOOLS) {
    return `"${mapping.school}" names more than ${countOf(MAX_ROSTER_SCHOOLS, 'school')}. Choose another column for School.`;
  }
}

/** A value by which a person can tell what the column holds. */
export function sampleOfColumn(table: Table, name: string | undefined): string | undefined {
  const column = table.columns.find((one) => one.name === name);
  const sample = column && firstValueIn(table, column);
  return sample && quoted(sample);
}
