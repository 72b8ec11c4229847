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

/** Rows, each with its line ending. Text that a spreadsheet would run gets a leading apostrophe. */
export function csvLines(rows: CsvCell[][]): string {
  return rows.length > 0 ? `${Papa.unparse(rows, WRITING)}\r\n` : '';
}

export const csvFile = (rows: CsvCell[][]) => BYTE_ORDER_MARK + csvLines(rows);
