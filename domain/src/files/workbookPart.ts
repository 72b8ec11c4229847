import { Unzip, UnzipInflate } from 'fflate';
import { SaxesParser } from 'saxes';
import { Refusal, refuse } from '../common';
import { pacer } from './pacing';
import { MEGABYTE, SAVE_AS_CSV, unreadableFile } from './refusals';

const SLICE_BYTES = 16 * 1024;
// Real workbooks unpack to about ten times their size.
const MAX_GROWTH = 100;
const ALWAYS_UNPACKED = 10 * MEGABYTE;
const MOST_UNPACKED = 600 * MEGABYTE;

export type Attributes = Record<string, string | undefined>;

/** Tags come without their namespace prefix, which differs from one program to the next. */
export interface PartReader {
  open(tag: string, attributes: Attributes): void;
  text?(text: string): void;
  close?(tag: string): void;
  hasEnough?(): boolean;
}

export const damagedWorkbook = () =>
  unreadableFile(`This file is damaged, or is not an Excel workbook (.xlsx). ${SAVE_AS_CSV}`);

export const hugeWorkbook = () =>
  refuse.tooLarge(`This workbook is too large once unpacked. ${SAVE_AS_CSV}`);

const localName = (tag: string) => tag.slice(tag.indexOf(':') + 1);

function parserFor(reader: PartReader) {
  const parser = new SaxesParser({ position: false, xmlns: false });
  parser.on('opentag', ({ name, attributes }) => reader.open(localName(name), attributes));
  parser.on('text', (text) => reader.text?.(text));
  parser.on('cdata', (text) => reader.text?.(text));
  parser.on('closetag', ({ name }) => reader.close?.(localName(name)));
  return parser;
}

/** Streams one of the XML files in a workbook, if it has that one. None is ever held whole. */
export async function readPart(bytes: Uint8Array, path: string, reader: PartReader): Promise<void> {
  const allowed = Math.min(ALWAYS_UNPACKED + bytes.length * MAX_GROWTH, MOST_UNPACKED);
  const assertAllowed = (size: number) => {
    if (size > allowed) throw hugeWorkbook();
  };
  const parser = parserFor(reader);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const part = { found: false, ended: false, unpacked: 0 };
  const zip = new Unzip((file) => {
    if (file.name.replaceAll('\\', '/').toLowerCase() !== path.toLowerCase()) return;
    assertAllowed(file.originalSize ?? 0);
    part.found = true;
    file.ondata = (error, data, isLast) => {
      if (error) throw error;
      assertAllowed((part.unpacked += data.length));
      parser.write(decoder.decode(data, { stream: !isLast }));
      if (isLast) parser.close();
      part.ended = isLast;
    };
    file.start();
  });
  zip.register(UnzipInflate);

  const pause = pacer();
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    try {
      zip.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
    } catch (error) {
      throw error instanceof Refusal ? error : damagedWorkbook();
    }
    if (part.ended || reader.hasEnough?.()) return;
    await pause();
  }
  if (part.found) throw damagedWorkbook();
}

/** The paths of the files that this one refers to, each under its id and under its kind. */
export async function readLinks(bytes: Uint8Array, path: string): Promise<Map<string, string>> {
  const folder = path.slice(0, path.lastIndexOf('/') + 1);
  const links = new Map<string, string>();
  await readPart(bytes, `${folder}_rels/${path.slice(folder.length)}.rels`, {
    open(_, { Id, Type = '', Target }) {
      if (!Id || !Target) return;
      const linked = Target.startsWith('/') ? Target.slice(1) : folder + Target;
      links.set(Id, linked).set(Type.slice(Type.lastIndexOf('/') + 1), linked);
    },
  });
  return links;
}
