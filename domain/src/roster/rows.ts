// What one row of a roster says. A student can have several, which entries.ts puts together.
import {
  cleanCell,
  digitsIn,
  garbled,
  quoted,
  RowFault,
  studentNumberIn,
  textIn,
  valueIn,
} from '../files/cells';
import type { Column, Row, Table } from '../files/types';
import { addressIn } from '../files/writtenAddresses';
import { STUDENT_LIMITS, type Contact } from '../students';
import type { ColumnMapping, RosterField } from './fields';
import { readGrade } from './grades';
import type { RosterEntry } from './types';

export type Columns = Partial<Record<RosterField, Column>>;

export interface Person extends Contact {
  forEmergencies: boolean;
}

export interface RosterRow extends Omit<
  RosterEntry,
  'guardianName' | 'guardianPhone' | 'contacts'
> {
  people: Person[];
}

const NO_NAME = /^(n\/a|\\N|[-–—?.]+)$/i;
// In "Smith, JR" it is the first name.
const NAME_SUFFIX = /^(?![^ ,]+, ?\w+$)([^,]+), ?(jr|sr|ii|iii|iv)\b/i;
// Excel's plain CSV has "?" for each letter that Western European text lacks.
const LOST_LETTER = /[a-z]\?|\?[a-z]/i;
const NO_GUARDIAN = /^(?!.*(guardian|parent)).*(emergency|doctor|physician|dentist|\bother)/i;
const SAYS_NO = /^(|n|no|f|false|0|off)$/i;

export function columnsFor({ columns }: Table, mapping: ColumnMapping): Columns {
  const byName = new Map(columns.map((column) => [column.name, column]));
  return Object.fromEntries(
    Object.entries(mapping).map(([field, name]) => [field, byName.get(name)]),
  );
}

export const isStudentRow = ({ cells }: Row, { role }: Columns) =>
  !role || /^(student)?$/i.test(cleanCell(cells[role.index]));

function within(limit: keyof typeof STUDENT_LIMITS, text: string): string {
  if (text.length <= STUDENT_LIMITS[limit]) return text;
  throw new RowFault(`${quoted(text)} is longer than ${STUDENT_LIMITS[limit]} characters.`);
}

function wholeName(name: string): string {
  if (LOST_LETTER.test(name)) throw garbled(name);
  return within('name', name);
}

export function schoolIn(row: Row, { school }: Columns): string {
  // OneRoster lists every school that a student attends, their own first.
  const written =
    school?.key === 'orgsourcedids'
      ? valueIn(row, school).replace(/ ?,.*/, '')
      : digitsIn(row, school, 'school code');
  return within('school', written);
}

function splitName(fullName: string): [first: string, last: string] {
  const name = fullName.replace(NAME_SUFFIX, '$1 $2');
  const [last = '', ...afterComma] = name.split(/ ?, ?/);
  if (afterComma.length > 0) return [afterComma.join(' ').trim(), last];
  const [first = '', ...rest] = name.split(' ');
  return [first, rest.join(' ')];
}

function namesIn(row: Row, columns: Columns) {
  const nameIn = (column?: Column) => textIn(row, column).replace(NO_NAME, '');
  const [first, last] = columns.fullName ? splitName(nameIn(columns.fullName)) : ['', ''];
  return {
    firstName: wholeName(nameIn(columns.firstName) || first),
    lastName: wholeName(nameIn(columns.lastName) || last),
  };
}

function person(name: string, phone: string, relationship = ''): Person {
  return {
    name: wholeName(name),
    phone: within('phone', phone),
    relationship: within('relationship', relationship),
    doNotContact: false,
    forEmergencies: false,
  };
}

function peopleIn(row: Row, columns: Columns): Person[] {
  const value = (field: RosterField) => valueIn(row, columns[field]);
  const phone = (field: RosterField) => digitsIn(row, columns[field], 'phone number');
  const nameOf = (who: 'guardian' | 'secondGuardian') =>
    value(`${who}Name`) || `${value(`${who}FirstName`)} ${value(`${who}LastName`)}`.trim();
  // Infinite Campus lists each student among their own contacts.
  const isSelf = /^self$/i.test(value('relationship'));
  // A row's own phones belong to the first person that it names.
  const name = (!isSelf && nameOf('guardian')) || value('mother') || value('father');
  const marks = {
    doNotContact: !SAYS_NO.test(value('doNotContact')),
    forEmergencies: NO_GUARDIAN.test(value('contactType')),
  };
  return [
    { ...person(name, phone('guardianPhone'), value('relationship')), ...marks },
    { ...person(name, phone('otherPhone'), value('relationship')), ...marks },
    person(nameOf('secondGuardian'), phone('secondGuardianPhone')),
    person(value('mother'), '', 'Mother'),
    person(value('father'), '', 'Father'),
  ].filter((one) => one.name || one.phone);
}

export function readRosterRow(row: Row, columns: Columns): RosterRow {
  const grade = valueIn(row, columns.grade);
  return {
    line: row.line,
    studentNumber: studentNumberIn(row, columns.studentNumber),
    ...namesIn(row, columns),
    grade: grade ? readGrade(grade) : null,
    school: schoolIn(row, columns),
    address: within('address', addressIn(row, columns)),
    homeLanguage: within('homeLanguage', valueIn(row, columns.homeLanguage)),
    people: peopleIn(row, columns),
  };
}
