// Around each page in a browser. A phone's own stack does both jobs.
import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { nextPaint } from '../platform/nextPaint';

/** The page that the app opens on leaves the focus to the browser. */
let hasLeftAPage = false;

/** Focus that a hidden page has dropped goes back to where it was, or else to the page's title. */
function pickUpFocus(lastFocused: Element | null) {
  for (const element of [lastFocused, ...document.querySelectorAll('[aria-level="1"]')]) {
    const { activeElement, body } = document;
    const isDropped = activeElement === body || !activeElement?.getClientRects().length;
    if (isDropped && element instanceof HTMLElement) element.focus({ preventScroll: true });
  }
}

export function WhileOnTop({ children }: { children: ReactNode }) {
  const isOnTop = useIsFocused();
  const lastFocused = useRef<Element>(null);
  useLayoutEffect(() => {
    if (!isOnTop) return;
    void nextPaint().then(() => hasLeftAPage && pickUpFocus(lastFocused.current));
    return () => {
      hasLeftAPage = true;
      lastFocused.current = document.activeElement;
    };
  }, [isOnTop]);

  const [wasOnTop, setWasOnTop] = useState(isOnTop);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- one last render lets its sheets close
  useLayoutEffect(() => setWasOnTop(isOnTop), [isOnTop]);
  // A covered page does no work. It also has no size, and a list that measured its rows then would
  // draw every one of them.
  return <Freeze freeze={!isOnTop && !wasOnTop}>{children}</Freeze>;
}
