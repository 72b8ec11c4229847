// The only file that imports MapLibre, so that it downloads when a map is first shown.
import type { Point } from '@porchlight/domain';
import { Map as MapLibre } from 'maplibre-gl';
import { ZOOM_RANGE, type Camera, type Size } from './camera';
import { mapStyle, TILE_PATH, type Scene } from './mapStyle';
import type { TileSource } from './types';

/** Marks the moves that React asked for, which it need not hear of again. */
const ASKED = { asked: true };

interface StreetLayerOptions {
  label: string;
  isPicking: boolean;
  onMove: (camera: Camera) => void;
  onPress: (point: Point) => void;
  onDrawing: (isDrawing: boolean) => void;
}

export function openStreetLayer(container: HTMLElement, options: StreetLayerOptions) {
  const { label, isPicking, onMove, onPress, onDrawing } = options;
  let tiles: TileSource | null = null;
  let shown: { camera?: Camera; size?: Size } = {};

  const map = new MapLibre({
    container,
    minZoom: ZOOM_RANGE.min,
    maxZoom: ZOOM_RANGE.max,
    attributionControl: false,
    trackResize: false,
    dragRotate: false,
    touchPitch: false,
    boxZoom: false,
    locale: { 'Map.Title': label },
    async transformRequest(url) {
      if (!tiles) return { url };
      const { apiUrl, accessToken } = await tiles.authorization();
      return {
        url: new URL(apiUrl + url.slice(url.indexOf(TILE_PATH)), location.href).href,
        headers: { authorization: `Bearer ${accessToken}` },
      };
    },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  const center = (): Point => ({ lat: map.getCenter().lat, lng: map.getCenter().lng });
  map.on('move', (event) => {
    if ('asked' in event) return;
    shown.camera = { center: center(), zoom: map.getZoom() };
    onMove(shown.camera);
  });
  map.on('click', ({ lngLat }) => onPress(lngLat.wrap()));
  map.on('style.load', () => onDrawing(true));
  map.on('webglcontextlost', () => onDrawing(false));
  // A tile that does not arrive leaves a blank, and there is nothing more to say about it.
  map.on('error', () => {});

  const canvas = map.getCanvas();
  Object.assign(canvas.style, { cursor: isPicking ? 'crosshair' : 'grab', outlineOffset: '-3px' });
  canvas.addEventListener('keydown', ({ key }) => key === 'Enter' && onPress(center()));

  return {
    show(camera: Camera, size: Size) {
      if (size !== shown.size) map.resize(ASKED);
      if (camera !== shown.camera) map.jumpTo(camera, ASKED);
      shown = { camera, size };
    },
    paint(scene: Scene) {
      tiles = scene.tiles;
      map.setStyle(mapStyle(scene));
    },
    close: () => map.remove(),
  };
}

export type StreetLayer = ReturnType<typeof openStreetLayer>;
