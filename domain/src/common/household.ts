import { foldText } from './text';

export const SHORT_DIRECTIONS = {
  north: 'n',
  south: 's',
  east: 'e',
  west: 'w',
  northeast: 'ne',
  northwest: 'nw',
  southeast: 'se',
  southwest: 'sw',
};

/** A pattern for the words that lead in a unit's name. "Sault Ste. Marie" holds none. */
export const UNIT_WORDS = String.raw`apartment|apt|unit|suite|ste(?!\W*[a-z]{3})|space|spc?|lot|trailer|trlr|building|bldg|floor|flr|room|rm`;

const SHORT_FORMS = new Map(
  Object.entries({
    street: 'st',
    avenue: 'ave',
    av: 'ave',
    road: 'rd',
    drive: 'dr',
    lane: 'ln',
    court: 'ct',
    place: 'pl',
    boulevard: 'blvd',
    circle: 'cir',
    terrace: 'ter',
    parkway: 'pkwy',
    highway: 'hwy',
    trail: 'trl',
    square: 'sq',
    ...SHORT_DIRECTIONS,
    apartment: '',
    apt: '',
    unit: '',
    suite: '',
    ste: '',
    building: 'bldg',
    floor: 'fl',
    flr: 'fl',
    room: 'rm',
  }),
);

// Streets bear these names too, so they go only before a unit's number or letter.
const LOT_WORD =
  /\b(?:trailer|trlr|space|spc?|lot) (?!(?:st|rd|dr|ln|ct|pl|sq)\b)(?=\w*\d|\w\w?\b)/g;

/** Equal for two spellings of one home, unit included. Empty when there is no address. */
export function householdKey(address: string): string {
  return foldText(address.replaceAll('.', ''))
    .split(' ')
    .map((word) => SHORT_FORMS.get(word) ?? word)
    .filter(Boolean)
    .join(' ')
    .replace(LOT_WORD, '');
}
