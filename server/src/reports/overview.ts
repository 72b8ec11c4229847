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

  const attemptSums = (within: DistrictScope, attempts: AttemptFilters & DateRange) =>
    context.store
      .scoped(within)
      .queries.reports.attemptSums(
        select(context, caller, { ...attempts, unit: 'attempt' }),
        timeSlots(attempts, caller.district.timeZone),
      );

  const [attempts, referrals, lastYear, everyone, staff] = await Promise.all([
    attemptSums(scope, counted.attempts),
    db.queries.reports.referralSums(
      select(context, caller, { ...counted.referrals, unit: 'assignment' }),
    ),
    attemptSums(scope, { ...counted.attempts, ...yearEarlier(period), contactMade: true }),
    // One advocate's attempts are too few to show when families answer, so they get everyone's.
    scope.advocateId ? attemptSums({ districtId }, period) : null,
    db.users.find({}),
  ]);
  return overviewOf(period, {
    ...attempts,
    referrals,
    staff,
    lastYearSlots: lastYear.slots,
    answerSlots: (everyone ?? attempts).slots,
  });
}
