import type { AttemptSum, ReferralSum, SlotSum, TimeSlot } from '@porchlight/domain';
import { sql } from 'kysely';
import type { Sql } from '../../store/postgresTable';
import type { Scope } from '../../store/types';
import type { Selection } from '../selection';
import { HAPPENED_AT, METHOD, selected } from './selected';

export interface SumQueries {
  referralSums(selection: Selection): Promise<ReferralSum[]>;
  attemptSums(selection: Selection): Promise<AttemptSum[]>;
  /** The slots must cover the selection, in order and without gaps. */
  slotSums(selection: Selection, slots: TimeSlot[]): Promise<SlotSum[]>;
}

const ATTEMPT_TALLY = sql`count(*) as attempts, count(*) filter (where "contactMade") as contacts`;
const IF_REACHED = sql`filter (where "firstContactAt" is not null)`;
const DAYS_WAITED = sql`greatest(0, date_part('epoch', "firstContactAt" - "createdAt") / 86400)`;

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

  async attemptSums(selection) {
    const { rows } = await sql<AttemptSum>`
      select
        case 0 when grouping("createdBy") then 'advocate' when grouping(school) then 'school'
          else 'reason' end as by,
        coalesce("createdBy"::text, school, "absenceReason") as key,
        ${ATTEMPT_TALLY}
      ${selected(scope, selection)}
      group by grouping sets ("createdBy", school, "absenceReason")
    `.execute(db);
    return rows;
  },

  async slotSums(selection, slots) {
    const starts = slots.map((slot) => slot.starts);
    const { rows } = await sql<Omit<SlotSum, 'slot'> & { position: number }>`
      select ${METHOD} as method,
        width_bucket(${HAPPENED_AT}, ${starts}::timestamptz[]) - 1 as position,
        ${ATTEMPT_TALLY}
      ${selected(scope, selection)}
      group by method, position
    `.execute(db);
    return rows.map(({ position, ...sum }) => ({ ...sum, slot: slots[position] as TimeSlot }));
  },
});
