import { expect, test } from 'vitest';
import { AddressBook } from './addressBook';
import { Localities } from './localities';

const NOWHERE = { city: '', state: '', zip: '' };

test.each([
  [{ city: 'ashby' }, true],
  [{ city: 'ashby', zip: '61001' }, true],
  [{ city: 'burton' }, false],
  [{ city: 'burton', zip: '61050' }, false],
  [{ zip: '61099' }, false],
])('a farm 10 miles from Ashby and 60 from Burton lies in %j: %s', (typed, expected) => {
  const book = new AddressBook({ districtId: '', id: '' });
  book.notePlace('Ashby', { lat: 40.15, lng: -90 }, true);
  book.noteZip('61001', { lat: 40.15, lng: -90 });
  book.notePlace('Burton', { lat: 40.9, lng: -90 }, true);
  const farm = { ...NOWHERE, number: '1', street: 'Main St', unit: '', lat: 40, lng: -90 };
  const [point] = book.rowsFor(farm);
  const localities = new Localities();
  localities.add(book.names);
  expect(localities.holds({ ...NOWHERE, ...typed }, point)).toBe(expected);
});

test.each([
  ['hollis', 40, true],
  ['queens', 40, true],
  ['brooklyn', 40, false],
  ['nassau', 40, false],
  ['mineola', 40.1, true],
  ['nassau', 40.1, false],
])('"%s" names the place of a house at latitude %d: %s', (city, lat, expected) => {
  const book = new AddressBook({ districtId: '', id: '' });
  const house = { ...NOWHERE, number: '1', street: 'Main St', unit: '', lat, lng: -90 };
  book.notePlace('Hollis', { lat: 40.02, lng: -90 }, false);
  book.noteCounty('Queens, NY', { lat: 40, lng: -90 });
  book.notePlace('Mineola', { lat: 40.12, lng: -90 }, true);
  book.noteCounty('Nassau, NY', { lat: 40.1, lng: -90 });
  book.rowsFor({ ...house, number: '2', city: 'Brooklyn', lat: 40 });
  const [point] = book.rowsFor(house);
  const localities = new Localities();
  localities.add(book.names);
  expect(localities.holds({ ...NOWHERE, city }, point)).toBe(expected);
});
