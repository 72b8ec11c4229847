// A few short rows cost little more to draw than one, so a browser's list hears of a scroll only
// once for each batch of them.
import { elementScroll, observeElementOffset } from '@tanstack/react-virtual';
import { startTransition } from 'react';

const BATCH_HEIGHT = 170;

export const rowsInBatch = (rowHeight: number) => Math.max(1, Math.floor(BATCH_HEIGHT / rowHeight));

export const observeInBatches: typeof observeElementOffset = (list, onScroll) =>
  observeElementOffset(list, (offset, isScrolling) => {
    const rowHeight = list.options.estimateSize(0);
    const batchAt = (y: number) => Math.floor(y / (rowsInBatch(rowHeight) * rowHeight));
    // At the top there are no rows in reserve yet.
    const isUnderWay = isScrolling && list.isScrolling && list.range?.startIndex;
    if (isUnderWay && batchAt(offset) === batchAt(list.scrollOffset ?? 0)) return;
    // React then prepares new rows between two frames, and the frame only has to lay them out.
    startTransition(() => onScroll(offset, isScrolling));
  });

/** Corrects for a resized row from where the list is, which may be past where it last heard. */
export const scrollFromHere: typeof elementScroll = (offset, options, list) =>
  elementScroll(options.adjustments ? (list.scrollElement?.scrollTop ?? 0) : offset, options, list);
