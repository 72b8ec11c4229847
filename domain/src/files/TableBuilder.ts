import { cleanCell } from './cells';
import { columnsOf, findHeader, MAX_HEADING_LENGTH, ROWS_SEARCHED_FOR_HEADER } from './columns';
import { fileTooLong, noStudentColumn, unreadableFile } from './refusals';
import type { Problem, Row, Table, TableKind } from './types';

// Excel can save every one of a sheet's million rows, though they are empty.
const MAX_LINES = 2_100_000;
const THINGS = '(students?|records?|rows?|stops?|visits?|referrals?|enrolled|enrollment)';
const SUMMARY = new RegExp(
  `^((grand |sub-? ?)?totals?( ${THINGS}| count| for .*)?|(${THINGS} )?count|number of ${THINGS}|` +
    `page \\d+( of)?|end of (report|file))[\\W\\d]*${THINGS}?$|^\\W*[\\d,]+ ${THINGS}( [a-z]+ed)?\\W*$`,
  'i',
);
const LETTER = /[a-z\u00c0-\u1fff\u3040-\uffff]/i;
const CONTENT = /[^\s\-–—=_*+.~`]/;
const TOO_MANY_CELLS =
  'This line has more cells than the header. Put quotes around any value that holds a comma.';

function isSummary({ cells }: Row): boolean {
  const summarizes = (cell: string) =>
    cell.length < MAX_HEADING_LENGTH && SUMMARY.test(cell.trim());
  return cells.every((cell) => !LETTER.test(cell) || summarizes(cell)) && cells.some(summarizes);
}

const isComment = ({ cells }: Row) => /^# \D/.test(cells[0] ?? '');

const isSpaced = (row?: Row) =>
  Boolean(row?.cells.slice(1).some((cell) => /^ \S(.*\S)?$/.test(cell)));

/** Takes a file's rows as they come, finds the header, and keeps the records under it. */
export class TableBuilder {
  private top: Row[] = [];
  private header?: Row;
  private headings: string[] = [];
  private readonly rows: Row[] = [];
  private readonly problems: Problem[] = [];

  constructor(
    private readonly kind: TableKind,
    /** In text a stray separator shifts the cells after it. In a workbook nothing can. */
    private readonly source: 'text' | 'workbook',
  ) {}

  add(rows: Row[]): void {
    for (const row of rows) {
      if (row.line > MAX_LINES) throw fileTooLong(this.kind.maxRows, 'row');
      if (!row.cells.some((cell) => CONTENT.test(cell))) continue;
      if (this.header) this.addRecord(row);
      else if (this.top.push(row) === ROWS_SEARCHED_FOR_HEADER) this.settleHeader();
    }
  }

  finish(): Table {
    const header = this.header ?? this.settleHeader();
    return { columns: columnsOf(header), rows: this.rows, problems: this.problems };
  }

  private settleHeader(): Row {
    if (this.top.length === 0) throw unreadableFile('This file is empty. Pick another one.');
    const { header } = findHeader(this.top, this.kind);
    if (!header) throw noStudentColumn();
    if (header.fault) throw unreadableFile(`Line ${header.line}: ${header.fault}`);
    this.header = header;
    this.headings = header.cells.map((cell) => cleanCell(cell).toLowerCase());
    for (const row of this.top) if (row.line > header.line) this.addRecord(row);
    return header;
  }

  private repeatsHeader({ cells }: Row): boolean {
    return this.headings.every((heading, at) => cleanCell(cells[at]).toLowerCase() === heading);
  }

  private overflows(row: Row): boolean {
    const extra = row.cells.slice(this.headings.length);
    if (this.source === 'workbook' || extra.length === 0) return false;
    // Where the last cell is empty, only the space after a comma shows that a value was split.
    return extra.some((cell) => cell.trim()) || (isSpaced(row) && !isSpaced(this.header));
  }

  private addRecord(row: Row): void {
    if (this.repeatsHeader(row) || isSummary(row) || isComment(row)) return;
    const message = row.fault ?? (this.overflows(row) && TOO_MANY_CELLS);
    if (message) this.problems.push({ line: row.line, message });
    else this.rows.push(row);
    const { maxRows } = this.kind;
    if (this.rows.length + this.problems.length > maxRows) throw fileTooLong(maxRows, 'row');
  }
}
