// A browser's own ways out of a page, which would take typed text with them.
import { useEffect, useEffectEvent } from 'react';

/** The Navigation API, which older browsers and TypeScript's DOM types lack. */
type NavigateEvent = Event & { navigationType?: string; userInitiated?: boolean };
const { navigation } = globalThis as { navigation?: EventTarget };

const backHandlers = new Set<() => void>();

navigation?.addEventListener('navigate', (event: NavigateEvent) => {
  const onBack = [...backHandlers].at(-1);
  const isBack = event.navigationType === 'traverse' && event.userInitiated;
  // A browser lets a page hold back only one press in a row.
  if (!onBack || !isBack || !event.cancelable) return;
  event.preventDefault();
  onBack();
});

/** While mounted, Back calls this and stays on the page. The last one mounted wins. */
export function useBackInstead(onBack: () => void) {
  const hear = useEffectEvent(onBack);
  useEffect(() => {
    const handler = () => hear();
    backHandlers.add(handler);
    return () => void backHandlers.delete(handler);
  }, []);
}

export function useAskBeforeUnload(hasTypedText: boolean) {
  useEffect(() => {
    if (!hasTypedText) return;
    const ask = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [hasTypedText]);
}
