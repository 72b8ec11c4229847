// Figures, the records behind them and exports all start from `selected`, so they cannot disagree.
import { countsAttempts, withoutUndefined, type Span } from '@porchlight/domain';
import { sql } from 'kysely';
import { assignmentFilterCondition } from '../../browsing/conditions';
import { scopedCondition } from '../../store/postgresTable';
import type { Scope } from '../../store/types';
import type { Selection } from '../selection';

// The domain's `happenedAt` and `methodOf`.
export const HAPPENED_AT = sql`least(attempts.at, attempts."receivedAt")`;
export const METHOD = sql`case when attempts."byPhone" then 'phone_call' else assignments.type end`;

function within(spans: Span[]) {
  const ranges = `{${spans.map(({ starts, ends }) => `[${starts},${ends})`)}}`;
  const [starts, ends] = [spans[0]?.starts, spans.at(-1)?.ends];
  // The index cannot search by a multirange, so it gets the outer bounds. The last attempt's time
  // keeps earlier years' assignments out of the join.
  return sql`
    ${HAPPENED_AT} >= ${starts} and ${HAPPENED_AT} < ${ends} and "lastAttemptAt" >= ${starts}
    ${spans.length > 1 ? sql`and ${HAPPENED_AT} <@ ${ranges}::tstzmultirange` : sql``}`;
}

/** The `from` and `where` clauses. */
export function selected(scope: Scope, selection: Selection) {
  const { unit, today, reached, spans, method, madeBy, contactMade, absenceReason } = selection;
  const assignmentTests = sql`
    ${assignmentFilterCondition(scope, selection, today)}
    ${reached ? sql`and assignments."firstContactAt" is not null` : sql``}`;
  if (!countsAttempts(unit)) return sql`from assignments where ${assignmentTests}`;

  const exact = withoutUndefined({ voided: false, createdBy: madeBy, contactMade, absenceReason });
  return sql`
    from attempts join assignments on assignments.id = attempts."assignmentId"
    where ${assignmentTests} and ${scopedCondition('attempts', scope, exact)}
      ${method ? sql`and ${METHOD} = ${method}` : sql``}
      ${spans ? sql`and ${within(spans)}` : sql``}`;
}
