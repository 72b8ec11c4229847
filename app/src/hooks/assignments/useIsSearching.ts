import { useMemo, useState } from 'react';
import { useWindowRoom } from '../../platform/useWindowRoom';

export type SearchFocus = Record<'onFocus' | 'onBlur', () => void>;

/** Whether a keyboard is up for the search field, which takes the handlers. */
export function useIsSearching(): [boolean, SearchFocus] {
  const hasKeyboard = useWindowRoom(({ keyboardHeight }) => keyboardHeight > 0);
  const [hasFocus, setHasFocus] = useState(false);
  const [wasSearching, setWasSearching] = useState(false);
  // It outlasts the focus, or the cards would move in the middle of a tap on one.
  const isSearching = hasKeyboard && (hasFocus || wasSearching);
  if (isSearching !== wasSearching) setWasSearching(isSearching);
  return [
    isSearching,
    useMemo(() => ({ onFocus: () => setHasFocus(true), onBlur: () => setHasFocus(false) }), []),
  ];
}
