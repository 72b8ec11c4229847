// A browser's own ways out of a page, which would take typed text with them.
import { useEffect } from 'react';

/** The Navigation API, which older browsers and TypeScript's DOM types lack. */
type NavigateEvent = Event & { navigationType?: string; userInitiated?: boolean };
const { navigation } = globalThis as { navigation?: EventTarget };

/** Whenever `find` gives a handler, Back calls that and stays on the page. */
export function divertBack(find: () => (() => void) | undefined) {
  navigation?.addEventListener('navigate', (event: NavigateEvent) => {
    const onBack = find();
    const isBack = event.navigationType === 'traverse' && event.userInitiated;
    // A browser lets a page hold back only one press in a row.
    if (!onBack || !isBack || !event.cancelable) return;
    event.preventDefault();
    onBack();
  });
}

export function useAskBeforeUnload(hasTypedText: boolean) {
  useEffect(() => {
    if (!hasTypedText) return;
    const ask = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [hasTypedText]);
}
