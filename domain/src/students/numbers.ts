import { groupBy } from '../common';

/** A student number as it is compared; unique in a district. */
export const numberKeyOf = (studentNumber: string) => studentNumber.toUpperCase();

/** Equal for a number with its leading zeros and the same one after Excel has dropped them. */
export const bareNumberOf = (studentNumber: string) =>
  numberKeyOf(studentNumber).replace(/^0+/, '');

export type NumberMatch<Item> =
  { found: 'one'; item: Item; zerosRestored: boolean } | { found: 'several' } | { found: 'none' };

/** Finds the student that a number from a file means. An exact match always wins. */
export function studentNumberMatcher<Item>(
  items: Iterable<Item>,
  numberOf: (item: Item) => string,
) {
  const keyOf = (item: Item) => numberKeyOf(numberOf(item));
  const byBareNumber = groupBy(items, (item) => bareNumberOf(numberOf(item)));
  return (written: string): NumberMatch<Item> => {
    const fitting = byBareNumber.get(bareNumberOf(written));
    const exact = fitting?.find((item) => keyOf(item) === numberKeyOf(written));
    if (exact !== undefined) return { found: 'one', item: exact, zerosRestored: false };
    if (!fitting || !/^\d+$/.test(written)) return { found: 'none' };
    const [item] = fitting;
    return fitting.every((other) => keyOf(other) === keyOf(item))
      ? { found: 'one', item, zerosRestored: true }
      : { found: 'several' };
  };
}
