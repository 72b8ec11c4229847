import { digitsIn, quoted, readRow, RowFault, valueIn } from '../files/cells';
import { findHeader } from '../files/columns';
import { unreadableFile } from '../files/refusals';
import { slicedTextRows } from '../files/textRows';
import type { Column, Problem, Row, TableKind } from '../files/types';
import {
  ADDRESS_HEADINGS,
  addressColumns,
  type AddressColumns,
  type AddressPart,
} from './addressColumns';
import type { AddressPoint, Point } from './types';

const ADDRESS_TABLE: TableKind = {
  maxBytes: Infinity,
  maxRows: Infinity,
  studentHeadings: [],
  otherHeadings: ADDRESS_HEADINGS,
};
const STREET_PARTS: AddressPart[] = [
  'preModifier',
  'preDirection',
  'preType',
  'preSeparator',
  'name',
  'type',
  'postDirection',
  'postModifier',
];
const NUMBER_AND_STREET = /^(\S*\d\S*(?: 1\/2)?) ([^,]+)/;

function usableColumns(header: Row | undefined): AddressColumns {
  const columns = header ? addressColumns(header) : {};
  const { lat, lng, wholeAddress, wholeNumber, number, wholeStreet, name } = columns;
  if (!wholeAddress && !((wholeNumber ?? number) && (wholeStreet ?? name))) {
    throw unreadableFile(
      'This file has no address columns. It needs a header row with "number" and "street", or with "address".',
    );
  }
  if (!lat || !lng) {
    throw unreadableFile(
      'This file has no "latitude" and "longitude" columns. Export it again with coordinates in WGS 84 (EPSG:4326).',
    );
  }
  return columns;
}

function degreesIn(row: Row, column: Column | undefined): number {
  const text = valueIn(row, column);
  const degrees = Number(text.normalize('NFKC').replace(',', '.').replace(/^[−–]/, '-'));
  if (!Number.isFinite(degrees)) throw new RowFault(`${quoted(text)} is not a coordinate.`);
  if (degrees === 0) throw new RowFault('The coordinates are missing.');
  return degrees;
}

function pointIn(row: Row, columns: AddressColumns): Point {
  const [lat, lng] = [degreesIn(row, columns.lat), degreesIn(row, columns.lng)];
  if (Math.max(Math.abs(lat), Math.abs(lng)) > 180) {
    throw new RowFault(
      `${lng}, ${lat} are projected coordinates, in feet or meters. Export the file again with longitude and latitude in WGS 84 (EPSG:4326).`,
    );
  }
  if (Math.abs(lat) > 90) {
    throw new RowFault(
      `${lat} is no latitude. The latitude and longitude headings may be swapped.`,
    );
  }
  return { lat, lng };
}

function addressIn(row: Row, columns: AddressColumns): AddressPoint {
  if (row.fault) throw new RowFault(row.fault);
  const text = (part: AddressPart) => valueIn(row, columns[part]);
  const joined = (parts: string[]) => parts.filter(Boolean).join(' ');
  const [, writtenNumber, writtenStreet] = NUMBER_AND_STREET.exec(text('wholeAddress')) ?? [];
  const digits = digitsIn(row, columns.number, 'house number');
  const number =
    text('wholeNumber') ||
    joined([text('numberPrefix'), digits, text('numberSuffix')]) ||
    writtenNumber;
  const street =
    text('wholeStreet') || (text('name') && joined(STREET_PARTS.map(text))) || writtenStreet;
  if (!number || !street) throw new RowFault('The house number or the street is missing.');
  const zip = digitsIn(row, columns.zip, 'ZIP code');
  return {
    number,
    street,
    unit: text('unit').replace(/^(\d+)\.0$/, '$1'),
    city: text('city'),
    state: text('state'),
    zip,
    ...pointIn(row, columns),
  };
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
      .flatMap((row) => readRow(row, problems, () => addressIn(row, columns)));
    yield { addresses, problems };
  }
}
