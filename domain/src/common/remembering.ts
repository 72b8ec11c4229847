const MOST_REMEMBERED = 2000;

/** For a slow, pure function that is asked about the same few values again and again. */
export function remembering<Values extends (string | number)[], Result>(
  work: (...values: Values) => Result,
) {
  const results = new Map<unknown, Result>();
  return (...values: Values): Result => {
    const key = values.length === 1 ? values[0] : values.join('\0');
    const known = results.get(key);
    if (known !== undefined) return known;
    if (results.size === MOST_REMEMBERED) results.clear();
    const result = work(...values);
    results.set(key, result);
    return result;
  };
}
