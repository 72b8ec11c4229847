// The recount works from the generated stories alone, with none of the product's rules or dates.
import { recordsBehind, withoutUndefined } from '@porchlight/domain';
import { ok } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { csvRows } from '@porchlight/dev/testing/reports/files';
import {
  anyDay,
  anyStory,
  doorIdOf,
  enact,
  SCHOOLS,
  STUDENTS,
  TIME_ZONES,
} from '@porchlight/dev/testing/reports/stories';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { saveAssignments } from '../assignments/save';
import { write } from '../writing/write';

// June 30 in the Americas, and already the next academic year in Asia.
const NOW = Date.parse('2025-07-01T01:30:00Z');
const DAY_MS = 86_400_000;
const METHODS = ['home_visit', 'phone_call'];
const REASONS = ['illness', 'transportation', 'housing', 'family_care', 'disengagement', 'other'];

const wallClock = (time, timeZone) => new Date(time).toLocaleString('sv-SE', { timeZone });
const shift = (day, days) => new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
const weekdayOf = (day) => (new Date(day).getUTCDay() + 6) % 7;
const distinct = (rows, column) => [...new Set(rows.map((row) => row[column]))].sort();
const during = (rows, from, to) => rows.filter(({ day }) => day >= from && day <= to);
const keyedBy = (keys, valueOf) => Object.fromEntries(keys.map((key) => [key, valueOf(key)]));
const having = (rows, wanted) =>
  rows.filter((row) =>
    Object.entries(withoutUndefined(wanted)).every(([name, value]) => row[name] === value),
  );

function flatten(story, { assignment: { id, studentId }, attemptIds }, team, timeZone) {
  const { school, grade, dueDate } = story;
  const attempts = story.attempts.flatMap((told, index) => {
    const time = told.at + Math.min(0, told.hoursUntilReceived) * 3_600_000;
    const [day, clock] = wallClock(time, timeZone).split(' ');
    const attempt = {
      id: attemptIds[index],
      school,
      grade,
      time,
      day,
      reported: wallClock(told.at, timeZone).slice(0, 16),
      weekday: weekdayOf(day),
      dayPart: ['10', '13', '16'].filter((hour) => clock >= hour).length,
      advocateId: team[told.author].id,
      method: told.byPhone ? 'phone_call' : story.type,
      door: told.door === null ? attemptIds[index] : doorIdOf(told.door),
      contactMade: told.contactMade,
      absenceReason: told.reason,
    };
    return told.voided ? [] : attempt;
  });
  const firstContact = Math.min(...having(attempts, { contactMade: true }).map(({ time }) => time));
  const reached = firstContact < Infinity;
  const overdue = !reached && !story.closed && dueDate < wallClock(NOW, timeZone).slice(0, 10);
  const wait = Math.max(0, firstContact - story.createdAt) / DAY_MS;
  const advocateId = team[story.holder].id;
  return {
    id,
    studentId,
    advocateId,
    school,
    grade,
    day: dueDate,
    reached,
    overdue,
    wait,
    attempts,
  };
}

const attemptTally = (attempts) => ({
  attempts: attempts.length,
  contacts: having(attempts, { contactMade: true }).length,
});

function tally(assignments, attempts) {
  const reached = having(assignments, { reached: true });
  const waits = reached.map(({ wait }) => wait).sort((a, b) => a - b);
  const median = (waits[(waits.length - 1) >> 1] + waits[waits.length >> 1]) / 2;
  return {
    assignments: assignments.length,
    referred: distinct(assignments, 'studentId').length,
    reached: distinct(reached, 'studentId').length,
    overdue: having(assignments, { overdue: true }).length,
    daysToFirstContact: waits.length > 0 ? expect.closeTo(median, 6) : null,
    ...attemptTally(attempts),
  };
}

function weeklyTrend(attempts, from, to) {
  const weeks = [];
  for (let day = from; day <= to; day = shift(day, 1)) {
    if (day === from || weekdayOf(day) === 0) weeks.push([day]);
    weeks.at(-1)[1] = day;
  }
  const week = (from, to) => ({
    from,
    to,
    contacts: attemptTally(during(attempts, from, to)).contacts,
  });
  return weeks.map((days) => ({
    ...week(...days),
    lastYear: week(...days.map((day) => shift(day, -364))),
  }));
}

const answerGrid = (made) =>
  [undefined, 0, 1, 2, 3, 4, 5, 6].flatMap((weekday) =>
    [0, 1, 2, 3].map((dayPart) => {
      const { attempts, contacts } = attemptTally(having(made, { weekday, dayPart }));
      return { weekday, dayPart, attempts, contacts: attempts >= 10 ? contacts : null };
    }),
  );

