import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

interface WindowRoom {
  width: number;
  /** As it would be without a keyboard. */
  height: number;
  keyboardHeight: number;
}

function watchKeyboard(onChange: () => void) {
  const events = ['keyboardDidShow', 'keyboardDidHide'] as const;
  const watches = events.map((event) => Keyboard.addListener(event, onChange));
  return () => watches.forEach((watch) => watch.remove());
}

/** The keyboard redraws its caller only if the answer changes. */
export function useWindowRoom<Answer extends boolean | number>(ask: (room: WindowRoom) => Answer) {
  const { width, height } = useWindowDimensions();
  return useSyncExternalStore(watchKeyboard, () =>
    ask({ width, height, keyboardHeight: Keyboard.metrics()?.height ?? 0 }),
  );
}
