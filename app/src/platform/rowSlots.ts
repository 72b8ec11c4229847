/** An element of a list, and the row that it shows. */
export interface Slot {
  key: number;
  index: number;
}

export interface WantedRows {
  first: number;
  last: number;
  /** How many the whole list has. */
  count: number;
  /** Slots that have left may show the rows that arrive, which puts them out of order. */
  mayReuse: boolean;
}

/** The slots for these rows, in the document's order. A row that stays keeps its slot. */
export function slotsFor(before: Slot[], { first, last, count, mayReuse }: WantedRows): Slot[] {
  // Rows leave and arrive at different moments, so a spare slot takes the next row early.
  const length = Math.min(Math.max(last - first + 1, mayReuse ? before.length : 0), count - first);
  const isWanted = ({ index }: Slot) => index >= first && index < first + length;
  const arriving = Array.from({ length }, (_, place) => first + place).filter(
    (index) => !before.some((slot) => slot.index === index),
  );
  const kept = before.flatMap((slot) => {
    if (isWanted(slot)) return slot;
    return mayReuse ? arriving.splice(0, 1).map((index) => ({ ...slot, index })) : [];
  });
  const unusedKey = Math.max(0, ...before.map(({ key }) => key + 1));
  const slots = [...kept, ...arriving.map((index, place) => ({ key: unusedKey + place, index }))];
  return mayReuse ? slots : slots.sort((a, b) => a.index - b.index);
}
