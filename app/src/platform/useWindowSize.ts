import { useWindowDimensions } from 'react-native';

/** Asks about the window as it would be without a keyboard. */
export function useWindowSize<Answer>(ask: (size: { width: number; height: number }) => Answer) {
  return ask(useWindowDimensions());
}
