import { expect, test } from 'vitest';
import { sampleDay, visit } from '../../test/sampleDay';
import { readRouteFile } from '../files';
import { previewImport } from '.';

const [EARLY, LATE, CALL, CLOSED] = [...'abcd'].map(
  (letter) => `${letter.repeat(8)}-0000-4000-8000-000000000000`,
);
const forAna = (id, fields) =>
  visit(id, 1, { studentId: 'ana', student: { studentNumber: '004512' }, ...fields });
const CASELOAD = [
  forAna(LATE, { dueDate: '2025-04-01' }),
  forAna(EARLY, { dueDate: '2025-03-01' }),
  forAna(CALL, { dueDate: '2025-01-01', type: 'phone_call' }),
  forAna(CLOSED, { dueDate: '2025-01-01', status: 'pending_closed' }),
  ...['1', '2', '3', '077', '0077'].map((number) => visit(number, 2)),
  visit('8', 2, { status: 'completed' }),
];

function preview(csv, visits = CASELOAD, onRoute = []) {
  return previewImport(
    readRouteFile(new TextEncoder().encode(csv)),
    sampleDay(visits, onRoute).route,
    visits,
  );
}
const stopsOf = ({ matched }) => matched.map(({ stop }) => stop);

test('a duplicate is repeated in the file or already on the route', () => {
  const result = preview('student_id\n1\n2\n1\n3', CASELOAD, ['3']);
  expect(stopsOf(result)).toEqual([{ assignmentId: '1' }, { assignmentId: '2' }]);
  expect(result.duplicates).toMatchObject([
    { line: 4, reason: 'Same visit as line 2.' },
    { line: 5, reason: 'Already on this route.' },
  ]);
});

test('takes the open visit that is due first, unless the row names one', () => {
  const result = preview(`student_id,visit_id\n004512,\n4512,${LATE.toUpperCase()}`);
  expect(stopsOf(result)).toEqual([{ assignmentId: EARLY }, { assignmentId: LATE }]);
  expect(result.matched.map(({ zerosRestored }) => zerosRestored)).toEqual([false, true]);
});

test.each([
  ['999,', /None of your students/],
  ['77,', /More than one student/],
  ['8,', /no open home visit/],
  [`1,${EARLY}`, /no open visit with that visit ID/],
  [`004512,${CALL}`, /phone call/],
  [`004512,${CLOSED}`, /Pending & Closed/],
  ['1.23E+11,', /1\.23E\+11/],
])('the row "%s" is unmatched, with its reason', (row, reason) => {
  const { matched, unmatched } = preview(`student_id,visit_id\n${row}`);
  expect(matched).toEqual([]);
  expect(unmatched).toMatchObject([{ line: 2, reason: expect.stringMatching(reason) }]);
});

test('an address overrides the stop’s only when it is not the student’s own', () => {
  expect(stopsOf(preview('student_id,address\n1,1 SAMPLE ST.\n2,9 Far Road'))).toEqual([
    { assignmentId: '1' },
    { assignmentId: '2', address: '9 Far Road' },
  ]);
});

test('counts the rows beyond 50 stops, each visit once', () => {
  const ids = Array.from({ length: 60 }, (_, index) => String(100 + index));
  const result = preview(
    ['student_id', ...ids.slice(5), '159'].join('\n'),
    ids.map((id) => visit(id, 1)),
    ids.slice(0, 5),
  );
  expect([result.matched, result.overCap, result.duplicates].map((rows) => rows.length)).toEqual([
    45, 10, 1,
  ]);
});
