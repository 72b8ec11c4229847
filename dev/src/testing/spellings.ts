// Addresses as people type them, and near misses that must get no pin, for any map's houses.
import { boundsOf, cornersOf, groupBy, haversineMeters, householdKey } from '@porchlight/domain';
import type { AddressPoint, Point } from '@porchlight/domain';

export interface AddressCase {
  kind: string;
  text: string;
  truth: Point | null;
}

const SHORT = {
  Street: 'St',
  Avenue: 'Ave',
  Road: 'Rd',
  Drive: 'Dr',
  Lane: 'Ln',
  Place: 'Pl',
  Court: 'Ct',
  Boulevard: 'Blvd',
  North: 'N',
  South: 'S',
  East: 'E',
  West: 'W',
  Northeast: 'NE',
};
const TYPE = /\b(Street|Avenue|Road|Drive|Lane|Place|Court|Boulevard)\b/;
const DIRECTION = /\b(Northeast|North|South|East|West)\b/;
/** Steps through a list in a scattered order that is the same every time. */
const STRIDE = 7919;

const short = (street: string) => street.replace(/\w+/g, (word) => SHORT[word] ?? word);
const line = ({ number, street }) => `${number} ${short(street)}`;
const town = ({ city, state, zip }) => [city, `${state} ${zip}`.trim()].filter(Boolean).join(', ');
const full = (house) => `${line(house)}, ${town(house)}`;

const slip = (change: (pair: string) => string) => (house, turn: number) => {
  const name = house.street.split(' ').find((word) => /^[a-z]{5,}$/i.test(word) && !SHORT[word]);
  if (!name) return null;
  const at = turn % (name.length - 1);
  const typed = name.slice(0, at) + change(name.slice(at, at + 2)) + name.slice(at + 2);
  return full({ ...house, street: house.street.replace(name, typed) });
};

const SPELLINGS = {
  'written out': (house) => `${house.number} ${house.street}, ${town(house)}, USA`,
  'no commas': (house) => full(house).replaceAll(',', ' ').toUpperCase(),
  'no ZIP': (house) =>
    full({ ...house, zip: '' })
      .replaceAll(',', '')
      .toLowerCase(),
  'ZIP alone': (house) => `${line(house)} ${house.zip}`,
  'ZIP+4': (house) => house.zip.length === 5 && `${full(house)}-0417`,
  'street alone': line,
  periods: (house) =>
    full(house)
      .replace(/\bNE\b/, 'N.E.')
      .replace(/\b(St|Ave|Rd|Dr|N|S|W)\b(?!\.)/g, '$1.'),
  'no ordinal': (house) =>
    /\d\w\w /.test(house.street) && full(house).replace(/(\d)(st|nd|rd|th)\b/, '$1'),
  unit: (house, turn) =>
    `${line(house)}${[' #4', ', Apt. 12-C', ' Unit 7', ' 2nd Floor', ' Spc 31', ' 3B'][turn % 6]}, ${town(house)}`,
  'unit first': (house) => `Apt 9, ${full(house)}`,
  'care of': (house) => `c/o Ana Ruiz ${full(house)}`,
  'two lines': (house) => ` ${line(house)}\n${town(house)} `,
  'letter dropped': slip((pair) => pair[0]),
  'letter doubled': slip((pair) => pair + pair[1]),
  'letters swapped': slip((pair) => pair[1] + pair[0]),
  'wrong letter': slip((pair) => `${pair[0]}q`),
};

const NEAR_MISSES = {
  'next number': ({ number }) => ({
    number: number.replace(/\d+(?=\D*$)/, (last) => `${+last + 2}`),
  }),
  'lettered number': ({ number }) => ({ number: `${number}R` }),
  'other type': ({ street }) => ({ street: street.replace(TYPE, 'Terrace') }),
  'other direction': ({ street }) => ({ street: street.replace(DIRECTION, 'Southwest') }),
  'added direction': ({ street }) => ({ street: `${street} Northeast` }),
  'next street': ({ street }) => ({ street: street.replace(/\d+/, (count) => `${+count + 100}`) }),
  'other town': () => ({ city: 'Springfield', state: 'IL', zip: '62704' }),
  'other town, no ZIP': () => ({ city: 'Springfield', state: '', zip: '' }),
};

const doorKey = ({ number, street }) => householdKey(`${number} ${street}`).replace(/\b0+| /g, '');

/** Each kind of case for `count` of the houses. An address that lies in two places is left out. */
export function addressCases(houses: AddressPoint[], count: number): AddressCase[] {
  const doors = groupBy(houses, doorKey);
  const plain = [...doors.values()].filter(
    (same) => haversineMeters(...cornersOf(boundsOf(same))) < 50,
  );
  return Array.from({ length: count }, (_, turn) => {
    const [house] = plain[(turn * STRIDE) % plain.length];
    const real = Object.entries(SPELLINGS).map(([kind, spell]) => ({
      kind,
      text: spell(house, turn),
      truth: house,
    }));
    const missing = Object.entries(NEAR_MISSES).map(([kind, change]) => {
      const other = { ...house, ...change(house) };
      const exists = other.city === house.city && doors.has(doorKey(other));
      return { kind, text: !exists && full(other), truth: null };
    });
    return [...real, ...missing].filter(({ text }) => text);
  }).flat();
}

/** The cases that found no pin though they should, and those that found a wrong one. */
export function judgePins(cases: AddressCase[], pins: (Point | null)[]) {
  return {
    missed: cases.filter(({ truth }, index) => truth && !pins[index]),
    wrong: cases.filter(
      ({ truth }, index) => pins[index] && !(truth && haversineMeters(truth, pins[index]) <= 60),
    ),
  };
}
