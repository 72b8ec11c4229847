import { randomUUID } from 'node:crypto';
import { MAX_BULK_LENGTH } from '@porchlight/domain';
import { contact, noAnswer, ok } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { beforeAll, expect, test } from 'vitest';

const closing = { close: true, closeNote: 'End of the school year' };

onBothStores('assignments in bulk', (server) => {
  let district, elsewhere, coordinator, advocate;
  beforeAll(async () => {
    [district, elsewhere] = await Promise.all([server.addDistrict(), server.addDistrict()]);
    ({ coordinator, advocate } = district);
  });

  const read = ({ id }) => ok(coordinator.get(`/assignments/${id}`));
  const attempt = ({ id }, outcome) => ok(advocate.post(`/assignments/${id}/attempts`, outcome));
  const change = async (assignments, changes) =>
    (await ok(coordinator.patch('/assignments/bulk', { assignments, changes }))).results;
  const latest = (...assignments) => assignments.map(({ id }) => ({ id }));
  const verdicts = (results) => results.map(({ status, error }) => error?.code ?? status);
  const referral = (student, fields = {}) => ({
    id: randomUUID(),
    studentId: student.id,
    advocateId: advocate.id,
    type: 'home_visit',
    dueDate: '2025-03-04',
    referralReason: 'Absent all week',
    ...fields,
  });

  test('a full list with the longest reasons is created once, however often it is sent', async () => {
    const student = await district.addStudent();
    const assignments = Array.from({ length: MAX_BULK_LENGTH }, () =>
      referral(student, { referralReason: 'ệ'.repeat(1000) }),
    );
    const first = await ok(coordinator.post('/assignments/bulk', { assignments }));
    expect(first.results.map(({ id, status }) => [id, status])).toEqual(
      assignments.map(({ id }) => [id, 201]),
    );
    expect(await ok(coordinator.post('/assignments/bulk', { assignments }))).toEqual(first);
    const { ids } = await ok(coordinator.get(`/assignments/ids?studentId=${student.id}`));
    expect(ids).toEqual(assignments.map(({ id }) => id).sort());
    expect(
      (
        await coordinator.post('/assignments/bulk', {
          assignments: [...assignments, referral(student)],
        })
      ).status,
    ).toBe(422);
  });

  test('a referral that is refused does not hold up the rest', async () => {
    const [student, stranger] = [await district.addStudent(), await elsewhere.addStudent()];
    const assignments = [
      referral(stranger),
      referral(student, { advocateId: coordinator.id }),
      referral(student),
    ];
    const { results } = await ok(coordinator.post('/assignments/bulk', { assignments }));
    expect(verdicts(results)).toEqual(['not_found', 'invalid', 201]);
    expect(results[0].studentName).toBeUndefined();
    expect((await ok(coordinator.get(`/assignments/ids?studentId=${student.id}`))).ids).toEqual([
      assignments[2].id,
    ]);
  });

  test('reassigning gives each record its own result, and reaches both devices', async () => {
    const next = await district.addUser('advocate');
    const [plain, stale, closed, foreign] = await Promise.all([
      district.assign(),
      district.assign(),
      district.assign(),
      elsewhere.assign(),
    ]);
    await attempt(stale, noAnswer());
    await change([closed], closing);
    const { cursor } = await ok(advocate.get('/sync'));

    const results = await change([plain, stale, ...latest(closed, foreign)], {
      advocateId: next.id,
    });
    expect(verdicts(results)).toEqual([200, 'version_conflict', 'assignment_closed', 'not_found']);
    expect(results.map(({ studentName }) => Boolean(studentName))).toEqual([
      true,
      true,
      true,
      false,
    ]);
    expect((await ok(advocate.get(`/sync?since=${cursor}`))).removed.assignments).toEqual([
      plain.id,
    ]);
    expect((await ok(next.get('/sync'))).assignments).toMatchObject([{ id: plain.id }]);
  });

  test('a repeat after a lost reply succeeds and changes nothing more', async () => {
    const assignment = await district.assign();
    await change([assignment, assignment], { dueDate: '2030-01-01' });
    expect(await change([assignment], { dueDate: '2030-01-01' })).toMatchObject([
      { status: 200, unchanged: true },
    ]);
    expect(await read(assignment)).toMatchObject({ dueDate: '2030-01-01', version: 2 });
  });

  test('closing takes each to its own closed status, and open work needs the note', async () => {
    const [open, completed] = await Promise.all([district.assign(), district.assign()]);
    await attempt(completed, contact());
    expect(verdicts(await change(latest(open, completed), { close: true }))).toEqual([
      'invalid',
      200,
    ]);
    await change(latest(open, completed), closing);
    expect(await read(open)).toMatchObject({
      status: 'pending_closed',
      closeNote: closing.closeNote,
    });
    expect(await read(completed)).toMatchObject({ status: 'completed_closed', closeNote: null });
  });

  test('an outstanding follow-up is dropped only when asked', async () => {
    const assignment = await district.assign();
    await attempt(assignment, contact({ followUp: true }));
    expect(verdicts(await change(latest(assignment), closing))).toEqual(['follow_up_outstanding']);
    await change(latest(assignment), { ...closing, dropFollowUps: true });
    expect(await read(assignment)).toMatchObject({
      status: 'completed_closed',
      followUpDate: null,
    });
  });

  test('a change that could suit no record refuses the whole call', async () => {
    const assignments = latest(await district.assign());
    const statusOf = async (changes) =>
      (await coordinator.patch('/assignments/bulk', { assignments, changes })).status;
    expect(await statusOf({})).toBe(422);
    expect(await statusOf({ advocateId: coordinator.id })).toBe(422);
    expect(await statusOf({ advocateId: elsewhere.advocate.id })).toBe(404);
  });

  test('looking up referrals finds this district’s students and their siblings’ open work', async () => {
    const address = '7 Lookup Lane';
    const referred = await district.addStudent({ studentNumber: '004512', address });
    const siblings = await district.assign({ student: { address } });
    await attempt(await district.assign({ studentId: referred.id }), contact());
    await elsewhere.assign({ student: { studentNumber: '4512', address } });
    expect(
      await ok(coordinator.post('/referrals/lookup', { studentNumbers: ['4512', 'nobody'] })),
    ).toEqual({
      students: [referred],
      openWork: [
        {
          student: { id: siblings.studentId, address },
          type: 'home_visit',
          advocateId: advocate.id,
        },
      ],
    });
  });

  test('a sibling’s open work is found when their address is written another way', async () => {
    const pin = { lat: 44.51234, lng: -123.21234 };
    const address = '9 Lookup Ln, Salem, OR 97301';
    const { studentNumber } = await district.addStudent({ ...pin, address: '9 Lookup Lane' });
    await district.assign({ student: { ...pin, address } });
    const found = await ok(
      coordinator.post('/referrals/lookup', { studentNumbers: [studentNumber] }),
    );
    expect(found.openWork).toMatchObject([{ student: { address } }]);
  });
});
