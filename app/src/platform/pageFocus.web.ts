// A browser drops the focus when its element is hidden or removed, and Tab then starts again from
// the top. This puts it back: where it was on this page, on what held it, or on the page's title.
import { useLayoutEffect, useRef } from 'react';
import { nextPaint } from './nextPaint';

/** For the page and for a sheet: what last had the focus there, and then all that held it. */
const trails = new Map<string | null, EventTarget[]>();
/** Until then, Tab starts from the top as on any other site. */
let hasHadFocus = false;
let returningTo: Element | null = null;

const isShown = (target: EventTarget | null): target is HTMLElement =>
  target instanceof HTMLElement && target !== document.body && target.getClientRects().length > 0;

function focusFirstOf(targets: (EventTarget | null)[]) {
  for (const target of targets) {
    if (isShown(document.activeElement)) return;
    if (!isShown(target)) continue;
    if (target.tabIndex < 0) target.tabIndex = -1;
    target.focus({ preventScroll: true });
  }
}

// An element that is removed has no size, and no event tells of that.
const removals = new ResizeObserver(async (entries) => {
  if (entries.every(({ target }) => target.isConnected)) return;
  await nextPaint();
  focusFirstOf(['dialog', 'main'].flatMap((role) => trails.get(role) ?? []));
});

addEventListener('focusin', (event) => {
  hasHadFocus = true;
  if (!(event.target instanceof Element)) return;
  removals.disconnect();
  removals.observe(event.target);
  const [path, region] = [event.composedPath(), event.target.closest('[role=dialog], [role=main]')];
  if (region) trails.set(region.role, path.slice(0, path.indexOf(region) + 1));
});

async function pickUpFocus() {
  await nextPaint();
  if (hasHadFocus) focusFirstOf([returningTo, ...document.querySelectorAll('[aria-level="1"]')]);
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
