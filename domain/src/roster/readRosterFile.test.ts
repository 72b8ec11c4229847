import { expect, test } from 'vitest';
import { rosterSystemOf } from '../files';
import { readRosterFile, readRosterTable } from './readRosterFile';
import { recallChoices, rememberChoices, schoolNameFor } from './settings';

const file = (...lines) => Buffer.from(lines.join('\r\n'));
const HEADER = 'student_number,first_name,last_name,grade';
const contact = (name, relationship, phone, doNotContact = false) => ({
  name,
  relationship,
  phone,
  doNotContact,
});

const JOSE = {
  studentNumber: '004512',
  firstName: 'José',
  lastName: 'Peña',
  grade: 0,
  school: '101',
  guardianName: 'Dana Peña',
  guardianPhone: '202-555-0100',
  address: '12 N Oak Ave, Salem, MA 01970',
  homeLanguage: '',
  contacts: [],
};

test.each([
  [
    'Clever',
    file(
      'School_id,Student_id,Student_number,Last_name,First_name,Grade,Home_language,Student_street,Student_city,Student_state,Student_zip,Contact_relationship,Contact_type,Contact_name,Contact_phone,Password',
      '101,9,004512,Peña,José,Kindergarten,Spanish,12 N Oak Ave,Salem,MA,01970,Neighbor,Emergency,Lee Sample,202-555-0199,secret',
      '101,9,004512,Peña,José,Kindergarten,Spanish,12 N Oak Ave,Salem,MA,01970,Mother,Guardian,Dana Peña,202-555-0100,secret',
    ),
    { homeLanguage: 'Spanish', contacts: [contact('Lee Sample', 'Neighbor', '202-555-0199')] },
  ],
  [
    'PowerSchool',
    file(
      'ID\tStudent_Number\tlastfirst\tGrade_Level\tSchoolID\tMailing_Street\tMailing_City\tStreet\tCity\tState\tZip\tMother\tFather\tHome_Phone\tSSN',
      '9\t004512\tPeña, José\t0\t101\tPO Box 4\tLynn\t12 N Oak Ave\tSalem\tMA\t1970\tDana Peña\tRay Peña\t202-555-0100\t000-00-0000',
    ),
    { contacts: [contact('Ray Peña', 'Father', '')] },
  ],
  [
    'Infinite Campus',
    file(
      'student.studentNumber,student.firstName,student.lastName,grade,school,addressLine1,addressLine2,city,state,zip,householdPhone,cellPhone,homePrimaryLanguage',
      '004512,José,Peña,KG,101,12 N Oak Ave,Apt 2,Salem,MA,01970,,202-555-0100,Spanish',
    ),
    { guardianName: '', homeLanguage: 'Spanish', address: '12 N Oak Ave Apt 2, Salem, MA 01970' },
  ],
  [
    'Skyward',
    file(
      'Entity,Other ID,Stu First Name,Stu Last Name,Student Grade,F1 Street Num,F1 Street Dir,F1 Street Name,F1 City,F1 State,F1 Zip Code,F1/G1 Frst Name,F1/G1 Last Name,F1/G1 Pri Phone',
      '101,004512,José,Peña,K,12,N,Oak Ave,Salem,MA,01970,Dana,Peña,202-555-0100',
    ),
    {},
  ],
  [
    'Aeries',
    file(
      'SchoolCode,StudentNumber,StudentID,FirstName,LastName,Grade,MailingAddress,ResidenceAddress,ResidenceAddressCity,ResidenceAddressState,ResidenceAddressZipCode,ParentGuardianName,HomePhone',
      '101,9,004512,José,Peña,0,PO Box 4,12 N Oak Ave,Salem,MA,01970,Dana Peña,202-555-0100',
    ),
    {},
  ],
  [
    'OneRoster',
    file(
      'sourcedId,orgSourcedIds,role,givenName,familyName,identifier,grades,password',
      't-1,101,teacher,Kim,Sample,77,,secret',
      's-9,"101,102",student,José,Peña,004512,KG,secret',
      'g-3,101,guardian,Dana,Peña,,,secret',
    ),
    { guardianName: '', guardianPhone: '', address: '' },
  ],
])('recognizes and reads an export from %s', async (system, bytes, differences) => {
  const { students, problems, mapping } = await readRosterFile(bytes);
  expect({ students, problems }).toStrictEqual({
    students: [{ ...JOSE, ...differences }],
    problems: [],
  });
  expect(rosterSystemOf(await readRosterTable(bytes))).toBe(system);
  expect((await readRosterFile(bytes, mapping)).students).toEqual(students);
});

