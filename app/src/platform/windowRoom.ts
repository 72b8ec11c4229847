import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

/** Asks about the window as it would be without a keyboard. */
export function useWindowSize<Answer>(ask: (size: { width: number; height: number }) => Answer) {
  return ask(useWindowDimensions());
}

function watchKeyboard(onChange: () => void) {
  const events = ['keyboardDidShow', 'keyboardDidHide'] as const;
  const watches = events.map((event) => Keyboard.addListener(event, onChange));
  return () => watches.forEach((watch) => watch.remove());
}

export const useHasKeyboard = () => useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
