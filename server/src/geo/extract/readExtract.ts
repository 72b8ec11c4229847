import { boundsOf, centerOf, type Point } from '@porchlight/domain';
import type { LineString, MultiPolygon, Point as PointGeometry } from 'geojson';
import { readElements, type Extract, type Member, type OsmElement, type Tags } from './elements';
import { NodePlaces, type Position } from './nodePlaces';
import { isRing, joinWays, polygonsOf } from './rings';

const TAG_KEYS = [
  ...['name', 'type', 'highway', 'building', 'place', 'natural', 'waterway', 'landuse'],
  ...['leisure', 'amenity', 'tiger:zip_left', 'tiger:county'],
  ...['housenumber', 'street', 'unit', 'city', 'state', 'postcode'].map((part) => `addr:${part}`),
];

type Geometry = PointGeometry | LineString | MultiPolygon;

export interface Shape {
  tags: Tags;
  geometry: Geometry;
  middle: Point;
}

function middleOf({ type, coordinates }: Geometry): Point {
  const toPoint = ([lng = 0, lat = 0]: number[] = []) => ({ lat, lng });
  if (type === 'Point') return toPoint(coordinates);
  if (type === 'LineString') return toPoint(coordinates[coordinates.length >> 1]);
  // Of the first part, since the middle of several may lie in none of them.
  return centerOf(boundsOf(coordinates[0]?.[0]?.map(toPoint) ?? []));
}

/** The tagged things in an extract. Each walk makes their geometry anew, as it is too big to keep. */
export async function readExtract(extract: Extract): Promise<Iterable<Shape>> {
  const nodes = new NodePlaces();
  const ways = new Map<number, number[]>();
  const tagged: OsmElement[] = [];
  await readElements(extract, TAG_KEYS, (element) => {
    if (element.type === 'node') nodes.add(element.id, [element.lon, element.lat]);
    if (element.type === 'way') ways.set(element.id, element.refs);
    if (element.tags) tagged.push(element);
  });
  if (!nodes.isSorted) {
    throw new Error(`${extract.file} is not in order. Run "osmium sort" on it first.`);
  }

  function rings(members: Member[], areHoles: boolean): Position[][] {
    const parts = members
      .filter(({ type, role }) => type === 'way' && (role === 'inner') === areHoles)
      .map(({ ref }) => ways.get(ref) ?? []);
    return joinWays(parts)
      .map((ring) => nodes.positionsOf(isRing(ring) ? ring : [...ring, ...ring.slice(0, 1)]))
      .filter((ring) => ring.length > 3);
  }

  function geometryOf(element: OsmElement): Geometry | null {
    if (element.type === 'node') return { type: 'Point', coordinates: [element.lon, element.lat] };
    if (element.type === 'way') {
      const line = nodes.positionsOf(element.refs);
      if (line.length < 2) return null;
      return isRing(element.refs) && !element.tags?.highway
        ? { type: 'MultiPolygon', coordinates: [[line]] }
        : { type: 'LineString', coordinates: line };
    }
    if (element.tags?.type !== 'multipolygon') return null;
    const coordinates = polygonsOf(rings(element.members, false), rings(element.members, true));
    return coordinates.length > 0 ? { type: 'MultiPolygon', coordinates } : null;
  }

  return {
    *[Symbol.iterator]() {
      for (const element of tagged) {
        const geometry = geometryOf(element);
        if (geometry) yield { tags: element.tags ?? {}, geometry, middle: middleOf(geometry) };
      }
    },
  };
}
