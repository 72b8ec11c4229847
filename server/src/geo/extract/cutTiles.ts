// Every tile is cut during the import, so that a server only ever reads a small file.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { fromGeojsonVt, type Feature } from '@maplibre/vt-pbf';
import { flatten, groupBy, inChunks, TILE_ZOOMS, type FlatPoint } from '@porchlight/domain';
import geojsonvt from 'geojson-vt';
import { tileFile, type Tile } from '../maps';
import { drawingsOf, isRoad, type Drawing } from './drawings';
import type { Shape } from './readExtract';

const EXTENT = 8192;
const CUTTING = {
  maxZoom: TILE_ZOOMS.max,
  indexMaxZoom: 0,
  extent: EXTENT,
  tolerance: 6,
  buffer: 128,
};
/** In widths of a closest tile. */
const REACH = { road: 0.5, house: 0.05 };
const TILES_AT_A_TIME = 16;

const compress = promisify(gzip);

/** Houses far outnumber all else and need no simplifying, so they go straight into their tiles. */
interface PlannedTile extends Tile {
  /** Each is x, y, x, y… in the tile's own units. */
  outlines: number[][];
  numbers: [x: number, y: number, name: string][];
}

/** Counted in closest tiles from the north-west of the world. */
function onGrid([lng = 0, lat = 0]: number[]): FlatPoint {
  const { x, y } = flatten({ lat, lng });
  return { x: x * 2 ** TILE_ZOOMS.max, y: y * 2 ** TILE_ZOOMS.max };
}

const inUnitsOf = (tile: Tile, { x, y }: FlatPoint): [number, number] => [
  Math.round((x - tile.x) * EXTENT),
  Math.round((y - tile.y) * EXTENT),
];

class TilePlan {
  readonly tiles = new Map<number, PlannedTile>();

  /** Plans the closest tiles within reach of a place, and the wider ones that hold them. */
  around({ x, y }: FlatPoint, reach: number): PlannedTile[] {
    const found = [];
    for (let column = Math.floor(x - reach); column <= x + reach; column++) {
      for (let row = Math.floor(y - reach); row <= y + reach; row++) {
        found.push(this.include(TILE_ZOOMS.max, column, row));
      }
    }
    return found;
  }

  addHouse({ tags, geometry, middle }: Shape): void {
    const { building = 'no', 'addr:housenumber': number } = tags;
    const polygons =
      building !== 'no' && geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
    if (!number && polygons.length === 0) return;
    const place = onGrid([middle.lng, middle.lat]);
    for (const tile of this.around(place, REACH.house)) {
      if (number) tile.numbers.push([...inUnitsOf(tile, place), number]);
      for (const [outline = []] of polygons) {
        tile.outlines.push(outline.flatMap((corner) => inUnitsOf(tile, onGrid(corner))));
      }
    }
  }

  private include(z: number, x: number, y: number): PlannedTile {
    const key = 4 ** z + y * 2 ** z + x;
    const known = this.tiles.get(key);
    if (known) return known;
    if (z > TILE_ZOOMS.min) this.include(z - 1, x >> 1, y >> 1);
    const tile = { z, x, y, outlines: [], numbers: [] };
    this.tiles.set(key, tile);
    return tile;
  }
}

function encodeTile({ z, outlines, numbers }: PlannedTile, drawn: Feature[] = []) {
  const shown = drawn.filter(({ tags }) => Number(tags?.minZoom) <= z);
  const layers: Record<string, { features: Feature[] }> = {
    buildings: {
      features: outlines.map((units) => ({
        type: 3,
        tags: {},
        geometry: [inChunks(units, 2) as [number, number][]],
      })),
    },
    numbers: {
      features: numbers.map(([x, y, name]) => ({ type: 1, tags: { name }, geometry: [[x, y]] })),
    },
  };
  for (const [layer, features] of groupBy(shown, ({ tags }) => String(tags?.layer))) {
    layers[layer] = { features };
  }
  return fromGeojsonVt(layers, { version: 2, extent: EXTENT });
}

/** Cuts the tiles near a road or a house. Where there is none, a map enlarges a wider tile. */
export async function cutTiles(shapes: Iterable<Shape>, folder: string): Promise<void> {
  const plan = new TilePlan();
  const drawings: Drawing[] = [];
  for (const shape of shapes) {
    if (shape.geometry.type === 'LineString' && isRoad(shape)) {
      for (const corner of shape.geometry.coordinates) plan.around(onGrid(corner), REACH.road);
    }
    plan.addHouse(shape);
    drawings.push(...drawingsOf(shape));
  }
  const cutter = geojsonvt({ type: 'FeatureCollection', features: drawings.splice(0) }, CUTTING);

  async function writeTile(tile: PlannedTile) {
    const file = tileFile(folder, tile);
    const cut = cutter.getTile(tile.z, tile.x, tile.y);
    // The cutter keeps every tile that it has made, so each is emptied once it has served.
    const drawn = cut?.features.splice(0) as Feature[] | undefined;
    if (cut && tile.z === TILE_ZOOMS.max) cut.source = null;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, await compress(encodeTile(tile, drawn)));
  }
  for (const tiles of inChunks([...plan.tiles.values()], TILES_AT_A_TIME)) {
    await Promise.all(tiles.map(writeTile));
  }
}
