// CSV and its cousins, a slice at a time, so that a caller can stop early or let the screen draw.
import Papa from 'papaparse';
import { findHeader, ROWS_SEARCHED_FOR_HEADER } from './columns';
import { MEGABYTE, SAVE_AS_CSV, unreadableFile } from './refusals';
import type { Row, TableKind } from './types';

const SLICE_BYTES = 128 * 1024;
const SEPARATORS = [',', '\t', ';', '|'];
const SEPARATOR_LINE = /^"?sep=([,;|\t:~^])/i;
const STRAY_QUOTE = 'A quote mark (") on this line is not closed. Remove it, or add its partner.';

const notText = () => unreadableFile(`This file is not saved as UTF-8 text. ${SAVE_AS_CSV}`);

function* slicesOf(bytes: Uint8Array): Generator<Uint8Array> {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield bytes.subarray(start, start + SLICE_BYTES);
  }
}

/** Runs of whole lines, each line ending in a line feed whatever it ended in before. */
function* linesOf(slices: Iterable<Uint8Array>): Generator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  function decode(slice?: Uint8Array): string {
    try {
      return decoder.decode(slice, { stream: slice !== undefined });
    } catch {
      throw notText();
    }
  }
  let text = '';
  for (const slice of slices) {
    // A carriage return at the very end may be half of a line ending, so it waits.
    text = (text + decode(slice)).replace(/\r\n|\r(?!$)/g, '\n');
    if (text.includes('\0')) throw notText();
    if (text.length > MEGABYTE)
      throw unreadableFile(`A line of this file is too long. ${SAVE_AS_CSV}`);
    const cut = text.lastIndexOf('\n') + 1;
    if (cut > 0) yield text.slice(0, cut);
    text = text.slice(cut);
  }
  yield (text + decode()).replace(/\r?$/, '\n');
}

/** Papa takes a quote for plain text unless it opens its cell, and would split what it holds. */
function withoutSpaceBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  const quotedCell = new RegExp(`(^|[\n${delimiter}]) *((?:"[^"]*")+)`, 'g');
  return text.replace(quotedCell, '$1$2');
}

/** The one that the file declares, or else the one under which it has the best header. */
function separatorOf(text: string, kind: TableKind): string {
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: ROWS_SEARCHED_FOR_HEADER,
    });
    return findHeader(
      data.map((cells, line) => ({ line, cells })),
      kind,
    ).score;
  });
  return SEPARATOR_LINE.exec(text)?.[1] ?? SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** A stray quote swallows the lines after it. Read one by one, only its own is lost. */
function lineByLine(text: string, delimiter: string, firstLine: number): Row[] {
  return text.split('\n').map((written, offset) => {
    const { data, errors } = Papa.parse<string[]>(written, { delimiter, newline: '\n' });
    const fault = errors.length > 0 ? STRAY_QUOTE : undefined;
    return { line: firstLine + offset, cells: data[0] ?? [], fault };
  });
}

function parseLines(text: string, delimiter: string, firstLine: number) {
  const rows: Row[] = [];
  let line = firstLine;
  let start = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      const written = text.slice(start, meta.cursor);
      const isOpen = errors.some(({ code }) => code === 'MissingQuotes');
      // A quoted cell may go on in the next slice.
      if (isOpen && written.length < SLICE_BYTES) return;
      if (errors.length === 0) rows.push({ line, cells: data });
      else for (const row of lineByLine(written, delimiter, line)) rows.push(row);
      line += written.split('\n').length - 1;
      start = meta.cursor;
    },
  });
  return { rows, line, unfinished: text.slice(start) };
}

/** For a file that is too large to hold. No slice may be larger than 128 kB. */
export function* slicedTextRows(slices: Iterable<Uint8Array>, kind: TableKind): Generator<Row[]> {
  let delimiter: string | undefined;
  let rest = { line: 1, unfinished: '' };
  for (const lines of linesOf(slices)) {
    // Files that were joined end to end keep a byte-order mark at each seam.
    const text = rest.unfinished + lines.replaceAll('\ufeff', '');
    delimiter ??= separatorOf(text, kind);
    const parsed = parseLines(withoutSpaceBeforeQuotes(text, delimiter), delimiter, rest.line);
    rest = parsed;
    yield parsed.rows;
  }
  if (delimiter) yield lineByLine(rest.unfinished, delimiter, rest.line);
}

export const textRows = (bytes: Uint8Array, kind: TableKind) =>
  slicedTextRows(slicesOf(bytes), kind);
