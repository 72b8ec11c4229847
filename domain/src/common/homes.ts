// Which addresses are one home. A roster gives the city, state and ZIP code where a coordinator
// types only the street, so one address may run on past the other, though never into a unit.
import { householdKey, UNIT_WORDS } from './household';
import { remembering } from './remembering';

const UNIT = String.raw`(?:#|\b(?:${UNIT_WORDS})\b)`;
const SIDE = String.raw`\b(?:[a-z]|[ns][ew]|north|south|(?:north|south)?(?:east|west)|front|rear|back|upper|lower|(?:up|down)(?:stairs)?|basement|bsmt|garage|ext)\b`;

const STATE_AND_ZIP = new RegExp(
  String.raw`(?:,\s*[a-z]{2})?[\s,]+(?<!${UNIT}\W*)(\d{5})(?:-?\d{4})?\W*(?:usa?)?$`,
  'i',
);
/** Whatever one of these reaches is not yet the city. */
const DOOR_PARTS = [
  String.raw`^.*\d\w*`,
  String.raw`^.*${UNIT}[\s.#]*\w*`,
  String.raw`^[^,]*${SIDE}`,
  String.raw`^[^,]*,\s*${SIDE}\W*?(?=,|$)`,
  String.raw`^\W*\w+\W+\w+`,
].map((part) => new RegExp(part, 'is'));

const NO_ADDRESS = /^(?:unknown|homeless|none|n ?a|tbd|confidential|no address)\b/;

const read = remembering((address: string) => {
  const ending = STATE_AND_ZIP.exec(address);
  const text = address.slice(0, ending?.index);
  const key = householdKey(text);
  return { text, key: NO_ADDRESS.test(key) ? '' : key, zip: ending?.[1] };
});

type Reading = ReturnType<typeof read>;

const addsOnlyCity = (longer: Reading, { key }: Reading) =>
  longer.key.startsWith(`${key} `) &&
  DOOR_PARTS.every((part) => householdKey(part.exec(longer.text)?.[0] ?? '').length <= key.length);

const agree = (a: Reading, b: Reading) =>
  a.key !== '' &&
  (!a.zip || !b.zip || a.zip === b.zip) &&
  (a.key === b.key || addsOnlyCity(a, b) || addsOnlyCity(b, a));

export const isSameHome = (a: string, b: string) => agree(read(a), read(b));

const NAMED_UNIT = new RegExp(String.raw`[\s,]*${UNIT}[\s.#]*[\w-]+`, 'gi');

export const withoutUnit = (address: string) => address.replace(NAMED_UNIT, '');

/** In order of first appearance. An address with no city never joins two cities' homes into one. */
export function groupByHome<Item>(items: Iterable<Item>, addressOf: (item: Item) => string) {
  const homes: [Item, ...Item[]][] = [];
  const byNumber = new Map<string | undefined, { readings: Reading[]; members: Item[] }[]>();
  for (const item of items) {
    const reading = read(addressOf(item));
    const [number] = reading.key.split(' ', 1);
    const candidates = byNumber.get(number) ?? [];
    const home = candidates.find(({ readings }) => readings.every((one) => agree(one, reading)));
    if (home) {
      home.readings.push(reading);
      home.members.push(item);
      continue;
    }
    const members: [Item] = [item];
    homes.push(members);
    if (number) byNumber.set(number, [...candidates, { readings: [reading], members }]);
  }
  return homes;
}
