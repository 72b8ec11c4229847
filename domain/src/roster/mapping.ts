import { countOf, unique } from '../common';
import { cleanCell, quoted, readRow } from '../files/cells';
import { columnsUnder, disagreement, spellings } from '../files/columns';
import type { Column, Table } from '../files/types';
import { ROSTER_FIELDS, type ColumnMapping, type RosterField } from './fields';
import { columnsFor, isStudentRow, schoolIn } from './rows';

export const MAX_ROSTER_SCHOOLS = 1000;

const ROWS_SAMPLED = 50;

export const ROSTER_FIELD_NAMES = Object.keys(ROSTER_FIELDS) as RosterField[];

/** The headings that give each system away. */
const SYSTEMS = Object.entries({
  Clever: spellings(
    'student_street, student_zip, contact_type, contact_sis_id, contact_phone_type',
  ),
  PowerSchool: spellings('grade_level, schoolid, lastfirst, mailing_street, enroll_status, dcid'),
  'Infinite Campus': spellings('addressLine1, householdPhone, homePrimaryLanguage, personID'),
  Skyward: spellings('other id, stu first name, stu last name, entity'),
  Aeries: spellings('schoolCode, residenceAddress, residenceAddressCity, parentGuardianName'),
  OneRoster: spellings('sourcedId, orgSourcedIds, enabledUser, identifier'),
});

function likeliestSystem({ columns }: Table) {
  const keys = columns.map(({ key }) => key);
  return SYSTEMS.map(([name, headings]) => ({
    name,
    signs: headings.filter((heading) => keys.includes(heading)).length,
  })).reduce((best, next) => (next.signs > best.signs ? next : best));
}

/** The student information system that made the file, if two headings or more point to one. */
export function rosterSystemOf(table: Table): string | undefined {
  const { name, signs } = likeliestSystem(table);
  return signs > 1 ? name : undefined;
}

function candidatesFor(table: Table, field: RosterField): Column[] {
  const found = columnsUnder(table, [
    // Aeries's StudentNumber starts again in each school. Its StudentID is the district's.
    ...(field === 'studentNumber' && likeliestSystem(table).name === 'Aeries' ? ['studentid'] : []),
    ...ROSTER_FIELDS[field].headings,
  ]);
  // Elsewhere "Role" can be a contact's, such as "Mother".
  return field === 'role' && rosterSystemOf(table) !== 'OneRoster'
    ? found.filter((role) =>
        table.rows.some(({ cells }) => /^student$/i.test(cleanCell(cells[role.index]))),
      )
    : found;
}

/** Leaves a field out when no heading fits it, or when two columns that disagree do. */
export function guessMapping(table: Table): ColumnMapping {
  const mapping: ColumnMapping = {};
  const isMailing = (column?: Column) => Boolean(column?.key.startsWith('mailing'));
  const usesMailing = isMailing(candidatesFor(table, 'address')[0]);
  for (const field of ROSTER_FIELD_NAMES) {
    const [column, rival] = candidatesFor(table, field);
    if (column && !rival && (usesMailing || !isMailing(column))) mapping[field] = column.name;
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

/** The first value near the top of a column, by which a person can tell what it holds. */
export function sampleOfColumn(
  { columns, rows }: Table,
  name: string | undefined,
): string | undefined {
  const at = columns.find((column) => column.name === name)?.index ?? -1;
  const sample = rows
    .slice(0, ROWS_SAMPLED)
    .map(({ cells }) => cleanCell(cells[at]))
    .find(Boolean);
  return sample && quoted(sample);
}
