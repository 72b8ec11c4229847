import { countedBy, overviewOf, timeSlots, yearEarlier } from '@porchlight/domain';
import type { AttemptFilters, DateRange, Overview, ReportFilters } from '@porchlight/domain';
import type { Caller, Context } from '../context';
import type { DistrictScope } from '../store/types';
import { select, todayFor } from './selection';

export async function readOverview(
  context: Context,
  caller: Caller,
  filters: ReportFilters,
): Promise<Overview> {
  const { scope } = caller;
  const { districtId, advocateId = filters.advocateId } = scope;
  const counted = countedBy({ ...filters, advocateId }, todayFor(context, caller));
  const period = { from: counted.attempts.from, to: counted.attempts.to };
  const db = context.store.scoped(scope);
  const { reports } = db.queries;

  const slotSums = (within: DistrictScope, attempts: AttemptFilters & DateRange) =>
    context.store
      .scoped(within)
      .queries.reports.slotSums(
        select(context, caller, { ...attempts, unit: 'attempt' }),
        timeSlots(attempts, caller.district.timeZone),
      );

  const [referrals, attempts, doors, staff, slots, lastYearSlots, districtSlots] =
    await Promise.all([
      reports.referralSums(select(context, caller, { ...counted.referrals, unit: 'assignment' })),
      reports.attemptSums(select(context, caller, { ...counted.attempts, unit: 'attempt' })),
      reports.count(select(context, caller, { ...counted.attempts, unit: 'door' })),
      db.users.find({}),
      slotSums(scope, counted.attempts),
      slotSums(scope, { ...counted.attempts, ...yearEarlier(period) }),
      // One advocate's attempts are too few to show when families answer, so they get everyone's.
      scope.advocateId ? slotSums({ districtId }, period) : null,
    ]);
  const sums = { referrals, attempts, doors, staff, slots, lastYearSlots };
  return overviewOf(period, { ...sums, answerSlots: districtSlots ?? slots });
}
