// Not a FlashList. In a browser that reuses rows out of order, which Tab and screen readers then
// follow, and it lays the page out several times for each row that scrolls in.
import { useVirtualizer } from '@tanstack/react-virtual';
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
  const count = data?.length ?? 0;
  // eslint-disable-next-line react-hooks/incompatible-library -- nothing that it returns is memoized
  const virtualizer = useVirtualizer({
    count,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback(
      (index: number) => (data?.[index] ? keyExtractor(data[index], index) : index),
      [data, keyExtractor],
    ),
    estimateSize: () => USUAL_ROW_HEIGHT,
    overscan: Math.ceil(drawDistance / USUAL_ROW_HEIGHT),
    scrollMargin: headerHeight,
  });
  const rows = virtualizer.getVirtualItems();
  const lastDrawn = rows.at(-1)?.index;

  const reachEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (lastDrawn !== undefined && lastDrawn >= count - ROWS_BEFORE_END) reachEnd();
  }, [lastDrawn, count]);
  useEffect(() => void scroller.current?.scrollTo({ top: 0 }), [topFor]);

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
          }}
        >
          {rows.map(({ key, index }) => (
            <div
              key={key}
              ref={virtualizer.measureElement}
              data-index={index}
              className="plain-box"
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
