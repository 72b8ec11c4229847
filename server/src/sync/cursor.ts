import { UUID_PATTERN } from '@porchlight/domain';

/** Sorts after every id, so that a position can mean "all of this stamp". */
export const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

export interface Cursor {
  /** The district's counter when the page was read, and the token drawn with that value. */
  counter: number;
  token: string;
  /** The last record sent. */
  stamp: number;
  id: string;
}

export function encodeFeedCursor({ counter, token, stamp, id }: Cursor): string {
  return (
    id === LAST_ID && stamp === counter ? [counter, token] : [counter, token, stamp, id]
  ).join('.');
}

export function decodeFeedCursor(text: string): Cursor | null {
  const [counter = '', token = '', stamp = counter, id = LAST_ID] = text.split('.');
  const isWhole =
    [counter, stamp].every((part) => /^\d{1,15}$/.test(part)) &&
    [token, id].every((part) => UUID_PATTERN.test(part));
  return isWhole ? { counter: Number(counter), token, stamp: Number(stamp), id } : null;
}
