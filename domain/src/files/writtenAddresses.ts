import { digitsIn, valueIn } from './cells';
import { spellings } from './columns';
import type { Column, Row } from './types';

type AddressPart =
  'houseNumber' | 'streetDirection' | 'address' | 'unit' | 'city' | 'state' | 'zip';

/** The home comes before the mailing address, which can be a post office box. */
export const ofTheHome = (parts: string) =>
  [
    'residence address',
    'residence',
    'res',
    'physical',
    'home',
    'student',
    'f1',
    '',
    'address',
    'mailing',
  ].flatMap((owner) => spellings(parts).map((part) => owner.replace(' ', '') + part));

export const PLACE_HEADINGS = {
  unit: ofTheHome(
    'address line 2, address 2, street 2, apartment, apt, apt number, street apt, unit',
  ),
  city: ofTheHome('city, town'),
  state: ofTheHome('state'),
  zip: ofTheHome('zip, zip code, postal code'),
};

const CITY_STATE_ZIP = /^\D+ [a-z]{2},? \d{5}(-\d{4})?$/i;

const joined = (separator: string, ...parts: string[]) => parts.filter(Boolean).join(separator);

/** A spreadsheet drops the zero that ZIP codes in the Northeast start with. */
function wholeZip(zip: string): string {
  if (/^\d{3,4}$/.test(zip)) return zip.padStart(5, '0');
  return /^\d{8,9}$/.test(zip) ? zip.padStart(9, '0').replace(/\d{5}/, '$&-') : zip;
}

/** One line from however many columns. Without a street there is no address. */
export function addressIn(row: Row, columns: Partial<Record<AddressPart, Column>>): string {
  const street = valueIn(row, columns.address);
  if (!street) return '';
  const number = digitsIn(row, columns.houseNumber, 'house number');
  const unit = digitsIn(row, columns.unit, 'unit');
  const zip = wholeZip(digitsIn(row, columns.zip, 'ZIP code'));
  if (zip && street.includes(',') && street.endsWith(zip)) return street;
  // Infinite Campus can give the second line as it stands on an envelope.
  if (CITY_STATE_ZIP.test(unit)) return `${street}, ${unit}`;
  const isNumbered = number !== '' && street.startsWith(`${number} `);
  const door = joined(
    ' ',
    isNumbered ? street : joined(' ', number, valueIn(row, columns.streetDirection), street),
    /^([a-z]|[a-z]?-?\d+-?[a-z]?)$/i.test(unit) ? `#${unit}` : unit,
  );
  return joined(
    ', ',
    door,
    valueIn(row, columns.city),
    joined(' ', valueIn(row, columns.state), zip),
  );
}
