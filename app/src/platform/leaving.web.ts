// A browser's own ways out of a page, which would take typed text with them.
import { useEffect } from 'react';

/** The Navigation API, which older browsers and TypeScript's DOM types lack. */
interface Navigation extends EventTarget {
  currentEntry: { index: number };
}
interface NavigateEvent extends Event {
  navigationType?: string;
  userInitiated?: boolean;
  destination?: { sameDocument: boolean };
}
const { navigation } = globalThis as { navigation?: Navigation };

/** Whenever `find` gives a handler, Back calls that and stays on the page. */
export function divertBack(find: () => (() => void) | undefined) {
  if (!navigation) return;
  let returningTo: number | undefined;

  navigation.addEventListener('navigate', (event: NavigateEvent) => {
    const onBack = find();
    const isBack = event.navigationType === 'traverse' && event.userInitiated;
    if (!onBack || !isBack || !event.destination?.sameDocument) return;
    if (event.cancelable) event.preventDefault();
    else returningTo ??= navigation.currentEntry.index;
    onBack();
  });

  // A page may hold back only one press in a row. The next is undone before the navigator hears.
  addEventListener('popstate', (event) => {
    if (returningTo === undefined) return;
    event.stopImmediatePropagation();
    const steps = returningTo - navigation.currentEntry.index;
    if (steps === 0) returningTo = undefined;
    else history.go(steps);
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
