import { useCallback, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/**
 * A list is at its top while it is searched, and each row drawn below the fold slows every
 * keystroke. So lists draw ahead only once they are scrolled.
 */
export function useIsScrolled() {
  const [isScrolled, setScrolled] = useState(false);
  const onScroll = useCallback(
    (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      setScrolled(event.nativeEvent.contentOffset.y > 0),
    [],
  );
  return { isScrolled, onScroll };
}
