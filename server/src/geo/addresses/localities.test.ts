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
