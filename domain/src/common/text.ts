const UNACCENTED: Record<string, string> = { đ: 'd', ł: 'l', ø: 'o', ı: 'i', ß: 'ss', æ: 'ae' };

/** Text as search compares it: without case, accents or punctuation. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’ʻ`]/g, '')
    .replace(/[đłøıßæ]/g, (letter) => UNACCENTED[letter] ?? letter)
    .replace(/[\s!-/:-@[-_{-~]+/g, ' ')
    .trim();
}

/** The words of a search. None holds a character that is a wildcard in SQL. */
export function searchWords(query = ''): string[] {
  const words = foldText(query).split(' ').filter(Boolean);
  // Punctuation alone finds nobody rather than everybody: no folded text holds a "?".
  return words.length === 0 && query.trim() !== '' ? ['?'] : words;
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

const WITH_COMMAS = new Intl.NumberFormat('en-US');

export const formatCount = (count: number) => WITH_COMMAS.format(count);

export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
