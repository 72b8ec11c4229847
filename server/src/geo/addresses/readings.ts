// Shape alone cannot tell where a street ends and a city begins, or whether "NE" is Nebraska. So
// every way to divide the words is tried against the names that the district really has.
import { addressParts } from './addressParts';
import type { Gazetteer } from './gazetteer';
import type { Localities, Locality } from './localities';
import {
  hasDigit,
  houseNumberKey,
  isDirection,
  isStreetType,
  keyOf,
  stateCode,
  streetKey,
} from './words';
import type { Word } from './words';

const MAX_STREET_WORDS = 8;
/** "12 B", "12 1/2", "88 49" or "W204 N11498". */
const NUMBER_ENDING = /^([a-z]\d*|\d\/\d|\d{2,3}[a-z]?)$/;
const PART_OF_HOUSE =
  /^(apt|unit|#|bsmt|basement|rear|front|frnt|back|upper|uppr|lower|lowr|upstairs|downstairs|ph|left|right|side|door|level|garage|pvt|private|house)$/;
const PLACE_PREFIX = /^(upper|lower)$/;
/** After these, a number or a letter names the road. */
const NUMBERED_ROAD = /\b(rd|hwy)( \d+)?$/;
const BRANCH_OF_ROAD = /^(business|bus|alternate|alt)$/;

export interface Reading extends Locality {
  /** As on an address point. */
  key: string;
  unit: string;
}

interface Division {
  number: string;
  street: Word[];
  rest: Word[];
}

export const pointKey = (number: string, street: string) => `${number}|${street}`;

const mayEndStreet = (word: Word) =>
  isStreetType(word) || isDirection(word) || hasDigit(word) || BRANCH_OF_ROAD.test(word.spelled);

/** In "45th Ave, N.E." it does. In "Main St, West Burton" the direction begins the city. */
const endsStreetAfterComma = (word: Word, next?: Word) =>
  isDirection(word) && (word.standard.length === 2 || next?.part !== word.part);

function divisions(words: Word[]): Division[] {
  const numberLengths = NUMBER_ENDING.test(words[1]?.spelled ?? '') ? [1, 2] : [1];
  return numberLengths.flatMap((start) => {
    const number = houseNumberKey(words.slice(0, start));
    return words
      .slice(start, start + MAX_STREET_WORDS)
      .filter(
        (word, at) =>
          word.part === words[start]?.part || endsStreetAfterComma(word, words[start + at + 1]),
      )
      .map((last) => words.indexOf(last) + 1)
      .map((end) => ({ number, street: words.slice(start, end), rest: words.slice(end) }));
  });
}

/** As in "12 Elm St 3B" or "12 Elm St rear". */
function isBareUnit(word: Word, street: Word[]): boolean {
  if (PART_OF_HOUSE.test(word.spelled) || /^\d+[a-z]$/.test(word.spelled)) return true;
  const namesRoad = word.part === street.at(-1)?.part && NUMBERED_ROAD.test(keyOf(street));
  return /^[a-z]?\d{0,4}$/.test(word.spelled) && !isDirection(word) && !namesRoad;
}

function splitState(words: Word[], localities: Localities): [before: Word[], state: string] {
  const at = words.findIndex((_, from) => stateCode(keyOf(words.slice(from))));
  // Port Washington is in no state of that name.
  if (at < 0 || localities.hasCity(keyOf(words))) return [words, ''];
  return [words.slice(0, at), stateCode(keyOf(words.slice(at)))];
}

function withoutBareUnit({ street, rest }: Division, localities: Localities): Word[] {
  const place = rest.find((word) => !isBareUnit(word, street));
  if (!place) return [];
  // Upper Darby is not upstairs in Darby.
  const beginsPlace = (word: Word, at: number) =>
    word === place ||
    localities.hasCity(keyOf(splitState(rest.slice(at), localities)[0])) ||
    (PLACE_PREFIX.test(word.spelled) && word.part === place.part && word.part !== street[0]?.part);
  return rest.slice(rest.findIndex(beginsPlace));
}

/** The city and state after the street, or null if those words may be more of the street. */
function localityAfter(division: Division, { localities }: Gazetteer) {
  const { street } = division;
  const place = withoutBareUnit(division, localities);
  const [streetEnd, first] = [street.at(-1), place[0]];
  if (!streetEnd || !first) return { city: '', state: '' };

  const [rest, state] = splitState(place, localities);
  // A building's name may stand between the street and the city, if commas set it apart.
  const isSetApart = first.part !== streetEnd.part;
  const city = isSetApart ? rest.filter(({ part }) => part === rest.at(-1)?.part) : rest;
  if (isDirection(first) && first !== city[0]) return null;
  const known = localities.cityMeantBy(keyOf(city));
  const isStreetWhole =
    street.length > 1 &&
    mayEndStreet(streetEnd) &&
    [first, ...city].every((word) => word.part === first.part && !mayEndStreet(word));
  return known || isSetApart || isStreetWhole ? { city: known ?? keyOf(city), state } : null;
}

/** The houses that the text may mean. Usually there is one. */
export function readingsOf(text: string, gazetteer: Gazetteer): Reading[] {
  const { streets, hyphenatedStreets } = gazetteer;
  const { words, unit, zip } = addressParts(text);

  function read(division: Division, street: string | undefined): Reading[] {
    const locality = street && localityAfter(division, gazetteer);
    if (!street || !locality) return [];
    const { number } = division;
    const numbers = new Set([number]);
    // "12 Elm St Apt B" may be on the map as 12B, and 8849 as 88-49.
    if (/^[a-z]$/.test(unit)) numbers.add(number + unit);
    if (hyphenatedStreets.has(street)) {
      numbers.add(houseNumberKey([{ spelled: number.replace(/^(\d+)(\d\d[a-z]?)$/, '$1-$2') }]));
    }
    return Array.from(numbers, (one) => ({ key: pointKey(one, street), unit, zip, ...locality }));
  }

  const all = divisions(words);
  const exists = ({ street }: Division) => streets.has(streetKey(street));
  const asTyped = all
    .filter(exists)
    .flatMap((division) => read(division, streetKey(division.street)));
  if (asTyped.length > 0) return asTyped;
  return all
    .filter((division) => !exists(division))
    .flatMap((division) => read(division, streets.meantBy(division.street)));
}
