// Not a FlashList. In a browser that leaves its rows out of order, which Tab and screen readers
// then follow, and it lays the page out several times for each row that scrolls in.
import { memo, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { slotsFor, type Slot } from './rowSlots';
import { useRowWindow } from './useRowWindow';
import type { VirtualListProps } from './virtualList.types';

const ROWS_BEFORE_END = 15;

interface RowProps<Item> extends Pick<VirtualListProps<Item>, 'renderItem'> {
  item: Item;
  index: number;
  Separator: VirtualListProps<Item>['ItemSeparatorComponent'];
  measure: (row: Element | null) => void;
}

function Row<Item>({ item, index, renderItem, Separator, measure }: RowProps<Item>) {
  return (
    <div
      // A new function each time, so that a refilled element is measured again.
      ref={(row) => measure(row)}
      data-index={index}
      className="plain-box contain-content"
      style={{ order: index }}
    >
      {renderItem({ item, index })}
      {Separator && <Separator />}
    </div>
  );
}

const SteadyRow = memo(Row) as typeof Row;

export function VirtualList<Item>(props: VirtualListProps<Item>) {
  const { data = [], keyExtractor, ListHeaderComponent: header, refills = false, topFor } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const { virtualizer, first, last, spaceAbove } = useRowWindow(props, scroller, headerHeight);
  const count = data.length;

  // Refilling a row costs less than half as much as making one. They go back in order when the
  // scrolling ends, and never leave it while the focus is among them.
  const body = useRef<HTMLDivElement>(null);
  const drawn = useRef<Slot[]>([]);
  const { activeElement } = document;
  /* eslint-disable react-hooks/refs -- what may be reused depends on the document as it stands */
  const hasFocus = body.current?.contains(activeElement);
  const mayReuse = refills && virtualizer.isScrolling && !hasFocus;
  const slots = slotsFor(drawn.current, { first, last, count, mayReuse });
  /* eslint-enable react-hooks/refs */
  useLayoutEffect(() => {
    drawn.current = slots;
    // Its row has gone, and the keys must go on scrolling this list.
    const isDropped = !activeElement?.isConnected && document.activeElement === document.body;
    if (hasFocus && isDropped) scroller.current?.focus();
  });

  const reachEnd = useEffectEvent(() => props.onEndReached?.());
  const rowsLeft = last < 0 ? ROWS_BEFORE_END : Math.min(count - 1 - last, ROWS_BEFORE_END);
  useEffect(() => {
    if (rowsLeft < ROWS_BEFORE_END) reachEnd();
  }, [rowsLeft, count]);
  useEffect(() => {
    // Even a scroll to where it is makes the browser lay the page out.
    if (topFor && virtualizer.scrollOffset) scroller.current?.scrollTo({ top: 0 });
  }, [topFor, virtualizer]);

  return (
    <div className="relative flex-1">
      <div
        ref={scroller}
        role={props.role}
        tabIndex={props.tabIndex ?? -1}
        className="layout-root overflow-y-auto overflow-x-hidden will-change-scroll [overflow-anchor:none]"
      >
        <div style={props.contentContainerStyle}>
          {header && (
            <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
              {header}
            </View>
          )}
          <div
            ref={body}
            className="plain-box relative"
            style={{ minHeight: virtualizer.getTotalSize(), paddingTop: spaceAbove }}
          >
            {slots.map(
              ({ key, index }) =>
                data[index] && (
                  <SteadyRow
                    key={refills ? key : keyExtractor(data[index], index)}
                    item={data[index]}
                    index={index}
                    renderItem={props.renderItem}
                    Separator={index < count - 1 ? props.ItemSeparatorComponent : null}
                    measure={virtualizer.measureElement}
                  />
                ),
            )}
            {/* Or each row that passes under the mouse is drawn again as hovered. */}
            {virtualizer.isScrolling && <div className="absolute inset-0 z-10" />}
          </div>
          {count === 0 && props.ListEmptyComponent}
          {props.ListFooterComponent}
        </div>
      </div>
    </div>
  );
}
