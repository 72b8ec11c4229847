// One row of an address file. Counties give an address in parts, or whole, or both.
import { digitsIn, quoted, RowFault, valueIn } from '../files/cells';
import type { Row } from '../files/types';
import type { AddressColumns, AddressPart } from './addressColumns';
import type { AddressPoint, Point } from './types';

const BEFORE_NAME: AddressPart[] = ['preModifier', 'preDirection', 'preType', 'preSeparator'];
const AFTER_NAME: AddressPart[] = ['type', 'suffix', 'postDirection', 'postModifier'];
const NUMBER_AND_STREET = /^(\S*\d\S*(?: 1\/2)?)(?: (.+))?$/;
/** Only a comma or a ZIP code tells a state from the "St" or "NE" that ends a street. */
const STATE_AND_ZIP = /(?:[, ]+([a-z]{2}))?[, ]+(\d{5})(?:-\d{4})?$|, ?([a-z]{2})$/i;
const LIKE_A_UNIT = /[\d#]|\b[a-z]$|^(rear|front|upper|lower|bsmt)$/i;
const NO_CITY = /^(not stated|unincorporated)\b.*|^(city|town|village) of /i;
const WKT_POINT = /^(?:multi)?point[ z(]+(\S+) ([^\s)]+)/i;

const joined = (parts: string[]) => parts.filter(Boolean).join(' ');

function toDegrees(text = ''): number {
  const degrees = Number(text.normalize('NFKC').replace(',', '.').replace(/^[−–]/, '-'));
  if (!Number.isFinite(degrees)) throw new RowFault(`${quoted(text)} is not a coordinate.`);
  if (degrees === 0) throw new RowFault('The coordinates are missing.');
  return degrees;
}

function pointIn(row: Row, columns: AddressColumns): Point {
  const [, x, y] = WKT_POINT.exec(valueIn(row, columns.geometry)) ?? [];
  const lat = toDegrees(valueIn(row, columns.lat) || y);
  const lng = toDegrees(valueIn(row, columns.lng) || x);
  if (Math.max(Math.abs(lat), Math.abs(lng)) > 180) {
    throw new RowFault(
      `${lng}, ${lat} are projected coordinates, in feet or meters. Export the file again with longitude and latitude in WGS 84 (EPSG:4326).`,
    );
  }
  // Swapped, the eastern states would lie in Antarctica, and without the sign all would lie in Asia.
  if (lat > 90 || lat < -60) {
    throw new RowFault(
      `No home is at latitude ${lat}. The latitude and longitude headings may be swapped.`,
    );
  }
  if (lat > 24 && lng > 66 && lng < 125) {
    throw new RowFault(`The longitude ${lng} lacks its minus sign. Export the file again with it.`);
  }
  return { lat, lng };
}

/** The parts of "12 Elm St, Ashby, IL 61001". Without commas, only `knownCity` shows the street's end. */
function splitWhole(whole: string, knownCity: string) {
  const [ending = '', stateBeforeZip = '', zip = '', stateAlone = ''] =
    STATE_AND_ZIP.exec(whole) ?? [];
  const [door = '', ...rest] = whole.slice(0, whole.length - ending.length).split(/, ?/);
  const city = LIKE_A_UNIT.test(rest.at(-1) ?? '') ? '' : (rest.pop() ?? '');
  const endsInCity = !city && door.toLowerCase().endsWith(` ${knownCity.toLowerCase()}`);
  // With no city before it, the "St" of "12 Elm St 61001" is no state.
  const state = city || endsInCity ? stateBeforeZip || stateAlone : '';
  const line = endsInCity ? door.slice(0, -knownCity.length - 1) : door;
  const [, number = '', street = ''] =
    NUMBER_AND_STREET.exec(state ? line : joined([line, stateBeforeZip])) ?? [];
  return { number, street, unit: joined(rest), city, state, zip };
}

export function addressPointIn(row: Row, columns: AddressColumns): AddressPoint {
  if (row.fault) throw new RowFault(row.fault);
  const text = (part: AddressPart) => valueIn(row, columns[part]);
  const city = text('city').replace(NO_CITY, '');
  const whole = splitWhole(text('wholeAddress'), city);
  const digits = digitsIn(row, columns.number, 'house number');
  const number =
    text('wholeNumber') ||
    joined([text('numberPrefix'), digits, text('numberSuffix')]) ||
    whole.number;

  const name = text('name');
  const isNameWhole = name.split(' ').includes(text('type'), 1);
  const fromParts =
    name &&
    (isNameWhole ? name : joined([...BEFORE_NAME.map(text), name, ...AFTER_NAME.map(text)]));
  // The type and direction may be under headings that we do not know.
  const mayLackParts = !columns.type && !columns.suffix;
  const street = text('wholeStreet') || (mayLackParts && whole.street) || fromParts || whole.street;
  if (!number || !street) throw new RowFault('The house number or the street is missing.');
  return {
    number,
    street,
    unit: text('unit').replace(/^(\d+)\.0$/, '$1') || whole.unit,
    city: city || whole.city,
    state: text('state') || whole.state,
    zip: digitsIn(row, columns.zip, 'ZIP code') || whole.zip,
    ...pointIn(row, columns),
  };
}
