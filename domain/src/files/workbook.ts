// The cells of an xlsx file, as text. The ready-made readers parse a sheet in one go, which
// freezes the screen for seconds on a large roster, and unzip in a Web Worker, which phones lack.
import { MAX_COLUMNS, ROWS_SEARCHED_FOR_HEADER } from './columns';
import type { Row } from './types';
import {
  damagedWorkbook,
  hugeWorkbook,
  readLinks,
  readPart,
  type Attributes,
  type PartReader,
} from './workbookPart';
import { dateOfSerial } from './writtenDates';

const DAYS_FROM_1900_TO_1904 = 1462;
const BUILT_IN_DATE_FORMATS = ['14', '15', '16', '17', '22'];
// Excel keeps 15 digits of a number and turns the rest into zeros.
const FIRST_INEXACT_NUMBER = 1e15;
const MAX_SHEETS = 30;
// One value far to the right costs a few bytes, yet makes a whole row of empty cells.
const MAX_CELLS_PER_BYTE = 20;

export interface Sheet {
  name: string;
  position: number;
  /** Enough of its first rows to hold the header. */
  top: Row[];
  read(onRows: (rows: Row[]) => void): Promise<void>;
}

interface Workbook {
  bytes: Uint8Array;
  strings: string[];
  /** The number format of each cell style. */
  formats: string[];
  dayOffset: number;
}

/** Gathers the text inside each `holder` tag, leaving out formulas and pronunciation guides. */
function textReader(
  holder: string,
  onText: (text: string) => void,
): Required<Omit<PartReader, 'hasEnough'>> {
  let [text, inValue, inGuide] = ['', false, false];
  return {
    open(tag) {
      // Some programs write a cell's text twice: as its value, and again inline.
      if (tag === holder || tag === 'is') text = '';
      if (tag === 'rPh') inGuide = true;
      inValue = !inGuide && (tag === 'v' || tag === 't');
    },
    text(piece) {
      if (inValue) text += piece;
    },
    close(tag) {
      inValue = false;
      if (tag === 'rPh') inGuide = false;
      if (tag !== holder) return;
      onText(text.replace(/_x([\dA-F]{4})_/g, (_, hex) => String.fromCharCode(parseInt(hex, 16))));
    },
  };
}

async function readFormats(bytes: Uint8Array, path: string): Promise<string[]> {
  const codes = new Map(BUILT_IN_DATE_FORMATS.map((id) => [id, 'yyyy-mm-dd']));
  const formats: string[] = [];
  let inCellStyles = false;
  await readPart(bytes, path, {
    open(tag, attributes) {
      const { numFmtId = '', formatCode = '' } = attributes;
      if (tag === 'numFmt') codes.set(numFmtId, formatCode.replace(/".*?"|\[.*?]/g, ''));
      if (tag === 'cellXfs') inCellStyles = true;
      if (tag === 'xf' && inCellStyles) formats.push(codes.get(numFmtId) ?? '');
    },
  });
  return formats;
}

function cellText({ strings, formats, dayOffset }: Workbook, cell: Attributes, value: string) {
  const { t: type = 'n', s: style = '0' } = cell;
  if (value === '' || (type !== 'n' && type !== 's')) return value;
  const number = Number(value);
  if (type === 's') {
    const shared = strings[number];
    if (shared === undefined) throw damagedWorkbook();
    return shared;
  }
  if (number >= FIRST_INEXACT_NUMBER) return number.toExponential(2);
  const format = formats[Number(style)] ?? '';
  if (/[dy]/i.test(format)) return dateOfSerial(number + dayOffset);
  return /^0{1,20}$/.test(format) ? String(number).padStart(format.length, '0') : String(number);
}

function columnIndex(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) > 64; at++)
    column = column * 26 + reference.charCodeAt(at) - 64;
  return column - 1;
}

function sheetReader(workbook: Workbook, onRow: (row: Row) => void): PartReader {
  let row: Row = { line: 0, cells: [] };
  let cell: Attributes = {};
  let index = -1;
  let cellsLeft = workbook.bytes.length * MAX_CELLS_PER_BYTE;
  const values = textReader('c', (value) => {
    index = cell.r ? columnIndex(cell.r) : index + 1;
    if (value === '' || index >= MAX_COLUMNS) return;
    while (row.cells.length < index) row.cells.push('');
    row.cells[index] = cellText(workbook, cell, value);
  });
  return {
    open(tag, attributes) {
      if (tag === 'c') cell = attributes;
      if (tag === 'row')
        [row, index] = [{ line: Number(attributes.r) || row.line + 1, cells: [] }, -1];
      values.open(tag, attributes);
    },
    text: values.text,
    close(tag) {
      values.close(tag);
      if (tag !== 'row' || row.cells.length === 0) return;
      cellsLeft -= row.cells.length;
      if (cellsLeft < 0) throw hugeWorkbook();
      onRow(row);
    },
  };
}

/** The visible sheets, in the order of their tabs. */
export async function openWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const bookPath = (await readLinks(bytes, '')).get('officeDocument') ?? 'xl/workbook.xml';
  const links = await readLinks(bytes, bookPath);
  const workbook: Workbook = {
    bytes,
    strings: [],
    formats: await readFormats(bytes, links.get('styles') ?? 'xl/styles.xml'),
    dayOffset: 0,
  };
  const tabs: { name: string; path: string }[] = [];
  await readPart(bytes, bookPath, {
    open(tag, attributes) {
      const { name = '', state = 'visible', date1904 } = attributes;
      if (date1904 === '1' || date1904 === 'true') workbook.dayOffset = DAYS_FROM_1900_TO_1904;
      const [, id = ''] = Object.entries(attributes).find(([key]) => key.endsWith(':id')) ?? [];
      if (tag === 'sheet' && state === 'visible') tabs.push({ name, path: links.get(id) ?? '' });
    },
  });
  if (tabs.length === 0) throw damagedWorkbook();
  await readPart(
    bytes,
    links.get('sharedStrings') ?? 'xl/sharedStrings.xml',
    textReader('si', (text) => workbook.strings.push(text)),
  );

  const sheets: Sheet[] = [];
  for (const [position, { name, path }] of tabs.slice(0, MAX_SHEETS).entries()) {
    const top: Row[] = [];
    await readPart(bytes, path, {
      ...sheetReader(workbook, (row) => top.length < ROWS_SEARCHED_FOR_HEADER && top.push(row)),
      hasEnough: () => top.length === ROWS_SEARCHED_FOR_HEADER,
    });
    const read: Sheet['read'] = (onRows) =>
      readPart(
        bytes,
        path,
        sheetReader(workbook, (row) => onRows([row])),
      );
    sheets.push({ name, position, top, read });
  }
  return sheets;
}
