// What the street map shows besides houses, in which layer, and from which zoom.
import type { Feature, Geometry } from 'geojson';
import type { Tags } from './elements';
import type { Shape } from './readExtract';

export interface Drawing {
  layer: 'roads' | 'water' | 'streams' | 'grounds' | 'places';
  minZoom: number;
  feature: Feature;
}

type Rule = [key: string, values: RegExp, layer: Drawing['layer'], kind: string, minZoom: number];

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
  ruleFor(tags, RULES[geometry.type])?.[2] === 'roads';

export function drawingsOf({ tags, geometry, middle }: Shape): Drawing[] {
  const drawings: Drawing[] = [];
  const spot: Geometry = { type: 'Point', coordinates: [middle.lng, middle.lat] };
  const draw = (layer: Drawing['layer'], minZoom: number, shape: Geometry, properties = {}) =>
    drawings.push({ layer, minZoom, feature: { type: 'Feature', geometry: shape, properties } });

  const { name = '' } = tags;
  const rule = ruleFor(tags, RULES[geometry.type]);
  if (!rule) return drawings;

  const [, , layer, kind, minZoom] = rule;
  draw(layer, minZoom, geometry, { kind, name });
  if (name && (layer === 'water' || layer === 'grounds')) {
    draw('places', AREA_NAME_ZOOM, spot, { kind, name });
  }
  return drawings;
}
