// A few short rows cost little more to draw than one, so a browser's list hears of a scroll only
// once for each batch of them.
import {
  defaultRangeExtractor,
  elementScroll,
  observeElementOffset,
  type Range,
} from '@tanstack/react-virtual';
import { startTransition } from 'react';

const BATCH_HEIGHT = 170;
/** For the frames that a fast scroll gains on the drawing. */
const ROWS_IN_RESERVE = 3;
/** In Safari the list takes 150 ms without one for a wheel at rest. */
const WHEEL_HEARD_EVERY_MS = 100;

const rowsInBatch = (rowHeight: number) => Math.max(1, Math.floor(BATCH_HEIGHT / rowHeight));

/** The rows that can come into view, either way, before the list hears again. */
export function rowsAround(range: Range, rowHeight: number): number[] {
  // At the top, where a keystroke redraws them all, the fewer the better.
  if (range.startIndex === 0) return defaultRangeExtractor(range);
  const batch = rowsInBatch(rowHeight);
  const intoBatch = range.startIndex % batch;
  return defaultRangeExtractor({
    count: range.count,
    startIndex: range.startIndex - intoBatch,
    endIndex: range.endIndex - intoBatch + batch,
    // The reserve grows with each batch, so that no one frame has to make it all.
    overscan: range.overscan + Math.min(ROWS_IN_RESERVE, Math.ceil(range.startIndex / batch)),
  });
}

/** Stops events at the window, or React and react-native-web would walk the page for each frame. */
export const observeInBatches: typeof observeElementOffset = (list, onScroll) => {
  const scroller = list.scrollElement;
  function stopWithinBatch(event: Event) {
    // At the top there are no rows in reserve yet.
    const isUnderWay = list.isScrolling && list.range?.startIndex;
    if (!scroller || event.target !== scroller || !isUnderWay) return;
    const rowHeight = list.options.estimateSize(0);
    const batchAt = (y: number) => Math.floor(y / (rowsInBatch(rowHeight) * rowHeight));
    if (batchAt(scroller.scrollTop) === batchAt(list.scrollOffset ?? 0)) event.stopPropagation();
  }
  let wheelHeardAt = -Infinity;
  function thinOutWheel(event: Event) {
    const isNews = !list.isScrolling || event.timeStamp - wheelHeardAt > WHEEL_HEARD_EVERY_MS;
    if (isNews) wheelHeardAt = event.timeStamp;
    else event.stopPropagation();
  }
  const listening = new AbortController();
  const first = { capture: true, passive: true, signal: listening.signal };
  list.targetWindow?.addEventListener('scroll', stopWithinBatch, first);
  list.targetWindow?.addEventListener('wheel', thinOutWheel, first);
  const stopObserving = observeElementOffset(list, (offset, isScrolling) =>
    // React then prepares new rows between two frames, and the frame only has to lay them out.
    startTransition(() => onScroll(offset, isScrolling)),
  );
  return () => {
    listening.abort();
    stopObserving?.();
  };
};

/** Corrects for a resized row from where the list is, which may be past where it last heard. */
export const scrollFromHere: typeof elementScroll = (offset, options, list) =>
  elementScroll(options.adjustments ? (list.scrollElement?.scrollTop ?? 0) : offset, options, list);
