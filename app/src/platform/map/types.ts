import type { DistrictMap, Point } from '@porchlight/domain';
import type { ReactElement, Ref } from 'react';

/** A marker is a square this wide, centred on its point. */
export const MARKER_SIZE = 44;

export interface MapMarker {
  id: string;
  point: Point;
  label: string;
  face: ReactElement;
  selected?: boolean;
  /** It gives way to the others in a crowd. */
  faded?: boolean;
  onPress?: () => void;
}

export interface MapLine {
  id: string;
  points: Point[];
  dashed: boolean;
  /** Already driven. */
  faded: boolean;
}

export interface TileSource extends DistrictMap {
  authorization: () => Promise<{ apiUrl: string; accessToken: string }>;
}

export interface MapHandle {
  zoomBy(steps: number, center?: Point): void;
  /** Goes back to `frame`. */
  reset(): void;
  /** Moves only if the point is out of view. */
  reveal(point: Point): void;
}

export interface StreetMapProps {
  ref: Ref<MapHandle>;
  label: string;
  /** What to fit in view, again whenever this is another array. */
  frame: Point[];
  markers: MapMarker[];
  lines: MapLine[];
  /** The district's own streets. A phone draws its provider's instead. */
  tiles: TileSource | null;
  reducedMotion: boolean;
  onPick?: (point: Point) => void;
}
