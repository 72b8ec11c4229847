import type { AttemptSum, AttemptSums, ReferralSum, SlotSum, TimeSlot } from '@porchlight/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Sql } from '../../store/postgresTable';
import type { Scope } from '../../store/types';
import type { Selection } from '../selection';
import { HAPPENED_AT, METHOD, selected } from './selected';

export interface SumQueries {
  referralSums(selection: Selection): Promise<ReferralSum[]>;
  /** The slots must cover the selection, in order and without gaps. */
  attemptSums(selection: Selection, slots: TimeSlot[]): Promise<AttemptSums>;
}

type AttemptSumRow =
  | AttemptSum
  | (Omit<SlotSum, 'slot'> & { by: 'slot'; slot: number })
  | (Pick<SlotSum, 'method'> & { by: 'door'; doors: number });

const IF_REACHED = sql`filter (where "firstContactAt" is not null)`;
const DAYS_WAITED = sql`greatest(0, date_part('epoch', "firstContactAt" - "createdAt") / 86400)`;

/** With the default 4 MB a large district's year is sorted on disk, and takes twice as long. */
function withRoomToHash<Row>(db: Sql, query: RawBuilder<Row>): Promise<Row[]> {
  return db.transaction().execute(async (transaction) => {
    await sql`set local work_mem = '48MB'`.execute(transaction);
    return (await query.execute(transaction)).rows;
  });
}

export const sumQueries = (db: Sql, scope: Scope): SumQueries => ({
  async referralSums(selection) {
    const { rows } = await sql<ReferralSum>`
      select
        case 0 when grouping("advocateId") then 'advocate' when grouping(school) then 'school'
          else 'all' end as by,
        coalesce("advocateId"::text, school) as key,
        count(*) as assignments,
        count(distinct "studentId") as referred,
        count(distinct "studentId") ${IF_REACHED} as reached,
        count(*) filter (where status = 'assigned' and "dueDate" < ${selection.today}) as overdue,
        percentile_cont(0.5) within group (order by ${DAYS_WAITED}) ${IF_REACHED}
          as "daysToFirstContact"
      ${selected(scope, selection)}
      group by grouping sets ((), "advocateId", school)
    `.execute(db);
    return rows;
  },

  // The join is the costly part, so every sum is taken in one pass over it. The outer query only
  // folds the row of each shared door into one.
  async attemptSums(selection, slots) {
    const starts = slots.map((slot) => slot.starts);
    const query = sql<AttemptSumRow>`
      with counted as (
        select "createdBy", school, "absenceReason", "contactMade", "doorId", ${METHOD} as method,
          width_bucket(${HAPPENED_AT}, ${starts}::timestamptz[]) - 1 as slot
        ${selected(scope, selection)}
      ), sums as (
        select
          case 0 when grouping("createdBy") then 'advocate' when grouping(school) then 'school'
            when grouping("absenceReason") then 'reason' when grouping(slot) then 'slot'
            else 'door' end as by,
          coalesce("createdBy"::text, school, "absenceReason") as key, method, slot,
          count(*)::int as attempts,
          count(*) filter (where "contactMade")::int as contacts,
          case when "doorId" is null then count(*)::int else 1 end as doors
        from counted
        group by grouping sets
          ("createdBy", school, "absenceReason", (method, slot), (method, "doorId"))
      )
      select by, key, method, slot,
        sum(attempts) as attempts, sum(contacts) as contacts, sum(doors) as doors
      from sums group by by, key, method, slot
    `;

    const sums: AttemptSums = { groups: [], slots: [], doors: 0 };
    for (const row of await withRoomToHash(db, query)) {
      if (row.by === 'slot') sums.slots.push({ ...row, slot: slots[row.slot] as TimeSlot });
      else if (row.by !== 'door') sums.groups.push(row);
      else if (row.method === 'home_visit') sums.doors = row.doors;
    }
    return sums;
  },
});
