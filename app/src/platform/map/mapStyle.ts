import { TILE_ZOOMS } from '@porchlight/domain';
import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { ColorName } from '../../theme';
import mapColors from './mapColors.json';
import type { MapLine, TileSource } from './types';

export const TILE_PATH = '/geo/tile';
export const STREETS = 'streets';

export interface Scene {
  tiles: TileSource | null;
  lines: MapLine[];
  palette: Record<ColorName, string>;
  isDark: boolean;
}

type Colors = typeof mapColors.light & Scene['palette'];

// With no `glyphs` in the style, MapLibre draws labels with the page's own fonts.
const FONT = ['Inter_400Regular'];
const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;
const KIND: ExpressionSpecification = ['get', 'kind'];

const from = (layer: string, id = layer) => ({ id, source: STREETS, 'source-layer': layer });

function roadWidth(extra: number): ExpressionSpecification {
  const widths = (highway: number, main: number, street: number): ExpressionSpecification => [
    '+',
    extra,
    ['match', KIND, 'highway', highway, 'main', main, 'street', street, street / 2.5],
  ];
  const [far, town, door] = [widths(1.5, 1, 0.3), widths(7, 6, 4), widths(64, 56, 44)];
  return ['interpolate', ['exponential', 1.6], ['zoom'], 9, far, 14, town, 19, door];
}

function groundLayers(colors: Colors): LayerSpecification[] {
  const { highway, mainStreet, street } = colors;
  return [
    {
      ...from('grounds'),
      type: 'fill',
      paint: { 'fill-color': ['match', KIND, 'campus', colors.campus, colors.park] },
    },
    { ...from('water'), type: 'fill', paint: { 'fill-color': colors.water } },
    { ...from('streams'), type: 'line', paint: { 'line-color': colors.water, 'line-width': 1.5 } },
    { ...from('buildings'), type: 'fill', paint: { 'fill-color': colors.building } },
    {
      ...from('roads', 'casings'),
      type: 'line',
      layout: ROUND,
      paint: { 'line-color': colors.casing, 'line-width': roadWidth(1.4) },
    },
    {
      ...from('roads'),
      type: 'line',
      layout: { ...ROUND, 'line-sort-key': ['match', KIND, 'highway', 2, 'main', 1, 0] },
      paint: {
        'line-color': ['match', KIND, 'highway', highway, 'main', mainStreet, street],
        'line-width': roadWidth(0),
      },
    },
  ];
}

function labelLayers(colors: Colors): LayerSpecification[] {
  const names = (
    layer: string,
    placement: 'line' | 'point',
    minzoom: number,
    color: string | ExpressionSpecification,
  ): LayerSpecification => ({
    ...from(layer, `${layer} named`),
    type: 'symbol',
    minzoom,
    layout: {
      'symbol-placement': placement,
      'text-field': ['get', 'name'],
      'text-font': FONT,
      // Beside the street, where the route's line leaves it readable.
      'text-offset': [0, layer === 'roads' ? -0.95 : 0],
      'text-size': ['interpolate', ['linear'], ['zoom'], 12, 10, 17, 12],
      'text-padding': ['interpolate', ['linear'], ['zoom'], 12, 20, 16, 2],
    },
    paint: { 'text-color': color, 'text-halo-color': colors.land, 'text-halo-width': 1.4 },
  });
  const { muted, waterLabel, parkLabel } = colors;
  return [
    names('numbers', 'point', 15.5, muted),
    names('streams', 'line', 12, waterLabel),
    names('places', 'point', 8, ['match', KIND, 'water', waterLabel, 'park', parkLabel, muted]),
    names('roads', 'line', 11.5, muted),
  ];
}

function routeLayers({ accent, outline, page }: Colors): LayerSpecification[] {
  const color: ExpressionSpecification = ['case', ['get', 'faded'], outline, accent];
  const line = (id: string, dashed: boolean) =>
    ({
      id,
      source: 'route',
      type: 'line',
      layout: { ...ROUND, 'line-sort-key': ['case', ['get', 'faded'], 0, 1] },
      filter: ['==', ['get', 'dashed'], dashed],
    }) satisfies LayerSpecification;
  return [
    { ...line('route edge', false), paint: { 'line-color': page, 'line-width': 7 } },
    { ...line('route', false), paint: { 'line-color': color, 'line-width': 4 } },
    {
      ...line('straight route', true),
      paint: { 'line-color': color, 'line-width': 3, 'line-dasharray': [1, 2.3] },
    },
  ];
}

export function mapStyle({ tiles, lines, palette, isDark }: Scene): StyleSpecification {
  const colors = { ...palette, ...mapColors[isDark ? 'dark' : 'light'] };
  const features = lines.map(({ points, dashed, faded }): GeoJSON.Feature => ({
    type: 'Feature',
    properties: { dashed, faded },
    geometry: { type: 'LineString', coordinates: points.map(({ lat, lng }) => [lng, lat]) },
  }));
  const sources: StyleSpecification['sources'] = {
    route: { type: 'geojson', data: { type: 'FeatureCollection', features } },
  };
  if (!tiles) return { version: 8, sources, layers: routeLayers(colors) };

  sources[STREETS] = {
    type: 'vector',
    tiles: [`${TILE_PATH}?map=${tiles.id}&z={z}&x={x}&y={y}`],
    minzoom: TILE_ZOOMS.min,
    maxzoom: TILE_ZOOMS.max,
  };
  return {
    version: 8,
    sources,
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      ...groundLayers(colors),
      ...labelLayers(colors),
      ...routeLayers(colors),
    ],
  };
}
