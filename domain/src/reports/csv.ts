import Papa from 'papaparse';

export type CsvCell = string | number | null | undefined;

export const CSV_MIME_TYPE = 'text/csv';

// Without it Excel reads the file in the computer's own encoding, and garbles every accent.
const BYTE_ORDER_MARK = '\ufeff';

const WRITING: Papa.UnparseConfig = {
  // Papa's own pattern misses a formula that has a second line or a leading space.
  escapeFormulae: /^(\s*[=+\-@＝＋－＠]|[\t\r])/,
  // Some spreadsheet programs split on these too, which would start a cell mid-note.
  quotes: (cell) => typeof cell === 'string' && /[;\t]/.test(cell),
};

// Most cells are codes, dates and labels, which Papa would search many times over.
const PLAIN_TEXT = /^\w([\w :.&-]*\w)?$/;

function written(cell: CsvCell): CsvCell {
  const isPlain = !cell || typeof cell === 'number' || PLAIN_TEXT.test(cell);
  return isPlain ? cell : Papa.unparse([[cell]], WRITING);
}

/** Rows, each with its line ending. Text that a spreadsheet would run gets a leading apostrophe. */
export function csvLines(rows: CsvCell[][]): string {
  return rows.map((row) => `${row.map(written).join(',')}\r\n`).join('');
}

export const csvFile = (rows: CsvCell[][]) => BYTE_ORDER_MARK + csvLines(rows);
