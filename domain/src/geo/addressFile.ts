import { readRow } from '../files/cells';
import { findHeader } from '../files/columns';
import { unreadableFile } from '../files/refusals';
import { slicedTextRows } from '../files/textRows';
import type { Problem, Row, TableKind } from '../files/types';
import { ADDRESS_HEADINGS, addressColumns, type AddressColumns } from './addressColumns';
import { addressPointIn } from './addressRow';
import type { AddressPoint } from './types';

const ADDRESS_TABLE: TableKind = {
  maxBytes: Infinity,
  maxRows: Infinity,
  studentHeadings: [],
  otherHeadings: ADDRESS_HEADINGS,
};

function usableColumns(header: Row | undefined): AddressColumns {
  const columns = header ? addressColumns(header) : {};
  const { lat, lng, geometry, wholeAddress, wholeNumber, number, wholeStreet, name } = columns;
  if (!wholeAddress && !((wholeNumber ?? number) && (wholeStreet ?? name))) {
    throw unreadableFile(
      'This file has no address columns. It needs a header row with "number" and "street", or with "address".',
    );
  }
  if (!(lat && lng) && !geometry) {
    throw unreadableFile(
      'This file has no "latitude" and "longitude" columns. Export it again with coordinates in WGS 84 (EPSG:4326).',
    );
  }
  return columns;
}

/**
 * Reads a CSV of address points a slice at a time, since a county's can be larger than memory.
 * Throws an error that names the cause when the file as a whole cannot be read.
 */
export function* readAddressFile(
  slices: Iterable<Uint8Array>,
): Generator<{ addresses: AddressPoint[]; problems: Problem[] }> {
  let header: Row | undefined;
  for (const rows of slicedTextRows(slices, ADDRESS_TABLE)) {
    header ??= findHeader(rows, ADDRESS_TABLE).header;
    const [columns, headerLine] = [usableColumns(header), header?.line ?? 0];
    const problems: Problem[] = [];
    const addresses = rows
      .filter(({ line, cells }) => line > headerLine && cells.some((cell) => cell.trim()))
      .flatMap((row) => readRow(row, problems, () => addressPointIn(row, columns)));
    yield { addresses, problems };
  }
}