test.each([
  [
    'Clever’s student number, though one heading is also Aeries’s',
    'Student_id,School_code,Student_street,Student_zip',
    '9,101,9 Oak Ave,01970',
    { studentNumber: '11' },
  ],
  ['Aeries’s permanent ID', 'SchoolCode,PermanentID', '1,1839', { studentNumber: '1839' }],
  [
    'the residence in an Aeries query',
    'Mailing Address,City,Zipcode,Residence,Res City,Res Zip',
    'PO Box 4,Lynn,01901,9 Oak Ave,Salem,01970',
    { address: '9 Oak Ave, Salem, 01970' },
  ],
  ['no name from a "guardian" that says yes or no', 'guardian', '1', { guardianName: '' }],
  [
    'a doctor as a contact, not the guardian',
    'Contact_type,Contact_name',
    'Doctor,Lee Sample',
    { guardianName: '', contacts: [{ name: 'Lee Sample' }] },
  ],
  [
    'a guardian who is also for emergencies',
    'Contact_type,Contact_name',
    'Emergency/Guardian,Lee Sample',
    { guardianName: 'Lee Sample' },
  ],
  [
    'no student as their own guardian',
    'Contact name,relationship',
    'Sam Sample,Self',
    { guardianName: '' },
  ],
  [
    'a second address line that holds the city',
    'addressLine1,addressLine2,city,state,zip',
    '9 Oak Ave,"Salem, MA 01970",Salem,MA,01970',
    { address: '9 Oak Ave, Salem, MA 01970' },
  ],
  [
    'Skyward’s second guardian',
    'F1/G1 Last Name,F1/G2 Frst Name,F1/G2 Last Name,F1/G2 Pri Phone',
    'Sample,Ray,Sample,202-555-0111',
    { contacts: [contact('Ray Sample', '', '202-555-0111')] },
  ],
])('reads %s', async (_, headings, cells, expected) => {
  const { students } = await readRosterFile(
    file(`${HEADER},${headings}`, `11,Sam,Sample,3,${cells}`),
  );
  expect(students).toMatchObject([expected]);
});

test('a OneRoster file of staff alone has no students', async () => {
  const bytes = file(
    'sourcedId,role,givenName,familyName,identifier,grades',
    't-1,teacher,Kim,Sample,77,05',
  );
  expect(await readRosterFile(bytes)).toMatchObject({ students: [], problems: [] });
});

test('leaves out the names that a spreadsheet has garbled, and no others', async () => {
  const whole = ['Peña', 'PEÑA', 'Nguyễn', 'O’Neil', 'Łukasz', 'JOÃO', 'Åse', 'Ângela'];
  const misread = ['PeÃ±a', 'PEÃ‘A', 'Nguyá»…n', 'Oâ€™Neil', 'Nguy?n', '?ukasz'];
  const { students, problems } = await readRosterFile(
    file(HEADER, ...[...whole, ...misread].map((name, at) => `${at + 1},Sam,${name},3`)),
  );
  expect(students.map(({ lastName }) => lastName)).toEqual(whole);
  expect(problems.map(({ message }) => message)).toEqual(
    misread.map(() => expect.stringContaining('CSV UTF-8')),
  );
});

const withGrades = (grades) =>
  readRosterFile(file(HEADER, ...grades.map((grade, at) => `${at + 1},Sam,Sample,"${grade}"`)));

test.each([
  [0, ['K', 'kg', 'Kindergarten', '0', '00', 'Grade K']],
  [1, ['1', '01', '1st', 'First grade', 'Grade 1', 'Gr. 1', '1.0', '1ST GRADE', 'one']],
  [10, ['10', '10th', '10.0', 'Tenth', 'Sophomore']],
])('reads each spelling of grade %i', async (grade, spellings) => {
  expect((await withGrades(spellings)).students.map((student) => student.grade)).toEqual(
    spellings.map(() => grade),
  );
});

test.each([
  ['pre-K', ['PK', 'Pre-K', 'PreKindergarten', 'TK', '-1', '-2', 'K4']],
  ['has left', ['99']],
  ['ungraded', ['UG', 'Ungraded']],
  ['not one that Porchlight knows', ['13', '1-2', '1.2', '09,10', 'B+']],
  ['needs a grade', ['']],
])('leaves a row out with the reason "%s"', async (reason, grades) => {
  const { students, problems } = await withGrades(grades);
  expect(students).toEqual([]);
  expect(problems).toEqual(
    grades.map((_, at) => ({ line: at + 2, message: expect.stringContaining(reason) })),
  );
});

