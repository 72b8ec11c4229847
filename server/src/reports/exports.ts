// An export is read a piece at a time as the client takes it, so it holds neither the file in
// memory nor a database connection while a slow phone downloads.
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { csvFile, csvLines, unique } from '@porchlight/domain';
import type { AttemptFilters, CaseLine, ReferralFilters } from '@porchlight/domain';
import type { Caller, Context } from '../context';
import type { Db } from '../store/types';
import { write } from '../writing/write';
import { ASSIGNMENT_COLUMNS, ATTEMPT_COLUMNS, type Columns } from './exportColumns';
import type { DisclosureRow } from './rows';
import { select } from './selection';
import type { ReportQueries } from './store';

// More would be no faster.
const LINES_AT_ONCE = 500;
const ID_LENGTH = 36;
// So that reading, writing and compressing do not wait for each other.
const READING_AHEAD = { concurrency: 2, highWaterMark: 4 };

interface ExportKind<Line> {
  unit: 'assignment' | 'attempt';
  columns: Columns<Line>;
  read: (queries: ReportQueries, ids: string[]) => Promise<Line[]>;
}

interface Piece {
  studentIds: string[];
  bytes: Buffer;
}

function* idsInChunks(packed: string) {
  const step = LINES_AT_ONCE * ID_LENGTH;
  for (let start = 0; start < packed.length; start += step) {
    yield packed.slice(start, start + step).match(new RegExp(`.{${ID_LENGTH}}`, 'g')) ?? [];
  }
}

/** Notes each student once, before their first line leaves. */
async function* disclosed(
  pieces: AsyncIterable<Piece>,
  db: Db,
  of: Pick<DisclosureRow, 'districtId' | 'exportId'>,
) {
  const noted = new Set<string>();
  for await (const piece of pieces) {
    const studentIds = piece.studentIds.filter((id) => !noted.has(id));
    const studentCount = studentIds.length;
    for (const id of studentIds) noted.add(id);
    if (studentCount > 0) {
      await db.disclosures.save([{ ...of, id: randomUUID(), studentIds, studentCount }]);
    }
    yield piece.bytes;
  }
}

function exporter<Line extends CaseLine>({ unit, columns, read }: ExportKind<Line>) {
  const cells = Object.values(columns);
  return async (context: Context, caller: Caller, filters: ReferralFilters | AttemptFilters) => {
    const db = context.store.scoped(caller.scope);
    const { reports } = db.queries;
    const { timeZone } = caller.district;
    const packedIds = await reports.packedIds(select(context, caller, { ...filters, unit }));
    const exportId = randomUUID();
    await write(context, caller, async ({ audit }) =>
      audit({ action: `export.${unit}s`, recordId: exportId }),
    );

    async function pieceFor(ids: string[]): Promise<Piece> {
      // Left in the driver's array, used rows pile up until a full garbage collection.
      const lines = (await read(reports, ids)).splice(0);
      const rows = lines.map((line) => cells.map((cell) => cell(line, timeZone)));
      return {
        studentIds: unique(lines.map((line) => line.studentId)),
        bytes: Buffer.from(csvLines(rows)),
      };
    }
    async function* file() {
      yield csvFile([Object.keys(columns)]);
      const pieces = Readable.from(idsInChunks(packedIds)).map(pieceFor, READING_AHEAD);
      yield* disclosed(pieces, db, { districtId: caller.district.id, exportId });
    }
    return Readable.from(file(), { objectMode: false });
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
