import type { AddressPoint } from '@porchlight/domain';
import type { AddressBook } from '../addresses/addressBook';
import { isRoad } from './drawings';
import type { Shape } from './readExtract';

const TOWN = /^(city|town|village)$/;
const PART_OF_TOWN = /^(borough|suburb|quarter|neighbourhood|hamlet|locality)$/;

export function addressOf({ tags, middle }: Shape): AddressPoint | null {
  const { 'addr:housenumber': number, 'addr:street': street } = tags;
  if (!number || !street) return null;
  const {
    'addr:unit': unit = '',
    'addr:city': city = '',
    'addr:state': state = '',
    'addr:postcode': zip = '',
  } = tags;
  return { number, street, unit, city, state, zip, ...middle };
}

/** The extract's address points. Its roads and places go into the book by name. */
export function* addressRows(shapes: Iterable<Shape>, book: AddressBook) {
  for (const shape of shapes) {
    const { name, place = '', 'tiger:zip_left': zip, 'tiger:county': county } = shape.tags;
    const isTown = TOWN.test(place);
    if (name && (isTown || PART_OF_TOWN.test(place))) book.notePlace(name, shape.middle, isTown);
    // A street with no houses on the map still exists, so it is no misspelling of another.
    if (name && isRoad(shape)) book.noteStreet(name);
    if (zip) book.noteZip(zip, shape.middle);
    if (county) book.noteCounty(county, shape.middle);
    const address = addressOf(shape);
    if (address) yield* book.rowsFor(address);
  }
}
