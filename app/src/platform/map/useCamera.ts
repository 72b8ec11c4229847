import type { Point } from '@porchlight/domain';
import { useImperativeHandle, useMemo, useState } from 'react';
import { clampZoom, fitCamera, isInTheOpen, projection, type Camera, type Size } from './camera';
import type { StreetMapProps } from './types';

/** The view fits `frame` until somebody moves it. */
export function useCamera({ ref, frame }: StreetMapProps, size: Size) {
  const [moved, setMoved] = useState<{ from: Point[]; camera: Camera }>();
  const fitted = useMemo(() => fitCamera(frame, size), [frame, size]);
  const camera = moved?.from === frame ? moved.camera : fitted;
  const moveTo = (next: Camera) => setMoved({ from: frame, camera: next });

  useImperativeHandle(ref, () => ({
    zoomBy: (steps, center = camera.center) =>
      moveTo({ center, zoom: clampZoom(camera.zoom + steps) }),
    reset: () => setMoved(undefined),
    reveal(point) {
      const place = projection(camera, size).toScreen(point);
      if (!isInTheOpen(place, size)) moveTo({ ...camera, center: point });
    },
  }));
  return { camera, moveTo };
}
