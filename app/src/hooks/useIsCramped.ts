import { useTextScale } from '../platform/useTextScale';
import { useWindowRoom } from '../platform/useWindowRoom';

const HEIGHT_FOR_A_FORM = 240;

/** Whether a keyboard leaves too little room for a title as well as a field and its button. */
export function useIsCramped(): boolean {
  const needed = HEIGHT_FOR_A_FORM * useTextScale();
  return useWindowRoom(
    ({ height, keyboardHeight }) => keyboardHeight > 0 && height - keyboardHeight < needed,
  );
}
