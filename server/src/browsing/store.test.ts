// The device filters and sorts with the domain's functions, and the server with SQL. On generated
// records, the two must agree on every row and its place.
import { randomUUID } from 'node:crypto';
import {
  listPosition,
  newAssignment,
  searchAmong,
  SORT_LABELS,
  sortAssignments,
  STATUS_LABELS,
  summarizeWork,
  TYPE_LABELS,
  addDays,
  academicYearOf,
} from '@porchlight/domain';
import { ok, today } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { storeAssignments } from '../assignments/save';
import { write } from '../writing/write';

const NAMES = ['Ana', 'ana', 'Ángel', 'de la Cruz', 'O’Neil', 'Nguyễn', 'Zoë', '李', 'Smith-Ana'];
// None is within a day of today, so midnight cannot pass between the two answers.
const DATES = [-800, -400, -30, -3, 3, 30].map((days) => addDays(today(), days));
const SORTS = Object.keys(SORT_LABELS).map((sort, seed) => ({ sort, seed }));

const name = fc.constantFrom(...NAMES);
const date = fc.constantFrom(...DATES);
const grade = fc.constantFrom(0, 2, 10);
const school = fc.constantFrom('Zinnia High', 'apple Academy', 'École Sud');
const type = fc.constantFrom(...Object.keys(TYPE_LABELS));
const status = fc.constantFrom(...Object.keys(STATUS_LABELS));
const sample = (fields, numRuns) => fc.sample(fc.record(fields), { seed: 1, numRuns });

onBothStores('the store’s lists', (server) => {
  let district, advocates, assignments;

  beforeAll(async () => {
    district = await server.addDistrict();
    advocates = await Promise.all(
      ['Óscar Z', 'bea Y', 'Pat X', 'Pat X'].map((one) => district.addUser('advocate', one)),
    );
    const students = await Promise.all(
      sample({ firstName: name, lastName: name }, 25).map(district.addStudent),
    );
    const lastAttemptAt = fc.constantFrom(
      null,
      '2024-01-05T10:00:00.001Z',
      '2024-01-05T10:00:00.002Z',
    );
    const stories = sample(
      { type, status, grade, school, dueDate: date, followUpDate: fc.option(date), lastAttemptAt },
      120,
    );
    assignments = stories.map((story, index) => {
      const parties = { student: students[index % 25], advocate: advocates[index % 4].user };
      return {
        ...newAssignment(
          { ...story, id: randomUUID(), referralReason: 'Absent' },
          parties,
          server.context.now(),
        ),
        ...story,
      };
    });
    await write(server.context, { user: null, scope: { districtId: district.id } }, (writing) =>
      storeAssignments(
        writing,
        assignments.map((after) => ({ after })),
      ),
    );
  });

  async function readAll(query, cursor = '') {
    const { items, nextCursor, counts } = await ok(
      district.coordinator.get(`/assignments?${new URLSearchParams({ ...query, cursor })}`),
    );
    const rest = nextCursor ? (await readAll(query, nextCursor)).ids : [];
    return { ids: [...items.map(({ id }) => id), ...rest], counts };
  }

  function someFilters() {
    const each = {
      year: date.map(academicYearOf),
      type,
      status,
      school,
      grade,
      dueFrom: date,
      dueTo: date,
      q: fc.oneof(
        fc.subarray(NAMES, { maxLength: 2 }).map(String),
        fc.constantFrom('%', '_', '\\', '101', 'AN'),
      ),
      overdue: fc.boolean(),
      followUpDue: fc.boolean(),
      advocateId: fc.constantFrom(...advocates.map(({ id }) => id)),
      studentId: fc.constantFrom(...assignments.map(({ studentId }) => studentId)),
    };
    return fc
      .subarray(Object.entries(each), { maxLength: 3 })
      .chain((chosen) => fc.record(Object.fromEntries(chosen)));
  }

  const listed = ({ q, status, ...others }, order) =>
    searchAmong(sortAssignments(assignments, order), others, today())(q, status);

  test.each(SORTS)('by $sort, page after page, equal the domain’s', ({ sort, seed }) =>
    fc.assert(
      fc.asyncProperty(
        someFilters(),
        fc.boolean(),
        fc.integer({ min: 15, max: 40 }),
        async (filters, descending, limit) => {
          const { items, counts } = listed(filters, { sort, descending });
          expect(await readAll({ ...filters, sort, descending, limit })).toEqual({
            ids: items.map(({ id }) => id),
            counts,
          });
        },
      ),
      { seed, numRuns: 20 },
    ),
  );

  test.each(SORTS)('by $sort, read as a long list is, equal the domain’s', ({ sort, seed }) => {
    const { browsing } = server.context.store.scoped({ districtId: district.id }).queries;
    const counts = Object.fromEntries(Object.keys(STATUS_LABELS).map((one) => [one, 1e6]));
    const samePage = async (filters, descending, start, limit) => {
      const { items } = listed(filters, { sort, descending });
      const skipped = start % (items.length + 1);
      const after = items[skipped - 1] && listPosition(items[skipped - 1], sort);
      const window = { sort, descending, after, limit, survey: { counts } };
      expect(await browsing.ids(filters, today(), window)).toEqual(
        items.slice(skipped, skipped + limit).map(({ id }) => id),
      );
    };
    const limit = fc.integer({ min: 1, max: 40 });
    return fc.assert(fc.asyncProperty(someFilters(), fc.boolean(), fc.nat(), limit, samePage), {
      seed,
      numRuns: 60,
    });
  });

  test('the summary equals the domain’s', async () => {
    expect(await ok(district.coordinator.get('/assignments/summary'))).toEqual(
      summarizeWork(assignments, today()),
    );
  });
});
