import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { create } from 'zustand';

const { documentElement: page } = document;
const measure = () => ({ width: page.clientWidth, height: page.clientHeight });
const useSizeWithoutKeyboard = create(measure);

addEventListener('resize', () => {
  const [before, now] = [useSizeWithoutKeyboard.getState(), measure()];
  const isShorter = now.width === before.width && now.height < before.height;
  // Android shortens the page for its keyboard, and another layout would take the field away.
  const isForKeyboard = isShorter && document.activeElement?.matches('input, textarea');
  if (!isForKeyboard) useSizeWithoutKeyboard.setState(now);
});

export function useHasRoom(leastWidth: number, leastHeight: number): boolean {
  // An em here is the browser's text size, which `fontScale` does not report.
  const room = useMemo(() => matchMedia(`(min-width: ${leastWidth / 16}em)`), [leastWidth]);
  const watch = useCallback(
    (onChange: () => void) => {
      room.addEventListener('change', onChange);
      return () => room.removeEventListener('change', onChange);
    },
    [room],
  );
  const isTallEnough = useSizeWithoutKeyboard(({ height }) => height >= leastHeight);
  return useSyncExternalStore(watch, () => room.matches) && isTallEnough;
}
