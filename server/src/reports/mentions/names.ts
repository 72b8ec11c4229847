// A note about one child often speaks of a sister or a friend. A printout must not pass that on,
// and an erased child's name must not live on in it.
import { foldText, studentName, unique, type Student } from '@porchlight/domain';
import { isEverydayWord, readsAsAdult, tellsOfSibling, type Use } from './otherMeanings';
import type { Edit } from './typedText';

const ERASED_NAME = '[erased]';
export const LEFT_OUT = '[left out: about another student]';

type Named = Pick<Student, 'firstName' | 'lastName' | 'studentNumber'>;
type WithFamily = Named & Pick<Student, 'guardianName' | 'contacts'>;

/** A child's first name with as much of the rest as is beside it, or their student number. */
interface Mention extends Use {
  /** A first and last name, or a long number: it means this child outside their family too. */
  isCertain: boolean;
}

interface Run {
  start: number;
  end: number;
  isCertain: boolean;
}

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
// An initial, or a small word of "María de la Luz".
const PARTICLES = '([a-z]|de|del|la|los)';
const PARTICLE = new RegExp(`^${PARTICLES}$`);
// Long enough to be no age or room, and not the year in a number such as 2024-0153.
const TELLING_NUMBER = /^(?!20\d\d$)(?=.*\d).{4,}$/;
// No house number or ZIP code is as long.
const CERTAIN_NUMBER_LENGTH = 6;
// Intl.Segmenter starts a sentence only at a capital, which hurried notes often lack.
const SENTENCE = /(\d\.\d|\b(mrs?|ms|dr|st|[ap]\.m)\.|[^.!?\n])*[.!?\s]*/gi;
// The last name of "Ruiz, Ana" or "Trần Lan", but not of "Mrs. Ruiz, Ana's mother".
const LEADING_WORD = /(?<![\p{L}\p{M}]|(\p{Lu}[\p{L}\p{M}]*|\bM(rs?|s)\.) )[\p{L}\p{M}]+(?=,? $)/u;

const wordsOf = (text: string) => (text.match(WORD) ?? []).map(foldText);

