import { describe, expect, test } from 'vitest';
import { hour, missed, reached, routeThrough, visitTo, withOutcome } from '../../test/casework';
import {
  blankEntry,
  changesForEntry,
  check,
  correctedFields,
  outcomeEntrySchema,
  resultsFor,
  resumedEntry,
  siblingsAtDoor,
  validate,
} from '..';

const sam = visitTo({ address: '12 Sample Street, Apt 4' });
const ana = visitTo({ firstName: 'Ana', address: '12 sample st. #4' });
const bo = visitTo({ firstName: 'Bo', address: '12 Sample St Unit 4' });
const neighbor = visitTo({ firstName: 'Cy', address: '12 Sample Street, Apt 5' });

const blank = (route?) => blankEntry({ at: hour(17), byPhone: false }, [ana, bo], route);

function entryWith(fields, forAna = {}) {
  const [first, second] = blank(routeThrough([sam, ana])).siblings;
  return { ...blank(), ...fields, siblings: [{ ...first, ...forAna }, second] };
}

const changesFor = (entry) =>
  changesForEntry(sam, validate(outcomeEntrySchema, entry), {
    attemptId: 'first',
    now: hour(18),
    routeId: 'route',
  });

describe('siblings', () => {
  test('are the open visits at the same address, unit included', () => {
    const done = withOutcome(visitTo(sam.student), reached());
    const call = { ...visitTo(sam.student), type: 'phone_call' };
    expect(siblingsAtDoor(sam, [bo, sam, neighbor, done, call, ana])).toEqual([ana, bo]);
    expect(siblingsAtDoor(call, [ana])).toEqual([]);
    expect(siblingsAtDoor(visitTo({ address: '' }), [visitTo({ address: '' })])).toEqual([]);
  });

  test('include a completed visit while its follow-up is outstanding', () => {
    const due = withOutcome(ana, reached({ followUp: true }));
    expect(siblingsAtDoor(sam, [due])).toEqual([due]);
  });

  test('follow a stop’s own address', () => {
    const route = routeThrough([sam], { [sam.id]: neighbor.student.address });
    expect(siblingsAtDoor(sam, [ana, neighbor], route)).toEqual([neighbor]);
    expect(siblingsAtDoor(ana, [sam, bo], route)).toEqual([bo]);
  });

  test('need a reason each, when ticked and reached', () => {
    expect(check(outcomeEntrySchema, entryWith(reached())).fields).toEqual({
      'siblings.0.absenceReason': 'Absence reason is required.',
    });
  });

  test('share the door, and never the notes or the reason', () => {
    const entry = entryWith(reached({ notes: 'Sam has asthma' }), { absenceReason: 'housing' });
    const shared = { doorId: 'first', routeId: 'route', personContacted: 'Mother' };
    const payloads = changesFor(entry).map(({ payload }) => payload);
    expect(payloads).toMatchObject([
      {
        ...shared,
        id: 'first',
        studentId: sam.studentId,
        absenceReason: 'illness',
        notes: 'Sam has asthma',
      },
      {
        ...shared,
        assignmentId: ana.id,
        studentId: ana.studentId,
        absenceReason: 'housing',
        notes: '',
      },
    ]);
    expect(payloads[1].id).toBeUndefined();
  });
});

test('results fit the way that the family was tried', () => {
  expect(resultsFor('home_visit', false)).not.toContain('voicemail');
  expect(resultsFor('phone_call', false)).not.toContain('left_letter');
  expect(resultsFor('home_visit', true)).toEqual(resultsFor('phone_call', false));
});

test('what the form has hidden is not saved', () => {
  const hidden = {
    ...reached(),
    contactMade: false,
    result: 'no_answer',
    newAddress: '9 Other Road',
  };
  expect(changesFor(entryWith(hidden, { ticked: false, notes: 'Unticked' }))).toMatchObject([
    {
      entity: 'attempt',
      payload: { personContacted: null, absenceReason: null, doorId: undefined },
    },
  ]);
});

test('a new address is proposed for every child who moved', () => {
  const changes = changesFor(
    entryWith({ ...missed({ result: 'moved' }), newAddress: ' 9 Other Road ' }),
  );
  expect(changes.slice(2)).toEqual(
    [sam, ana].map(({ id, studentId }) => ({
      entity: 'proposal',
      payload: { assignmentId: id, studentId, address: '9 Other Road' },
    })),
  );
});

test('a time in the future is refused', () => {
  expect(() => changesFor(entryWith(missed({ at: hour(30) })))).toThrow('in the future');
});

test('a draft keeps its time through a restart, and takes that of a later visit', () => {
  const draft = entryWith({ notes: 'Half a thought' });
  expect(resumedEntry(blank(), draft, hour(18))).toEqual(draft);
  expect(resumedEntry(blank(), draft, hour(41))).toEqual({ ...draft, at: hour(41) });
});

test('a form opened at the wrong door and left without notes does not date the real visit', () => {
  expect(resumedEntry(blank(), entryWith({ result: 'no_answer' }), hour(18)).at).toBe(hour(18));
});

test('a draft from a call loses its result at a door, and keeps its words', () => {
  const draft = entryWith({ byPhone: true, result: 'voicemail', notes: 'Half a thought' });
  expect(resumedEntry(blank(), draft)).toEqual(draft);
  expect(resumedEntry(blank(), draft, hour(18))).toEqual({
    ...draft,
    byPhone: false,
    result: null,
  });
});

test('a sibling’s draft does not pass to the student who replaced them', () => {
  const draft = entryWith({}, { notes: 'About Ana', studentId: neighbor.studentId });
  expect(resumedEntry(blank(), draft).siblings).toEqual(blank().siblings);
});

test('a correction holds only what was changed', () => {
  const opened = missed({ personContacted: 'A neighbor' });
  expect(correctedFields(opened, { ...opened, notes: 'Blue door' })).toEqual({
    notes: 'Blue door',
  });
});
