import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

const FINE = 1_000_000;

export type Odds<Item> = [weight: number, item: Item][];

/** Every choice in a schedule comes from here, so its seed replays it. */
export function diceFor(seed: number) {
  const generator = xoroshiro128plus(seed);
  // Neighboring seeds would otherwise open with much the same numbers.
  generator.jump();
  const below = (limit: number) => uniformInt(generator, 0, limit - 1);
  const chance = (odds: number) => below(FINE) < odds * FINE;
  return {
    below,
    chance,
    id: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => below(16).toString(16)),
    pick: <Item>(items: Item[]) => (items.length > 0 ? items[below(items.length)] : undefined),
    /** About half of them, in any order. */
    some: <Item>(items: Item[]) =>
      items
        .map((item) => ({ item, place: below(FINE) }))
        .filter(({ place }) => place < FINE / 2)
        .sort((a, b) => a.place - b.place)
        .map(({ item }) => item),
    weighted<Item>(odds: Odds<Item>) {
      let roll = below(odds.reduce((sum, [weight]) => sum + weight, 0));
      return odds.find(([weight]) => (roll -= weight) < 0)?.[1];
    },
  };
}

export type Dice = ReturnType<typeof diceFor>;