function recount(all, viewer, { year, ...filters }) {
  const {
    from = `${parseInt(year)}-07-01`,
    to = `${parseInt(year) + 1}-06-30`,
    ...wanted
  } = filters;
  const isAdvocate = viewer.role === 'advocate';
  const visible = having(all, { advocateId: isAdvocate ? viewer.id : undefined });
  const everMade = having(
    visible.flatMap((one) => one.attempts),
    wanted,
  );
  const [assignments, attempts] = [having(visible, wanted), everMade].map((rows) =>
    during(rows, from, to),
  );
  const teamAttempts = isAdvocate
    ? during(
        all.flatMap((one) => one.attempts),
        from,
        to,
      )
    : attempts;
  const tableBy = (column) =>
    distinct([...assignments, ...attempts], column).map((id) => ({
      id,
      name: expect.stringMatching(/\w/),
      ...tally(having(assignments, { [column]: id }), having(attempts, { [column]: id })),
    }));
  const overview = {
    from,
    to,
    ...tally(assignments, attempts),
    doors: distinct(having(attempts, { method: 'home_visit' }), 'door').length,
    methods: keyedBy(METHODS, (method) => attemptTally(having(attempts, { method }))),
    reasons: keyedBy(
      REASONS,
      (absenceReason) => having(attempts, { absenceReason, contactMade: true }).length,
    ),
    weeks: weeklyTrend(everMade, from, to),
    answerTimes: keyedBy(METHODS, (method) => answerGrid(having(teamAttempts, { method }))),
    advocates: tableBy('advocateId'),
    schools: tableBy('school'),
  };
  return { assignments, attempts, overview };
}

const ask = (viewer, path, query) =>
  ok(viewer.get(`${path}?${new URLSearchParams(withoutUndefined(query))}`));

async function expectRecords(viewer, report, figure, { assignments, attempts }) {
  const { unit, ...wanted } = figure;
  const [rows, column, file, idColumn] = {
    student: [assignments, 'studentId', 'assignments', 'visit_id'],
    assignment: [assignments, 'id', 'assignments', 'visit_id'],
    door: [attempts, 'door', 'attempts', 'attempt_id'],
    attempt: [attempts, 'id', 'attempts', 'attempt_id'],
  }[unit];
  const query = recordsBehind(report, figure, '2025-06-30');
  const pages = [];
  do
    pages.push(
      await ask(viewer, '/reports/records', {
        ...query,
        limit: 25,
        cursor: pages.at(-1)?.nextCursor,
      }),
    );
  while (pages.at(-1).nextCursor);
  const listed = pages.flatMap(({ items }) => items.map(({ id }) => id));
  expect(listed.sort()).toEqual(distinct(having(rows, wanted), column));
  expect(pages[0].total).toBe(listed.length);
  const exported = csvRows(await ask(viewer, `/exports/${file}.csv`, query));
  expect(
    exported.map((row) => [row[idColumn], row.date ?? row.due_date, row.reported_time]).sort(),
  ).toEqual(
    having(rows, wanted)
      .map(({ id, day, reported }) => [id, day, reported])
      .sort(),
  );
}

const seldom = (...values) =>
  fc.constantFrom(...values, ...Array(2 * values.length).fill(undefined));

const anyQuestion = fc.record({
  period: fc.oneof(
    fc.record({ year: fc.constantFrom('2023-24', '2024-25', '2024-25', '2025-26') }),
    fc.tuple(anyDay, anyDay).map((days) => ({ from: days.toSorted()[0], to: days.toSorted()[1] })),
  ),
  school: seldom(...SCHOOLS),
  grade: seldom(0, 5),
  advocate: seldom(0, 1),
  asksForSelf: fc.boolean(),
  figure: fc.constantFrom(
    { unit: 'student' },
    { unit: 'student', reached: true },
    { unit: 'assignment', reached: true },
    { unit: 'assignment', overdue: true },
    { unit: 'door', method: 'home_visit' },
    { unit: 'attempt' },
    { unit: 'attempt', contactMade: true, absenceReason: 'housing' },
    { unit: 'attempt', method: 'home_visit', dayPart: 3 },
    { unit: 'attempt', method: 'phone_call', weekday: 6, dayPart: 0 },
  ),
});

onBothStores('figures', (server) => {
  test.each(TIME_ZONES)('equal a plain recount, as do their records, in %s', async (timeZone) => {
    const seed = TIME_ZONES.indexOf(timeZone);
    const district = await server.addDistrict(timeZone);
    const team = [
      district.advocate,
      await district.addUser('advocate'),
      await district.addUser('advocate'),
    ];
    const students = await Promise.all(
      Array.from({ length: STUDENTS }, () => district.addStudent()),
    );
    const stories = fc.sample(anyStory, { seed, numRuns: 300, unbiased: true });
    const enacted = stories.map((story) =>
      enact(
        story,
        students,
        team.map(({ user }) => user),
        timeZone,
      ),
    );
    await write(server.context, { user: null, scope: { districtId: district.id } }, (writing) =>
      saveAssignments(
        writing,
        enacted.map(({ assignment }) => ({ after: assignment })),
      ),
    );
    const all = stories.map((story, index) => flatten(story, enacted[index], team, timeZone));
    server.clock.aheadMs = NOW - Date.now();

    await fc.assert(
      fc.asyncProperty(
        anyQuestion,
        async ({ period, school, grade, advocate, asksForSelf, figure }) => {
          const viewer = (asksForSelf && team[advocate]) || district.coordinator;
          const report = { ...period, school, grade, advocateId: team[advocate]?.id };
          const expected = recount(all, viewer.user, report);
          const overview = await ask(viewer, '/reports/overview', report);
          for (const table of [overview.advocates, overview.schools])
            table.sort((a, b) => (a.id < b.id ? -1 : 1));
          expect(overview).toEqual(expected.overview);
          await expectRecords(viewer, report, figure, expected);
        },
      ),
      { seed, numRuns: 12, endOnFailure: true },
    );
  });
});
