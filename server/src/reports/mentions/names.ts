// A note about one child often speaks of a brother or a sister. A printout must not pass that on,
// and an erased child's name must not live on in it.
import { foldText, studentName, type Student } from '@porchlight/domain';
import { isEverydayWord, readsAsAdult, type Use } from './otherMeanings';
import type { Edit } from './typedText';

const ERASED_NAME = '[erased]';
export const LEFT_OUT = '[left out: about another student]';

type Named = Pick<Student, 'firstName' | 'lastName' | 'studentNumber'>;
type WithFamily = Named & Pick<Student, 'guardianName' | 'contacts'>;

/** A child's first name with as much of the rest as follows it, or their student number. */
interface Mention extends Use {
  isFullName: boolean;
}

interface Run {
  start: number;
  end: number;
  isFullName: boolean;
}

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
// An initial, or a small word of "María de la Luz".
const PARTICLE = /^([a-z]|de|del|la|los)$/;
// Long enough to be no age or room, and not the year in a number such as 2024-0153.
const TELLING_NUMBER = /^(?!20\d\d$)(?=.*\d).{4,}$/;
// Intl.Segmenter starts a sentence only at a capital, which hurried notes often lack.
const SENTENCE = /(\d\.\d|[^.!?\n])*[.!?\s]*/g;

const wordsOf = (text: string) => (text.match(WORD) ?? []).map(foldText);

const adultsOf = ({ guardianName, contacts }: WithFamily) => [
  guardianName,
  ...contacts.map(({ name }) => name),
];

const isPartOf = (names: string[], typed: string) =>
  names.map(wordsOf).some((name) => wordsOf(typed).every((word) => name.includes(word)));

/** "Luis Jr." is never the father. */
const fitsOneOf = (names: string[], { word, after }: Use) =>
  !/^,? (jr|junior)\b/i.test(after) && isPartOf(names, word);

function mentionsOf(child: Named, text: string): Mention[] {
  const [given, surnames] = [wordsOf(child.firstName), wordsOf(child.lastName)];
  const numbers = wordsOf(child.studentNumber).filter((word) => TELLING_NUMBER.test(word));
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
    if (run) Object.assign(run, { end, isFullName: isSurname });
    else if (given.includes(word) || numbers.includes(word)) {
      run = { start, end, isFullName: false };
      runs.push(run);
    }
  }
  return runs
    .map(({ start, end, isFullName }) => ({
      before: text.slice(0, start),
      word: text.slice(start, end),
      after: text.slice(end),
      isFullName,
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
        sentence.includes(ERASED_NAME) || (isInGap && mentionsOf(student, sentence).length === 0);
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
  const staying = household.flatMap((one) => [
    studentName(one),
    one.studentNumber,
    ...adultsOf(one),
  ]);
  return withoutName(erased, (mention) => !fitsOneOf(staying, mention));
}

/** For other families' records, where a first name alone could be anybody's. */
export const erasingFullName = (erased: Named, owner: WithFamily): Edit =>
  withoutName(erased, (mention) => mention.isFullName && !fitsOneOf(adultsOf(owner), mention));

/** A regular expression for the name, with or without its accents. */
export const patternFor = (name: string) =>
  (name.normalize('NFC').match(WORD) ?? [])
    .map((word) =>
      word.replace(/(?![a-z])\p{Script=Latin}/giu, (letter) => `(${letter}|${foldText(letter)})`),
    )
    .join('.');