/** Its words, with O'Brien both as one and as two. */
export const spellingsIn = (text: string) =>
  unique([...wordsOf(text), ...wordsOf(text.replace(/['’](?!s\b)/g, ''))]);

const numbersOf = ({ studentNumber }: Named) =>
  wordsOf(studentNumber).filter((word) => TELLING_NUMBER.test(word));

export const adultsOf = ({ guardianName, contacts }: WithFamily) => [
  guardianName,
  ...contacts.map(({ name }) => name),
];

export const namesOnRecord = (one: WithFamily) => [
  studentName(one),
  one.studentNumber,
  ...adultsOf(one),
];

const isPartOf = (names: string[], typed: string) =>
  names.map(spellingsIn).some((name) => wordsOf(typed).every((word) => name.includes(word)));

/** "Luis Jr." is never the father. */
const fitsOneOf = (names: string[], { word, after }: Use) =>
  !/^,? (jr|junior)\b/i.test(after) && isPartOf(names, word);

function mentionsOf(child: Named, text: string): Mention[] {
  const [given, surnames] = [spellingsIn(child.firstName), spellingsIn(child.lastName)];
  const numbers = numbersOf(child);
  const runs: Run[] = [];
  let run: Run | undefined;
  let lastEnd = 0;
  for (const { 0: typed, index: start } of text.matchAll(WORD)) {
    const [word, end] = [foldText(typed), start + typed.length];
    const isSurname = surnames.includes(word);
    const isJoined = /^[ '’-]$/.test(text.slice(lastEnd, start));
    lastEnd = end;
    if (!isJoined || !(isSurname || given.includes(word))) run = undefined;
    if (PARTICLE.test(word)) continue;
    if (run) Object.assign(run, { end, isCertain: run.isCertain || isSurname });
    else if (numbers.includes(word)) {
      runs.push({ start, end, isCertain: word.length >= CERTAIN_NUMBER_LENGTH });
    } else if (given.includes(word)) {
      const use = { before: text.slice(0, start), word: typed, after: text.slice(end) };
      const leading = isEverydayWord(use) ? null : LEADING_WORD.exec(use.before);
      const isCertain =
        leading !== null &&
        surnames.includes(foldText(leading[0])) &&
        leading.index >= (runs.at(-1)?.end ?? 0);
      run = { start: isCertain ? leading.index : start, end, isCertain };
      runs.push(run);
    }
  }
  return runs
    .map(({ start, end, isCertain }) => ({
      before: text.slice(0, start),
      word: text.slice(start, end),
      after: text.slice(end),
      isCertain,
    }))
    .filter((mention) => !isEverydayWord(mention));
}

function withoutName(child: Named, meansChild: (mention: Mention) => boolean): Edit {
  const erase = (text: string, { before, word }: Mention) =>
    before + ERASED_NAME + text.slice(before.length + word.length);
  return (text) => mentionsOf(child, text).filter(meansChild).reduceRight(erase, text);
}

/** "He has asthma" follows the last name given, so a gap lasts until the student's own is used. */
export function leavingOut(others: Named[], student: WithFamily): Edit {
  const meansOther = (mention: Mention) =>
    !isPartOf([studentName(student), student.studentNumber], mention.word) &&
    !(fitsOneOf(adultsOf(student), mention) && readsAsAdult(mention));
  const markOthers = others.map((other) => withoutName(other, meansOther));
  return (text) => {
    const marked = markOthers.reduce((soFar, mark) => mark(soFar), text);
    let kept = '';
    let isInGap = false;
    for (const [sentence] of marked.matchAll(SENTENCE)) {
      const isAboutOther: boolean =
        sentence.includes(ERASED_NAME) ||
        tellsOfSibling(sentence) ||
        (isInGap && mentionsOf(student, sentence).length === 0);
      if (!isAboutOther) kept += sentence;
      else if (!isInGap) kept += `${LEFT_OUT} `;
      isInGap = isAboutOther;
    }
    return kept.trimEnd();
  };
}

/**
 * For a sibling's record. It takes out the name alone, and since that cannot be undone, leaves one
 * that anybody else in the household bears too.
 */
export function erasingName(erased: Named, household: WithFamily[]): Edit {
  const staying = household.flatMap(namesOnRecord);
  return withoutName(erased, (mention) => !fitsOneOf(staying, mention));
}

const surelyTheirs = (namesakes: string[]) => (mention: Mention) =>
  mention.isCertain && !fitsOneOf(namesakes, mention);

/** These two are for other families' records, where a first name alone could be anybody's. */
export const isNamedIn = (text: string, child: Named, namesakes: string[]) =>
  mentionsOf(child, text).some(surelyTheirs(namesakes));

export const erasingFullName = (erased: Named, namesakes: string[]): Edit =>
  withoutName(erased, surelyTheirs(namesakes));

const withAnyAccent = (letter: string) => `[${letter}${foldText(letter)}À-ɏḀ-ỿ][\u0300-\u036f]*`;

function anyWordOf(name: string): string {
  const words = unique([...(name.normalize('NFC').match(WORD) ?? []), ...spellingsIn(name)])
    .map((word) => word.match(/[\p{L}\p{M}\p{N}]/gu) ?? [])
    .filter((letters) => letters.length > 0);
  // A name of punctuation alone must match nothing, not everything.
  return `(${words.map((letters) => letters.map(withAnyAccent).join('')).join('|') || '(?!)'})`;
}

/** A regular expression for a database to find the text that `erasingFullName` may change. */
export function patternFor(child: Named): string {
  const [given, surname] = [anyWordOf(child.firstName), anyWordOf(child.lastName)];
  const gap = `,?[ '’-](${PARTICLES}[ '’-])*`;
  const numbers = numbersOf(child).filter(({ length }) => length >= CERTAIN_NUMBER_LENGTH);
  return `(${[given + gap + surname, surname + gap + given, ...numbers].join('|')})`;
}
