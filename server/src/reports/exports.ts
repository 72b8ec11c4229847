// An export is read a piece at a time as the client takes it, so it holds neither the file in
// memory nor a database connection while a slow phone downloads.
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { csvFile, csvLines, unique } from '@porchlight/domain';
import type { AttemptFilters, CaseLine, ReferralFilters } from '@porchlight/domain';
import type { Caller, Context } from '../context';
import type { Db } from '../store/types';
import { write } from '../writing/write';
import { ASSIGNMENT_COLUMNS, ATTEMPT_COLUMNS, wallClock, type Columns } from './exportColumns';
import { select } from './selection';
import type { ReportQueries } from './store';

const LINES_AT_ONCE = 500;
const ID_LENGTH = 36;
// The database reads the next pieces while this one is written.
const READING_AHEAD = { concurrency: 2 };

interface ExportKind<Line> {
  unit: 'assignment' | 'attempt';
  columns: Columns<Line>;
  read: (queries: ReportQueries, ids: string[]) => Promise<Line[]>;
}

function* idsInChunks(packed: string) {
  const step = LINES_AT_ONCE * ID_LENGTH;
  for (let start = 0; start < packed.length; start += step) {
    yield packed.slice(start, start + step).match(new RegExp(`.{${ID_LENGTH}}`, 'g')) ?? [];
  }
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
    const clock = wallClock(timeZone);
    const exportId = randomUUID();
    const disclose = disclosureLog(db, districtId, exportId);
    await write(context, caller, async ({ audit }) =>
      audit({ action: `export.${unit}s`, recordId: exportId }),
    );

    const packedIds = await db.queries.reports.packedIds(selection);

    async function* pieces() {
      yield csvFile([Object.keys(columns)]);
      const chunks: AsyncIterable<Line[]> = Readable.from(idsInChunks(packedIds)).map(
        (ids) => read(db.queries.reports, ids),
        READING_AHEAD,
      );
      for await (const lines of chunks) {
        await disclose(lines);
        yield csvLines(lines.map((line) => cells.map((cell) => cell(line, clock))));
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
