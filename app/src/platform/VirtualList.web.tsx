// Not a FlashList. In a browser that reuses rows out of order, which Tab and screen readers then
// follow, and it lays the page out several times for each row that scrolls in.
import { measureElement, useVirtualizer } from '@tanstack/react-virtual';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import type { VirtualListProps } from './virtualList.types';

const USUAL_ROW_HEIGHT = 100;
const ROWS_BEFORE_END = 15;

export function VirtualList<Item>({
  data,
  keyExtractor,
  renderItem,
  ListHeaderComponent: header,
  ListFooterComponent: footer,
  ListEmptyComponent: empty,
  ItemSeparatorComponent: Separator,
  contentContainerStyle,
  drawDistance = 1000,
  topFor,
  tabIndex,
  onEndReached,
}: VirtualListProps<Item>) {
  const scroller = useRef<HTMLDivElement>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  // Each row whose height was guessed wrong costs a second render, so guess from the first row.
  const rowHeight = useRef(USUAL_ROW_HEIGHT);
  const count = data?.length ?? 0;
  // eslint-disable-next-line react-hooks/incompatible-library -- nothing that it returns is memoized
  const virtualizer = useVirtualizer({
    count,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback(
      (index: number) => (data?.[index] ? keyExtractor(data[index], index) : index),
      [data, keyExtractor],
    ),
    estimateSize: () => rowHeight.current,
    measureElement(row, entry, list) {
      const height = measureElement(row, entry, list);
      if (height > 0 && list.indexFromElement(row) === 0) rowHeight.current = height;
      return height;
    },
    overscan: Math.ceil(drawDistance / USUAL_ROW_HEIGHT),
    scrollMargin: headerHeight,
  });
  const rows = virtualizer.getVirtualItems();
  const lastDrawn = rows.at(-1)?.index;

  const reachEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (lastDrawn !== undefined && lastDrawn >= count - ROWS_BEFORE_END) reachEnd();
  }, [lastDrawn, count]);
  useEffect(() => {
    // Even a scroll to where it is makes the browser lay the page out.
    if (virtualizer.scrollOffset) scroller.current?.scrollTo({ top: 0 });
  }, [topFor, virtualizer]);

  return (
    <div
      ref={scroller}
      tabIndex={tabIndex}
      className="relative min-h-0 flex-1 overflow-y-auto overflow-x-hidden will-change-scroll [overflow-anchor:none]"
    >
      <div className="plain-box" style={contentContainerStyle}>
        {header && (
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            {header}
          </View>
        )}
        <div
          style={{
            minHeight: virtualizer.getTotalSize(),
            paddingTop: rows[0] ? rows[0].start - headerHeight : 0,
            // Or each row that passes under the mouse is drawn again as hovered.
            pointerEvents: virtualizer.isScrolling ? 'none' : undefined,
          }}
        >
          {rows.map(({ key, index }) => (
            <div
              key={key}
              ref={virtualizer.measureElement}
              data-index={index}
              className="plain-box contain-content"
            >
              {data?.[index] && renderItem({ item: data[index], index })}
              {Separator && index < count - 1 && <Separator />}
            </div>
          ))}
        </div>
        {count === 0 && empty}
        {footer}
      </div>
    </div>
  );
}
