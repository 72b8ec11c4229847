import type { GridPoint, Layout } from './layout';
import { townHouses, townStreets } from './streets';

export const TOWN_NAME = 'Lantern Falls';

const POINTS_PER_BLOCK = 4;

type Tags = Record<string, string | number>;

interface Way {
  points: GridPoint[];
  tags?: Tags;
  /** Its part in the lake's outline. */
  role?: 'outer' | 'inner';
}

const steps = (from: number, to: number) =>
  Array.from(
    { length: (to - from) * POINTS_PER_BLOCK + 1 },
    (_, step) => from + step / POINTS_PER_BLOCK,
  );

function square([column, row]: GridPoint, half: number): GridPoint[] {
  return [
    [column - half, row - half],
    [column + half, row - half],
    [column + half, row + half],
    [column - half, row + half],
    [column - half, row - half],
  ];
}

function* roads(layout: Layout): Generator<Way> {
  for (const { name, highway, oneway, blocks, at } of townStreets(layout)) {
    let points: GridPoint[] = [];
    for (let block = 0; block <= blocks; block++) {
      if (block < blocks && layout.isPaved(at(block + 0.5))) {
        const stretch = steps(block, block + 1).map((along) => at(along));
        points.push(...stretch.slice(points.length > 0 ? 1 : 0));
      } else if (points.length > 0) {
        yield { points, tags: { highway, name, oneway } };
        points = [];
      }
    }
  }
}

function* landscape({ riverColumn, rows, lake, parks }: Layout): Generator<Way> {
  const bank = (across: number) =>
    steps(-4, rows + 4).map((row): GridPoint => [riverColumn + across + Math.sin(row) / 14, row]);
  const west = bank(0.27);
  yield {
    points: [...west, ...bank(0.73).reverse(), ...west.slice(0, 1)],
    tags: { natural: 'water' },
  };
  yield { points: bank(0.5), tags: { waterway: 'river', name: 'Wick River' } };

  for (const { name, block } of parks) {
    const points = square([block[0] + 0.5, block[1] + 0.5], 0.44);
    yield { points, tags: { leisure: 'park', name } };
  }

  const shore = (radius: number, fromEighth: number, toEighth: number) =>
    steps(fromEighth, toEighth).map((eighth): GridPoint => {
      const angle = ((eighth % 8) * Math.PI) / 4;
      const reach = radius * (1 + Math.sin(3 * angle) / 9);
      return [lake[0] + reach * Math.cos(angle), lake[1] + reach * Math.sin(angle)];
    });
  yield { points: square(lake, 0.9), tags: { leisure: 'park' } };
  yield { points: shore(0.7, 0, 4), role: 'outer' };
  yield { points: shore(0.7, 4, 8).reverse(), role: 'outer' };
  yield { points: shore(0.12, 0, 8), role: 'inner' };
}

function* ways(layout: Layout): Generator<Way> {
  yield* roads(layout);
  yield* landscape(layout);
  for (const { number, street, zip, at } of townHouses(layout)) {
    const tags = {
      building: 'house',
      'addr:housenumber': number,
      'addr:street': street,
      'addr:city': TOWN_NAME,
      'addr:postcode': zip,
    };
    yield { points: square(at, 0.04), tags };
  }
}

const tagsXml = (tags: Tags = {}) =>
  Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');

/** The town as OpenStreetMap XML, a line at a time: nodes, then ways, then the lake. */
export function* townXml(layout: Layout): Generator<string> {
  yield '<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6" generator="Porchlight">\n';
  const center = layout.pointAt([layout.columns / 2 - 2.5, layout.rows / 2 + 0.5]);
  const place = tagsXml({ place: 'town', name: TOWN_NAME });
  yield `<node id="1" lat="${center.lat}" lon="${center.lng}">${place}</node>\n`;

  const nodeIds = new Map<string, number>();
  for (const way of ways(layout)) {
    for (const point of way.points) {
      if (nodeIds.has(point.join())) continue;
      const id = nodeIds.size + 2;
      nodeIds.set(point.join(), id);
      const { lat, lng } = layout.pointAt(point);
      yield `<node id="${id}" lat="${lat}" lon="${lng}"/>\n`;
    }
  }

  let wayId = 0;
  let members = '';
  for (const { points, tags, role } of ways(layout)) {
    const nodes = points.map((point) => `<nd ref="${nodeIds.get(point.join())}"/>`).join('');
    yield `<way id="${++wayId}">${nodes}${tagsXml(tags)}</way>\n`;
    if (role) members += `<member type="way" ref="${wayId}" role="${role}"/>`;
  }
  const lake = tagsXml({ type: 'multipolygon', natural: 'water', name: 'Moth Lake' });
  yield `<relation id="1">${members}${lake}</relation>\n</osm>\n`;
}
