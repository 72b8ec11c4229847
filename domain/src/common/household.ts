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
    space: '',
    spc: '',
    lot: '',
  }),
);

/** Equal for two spellings of one home, unit included. Empty when there is no address. */
export function householdKey(address: string): string {
  return foldText(address.replaceAll('.', ''))
    .split(' ')
    .map((word) => SHORT_FORMS.get(word) ?? word)
    .filter(Boolean)
    .join(' ');
}
