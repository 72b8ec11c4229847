import { expect, test } from 'vitest';
import { groupByHome, isSameHome } from '.';

test.each([
  ['12 Elm Street', '12 Elm St, Springfield, CA 95814'],
  ['12 Elm St', '12 Elm St Springfield CA 95814'],
  ['12 Elm St', '12 Elm St Springfield, California'],
  ['12 Elm St', '12 Elm St\nSpringfield, CA 95814, USA'],
  ['12 Elm St 95814', '12 Elm St, Springfield'],
  ['12 Elm St, CA 95814-1234', '12 Elm St, Springfield, CA 95814'],
  ['12 Elm St', '12 Elm St, North Highlands, CA'],
  ['12 Elm St', '12 Elm St, St. Louis, MO 63101'],
  ['12 Elm St', '12 Elm St, Omaha, NE'],
  ['12 Open Space Dr', '12 Open Space Drive'],
  ['12 Wood Lot Av', '12 Wood Lot Avenue'],
  ['12 Elm St', '12 Elm St, Sault Ste. Marie, MI'],
  ['12 Elm St', '12 Elm St, Miami, FL 33101'],
  ['12 Elm St #4B', '12 Elm Street, Apt. 4b, Springfield, CA 95814'],
  ['12 Elm St Rear', '12 Elm St, rear, Upper Darby, PA'],
  ['12 Elm St Apt 10204', '12 Elm St #10204, Springfield 95814'],
  ['12 Broadway', '12 Broadway Springfield 95814'],
])('%j is %j', (a, b) => {
  expect([isSameHome(a, b), isSameHome(b, a)]).toEqual([true, true]);
});

test.each([
  ['12 Elm St', '12 Elm St, Apt 4, Springfield'],
  ['12 Elm St', '12 Elm St, Unit AA'],
  ['12 Elm St', '12 Elm St, Ste B'],
  ['12 Trailer Ct', '12 Space Ct'],
  ['12 Park Rd', '12 Trailer Park Rd'],
  ['12 Center Blvd', '12 Space Center Blvd'],
  ['12 Elm St Bldg 4', '12 Elm St Apt 4'],
  ['12 Elm St', '12 Elm St, Trlr B, Springfield'],
  ['12 Elm St', '12 Elm St, Rm C'],
  ['12 Elm St', '12 Elm St B, Springfield'],
  ['12 Elm St', '12 Elm St, Rear, Springfield'],
  ['12 Elm St', '12 Elm St NE, Springfield'],
  ['12 Elm St', '12 Elm St Apt 10204'],
  ['12 Elm St', '12 Elm St, Second Floor'],
  ['12 Elm St #4', '12 Elm St #4 B'],
  ['12 Elm St, Springfield', '12 Elm St, Shelbyville'],
  ['12 Elm St 95814', '12 Elm St 95820'],
  ['12', '12 Elm St'],
  ['', ''],
  ['Unknown', 'unknown'],
  ['Homeless, Springfield, CA 95814', 'Homeless, Springfield, CA 95814'],
])('%j is not %j', (a, b) => {
  expect([isSameHome(a, b), isSameHome(b, a)]).toEqual([false, false]);
});

test.each([
  '# Apartment Apt. Unit Suite Ste Space Spc Sp Lot Trailer Trlr',
  'Building Bldg',
  'Floor Flr Fl',
  'Room Rm',
])('these lead in the same unit: %s', (words) => {
  for (const unit of ['4', 'B', 'B12']) {
    expect(groupByHome(words.split(' '), (word) => `14 Elm St ${word} ${unit}`)).toHaveLength(1);
  }
});

test('an address with no city joins only one city’s home', () => {
  const addresses = ['12 Elm St', '9 Oak Ave', '12 Elm St, Springfield', '12 Elm St, Shelbyville'];
  expect(groupByHome(addresses.keys(), (index) => addresses[index])).toEqual([[0, 2], [1], [3]]);
});
