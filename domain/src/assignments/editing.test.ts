import { expect, test } from 'vitest';
import { editAssignment, suggestedDueDate } from './editing';

test.each([
  ['2025-03-04', '2025-03-11'],
  ['2025-06-27', '2025-06-30'],
  ['2025-07-01', '2025-07-08'],
])('on %s, new work is offered as due on %s', (today, dueDate) => {
  expect(suggestedDueDate(today)).toBe(dueDate);
});

test('reopening work that gained a contact while it was closed makes it Completed', () => {
  const now = '2025-03-04T18:00:00.000Z';
  const closed = {
    status: 'pending_closed',
    version: 3,
    firstContactAt: now,
    statusChanges: [],
    attempts: [],
    student: {},
  };
  const reopened = editAssignment(
    closed,
    { version: 3, status: 'assigned' },
    {},
    { user: { name: 'Casey' }, now },
  );
  expect(reopened.status).toBe('completed');
  expect(reopened.statusChanges.map(({ status }) => status)).toEqual(['assigned', 'completed']);
});
