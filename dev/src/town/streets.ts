import type { GridPoint, Layout } from './layout';

const NAMES = (
  'Alder Bramble Chestnut Dogwood Ferry Garnet Hawthorn Ironwood Juniper Kestrel Market ' +
  'Nutmeg Orchard Primrose Quarry Rosemary Sawmill Thistle Umber Violet Willow'
).split(' ');
// A town with more rows than names goes through them again with one of these added.
const SECOND_WORDS = (
  'Brook Canyon Dale Field Glen Harbor Knoll Meadow Point Ridge Spring Summit Valley Woods ' +
  'Bluff Creek Forest Grove Haven Hollow Island'
).split(' ');
const TYPES = ['Street', 'Lane', 'Street', 'Drive', 'Road'];
const ORDINAL_ENDINGS: Record<string, string> = { one: 'st', two: 'nd', few: 'rd', other: 'th' };
const ordinals = new Intl.PluralRules('en-US', { type: 'ordinal' });

/** How far a house stands from the middle of its street, in blocks. */
const SETBACK = 0.12;

export interface Street {
  name: string;
  highway: 'secondary' | 'tertiary' | 'residential';
  /** As OpenStreetMap has it: `yes` runs with the house numbers, `-1` against them. */
  oneway: 'yes' | '-1' | 'no';
  blocks: number;
  /** Where its houses stand along each block. */
  lots: number[];
  at: (along: number, aside?: number) => GridPoint;
}

export interface House {
  number: number;
  street: string;
  zip: string;
  at: GridPoint;
}

function streetAlong(row: number, layout: Layout): Street {
  const secondWord = SECOND_WORDS[Math.floor(row / NAMES.length) - 1];
  return {
    name: [NAMES[row % NAMES.length], secondWord, TYPES[row % TYPES.length]]
      .filter(Boolean)
      .join(' '),
    highway: layout.hasBridge(row) ? 'secondary' : 'residential',
    oneway: row === 8 ? 'yes' : row === 9 ? '-1' : 'no',
    blocks: layout.columns,
    lots: [0.28, 0.5, 0.72],
    at: (along, aside = 0) => [along, row + aside],
  };
}

function avenueAlong(column: number, layout: Layout): Street {
  return {
    name: `${column + 1}${ORDINAL_ENDINGS[ordinals.select(column + 1)]} Avenue`,
    highway: column % 11 === 7 ? 'tertiary' : 'residential',
    oneway: 'no',
    blocks: layout.rows,
    lots: [0.5],
    at: (along, aside = 0) => [column + aside, along],
  };
}

export function townStreets(layout: Layout): Street[] {
  return [
    ...Array.from({ length: layout.rows + 1 }, (_, row) => streetAlong(row, layout)),
    ...Array.from({ length: layout.columns + 1 }, (_, column) => avenueAlong(column, layout)),
  ];
}

export function* townHouses(layout: Layout): Generator<House> {
  for (const street of townStreets(layout)) {
    for (let block = 0; block < street.blocks; block++) {
      const houses = street.lots.flatMap((lot) =>
        [-SETBACK, SETBACK].map((aside, side): House => {
          const at = street.at(block + lot, aside);
          const number = Math.round((block + 1 + lot) * 100) + side;
          const zip = at[0] < layout.riverColumn ? '97990' : '97991';
          return { number, street: street.name, zip, at };
        }),
      );
      yield* houses.filter(({ at }) => layout.isBuildable(at));
    }
  }
}
