// A child's first name can also be a month, a verb, a place or a parent. The words around it tell.

/** A word as it was typed, and the text on either side. */
export interface Use {
  before: string;
  word: string;
  after: string;
}

/** A use fits when every pattern does. */
type Wording = Partial<Record<keyof Use, RegExp>>;

const anyOf = (words: string) => `(${words.split(/\s+/).join('|')})`;
const is = (words: string, flags = 'i') => new RegExp(`^${anyOf(words)}$`, flags);
const follows = (words: string, flags = 'i') => new RegExp(`\\b${anyOf(words)}[ -]$`, flags);
const precedes = (words: string, flags = 'i') => new RegExp(`^ ${anyOf(words)}\\b`, flags);

const MONTH = is('jan april may june august abril julio');
const SENTENCE_START = /(^|[.!?\n])[\s"“(•*-]*$/;

const EVERYDAY: Wording[] = [
  {
    word: is(
      `an angel art autumn bill can chance chase dawn do dolores drew faith grace grant he hope
      joy justice long luz man mark max may miles my page pat paz ray rob rose sol son sue summer
      the to van will winter`,
      '',
    ),
  },
  { word: MONTH, after: /^\.? ?(the )?\d/ },
  { word: MONTH, before: /\d(st|nd|rd|th)?( of| de)?[ -]$|\b(start|end|week|month|as) of $/i },
  { word: MONTH, before: follows('in en since until through during early late mid last next') },
  {
    word: is('will may can do'),
    after: precedes(`(also\\s)?(not|be|have|need) arrange ask attend bring call check come connect
      contact continue discuss do drive drop email enroll follow get give go help keep leave let
      look mail make meet miss move phone pick qualify reach refer return revisit ride schedule see
      send set speak start stay stop take talk tell text transfer try update visit walk want work`),
  },
  { word: is('hope'), before: SENTENCE_START, after: precedes('to that he she they we it the') },
  { word: is('an he my the to'), before: SENTENCE_START, after: /^ (?!(is|was|has|had|and)\b)/ },
  { before: follows('(Mr|Mrs|Ms|Sra)\\.? San Santa', '') },
  { after: precedes('Sr Elementary Middle High Street St Avenue Ave Road Hospital Center', '') },
];

const RELATIVE =
  'mother father mom dad guardian grandmother grandfather grandma grandpa aunt uncle';

const SPEAKING = precedes(`\\(${anyOf(RELATIVE)} answered asked asks called said says`);

const ADULT: Wording[] = [
  { before: /^$/, after: /^$/ },
  { before: follows(`${anyOf(RELATIVE)},? (spoke|talked|met)\\s(with|to) called phoned texted`) },
  { after: SPEAKING },
];

const fits = (wordings: Wording[]) => (use: Use) =>
  wordings.some((wording) =>
    Object.entries(wording).every(([part, pattern]) => pattern.test(use[part as keyof Use])),
  );

export const isEverydayWord = fits(EVERYDAY);

/** For a name that a child shares with an adult. */
export const readsAsAdult = fits(ADULT);

const KIN =
  /(?<!(mom|dad|mother|father)['’]s )\b(step)?(brother|sister|sibling|twin|herman[oa])s?\b(?<after>.*)/i;

/** "Her brother has asthma" does; "She minds her brother" and "Sister answered" do not. */
export function tellsOfSibling(sentence: string): boolean {
  const after = KIN.exec(sentence)?.groups?.after ?? '';
  return /\p{L}/u.test(after) && !SPEAKING.test(after);
}
