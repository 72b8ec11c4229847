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

export function useWindowRoom<Answer>(ask: (room: WindowRoom) => Answer) {
  const keyboardHeight = useSyncExternalStore(watchKeyboard, () => Keyboard.metrics()?.height ?? 0);
  return ask({ ...useWindowDimensions(), keyboardHeight });
}
