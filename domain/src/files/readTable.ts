import { findHeader, headingKey } from './columns';
import { pacer } from './pacing';
import { fileTooLarge, SAVE_AS_CSV, unreadableFile } from './refusals';
import { TableBuilder } from './TableBuilder';
import { textRows } from './textRows';
import type { Table, TableKind } from './types';

const startsWith = (signature: number[]) => (bytes: Uint8Array) =>
  signature.every((byte, at) => bytes[at] === byte);

const isZip = startsWith([0x50, 0x4b, 3, 4]);
const isOldOrLockedWorkbook = startsWith([0xd0, 0xcf, 0x11, 0xe0]);

/** For a small file that must be CSV. */
export function readTextTable(bytes: Uint8Array, kind: TableKind): Table {
  if (bytes.length > kind.maxBytes) throw fileTooLarge(kind.maxBytes);
  if (isZip(bytes) || isOldOrLockedWorkbook(bytes)) {
    throw unreadableFile(`This is a workbook, not a CSV file. ${SAVE_AS_CSV}`);
  }
  const table = new TableBuilder(kind, 'text');
  for (const rows of textRows(bytes, kind)) table.add(rows);
  return table.finish();
}

/** Reads the sheet with the best header, and reports any other that lists students as fully. */
async function readWorkbookTable(bytes: Uint8Array, kind: TableKind): Promise<Table> {
  const { openWorkbook } = await import('./workbook');
  const sheets = (await openWorkbook(bytes)).map((sheet) => {
    const { header, score } = findHeader(sheet.top, kind);
    return { ...sheet, header, score: score < 1 ? score : Math.floor(score) };
  });
  const [best, ...others] = sheets.sort((a, b) => b.score - a.score || a.position - b.position);
  const table = new TableBuilder(kind, 'workbook');
  await best?.read((rows) => table.add(rows));
  const read = table.finish();
  for (const { name, header, score } of others) {
    const listsStudents = header?.cells.some((cell) =>
      kind.studentHeadings.includes(headingKey(cell)),
    );
    if (!header || !listsStudents || score !== best?.score) continue;
    const message = `Only the sheet "${best.name}" was read. Save "${name}" as a file of its own.`;
    read.problems.push({ line: header.line, message });
  }
  return read;
}

/** CSV, TSV or xlsx, with pauses for the screen to draw. */
export async function readTable(bytes: Uint8Array, kind: TableKind): Promise<Table> {
  if (bytes.length > kind.maxBytes) throw fileTooLarge(kind.maxBytes);
  if (isZip(bytes)) return readWorkbookTable(bytes, kind);
  if (isOldOrLockedWorkbook(bytes)) {
    throw unreadableFile(`This workbook has a password, or is an old .xls file. ${SAVE_AS_CSV}`);
  }
  const table = new TableBuilder(kind, 'text');
  const pause = pacer();
  for (const rows of textRows(bytes, kind)) {
    table.add(rows);
    await pause();
  }
  return table.finish();
}
