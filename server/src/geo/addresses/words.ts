// The map's names and people's typing go through the same steps, so they compare as plain text.
import { SHORT_DIRECTIONS } from '@porchlight/domain';
import { distance } from 'fastest-levenshtein';
import { states } from 'states-us';
import streetTypes from 'street-types';

export interface Word {
  spelled: string;
  /** The same for "Avenue" and "Ave", or for "Fifth" and "5th". */
  standard: string;
  /** Which comma-separated part of the text it is in. */
  part: number;
}

const STREET_TYPES = new Map(
  streetTypes.flatMap(({ suffix, abbrs, standardAbbr }) => {
    const [standard = '', ...others] = [standardAbbr, suffix, ...abbrs].map((word) =>
      word.trim().toLowerCase(),
    );
    return [standard, ...others].map((spelling) => [spelling, standard] as const);
  }),
);
const ORDINALS = (
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth ' +
  'thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth'
).split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const COMPOUND_ORDINAL = new RegExp(
  `(${TENS.join('|')})[ -]?(${ORDINALS.slice(0, 9).join('|')})`,
  'g',
);
const STANDARD_FORMS = new Map([
  ...STREET_TYPES,
  ...Object.entries({ ...SHORT_DIRECTIONS, no: 'n', so: 's' }),
  ...Object.entries({ saint: 'st', doctor: 'dr', junior: 'jr' }),
  ...ORDINALS.map((word, index) => [word, String(index + 1)] as const),
  ...TENS.map((word, index) => [word.replace(/y$/, 'ieth'), `${index + 2}0`] as const),
]);

/** "NC 54" or "IL Route 29" as the street. "NE 45" is no highway of Nebraska. */
const STATE_HIGHWAY = new RegExp(
  String.raw`(?<=^(\d\S* )?)(?!ne)(${states.map(({ abbreviation }) => abbreviation).join('|')})[ -](highway )?(?=\d{1,4}[a-z]?\b)`,
  'i',
);

/** Phrases that are written in several ways. */
const PHRASES: [RegExp, string][] = [
  [/\b(c\.?r|co\.? (rd|road))\b[. -]*(?=\d)/g, 'county road '],
  [/\bco\.? (?=hwy|highway|route|rte)/g, 'county '],
  [/\b(f\.?m|farm[ -]to[ -]market)\b[. -]*((rd|road)[. ]+)?(?=\d)/g, 'fm road '],
  [/\b((u\.? ?s\.?|state) )?(highway|hwy|route|rte?)[. -]*(?=\d)/g, 'highway '],
  [/\b(u\.?s|s\.?r)[. -]+(?=\d)/g, 'highway '],
  [STATE_HIGHWAY, 'highway '],
  [/\btwp\b/g, 'township'],
  [/\bmlk\b/g, 'martin luther king'],
  [/\bmc +/g, 'mc'],
  [/&/g, ' and '],
  // "N.Y." at the end, "50 th", "50thSt" and "109Ave".
  [/\b([a-z])\. ?([a-z])\W*$/, '$1$2'],
  [/(\d) (nd|th)\b(?= [a-z])/g, '$1$2'],
  [/\d(st|nd|rd|th)(?=st|ave|pl|rd|dr)|\d(?=[a-z]{3})/g, '$& '],
];

export const ORDINAL = /^0*(\d+)(st|nd|rd|th)$/;

export const isDirection = ({ standard }: Word) => /^([ns][ew]?|[ew])$/.test(standard);
export const isStreetType = ({ standard }: Word) => STREET_TYPES.has(standard);
export const hasDigit = ({ standard }: Word) => /\d/.test(standard);
export const keyOf = (words: Word[]) => words.map(({ standard }) => standard).join(' ');

/** In "E Street" or "Avenue North" the direction is the name, and a town may have both spellings. */
export function streetKey(words: Word[]): string {
  const others = words.filter((word) => !isDirection(word));
  if (!/^(st|ave)$/.test(keyOf(others))) return keyOf(words);
  const name = words[words.findIndex((word) => !isDirection(word)) - 1] ?? words[1];
  return words.map((word) => (word === name ? word.spelled : word.standard)).join(' ');
}

function spellingsIn(text: string): string[] {
  const plain = text
    .replace(/[¼½¾]/g, ' $&')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’`]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[-\s](\d)[/⁄](\d)\b/g, ' $1/$2')
    .replace(/^(\d+) - (\d\d\b)/, '$1-$2')
    .replace(
      /\b(n|s|north|south)[. -]+(e|w|east|west)\b/g,
      (_, first, second) => first[0] + second[0],
    )
    .replace(
      COMPOUND_ORDINAL,
      (_, tens, ones) => `${TENS.indexOf(tens) + 2}${ORDINALS.indexOf(ones) + 1}th`,
    );
  const uniform = PHRASES.reduce((sofar, [phrase, form]) => sofar.replace(phrase, form), plain);
  return uniform.match(/c\/o\b|\d\/\d|\d+-\d+[a-z]?\b|[\p{L}\d]+|[#,;\n]/gu) ?? [];
}

export function wordsOf(text: string): Word[] {
  const words: Word[] = [];
  let part = 0;
  for (const spelled of spellingsIn(text)) {
    if (',;\n'.includes(spelled)) part++;
    else
      words.push({
        spelled,
        standard: STANDARD_FORMS.get(spelled) ?? spelled.replace(ORDINAL, '$1'),
        part,
      });
  }
  return words;
}

export const nameKey = (name: string) => keyOf(wordsOf(name));

const STATE_CODES = new Map(
  states.flatMap(({ name, abbreviation }) =>
    [name, abbreviation].map((spelling) => [nameKey(spelling), abbreviation] as const),
  ),
);

export const stateCode = (key: string) => STATE_CODES.get(key) ?? '';

/** The same for "12 A" and "12-a", or for "88-09" and "88-9". */
export function houseNumberKey(words: Pick<Word, 'spelled'>[]): string {
  return words
    .map(({ spelled }) => spelled)
    .join('-')
    .replace(/(^|-)0+(?=\d)/g, '$1')
    .replace(/-(?=[a-z])|(?<=[a-z])-/g, '');
}

function hasSwappedPair(typed: string, meant: string): boolean {
  const at = [...typed].findIndex((letter, index) => letter !== meant[index]);
  return `${typed.slice(0, at)}${typed[at + 1]}${typed[at]}${typed.slice(at + 2)}` === meant;
}

/** How many slips of the finger turn one word into the other. Infinity if it is another word. */
export function typingErrors(typed: string, meant: string): number {
  if (typed === meant) return 0;
  if (meant.length < 4 || Math.abs(typed.length - meant.length) > 2) return Infinity;
  const edits = distance(typed, meant);
  if (edits === 2 && hasSwappedPair(typed, meant)) return 1;
  // Short names are too close to each other: Pine and Pike, Elm and Helm.
  if (meant.length === 4 && (typed.length === 4 || typed[0] !== meant[0])) return Infinity;
  // Another first letter makes another name: March and Larch.
  if (typed[0] !== meant[0] && typed !== meant.slice(1)) return Infinity;
  if (edits === 1) return 1;
  // So do two changes that bring in a new letter: Glenwood and Greenwood.
  const isJumbled = [...typed].every((letter) => meant.includes(letter));
  return edits === 2 && meant.length >= 9 && isJumbled ? 2 : Infinity;
}
