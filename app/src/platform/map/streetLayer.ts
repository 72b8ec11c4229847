// The only file that imports MapLibre, so that it downloads when a map is first shown.
import type { Point } from '@porchlight/domain';
import { Map as MapLibre } from 'maplibre-gl';
import { ZOOM_RANGE, type Camera, type Size } from './camera';
import { mapStyle, STREETS, TILE_PATH, type Scene } from './mapStyle';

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
  let scene: Scene | undefined;
  let isReady = false;
  let shown: { camera?: Camera; size?: Size } = {};

  const map = new MapLibre({
    container,
    style: { version: 8, sources: {}, layers: [] },
    minZoom: ZOOM_RANGE.min,
    maxZoom: ZOOM_RANGE.max,
    attributionControl: false,
    trackResize: false,
    dragRotate: false,
    touchPitch: false,
    boxZoom: false,
    locale: { 'Map.Title': label },
    async transformRequest(url) {
      if (!scene?.tiles) return { url };
      const { apiUrl, accessToken } = await scene.tiles.authorization();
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
    // A new map also moves by itself, to its default view.
    if ('asked' in event || !shown.camera) return;
    shown.camera = { center: center(), zoom: map.getZoom() };
    onMove(shown.camera);
  });
  map.on('click', ({ lngLat }) => onPress(lngLat.wrap()));
  // The style is our own, and checking it would cost more than drawing it.
  const repaint = () => isReady && scene && map.setStyle(mapStyle(scene), { validate: false });
  function setReady(ready: boolean) {
    if (ready === isReady) return;
    isReady = ready;
    repaint();
    onDrawing(ready);
  }
  map.on('style.load', () => setReady(true));
  map.on('webglcontextlost', () => setReady(false));

  // A tile that does not arrive leaves a blank until the connection is back.
  map.on('error', () => {});
  const retryTiles = () => isReady && map.getSource(STREETS) && map.refreshTiles(STREETS);
  window.addEventListener('online', retryTiles);

  const canvas = map.getCanvas();
  Object.assign(canvas.style, {
    cursor: isPicking ? 'crosshair' : 'grab',
    outlineOffset: '-2px',
    borderRadius: '15px',
  });
  canvas.addEventListener('keydown', ({ key }) => key === 'Enter' && onPress(center()));

  return {
    show(camera: Camera, size: Size) {
      if (size !== shown.size) map.resize(ASKED);
      if (camera !== shown.camera) map.jumpTo(camera, ASKED);
      shown = { camera, size };
    },
    paint(next: Scene) {
      scene = next;
      repaint();
    },
    close() {
      window.removeEventListener('online', retryTiles);
      map.remove();
    },
  };
}

export type StreetLayer = ReturnType<typeof openStreetLayer>;
