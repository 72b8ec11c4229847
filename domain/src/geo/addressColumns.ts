// The headings of OpenAddresses, the National Address Database and county exports, likeliest first.
import { columnsOf, spellings } from '../files/columns';
import type { Column, Row } from '../files/types';

const HEADINGS = {
  lat: spellings('latitude, lat, y, point y, y coord, y coordinate'),
  lng: spellings('longitude, lon, lng, long, x, point x, x coord, x coordinate'),
  geometry: spellings('the geom, geometry, geom, wkt'),
  wholeNumber: spellings('addno full'),
  numberPrefix: spellings('addnum pre'),
  number: spellings(
    `number, add number, addnum, address number, addr number, addrnum, house number, housenum,
     addr housenumber, street number, st number, stnum, addr hn, h no`,
  ),
  numberSuffix: spellings(
    `addnum suf, addrnumsuf, address number suffix, house number suffix, house suffix, hno suffix,
     number suffix, num suffix, num suf, fraction`,
  ),
  wholeStreet: spellings(
    'stnam full, full street name, full street, full stree, street full, full name',
  ),
  preModifier: spellings('st premod, stn premod'),
  preDirection: spellings(
    `st predir, stn predir, street predir, predir, pre direction, predirectional, prefix dir, prefix direction,
     prefix, st prefix, street prefix, st dir, street dir, street direction, dir, direction, addr pd`,
  ),
  preType: spellings('st pretyp, stn pretyp, pretype, prefix type, addr pt'),
  preSeparator: spellings('st presep, stn presep'),
  name: spellings(
    'street name, st name, str name, road name, rd name, street, addr street, addr sn',
  ),
  type: spellings(
    `st postyp, stn postyp, street type, st type, str type, road type, post type, suffix type,
     rd type, suf type, addr st`,
  ),
  // The street's type, or its direction, or the end of the house number.
  suffix: spellings('street suffix, st suffix, str suffix, suffix'),
  postDirection: spellings(
    `st posdir, stn posdir, postdir, post direction, postdirectional, sufdir, suffix dir,
     suffix direction, street postdir, st postdir, quadrant, addr sd`,
  ),
  postModifier: spellings('st posmod, stn posmod'),
  wholeAddress: spellings(
    'street address, address, full address, full addr, addr full, site address, situs address',
  ),
  unit: spellings('unit, unit number, unit id, unit name, apt, apartment'),
  city: spellings(
    `post city, post comm, post comm 1, postal city, city, city name, ctyname, site city,
     situs city, town, municipality, inc muni`,
  ),
  state: spellings('state, region'),
  zip: spellings('zip code, zip, zip5, postcode, postal code, site zip, situs zip'),
};

export type AddressPart = keyof typeof HEADINGS;
export type AddressColumns = Partial<Record<AddressPart, Column>>;

export const ADDRESS_HEADINGS = Object.values(HEADINGS).flat();

export function addressColumns(header: Row): AddressColumns {
  const columns = columnsOf(header);
  const under = (headings: string[]) =>
    headings.flatMap((heading) => columns.filter(({ key }) => key === heading))[0];
  const { suffix, ...found }: AddressColumns = Object.fromEntries(
    Object.entries(HEADINGS).map(([part, headings]) => [part, under(headings)]),
  );
  const endsNumber = found.number && suffix?.index === found.number.index + 1;
  return endsNumber ? { ...found, numberSuffix: suffix } : { ...found, suffix };
}
