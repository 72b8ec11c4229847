import { randomUUID } from 'node:crypto';
import { contact, noAnswer, ok } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { beforeAll, describe, expect, test } from 'vitest';

const closeNote = 'The family moved away';
const STATUSES = ['assigned', 'completed', 'completed_closed', 'pending_closed'];
const ALLOWED = [
  'assigned>pending_closed',
  'completed>completed_closed',
  'pending_closed>assigned',
];
const MOVES = STATUSES.flatMap((from) => STATUSES.map((to) => [from, to]));
const isAllowed = (move) => ALLOWED.includes(move.join('>'));

onBothStores('assignments', (server) => {
  let district, coordinator, advocate;
  beforeAll(async () => {
    district = await server.addDistrict();
    ({ coordinator, advocate } = district);
  });

  const read = ({ id }) => ok(coordinator.get(`/assignments/${id}`));
  const attempt = ({ id }, outcome) => ok(advocate.post(`/assignments/${id}/attempts`, outcome));
  const input = async (fields = {}) => ({
    studentId: (await district.addStudent()).id,
    advocateId: advocate.id,
    type: 'phone_call',
    dueDate: '2025-03-04',
    referralReason: 'Absent all week',
    ...fields,
  });

  async function assignmentThatIs(status) {
    const assignment = await district.assign();
    if (status.startsWith('completed')) await attempt(assignment, contact());
    if (status.endsWith('closed')) await ok(district.edit(assignment, { status, closeNote }));
    return read(assignment);
  }

  describe('creating', () => {
    test('answers with the whole record, which its advocate can then read', async () => {
      const sent = await input();
      const { status, body } = await coordinator.post('/assignments', {
        ...sent,
        status: 'completed',
      });
      expect(status).toBe(201);
      expect(body).toMatchObject({
        ...sent,
        status: 'assigned',
        version: 1,
        attempts: [],
        student: { id: sent.studentId },
      });
      expect(await ok(advocate.get(`/assignments/${body.id}`))).toEqual(body);
    });

    test('names each field that is wrong', async () => {
      const { status, body } = await coordinator.post('/assignments', {
        type: 'letter',
        dueDate: '2025-02-30',
        referralReason: ' ',
      });
      expect(status).toBe(422);
      expect(Object.keys(body.error.fields)).toEqual([
        'studentId',
        'advocateId',
        'type',
        'dueDate',
        'referralReason',
      ]);
    });

    test('needs an active advocate and a student of this district', async () => {
      const [other, gone] = await Promise.all([server.addDistrict(), district.addUser('advocate')]);
      await ok(coordinator.patch(`/users/${gone.id}`, { active: false }));
      const statusWith = async (fields) =>
        (await coordinator.post('/assignments', await input(fields))).status;
      expect(await statusWith({ advocateId: gone.id })).toBe(422);
      expect(await statusWith({ advocateId: coordinator.id })).toBe(422);
      expect(await statusWith({ advocateId: other.advocate.id })).toBe(404);
      expect(await statusWith({ studentId: (await other.addStudent()).id })).toBe(404);
    });

    test('a repeat, even at the same moment, makes one record', async () => {
      const sent = await input({ id: randomUUID() });
      const replies = await Promise.all(
        [1, 2, 3].map(() => coordinator.post('/assignments', sent)),
      );
      expect(replies.map(({ status, body }) => [status, body.id])).toEqual(
        Array(3).fill([201, sent.id]),
      );
      expect(
        (await ok(coordinator.get(`/assignments?studentId=${sent.studentId}`))).items,
      ).toHaveLength(1);
    });

    test('an id cannot pass to another student, or bring a deleted record back', async () => {
      const sent = await input({ id: randomUUID() });
      await ok(coordinator.post('/assignments', sent));
      expect((await coordinator.post('/assignments', await input({ id: sent.id }))).status).toBe(
        409,
      );
      await ok(coordinator.delete(`/assignments/${sent.id}`));
      expect((await coordinator.post('/assignments', sent)).status).toBe(409);
    });

    test.each([
      ['2025-06-30', '2024-25'],
      ['2025-07-01', '2025-26'],
      ['1999-12-31', '1999-00'],
    ])('work due on %s belongs to %s, whatever its date becomes', async (dueDate, academicYear) => {
      const assignment = await district.assign({ dueDate });
      expect(assignment).toMatchObject({ dueDate, academicYear });
      expect(await ok(district.edit(assignment, { dueDate: '2030-01-01' }))).toMatchObject({
        academicYear,
      });
    });
  });

  describe('status', () => {
    test.each(MOVES.filter(isAllowed))('goes from %s to %s', async (from, status) => {
      const before = await assignmentThatIs(from);
      const after = await ok(district.edit(before, { status, closeNote }));
      expect(after).toMatchObject({
        status,
        version: before.version + 1,
        closeNote: status === 'assigned' ? null : closeNote,
      });
      expect(after.statusChanges.at(-1)).toMatchObject({ status, byName: 'Casey Sample' });
      expect(await read(before)).toEqual(after);
    });

    test.each(MOVES.filter((move) => !isAllowed(move)))(
      'cannot go from %s to %s',
      async (from, status) => {
        const before = await assignmentThatIs(from);
        expect(await district.edit(before, { status, closeNote })).toMatchObject({
          status: 409,
          body: { current: before },
        });
        expect(await read(before)).toEqual(before);
      },
    );

    test.each([undefined, '', 'Nine char', '   short    '])(
      'is not Pending & Closed with the note %j',
      async (note) => {
        const reply = await district.edit(await district.assign(), {
          status: 'pending_closed',
          closeNote: note,
        });
        expect(reply.status).toBe(422);
        expect(reply.body.error.fields.closeNote).toMatch('10 characters');
      },
    );

    test('ten characters are enough, and completed work needs no note', async () => {
      const [open, completed] = [await district.assign(), await assignmentThatIs('completed')];
      expect(
        (await district.edit(open, { status: 'pending_closed', closeNote: 'Moved away' })).status,
      ).toBe(200);
      expect((await district.edit(completed, { status: 'completed_closed' })).status).toBe(200);
    });

    test('a note without a move is refused rather than dropped', async () => {
      expect((await district.edit(await district.assign(), { closeNote })).status).toBe(422);
    });

    test.each(['completed_closed', 'pending_closed'])('%s is read-only', async (status) => {
      const closed = await assignmentThatIs(status);
      expect((await district.edit(closed, { dueDate: '2030-01-01' })).status).toBe(409);
      expect((await district.edit(closed, { closeNote: 'Quite another reason' })).status).toBe(409);
      expect((await advocate.post(`/assignments/${closed.id}/attempts`, noAnswer())).status).toBe(
        409,
      );
      expect(await read(closed)).toEqual(closed);
    });

    test('an advocate cannot close, even their own', async () => {
      const { id, version } = await district.assign();
      expect(
        (
          await advocate.patch(`/assignments/${id}`, {
            version,
            status: 'pending_closed',
            closeNote,
          })
        ).status,
      ).toBe(403);
    });
  });

  describe('editing', () => {
    test('of two edits on one version, one wins and the other is shown it', async () => {
      const { id, version } = await district.assign();
      const replies = await Promise.all(
        ['First', 'Second'].map((referralReason) =>
          coordinator.patch(`/assignments/${id}`, { version, referralReason }),
        ),
      );
      const [won, lost] = replies.sort((a, b) => a.status - b.status);
      expect([won.status, lost.status]).toEqual([200, 409]);
      expect(lost.body).toMatchObject({ error: { code: 'version_conflict' }, current: won.body });
    });

    test('needs a version', async () => {
      const { id } = await district.assign();
      expect(
        (await coordinator.patch(`/assignments/${id}`, { dueDate: '2030-01-01' })).status,
      ).toBe(422);
    });

    test('takes the whole record sent back with one field changed', async () => {
      const assignment = await district.assign();
      const edited = await ok(district.edit(assignment, { ...assignment, dueDate: '2030-01-01' }));
      expect(edited).toMatchObject({
        dueDate: '2030-01-01',
        status: 'assigned',
        statusChanges: [],
      });
    });

    test('reassigning takes it from one advocate and gives it to the other', async () => {
      const [assignment, next] = await Promise.all([
        district.assign(),
        district.addUser('advocate', 'Blair Sample'),
      ]);
      expect(await ok(district.edit(assignment, { advocateId: next.id }))).toMatchObject({
        advocateName: 'Blair Sample',
      });
      expect((await advocate.get(`/assignments/${assignment.id}`)).status).toBe(404);
      expect((await next.get(`/assignments/${assignment.id}`)).status).toBe(200);
    });

    test('the student and the type can change only until there is an attempt', async () => {
      const assignment = await district.assign();
      const student = await district.addStudent({ grade: 9 });
      const edited = await ok(
        district.edit(assignment, { studentId: student.id, type: 'phone_call' }),
      );
      expect(edited).toMatchObject({ student, grade: 9, type: 'phone_call' });
      await attempt(assignment, noAnswer());
      expect((await district.edit(assignment, { studentId: assignment.studentId })).status).toBe(
        409,
      );
      expect((await district.edit(assignment, { type: 'home_visit' })).status).toBe(409);
    });

    test('finished work keeps its grade and school, and open work follows the student', async () => {
      const closed = await assignmentThatIs('pending_closed');
      const open = await district.assign({ studentId: closed.studentId });
      const promoted = { grade: 6, school: 'Beacon Middle' };
      await ok(
        coordinator.patch(`/students/${closed.studentId}`, {
          version: closed.student.version,
          ...promoted,
        }),
      );
      expect(await read(open)).toMatchObject(promoted);
      expect(await read(closed)).toMatchObject({
        grade: 5,
        school: 'Lantern Elementary',
        student: promoted,
      });
      expect(await ok(district.edit(closed, { status: 'assigned' }))).toMatchObject(promoted);
    });
  });

  describe('deleting', () => {
    test('removes work that nobody has tried', async () => {
      const { id } = await district.assign();
      expect((await advocate.delete(`/assignments/${id}`)).status).toBe(403);
      expect((await coordinator.delete(`/assignments/${id}`)).status).toBe(204);
      expect((await coordinator.get(`/assignments/${id}`)).status).toBe(404);
    });

    test.each(STATUSES.slice(1))('is refused when it is %s', async (status) => {
      const { id } = await assignmentThatIs(status);
      expect((await coordinator.delete(`/assignments/${id}`)).status).toBe(409);
    });

    test('is refused after an attempt, even a voided one', async () => {
      const assignment = await district.assign();
      const { id } = await attempt(assignment, noAnswer());
      await ok(
        advocate.post(`/assignments/${assignment.id}/attempts/${id}/revisions`, {
          reason: 'Wrong child',
          voided: true,
        }),
      );
      expect((await coordinator.delete(`/assignments/${assignment.id}`)).status).toBe(409);
    });
  });
});
