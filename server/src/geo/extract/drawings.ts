// What the street map shows besides houses, in which layer, and from which zoom.
import type { Feature, Geometry } from 'geojson';
import type { Tags } from './elements';
import type { Shape } from './readExtract';

type Layer = 'roads' | 'water' | 'streams' | 'grounds' | 'places';

export type Drawing = Feature<
  Geometry,
  { layer: Layer; minZoom: number; kind: string; name: string }
>;

type Rule = [key: string, values: RegExp, layer: Layer, kind: string, minZoom: number];

const RULES: Record<Shape['geometry']['type'], Rule[]> = {
  LineString: [
    ['highway', /^(motorway|trunk)$/, 'roads', 'highway', 6],
    ['highway', /^(primary|secondary)$/, 'roads', 'main', 8],
    ['highway', /^(tertiary|\w+_link)$/, 'roads', 'street', 9],
    ['highway', /^(residential|unclassified|living_street|road)$/, 'roads', 'street', 10],
    ['highway', /^(service|track|pedestrian)$/, 'roads', 'lane', 14],
    ['waterway', /^river$/, 'streams', 'water', 9],
    ['waterway', /^(stream|canal)$/, 'streams', 'water', 12],
  ],
  MultiPolygon: [
    ['natural', /^(water|bay)$/, 'water', 'water', 6],
    ['waterway', /^riverbank$/, 'water', 'water', 6],
    ['landuse', /^reservoir$/, 'water', 'water', 6],
    ['leisure', /^(park|golf_course|nature_reserve|playground)$/, 'grounds', 'park', 10],
    ['landuse', /^(forest|cemetery|recreation_ground|village_green)$/, 'grounds', 'park', 10],
    ['natural', /^(wood|wetland)$/, 'grounds', 'park', 10],
    ['amenity', /^(school|college|university|hospital)$/, 'grounds', 'campus', 12],
  ],
  Point: [
    ['place', /^(city|town)$/, 'places', 'town', 6],
    ['place', /^(village|suburb)$/, 'places', 'town', 10],
    ['place', /^(hamlet|neighbourhood)$/, 'places', 'town', 12],
  ],
};

const AREA_NAME_ZOOM = 13;

const ruleFor = (tags: Tags, rules: Rule[]) =>
  rules.find(([key, values]) => tags[key] && values.test(tags[key]));

export const isRoad = ({ tags, geometry }: Shape) =>
  geometry.type === 'LineString' && ruleFor(tags, RULES.LineString)?.[2] === 'roads';

export function drawingsOf({ tags, geometry, middle }: Shape): Drawing[] {
  const rule = ruleFor(tags, RULES[geometry.type]);
  if (!rule) return [];

  const [, , layer, kind, minZoom] = rule;
  const { name = '' } = tags;
  const drawing: Drawing = {
    type: 'Feature',
    geometry,
    properties: { layer, minZoom, kind, name },
  };
  if (!name || geometry.type !== 'MultiPolygon') return [drawing];
  const label: Drawing = {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [middle.lng, middle.lat] },
    properties: { layer: 'places', minZoom: AREA_NAME_ZOOM, kind, name },
  };
  return [drawing, label];
}
