import { workbook } from '@porchlight/dev/testing/sampleFiles';
import { describe, expect, test } from 'vitest';
import { readRouteFile } from './readRouteFile';

const read = (text) => readRouteFile(Buffer.from(text));
const numbersIn = (text) => read(text).rows.map((row) => row.studentNumber);

test('reads each stop with the line that it starts on', () => {
  const visitId = '3f2b8c1e-1111-4222-8333-444455556666';
  expect(
    read(
      `Monday\n\nStudent ID,Visit ID,Address\n11,,"9 Oak Ave,\nrear door"\n\n12,${visitId.toUpperCase()}`,
    ),
  ).toStrictEqual({
    rows: [
      { line: 4, studentNumber: '11', address: '9 Oak Ave, rear door' },
      { line: 7, studentNumber: '12', visitId },
    ],
    problems: [],
  });
});

test.each([
  'student_id',
  'Student ID',
  'STUDENT #',
  'Student No.',
  'studentNumber',
  'STUDENTS.Student_Number',
])('knows the student column as %s', (heading) =>
  expect(numbersIn(`notes,${heading}\nlate,11`)).toEqual(['11']),
);

test.each([
  ['="004512"', '004512'],
  ['"=""004512"""', '004512'],
  ["'004512", '004512'],
  ['4512.0', '4512'],
  ['"1,004,512"', '1004512'],
  ['\u00a04512\u200b ', '4512'],
  ['A-12E4', 'A-12E4'],
])('reads the number %s as %s', (cell, number) => {
  expect(numbersIn(`student_id\n${cell}`)).toEqual([number]);
});

test('joins an address that is spread over several columns', () => {
  const { rows } = read(
    'student_id,address,apt,city,state,zip\n11,9 Oak Ave,2B,Salem,MA,1970\n12,,,Salem,MA,1970',
  );
  expect(rows.map((row) => row.address)).toEqual(['9 Oak Ave #2B, Salem, MA 01970', undefined]);
});

test.each([
  ['1.23E+11,', /scientific notation/],
  [',9 Oak Ave', /number is missing/],
  ['#N/A,9 Oak Ave', /number is missing/],
  ['<Null>,9 Oak Ave', /number is missing/],
  ['Printed by the front office,', /not a student number/],
  ['12,9 Oak Ave, Salem', /more cells than the header/],
  ['12,"9 Oak Ave', /quote mark/],
  ['12,9 Pe\ufffda Way', /lost a letter/],
  [`12,${'x'.repeat(301)}`, /up to 300 characters/],
])('names what is wrong with the row %#, and keeps its neighbors', (row, cause) => {
  const { rows, problems } = read(`student_id,address\n11,\n${row}\n13,"4 Elm Rd"\n14,`);
  expect(rows.map(({ line }) => line)).toEqual([2, 4, 5]);
  expect(problems).toEqual([{ line: 3, message: expect.stringMatching(cause) }]);
});

test('tells an unquoted comma from a trailing one, though both leave the last cell empty', () => {
  const { rows, problems } = read(
    'student_id,address,visit_id\n11,9 Oak Ave, Salem,\n12,4 Elm Rd,,',
  );
  expect(rows).toEqual([{ line: 3, studentNumber: '12', address: '4 Elm Rd' }]);
  expect(problems).toEqual([{ line: 2, message: expect.stringContaining('Put quotes') }]);
});

describe('a file that cannot be read', () => {
  const text = 'student_id,address\n11,9 Peña Way\n';
  test.each([
    ['is empty', Buffer.from(' \n,,\n'), /empty/],
    [
      'has no student column',
      Buffer.from('name,address\nSam,9 Oak Ave'),
      /no student number column/,
    ],
    ['has no header', Buffer.from('11\n12'), /no student number column/],
    [
      'has two student columns that disagree',
      Buffer.from('student_id,Student ID\n11,12'),
      /disagree/,
    ],
    ['is in a Windows code page', Buffer.from(text, 'latin1'), /CSV UTF-8/],
    ['is UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le'), /CSV UTF-8/],
    ['is UTF-16 with no mark', Buffer.from('student_id\n11', 'utf16le'), /CSV UTF-8/],
    ['is a workbook', workbook({ Stops: [['student_id'], [11]] }), /workbook/],
    ['is over 2 MB', Buffer.alloc(2 * 1024 * 1024 + 1, ' '), /larger than 2 MB/],
    ['has 501 rows', Buffer.from(`student_id\n${'11\n'.repeat(501)}`), /more than 500 rows/],
  ])('%s', (_, bytes, cause) => expect(() => readRouteFile(bytes)).toThrow(cause));
});

test('only records count toward the 500 rows', () => {
  expect(numbersIn(`Stops\nstudent_id\n${'11\n\n'.repeat(500)}Total: 500`)).toHaveLength(500);
});
