import { useHasRoom } from '../platform/useHasRoom';

const TABLET_WIDTH = 740;
// A phone on its side is wide, but has no room for a tablet's layout.
const TABLET_HEIGHT = 500;

export const useIsWide = () => useHasRoom(TABLET_WIDTH, TABLET_HEIGHT);
