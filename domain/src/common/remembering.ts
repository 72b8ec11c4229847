const MOST_REMEMBERED = 2000;

/** For a slow, pure function that is asked about the same few texts again and again. */
export function remembering<Texts extends string[], Result>(work: (...texts: Texts) => Result) {
  const results = new Map<string, Result>();
  return (...texts: Texts): Result => {
    const key = texts.join('\0');
    const known = results.get(key);
    if (known !== undefined) return known;
    if (results.size === MOST_REMEMBERED) results.clear();
    const result = work(...texts);
    results.set(key, result);
    return result;
  };
}
