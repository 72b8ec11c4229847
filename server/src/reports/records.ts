import { byId, countsAttempts, field } from '@porchlight/domain';
import type { CountedRecord, PageRequest, RecordFilters, RecordPage } from '@porchlight/domain';
import type { Caller, Context } from '../context';
import { cursorReader, pageOf } from '../http/paging';
import { select } from './selection';

const readAttemptCursor = cursorReader<[string, string]>(field.instant(), field.id());
const readAssignmentCursor = cursorReader<[string, string]>(field.date(), field.id());

export async function listRecords(
  context: Context,
  caller: Caller,
  { cursor, limit, ...filters }: RecordFilters & PageRequest,
): Promise<RecordPage> {
  const { reports } = context.store.scoped(caller.scope).queries;
  const [readCursor, readLines] = countsAttempts(filters.unit)
    ? [readAttemptCursor, reports.attemptLines]
    : [readAssignmentCursor, reports.assignmentLines];
  const after = readCursor(cursor);
  const selection = select(context, caller, filters);

  const [keys, total] = await Promise.all([
    reports.keys(selection, { after, limit: limit + 1 }),
    after ? undefined : reports.count(selection),
  ]);
  const { items, nextCursor } = pageOf(keys, limit, ({ position, id }) => [position, id]);
  const lines: CountedRecord['lines'] = await readLines(items.flatMap(({ lineIds }) => lineIds));
  const linesById = byId(lines);
  return {
    items: items.map(({ id, lineIds }) => ({
      id,
      lines: lineIds.sort().flatMap((lineId) => linesById.get(lineId) ?? []),
    })),
    nextCursor,
    total,
  };
}
