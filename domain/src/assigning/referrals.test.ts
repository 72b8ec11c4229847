import { expect, test } from 'vitest';
import { matchReferrals } from './referrals';

const students = ['100', '004512', '07', '007'].map((studentNumber) => ({
  id: studentNumber,
  studentNumber,
  firstName: 'Sam',
  lastName: 'Example',
}));
const advocates = [
  { id: 'maria', name: 'María Peña', email: 'maria@example.org' },
  { id: 'pat', name: 'Pat Lee', email: 'pat@example.org' },
  { id: 'other pat', name: 'Pat Lee', email: 'plee@example.org' },
];
const defaults = { type: 'home_visit', dueDate: '2025-03-04', referralReason: 'Absent' };
const openWork = [{ student: { id: '100' }, type: 'phone_call' }];
const match = (...rows) =>
  matchReferrals(
    rows.map((row, index) => ({ line: index + 2, studentNumber: '100', ...row })),
    { students, openWork },
    advocates,
    defaults,
  );

test('a row’s own values win over the defaults, and only open work of its type is flagged', () => {
  expect(match({}, { type: 'phone_call', dueDate: '2025-05-06', reason: 'Tardy' })).toMatchObject({
    problems: [],
    referrals: [
      { ...defaults, hasOpenWork: false },
      { type: 'phone_call', dueDate: '2025-05-06', referralReason: 'Tardy', hasOpenWork: true },
    ],
  });
});

test('zeros that Excel dropped are put back', () => {
  expect(match({ studentNumber: '4512' }).referrals).toMatchObject([
    { student: { id: '004512' }, zerosRestored: true },
  ]);
});

test.each([
  ['PENA, Maria', 'maria'],
  ['PLee@Example.org', 'other pat'],
])('the advocate %j is found', (advocate, advocateId) => {
  expect(match({ advocate }).referrals).toMatchObject([{ advocateId }]);
});

test.each([
  [{ studentNumber: '999' }, 'No student has the number 999'],
  [{ studentNumber: '7' }, 'fits several students'],
  [{ advocate: 'Maria' }, 'not an active advocate'],
  [{ advocate: 'Pat Lee' }, 'Use the email address'],
  [{}, 'Sam Example is already on line 2'],
])('the row %j is left out: %s', (row, cause) => {
  const { referrals, problems } = match({}, row);
  expect(referrals).toHaveLength(1);
  expect(problems).toEqual([{ line: 3, message: expect.stringContaining(cause) }]);
});
