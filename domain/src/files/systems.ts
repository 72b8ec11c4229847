import { spellings, STUDENT_NUMBER_HEADINGS } from './columns';
import type { Table } from './types';

/** The headings that give each system away. */
const SYSTEMS = Object.entries({
  Clever: spellings(
    'student_street, student_zip, contact_type, contact_sis_id, contact_phone_type',
  ),
  PowerSchool: spellings('grade_level, schoolid, lastfirst, mailing_street, enroll_status, dcid'),
  'Infinite Campus': spellings('addressLine1, householdPhone, homePrimaryLanguage, personID'),
  Skyward: spellings('other id, stu first name, stu last name, entity'),
  Aeries: spellings(
    'schoolCode, residenceAddress, residenceAddressCity, parentGuardianName, res city, res zip',
  ),
  OneRoster: spellings('sourcedId, orgSourcedIds, enabledUser, identifier'),
});
const AERIES_ID_HEADINGS = spellings('student id, permanent id, perm id');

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

/** Aeries's StudentNumber, or Student#, starts again in each school. Its ID is the district's. */
export function studentNumberHeadings(table: Table): string[] {
  const isAeries =
    likeliestSystem(table).name === 'Aeries' ||
    table.columns.some(({ name }) => /^student#$/i.test(name));
  return [...(isAeries ? AERIES_ID_HEADINGS : []), ...STUDENT_NUMBER_HEADINGS];
}
