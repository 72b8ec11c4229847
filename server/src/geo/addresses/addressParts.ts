// The parts of an address that can be told by their shape alone.
import { UNIT_WORDS } from '@porchlight/domain';
import { ORDINAL, wordsOf, type Word } from './words';

const COUNTRY = /[,\s](u\.?s\.?a?\.?|united states( of america)?)[.,\s]*$/i;
/** A spreadsheet drops the zero that ZIP codes start with in these states. */
const SHORT_ZIP = /\b(ct|ma|me|nh|nj|ri|vt),? (\d{4})\W*$/i;
const NUMBER_SIGN = /^(#|no\.?) ?(?=\d+ [a-z])/i;
/** Of two words at most, or it might swallow the city. */
const CARE_OF = /\bc\/o( [^\s,\d]+){1,2}(?=,|$)/i;

const UNIT_MARK = String.raw`(?:#|\b(?:${UNIT_WORDS}|fl|(?:p\.? ?o\.? ?)?box|pmb)(?![a-z]))`;
const UNIT_NAME = String.raw`(?:no\b\.?\s*)?([a-z]{0,2}-?\d+(?:-?[a-z\d]+| [a-d]\b)?|[a-z])\b`;
/** "Apt 3B", "Unit #A-1" or "2nd floor". "Box Canyon Road" and "Miami FL" hold none. */
const UNIT = new RegExp(
  String.raw`${UNIT_MARK}[\s.:#]*${UNIT_NAME}|\b(?:(\d)(?:st|nd|rd|th)?|first|second|third|ground|top) ?(?:fl|flr|floor)\b`,
  'gi',
);
/** It comes last, but for a unit or a remark in parentheses. */
const ZIP = new RegExp(
  String.raw`(?<!^|\d)(\d{5})([ -]*\d{4})?(?=\W*$|[\s,]*(?:\(|${UNIT_MARK}[\s.:#]*${UNIT_NAME}))`,
  'i',
);
/** Words that lead in something other than the house: "c/o Ana Ruiz". */
const PREAMBLE = /^(c\/o|care|attn)$/;

export interface AddressParts {
  /** From the house number on, without the unit and the ZIP code. */
  words: Word[];
  unit: string;
  zip: string;
}

export const zipKey = (text: string) =>
  /^\d{3,5}(?=$|[ ;:-]|\d{4}$)/.exec(text)?.[0].padStart(5, '0') ?? '';

export const unitKey = (text: string) =>
  text.replace(UNIT, '$1$2').replace(/\W/g, '').toLowerCase();

export const unitIn = (text: string) => unitKey(text.match(UNIT)?.at(-1) ?? '');

/** Maps and county files sometimes put a unit or a city after the street's name. */
export const streetAlone = (name: string) =>
  name
    .replace(UNIT, '')
    .replace(/[,;].*/, '')
    .trim();

export function addressParts(written: string): AddressParts {
  const text = written
    .trim()
    .replace(NUMBER_SIGN, '')
    .replace(CARE_OF, '')
    .replace(COUNTRY, '')
    .replace(SHORT_ZIP, '$1 0$2');
  const beforeZip = text.replace(ZIP, '');
  const words = wordsOf(beforeZip.replace(UNIT, ' ').replace(/[()]/g, ','));
  const start = words.findIndex(({ spelled }) => /\d/.test(spelled) && !ORDINAL.test(spelled));
  // The 8 of "Highway 8 West" is no house number.
  const leader = words.find(({ part }) => part === words[start]?.part);
  const hasNumber = leader && (leader === words[start] || PREAMBLE.test(leader.spelled));
  return {
    words: hasNumber ? words.slice(start) : [],
    unit: unitIn(beforeZip),
    zip: ZIP.exec(text)?.[1] ?? '',
  };
}
