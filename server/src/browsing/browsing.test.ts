import { addDays, instantAt } from '@porchlight/domain';
import { contact, noAnswer, ok, signInAt, TEST_TIME_ZONE } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { beforeAll, expect, test } from 'vitest';
import { encodeCursor } from '../http/paging';

onBothStores('the list of assignments', (server) => {
  let district, colleague;
  const list = (query, actor = district.coordinator) =>
    ok(actor.get(`/assignments?${new URLSearchParams(query)}`));
  const names = async (query, actor?) =>
    (await list(query, actor)).items.map(({ student }) => student.firstName).join(' ');

  beforeAll(async () => {
    district = await server.addDistrict();
    colleague = await district.addUser('advocate');
    const { assign, advocate } = district;
    await assign({
      dueDate: '2024-03-01',
      student: { firstName: 'José', lastName: 'Núñez-O’Brien', studentNumber: 'A-77' },
    });
    await assign({
      dueDate: '2024-09-01',
      type: 'phone_call',
      student: { firstName: 'Đào', grade: 0 },
    });
    const done = await assign({
      dueDate: '2024-10-01',
      student: { firstName: 'Kim', school: 'Beacon Middle' },
    });
    await assign({
      dueDate: '2999-01-01',
      advocateId: colleague.id,
      student: { firstName: 'Lee' },
    });
    await ok(
      advocate.post(
        `/assignments/${done.id}/attempts`,
        contact({ at: '2024-10-01T18:00:00Z', followUp: true, followUpDate: '2024-10-08' }),
      ),
    );
    await (
      await server.addDistrict()
    ).assign({ dueDate: '2024-09-01', student: { firstName: 'Stranger' } });
  });

  test.each([
    ['', 'José Đào Kim Lee'],
    ['year=&q=&grade=&limit=&cursor=&overdue=false', 'José Đào Kim Lee'],
    ['year=2023-24', 'José'],
    ['type=phone_call', 'Đào'],
    ['status=completed', 'Kim'],
    ['school=Beacon Middle', 'Kim'],
    ['grade=0', 'Đào'],
    ['dueFrom=2024-09-01&dueTo=2024-10-01', 'Đào Kim'],
    ['overdue=true', 'José Đào'],
    ['followUpDue=true', 'Kim'],
    ['overdue=1', 'José Đào'],
    ['overdue=0&followUpDue=Yes', 'Kim'],
    ['year=2023-2024', 'José'],
    ['year=2023/24', 'José'],
    ['year=all&type=All&status=all', 'José Đào Kim Lee'],
    ['type=Phone call&status=ASSIGNED', 'Đào'],
    ['status=Completed %26 Closed', ''],
    ['school=beacon middle', 'Kim'],
    ['grade=K', 'Đào'],
    ['q=NUNEZ, jose', 'José'],
    ["q=jose o'brien", 'José'],
    ['q=dao', 'Đào'],
    ['q=a-77', 'José'],
    ['q=j_s%z9', ''],
    ['q=%25', ''],
    ['q=kim&grade=0', ''],
    ['sort=dueDate&descending=true', 'Lee Kim Đào José'],
    ['sort=status', 'José Đào Lee Kim'],
  ])('?%s gives %j', async (query, expected) => {
    expect(await names(query)).toBe(expected);
  });

  test('counts follow every filter but the status, on every page', async () => {
    const counts = { assigned: 1, completed: 1, completed_closed: 0, pending_closed: 0 };
    expect(await list('year=2024-25&status=pending_closed')).toEqual({
      items: [],
      nextCursor: null,
      counts,
    });
    const { nextCursor: cursor } = await list('year=2024-25&limit=1');
    expect(await list({ year: '2024-25', limit: 1, cursor })).toMatchObject({
      counts,
      nextCursor: null,
    });
  });

  test('an item is the whole assignment', async () => {
    const {
      items: [item],
    } = await list('status=completed');
    expect(item.attempts).toHaveLength(1);
    expect(item).toEqual(await ok(district.coordinator.get(`/assignments/${item.id}`)));
  });

  test('an advocate sees only their own, whoever they ask for', async () => {
    expect(await names({ advocateId: colleague.id })).toBe('Lee');
    expect(await names('', colleague)).toBe('Lee');
    expect(await list({ advocateId: district.advocate.id }, colleague)).toMatchObject({
      items: [],
      counts: { assigned: 0 },
    });
  });

  test('the summary counts what needs doing in every year', async () => {
    expect(await ok(district.advocate.get('/assignments/summary'))).toEqual({
      isEmpty: false,
      openByYear: { '2023-24': 1, '2024-25': 1 },
      overdue: 2,
      followUpsDue: 1,
    });
  });

  test.each([
    'limit=201',
    'grade=13',
    'year=2024',
    'year=2024-26',
    'overdue=maybe',
    'dueTo=2024-02-30',
    'sort=notes',
    'cursor=nonsense',
    `sort=grade&cursor=${encodeCursor(['fifth', '2024-01-01', '', '00000000-0000-4000-8000-000000000000'])}`,
  ])('?%s is refused', async (query) => {
    expect((await district.coordinator.get(`/assignments?${query}`)).status).toBe(422);
  });

  test('on the evening of June 30, when it is July in UTC, that day’s work is not yet late', async () => {
    const { assign, advocate } = await server.addDistrict();
    const june30 = `${new Date().getFullYear() + 1}-06-30`;
    const { id } = await assign({ dueDate: june30 });
    await ok(
      advocate.post(
        `/assignments/${id}/attempts`,
        noAnswer({ followUp: true, followUpDate: addDays(june30, 1) }),
      ),
    );

    async function dueAt(wallTime) {
      server.clock.aheadMs = Date.parse(instantAt(TEST_TIME_ZONE, wallTime)) - Date.now();
      const actor = await signInAt(server.url, advocate.email);
      return [await names('overdue=true', actor), await names('followUpDue=true', actor)];
    }
    expect(await dueAt(`${june30}T18:30`)).toEqual(['', '']);
    expect(await dueAt(`${addDays(june30, 1)}T00:01`)).toEqual(['Sam', 'Sam']);
  });
});
