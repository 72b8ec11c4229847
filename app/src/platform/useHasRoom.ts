import { useWindowDimensions } from 'react-native';

/** Whether the window is this large. Larger text needs more width. */
export function useHasRoom(leastWidth: number, leastHeight: number): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return width >= leastWidth * fontScale && height >= leastHeight;
}