test.each([
  ['de la Cruz, Ana María', 'Ana María', 'de la Cruz'],
  ['Smith, Jr., John', 'John', 'Smith Jr.'],
  ['John Smith, Jr.', 'John', 'Smith Jr.'],
  ['Smith, JR', 'JR', 'Smith'],
  ['Ana de la Cruz', 'Ana', 'de la Cruz'],
  ['Null, Na', 'Na', 'Null'],
])('splits the name %s', async (name, firstName, lastName) => {
  const { students } = await readRosterFile(file('ID,Student Name,Grade', `1,"${name}",3`));
  expect(students).toMatchObject([{ firstName, lastName }]);
});

test('merges a student’s rows, and reports those that disagree', async () => {
  const { students, problems } = await readRosterFile(
    file(
      `${HEADER},address,guardian,phone,do not contact`,
      '011,Sam,Sample,3,,Ray Sample,202-555-0111,Y',
      '12,Mai,Sample,4,,,,',
      '11,Sam,Sample,3,9 Oak Ave,Dana Sample,202-555-0100,N',
      '011,Sam,Sample,4,9 Oak Avenue,Dana Sample,(202) 555-0100,',
      '12,Noah,Other,4,,,,',
    ),
  );
  expect(students).toMatchObject([
    {
      studentNumber: '011',
      grade: 3,
      address: '9 Oak Ave',
      guardianName: 'Dana Sample',
      contacts: [contact('Ray Sample', '', '202-555-0111', true)],
    },
    { studentNumber: '12', firstName: 'Mai' },
  ]);
  expect(problems).toEqual([
    { line: 5, message: 'Line 2 gives this student a different grade, which was kept.' },
    { line: 6, message: 'Line 3 has the same student number with a different name.' },
  ]);
});

test('takes a mapping for headings that it does not know', async () => {
  const bytes = file('Lista', 'Matrícula,Nombre,Apellido,Grado', '11,Sam,Sample,3');
  const mapping = {
    studentNumber: 'Matrícula',
    firstName: 'Nombre',
    lastName: 'Apellido',
    grade: 'Grado',
  };
  await expect(readRosterFile(bytes)).rejects.toThrow('No student number column');
  await expect(readRosterFile(bytes, { ...mapping, grade: '' })).rejects.toThrow('no grade column');
  await expect(readRosterFile(bytes, { ...mapping, school: 'Escuela' })).rejects.toThrow(
    'no column "Escuela"',
  );
  expect(await readRosterFile(bytes, mapping)).toMatchObject({
    students: [{ studentNumber: '11', grade: 3 }],
    mapping,
  });
});

test('asks which of two columns is meant when they disagree', async () => {
  const bytes = file(`${HEADER},Grade`, '11,Sam,Sample,3,4');
  await expect(readRosterFile(bytes)).rejects.toThrow(
    'grade (column 4) and Grade (column 5) disagree',
  );
  expect((await readRosterFile(bytes, { grade: 'Grade (column 5)' })).students[0].grade).toBe(4);
});

test('a correction is recalled for the same kind of export, and for no other', async () => {
  const table = await readRosterTable(file('Student_id,Name,Yr', '11,Sam Sample,3'));
  const other = await readRosterTable(
    file('Student_id,Student_number,Name,Yr', '9,11,Sam Sample,3'),
  );
  const mapping = { studentNumber: 'Student_id', fullName: 'Name', grade: 'Yr' };
  const schoolNames = new Map([['101', 'Lantern Elementary']]);
  const settings = rememberChoices(
    table,
    { corrections: [], schoolNames: [] },
    { mapping, schoolNames },
  );
  expect(recallChoices(table, settings)).toEqual({ mapping, schoolNames });
  expect(recallChoices(other, settings).mapping).toEqual({
    studentNumber: 'Student_number',
    fullName: 'Name',
  });
});

test('a school keeps its name when Excel drops the zeros of its code', () => {
  const names = new Map([
    ['', 'Harbor High'],
    ['007', 'Lantern Elementary'],
  ]);
  expect(['007', '7', '70', '0'].map((code) => schoolNameFor(code, names))).toEqual([
    'Lantern Elementary',
    'Lantern Elementary',
    '',
    '',
  ]);
});

test('refuses more than 50 MB or 100,000 students', async () => {
  await expect(readRosterFile(new Uint8Array(50 * 1024 * 1024 + 1))).rejects.toThrow(
    'larger than 50 MB',
  );
  const rows = Array.from({ length: 100_001 }, (_, at) => `${at + 1},A,B,3`);
  await expect(readRosterFile(file(HEADER, rows.join('\n')))).rejects.toThrow(
    'more than 100,000 students',
  );
});
