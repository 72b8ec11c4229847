import { useCallback, useMemo, useSyncExternalStore } from 'react';

export function useHasRoom(leastWidth: number, leastHeight: number): boolean {
  // An em here is the browser's text size, which `fontScale` does not report.
  const room = useMemo(
    () => matchMedia(`(min-width: ${leastWidth / 16}em) and (min-height: ${leastHeight}px)`),
    [leastWidth, leastHeight],
  );
  const watch = useCallback(
    (onChange: () => void) => {
      room.addEventListener('change', onChange);
      return () => room.removeEventListener('change', onChange);
    },
    [room],
  );
  return useSyncExternalStore(watch, () => room.matches);
}
