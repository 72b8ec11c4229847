import { useTextScale } from '../platform/useTextScale';
import { useWindowRoom } from '../platform/useWindowRoom';

const WIDTH_FOR_PICTURE = 175;

/** With the largest text on the narrowest phone, a row's words need the width of its picture. */
export function useHasRoomForPicture(): boolean {
  const needed = WIDTH_FOR_PICTURE * useTextScale();
  return useWindowRoom(({ width }) => width >= needed);
}
