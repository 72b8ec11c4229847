// Which rows of a long list a browser draws.
import { useVirtualizer, type Range } from '@tanstack/react-virtual';
import {
  startTransition,
  useCallback,
  useDeferredValue,
  useEffect,
  useState,
  type RefObject,
} from 'react';
import { observeInBatches, rowsAround, scrollFromHere } from './scrollBatches';
import type { VirtualListProps } from './virtualList.types';

const USUAL_ROW_HEIGHT = 100;

export function useRowWindow<Item>(
  { data, keyExtractor, refills, drawDistance = 1000 }: VirtualListProps<Item>,
  scroller: RefObject<HTMLElement | null>,
  headerHeight: number,
) {
  const count = data?.length ?? 0;
  const [rowHeight, setRowHeight] = useState(USUAL_ROW_HEIGHT);
  // eslint-disable-next-line react-hooks/incompatible-library -- nothing that it returns is memoized
  const virtualizer = useVirtualizer({
    count,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback(
      (index: number) => (!refills && data?.[index] ? keyExtractor(data[index], index) : index),
      // eslint-disable-next-line react-hooks/exhaustive-deps -- a new function makes it guess again
      [data, keyExtractor, refills, rowHeight],
    ),
    estimateSize: () => rowHeight,
    overscan: Math.ceil(drawDistance / USUAL_ROW_HEIGHT),
    rangeExtractor: useCallback((range: Range) => rowsAround(range, rowHeight), [rowHeight]),
    scrollMargin: headerHeight,
    observeElementOffset: observeInBatches,
    scrollToFn: scrollFromHere,
    useFlushSync: false,
    useScrollendEvent: true,
  });
  const rows = virtualizer.getVirtualItems();

  // Each row whose height was guessed wrong costs a second render, so guess from the first few.
  const heights = rows[0]?.index === 0 ? rows.map(({ size }) => size).sort((a, b) => a - b) : [];
  const middleHeight = heights[Math.floor(heights.length / 2)];
  useEffect(() => {
    if (middleHeight) startTransition(() => setRowHeight(middleHeight));
  }, [middleHeight]);

  // When a list grows, its new rows below the screen wait until those on it have been drawn.
  const lastReady = Math.max(virtualizer.range?.endIndex ?? -1, useDeferredValue(count, 0) - 1);

  return {
    virtualizer,
    first: rows[0]?.index ?? 0,
    last: Math.min(rows.at(-1)?.index ?? -1, lastReady),
    spaceAbove: rows[0] ? rows[0].start - headerHeight : 0,
  };
}
