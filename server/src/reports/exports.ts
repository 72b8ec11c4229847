// An export is read a piece at a time as the client takes it, so it holds neither the file in
// memory nor a database connection while a slow phone downloads.
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { csvFile, csvLines, inChunks, unique } from '@porchlight/domain';
import type { AttemptFilters, CaseLine, ReferralFilters } from '@porchlight/domain';
import type { Caller, Context } from '../context';
import type { Db } from '../store/types';
import { write } from '../writing/write';
import { ASSIGNMENT_COLUMNS, ATTEMPT_COLUMNS, type Columns } from './exportColumns';
import type { KeyWindow } from './queries/records';
import { select, type Selection } from './selection';
import type { ReportQueries } from './store';

// Finding keys can cost a scan, so many are found at once. Lines are far larger, so few are held.
const KEYS_AT_ONCE = 20_000;
const LINES_AT_ONCE = 500;

interface ExportKind<Line> {
  unit: 'assignment' | 'attempt';
  columns: Columns<Line>;
  read: (queries: ReportQueries, ids: string[]) => Promise<Line[]>;
}

async function* idsInChunks(queries: ReportQueries, selection: Selection) {
  let after: KeyWindow['after'];
  do {
    const keys = await queries.keys(selection, { after, limit: KEYS_AT_ONCE });
    for (const chunk of inChunks(keys, LINES_AT_ONCE)) yield chunk.map(({ id }) => id);
    const last = keys[KEYS_AT_ONCE - 1];
    after = last && [last.position, last.id];
  } while (after);
}

/** Notes each student once, before their first line leaves. */
function disclosureLog(db: Db, districtId: string, exportId: string) {
  const noted = new Set<string>();
  return async (lines: CaseLine[]) => {
    const studentIds = unique(lines.map((line) => line.studentId)).filter((id) => !noted.has(id));
    const studentCount = studentIds.length;
    if (studentCount === 0) return;
    for (const id of studentIds) noted.add(id);
    await db.disclosures.save([
      { districtId, id: randomUUID(), exportId, studentIds, studentCount },
    ]);
  };
}

function exporter<Line extends CaseLine>({ unit, columns, read }: ExportKind<Line>) {
  const cells = Object.values(columns);
  return async (context: Context, caller: Caller, filters: ReferralFilters | AttemptFilters) => {
    const { id: districtId, timeZone } = caller.district;
    const db = context.store.scoped(caller.scope);
    const selection = select(context, caller, { ...filters, unit });
    const exportId = randomUUID();
    const disclose = disclosureLog(db, districtId, exportId);
    await write(context, caller, async ({ audit }) =>
      audit({ action: `export.${unit}s`, recordId: exportId }),
    );

    async function* pieces() {
      yield csvFile([Object.keys(columns)]);
      for await (const ids of idsInChunks(db.queries.reports, selection)) {
        const lines = await read(db.queries.reports, ids);
        await disclose(lines);
        yield csvLines(lines.map((line) => cells.map((cell) => cell(line, timeZone))));
      }
    }
    return Readable.from(pieces(), { objectMode: false });
  };
}

export const exportAssignments = exporter({
  unit: 'assignment',
  columns: ASSIGNMENT_COLUMNS,
  read: (queries, ids) => queries.assignmentLines(ids),
});

export const exportAttempts = exporter({
  unit: 'attempt',
  columns: ATTEMPT_COLUMNS,
  read: (queries, ids) => queries.attemptLines(ids),
});
