import { groupBy, isOverdue, unique } from '@porchlight/domain';
import type { Assignment, Attempt, PlainDate, ReferralTally, TimeSlot } from '@porchlight/domain';
import type { SumQueries } from '@porchlight/server/reports/queries/sums';
import type { Tables } from '@porchlight/server/store/types';
import { holds, selectedAssignments, selectedAttempts } from './selected';

const DAY_MS = 86_400_000;

function median(values: number[]): number | null {
  const sorted = values.sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  const [below, above] = [sorted[Math.floor(middle)], sorted[Math.ceil(middle)]];
  return below === undefined || above === undefined ? null : (below + above) / 2;
}

const countStudents = (rows: Assignment[]) => unique(rows.map((row) => row.studentId)).length;

function referralTally(rows: Assignment[], today: PlainDate): ReferralTally {
  const waits = rows.flatMap(({ firstContactAt, createdAt }) =>
    firstContactAt ? Math.max(0, Date.parse(firstContactAt) - Date.parse(createdAt)) / DAY_MS : [],
  );
  return {
    assignments: rows.length,
    referred: countStudents(rows),
    reached: countStudents(rows.filter((row) => row.firstContactAt)),
    overdue: rows.filter((row) => isOverdue(row, today)).length,
    daysToFirstContact: median(waits),
  };
}

const attemptTally = (rows: Attempt[]) => ({
  attempts: rows.length,
  contacts: rows.filter((row) => row.contactMade).length,
});

function sumsBy<Row, By extends string, Sum>(
  rows: Row[],
  keys: Record<By, (row: Row) => string | null>,
  sumOf: (group: Row[]) => Sum,
) {
  return (Object.keys(keys) as By[]).flatMap((by) =>
    [...groupBy(rows, keys[by])].map(([key, group]) => ({ by, key, ...sumOf(group) })),
  );
}

export const sumQueries = (tables: Tables): SumQueries => ({
  referralSums: async (selection) =>
    sumsBy(
      await selectedAssignments(tables, selection),
      { all: () => null, advocate: (row) => row.advocateId, school: (row) => row.school },
      (rows) => referralTally(rows, selection.today),
    ),

  async attemptSums(selection, slots) {
    const attempts = (await selectedAttempts(tables, selection)).map((attempt) => ({
      ...attempt,
      slot: slots.find(holds(attempt)) as TimeSlot,
    }));
    const visits = attempts.filter(({ method }) => method === 'home_visit');
    const bySlot = groupBy(attempts, ({ method, slot }) => method + slot.starts);
    return {
      doors: unique(visits.map(({ id, doorId }) => doorId ?? id)).length,
      groups: sumsBy(
        attempts,
        {
          advocate: (row) => row.createdBy,
          school: (row) => row.school,
          reason: (row) => row.absenceReason,
        },
        attemptTally,
      ),
      slots: [...bySlot.values()].map((group) => {
        const [{ method, slot }] = group;
        return { method, slot, ...attemptTally(group) };
      }),
    };
  },
});
