// Focus that a hidden page has dropped goes back to where it was, or else to the page's title.
import { useLayoutEffect, useRef } from 'react';
import { nextPaint } from './nextPaint';

/** Until then, Tab starts from the top as on any other site. */
let hasHadFocus = false;
addEventListener('focusin', () => (hasHadFocus = true), { once: true });

let returningTo: Element | null = null;

async function pickUpFocus() {
  await nextPaint();
  if (!hasHadFocus) return;
  for (const element of [returningTo, ...document.querySelectorAll('[aria-level="1"]')]) {
    const { activeElement, body } = document;
    const isDropped = activeElement === body || !activeElement?.getClientRects().length;
    if (isDropped && element instanceof HTMLElement) element.focus({ preventScroll: true });
  }
  returningTo = null;
}

/** A page may replace its title once its record has loaded. */
export const PAGE_TITLE: object = { tabIndex: -1, ref: () => void pickUpFocus() };

export function usePageFocus(isOnTop: boolean) {
  const lastFocused = useRef<Element>(null);
  useLayoutEffect(() => {
    if (!isOnTop) return;
    returningTo = lastFocused.current;
    void pickUpFocus();
    return () => void (lastFocused.current = document.activeElement);
  }, [isOnTop]);
}
