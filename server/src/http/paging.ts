import { check, refuse, type Page } from '@porchlight/domain';
import Joi from 'joi';

export type Position = (string | number)[];

export function encodeCursor(position: Position): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

function parseCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** A cursor comes from outside, so each of its parts is checked like any other input. */
export function cursorReader<Parts extends Position = Position>(...parts: Joi.Schema[]) {
  const schema = Joi.array<Parts>().ordered(...parts.map((part) => part.required()));
  return (cursor?: string): Parts | undefined => {
    if (!cursor) return undefined;
    const checked = check(schema, parseCursor(cursor));
    if (checked.fields)
      throw refuse.invalid({ cursor: 'That cursor did not come from this list.' });
    return checked.value;
  };
}

/** Makes a page of items that were read with `limit + 1`. */
export function pageOf<Item>(
  read: Item[],
  limit: number,
  positionOf: (item: Item) => Position,
): Page<Item> {
  const items = read.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && read.length > limit ? encodeCursor(positionOf(last)) : null };
}
