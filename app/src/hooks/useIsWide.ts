import { useTextScale } from '../platform/useTextScale';
import { useWindowRoom } from '../platform/useWindowRoom';

const TABLET_WIDTH = 740;
// A phone on its side is wide, but has no room for a tablet's layout.
const TABLET_HEIGHT = 500;

/** Larger text needs more width. */
export function useIsWide(): boolean {
  const leastWidth = TABLET_WIDTH * useTextScale();
  return useWindowRoom(({ width, height }) => width >= leastWidth && height >= TABLET_HEIGHT);
}
