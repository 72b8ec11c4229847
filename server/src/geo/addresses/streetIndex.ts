import { hasDigit, isDirection, isStreetType, streetKey, typingErrors, wordsOf } from './words';
import type { Word } from './words';

const MAX_TYPING_ERRORS = 2;
const COMPASS_START = /^(north|south|east|west)/;

const isNameWord = (word: Word) => !isDirection(word) && !hasDigit(word);

/** The same for "Sea View Ave" and "Seaview Avenue". */
function unspacedKey(words: Word[]): string {
  const type = words.findLast(isNameWord);
  return words
    .map((word) =>
      isNameWord(word) && !(word === type && isStreetType(word))
        ? word.spelled
        : ` ${word.standard} `,
    )
    .join('');
}

/** One slip in a street's first name word leaves at least one of these as it was. */
function signatures(words: Word[]): string[] {
  const name = words.find(isNameWord)?.spelled ?? '';
  const fixed = words.map((word) => (isNameWord(word) ? '' : word.standard)).join();
  const letters = [`${name.slice(0, 2)}…`, `…${name.slice(-2)}`, `${name[0]}…${name.at(-1)}`];
  return letters.map((kept) => kept + fixed);
}

function wordErrors(typed: Word, meant: Word | undefined): number {
  if (typed.standard === meant?.standard) return 0;
  if (!meant || !isNameWord(typed) || !isNameWord(meant)) return Infinity;
  // Court is no slip for Courts, and Northgate none for Southgate.
  if (isStreetType(typed) && isStreetType(meant)) return Infinity;
  const [one, other] = [typed, meant].map(({ spelled }) => COMPASS_START.exec(spelled)?.[0]);
  return one && other && one !== other ? Infinity : typingErrors(typed.spelled, meant.spelled);
}

export class StreetIndex {
  private readonly keys = new Set<string>();
  private readonly lookalikes = new Map<string, Word[][]>();

  add(name: string): void {
    const words = wordsOf(name);
    this.keys.add(streetKey(words));
    for (const signature of [unspacedKey(words), ...signatures(words)]) {
      const alike = this.lookalikes.get(signature);
      if (alike) alike.push(words);
      else this.lookalikes.set(signature, [words]);
    }
  }

  has(key: string): boolean {
    return this.keys.has(key);
  }

  /** The key of the one street that these words misspell. If two fit as well, there is none. */
  meantBy(typed: Word[]): string | undefined {
    const alike = (signature: string) => this.lookalikes.get(signature) ?? [];
    const errorsAgainst = (words: Word[]) =>
      typed.reduce((sum, word, index) => sum + wordErrors(word, words[index]), 0);
    const guesses = [
      ...alike(unspacedKey(typed)).map((words) => ({ words, errors: 0 })),
      ...signatures(typed)
        .flatMap(alike)
        .map((words) => ({ words, errors: errorsAgainst(words) })),
    ].filter(({ errors }) => errors <= MAX_TYPING_ERRORS);
    const fewest = Math.min(...guesses.map(({ errors }) => errors));
    const best = guesses.filter(({ errors }) => errors === fewest);
    const [key, rival] = new Set(best.map(({ words }) => streetKey(words)));
    return rival ? undefined : key;
  }
}
