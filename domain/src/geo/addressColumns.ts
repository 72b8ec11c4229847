// The headings of OpenAddresses, the National Address Database and county exports, likeliest first.
import { columnsOf, spellings } from '../files/columns';
import type { Column, Row } from '../files/types';

const HEADINGS = {
  lat: spellings('latitude, lat, y, point y, y coord, y coordinate'),
  lng: spellings('longitude, lon, lng, long, x, point x, x coord, x coordinate'),
  wholeNumber: spellings('addno full'),
  numberPrefix: spellings('addnum pre'),
  number: spellings(
    `number, add number, addnum, address number, addr number, addrnum, house number, housenum,
     addr housenumber, street number, st number, stnum, addr hn`,
  ),
  numberSuffix: spellings('addnum suf, addrnumsuf, number suffix, num suffix, num suf, fraction'),
  wholeStreet: spellings('stnam full, full street name, full street, street full, full name'),
  preModifier: spellings('st premod, stn premod'),
  preDirection: spellings(
    `st predir, stn predir, predir, pre direction, predirectional, prefix dir, prefix direction,
     prefix, st prefix, street prefix, st dir, street dir, street direction, dir, direction, addr pd`,
  ),
  preType: spellings('st pretyp, stn pretyp, pretype, prefix type, addr pt'),
  preSeparator: spellings('st presep, stn presep'),
  name: spellings('street, street name, st name, str name, road name, addr street, addr sn'),
  type: spellings(
    `st postyp, stn postyp, street type, st type, str type, road type, post type, suffix type,
     street suffix, st suffix, suffix, addr st`,
  ),
  postDirection: spellings(
    `st posdir, stn posdir, postdir, post direction, postdirectional, sufdir, suffix dir,
     suffix direction, addr sd`,
  ),
  postModifier: spellings('st posmod, stn posmod'),
  wholeAddress: spellings(
    'street address, address, full address, full addr, addr full, site address, situs address',
  ),
  unit: spellings('unit, unit number, unit id, apt, apartment'),
  city: spellings(
    'post city, post comm, postal city, city, city name, ctyname, town, municipality',
  ),
  state: spellings('state, region'),
  zip: spellings('zip code, zip, zip5, postcode, postal code'),
};

export type AddressPart = keyof typeof HEADINGS;
export type AddressColumns = Partial<Record<AddressPart, Column>>;

export const ADDRESS_HEADINGS = Object.values(HEADINGS).flat();

export function addressColumns(header: Row): AddressColumns {
  const columns = columnsOf(header);
  const under = (headings: string[]) =>
    headings.flatMap((heading) => columns.filter(({ key }) => key === heading))[0];
  return Object.fromEntries(
    Object.entries(HEADINGS).map(([part, headings]) => [part, under(headings)]),
  );
}
