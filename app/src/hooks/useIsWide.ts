import { useWindowDimensions } from 'react-native';

const TABLET_WIDTH = 740;
// A phone on its side is wide, but has no room for a tablet's layout.
const TABLET_HEIGHT = 500;

export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= TABLET_WIDTH && height >= TABLET_HEIGHT;
}
