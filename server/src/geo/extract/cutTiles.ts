// Every tile is cut during the import, so that a server only ever reads a small file.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { flatten, groupBy, TILE_ZOOMS, type Point } from '@porchlight/domain';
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
/** How far a building is taken to reach from its middle, as a share of a closest tile. */
const BUILDING_REACH = 0.1;

type Layers = Parameters<typeof fromGeojsonVt>[0];

const tileKey = ({ z, x, y }: Tile) => `${z}/${x}/${y}`;

/** The closest tiles that lie within `reach` tiles of a point. */
function tilesAround(point: Point, reach: number): Tile[] {
  const z = TILE_ZOOMS.max;
  const span = (middle: number) => {
    const [first, last] = [
      Math.floor(middle * 2 ** z - reach),
      Math.floor(middle * 2 ** z + reach),
    ];
    return Array.from({ length: last - first + 1 }, (_, step) => first + step);
  };
  const flat = flatten(point);
  return span(flat.x).flatMap((x) => span(flat.y).map((y) => ({ z, x, y })));
}

function cuttersFor(drawings: Drawing[]) {
  const groups = groupBy(drawings, ({ layer, minZoom }) => `${layer} ${minZoom}`).values();
  return Array.from(groups, (group) => {
    const features = group.map(({ feature }) => feature);
    const { layer, minZoom } = group[0];
    return { layer, minZoom, index: geojsonvt({ type: 'FeatureCollection', features }, CUTTING) };
  });
}

/** Houses far outnumber all else, so they wait as text beside their tiles until those are cut. */
function sortOut(shapes: Iterable<Shape>) {
  const landscape: Drawing[] = [];
  const tiles = new Map<string, Tile & { houses: string[] }>();

  function include(tile: Tile) {
    const known = tiles.get(tileKey(tile));
    if (known) return known;
    if (tile.z > TILE_ZOOMS.min) include({ z: tile.z - 1, x: tile.x >> 1, y: tile.y >> 1 });
    const added = { ...tile, houses: [] as string[] };
    tiles.set(tileKey(tile), added);
    return added;
  }

  for (const shape of shapes) {
    if (shape.geometry.type === 'LineString' && isRoad(shape)) {
      const crossed = shape.geometry.coordinates.flatMap(([lng = 0, lat = 0]) =>
        tilesAround({ lat, lng }, 0.5),
      );
      crossed.forEach(include);
    }
    for (const drawing of drawingsOf(shape)) {
      if (drawing.layer === 'buildings' || drawing.layer === 'numbers') {
        const house = JSON.stringify(drawing);
        for (const tile of tilesAround(shape.middle, BUILDING_REACH))
          include(tile).houses.push(house);
      } else {
        landscape.push(drawing);
      }
    }
  }
  return { landscape: cuttersFor(landscape), tiles: tiles.values() };
}

/** Cuts the tiles near a road or a house. Where there is none, a map enlarges a wider tile. */
export async function cutTiles(shapes: Iterable<Shape>, folder: string): Promise<void> {
  const { landscape, tiles } = sortOut(shapes);
  for (const { houses, ...tile } of tiles) {
    const layers: Layers = {};
    const cutters = [...landscape, ...cuttersFor(houses.map((house) => JSON.parse(house)))];
    for (const { layer, index } of cutters.filter(({ minZoom }) => minZoom <= tile.z)) {
      const { features = [] } = (index.getTile(tile.z, tile.x, tile.y) ?? {}) as Partial<
        Layers[string]
      >;
      if (features.length > 0)
        layers[layer] = { features: features.concat(layers[layer]?.features ?? []) };
    }
    const file = tileFile(folder, tile);
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, gzipSync(fromGeojsonVt(layers, { version: 2, extent: EXTENT })));
  }
}
