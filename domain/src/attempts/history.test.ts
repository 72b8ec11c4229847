import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  actingAt,
  blake,
  casey,
  hour,
  missed,
  reached,
  visitTo,
  withOutcome,
} from '../../test/casework';
import { describeAttempt, isOnlyContact, moveStatus, reviseAttempt, timelineOf } from '..';

const close = (assignment, at = 21) =>
  moveStatus(
    assignment,
    assignment.status === 'assigned' ? 'pending_closed' : 'completed_closed',
    actingAt(at, casey),
    'Family left town',
  );

const revise = (assignment, changes, acting = actingAt(23), index = 0) =>
  reviseAttempt(
    assignment,
    {
      id: `revision ${assignment.version}`,
      attemptId: assignment.attempts[index].id,
      reason: 'A slip',
      ...changes,
    },
    acting,
  );

describe('recording', () => {
  test('contact completes, and no contact only counts', () => {
    const tried = withOutcome(visitTo(), missed());
    expect(tried).toMatchObject({ status: 'assigned', attemptCount: 1, firstContactAt: null });
    const done = withOutcome(tried, reached({ at: hour(18) }));
    expect(done).toMatchObject({ status: 'completed', attemptCount: 2, firstContactAt: hour(18) });
    expect(withOutcome(done, missed({ at: hour(19) })).status).toBe('completed');
  });

  test('a person and a reason are required only with contact', () => {
    expect(missed()).toMatchObject({ personContacted: null, absenceReason: null, notes: '' });
    expect(() => reached({ personContacted: ' ' })).toThrow('Person contacted is required.');
    expect(() => reached({ absenceReason: null })).toThrow('Absence reason is required.');
  });

  test('notes are kept as typed, up to 2,000 characters', () => {
    const notes = ' Line one\n\n  Line two '.padEnd(2000, 'é');
    expect(missed({ notes }).notes).toBe(notes);
    expect(() => missed({ notes: `${notes}!` })).toThrow('up to 2000 characters');
  });

  test('a closed record and another student refuse it, but a repeat is no conflict', () => {
    const closed = close(withOutcome(visitTo(), missed()));
    expect(() => withOutcome(closed, missed())).toThrow('closed');
    expect(withOutcome(closed, closed.attempts[0])).toBe(closed);
    expect(() => withOutcome(visitTo(), { ...missed(), studentId: closed.studentId })).toThrow(
      'different student',
    );
  });

  test('a time from a fast clock is kept and flagged, and hides no later attempt', () => {
    const early = withOutcome(visitTo(), missed({ at: hour(90), followUp: true }));
    expect(early.attempts[0]).toMatchObject({
      at: hour(90),
      receivedAt: hour(20),
      clockSuspect: true,
    });
    const later = withOutcome(early, missed({ at: hour(22) }), actingAt(22));
    expect(later).toMatchObject({ lastAttemptAt: hour(22), followUpDate: null });
  });

  test('the summary is the same in whatever order the attempts arrive', () => {
    const said = fc.record({ number: fc.nat(19), contact: fc.boolean(), followUp: fc.boolean() });
    const summaryOf = (all) => {
      const { status, attemptCount, firstContactAt, lastAttemptAt, followUpDate } = all
        .map(({ number, contact, followUp }) =>
          (contact ? reached : missed)({ at: hour(number), followUp }),
        )
        .reduce((assignment, outcome) => withOutcome(assignment, outcome), visitTo());
      return { status, attemptCount, firstContactAt, lastAttemptAt, followUpDate };
    };
    fc.assert(
      fc.property(fc.uniqueArray(said, { selector: ({ number }) => number }), (all) => {
        expect(summaryOf(all)).toEqual(summaryOf(all.toSorted((a, b) => a.number - b.number)));
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('follow-ups', () => {
  const due = () => withOutcome(visitTo(), missed({ followUp: true, followUpDate: '2025-03-17' }));

  test('one without a date is due on the day of the attempt, in the district', () => {
    expect(withOutcome(visitTo(), missed({ at: hour(2), followUp: true })).followUpDate).toBe(
      '2025-03-09',
    );
  });

  test('only a later attempt that stands ends one', () => {
    expect(withOutcome(due(), missed({ at: hour(10) })).followUpDate).toBe('2025-03-17');
    const ended = withOutcome(due(), missed({ at: hour(18) }));
    expect(ended.followUpDate).toBeNull();
    expect(revise(ended, { voided: true }, actingAt(23), 1).followUpDate).toBe('2025-03-17');
  });

  test('a close ends one, and a correction after reopening does not revive it', () => {
    const reopened = moveStatus(close(due()), 'assigned', actingAt(22, casey));
    expect(revise(reopened, { notes: 'Blue door' }).followUpDate).toBeNull();
    expect(revise(reopened, { followUpDate: '2025-04-01' }).followUpDate).toBe('2025-04-01');
  });
});

describe('corrections', () => {
  const done = () => withOutcome(visitTo(), reached({ notes: 'First' }));

  test('every earlier version is kept, and a repeat adds none', () => {
    const twice = revise(revise(done(), { notes: 'Second' }), { id: 'last', notes: '' });
    const [{ notes, revisions }] = twice.attempts;
    expect([...revisions.map(({ before }) => before.notes), notes]).toEqual([
      'First',
      'Second',
      '',
    ]);
    expect(revise(twice, { id: 'last', notes: '' })).toBe(twice);
  });

  test('one must change something, and leave a valid outcome', () => {
    expect(() => revise(done(), { notes: 'First' })).toThrow('Nothing has changed');
    expect(() => revise(done(), { absenceReason: null })).toThrow('Absence reason is required.');
  });

  test('taking a contact back drops its person and reason, and reopens the work', () => {
    const { status, attempts } = revise(done(), { contactMade: false });
    expect(status).toBe('assigned');
    expect(attempts[0]).toMatchObject({ personContacted: null, absenceReason: null });
  });

  test('a corrected time is judged afresh', () => {
    const fast = withOutcome(visitTo(), missed({ at: hour(90) }));
    expect(revise(fast, { notes: 'Blue door' }).attempts[0].clockSuspect).toBe(true);
    expect(revise(fast, { at: hour(18) }).attempts[0].clockSuspect).toBe(false);
    expect(revise(done(), { at: hour(90) }).attempts[0].clockSuspect).toBe(true);
  });

  test('voiding the only contact returns it to Assigned, and a void is final', () => {
    const once = done();
    expect(isOnlyContact(once, once.attempts[0])).toBe(true);
    const voided = revise(once, { voided: true });
    expect(voided).toMatchObject({ status: 'assigned', attemptCount: 0, firstContactAt: null });
    expect(() => revise(voided, { notes: 'Again' })).toThrow('voided');

    const twice = withOutcome(once, reached({ at: hour(18) }));
    expect(isOnlyContact(twice, twice.attempts[0])).toBe(false);
    expect(revise(twice, { voided: true })).toMatchObject({
      status: 'completed',
      firstContactAt: hour(18),
    });
  });

  test('the author may until the close, a coordinator always, and nobody else', () => {
    expect(() => revise(done(), { notes: 'Mine' }, actingAt(23, blake))).toThrow('Only its author');
    expect(() => revise(close(done()), { notes: 'Late' })).toThrow('closed');
    expect(revise(close(done()), { voided: true }, actingAt(23, casey))).toMatchObject({
      status: 'completed_closed',
      attemptCount: 0,
    });
  });
});

test('the timeline is newest first, with a status above the attempt that caused it', () => {
  const tried = withOutcome(visitTo(), missed({ result: 'left_letter' }));
  const events = timelineOf(close(withOutcome(tried, reached({ at: hour(20) }))));
  expect(events.map((event) => event.status ?? describeAttempt(event))).toEqual([
    'completed_closed',
    'completed',
    'Spoke with Mother · Illness',
    'Left a letter',
  ]);
});
