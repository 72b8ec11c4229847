import { dateIn, fallsOn, spanOf, timeSlots } from '@porchlight/domain';
import type { AttemptFilters, PlainDate, RecordFilters, Span } from '@porchlight/domain';
import type { Caller, Context } from '../context';
import { withListedSchool } from '../students/schools';

/** Filters as a store takes them, with the district's calendar already worked out. */
export interface Selection extends RecordFilters {
  today: PlainDate;
  /** An attempt must have happened within one of these. They are in order. */
  spans?: Span[];
}

export const todayFor = (context: Context, { district }: Caller) =>
  dateIn(district.timeZone, context.now());

function spansFor({ from, to, weekday, dayPart }: AttemptFilters, timeZone: string) {
  if (!from || !to) return undefined;
  if (weekday === undefined && dayPart === undefined) return [spanOf({ from, to }, timeZone)];
  return timeSlots({ from, to }, timeZone).filter((slot) => fallsOn(slot, { weekday, dayPart }));
}

export function select(context: Context, caller: Caller, filters: RecordFilters): Selection {
  return {
    ...withListedSchool(caller.district, filters),
    ...(filters.unit === 'door' && { method: 'home_visit' }),
    today: todayFor(context, caller),
    spans: spansFor(filters, caller.district.timeZone),
  };
}
