import { inLineOrder, readRow, RowFault } from '../files/cells';
import { pacer } from '../files/pacing';
import { fileTooLong } from '../files/refusals';
import type { Problem, Table } from '../files/types';
import { inChunks } from '../common';
import { bareNumberOf, MAX_CONTACTS, numberKeyOf } from '../students';
import type { ColumnMapping } from './fields';
import { columnsFor, isStudentRow, readRosterRow, type Person, type RosterRow } from './rows';
import { repeatsAddress, sameName, samePerson, samePhone } from './sameness';
import type { RosterEntry } from './types';

const MAX_ROSTER_STUDENTS = 100_000;

const ROWS_AT_A_TIME = 250;

export interface Roster {
  entries: RosterEntry[];
  problems: Problem[];
  /** Rows of staff and guardians, which OneRoster mixes in. */
  otherPeople: number;
}

const namesFit = (a: RosterRow, b: RosterRow) =>
  (['firstName', 'lastName'] as const).every(
    (name) => !a[name] || !b[name] || sameName(a[name], b[name]),
  );

function addPerson(people: Person[], person: Person): void {
  const namesakes = people.filter(({ name }) => samePerson(name, person.name));
  const known = namesakes.find(
    ({ phone }) => !phone || !person.phone || samePhone(phone, person.phone),
  );
  if (known) {
    known.phone ||= person.phone;
    known.relationship ||= person.relationship;
    known.doNotContact ||= person.doNotContact;
    known.forEmergencies &&= person.forEmergencies;
  } else if (people.length < MAX_CONTACTS) people.push(person);
  else throw new RowFault(`A student can have ${MAX_CONTACTS} contacts. This one was left out.`);
  if (person.name && [person, ...namesakes].some(({ doNotContact }) => doNotContact)) {
    for (const namesake of [person, ...namesakes]) namesake.doNotContact = true;
  }
}

/** A later row adds contacts and fills gaps. Where it disagrees, the first row stands. */
function mergeRow(first: RosterRow, row: RosterRow): void {
  if (!namesFit(first, row)) {
    throw new RowFault(`Line ${first.line} has the same student number with a different name.`);
  }
  if (row.studentNumber.length > first.studentNumber.length)
    first.studentNumber = row.studentNumber;
  for (const name of ['firstName', 'lastName', 'school', 'address', 'homeLanguage'] as const) {
    first[name] ||= row[name];
  }
  first.grade ??= row.grade;
  for (const person of row.people) addPerson(first.people, person);
  const differing = [
    row.grade !== null && row.grade !== first.grade && 'grade',
    row.school && !sameName(row.school, first.school) && 'school',
    row.address && !repeatsAddress(row.address, first.address) && 'address',
  ].filter(Boolean);
  if (differing.length > 0) {
    throw new RowFault(
      `Line ${first.line} gives this student a different ${differing.join(' and ')}, which was kept.`,
    );
  }
}

function entryOf({ people, ...student }: RosterRow): RosterEntry {
  const guardian = people.find(
    ({ doNotContact, forEmergencies }) => !doNotContact && !forEmergencies,
  );
  const contacts = people
    .filter((person) => person !== guardian)
    .map(({ name, relationship, phone, doNotContact, forEmergencies }) => ({
      name: name || 'Other phone',
      relationship: relationship || (forEmergencies ? 'Emergency contact' : ''),
      phone,
      doNotContact,
    }));
  return Object.assign(student, {
    guardianName: guardian?.name ?? '',
    guardianPhone: guardian?.phone ?? '',
    contacts,
  });
}

/** One entry for each student, however many rows they have, in the order of the file. */
export async function readRoster(table: Table, mapping: ColumnMapping): Promise<Roster> {
  const columns = columnsFor(table, mapping);
  const problems = [...table.problems];
  const students: RosterRow[] = [];
  const byBareNumber = new Map<string, RosterRow[]>();

  function add(row: RosterRow): void {
    const bareNumber = bareNumberOf(row.studentNumber);
    const alike = byBareNumber.get(bareNumber) ?? [];
    const first =
      alike.find(
        ({ studentNumber }) => numberKeyOf(studentNumber) === numberKeyOf(row.studentNumber),
      ) ?? alike.find((other) => row.lastName && namesFit(other, row));
    if (first) return mergeRow(first, row);
    const student = { ...row, people: [] };
    for (const person of row.people) addPerson(student.people, person);
    if (alike.length > 0) for (const one of [...alike, student]) one.zerosMatter = true;
    byBareNumber.set(bareNumber, [...alike, student]);
    if (students.push(student) > MAX_ROSTER_STUDENTS)
      throw fileTooLong(MAX_ROSTER_STUDENTS, 'student');
  }

  const pause = pacer();
  const studentRows = table.rows.filter((row) => isStudentRow(row, columns));
  for (const rows of inChunks(studentRows, ROWS_AT_A_TIME)) {
    for (const row of rows) readRow(row, problems, () => add(readRosterRow(row, columns)));
    await pause();
  }
  const entries: RosterEntry[] = [];
  for (const some of inChunks(students, ROWS_AT_A_TIME)) {
    entries.push(...some.map(entryOf));
    await pause();
  }
  return {
    entries,
    problems: inLineOrder(problems),
    otherPeople: table.rows.length - studentRows.length,
  };
}
